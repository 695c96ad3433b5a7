import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useQuery } from '@tanstack/react-query';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { RasterDocument } from '../../../api/rasterizer/PageRasterizer';
import { getPageTextQuery } from '../../../store/annotations/pdfContent';
import { joinRuns } from '../../../utils/graphics/PageTextRun';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { LoadingState } from '../../components/LoadingState';
import { MessageState } from '../../components/MessageState';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppStore } from '../../hooks/useAppStore';

interface PageTextListProps {
  pdf: RasterDocument;
  pageIndex: number;
  contentStyle: StyleProp<ViewStyle>;
}

/** The lines of a page. The page is an image, so screen readers reach its text here. */
export function PageTextList({ pdf, pageIndex, contentStyle }: PageTextListProps): ReactElement {
  const { t } = useTranslation(['annotator', 'inspect', 'viewer']);
  const { data: runs = [], isPending, isError } = useQuery(getPageTextQuery(useAppStore(), pdf, pageIndex));
  const lines = joinRuns(runs)
    .split('\n')
    .filter(line => line.trim() !== '');

  if (isPending) return <LoadingState message={t('list.loadingText')} />;
  if (lines.length === 0) {
    const title = isError ? t('list.unreadableText') : t('inspect:pageText.none');
    return <MessageState graphic={<IconTile icon={TypeIcon} size={64} />} title={title} />;
  }
  return (
    <BottomSheetFlatList
      data={lines}
      ListHeaderComponent={<SectionLabel>{t('viewer:pages.page', { pageNumber: pageIndex + 1 })}</SectionLabel>}
      renderItem={({ item: line }) => (
        <AppText selectable style={styles.line}>
          {line}
        </AppText>
      )}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  line: { padding: 4 },
});
