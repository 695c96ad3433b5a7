import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Snippet } from '../../utils/search/snippet';
import { AppText } from '../components/AppText';
import { ListSheet } from '../components/ListSheet';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET, RADII } from '../theme/tokens';
import type { FindMatch } from './FindMatch';

export interface MatchListProps<Match extends FindMatch> {
  query: string;
  /** In page order. */
  matches: readonly Match[];
  currentMatchKey: string | undefined;
  /** Called only for the rows of the match list. */
  getSnippet(match: Match): Snippet;
  getPageName?(pageIndex: number): string;
  /** Must make `match` the current one and bring it into view. */
  onSelectMatch(match: Match): void;
}

interface MatchListSheetProps<Match extends FindMatch> extends MatchListProps<Match> {
  isOpen: boolean;
  onClose(): void;
}

export function MatchListSheet<Match extends FindMatch>(props: MatchListSheetProps<Match>): ReactElement {
  const { isOpen, onClose, query, matches } = props;
  const { t } = useTranslation(['inspect', 'viewer']);
  const styles = useStyles();

  function getPageTitle(pageIndex: number): string {
    const pageNumber = pageIndex + 1;
    const name = props.getPageName?.(pageIndex);
    return name ? t('viewer:pages.namedPage', { pageNumber, name }) : t('viewer:pages.page', { pageNumber });
  }

  function renderMatch(match: Match, index: number): ReactElement {
    const snippet = props.getSnippet(match);
    const isCurrent = match.key === props.currentMatchKey;
    return (
      <>
        {matches[index - 1]?.pageIndex !== match.pageIndex && (
          <AppText
            role="heading"
            variant="captionStrong"
            color="onSurfaceVariant"
            style={[styles.pageTitle, index > 0 && styles.laterPageTitle]}
          >
            {getPageTitle(match.pageIndex)}
          </AppText>
        )}
        <Touchable
          feedback="highlight"
          aria-selected={isCurrent}
          onPress={() => {
            onClose();
            props.onSelectMatch(match);
          }}
          style={[styles.row, isCurrent && styles.currentRow]}
        >
          <AppText numberOfLines={2}>
            {snippet.before}
            <AppText variant="bodyStrong" color="primary">
              {snippet.match}
            </AppText>
            {snippet.after}
          </AppText>
        </Touchable>
      </>
    );
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('find.matchCount', { count: matches.length })}
      subtitle={t('find.quotedQuery', { query })}
      items={matches}
      renderItem={renderMatch}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  pageTitle: { paddingBottom: 6 },
  laterPageTitle: { marginTop: 8, paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  row: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginHorizontal: -8,
    padding: 8,
    borderRadius: RADII.field,
  },
  currentRow: { backgroundColor: colors.primaryContainer },
}));
