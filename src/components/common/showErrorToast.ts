import { getErrorMessage } from '@/i18n/getErrorMessage';

import { showToast } from './overlay.store';

/** For an action on the device, which is no mutation because it changes nothing on the server. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}
