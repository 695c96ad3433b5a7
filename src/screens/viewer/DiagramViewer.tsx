import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ViewportTarget } from '../../utils/viewport/viewportPosition';
import { ConversionDialogs } from '../convert/ConversionDialogs';
import { useBackButton } from '../hooks/useBackButton';
import type { RootNavigation } from '../navigation/routes';
import type { PageListProps } from '../pages/PageTile';
import { useReportProblem, useShareDocument } from '../share/ShareRequestProvider';
import type { ViewportTouch } from '../viewport/ViewportProps';
import { DiagramFindBar } from './chrome/DiagramFindBar';
import { PagePills } from './chrome/PagePills';
import { PageThumbnail } from './chrome/PageThumbnail';
import { PartialBanner } from './chrome/PartialBanner';
import { useViewerLayout } from './chrome/useViewerLayout';
import type { ViewerActions } from './chrome/ViewerActions';
import { ViewerFrame } from './chrome/ViewerFrame';
import { ViewerHeader } from './chrome/ViewerHeader';
import { DiagramViewport } from './DiagramViewport';
import { Inspector } from './inspector/Inspector';
import { ViewerSheets, type ViewerSheetName } from './sheets/ViewerSheets';
import { useDiagramFind } from './useDiagramFind';
import { useDiagramNavigation } from './useDiagramNavigation';
import { useMarkup } from './useMarkup';
import { useMatchRects } from './useMatchRects';
import type { ViewedDiagram } from './ViewedDiagram';

interface DiagramViewerProps {
  diagram: ViewedDiagram;
  initialTarget: ViewportTarget;
  /** Opens Find with this query. */
  searchText: string | undefined;
  /** Other pages load only after `onPageReady`, so that they do not delay the first one. */
  isFirstPageReady: boolean;
  onPageReady(): void;
}

export function DiagramViewer(props: DiagramViewerProps): ReactElement {
  const { diagram, initialTarget, searchText, isFirstPageReady, onPageReady } = props;
  const { document, pages } = diagram;
  const { t } = useTranslation('viewer');
  const screenNavigation = useNavigation<RootNavigation>();
  const navigation = useDiagramNavigation(diagram, initialTarget.pageIndex);
  const { currentPageIndex, selection } = navigation;
  const find = useDiagramFind(diagram, searchText);
  const getMatchRects = useMatchRects(diagram, find, currentPageIndex);
  const markup = useMarkup(document, navigation.getPosition);
  const shareDocument = useShareDocument();
  const reportProblem = useReportProblem();
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const [areLayersOpen, setAreLayersOpen] = useState(false);
  const [isBannerDismissed, setIsBannerDismissed] = useState(false);
  const [openSheetName, setOpenSheetName] = useState<ViewerSheetName>();
  const isInspectorOpen = selection !== undefined || areLayersOpen;
  const layout = useViewerLayout(pages.length, isInspectorOpen);
  // A phone's sheet has room for one section, and returns to the layers when the shape is closed.
  const showsLayers = areLayersOpen && (layout.hasSidePanels || selection === undefined);

  function closeInspector(): void {
    navigation.clearSelection();
    setAreLayersOpen(false);
  }

  function handleTap(touch: ViewportTouch): void {
    Keyboard.dismiss();
    if (navigation.selectTappedObject(touch, find.currentMatch)) setAreControlsHidden(false);
    else if (selection) navigation.clearSelection();
    else if (areLayersOpen) setAreLayersOpen(false);
    else if (!find.isOpen) setAreControlsHidden(!areControlsHidden);
  }

  useBackButton(
    useIsFocused() && (isInspectorOpen || find.isOpen || navigation.linkOriginPageIndex !== undefined),
    () => {
      if (isInspectorOpen) closeInspector();
      else if (find.isOpen) find.closeFind();
      else navigation.returnFromLink();
    },
  );

  const actions: ViewerActions = {
    openFind() {
      closeInspector();
      find.setQuery('');
    },
    toggleLayers() {
      if (!showsLayers) navigation.clearSelection();
      setAreLayersOpen(!showsLayers);
    },
    openMenu: () => setOpenSheetName('menu'),
    openPagePicker: () => setOpenSheetName('pagePicker'),
    openConvert: () => screenNavigation.navigate('Convert', { documentId: document.id, currentPageIndex }),
    openShare: () => shareDocument(document),
    openReport: () => reportProblem(document, currentPageIndex),
    startMarkup() {
      Keyboard.dismiss();
      markup.startConversion();
    },
  };

  const pageList: PageListProps = {
    pageCount: pages.length,
    currentPageIndex,
    getPageName: pageIndex => pages[pageIndex].name,
    renderThumbnail: (pageIndex, size) => <PageThumbnail document={document} page={pages[pageIndex]} size={size} />,
    onSelectPage: navigation.goToPage,
  };

  const header = find.isOpen ? (
    <DiagramFindBar diagram={diagram} find={find} getMatchRects={getMatchRects} navigation={navigation} />
  ) : (
    <>
      <ViewerHeader
        diagram={diagram}
        actions={actions}
        areLayersOpen={showsLayers}
        hasMainButtons={layout.hasSidePanels}
      />
      {!isBannerDismissed && (
        <PartialBanner pages={pages} onReport={actions.openReport} onDismiss={() => setIsBannerDismissed(true)} />
      )}
    </>
  );

  const inspector = (
    <Inspector
      key={selection?.object.id}
      diagram={diagram}
      navigation={navigation}
      areLayersOpen={showsLayers}
      onMarkUp={actions.startMarkup}
      onCloseLayers={() => setAreLayersOpen(false)}
    />
  );

  return (
    <>
      <ViewerFrame
        layout={layout}
        areControlsVisible={!areControlsHidden || isInspectorOpen || find.isOpen}
        isFindOpen={find.isOpen}
        pageList={pageList}
        actions={actions}
        header={header}
        pills={<PagePills diagram={diagram} navigation={navigation} actions={actions} isFindOpen={find.isOpen} />}
        inspector={isInspectorOpen ? inspector : undefined}
        fitsPageAboveSheet={showsLayers}
        onCloseInspector={closeInspector}
        renderViewport={insets => (
          <DiagramViewport
            {...insets}
            ref={navigation.viewportRef}
            diagram={diagram}
            initialTarget={initialTarget}
            currentPageIndex={currentPageIndex}
            loadsNeighbors={isFirstPageReady}
            matches={find.matches}
            currentMatch={find.currentMatch}
            getMatchRects={getMatchRects}
            selection={selection}
            onReport={actions.openReport}
            onTap={handleTap}
            onPageReady={onPageReady}
            onPageChange={navigation.onPageChange}
            onPositionChange={navigation.onPositionChange}
          />
        )}
      />
      <ViewerSheets
        diagram={diagram}
        navigation={navigation}
        pageList={pageList}
        openSheetName={openSheetName}
        onReport={actions.openReport}
        onChangeSheet={setOpenSheetName}
      />
      <ConversionDialogs conversion={markup} title={t('preparingMarkup')} message={t('markupExplanation')} />
    </>
  );
}
