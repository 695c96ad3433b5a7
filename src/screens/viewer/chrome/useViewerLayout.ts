import { useWindowDimensions } from 'react-native';
import type { Size } from '../../../utils/graphics/geometry';
import { useScreenLayout } from '../../hooks/useScreenLayout';

const TABLET_THUMBNAIL_SIZE = { width: 128, height: 96 };
const LANDSCAPE_THUMBNAIL_SIZE = { width: 76, height: 56 };
const RAIL_PADDING = 20;
const TABLET_PANEL_WIDTH = 320;
const LANDSCAPE_PANEL_WIDTH = 290;
/** The rail is left out where the page would get less than this. */
const MIN_PAGE_AREA_WIDTH = 520;

export interface ViewerLayout {
  /** Tablets and phones in landscape have their actions in the header, and side panels in place of bottom ones. */
  hasSidePanels: boolean;
  /** Includes the safe area. It is 0 without a rail. */
  railWidth: number;
  railThumbnailSize: Size;
  /** Includes the safe area. It is 0 without a side panel. */
  panelWidth: number;
}

export function useViewerLayout(pageCount: number, isInspectorOpen: boolean): ViewerLayout {
  const { width } = useWindowDimensions();
  const { isShort, isTablet, insets } = useScreenLayout();
  const hasSidePanels = isTablet || isShort;
  const railThumbnailSize = isTablet ? TABLET_THUMBNAIL_SIZE : LANDSCAPE_THUMBNAIL_SIZE;
  const railWidth = insets.left + railThumbnailSize.width + 2 * RAIL_PADDING;
  const openPanelWidth = insets.right + (isTablet ? TABLET_PANEL_WIDTH : LANDSCAPE_PANEL_WIDTH);
  const panelWidth = hasSidePanels && isInspectorOpen ? openPanelWidth : 0;
  const hasRail = hasSidePanels && pageCount > 1 && width - railWidth - panelWidth >= MIN_PAGE_AREA_WIDTH;
  return { hasSidePanels, railWidth: hasRail ? railWidth : 0, railThumbnailSize, panelWidth };
}
