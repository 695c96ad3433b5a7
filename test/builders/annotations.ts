import type { PDFPage } from 'pdf-lib';
import {
  EMPTY_CONTENT,
  type Annotation,
  type AnnotationType,
  type PageGeometry,
} from '../../src/utils/annotations/Annotation';
import { getBoundingRect } from '../../src/utils/graphics/geometry';

export const TEST_PAGE: PageGeometry = {
  width: 600,
  height: 800,
  userSpaceToPage: { a: 1, b: 0, c: 0, d: -1, e: 0, f: 800 },
};

const CORNERS = [
  { x: 100, y: 100 },
  { x: 300, y: 200 },
];

const FIELDS_BY_TYPE: Partial<Record<AnnotationType, Partial<Annotation>>> = {
  ink: { points: CORNERS },
  line: { points: CORNERS },
  arrow: { points: CORNERS },
  note: { text: 'Check this' },
  stamp: { stampLabel: 'APPROVED' },
  image: { imagePath: 'images/photo.png' },
};

let annotationCount = 0;

/** Returns an annotation that spans from (100, 100) to (300, 200), unless `fields` has `rect` or `points`. */
export function createAnnotation(type: AnnotationType, fields: Partial<Annotation> = {}): Annotation {
  annotationCount++;
  return {
    ...EMPTY_CONTENT,
    id: `annotation-${annotationCount}`,
    zIndex: annotationCount,
    type,
    pageIndex: 0,
    rect: getBoundingRect(fields.points ?? CORNERS),
    points: null,
    color: '#E5322D',
    strokeWidth: 2,
    opacity: 1,
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...FIELDS_BY_TYPE[type],
    ...fields,
  };
}

/** Adds an annotation dictionary to a PDF page, as another app would have. */
export function addPdfAnnotation({ node, doc: { context } }: PDFPage, entries: object) {
  const ref = context.register(context.obj({ Type: 'Annot', Rect: [100, 100, 140, 120], ...entries }));
  node.addAnnot(ref);
  return ref;
}
