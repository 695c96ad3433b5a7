import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { Document } from '../../store/database/documentRepository';
import type { Size } from '../../utils/graphics/geometry';
import { createThemedStyles } from '../theme/appTheme';
import { SHADOWS } from '../theme/tokens';
import { ThumbnailPlaceholder } from './ThumbnailPlaceholder';
import { useThumbnail } from './useThumbnail';

const PAGE_MARGIN = 12;

/** The first page at its own proportions, on a canvas of the given size, for a card. */
export function DocumentPreview({ document, width, height }: Size & { document: Document }): ReactElement {
  const styles = useStyles();
  const thumbnail = useThumbnail(document);
  const aspectRatio = thumbnail?.aspectRatio ?? 1;
  const pageHeight = Math.min(height - 2 * PAGE_MARGIN, (width - 2 * PAGE_MARGIN) / aspectRatio);
  return (
    <View aria-hidden style={[styles.canvas, { height }]}>
      {thumbnail ? (
        <View style={styles.page}>
          <Image {...thumbnail.imageProps} style={{ width: pageHeight * aspectRatio, height: pageHeight }} />
        </View>
      ) : (
        <ThumbnailPlaceholder document={document} size={32} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.canvas },
  page: { backgroundColor: colors.page, boxShadow: SHADOWS.control },
}));
