import { Fragment, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { RasterSource } from '../../../api/rasterizer/PageRasterizer';
import type { PdfMatch } from '../../../store/annotations/pdfContent';
import { getAppearanceBounds } from '../../../utils/annotations/appearance';
import { intersectRects } from '../../../utils/graphics/geometry';
import { MatchOutline } from '../../find/MatchOutline';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { FailedPage } from '../../pages/FailedPage';
import { Viewport } from '../../viewport/Viewport';
import type { PageOverlayInfo, ViewportPage, ViewportProps } from '../../viewport/ViewportProps';
import { AnnotationShape } from '../overlay/AnnotationShape';
import { useToolState, type ControllerProps } from '../useToolState';
import { DragLayer } from './DragLayer';
import { InkLayer } from './InkLayer';
import { SelectionFrame } from './SelectionFrame';
import { SelectionMenu } from './SelectionMenu';
import { useDragTool } from './useDragTool';
import { useInkTool } from './useInkTool';

type ForwardedProps = Omit<
  ViewportProps,
  'mode' | 'pages' | 'tool' | 'renderPageOverlay' | 'renderFailedPage' | 'children'
>;

interface AnnotatorViewportProps extends ForwardedProps, ControllerProps {
  source: RasterSource;
  matches: readonly PdfMatch[];
  currentMatchKey: string | undefined;
}

/** The viewport with a PDF's pages, its annotations and the current tool. */
export function AnnotatorViewport(props: AnnotatorViewportProps): ReactElement {
  const { controller, source, matches, currentMatchKey, ...viewportProps } = props;
  const { editor } = controller;
  const { width, height } = useWindowDimensions();
  const [viewportSize, handleLayout] = useMeasuredSize({ width, height });
  const annotations = useStore(editor.history, history => history.annotations);
  const { tool, selection, textEdit, isDragging, isStylePanelOpen, isStylusOnly = false } = useToolState(controller);
  const { inkTool, inkStroke } = useInkTool(controller, isStylusOnly);
  const dragTool = useDragTool(controller);
  const draggedId = isDragging ? selection?.id : undefined;

  const pages = useMemo(() => editor.pages.map((page): ViewportPage => ({ ...page, source })), [editor, source]);

  const renderPageOverlay = useCallback(
    ({ pageIndex, region, scale }: PageOverlayInfo) => {
      const shapes = annotations
        .filter(
          annotation => annotation.pageIndex === pageIndex && intersectRects(getAppearanceBounds(annotation), region),
        )
        .map(annotation => (
          <AnnotationShape
            key={annotation.id}
            documentId={editor.documentId}
            annotation={annotation}
            isHidden={annotation.id === draggedId}
          />
        ));
      const outlines = matches
        .filter(match => match.pageIndex === pageIndex)
        .flatMap(({ key, rects }) =>
          rects.map((rect, index) => (
            <MatchOutline key={`${key}/${index}`} rect={rect} scale={scale} isCurrent={key === currentMatchKey} />
          )),
        );
      const elements = [...shapes, ...outlines];
      return elements.length > 0 ? elements : null;
    },
    [editor, annotations, draggedId, matches, currentMatchKey],
  );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Viewport
        {...viewportProps}
        mode="continuous"
        pages={pages}
        tool={tool === 'ink' ? inkTool : dragTool}
        renderPageOverlay={renderPageOverlay}
        renderFailedPage={(_pageIndex, retry) => <FailedPage onRetry={retry} />}
      >
        {tool === 'ink' && <InkLayer inkStroke={inkStroke} />}
        <DragLayer controller={controller} />
        {selection && !isDragging && (
          <Fragment key={selection.id}>
            <SelectionFrame selection={selection} viewportSize={viewportSize} />
            {!isStylePanelOpen && !textEdit && (
              <SelectionMenu controller={controller} selection={selection} viewportSize={viewportSize} />
            )}
          </Fragment>
        )}
      </Viewport>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
