import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ItemListing } from '../../../store/files/folderListing';
import type { ListLayout } from '../../../store/files/listPreferences';
import { SectionLabel } from '../../components/SectionLabel';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { DocumentCard } from './DocumentCard';
import { DocumentRow } from './DocumentRow';
import { FolderCard } from './FolderCard';
import { buildListingRows, type ListingRow } from './listingRows';

const PHONE_GRID = { minCardWidth: 138, gap: 10 };
const TABLET_GRID = { minCardWidth: 225, gap: 16 };
const PRELOADED_SCREEN_COUNT = 3;

interface ItemListProps {
  listing: ItemListing;
  layout: ListLayout;
  paddingBottom: number;
  onEndReached(): void;
}

export function ItemList({ listing, layout, paddingBottom, onEndReached }: ItemListProps): ReactElement {
  const { t } = useTranslation('files');
  const { screenPadding, isTablet } = useScreenLayout();
  const { width, fontScale } = useWindowDimensions();
  const { minCardWidth, gap } = isTablet ? TABLET_GRID : PHONE_GRID;
  const contentWidth = width - screenPadding.paddingLeft - screenPadding.paddingRight;
  // About half of a card's width is text, which grows with the system's text size.
  const columnCount = Math.max(1, Math.floor((contentWidth + gap) / ((minCardWidth * (1 + fontScale)) / 2 + gap)));
  const cardWidth = (contentWidth + gap) / columnCount - gap;
  const rows = useMemo(() => buildListingRows(listing, layout, columnCount), [listing, layout, columnCount]);
  const cardRowStyle = [styles.cardRow, { gap, paddingBottom: gap }];

  // Cards are keyed by column, so that a recycled row reuses their views.
  function renderRow({ item: row }: { item: ListingRow }): ReactElement {
    switch (row.type) {
      case 'folderCards':
        return (
          <View style={cardRowStyle}>
            {row.folders.map((folder, columnIndex) => (
              <FolderCard key={columnIndex} folder={folder} width={cardWidth} />
            ))}
          </View>
        );
      case 'documentCards':
        return (
          <View style={cardRowStyle}>
            {row.documents.map((document, columnIndex) => (
              <DocumentCard key={columnIndex} document={document} width={cardWidth} />
            ))}
          </View>
        );
      case 'documentCount':
        return (
          <View style={{ marginTop: -gap }}>
            <SectionLabel>{t('documentCount', { count: row.documentCount })}</SectionLabel>
          </View>
        );
      case 'document':
        return <DocumentRow document={row.document} isFirst={row.isFirst} isLast={row.isLast} />;
    }
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={PRELOADED_SCREEN_COUNT}
      // A new document at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...screenPadding, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  cardRow: { flexDirection: 'row' },
});
