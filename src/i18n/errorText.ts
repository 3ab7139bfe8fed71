import type { TFunction } from 'i18next';
import { RecordNotFoundError, RecordTooLargeError, StorageWriteError } from '../store/storeErrors';

/** Returns the message that the user sees when an action fails with `error`. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof StorageWriteError) return t('common.errors.storage');
  if (error instanceof RecordTooLargeError) return t('common.errors.tooLarge');
  if (error instanceof RecordNotFoundError) return t('common.errors.notFound');
  return t('common.errors.unknown');
}
