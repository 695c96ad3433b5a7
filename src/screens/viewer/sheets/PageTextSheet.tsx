import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleLayerIds } from '../../../store/viewState/layerVisibility';
import { compareReadingOrder } from '../../../utils/search/findMatches';
import { isObjectVisible } from '../../../utils/search/objectVisibility';
import { AppText } from '../../components/AppText';
import { ListSheet } from '../../components/ListSheet';
import type { DiagramNavigation } from '../useDiagramNavigation';
import type { ViewedDiagram } from '../ViewedDiagram';
import { SheetRow } from './SheetRow';

interface PageTextSheetProps {
  isOpen: boolean;
  onClose(): void;
  diagram: ViewedDiagram;
  navigation: DiagramNavigation;
}

/** The texts of the current page in reading order. The page is an image, so screen readers reach its shapes here. */
export function PageTextSheet({ isOpen, onClose, diagram, navigation }: PageTextSheetProps): ReactElement {
  const { t } = useTranslation('inspect');
  const { currentPageIndex: pageIndex, objectIndex } = navigation;
  const page = diagram.pages[pageIndex];
  const objects = useMemo(() => {
    if (!isOpen || !objectIndex) return [];
    const visibleLayerIds = getVisibleLayerIds(page, diagram.layerOverrides);
    return objectIndex.objects
      .filter(object => object.text !== '' && isObjectVisible(object, visibleLayerIds))
      .sort(compareReadingOrder);
  }, [isOpen, objectIndex, page, diagram.layerOverrides]);

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('pageText.title')}
      subtitle={objects.length > 0 ? page.name : t('pageText.none')}
      items={objects}
      renderItem={object => (
        <SheetRow
          onPress={() => {
            onClose();
            navigation.selectObject({ pageIndex, object });
          }}
        >
          <AppText>{object.text}</AppText>
        </SheetRow>
      )}
    />
  );
}
