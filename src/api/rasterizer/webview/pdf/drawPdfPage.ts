import type { PDFPageProxy } from 'pdfjs-dist';
import { AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { throwIfAborted } from '../../../../utils/tasks/abort';
import type { DrawRequest } from '../LoadedDocument';
import { toPageRect } from './pageGeometry';
import { readAnnotations } from './readAnnotations';

/** A speech bubble with two lines of text, 20 pt wide and high. */
const NOTE_ICON_PATH = 'M3 1h14q2 0 2 2v10q0 2-2 2H9l-4 4v-4H3q-2 0-2-2V3q0-2 2-2zM5 6h10M5 10h7';
const NOTE_FILL_COLOR = '#FFD60A';
const NOTE_OUTLINE_COLOR = 'rgba(0, 0, 0, 0.6)';

/** pdf.js leaves the icon of a note that has no appearance stream to its HTML layer. */
async function drawNoteIcons(page: PDFPageProxy, { context, pageToCanvas }: DrawRequest): Promise<void> {
  const icon = new Path2D(NOTE_ICON_PATH);
  for (const { rect, color, hasAppearance, inReplyTo } of await readAnnotations(page, 'Text')) {
    if (hasAppearance || inReplyTo) continue;
    const { x, y } = toPageRect(page, rect);
    context.setTransform(pageToCanvas);
    context.translate(x, y);
    context.fillStyle = color ? `rgb(${color.join(',')})` : NOTE_FILL_COLOR;
    context.strokeStyle = NOTE_OUTLINE_COLOR;
    context.fill(icon);
    context.stroke(icon);
  }
}

export async function drawPdfPage(page: PDFPageProxy, request: DrawRequest): Promise<void> {
  throwIfAborted(request.signal);
  const { a, b, c, d, e, f } = request.pageToCanvas;
  const renderTask = page.render({
    canvas: request.context.canvas,
    viewport: page.getViewport({ scale: 1 }),
    transform: [a, b, c, d, e, f],
    // Unlike ENABLE_FORMS, this mode draws form fields on the canvas.
    annotationMode: AnnotationMode.ENABLE,
  });
  request.signal.addEventListener('abort', () => renderTask.cancel());
  await renderTask.promise;
  await drawNoteIcons(page, request);
}
