import type { Point } from '../graphics/geometry';
import type { PageIndex, PageObject } from '../visio/inspect/PageIndex';
import { hitTest, type HitTestOptions } from './hitTest';

interface TapContext extends HitTestOptions {
  selectedObject: PageObject | undefined;
  /** The current match of Find. */
  matchedObject: PageObject | undefined;
}

/**
 * Objects can cover each other, as a desk covers its room in a floor plan. So the current match wins a first tap, and a
 * tap on the selected object selects the one below it.
 */
export function findTappedObject(index: PageIndex, point: Point, context: TapContext): PageObject | undefined {
  const { selectedObject, matchedObject } = context;
  const preferredObjects = index.objects.filter(({ id }) =>
    selectedObject ? id !== selectedObject.id : id === matchedObject?.id,
  );
  return hitTest({ ...index, objects: preferredObjects }, point, context) ?? hitTest(index, point, context);
}
