import { unreadableReason } from '@glassine/core/api/contracts/unreadable';
import { ApiError } from '@glassine/core/api/errors';
import { i18n } from '../../locales/i18n';

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'offline';
}

/** Words for a failure. Only the API's messages are written for people, so others are not shown. */
export function errorMessage(error: unknown): string {
  if (isOffline(error)) return i18n.t('offline');
  const reason = unreadableReason(error);
  if (reason) return i18n.t(`unreadable.${reason}.detail`);
  return error instanceof ApiError ? error.message : i18n.t('failed');
}
