import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiagramPage } from '../../../store/database/pageRepository';
import { FloatingPill } from '../../pages/FloatingPill';
import { PageIndicator } from '../../pages/PageIndicator';
import type { DiagramNavigation } from '../useDiagramNavigation';

interface PagePillsProps {
  pages: readonly DiagramPage[];
  navigation: DiagramNavigation;
  onOpenPagePicker(): void;
}

/** The page indicator, and after a page link the way back. */
export function PagePills({ pages, navigation, onOpenPagePicker }: PagePillsProps): ReactElement {
  const { t } = useTranslation('inspect');
  const { currentPageIndex, linkOriginPageIndex } = navigation;
  return (
    <>
      {linkOriginPageIndex !== undefined && (
        <FloatingPill
          leadingIcon={ArrowLeftIcon}
          label={t('link.backToPage', { name: pages[linkOriginPageIndex].name })}
          onPress={navigation.returnFromLink}
        />
      )}
      <PageIndicator pageIndex={currentPageIndex} pageCount={pages.length} onPress={onOpenPagePicker} />
    </>
  );
}
