import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { Size } from '../../utils/graphics/geometry';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { PageTile, usePageTileSize, type PageListProps } from './PageTile';

const END_PADDING = 12;
const STRIP_GAP = 4;
const RAIL_GAP = 12;

interface ScrollingPageListProps extends PageListProps {
  /** A strip when set, and otherwise a rail. */
  isHorizontal?: boolean;
  thumbnailSize: Size;
}

/** One line of page thumbnails that keeps the current page in view. */
export function PageList({ isHorizontal, thumbnailSize, ...list }: ScrollingPageListProps): ReactElement {
  const listRef = useRef<FlatList<number>>(null);
  const [listSize, handleLayout] = useMeasuredSize();
  const tileSize = usePageTileSize(thumbnailSize);
  const itemLength = isHorizontal ? tileSize.width + STRIP_GAP : tileSize.height + RAIL_GAP;
  const visibleLength = isHorizontal ? listSize.width : listSize.height;
  const maxOffset = 2 * END_PADDING + list.pageCount * itemLength - visibleLength;
  const centeredOffset = END_PADDING + (list.currentPageIndex + 0.5) * itemLength - visibleLength / 2;
  const offset = Math.max(0, Math.min(centeredOffset, maxOffset));

  useEffect(() => {
    if (visibleLength > 0) listRef.current?.scrollToOffset({ offset });
  }, [offset, visibleLength]);

  return (
    <FlatList
      ref={listRef}
      horizontal={isHorizontal}
      data={Array.from({ length: list.pageCount }, (_value, pageIndex) => pageIndex)}
      keyExtractor={String}
      renderItem={({ item }) => (
        <View style={isHorizontal ? { width: itemLength } : { height: itemLength, alignItems: 'center' }}>
          <PageTile {...list} pageIndex={item} thumbnailSize={thumbnailSize} />
        </View>
      )}
      getItemLayout={(_pageIndexes, index) => ({ index, length: itemLength, offset: END_PADDING + index * itemLength })}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      contentContainerStyle={isHorizontal ? { paddingHorizontal: END_PADDING } : { paddingVertical: END_PADDING }}
    />
  );
}
