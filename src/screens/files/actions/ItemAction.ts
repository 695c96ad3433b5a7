import type { LibraryItem } from '../../../store/files/folderListing';

/** The sheet or dialog that is open above Files. */
export type ItemAction =
  | { type: 'createFolder' }
  | { type: 'menu'; item: LibraryItem }
  | { type: 'rename'; item: LibraryItem }
  | { type: 'move'; items: LibraryItem[] }
  | { type: 'delete'; items: LibraryItem[] };
