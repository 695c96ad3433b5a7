import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { OutputPage } from '../../store/convert/planConversion';
import type { Document } from '../../store/database/documentRepository';
import { getPageSourceQuery } from '../../store/pages/contentQueries';
import { getFitScale, type Size } from '../../utils/graphics/geometry';
import type { ConvertSettings } from '../../utils/pdf/convertSettings';
import { getDrawingSize } from '../../utils/pdf/pageLayout';
import { AppText } from '../components/AppText';
import { useAppStore } from '../hooks/useAppStore';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { LIGHT_COLORS } from '../theme/colors';
import { PROGRESS_DELAY_MS, SHADOWS } from '../theme/tokens';
import { PageImage } from '../viewport/PageImage';

interface PreviewPaperProps {
  document: Document;
  outputPage: OutputPage;
  settings: ConvertSettings;
  maxSize: Size;
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** One page as the PDF will have it, drawn from the same display list. */
export function PreviewPaper({
  document,
  outputPage: { page, layout },
  settings,
  maxSize,
}: PreviewPaperProps): ReactElement {
  const { t } = useTranslation(['convert', 'viewer']);
  const variant = { target: 'print', background: settings.background } as const;
  const sourceQuery = useQuery(getPageSourceQuery(useAppStore(), document, page.pageIndex, variant));
  const isIndicatorVisible = useDelayedFlag(sourceQuery.isPending, PROGRESS_DELAY_MS);

  // The image keeps one size and is scaled by a transform, so that dragging the margin slider draws nothing again.
  const drawingSize = getDrawingSize(page);
  const imageScale = getFitScale(drawingSize, maxSize);
  const paperScale = getFitScale(layout.paperSize, maxSize);
  return (
    <View
      accessible
      role="img"
      aria-label={t('preview.label', { name: page.name })}
      style={[styles.paper, scaleSize(layout.paperSize, paperScale)]}
    >
      {sourceQuery.isError ? (
        <AppText variant="small" style={styles.notice}>
          {t('viewer:failedPage.title')}
        </AppText>
      ) : (
        <PageImage
          key={page.pageIndex}
          source={sourceQuery.data}
          size={scaleSize(drawingSize, imageScale)}
          isGrayscale={settings.colorMode === 'grayscale'}
          priority="visible"
          keepsPreviousImage
          style={{ transform: [{ scale: (layout.scale * paperScale) / imageScale }] }}
        />
      )}
      {isIndicatorVisible && <ActivityIndicator color={LIGHT_COLORS.primary} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

// Paper stays white in dark mode, so what lies on it takes the light colors.
const styles = StyleSheet.create({
  paper: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.page,
    boxShadow: SHADOWS.control,
  },
  notice: { padding: 8, textAlign: 'center', color: LIGHT_COLORS.onSurfaceVariant },
});
