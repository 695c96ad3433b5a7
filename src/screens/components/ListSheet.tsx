import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { Fragment, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet, SHEET_PADDING } from './Sheet';

/** Up to this many items, the sheet is only as tall as its content. */
const MAX_FITTED_ITEM_COUNT = 8;

interface ListSheetProps<Item> {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
}

/** A modal sheet for a list of any length. */
export function ListSheet<Item>({ items, renderItem, ...sheetProps }: ListSheetProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  if (items.length <= MAX_FITTED_ITEM_COUNT) {
    return (
      <Sheet {...sheetProps}>
        {items.map((item, index) => (
          <Fragment key={index}>{renderItem(item, index)}</Fragment>
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} layout="list">
      <BottomSheetFlatList
        data={items}
        keyExtractor={(_item, index) => String(index)}
        renderItem={({ item, index }) => renderItem(item, index)}
        contentContainerStyle={{ paddingHorizontal: SHEET_PADDING, paddingBottom: insets.bottom + SHEET_PADDING }}
      />
    </Sheet>
  );
}
