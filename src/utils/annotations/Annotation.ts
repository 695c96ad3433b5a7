import type { Point, Rect, Size } from '../graphics/geometry';
import type { Matrix } from '../graphics/matrix';

export const SHAPE_TYPES = ['arrow', 'oval', 'rectangle', 'line'] as const;

export type ShapeType = (typeof SHAPE_TYPES)[number];
/** The types that a drag draws. */
export type DrawingType = ShapeType | 'highlight' | 'ink';
/** The types that show an artwork of fixed proportions inside their rectangle. */
type ArtworkType = 'note' | 'stamp' | 'image';
export type AnnotationType = DrawingType | ArtworkType;

/** A page as it is displayed: cropped, rotated, in points, with the origin at the top left and y pointing down. */
export interface PageGeometry extends Size {
  userSpaceToPage: Matrix;
}

/** In the displayed page's points. Only the database and the exported PDF hold it in PDF user space. */
export interface AnnotationGeometry {
  /** The bounds of `points`, where there are any. A stroke is centered on its outline. */
  rect: Rect;
  /** The start and end of a line or arrow, or the samples of an ink stroke. */
  points: Point[] | null;
}

export interface AnnotationStyle {
  /** `#RRGGBB`. */
  color: string;
  /** In points. */
  strokeWidth: number;
  opacity: number;
}

export interface AnnotationContent {
  /** A note's text, or the comment on any other type. */
  text: string | null;
  /** A note shows its text on the page in place of its icon. */
  isTextShown: boolean;
  stampLabel: string | null;
  /** The name and date below `stampLabel`. */
  stampCaption: string | null;
  /** Relative to the document's directory. */
  imagePath: string | null;
}

/** All that decides how an annotation looks. */
export interface AnnotationDraft extends AnnotationGeometry, AnnotationStyle, AnnotationContent {
  type: AnnotationType;
  pageIndex: number;
}

export interface Annotation extends AnnotationDraft {
  id: string;
  /** Grows with each annotation that is added to the document. */
  zIndex: number;
  createdAt: string;
  updatedAt: string;
}

export const EMPTY_CONTENT: AnnotationContent = {
  text: null,
  isTextShown: false,
  stampLabel: null,
  stampCaption: null,
  imagePath: null,
};

export function isShapeType(type: string): type is ShapeType {
  return (SHAPE_TYPES as readonly string[]).includes(type);
}

export function hasStroke(type: string): boolean {
  return type === 'ink' || isShapeType(type);
}

export function isDrawingType(type: string): type is DrawingType {
  return type === 'highlight' || hasStroke(type);
}

export function isTextBox({
  type,
  text,
  isTextShown,
}: Pick<AnnotationDraft, 'type' | 'text' | 'isTextShown'>): boolean {
  return type === 'note' && isTextShown && text !== null;
}

/** Orders annotations from back to front. Images lie behind the other types, so that a photo never hides a mark. */
export function compareZOrder(a: Annotation, b: Annotation): number {
  return Number(b.type === 'image') - Number(a.type === 'image') || a.zIndex - b.zIndex;
}
