import { transformRect } from '../../graphics/matrix';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { DocumentResolver } from '../inheritance/DocumentResolver';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import { getForegroundPages, type Page } from '../model/VisioDocument';
import { areLayersShown, getLayers, type VisibilityOptions } from '../render/layers';
import { getPageStack } from '../render/pageStack';
import { isShapeOmitted, placeShape, type Placement } from '../render/placement';
import { getShapeBox } from '../render/shapeTransform';
import type { LinkArea } from './PageIndex';
import { readShapeLinks } from './shapeLinks';

/** Returns the area and first link of each shape that is drawn under `options`, back to front. */
export async function findLinkAreas(
  resolver: DocumentResolver,
  page: Page,
  options: VisibilityOptions,
  timeSlicer: TimeSlicer,
): Promise<LinkArea[]> {
  const foregroundPages = getForegroundPages(resolver.document);
  const areas: LinkArea[] = [];
  for (const stackedPage of getPageStack(page, resolver.document.pages)) {
    const { pageSheet, shapes } = await resolver.resolvePage(stackedPage.page, timeSlicer);
    const layers = getLayers(pageSheet);
    const visibility = stackedPage.page === page ? options : { target: options.target };

    const addAreas = (shape: ResolvedShape, parent: Placement): void => {
      if (!containsLink(shape) || isShapeOmitted(shape, options.target)) return;
      const placement = placeShape(shape, parent, layers);
      const [link] = readShapeLinks(shape, foregroundPages);
      if (link && areLayersShown(placement.layers, visibility)) {
        areas.push({ rect: transformRect(placement.shapeToPage, getShapeBox(shape)), target: link.target });
      }
      for (const child of shape.children) addAreas(child, placement);
    };

    for (const shape of shapes) {
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
      addAreas(shape, stackedPage.placement);
    }
  }
  return areas;
}

function containsLink(shape: ResolvedShape): boolean {
  return shape.getRows('Hyperlink').length > 0 || shape.children.some(containsLink);
}
