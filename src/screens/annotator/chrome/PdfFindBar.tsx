import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PdfMatch } from '../../../store/annotations/pdfContent';
import { createSnippet } from '../../../utils/search/snippet';
import { FindBar } from '../../find/FindBar';
import { useBackButton } from '../../hooks/useBackButton';
import type { PdfFind } from '../usePdfFind';
import type { PdfNavigation } from '../usePdfNavigation';

export function PdfFindBar({ find, navigation }: { find: PdfFind; navigation: PdfNavigation }): ReactElement {
  useBackButton(useIsFocused(), find.closeFind);

  function selectMatch({ key, pageIndex, rects }: PdfMatch): void {
    find.setCurrentMatchKey(key);
    navigation.viewportRef.current?.revealRect({ pageIndex, rect: rects[0] });
  }

  return (
    <FindBar
      query={find.query}
      matches={find.matches}
      currentMatchKey={find.currentMatchKey}
      isSearching={find.isSearching}
      currentPageIndex={navigation.currentPageIndex}
      getSnippet={({ pageText, range }) => createSnippet(pageText, range)}
      onSelectMatch={selectMatch}
      onChangeQuery={find.setQuery}
      onClose={find.closeFind}
    />
  );
}
