import { ApiError } from '@/lib/api/ApiError';

import { i18n } from './i18n';

/** An error whose `message` is already translated for the user. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.problem?.message ?? i18n.t('errors.unreachable');
  }
  return error instanceof UserFacingError ? error.message : i18n.t('errors.unexpected');
}
