import { useMemo, useState } from 'react';
import type { LibraryItem } from '../../store/files/folderListing';

export interface Selection {
  /** While true, a tap selects an item instead of opening it. */
  isActive: boolean;
  items: LibraryItem[];
  hasAllItems: boolean;
  isSelected(itemId: string): boolean;
  /** Also starts the selection. */
  toggleItem(itemId: string): void;
  toggleAllItems(): void;
  endSelection(): void;
}

export function useSelection(listedItems: LibraryItem[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  return useMemo((): Selection => {
    const items = selectedIds ? listedItems.filter(({ id }) => selectedIds.has(id)) : [];
    const hasAllItems = items.length === listedItems.length;
    return {
      isActive: selectedIds !== undefined,
      items,
      hasAllItems,
      isSelected: itemId => selectedIds?.has(itemId) ?? false,
      toggleItem: itemId =>
        setSelectedIds(previousIds => {
          const nextIds = new Set(previousIds);
          if (nextIds.has(itemId)) nextIds.delete(itemId);
          else nextIds.add(itemId);
          return nextIds;
        }),
      toggleAllItems: () => setSelectedIds(new Set(hasAllItems ? [] : listedItems.map(({ id }) => id))),
      endSelection: () => setSelectedIds(undefined),
    };
  }, [listedItems, selectedIds]);
}
