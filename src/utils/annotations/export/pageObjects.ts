// Pages can share their arrays and resources, so these functions replace a page's entries instead of changing them.
import { PDFArray, PDFDict, PDFName, PDFStream, type PDFObject, type PDFPageLeaf, type PDFRef } from 'pdf-lib';
import type { DisplayItem } from '../../graphics/displayList';
import { formatMatrix } from '../../graphics/formatNumber';
import type { Rect } from '../../graphics/geometry';
import { invertMatrix, multiplyMatrices, type Matrix } from '../../graphics/matrix';
import type { PdfWriter } from '../../pdf/PdfWriter';
import type { PageGeometry } from '../Annotation';
import { positionItems } from '../annotationText';

export interface PlacedForm {
  formRef: PDFRef;
  /** Applies after the form's own `Matrix`. */
  transform: Matrix;
}

/**
 * Adds a form XObject with the part of `items` inside `bounds`. Both are in the displayed page's coordinates, and the
 * form's `Matrix` maps them to user space, which keeps them upright on a rotated page.
 */
export function addPageForm(
  writer: PdfWriter,
  items: DisplayItem[],
  { x, y, width, height }: Rect,
  page: PageGeometry,
): Promise<PDFRef> {
  const formToPage = { a: 1, b: 0, c: 0, d: -1, e: x, f: y + height };
  const formToUserSpace = multiplyMatrices(invertMatrix(page.userSpaceToPage), formToPage);
  return writer.addForm({ width, height, items: [positionItems(items, -x, -y)] }, formToUserSpace);
}

export function getAnnotationObjects(node: PDFPageLeaf): PDFObject[] {
  const array = node.lookup(PDFName.Annots);
  return array instanceof PDFArray ? array.asArray() : [];
}

export function setAnnotationObjects(node: PDFPageLeaf, objects: PDFObject[]): void {
  if (objects.length === 0) node.delete(PDFName.Annots);
  else node.set(PDFName.Annots, node.context.obj(objects));
}

function getContentRefs(node: PDFPageLeaf): (PDFObject | undefined)[] {
  const contents = node.lookup(PDFName.Contents);
  if (contents instanceof PDFArray) return contents.asArray();
  return contents instanceof PDFStream ? [node.get(PDFName.Contents)] : [];
}

function copyDictionary({ context }: PDFPageLeaf, object: PDFObject | undefined): PDFDict {
  const dictionary = context.lookup(object);
  return dictionary instanceof PDFDict ? dictionary.clone() : context.obj({});
}

/** Draws `forms` over the page's content, whatever graphics state that content leaves behind. */
export function appendForms(node: PDFPageLeaf, forms: PlacedForm[]): void {
  const { context } = node;
  const resources = copyDictionary(node, node.getInheritableAttribute(PDFName.Resources));
  const xObjects = copyDictionary(node, resources.get(PDFName.XObject));
  const operators = forms.map(({ formRef, transform }) => {
    const name = xObjects.uniqueKey('Markup');
    xObjects.set(name, formRef);
    return `q ${formatMatrix(transform)} cm ${name.asString()} Do Q`;
  });
  resources.set(PDFName.XObject, xObjects);
  node.set(PDFName.Resources, resources);

  const prefixRef = context.register(context.stream('q\n'));
  const suffixRef = context.register(context.stream(`\nQ\n${operators.join('\n')}`));
  node.set(PDFName.Contents, context.obj([prefixRef, ...getContentRefs(node), suffixRef]));
}
