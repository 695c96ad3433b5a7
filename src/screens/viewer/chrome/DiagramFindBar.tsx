import LayersIcon from 'lucide-react-native/icons/layers';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createObjectSnippet } from '../../../utils/search/snippet';
import { Banner } from '../../components/Banner';
import { FindBar } from '../../find/FindBar';
import type { DiagramFind, ObjectMatch } from '../useDiagramFind';
import type { DiagramNavigation } from '../useDiagramNavigation';
import { useLayerActions } from '../useLayerActions';
import type { GetMatchRects } from '../useMatchRects';
import type { ViewedDiagram } from '../ViewedDiagram';

interface DiagramFindBarProps {
  diagram: ViewedDiagram;
  find: DiagramFind;
  getMatchRects: GetMatchRects;
  navigation: DiagramNavigation;
}

export function DiagramFindBar({ diagram, find, getMatchRects, navigation }: DiagramFindBarProps): ReactElement {
  const { t } = useTranslation('inspect');
  const { setLayerVisibility } = useLayerActions();
  const { query, hiddenMatches } = find;
  /** The key of a match that was revealed before the words of its page were known. */
  const unlocatedMatchKeyRef = useRef<string>(undefined);

  function selectMatch(match: ObjectMatch): void {
    find.setCurrentMatch(match);
    const [wordRect] = getMatchRects(match);
    unlocatedMatchKeyRef.current = wordRect ? undefined : match.key;
    navigation.revealObject(match, wordRect);
  }

  const revealLocatedWord = useEffectEvent(() => {
    const { currentMatch: match } = find;
    if (match && match.key === unlocatedMatchKeyRef.current && getMatchRects(match).length > 0) selectMatch(match);
  });
  useEffect(() => revealLocatedWord(), [getMatchRects]);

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
