import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoredImage } from '../../../store/annotations/annotationImages';
import type { OpenedPdf } from '../../../store/annotations/openPdf';
import type { TapTarget } from '../../../store/annotations/pdfContent';
import { samplePageContent } from '../../../store/annotations/samplePageContent';
import type { Annotation } from '../../../utils/annotations/Annotation';
import { getAppearanceBounds } from '../../../utils/annotations/appearance';
import { throwIfAborted } from '../../../utils/tasks/abort';
import { AppText } from '../../components/AppText';
import { LinkDialog } from '../../components/LinkDialog';
import { ListSheet } from '../../components/ListSheet';
import { useAppStore } from '../../hooks/useAppStore';
import { PagePickerSheet } from '../../pages/PagePickerSheet';
import { PageImage } from '../../viewport/PageImage';
import type { PdfNavigation } from '../usePdfNavigation';
import type { ControllerProps } from '../useToolState';
import { ContentsSheet } from './ContentsSheet';
import { ImageSheet } from './ImageSheet';
import { StampSheet } from './StampSheet';
import { TextDialog } from './TextDialog';

/** The viewport zooms in on a listed annotation whose longer side would be shorter than this. */
const MIN_REVEALED_SIDE_DP = 28;

export type OpenSheet = { type: 'contents' | 'pages' | 'stamp' | 'image' } | Exclude<TapTarget, { type: 'page' }>;

interface AnnotatorSheetsProps extends ControllerProps {
  openedPdf: OpenedPdf;
  navigation: PdfNavigation;
  sheet: OpenSheet | undefined;
  onClose(): void;
}

/** The annotator's modal sheets and dialogs. */
export function AnnotatorSheets({
  controller,
  openedPdf,
  navigation,
  sheet,
  onClose,
}: AnnotatorSheetsProps): ReactElement {
  const { t } = useTranslation('annotator');
  const store = useAppStore();
  const { source, pdf, editor } = openedPdf;
  const { viewportRef, currentPageIndex } = navigation;
  const comments = sheet?.type === 'comments' ? sheet.comments : [];

  function goToAnnotation(annotation: Annotation): void {
    const rect = getAppearanceBounds(annotation);
    const readableScale = MIN_REVEALED_SIDE_DP / Math.max(rect.width, rect.height);
    onClose();
    controller.selectAnnotation(annotation.id);
    viewportRef.current?.revealRect({ pageIndex: annotation.pageIndex, rect, readableScale });
  }

  async function placeImage(image: StoredImage, signal: AbortSignal): Promise<void> {
    if (!viewportRef.current) return;
    const { pageIndex, scale } = viewportRef.current.getPosition();
    const visibleRect = viewportRef.current.getVisibleRect();
    // A page that cannot be drawn still takes the photo.
    const content = await samplePageContent(store, pdf, { pageIndex, region: visibleRect, signal }).catch(
      () => undefined,
    );
    throwIfAborted(signal);
    controller.placeImage(pageIndex, { scale, visibleRect, content }, image);
  }

  return (
    <>
      <ContentsSheet
        isOpen={sheet?.type === 'contents'}
        onClose={onClose}
        editor={editor}
        pdf={pdf}
        currentPageIndex={currentPageIndex}
        onSelectAnnotation={goToAnnotation}
      />
      <PagePickerSheet
        isOpen={sheet?.type === 'pages'}
        onClose={onClose}
        pageCount={pdf.pages.length}
        currentPageIndex={currentPageIndex}
        renderThumbnail={(pageIndex, size) => <PageImage source={source} pageIndex={pageIndex} size={size} />}
        onSelectPage={pageIndex => viewportRef.current?.goToPage(pageIndex)}
      />
      <StampSheet
        isOpen={sheet?.type === 'stamp'}
        onClose={onClose}
        onChoose={choice => controller.selectTool('stamp', choice)}
      />
      <ImageSheet
        isOpen={sheet?.type === 'image'}
        onClose={onClose}
        documentId={editor.documentId}
        onChoose={placeImage}
      />
      <TextDialog controller={controller} />
      <LinkDialog url={sheet?.type === 'url' ? sheet.url : undefined} onClose={onClose} />
      <ListSheet
        isOpen={sheet?.type === 'comments'}
        onClose={onClose}
        title={t('comments', { count: comments.length })}
        items={comments}
        renderItem={({ authorName, text }) => (
          <View style={styles.comment}>
            {authorName !== '' && <AppText variant="bodyStrong">{authorName}</AppText>}
            <AppText selectable>{text}</AppText>
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: { gap: 2, paddingBottom: 16 },
});
