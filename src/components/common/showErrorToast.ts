import { getErrorMessage } from '@/i18n/getErrorMessage';

import { showToast } from './overlay.store';

/** A failed mutation shows this by default. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}
