import { LimitCounter } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { DocumentResolver } from '../inheritance/DocumentResolver';
import { getForegroundPages, type Page } from '../model/VisioDocument';
import { getOverviewTransform, isOnPage } from '../overview';
import { getPageInfo } from '../pageInfo';
import { areLayersShown, getLayers, type Layer } from '../render/layers';
import { getPageRect } from '../render/pageSize';
import { getPageStack, type StackedPage } from '../render/pageStack';
import { connectObjects } from './connectObjects';
import { createPageObject } from './createPageObject';
import { flattenShape, inspectShapes, type InspectedShape } from './InspectedShape';
import { transformObject } from './objectGeometry';
import type { PageIndex, PageLayer } from './PageIndex';
import { splitIntoObjects } from './splitIntoObjects';

/** Each shape in `commentedShapeIds` becomes part of an object, so that its comment can lead to it. */
export async function indexPage(
  resolver: DocumentResolver,
  page: Page,
  commentedShapeIds: readonly number[],
  timeSlicer: TimeSlicer,
): Promise<PageIndex> {
  const { document } = resolver;
  const pageContext = { pageInfo: getPageInfo(page, document), foregroundPages: getForegroundPages(document) };
  const pageRect = getPageRect(page);
  const { shapes: foregroundShapes } = await resolver.resolvePage(page, timeSlicer);
  const overviewTransform = await getOverviewTransform(page, foregroundShapes, timeSlicer);
  const index: PageIndex = { layers: [], objects: [], overviewTransform };
  const elementCounter = new LimitCounter('elementCount');

  async function addStackedPage({ page: stackedPage, placement }: StackedPage): Promise<void> {
    const isForeground = stackedPage === page;
    const { pageSheet, shapes, connections } = await resolver.resolvePage(stackedPage, timeSlicer);
    const gluedShapeIds = connections.flatMap(({ fromShapeId, toShapeId }) => [fromShapeId, toShapeId]);
    const referencedShapeIds = new Set(isForeground ? gluedShapeIds.concat(commentedShapeIds) : []);
    const context = { ...pageContext, layers: getLayers(pageSheet), referencedShapeIds, elementCounter, timeSlicer };
    const usedLayers = new Set<Layer>();
    for (const root of await inspectShapes(shapes, { placement, isDataGraphic: false }, context)) {
      for (const member of flattenShape(root)) for (const layer of member.placement.layers) usedLayers.add(layer);
      for (const objectShapes of splitIntoObjects(root)) {
        if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
        addObject(objectShapes, isForeground);
      }
    }
    if (!isForeground) return;
    index.layers = context.layers.filter(layer => usedLayers.has(layer)).map(toPageLayer);
    connectObjects(index.objects, connections);
  }

  function addObject(objectShapes: InspectedShape[], isForeground: boolean): void {
    let object = createPageObject(index.objects.length, objectShapes);
    if (overviewTransform) object = transformObject(object, overviewTransform);
    if (!isOnPage(object.bounds, pageRect)) return;
    if (isForeground) {
      index.objects.push(object);
    } else if (areLayersShown(objectShapes[0].placement.layers, { target: 'screen' })) {
      // A background page has shape ids and layers of its own, and the user cannot switch those layers.
      index.objects.push({ ...object, shapeIds: [], layerIds: [] });
    }
  }

  for (const stackedPage of getPageStack(page, document.pages)) await addStackedPage(stackedPage);
  return index;
}

function toPageLayer({ id, name, isVisible, isPrinted }: Layer): PageLayer {
  return { id, name, isVisible, isPrintable: isPrinted };
}
