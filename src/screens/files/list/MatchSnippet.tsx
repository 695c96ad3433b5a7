import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { TextMatch } from '../../../store/files/folderListing';
import { getSnippetQuery } from '../../../store/files/searchLibrary';
import { AppText } from '../../components/AppText';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../theme/appTheme';

interface MatchSnippetProps {
  documentId: string;
  textMatch: TextMatch;
  pageLabel: string | undefined;
}

export function MatchSnippet({ documentId, textMatch, pageLabel }: MatchSnippetProps): ReactElement {
  const styles = useStyles();
  const { data: snippet } = useQuery(getSnippetQuery(useAppStore(), documentId, textMatch));
  return (
    <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
      {pageLabel}
      {snippet && (
        <>
          {` · ${snippet.before}`}
          <AppText variant="captionStrong" style={styles.match}>
            {snippet.match}
          </AppText>
          {snippet.after}
        </>
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { backgroundColor: colors.warningContainer },
}));
