import { BottomSheetFlatList, useBottomSheet, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../utils/graphics/geometry';
import { Sheet, SHEET_PADDING } from '../components/Sheet';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { PageTile, TILE_FRAME_SIZE, usePageTileSize, type PageListProps } from './PageTile';

const MIN_TILE_WIDTH = 104;
const COLUMN_GAP = 6;
const ROW_GAP = 12;
const THUMBNAIL_ASPECT_RATIO = 11 / 8.5;
/** Up to this many rows, the sheet is only as tall as its content. */
const MAX_FITTED_ROW_COUNT = 4;

interface PagePickerSheetProps extends PageListProps {
  isOpen: boolean;
  onClose(): void;
}

function useGridLayout(): { columnCount: number; thumbnailSize: Size } {
  const insets = useSafeAreaInsets();
  const sheetWidth = Math.min(useWindowDimensions().width - 2 * Math.max(insets.left, insets.right), MAX_CONTENT_WIDTH);
  const gridWidth = sheetWidth - 2 * SHEET_PADDING + COLUMN_GAP;
  const columnCount = Math.floor(gridWidth / (MIN_TILE_WIDTH + COLUMN_GAP));
  const width = Math.floor(gridWidth / columnCount) - COLUMN_GAP - TILE_FRAME_SIZE;
  return { columnCount, thumbnailSize: { width, height: Math.round(width / THUMBNAIL_ASPECT_RATIO) } };
}

/** A grid of all pages that opens at the current one, and closes when the user chooses a page. */
export function PagePickerSheet({ isOpen, onClose, ...list }: PagePickerSheetProps): ReactElement {
  const { t } = useTranslation(['viewer', 'common']);
  const { columnCount, thumbnailSize } = useGridLayout();
  const rowHeight = usePageTileSize(thumbnailSize).height + ROW_GAP;
  const pageIndexes = Array.from({ length: list.pageCount }, (_value, pageIndex) => pageIndex);
  const rowStartIndexes = pageIndexes.filter(pageIndex => pageIndex % columnCount === 0);
  const currentRowIndex = Math.floor(list.currentPageIndex / columnCount);
  const isLong = rowStartIndexes.length > MAX_FITTED_ROW_COUNT;

  function selectPage(pageIndex: number): void {
    onClose();
    list.onSelectPage(pageIndex);
  }

  function renderRow(startIndex: number): ReactElement {
    return (
      <View key={startIndex} style={styles.row}>
        {pageIndexes.slice(startIndex, startIndex + columnCount).map(pageIndex => (
          <PageTile
            key={pageIndex}
            {...list}
            pageIndex={pageIndex}
            thumbnailSize={thumbnailSize}
            showsNumber
            onSelectPage={selectPage}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('pages.title')}
      subtitle={t('common:pageCount', { count: list.pageCount })}
      layout={isLong ? 'list' : 'content'}
    >
      {isLong ? (
        <RowList
          startIndexes={rowStartIndexes}
          rowHeight={rowHeight}
          currentRowIndex={currentRowIndex}
          renderRow={renderRow}
        />
      ) : (
        rowStartIndexes.map(renderRow)
      )}
    </Sheet>
  );
}

interface RowListProps {
  /** The first page index of each row. */
  startIndexes: number[];
  rowHeight: number;
  currentRowIndex: number;
  renderRow(startIndex: number): ReactElement;
}

function RowList({ startIndexes, rowHeight, currentRowIndex, renderRow }: RowListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);

  // A sheet holds its list at offset 0 until it is fully open, which would undo `initialScrollIndex`.
  useAnimatedReaction(
    () => animatedIndex.get() === 0,
    isFullyOpen => {
      if (isFullyOpen) scheduleOnRN(setHasOpened, true);
    },
  );
  useEffect(() => {
    if (hasOpened) listRef.current?.scrollToOffset({ offset: Math.max(currentRowIndex - 1, 0) * rowHeight });
  }, [hasOpened, currentRowIndex, rowHeight]);

  return (
    <BottomSheetFlatList
      ref={listRef}
      data={startIndexes}
      keyExtractor={String}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      windowSize={3}
      contentContainerStyle={{ paddingHorizontal: SHEET_PADDING, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP, paddingBottom: ROW_GAP },
});
