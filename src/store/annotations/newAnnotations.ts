// Drafts of new annotations, in their tool's style and at a size that is legible at the zoom of `placement`.
import {
  EMPTY_CONTENT,
  type AnnotationDraft,
  type AnnotationGeometry,
  type AnnotationType,
  type DrawingType,
} from '../../utils/annotations/Annotation';
import { chooseImageRect, type PageView } from '../../utils/annotations/chooseImageRect';
import {
  createArtworkGeometry,
  createDrawnGeometry,
  INITIAL_NOTE_SIZE_DP,
  type PageZoom,
} from '../../utils/annotations/initialGeometry';
import type { Point } from '../../utils/graphics/geometry';
import type { StoreContext } from '../StoreContext';
import type { StoredImage } from './annotationImages';
import { loadArtwork } from './artworkQueries';
import type { PageTouch } from './PageTouch';
import { createStampSource, type StampChoice } from './stamps';
import { getToolStyle, resolveToolStyle } from './toolStyles';

export type Placement = PageTouch & PageZoom;

function createDraft(
  { preferences }: StoreContext,
  { pageIndex, scale }: Pick<Placement, 'pageIndex' | 'scale'>,
  type: AnnotationType,
  geometry: AnnotationGeometry,
): AnnotationDraft {
  return {
    ...EMPTY_CONTENT,
    ...resolveToolStyle(getToolStyle(preferences, type), scale),
    ...geometry,
    type,
    pageIndex,
  };
}

export function createDrawing(
  context: StoreContext,
  placement: Placement,
  type: DrawingType,
  points: Point[],
): AnnotationDraft {
  return createDraft(context, placement, type, createDrawnGeometry(type, points, placement));
}

export function createNote(context: StoreContext, placement: Placement): AnnotationDraft {
  return createDraft(
    context,
    placement,
    'note',
    createArtworkGeometry(placement.pagePoint, INITIAL_NOTE_SIZE_DP, placement),
  );
}

/** Each unit of the stamp's artwork becomes one dp. */
export async function createStamp(
  context: StoreContext,
  placement: Placement,
  choice: StampChoice,
): Promise<AnnotationDraft> {
  const source = createStampSource(context, choice);
  const geometry = createArtworkGeometry(placement.pagePoint, await loadArtwork(context, source), placement);
  return { ...createDraft(context, placement, 'stamp', geometry), ...source };
}

export function createImage(
  context: StoreContext,
  view: PageView & { pageIndex: number },
  { imagePath, sizePx }: StoredImage,
): AnnotationDraft {
  const geometry = { rect: chooseImageRect(sizePx, view), points: null };
  return { ...createDraft(context, view, 'image', geometry), imagePath };
}
