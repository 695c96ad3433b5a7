import type { TFunction } from 'i18next';
import { isStorageFullError } from '../../../store/storage/freeStorage';
import { InvalidNameError, MAX_NAME_LENGTH } from '../../../utils/names/itemName';

/** Returns what to tell the user when a change to the library fails. */
export function describeChangeError(t: TFunction<'files'>, error: unknown): string {
  if (error instanceof InvalidNameError)
    return t(`name.${error.problem}`, { name: error.itemName, maxLength: MAX_NAME_LENGTH });
  return isStorageFullError(error) ? t('storageFull', { ns: 'common' }) : t('changeFailed');
}
