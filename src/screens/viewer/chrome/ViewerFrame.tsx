import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { PageList } from '../../pages/PageList';
import type { PageListProps } from '../../pages/PageTile';
import { createThemedStyles } from '../../theme/appTheme';
import type { ViewportProps } from '../../viewport/ViewportProps';
import { InspectorPanel } from '../inspector/InspectorPanel';
import { InspectorSheet } from '../inspector/InspectorSheet';
import { FadingView } from './FadingView';
import type { ViewerLayout } from './useViewerLayout';
import type { ViewerActions } from './ViewerActions';
import { ViewerBottomBar } from './ViewerBottomBar';

const PILL_MARGIN = 6;

interface ViewerFrameProps {
  layout: ViewerLayout;
  areControlsVisible: boolean;
  /** Find gives the bottom bar's space to the page. */
  isFindOpen: boolean;
  pageList: PageListProps;
  actions: ViewerActions;
  header: ReactNode;
  pills: ReactNode;
  /** Undefined while the inspector is closed. */
  inspector: ReactElement | undefined;
  /** Fits the page above a phone's inspector. Otherwise the page keeps its size and position below it. */
  fitsPageAboveSheet: boolean;
  onCloseInspector(): void;
  renderViewport(insets: Pick<ViewportProps, 'contentInsets' | 'obscuredInsets'>): ReactNode;
}

/** Places the bars and panels over a viewport that fills the screen, and tells the viewport what they cover. */
export function ViewerFrame(props: ViewerFrameProps): ReactElement {
  const { layout, areControlsVisible, isFindOpen, pageList, inspector } = props;
  const { hasSidePanels, railWidth, panelWidth } = layout;
  const styles = useStyles();
  const { isShort, insets: safeArea } = useScreenLayout();
  const keyboardHeight = useKeyboardHeight();
  // Any other keyboard belongs to a screen or dialog above this one.
  const findKeyboardHeight = isFindOpen ? keyboardHeight : 0;
  const [{ height: top }, handleHeaderLayout] = useMeasuredSize();
  const [bottomBarSize, handleBottomBarLayout] = useMeasuredSize();
  const [sheetHeight, setSheetHeight] = useState(0);

  const hasBottomBar = !hasSidePanels && !isFindOpen;
  const isSheetOpen = !hasSidePanels && inspector !== undefined;
  const barHeight = hasBottomBar ? bottomBarSize.height : safeArea.bottom;
  const bottom = isSheetOpen && props.fitsPageAboveSheet ? Math.max(sheetHeight, barHeight) : barHeight;
  const left = Math.max(railWidth, safeArea.left);
  const right = Math.max(panelWidth, safeArea.right);
  const obscuredHeight = Math.max(isSheetOpen ? sheetHeight : 0, findKeyboardHeight);

  return (
    <View style={styles.screen}>
      {/* The header is first, so that screen readers start with it. */}
      <FadingView isVisible={areControlsVisible} onLayout={handleHeaderLayout} style={styles.header}>
        {props.header}
      </FadingView>
      {props.renderViewport({
        contentInsets: { top, right, bottom, left },
        obscuredInsets: { bottom: obscuredHeight },
      })}
      <FadingView
        isVisible={areControlsVisible && !isSheetOpen}
        style={[
          styles.pills,
          isShort && styles.cornerPills,
          { left, right, bottom: Math.max(barHeight, findKeyboardHeight) + PILL_MARGIN },
        ]}
      >
        {props.pills}
      </FadingView>
      {railWidth > 0 && (
        <FadingView
          isVisible={areControlsVisible}
          style={[styles.rail, { top, width: railWidth, paddingLeft: safeArea.left }]}
        >
          <PageList {...pageList} thumbnailSize={layout.railThumbnailSize} />
        </FadingView>
      )}
      {hasSidePanels ? (
        inspector && (
          <InspectorPanel top={top} width={panelWidth}>
            {inspector}
          </InspectorPanel>
        )
      ) : (
        <>
          <FadingView
            isVisible={areControlsVisible && hasBottomBar && !isSheetOpen}
            onLayout={handleBottomBarLayout}
            style={styles.bottomBar}
          >
            <ViewerBottomBar pageList={pageList} actions={props.actions} />
          </FadingView>
          <InspectorSheet onChangeHeight={setSheetHeight} onClose={props.onCloseInspector}>
            {inspector}
          </InspectorSheet>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  header: { zIndex: 1, top: 0, left: 0, right: 0 },
  bottomBar: { bottom: 0, left: 0, right: 0 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8, paddingHorizontal: 12 },
  cornerPills: { justifyContent: 'flex-end' },
  rail: {
    bottom: 0,
    left: 0,
    borderRightWidth: 1,
    borderRightColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
