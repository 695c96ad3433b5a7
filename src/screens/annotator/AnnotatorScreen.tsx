import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getViewPositionQuery, saveViewPosition } from '../../store/viewState/viewPosition';
import { LoadingState } from '../components/LoadingState';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppStore } from '../hooks/useAppStore';
import { useDocument } from '../hooks/useDocument';
import type { RootScreenProps } from '../navigation/routes';
import { FloatingPill } from '../pages/FloatingPill';
import { createThemedStyles } from '../theme/appTheme';
import { FailedPage } from '../viewer/FailedPage';
import { Viewport } from '../viewport/Viewport';
import { useOpenedPdf } from './useOpenedPdf';

export function AnnotatorScreen({ route }: RootScreenProps<'Annotator'>): ReactElement {
  const { documentId, position } = route.params;
  const { t } = useTranslation(['annotator', 'common']);
  const styles = useStyles();
  const store = useAppStore();
  const document = useDocument(documentId);
  const { rasterDocument } = useOpenedPdf(document?.filePath);
  const positionQuery = useQuery(getViewPositionQuery(store, documentId));
  const [pageIndex, setPageIndex] = useState(0);
  const label = t('common:pagePosition', { pageNumber: pageIndex + 1, pageCount: rasterDocument?.pages.length });
  return (
    <View style={styles.screen}>
      <ScreenHeader title={document?.name ?? ''} />
      {document && rasterDocument && !positionQuery.isPending ? (
        <Viewport
          mode="continuous"
          pages={rasterDocument.pages.map(page => ({ ...page, source: { type: 'pdf', path: document.filePath } }))}
          initialTarget={position ?? positionQuery.data ?? undefined}
          accessibilityLabel={t('viewportLabel', { pageNumber: pageIndex + 1, pageCount: rasterDocument.pages.length })}
          renderFailedPage={(_pageIndex, retry) => <FailedPage onRetry={retry} />}
          onPageChange={setPageIndex}
          onPositionChange={nextPosition => saveViewPosition(store, documentId, nextPosition)}
        >
          <View style={styles.pill}>
            <FloatingPill label={label} />
          </View>
        </Viewport>
      ) : (
        <LoadingState message={t('opening')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  pill: { position: 'absolute', top: 6, left: 12 },
}));
