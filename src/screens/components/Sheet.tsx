import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/appTheme';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';
import { SHEET_ACCESSIBILITY_PROPS } from './sheetAccessibility';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const LIST_SNAP_POINTS = ['85%'];
const TOP_GAP = 12;
const FOOTER_GAP = 4;
export const SHEET_PADDING = 16;

// BottomSheet takes its footer as a component type, and a new type on each render would remount the buttons mid-press.
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose(): void;
  title?: string;
  subtitle?: string;
  /** When false, only the sheet's own buttons and the back button close it. */
  isDismissable?: boolean;
  /** `content` fits the children and scrolls them. `list` has a fixed height, for a child `BottomSheetFlatList`. */
  layout?: 'content' | 'list';
  /** Stays visible below the scrolling content. */
  footer?: ReactElement;
  children: ReactNode;
}

/** A modal bottom sheet. Its children render outside the screen, so they cannot read the screen's own contexts. */
export function Sheet(props: SheetProps): ReactElement {
  // A sheet does not move for the keyboard, which would cover it. Text fields go in a Dialog.
  useEffect(() => {
    if (props.isOpen) Keyboard.dismiss();
  }, [props.isOpen]);

  return (
    <ModalLayer isOpen={props.isOpen} onRequestClose={props.onClose} content={props}>
      {lastOpenProps => <SheetSurface {...lastOpenProps} isOpen={props.isOpen} />}
    </ModalLayer>
  );
}

function SheetSurface({
  isOpen,
  onClose,
  title,
  subtitle,
  isDismissable = true,
  layout = 'content',
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, SHEET_PADDING);
  const marginHorizontal = Math.max((width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right);

  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  const header = title !== undefined && (
    <View style={styles.header}>
      <ModalTitle numberOfLines={2}>{title}</ModalTitle>
      {subtitle !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </View>
  );

  const footerView = (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomPadding }]}
    >
      {footer}
    </View>
  );

  return (
    <FooterContext value={footerView}>
      <Backdrop isVisible={isOpen} onPress={isDismissable ? onClose : undefined} />
      <BottomSheet
        ref={sheetRef}
        {...SHEET_ACCESSIBILITY_PROPS}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={layout === 'list' ? LIST_SNAP_POINTS : undefined}
        enableDynamicSizing={layout === 'content'}
        enablePanDownToClose={isDismissable}
        footerComponent={footer && SheetFooter}
        topInset={insets.top + TOP_GAP}
        onClose={isOpen ? onClose : undefined}
        style={{ marginHorizontal }}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handleIndicator}
      >
        {layout === 'list' ? (
          <>
            <View style={styles.content}>{header}</View>
            {children}
          </>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: footer ? footerHeight + FOOTER_GAP : bottomPadding }]}>
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </FooterContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handleIndicator: { width: 36, height: 5, backgroundColor: colors.outlineVariant },
  content: { paddingHorizontal: SHEET_PADDING },
  header: { paddingBottom: 14 },
  footer: { padding: SHEET_PADDING, paddingTop: SHEET_PADDING - FOOTER_GAP, backgroundColor: colors.surface },
}));
