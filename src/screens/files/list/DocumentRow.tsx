import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentItem } from '../../../store/files/folderListing';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { DocumentThumbnail } from '../../thumbnails/DocumentThumbnail';
import { DocumentDetails } from './DocumentDetails';
import { ACCESSORY_INSET, ItemAccessory } from './ItemAccessory';
import { ItemTouchable } from './ItemTouchable';
import { useDocumentDescription } from './useDocumentDescription';

const THUMBNAIL_SIZE = { width: 72, height: 52 };
const NARROW_THUMBNAIL_SIZE = { width: 56, height: 44 };

interface DocumentRowProps {
  document: DocumentItem;
  isFirst: boolean;
  isLast: boolean;
}

/** The rows are separate cells of a virtualized list, so each draws its own part of the card around them. */
export const DocumentRow = memo(function DocumentRow({ document, isFirst, isLast }: DocumentRowProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useScreenLayout();
  const description = useDocumentDescription(document);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ItemTouchable item={document} spokenDetails={Object.values(description)} style={styles.content}>
        <DocumentThumbnail document={document} {...(isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE)} />
        <View style={styles.details}>
          <DocumentDetails document={document} description={description} isNarrow={isNarrow} />
        </View>
      </ItemTouchable>
      <ItemAccessory item={document} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 12,
    paddingRight: ACCESSORY_INSET,
  },
  details: { flex: 1 },
}));
