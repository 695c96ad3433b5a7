import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { OpenedPdf } from '../../store/annotations/openPdf';
import { findTapTarget } from '../../store/annotations/pdfContent';
import { ToolController } from '../../store/annotations/ToolController';
import type { Document } from '../../store/database/documentRepository';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';
import { BottomBar } from '../components/BottomBar';
import { useShowToast } from '../components/ToastProvider';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStore } from '../hooks/useAppStore';
import { useBackButton } from '../hooks/useBackButton';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { RootNavigation } from '../navigation/routes';
import type { ViewportTouch } from '../viewport/ViewportProps';
import { AnnotatorViewport } from './canvas/AnnotatorViewport';
import { AnnotatorHeader } from './chrome/AnnotatorHeader';
import { FloatingControls } from './chrome/FloatingControls';
import { PdfFindBar } from './chrome/PdfFindBar';
import { SaveFailureBanner } from './chrome/SaveStatus';
import { StylePanel } from './chrome/StylePanel';
import { Toolbar } from './chrome/Toolbar';
import { getAnnotationName } from './getAnnotationName';
import { AnnotatorSheets, type OpenSheet } from './sheets/AnnotatorSheets';
import { usePdfFind } from './usePdfFind';
import { usePdfNavigation } from './usePdfNavigation';
import { useToolState } from './useToolState';
import { useViewportInsets } from './useViewportInsets';

const TOOLBAR_PADDING = 6;

interface AnnotatorProps {
  document: Document;
  openedPdf: OpenedPdf;
  initialPosition: ViewportPosition | undefined;
}

/** Makes going back first close the style panel, and then leave the tool or the selection. */
function useToolBackNavigation(controller: ToolController, isEditing: boolean): void {
  const { setOptions } = useNavigation<RootNavigation>();
  const { isStylePanelOpen } = useToolState(controller);
  const isFocused = useIsFocused();
  useBackButton(isFocused && isEditing, () =>
    isStylePanelOpen ? controller.toggleStylePanel() : controller.selectTool('select'),
  );
  // On iOS, a drag from the left edge would otherwise leave the screen.
  useEffect(() => setOptions({ gestureEnabled: !isEditing }), [setOptions, isEditing]);
}

export function Annotator({ document, openedPdf, initialPosition }: AnnotatorProps): ReactElement {
  const { source, pdf, editor } = openedPdf;
  const { t } = useTranslation('annotator');
  const store = useAppStore();
  const showToast = useShowToast();
  const { isWide, insets } = useScreenLayout();
  const [controller] = useState(() => new ToolController(store, editor));
  const { tool, selection, isStylePanelOpen } = useToolState(controller);
  const navigation = usePdfNavigation(document.id, initialPosition?.pageIndex ?? 0);
  const find = usePdfFind(pdf);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { insetProps, handlePanelLayout } = useViewportInsets(controller, navigation, find.isOpen);
  const isEditing = tool !== 'select' || selection !== undefined;
  useToolBackNavigation(controller, isEditing);
  useAnnouncement(selection && t('selection.announcement', { name: getAnnotationName(selection) }));

  // Find covers Undo and Redo, so it closes when the user starts to mark up a match.
  const closeFind = useEffectEvent(find.closeFind);
  useEffect(() => {
    if (tool !== 'select') closeFind();
  }, [tool]);

  function openFind(): void {
    controller.selectTool('select');
    find.openFind();
  }

  async function handleTap(touch: ViewportTouch): Promise<void> {
    Keyboard.dismiss();
    if (await controller.handleTap(touch)) return;
    // A page that cannot be read shows its own error, and has no links.
    const target = await findTapTarget(store, pdf, touch).catch(() => undefined);
    if (target?.type === 'page') navigation.followPageLink(target.pageIndex);
    else if (target) setSheet(target);
  }

  const toolbar = (
    <Toolbar controller={controller} scale={navigation.scale} onOpenPicker={type => setSheet({ type })} />
  );
  return (
    <>
      {find.isOpen ? (
        <PdfFindBar find={find} navigation={navigation} />
      ) : (
        <AnnotatorHeader
          document={document}
          editor={editor}
          navigation={navigation}
          toolbar={isWide ? toolbar : undefined}
          onOpenFind={openFind}
          onOpenList={() => setSheet({ type: 'contents' })}
        />
      )}
      <View style={styles.canvas}>
        <AnnotatorViewport
          ref={navigation.viewportRef}
          controller={controller}
          source={source}
          matches={find.matches}
          currentMatchKey={find.currentMatchKey}
          initialTarget={initialPosition}
          {...insetProps}
          isBackSwipeDisabled={isEditing}
          accessibilityLabel={t('viewportLabel', {
            pageNumber: navigation.currentPageIndex + 1,
            pageCount: pdf.pages.length,
          })}
          onTap={touch => handleTap(touch).catch(() => showToast(t('stamps.failed')))}
          onPageChange={navigation.handlePageChange}
          onPositionChange={navigation.handlePositionChange}
        />
        {/* It floats, because a viewport that shrank would move the page under a drawing finger. */}
        <View style={styles.banner}>
          <SaveFailureBanner editor={editor} />
        </View>
        <FloatingControls
          tool={tool}
          navigation={navigation}
          pageCount={pdf.pages.length}
          onOpenPagePicker={() => setSheet({ type: 'pages' })}
          onOpenFind={isWide || find.isOpen ? undefined : openFind}
        />
        {isStylePanelOpen && (
          <StylePanel controller={controller} scale={navigation.scale} onLayout={handlePanelLayout} />
        )}
      </View>
      {!isWide && (
        <BottomBar
          style={[
            styles.bottomBar,
            { paddingLeft: insets.left + TOOLBAR_PADDING, paddingRight: insets.right + TOOLBAR_PADDING },
          ]}
        >
          {toolbar}
        </BottomBar>
      )}
      <AnnotatorSheets
        controller={controller}
        openedPdf={openedPdf}
        navigation={navigation}
        sheet={sheet}
        onClose={() => setSheet(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  banner: { position: 'absolute', top: 0, left: 0, right: 0 },
  bottomBar: { paddingTop: TOOLBAR_PADDING },
});
