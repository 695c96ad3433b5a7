import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { Document } from '../../store/database/documentRepository';
import type { Size } from '../../utils/graphics/geometry';
import { createThemedStyles } from '../theme/appTheme';
import { RADII } from '../theme/tokens';
import { ThumbnailPlaceholder } from './ThumbnailPlaceholder';
import { useThumbnail } from './useThumbnail';

/** The first page in a rounded frame of the given size, for a row. */
export function DocumentThumbnail({ document, width, height }: Size & { document: Document }): ReactElement {
  const styles = useStyles();
  const thumbnail = useThumbnail(document);
  return (
    <View aria-hidden style={[styles.frame, thumbnail && styles.page, { width, height }]}>
      {thumbnail ? (
        <Image {...thumbnail.imageProps} style={styles.image} />
      ) : (
        <ThumbnailPlaceholder document={document} size={20} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.background,
  },
  page: { backgroundColor: colors.page },
  image: { width: '100%', height: '100%' },
}));
