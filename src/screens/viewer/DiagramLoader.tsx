import { useQuery } from '@tanstack/react-query';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPreparationQuery } from '../../store/pages/contentQueries';
import { getPagesQuery } from '../../store/pages/pageQueries';
import { isStorageFullError } from '../../store/storage/freeStorage';
import { getLayerOverridesQuery } from '../../store/viewState/layerVisibility';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { LoadingState } from '../components/LoadingState';
import { MessageState } from '../components/MessageState';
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
    if (document === null) return <OpenError message={t('openError.missing')} />;
    if (document?.parseError) {
      return (
        <OpenError message={t(`fileProblems:${document.parseError}`)}>
          <Button variant="tonal" label={t('reportProblem')} onPress={() => reportProblem(document)} />
        </OpenError>
      );
    }
    const failedQuery = [preparationQuery, pagesQuery, layerOverridesQuery].find(query => query.isError);
    if (!failedQuery) return <LoadingState message={t('opening')} />;
    return (
      <OpenError message={t(isStorageFullError(failedQuery.error) ? 'openError.storageFull' : 'openError.unexpected')}>
        <Button label={t('common:retry')} onPress={() => failedQuery.refetch()} />
      </OpenError>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={document?.name ?? ''} />
      {renderStatus()}
    </View>
  );
}

function OpenError({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('viewer');
  const graphic = <IconTile icon={TriangleAlertIcon} tone="error" size={64} />;
  return (
    <MessageState graphic={graphic} title={t('openError.title')} message={message}>
      {children}
    </MessageState>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
