// Annotation dictionaries (ISO 32000-1, 12.5.6). Readers draw the appearance stream, and editors redraw from the keys.
import { PDFHexString, PDFString, type PDFRef } from 'pdf-lib';
import { getColorChannels } from '../../graphics/color';
import { getRectCorners, type Point } from '../../graphics/geometry';
import { invertMatrix, transformPoint, transformRect, type Matrix } from '../../graphics/matrix';
import { toPdfNumber, toPdfRect, type PdfDictionary } from '../../pdf/pdfObjects';
import { isTextBox, type Annotation } from '../Annotation';
import { parseAnnotationColor } from '../annotationColors';
import { getAppearanceBounds, getPaintAlpha } from '../appearance';
import type { ExportContext, ExportPage } from './ExportContext';
import { addPageForm, getAnnotationObjects, setAnnotationObjects } from './pageObjects';

const PRINT_FLAG = 4;
const STANDARD_STAMP_NAMES = new Map([
  ['APPROVED', 'Approved'],
  ['REJECTED', 'NotApproved'],
  ['DRAFT', 'Draft'],
]);

function toCoordinates(points: Point[], pageToUserSpace: Matrix): number[] {
  const coordinates: number[] = [];
  for (const point of points) {
    const { x, y } = transformPoint(pageToUserSpace, point);
    coordinates.push(toPdfNumber(x), toPdfNumber(y));
  }
  return coordinates;
}

function toTextString(text: string | null): PDFHexString | undefined {
  return text ? PDFHexString.fromText(text) : undefined;
}

function getNoteEntries(annotation: Annotation, pageToUserSpace: Matrix): PdfDictionary {
  if (isTextBox(annotation)) return { Subtype: 'FreeText', DA: PDFString.of('/Helv 12 Tf 0 g') };
  // A Text annotation implies the NoRotate flag, which some readers apply and others ignore. They agree on a Stamp.
  const isPageRotated = pageToUserSpace.a <= 0;
  return { Subtype: isPageRotated ? 'Stamp' : 'Text', Name: 'Comment' };
}

function getSubtypeEntries(annotation: Annotation, pageToUserSpace: Matrix): PdfDictionary {
  const { type, rect, points, stampLabel } = annotation;
  const width = toPdfNumber(annotation.strokeWidth * Math.hypot(pageToUserSpace.a, pageToUserSpace.b));
  const borderStyle = { W: width, S: 'S' };
  const coordinates = toCoordinates(points ?? [], pageToUserSpace);
  switch (type) {
    case 'note':
      return getNoteEntries(annotation, pageToUserSpace);
    case 'highlight': {
      const [topLeft, topRight, bottomRight, bottomLeft] = getRectCorners(rect);
      const quadPoints = toCoordinates([topLeft, topRight, bottomLeft, bottomRight], pageToUserSpace);
      return { Subtype: 'Highlight', QuadPoints: quadPoints };
    }
    case 'ink':
      return { Subtype: 'Ink', InkList: [coordinates], BS: borderStyle };
    case 'line':
    case 'arrow':
      return {
        Subtype: 'Line',
        L: coordinates,
        LE: ['None', type === 'arrow' ? 'OpenArrow' : 'None'],
        BS: borderStyle,
      };
    case 'oval':
    case 'rectangle':
      // `Rect` extends half a stroke width beyond the stroke's outer edge.
      return { Subtype: type === 'oval' ? 'Circle' : 'Square', RD: Array(4).fill(width / 2), BS: borderStyle };
    case 'stamp':
      return {
        Subtype: 'Stamp',
        Name: STANDARD_STAMP_NAMES.get(stampLabel ?? '') ?? 'Custom',
        Subj: toTextString(stampLabel),
      };
    case 'image':
      return { Subtype: 'Stamp', Name: 'Image' };
  }
}

function createDictionary(annotation: Annotation, pageToUserSpace: Matrix): PdfDictionary {
  const { red, green, blue } = getColorChannels(parseAnnotationColor(annotation.color));
  return {
    Type: 'Annot',
    ...getSubtypeEntries(annotation, pageToUserSpace),
    Rect: toPdfRect(transformRect(pageToUserSpace, getAppearanceBounds(annotation))),
    F: PRINT_FLAG,
    C: [red, green, blue].map(channel => toPdfNumber(channel / 255)),
    CA: toPdfNumber(getPaintAlpha(annotation)),
    Contents: toTextString(annotation.text),
    NM: toTextString(annotation.id),
    CreationDate: PDFString.fromDate(new Date(annotation.createdAt)),
    M: PDFString.fromDate(new Date(annotation.updatedAt)),
  };
}

/** Adds the page's annotations as objects that other apps can edit, after those that the file already has. */
export async function addAnnotationObjects(exportContext: ExportContext, page: ExportPage): Promise<void> {
  const { document, writer, authorName, loadAppearance } = exportContext;
  const pageToUserSpace = invertMatrix(page.geometry.userSpaceToPage);
  const sharedEntries = { P: document.getPage(page.pageIndex).ref, T: toTextString(authorName) };
  const refs: PDFRef[] = [];
  for (const annotation of page.annotations) {
    const items = await loadAppearance(annotation);
    const formRef = await addPageForm(writer, items, getAppearanceBounds(annotation), page.geometry);
    const dictionary = { ...createDictionary(annotation, pageToUserSpace), ...sharedEntries, AP: { N: formRef } };
    refs.push(document.context.register(document.context.obj(dictionary)));
  }
  setAnnotationObjects(page.node, [...getAnnotationObjects(page.node), ...refs]);
}
