import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { RasterDocument } from '../../../api/rasterizer/PageRasterizer';
import type { AnnotationEditor } from '../../../store/annotations/AnnotationEditor';
import type { Annotation } from '../../../utils/annotations/Annotation';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, SHEET_PADDING } from '../../components/Sheet';
import { AnnotationList } from './AnnotationList';
import { PageTextList } from './PageTextList';

const TABS = ['annotations', 'pageText'] as const;

interface ContentsSheetProps {
  isOpen: boolean;
  onClose(): void;
  editor: AnnotationEditor;
  pdf: RasterDocument;
  currentPageIndex: number;
  onSelectAnnotation(annotation: Annotation): void;
}

/** Lists the document's annotations, or the text of the current page. */
export function ContentsSheet(props: ContentsSheetProps): ReactElement {
  const { isOpen, onClose, editor, pdf, currentPageIndex, onSelectAnnotation } = props;
  const { t } = useTranslation(['annotator', 'inspect']);
  const annotations = useStore(editor.history, history => history.annotations);
  const [tab, setTab] = useState<(typeof TABS)[number]>('annotations');
  const contentStyle = { paddingHorizontal: SHEET_PADDING, paddingBottom: useSafeAreaInsets().bottom + SHEET_PADDING };
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('list.contents')} layout="list">
      <SegmentedControl
        label={t('list.contents')}
        values={TABS}
        selectedValue={tab}
        getValueLabel={value => (value === 'annotations' ? t('list.title') : t('inspect:pageText.title'))}
        onChange={value => setTab(value)}
        style={styles.tabs}
      />
      {tab === 'annotations' ? (
        <AnnotationList annotations={annotations} contentStyle={contentStyle} onSelect={onSelectAnnotation} />
      ) : (
        <PageTextList pdf={pdf} pageIndex={currentPageIndex} contentStyle={contentStyle} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SHEET_PADDING, marginBottom: 4 },
});
