import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ConversionPlan, OutputPage } from '../../store/convert/planConversion';
import type { Document } from '../../store/database/documentRepository';
import { POINTS_PER_MILLIMETER } from '../../utils/graphics/units';
import type { ConvertSettings } from '../../utils/pdf/convertSettings';
import type { PageLayout } from '../../utils/pdf/pageLayout';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { createThemedStyles } from '../theme/appTheme';
import { PreviewPaper } from './PreviewPaper';

/** The paper's area on a phone, until it is measured. */
const ESTIMATED_STAGE_SIZE = { width: 270, height: 128 };

interface ConvertPreviewProps {
  document: Document;
  plan: ConversionPlan;
  settings: ConvertSettings;
  initialPageIndex: number;
  style: StyleProp<ViewStyle>;
}

/** Shows one output page at a time, with the page count and that page's paper and scale. */
export function ConvertPreview({
  document,
  plan,
  settings,
  initialPageIndex,
  style,
}: ConvertPreviewProps): ReactElement {
  const { t } = useTranslation(['convert', 'common']);
  const styles = useStyles();
  const [stageSize, handleStageLayout] = useMeasuredSize(ESTIMATED_STAGE_SIZE);
  const [shownPageIndex, setShownPageIndex] = useState(initialPageIndex);
  const outputPages = plan.status === 'ready' ? plan.outputPages : [];
  const outputIndex = Math.max(
    outputPages.findIndex(({ page }) => page.pageIndex === shownPageIndex),
    0,
  );
  const outputPage: OutputPage | undefined = outputPages[outputIndex];

  function describeLayout({ paperSize: { width, height }, scale }: PageLayout): string {
    const [widthMm, heightMm] = [width, height].map(lengthPt => Math.round(lengthPt / POINTS_PER_MILLIMETER));
    const paper =
      settings.paper === 'fit'
        ? t('preview.paperSize', { widthMm, heightMm })
        : t(width > height ? 'preview.landscape' : 'preview.portrait', { paper: t(`paper.${settings.paper}`) });
    const pageCount = t('common:pageCount', { count: outputPages.length });
    return t('preview.caption', { pageCount, paper, percent: Math.round(scale * 100) });
  }

  function renderStepButton(step: 1 | -1): ReactElement | null {
    if (outputPages.length < 2) return null;
    const targetPage = outputPages[outputIndex + step]?.page;
    return (
      <IconButton
        icon={step === 1 ? ChevronRightIcon : ChevronLeftIcon}
        label={t(step === 1 ? 'preview.next' : 'preview.previous')}
        color="onSurfaceVariant"
        disabled={targetPage === undefined}
        onPress={() => setShownPageIndex(targetPage.pageIndex)}
      />
    );
  }

  return (
    <View style={[styles.preview, style]}>
      <View style={styles.row}>
        <View style={styles.stepSlot}>{renderStepButton(-1)}</View>
        <View onLayout={handleStageLayout} style={styles.stage}>
          {outputPage ? (
            <PreviewPaper document={document} outputPage={outputPage} settings={settings} maxSize={stageSize} />
          ) : (
            <View style={styles.placeholder} />
          )}
        </View>
        <View style={styles.stepSlot}>{renderStepButton(1)}</View>
      </View>
      <AppText variant="caption" color="onSurfaceVariant" aria-live="polite" style={styles.caption}>
        {plan.status === 'ready' ? describeLayout(plan.outputPages[outputIndex].layout) : t(`preview.${plan.status}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: { gap: 8, paddingTop: 12, paddingBottom: 10, backgroundColor: colors.canvas },
  row: { flex: 1, flexDirection: 'row' },
  stepSlot: { alignItems: 'center', justifyContent: 'center', width: 60 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 24 },
  placeholder: {
    height: '100%',
    maxHeight: 200,
    maxWidth: '100%',
    aspectRatio: Math.SQRT2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: 4,
  },
  caption: { paddingHorizontal: 16, textAlign: 'center' },
}));
