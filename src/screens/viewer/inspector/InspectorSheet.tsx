import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_PADDING } from '../../components/Sheet';
import { SHEET_ACCESSIBILITY_PROPS } from '../../components/sheetAccessibility';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { createThemedStyles } from '../../theme/appTheme';
import { MOTION_DURATION_MS, RADII, SHADOWS } from '../../theme/tokens';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const HANDLE_HEIGHT = 21;
/** Of the window's height. Longer content scrolls, so that the page stays in view. */
const MAX_HEIGHT_FRACTION = 0.47;

interface InspectorSheetProps {
  /** Reports how much of the screen the sheet covers. */
  onChangeHeight(height: number): void;
  onClose(): void;
  /** Undefined closes the sheet. It scrolls back to its top when the key of this element changes. */
  children: ReactElement | undefined;
}

/** The inspector of phones in portrait. It is not modal: the page above it stays in use. */
export function InspectorSheet({ children, ...sheetProps }: InspectorSheetProps): ReactElement | null {
  const [lastContent, setLastContent] = useState(children);
  if (children && children !== lastContent) setLastContent(children);
  const hasClosed = useDelayedFlag(children === undefined, MOTION_DURATION_MS);
  if (!lastContent || hasClosed) return null;
  return (
    <SheetSurface {...sheetProps} isOpen={children !== undefined}>
      {lastContent}
    </SheetSurface>
  );
}

interface SheetSurfaceProps extends InspectorSheetProps {
  isOpen: boolean;
  children: ReactElement;
}

function SheetSurface({ isOpen, onChangeHeight, onClose, children }: SheetSurfaceProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const maxHeight = Math.round(windowHeight * MAX_HEIGHT_FRACTION);

  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [children.key]);

  return (
    <BottomSheet
      ref={sheetRef}
      {...SHEET_ACCESSIBILITY_PROPS}
      animationConfigs={ANIMATION_CONFIG}
      maxDynamicContentSize={maxHeight}
      enablePanDownToClose
      onClose={isOpen ? onClose : undefined}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          onLayout={event => onChangeHeight(Math.min(HANDLE_HEIGHT + event.nativeEvent.layout.height, maxHeight))}
          style={{ paddingHorizontal: SHEET_PADDING, paddingBottom: Math.max(insets.bottom, SHEET_PADDING) }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { borderRadius: RADII.sheet, backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  handle: { justifyContent: 'center', height: HANDLE_HEIGHT, padding: 0 },
  handleIndicator: { width: 36, height: 5, backgroundColor: colors.outlineVariant },
}));
