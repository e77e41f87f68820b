import { ApiError, NetworkError } from '@api/errors';
import { i18n } from '@i18n/i18n';
import { isStorageFullError } from '@utils/errors';

/** Returns a sentence for the user. Exception text never reaches the screen. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return i18n.t('errors.offline');
  }
  if (error instanceof ApiError) {
    return i18n.t([404, 410].includes(error.status) ? 'errors.notFound' : 'errors.server');
  }
  return i18n.t(isStorageFullError(error) ? 'errors.storageFull' : 'errors.unexpected');
}
