import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tool } from '../../../store/annotations/ToolController';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { FloatingPill } from '../../pages/FloatingPill';
import { PageIndicator } from '../../pages/PageIndicator';
import { ANNOTATION_ICONS } from '../annotationIcons';
import type { PdfNavigation } from '../usePdfNavigation';

const MARGIN = 12;
/** The height that the controls cover at the bottom of the viewport. */
export const FLOATING_CONTROLS_HEIGHT = 40;

interface FloatingControlsProps {
  tool: Tool;
  navigation: PdfNavigation;
  pageCount: number;
  onOpenPagePicker(): void;
  /** Absent while Find is open, or has its button in the header. */
  onOpenFind?(): void;
}

function PlacementHint({ tool }: { tool: 'note' | 'stamp' }): ReactElement {
  const { t } = useTranslation('annotator');
  const hint = t(`hints.${tool}`);
  useAnnouncement(hint);
  return <FloatingPill leadingIcon={ANNOTATION_ICONS[tool]} label={hint} />;
}

/** The pills over the pages. A drawing tool has none, so that a stroke can start anywhere. */
export function FloatingControls(props: FloatingControlsProps): ReactNode {
  const { tool, navigation, pageCount, onOpenPagePicker, onOpenFind } = props;
  const { t } = useTranslation(['annotator', 'inspect']);
  const { insets, isWide } = useScreenLayout();
  const edges = { left: insets.left + MARGIN, right: insets.right + MARGIN, bottom: (isWide ? insets.bottom : 0) + 4 };

  if (tool === 'note' || tool === 'stamp') {
    return (
      <View style={[styles.row, styles.hintRow, edges]}>
        <PlacementHint tool={tool} />
      </View>
    );
  }
  if (tool !== 'select') return null;
  return (
    <View style={[styles.row, edges]}>
      <View style={styles.pagePills}>
        {navigation.linkOrigin && (
          <FloatingPill
            leadingIcon={ArrowLeftIcon}
            label={t('backToPage', { pageNumber: navigation.linkOrigin.pageIndex + 1 })}
            onPress={navigation.returnFromLink}
          />
        )}
        <PageIndicator pageIndex={navigation.currentPageIndex} pageCount={pageCount} onPress={onOpenPagePicker} />
      </View>
      {onOpenFind && <FloatingPill leadingIcon={SearchIcon} label={t('inspect:find.title')} onPress={onOpenFind} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  hintRow: { justifyContent: 'center', pointerEvents: 'none' },
  pagePills: { flexShrink: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
});
