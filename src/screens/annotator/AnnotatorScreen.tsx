import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnreadablePdfError } from '../../api/rasterizer/PageRasterizer';
import type { Document } from '../../store/database/documentRepository';
import { getViewPositionQuery } from '../../store/viewState/viewPosition';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';
import { LoadingState } from '../components/LoadingState';
import { ScreenHeader } from '../components/ScreenHeader';
import { useAppStore } from '../hooks/useAppStore';
import { useDocument } from '../hooks/useDocument';
import type { RootScreenProps } from '../navigation/routes';
import { createThemedStyles } from '../theme/appTheme';
import { Annotator } from './Annotator';
import { OpenError } from './OpenError';
import { ReadOnlyPdf } from './ReadOnlyPdf';
import { useOpenedPdf } from './useOpenedPdf';

interface PdfLoaderProps {
  document: Document;
  /** Takes precedence over the position at which the document was left. */
  position: ViewportPosition | undefined;
  onRetry(): void;
}

/** A header above `errorState`, or above a progress indicator. */
function Placeholder({ title, errorState }: { title: string; errorState: ReactNode }): ReactElement {
  const { t } = useTranslation('annotator');
  return (
    <>
      <ScreenHeader title={title} />
      {errorState || <LoadingState message={t('opening')} />}
    </>
  );
}

function PdfLoader({ document, position, onRetry }: PdfLoaderProps): ReactElement {
  const { t } = useTranslation('viewer');
  const { openedPdf, error } = useOpenedPdf(document);
  const { data: storedPosition, isPending } = useQuery(getViewPositionQuery(useAppStore(), document.id));

  if (error instanceof UnreadablePdfError) return <ReadOnlyPdf document={document} reason={error.reason} />;
  if (openedPdf && !isPending) {
    return (
      <Annotator document={document} openedPdf={openedPdf} initialPosition={position ?? storedPosition ?? undefined} />
    );
  }
  const errorState = error !== undefined && <OpenError message={t('openError.unexpected')} onRetry={onRetry} />;
  return <Placeholder title={document.name} errorState={errorState} />;
}

export function AnnotatorScreen({ route }: RootScreenProps<'Annotator'>): ReactElement {
  const { documentId, position } = route.params;
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const document = useDocument(documentId);
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <View style={styles.screen}>
      {document ? (
        <PdfLoader
          key={`${document.id}/${attemptIndex}`}
          document={document}
          position={position}
          onRetry={() => setAttemptIndex(attemptIndex + 1)}
        />
      ) : (
        <Placeholder title="" errorState={document === null && <OpenError message={t('openError.missing')} />} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
