import { useQuery } from '@tanstack/react-query';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMarkupCountQuery } from '../../../store/convert/markupQueries';
import { useAppStore } from '../../hooks/useAppStore';
import { FloatingPill } from '../../pages/FloatingPill';
import { PageIndicator } from '../../pages/PageIndicator';
import type { DiagramNavigation } from '../useDiagramNavigation';
import type { ViewedDiagram } from '../ViewedDiagram';
import type { ViewerActions } from './ViewerActions';

interface PagePillsProps {
  diagram: ViewedDiagram;
  navigation: DiagramNavigation;
  actions: ViewerActions;
  isFindOpen: boolean;
}

/** The page indicator, the way back from a page link, and the way to the diagram's PDF. */
export function PagePills({ diagram, navigation, actions, isFindOpen }: PagePillsProps): ReactElement {
  const { t } = useTranslation(['inspect', 'viewer', 'common']);
  const { currentPageIndex, linkOriginPageIndex } = navigation;
  const { document, pages } = diagram;
  const { data: annotationCount = 0 } = useQuery(getMarkupCountQuery(useAppStore(), document.id, currentPageIndex));
  return (
    <>
      {linkOriginPageIndex !== undefined && (
        <FloatingPill
          leadingIcon={ArrowLeftIcon}
          label={t('link.backToPage', { name: pages[linkOriginPageIndex].name })}
          onPress={navigation.returnFromLink}
        />
      )}
      <PageIndicator pageIndex={currentPageIndex} pageCount={pages.length} onPress={actions.openPagePicker} />
      {/* Find hides the Mark up button, and the diagram itself shows none of its PDF's annotations. */}
      {(isFindOpen || annotationCount > 0) && (
        <FloatingPill
          leadingIcon={PenLineIcon}
          label={isFindOpen ? t('viewer:markUpHere') : t('common:annotationCount', { count: annotationCount })}
          onPress={actions.startMarkup}
        />
      )}
    </>
  );
}
