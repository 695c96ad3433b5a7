import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Size } from '../../utils/graphics/geometry';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/appTheme';
import { FONT_FAMILIES, RADII, TYPOGRAPHY } from '../theme/tokens';

const RING_WIDTH = 2;
const RING_GAP = 1;
const BORDER_WIDTH = 1;
const LABEL_MARGIN = 3;
const MAX_LABEL_FONT_SCALE = 1.5;
/** How much wider a tile is than its thumbnail. */
export const TILE_FRAME_SIZE = 2 * (RING_WIDTH + RING_GAP + BORDER_WIDTH);

/** What every list of page thumbnails needs. */
export interface PageListProps {
  pageCount: number;
  currentPageIndex: number;
  /** Pages without names show their numbers. */
  getPageName?(pageIndex: number): string;
  renderThumbnail(pageIndex: number, size: Size): ReactNode;
  onSelectPage(pageIndex: number): void;
}

interface PageTileProps extends PageListProps {
  pageIndex: number;
  thumbnailSize: Size;
  showsNumber?: boolean;
}

/** Returns the size of a tile at the user's text size, so that a list can scroll to a tile that it has not laid out. */
export function usePageTileSize({ width, height }: Size): Size {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const labelHeight = LABEL_MARGIN + Math.ceil(TYPOGRAPHY.small.lineHeight * fontScale);
  return { width: width + TILE_FRAME_SIZE, height: height + TILE_FRAME_SIZE + labelHeight };
}

export function PageTile({ pageIndex, thumbnailSize, showsNumber, ...list }: PageTileProps): ReactElement {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const tileSize = usePageTileSize(thumbnailSize);
  const isCurrent = pageIndex === list.currentPageIndex;
  const pageNumber = pageIndex + 1;
  const name = list.getPageName?.(pageIndex);
  const nameLabel = showsNumber ? t('pages.numberedName', { pageNumber, name }) : name;
  return (
    <Touchable
      aria-label={name ? t('pages.namedPage', { pageNumber, name }) : t('pages.page', { pageNumber })}
      aria-selected={isCurrent}
      onPress={() => list.onSelectPage(pageIndex)}
      style={tileSize}
    >
      <View style={[styles.ring, isCurrent && styles.currentRing]}>
        <View style={styles.thumbnail}>{list.renderThumbnail(pageIndex, thumbnailSize)}</View>
      </View>
      <AppText
        variant="small"
        color={isCurrent ? 'primary' : 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.label, isCurrent && styles.currentLabel]}
      >
        {name ? nameLabel : pageNumber}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.thumbnail + RING_GAP + RING_WIDTH,
  },
  currentRing: { borderColor: colors.primary },
  thumbnail: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.page,
  },
  label: { marginTop: LABEL_MARGIN, paddingHorizontal: 2, textAlign: 'center' },
  currentLabel: { fontFamily: FONT_FAMILIES.semibold },
}));
