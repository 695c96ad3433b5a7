import LayersIcon from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createObjectSnippet } from '../../../utils/search/snippet';
import { Banner } from '../../components/Banner';
import { FindBar } from '../../find/FindBar';
import type { DiagramFind, ObjectMatch } from '../useDiagramFind';
import type { DiagramNavigation } from '../useDiagramNavigation';
import { useLayerActions } from '../useLayerActions';
import type { ViewedDiagram } from '../ViewedDiagram';

interface DiagramFindBarProps {
  diagram: ViewedDiagram;
  find: DiagramFind;
  navigation: DiagramNavigation;
}

export function DiagramFindBar({ diagram, find, navigation }: DiagramFindBarProps): ReactElement {
  const { t } = useTranslation('inspect');
  const { setLayerVisibility } = useLayerActions();
  const { query, hiddenMatches } = find;

  function selectMatch(match: ObjectMatch): void {
    find.setCurrentMatch(match);
    navigation.revealObject(match);
  }

  function showHiddenMatches(): void {
    for (const page of diagram.pages) {
      const layerIds = hiddenMatches
        .filter(match => match.pageIndex === page.pageIndex)
        .map(match => match.object.layerIds[0]);
      if (layerIds.length > 0) setLayerVisibility(page, layerIds, true);
    }
  }

  return (
    <>
      <FindBar
        query={query}
        matches={find.matches}
        currentMatchKey={find.currentMatch?.key}
        isSearching={find.isSearching}
        currentPageIndex={navigation.currentPageIndex}
        getSnippet={match => createObjectSnippet(match.object, query)}
        getPageName={pageIndex => diagram.pages[pageIndex].name}
        onSelectMatch={selectMatch}
        onChangeQuery={find.setQuery}
        onClose={find.closeFind}
      />
      {hiddenMatches.length > 0 && (
        <Banner
          tone="primary"
          icon={LayersIcon}
          message={t('find.hiddenMatchCount', { count: hiddenMatches.length })}
          action={{ label: t('find.showHiddenMatches'), onPress: showHiddenMatches }}
        />
      )}
    </>
  );
}
