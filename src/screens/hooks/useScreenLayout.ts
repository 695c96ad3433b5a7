import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

const MIN_WIDE_WIDTH = 768;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 500;
const PHONE_MARGIN = 16;
const TABLET_MARGIN = 28;

export interface ScreenLayout {
  /** Wide enough for side-by-side content: a tablet, or a large phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  isNarrow: boolean;
  isTablet: boolean;
  insets: EdgeInsets;
  /** The screen margin plus the side safe areas. */
  screenPadding: { paddingLeft: number; paddingRight: number };
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = width >= MIN_WIDE_WIDTH;
  const isShort = height < MIN_REGULAR_HEIGHT;
  const isTablet = isWide && !isShort;
  const margin = isTablet ? TABLET_MARGIN : PHONE_MARGIN;
  return {
    isWide,
    isShort,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isTablet,
    insets,
    screenPadding: { paddingLeft: margin + insets.left, paddingRight: margin + insets.right },
  };
}
