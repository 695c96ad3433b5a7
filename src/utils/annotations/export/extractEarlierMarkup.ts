import { PDFDict, PDFName, PDFRef, PDFStream, type PDFObject } from 'pdf-lib';
import type { Rect } from '../../graphics/geometry';
import { transformRect } from '../../graphics/matrix';
import type { AnnotationDraft } from '../Annotation';
import { getRectMapping } from '../annotationGeometry';
import { approximateMarkup } from './approximateMarkup';
import { getValue, toNumber, toNumbers, toRect, toText } from './dictionaryValues';
import type { ExportPage } from './ExportContext';
import type { Note } from './noteMarkers';
import { getAnnotationObjects, setAnnotationObjects, type PlacedForm } from './pageObjects';

/** The markup annotations (ISO 32000-1, table 169), except those whose attachment or function flattening would lose. */
const FLATTENED_SUBTYPES = new Set(
  'Text FreeText Line Square Circle Polygon PolyLine Highlight Underline Squiggly StrikeOut Stamp Caret Ink'.split(' '),
);
const HIDDEN_FLAG = 2;
const NO_VIEW_FLAG = 32;

interface EarlierMarkup {
  /** The appearance streams. */
  forms: PlacedForm[];
  /** Replacements for the markup that has no appearance stream. */
  approximations: AnnotationDraft[];
  notes: Note[];
}

/** Positions the normal appearance as ISO 32000-1, 12.5.5 describes. `rect` is in user space. */
function placeAppearance(markup: PDFDict, rect: Rect): PlacedForm | undefined {
  const appearances = getValue(markup, 'AP');
  if (!(appearances instanceof PDFDict)) return undefined;
  const states = getValue(appearances, 'N');
  const formRef =
    states instanceof PDFDict
      ? states.get(PDFName.of(toText(getValue(markup, 'AS'))))
      : appearances.get(PDFName.of('N'));
  const form = markup.context.lookup(formRef);
  if (!(formRef instanceof PDFRef && form instanceof PDFStream)) return undefined;
  const boundingBox = toRect(getValue(form.dict, 'BBox'));
  if (!boundingBox) return undefined;

  // Readers accept an appearance stream without a subtype, but not an XObject.
  form.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const optionalContent = markup.get(PDFName.of('OC'));
  if (optionalContent) form.dict.set(PDFName.of('OC'), optionalContent);
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = toNumbers(getValue(form.dict, 'Matrix'));
  return { formRef, transform: getRectMapping(transformRect({ a, b, c, d, e, f }, boundingBox), rect) };
}

/** Adds `markup` to `result`. Returns false when it cannot be drawn, and has to stay an annotation. */
function collectMarkup(markup: PDFDict, page: ExportPage, result: EarlierMarkup): boolean {
  const userSpaceRect = toRect(getValue(markup, 'Rect'));
  const flags = toNumber(getValue(markup, 'F')) ?? 0;
  if (!userSpaceRect || flags & (HIDDEN_FLAG | NO_VIEW_FLAG)) return true;
  const rect = transformRect(page.geometry.userSpaceToPage, userSpaceRect);
  const subtype = toText(getValue(markup, 'Subtype'));

  // Readers show a reply in its parent's popup, not on the page.
  const isReply = subtype === 'Text' && markup.has(PDFName.of('IRT'));
  if (!isReply) {
    const form = placeAppearance(markup, userSpaceRect);
    const approximations = form ? [] : approximateMarkup(markup, rect, page);
    if (!form && approximations.length === 0) return false;
    if (form) result.forms.push(form);
    result.approximations.push(...approximations);
  }
  const text = toText(getValue(markup, 'Contents')).trim();
  if (text !== '' && subtype !== 'FreeText') {
    result.notes.push({
      pageIndex: page.pageIndex,
      rect,
      points: null,
      text,
      authorName: toText(getValue(markup, 'T')),
    });
  }
  return true;
}

/** Removes the markup that other apps added to the page, with its popups, and returns what to draw in its place. */
export function extractEarlierMarkup(page: ExportPage): EarlierMarkup {
  const { context } = page.node;
  const result: EarlierMarkup = { forms: [], approximations: [], notes: [] };
  const objects = getAnnotationObjects(page.node);
  const flattenedDictionaries = new Set<PDFObject | undefined>();
  for (const object of objects) {
    const markup = context.lookup(object);
    if (!(markup instanceof PDFDict) || !FLATTENED_SUBTYPES.has(toText(getValue(markup, 'Subtype')))) continue;
    if (collectMarkup(markup, page, result)) flattenedDictionaries.add(markup).add(getValue(markup, 'Popup') ?? markup);
  }

  const isFlattened = (object: PDFObject): boolean => {
    const dictionary = context.lookup(object);
    return flattenedDictionaries.has(dictionary) || flattenedDictionaries.has(getValue(dictionary, 'Parent'));
  };
  const flattenedObjects = new Set(objects.filter(isFlattened));
  setAnnotationObjects(
    page.node,
    objects.filter(object => !flattenedObjects.has(object)),
  );
  // An object that nothing refers to would still be written, and with it a comment that the user chose to leave out.
  for (const object of flattenedObjects) if (object instanceof PDFRef) context.delete(object);
  return result;
}
