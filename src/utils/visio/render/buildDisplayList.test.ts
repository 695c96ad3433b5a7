import {
  buildGeometry,
  buildPage,
  buildRectangle,
  buildRow,
  buildSection,
  buildShape,
} from '../../../../test/builders/shapeSheet';
import { getPathBounds, renderDocument, renderPaths } from '../../../../test/builders/shapeSheetRendering';
import { AbortError } from '../../tasks/abort';

describe('transforms', () => {
  it.each([
    ['positions', {}, { left: 216, top: 360, right: 360, bottom: 432 }],
    ['rotates', { Angle: Math.PI / 2 }, { left: 144, top: 288, right: 216, bottom: 432 }],
    ['flips', { FlipX: 1 }, { left: 72, top: 360, right: 216, bottom: 432 }],
    ['flips and then rotates', { FlipY: 1, Angle: Math.PI / 2 }, { left: 216, top: 288, right: 288, bottom: 432 }],
  ])('%s a shape around its pin', async (_title, cells, expectedBounds) => {
    const [{ path }] = await renderPaths(buildRectangle({ cells: { PinX: 3, PinY: 4, Width: 2, ...cells } }));

    expect(getPathBounds(path)).toEqual(expectedBounds);
  });

  it('applies the transform of a group to its members', async () => {
    const group = buildShape({ cells: { PinX: 5, FlipX: 1 }, children: [buildRectangle({ cells: { PinX: 1 } })] });

    const [{ path }] = await renderPaths(group);

    expect(getPathBounds(path)).toMatchObject({ left: 216, right: 288 });
  });

  it('scales the page and its geometry, but not line weights', async () => {
    const shapes = [buildRectangle({ cells: { LineWeight: 0.5, FillPattern: 0 } })];

    const { displayList, paths } = await renderDocument({
      pages: [buildPage({ shapes, cells: { PageScale: 1, DrawingScale: 4 } })],
    });

    expect([displayList.width, getPathBounds(paths[0].path).right, paths[0].stroke.width]).toEqual([180, 18, 36]);
  });
});

it.each([
  [0, [0x0000ff]],
  [1, [0xff0000, 0x0000ff]],
  [2, [0x0000ff, 0xff0000]],
])('orders a group’s own geometry by DisplayMode %i', async (DisplayMode, expectedColors) => {
  const children = [buildRectangle({ cells: { FillForegnd: '#0000ff' } })];

  const paths = await renderPaths(buildRectangle({ cells: { DisplayMode, FillForegnd: '#ff0000' }, children }));

  expect(paths.flatMap(path => path.fill?.color ?? [])).toEqual(expectedColors);
});

describe('visibility', () => {
  const layers = buildSection('Layer', [
    buildRow({ Color: 255 }),
    buildRow({ Visible: 0 }),
    buildRow({ Print: 0 }),
    buildRow({ Color: '#ff0000' }),
  ]);

  function renderOnLayers(shape, options = {}) {
    return renderDocument({ pages: [buildPage({ shapes: [shape], sections: [layers] })] }, options);
  }

  it.each([
    ['on a hidden layer', { LayerMember: '1' }, {}],
    ['on a layer that the user hid', { LayerMember: '0' }, { visibleLayerIds: [1] }],
    ['on a non-printing layer from print', { LayerMember: '2' }, { target: 'print' }],
    ['that is non-printing from print', { NonPrinting: 1 }, { target: 'print' }],
  ])('omits a shape %s', async (_title, cells, options) => {
    expect((await renderOnLayers(buildRectangle({ cells, text: 'A' }), options)).shapeIds).toEqual([]);
  });

  it.each([
    ['with one visible layer', { LayerMember: '0;1' }, {}],
    ['on a layer that the user showed', { LayerMember: '1' }, { visibleLayerIds: [1] }],
    ['on a layer that the page lacks', { LayerMember: '9' }, { visibleLayerIds: [] }],
    ['that is non-printing on screen', { NonPrinting: 1, LayerMember: '2' }, {}],
  ])('draws a shape %s', async (_title, cells, options) => {
    expect((await renderOnLayers(buildRectangle({ cells }), options)).shapeIds).toEqual([1]);
  });

  it('omits guides', async () => {
    expect(await renderPaths(buildRectangle({ type: 'Guide' }))).toEqual([]);
  });

  it('hides a group’s own geometry, but not a member that is on no layer', async () => {
    const group = buildRectangle({
      cells: { LayerMember: '1' },
      children: [buildRectangle({ cells: { FillPattern: 0 } })],
    });

    expect((await renderOnLayers(group)).paths).toHaveLength(1);
  });

  it('draws a shape on a colored layer white, with lines in that color', async () => {
    const { paths } = await renderOnLayers(buildRectangle({ cells: { LayerMember: '3', FillForegnd: '#0000ff' } }));

    expect([paths[0].fill.color, paths[1].stroke.paint.color]).toEqual([0xffffff, 0xff0000]);
  });
});

describe('background pages', () => {
  function buildChainedPage(id: number, backgroundPageId?: number) {
    return buildPage({ id, backgroundPageId, isBackground: id > 0, shapes: [buildRectangle({ id })] });
  }

  it('draws the chain of backgrounds back to front', async () => {
    const { shapeIds } = await renderDocument({
      pages: [buildChainedPage(0, 1), buildChainedPage(1, 2), buildChainedPage(2)],
    });

    expect(shapeIds).toEqual([2, 1, 0]);
  });

  it('ends a cycle of backgrounds', async () => {
    const { shapeIds } = await renderDocument({ pages: [buildChainedPage(0, 1), buildChainedPage(1, 0)] });

    expect(shapeIds).toEqual([1, 0]);
  });

  it.each([
    ['asDrawn', ['fill 720', 'line 720', 'fill 72', 'line 72']],
    ['white', ['line 720', 'fill 72', 'line 72']],
  ] as const)('draws a page fill and a title block with the option %s', async (background, expectedPaths) => {
    const shapes = [buildRectangle({ cells: { Width: 10, Height: 10 } }), buildRectangle()];
    const pages = [buildPage({ backgroundPageId: 1 }), buildPage({ id: 1, isBackground: true, shapes })];

    const { paths } = await renderDocument({ pages }, { background });

    expect(paths.map(({ fill, path }) => `${fill ? 'fill' : 'line'} ${getPathBounds(path).right}`)).toEqual(
      expectedPaths,
    );
  });
});

describe('faults', () => {
  it('replaces a shape with malformed geometry by its bounding box and text, with a warning', async () => {
    const shape = buildRectangle({ id: 7, text: 'A', sections: [buildGeometry([['SpiralTo', {}]], {}, 1)] });

    const { items, paths, warnings } = await renderDocument({ pages: [buildPage({ shapes: [shape] })] });

    expect(paths.map(({ path }) => getPathBounds(path))).toEqual([{ left: 0, top: 648, right: 72, bottom: 720 }]);
    expect(items.filter(item => item.type === 'glyphRun')).toHaveLength(1);
    expect(warnings).toEqual([
      { type: 'undrawableShape', detail: 'geometry row type SpiralTo is unknown', shapeId: 7 },
    ]);
  });

  it.each([
    ['warns where a large part of the drawing lies', [1, 20], ['offPageContent']],
    ['accepts one leftover shape', [...new Array(10).fill(1), 20], []],
  ])('%s outside the page', async (_title, positions, expectedTypes) => {
    const shapes = positions.map(PinX => buildRectangle({ cells: { PinX } }));

    const { warnings } = await renderDocument({ pages: [buildPage({ shapes })] });

    expect(warnings.map(warning => warning.type)).toEqual(expectedTypes);
  });

  it('rejects once the signal is aborted', async () => {
    await expect(renderDocument({ pages: [buildPage()] }, { signal: AbortSignal.abort() })).rejects.toThrow(AbortError);
  });
});
