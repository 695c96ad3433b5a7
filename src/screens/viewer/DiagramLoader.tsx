import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPreparationQuery } from '../../store/pages/contentQueries';
import { getPagesQuery } from '../../store/pages/pageQueries';
import { isStorageFullError } from '../../store/storage/freeStorage';
import { getLayerOverridesQuery } from '../../store/viewState/layerVisibility';
import { Button } from '../components/Button';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppStore } from '../hooks/useAppStore';
import { useDocument } from '../hooks/useDocument';
import { useReportProblem } from '../share/ShareRequestProvider';
import { createThemedStyles } from '../theme/appTheme';
import type { ViewedDiagram } from './ViewedDiagram';

interface DiagramLoaderProps {
  documentId: string;
  children(diagram: ViewedDiagram): ReactNode;
}

/** Renders `children` once the diagram has its page list, and until then a loading or error screen. */
export function DiagramLoader({ documentId, children }: DiagramLoaderProps): ReactNode {
  const { t } = useTranslation(['viewer', 'common', 'fileProblems']);
  const styles = useStyles();
  const store = useAppStore();
  const reportProblem = useReportProblem();
  const document = useDocument(documentId);
  const preparationQuery = useQuery(getPreparationQuery(store, documentId));
  const pagesQuery = useQuery(getPagesQuery(store, documentId));
  const layerOverridesQuery = useQuery(getLayerOverridesQuery(store, documentId));
  const { data: pages = [] } = pagesQuery;
  const { data: layerOverrides } = layerOverridesQuery;

  if (document && document.parseError === null && pages.length > 0 && layerOverrides) {
    return children({ document, pages, layerOverrides });
  }

  function renderStatus(): ReactElement {
    const title = t('openError.title');
    if (document === null) return <ErrorState title={title} message={t('openError.missing')} />;
    if (document?.parseError) {
      return (
        <ErrorState title={title} message={t(`fileProblems:${document.parseError}`)}>
          <Button variant="tonal" label={t('reportProblem')} onPress={() => reportProblem(document)} />
        </ErrorState>
      );
    }
    const failedQuery = [preparationQuery, pagesQuery, layerOverridesQuery].find(query => query.isError);
    if (!failedQuery) return <LoadingState message={t('opening')} />;
    const message = t(isStorageFullError(failedQuery.error) ? 'common:storageFull' : 'openError.unexpected');
    return <ErrorState title={title} message={message} onRetry={failedQuery.refetch} />;
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={document?.name ?? ''} />
      {renderStatus()}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
