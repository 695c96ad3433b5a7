import type { UseQueryOptions } from '@tanstack/react-query';
import { isDrawingType, type PageGeometry } from '../../utils/annotations/Annotation';
import { buildAppearance } from '../../utils/annotations/appearance';
import { buildArtwork, getArtworkKey, type ArtworkSource } from '../../utils/annotations/artwork';
import type { DisplayItem, DisplayList } from '../../utils/graphics/displayList';
import type { Rect } from '../../utils/graphics/geometry';
import type { StoreContext } from '../StoreContext';
import { getImageUri } from './annotationImages';
import type { AnnotationContext } from './AnnotationStore';

/** Each keystroke in a note makes another artwork, so an unused one is dropped soon. */
const UNUSED_ARTWORK_LIFETIME_MS = 1000;

interface PageAppearance {
  /** They lie behind `items`. Views load them by URI, which keeps their bytes out of JavaScript. */
  images: { uri: string; rect: Rect; opacity: number }[];
  items: DisplayItem[];
}

/** `source` is a note or a stamp. */
export function getArtworkQuery(context: StoreContext, source: ArtworkSource): UseQueryOptions<DisplayList> {
  return {
    queryKey: ['artwork', getArtworkKey(source)],
    queryFn: async () => buildArtwork(source, (await context.loadEngineEnvironment()).fontLibrary),
    gcTime: UNUSED_ARTWORK_LIFETIME_MS,
    structuralSharing: false,
  };
}

export function loadArtwork(context: StoreContext, source: ArtworkSource): Promise<DisplayList> {
  return context.queryClient.fetchQuery(getArtworkQuery(context, source));
}

/** The annotations of a document's first page, for one capture of its thumbnail. */
export function getFirstPageAppearanceQuery(
  context: AnnotationContext,
  { id, updatedAt }: { id: string; updatedAt: string },
  page: PageGeometry,
): UseQueryOptions<PageAppearance> {
  async function loadAppearance(): Promise<PageAppearance> {
    const appearance: PageAppearance = { images: [], items: [] };
    for (const annotation of await context.annotations.listAnnotations(id, [page])) {
      const { type, rect, opacity, imagePath } = annotation;
      if (imagePath !== null) appearance.images.push({ uri: getImageUri(context, id, imagePath), rect, opacity });
      else if (isDrawingType(type)) appearance.items.push(...buildAppearance(annotation));
      else appearance.items.push(...buildAppearance(annotation, await loadArtwork(context, annotation)));
    }
    return appearance;
  }
  return { queryKey: ['firstPageAppearance', id, updatedAt], queryFn: loadAppearance, gcTime: 0 };
}
