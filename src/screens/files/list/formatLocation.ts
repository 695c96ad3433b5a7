import type { TFunction } from 'i18next';
import type { LibraryItem } from '../../../store/files/folderListing';

/** Returns undefined unless `item` is a search result. */
export function formatLocation(t: TFunction<'files'>, { location }: LibraryItem): string | undefined {
  return location?.length === 0 ? t('allFiles') : location?.join(' › ');
}
