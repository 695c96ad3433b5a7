import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { HeaderBar } from '../components/HeaderBar';
import { IconButton } from '../components/IconButton';
import { TextField } from '../components/TextField';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { FindMatch } from './FindMatch';
import { MatchCounter } from './MatchCounter';
import { MatchListSheet, type MatchListProps } from './MatchListSheet';

/** Keeps the viewport from jumping to a new match after every letter. */
const DEBOUNCE_MS = 250;

interface FindBarProps<Match extends FindMatch> extends MatchListProps<Match> {
  /** Some pages have not been searched yet. */
  isSearching: boolean;
  currentPageIndex: number;
  /** Called once typing pauses. Must also clear `currentMatchKey`. */
  onChangeQuery(query: string): void;
  onClose(): void;
}

/** Replaces a screen's header. While no match is current, it selects the first one from the current page on. */
export function FindBar<Match extends FindMatch>(props: FindBarProps<Match>): ReactElement {
  const { isSearching, currentPageIndex, onChangeQuery, onClose, ...matchList } = props;
  const { query, matches, currentMatchKey, onSelectMatch } = matchList;
  const { t } = useTranslation('inspect');
  const { isNarrow } = useScreenLayout();
  const [text, setText] = useState(query);
  const [isListOpen, setIsListOpen] = useState(false);
  const currentIndex = matches.findIndex(match => match.key === currentMatchKey);

  const submitText = useEffectEvent(() => onChangeQuery(text));
  useEffect(() => {
    if (text === query) return undefined;
    const timer = setTimeout(() => submitText(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, query]);

  const nearestMatch = matches.find(match => match.pageIndex >= currentPageIndex) ?? matches[0];
  const isNearestFinal = matches.length > 0 && (!isSearching || nearestMatch.pageIndex === currentPageIndex);
  const selectNearestMatch = useEffectEvent(() => onSelectMatch(nearestMatch));
  useEffect(() => {
    if (currentIndex === -1 && isNearestFinal) selectNearestMatch();
  }, [currentIndex, isNearestFinal]);

  function stepToMatch(step: 1 | -1): void {
    Keyboard.dismiss();
    onSelectMatch(
      currentIndex === -1 ? nearestMatch : matches[(currentIndex + step + matches.length) % matches.length],
    );
  }

  const hasNoMatches = matches.length === 0;
  return (
    <HeaderBar>
      <TextField
        label={t('find.field')}
        placeholder={t('find.title')}
        icon={isNarrow ? undefined : SearchIcon}
        value={text}
        onChangeText={setText}
        autoFocus={query === ''}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        trailing={
          query.trim() !== '' && (
            <MatchCounter
              currentIndex={currentIndex}
              matchCount={matches.length}
              isSearching={isSearching}
              onPress={() => setIsListOpen(true)}
            />
          )
        }
        style={styles.field}
      />
      <IconButton
        icon={ChevronUpIcon}
        label={t('find.previous')}
        disabled={hasNoMatches}
        onPress={() => stepToMatch(-1)}
      />
      <IconButton
        icon={ChevronDownIcon}
        label={t('find.next')}
        disabled={hasNoMatches}
        onPress={() => stepToMatch(1)}
      />
      <IconButton icon={XIcon} label={t('find.close')} onPress={onClose} />
      <MatchListSheet {...matchList} isOpen={isListOpen} onClose={() => setIsListOpen(false)} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginLeft: 10, marginRight: 2 },
});
