import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_PADDING } from '../../components/Sheet';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createThemedStyles } from '../../theme/appTheme';
import { MOTION_DURATION_MS, RADII, SHADOWS } from '../../theme/tokens';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const HANDLE_HEIGHT = 21;
const TOP_GAP = 12;
/** Of the window's height. Longer content shows when the user drags the sheet up. */
const MAX_COLLAPSED_FRACTION = 0.44;

interface InspectorSheetProps {
  topInset: number;
  /** Reports how much of the screen the collapsed sheet covers. */
  onChangeHeight(height: number): void;
  onClose(): void;
  /** Undefined closes the sheet. It collapses and scrolls back to its top when the key of this element changes. */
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

function SheetSurface({ isOpen, topInset, onChangeHeight, onClose, children }: SheetSurfaceProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const maxCollapsedHeight = Math.round(windowHeight * MAX_COLLAPSED_FRACTION);
  const [contentSize, handleContentLayout] = useMeasuredSize({ height: maxCollapsedHeight });
  const expandedHeight = Math.min(HANDLE_HEIGHT + contentSize.height, windowHeight - topInset - TOP_GAP);
  const collapsedHeight = Math.min(expandedHeight, maxCollapsedHeight);
  const snapPoints = useMemo(() => [...new Set([collapsedHeight, expandedHeight])], [collapsedHeight, expandedHeight]);

  useEffect(() => onChangeHeight(collapsedHeight), [collapsedHeight, onChangeHeight]);
  useEffect(() => {
    if (isOpen) sheetRef.current?.collapse();
    else sheetRef.current?.close();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isOpen, children.key]);

  return (
    <BottomSheet
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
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
          onLayout={handleContentLayout}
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
