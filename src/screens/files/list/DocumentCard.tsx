import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DocumentItem } from '../../../store/files/folderListing';
import { DocumentPreview } from '../../thumbnails/DocumentPreview';
import { DocumentDetails } from './DocumentDetails';
import { ACCESSORY_INSET, ItemAccessory } from './ItemAccessory';
import { ItemCard } from './ItemCard';
import { ItemTouchable } from './ItemTouchable';
import { useDocumentDescription } from './useDocumentDescription';

const PREVIEW_ASPECT_RATIO = 1.55;
const MIN_WIDTH_WITH_INLINE_DATE = 260;
const PADDING = 12;

export const DocumentCard = memo(function DocumentCard({
  document,
  width,
}: {
  document: DocumentItem;
  width: number;
}): ReactElement {
  const description = useDocumentDescription(document);
  const previewHeight = Math.round(width / PREVIEW_ASPECT_RATIO);
  return (
    <ItemCard width={width}>
      <ItemTouchable item={document} spokenDetails={Object.values(description)} style={styles.content}>
        <DocumentPreview document={document} width={width} height={previewHeight} />
        <View style={styles.details}>
          <DocumentDetails
            document={document}
            description={description}
            isNarrow={width < MIN_WIDTH_WITH_INLINE_DATE}
            captionsStyle={styles.captions}
          />
        </View>
      </ItemTouchable>
      <ItemAccessory item={document} style={styles.accessory} />
    </ItemCard>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  details: { padding: PADDING },
  captions: { marginRight: ACCESSORY_INSET - PADDING },
  accessory: { justifyContent: 'flex-end' },
});
