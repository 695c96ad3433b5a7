import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TOUCH_TARGET } from '../theme/tokens';

/** The counter shares the field with the typed text. */
const MAX_COUNTER_FONT_SCALE = 1.3;

interface MatchCounterProps {
  /** -1 while no match is current. */
  currentIndex: number;
  matchCount: number;
  isSearching: boolean;
  onPress(): void;
}

/** "3 of 12", which opens the match list, or "No matches". */
export function MatchCounter({ currentIndex, matchCount, isSearching, onPress }: MatchCounterProps): ReactElement {
  const { t } = useTranslation('inspect');
  const position = t('find.position', { matchNumber: currentIndex + 1, matchCount });
  const status = matchCount > 0 ? position : t('find.noMatches');
  useAnnouncement(isSearching || (matchCount > 0 && currentIndex === -1) ? undefined : status);

  const statusText = (
    <AppText
      variant="caption"
      color={matchCount > 0 ? 'primary' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}
    >
      {status}
    </AppText>
  );
  return (
    <>
      {isSearching && <ActivityIndicator size={16} aria-label={t('find.searching')} />}
      {matchCount > 0 && (
        <Touchable aria-label={t('find.listMatches', { position })} onPress={onPress} style={styles.button}>
          {statusText}
        </Touchable>
      )}
      {matchCount === 0 && !isSearching && statusText}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target cover the field's border without making the field taller.
  button: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -2,
  },
});
