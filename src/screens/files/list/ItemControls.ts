import { createContext, useContext } from 'react';
import type { LibraryItem } from '../../../store/files/folderListing';
import type { Selection } from '../useSelection';

/** What a tap or a long press on a listed item does. */
export interface ItemControls {
  selection: Selection;
  openItem(item: LibraryItem): void;
  showMenu(item: LibraryItem): void;
}

export const ItemControlsContext = createContext<ItemControls | undefined>(undefined);

export function useItemControls(): ItemControls {
  const controls = useContext(ItemControlsContext);
  if (controls === undefined) throw new Error('useItemControls was called outside ItemControlsContext');
  return controls;
}
