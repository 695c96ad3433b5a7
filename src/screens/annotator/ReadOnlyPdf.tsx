import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { UnreadablePdfError } from '../../api/rasterizer/PageRasterizer';
import type { Document } from '../../store/database/documentRepository';
import { Banner } from '../components/Banner';
import { useServices } from '../hooks/useServices';
import { FloatingPill } from '../pages/FloatingPill';
import { createThemedStyles } from '../theme/appTheme';
import { PdfHeader } from './chrome/PdfHeader';
import { OpenError } from './OpenError';
import { PasswordPrompt } from './PasswordPrompt';

interface ReadOnlyPdfProps {
  document: Document;
  reason: UnreadablePdfError['reason'];
}

interface Attempt {
  password?: string;
  failure?: 'passwordRequired' | 'damaged';
}

/** Shows a PDF that the rasterizer cannot open in the system's PDF view, without tools. */
export function ReadOnlyPdf({ document, reason }: ReadOnlyPdfProps): ReactElement {
  const { t } = useTranslation(['annotator', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PdfView, fileSystem } = useServices();
  const [{ password, failure }, setAttempt] = useState<Attempt>({});
  const [pageCount, setPageCount] = useState<number>();
  const [pageIndex, setPageIndex] = useState(0);

  function renderContent(): ReactElement {
    if (failure === 'damaged') return <OpenError message={t('openError.damaged')} />;
    if (failure === 'passwordRequired') {
      return <PasswordPrompt rejectedPassword={password} onSubmit={text => setAttempt({ password: text })} />;
    }
    return (
      <>
        <Banner icon={reason === 'encrypted' ? LockIcon : undefined} message={t(`readOnly.${reason}`)} />
        <PdfView
          uri={fileSystem.getFileUri(document.filePath)}
          password={password}
          style={styles.pdfView}
          onLoad={setPageCount}
          onPageChange={setPageIndex}
          onError={nextFailure => setAttempt({ password, failure: nextFailure })}
        />
        {pageCount !== undefined && (
          <View style={[styles.pill, { left: insets.left, bottom: insets.bottom }]}>
            <FloatingPill label={t('common:pagePosition', { pageNumber: pageIndex + 1, pageCount })} />
          </View>
        )}
      </>
    );
  }

  return (
    <>
      <PdfHeader document={document} subtitle={failure === 'damaged' ? undefined : t('readOnly.subtitle')}></PdfHeader>
      {renderContent()}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  pdfView: { flex: 1, backgroundColor: colors.canvas },
  pill: { position: 'absolute', marginHorizontal: 12, marginVertical: 4, pointerEvents: 'none' },
}));
