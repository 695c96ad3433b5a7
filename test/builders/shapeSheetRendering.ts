// Renders builder-made shapes, and reduces display lists to values that a test can state.
import type { DisplayItem, PathItem } from '../../src/utils/graphics/displayList';
import { getBoundingRect } from '../../src/utils/graphics/geometry';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../../src/utils/graphics/matrix';
import { transformPath, type Path } from '../../src/utils/graphics/path';
import type { RenderOptions } from '../../src/utils/visio/Diagram';
import { createDocumentResolver } from '../../src/utils/visio/inheritance/DocumentResolver';
import type { Shape } from '../../src/utils/visio/model/shapeSheet';
import { buildDisplayList } from '../../src/utils/visio/render/buildDisplayList';
import { flattenSubpath } from '../../src/utils/visio/render/geometry/polyline';
import { splitSubpaths } from '../../src/utils/visio/render/geometry/Subpath';
import { testFontLibrary } from './fontLibrary';
import { buildDocument, buildPage, type DocumentOptions } from './shapeSheet';

const ENVIRONMENT = {
  fontLibrary: testFontLibrary,
  imageProcessor: { transcodeImage: () => Promise.reject(new Error('these tests transcode no image')) },
  yieldToEventLoop: async () => {},
};

/** Renders the first of `pages`. `paths` has every path in painting order, in page coordinates. */
export async function renderDocument(documentOptions: DocumentOptions, renderOptions: Partial<RenderOptions> = {}) {
  const document = buildDocument(documentOptions);
  const options = { target: 'screen' as const, ...renderOptions };
  const drawing = await buildDisplayList(createDocumentResolver(document), document.pages[0], options, ENVIRONMENT);
  const items = flattenItems(drawing.displayList.items, IDENTITY_MATRIX);
  return {
    ...drawing,
    items,
    paths: items.filter(item => item.type === 'path'),
    shapeIds: items.flatMap(item => (item.type === 'group' ? (item.shapeId ?? []) : [])),
  };
}

/** Renders `shape` on a page of 10 inches, whose origin is at (0, 720). */
export async function renderPaths(shape: Shape, documentOptions: DocumentOptions = {}): Promise<PathItem[]> {
  return (await renderDocument({ ...documentOptions, pages: [buildPage({ shapes: [shape] })] })).paths;
}

/** Returns the end point of each segment as `[x, y]`. */
export function getVertices(path: Path) {
  return path.flatMap(segment => (segment.type === 'close' ? [] : [[roundValue(segment.x), roundValue(segment.y)]]));
}

/** Returns the bounds of the curves themselves, not of their control points. */
export function getPathBounds(path: Path) {
  const { x, y, width, height } = getBoundingRect(splitSubpaths(path).flatMap(subpath => flattenSubpath(subpath, 200)));
  return { left: roundValue(x), top: roundValue(y), right: roundValue(x + width), bottom: roundValue(y + height) };
}

/** Rounds to two decimals, without a negative zero. */
export function roundValue(value: number) {
  return Math.round(value * 100) / 100 + 0;
}

export function flattenItems(items: DisplayItem[], transform: Matrix = IDENTITY_MATRIX): DisplayItem[] {
  return items.flatMap(item => {
    if (item.type === 'path') return [{ ...item, path: transformPath(transform, item.path) }];
    if (item.type !== 'group') return [item];
    return [item, ...flattenItems(item.items, multiplyMatrices(transform, item.transform ?? IDENTITY_MATRIX))];
  });
}
