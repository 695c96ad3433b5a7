import { buildPage, buildRectangle, buildShape, type CellValues } from '../../../../../test/builders/shapeSheet';
import { getPathBounds, renderDocument, renderPaths } from '../../../../../test/builders/shapeSheetRendering';

const SHADOW_CELLS = {
  ShdwPattern: 1,
  ShdwForegnd: '#00ff00',
  ShapeShdwType: 1,
  ShapeShdwOffsetX: 0.5,
  ShapeShdwOffsetY: 0.25,
};

function buildSquare(cells: CellValues) {
  return buildRectangle({ cells: { LinePattern: 0, ...cells } });
}

describe('shadows', () => {
  it.each([
    ['offsets', {}, { left: 36, top: 630, right: 108, bottom: 702 }],
    ['magnifies', { ShapeShdwScaleFactor: 2 }, { left: 0, top: 594, right: 144, bottom: 738 }],
    [
      'leans',
      { ShapeShdwType: 2, ShapeShdwObliqueAngle: Math.PI / 6 },
      { left: 36, top: 639.65, right: 144, bottom: 702 },
    ],
  ])('%s a shadow behind the shape', async (_title, cells, expectedBounds) => {
    const [shadow] = await renderPaths(buildSquare({ ...SHADOW_CELLS, ...cells }));

    expect(shadow.fill.color).toBe(0x00ff00);
    expect(getPathBounds(shadow.path)).toEqual(expectedBounds);
  });

  it('takes the offset of a default shadow from the page', async () => {
    const shapes = [buildSquare({ ...SHADOW_CELLS, ShapeShdwType: 0 })];

    const { paths } = await renderDocument({ pages: [buildPage({ shapes, cells: { ShdwOffsetX: 2 } })] });

    expect(getPathBounds(paths[0].path)).toMatchObject({ left: 144, bottom: 720 });
  });

  it('is as transparent as the shadow color and the fill together', async () => {
    const [shadow] = await renderPaths(buildSquare({ ...SHADOW_CELLS, ShdwForegndTrans: 0.5, FillForegndTrans: 0.5 }));

    expect(shadow.fill.opacity).toBe(0.25);
  });

  it('blurs with copies that add up to the shadow’s opacity', async () => {
    const paths = await renderPaths(buildSquare({ ...SHADOW_CELLS, ShdwForegndTrans: 0.6, ShapeShdwBlur: 0.05 }));

    const copies = paths.slice(0, -1);
    expect(copies).toHaveLength(4);
    expect(copies.reduce((transparency, copy) => transparency * (1 - copy.fill.opacity), 1)).toBeCloseTo(0.6);
  });

  it('draws an inner shadow over the fill', async () => {
    const paths = await renderPaths(buildSquare({ ...SHADOW_CELLS, ShapeShdwType: 3 }));

    expect(paths.map(path => path.fill.color)).toEqual([0xffffff, 0x00ff00]);
  });

  it('draws no shadow at a magnification of 0', async () => {
    expect(await renderPaths(buildSquare({ ...SHADOW_CELLS, ShapeShdwScaleFactor: 0 }))).toHaveLength(1);
  });

  it('draws no shadow for a group member that shows it only at the top level', async () => {
    const group = buildShape({ children: [buildSquare({ ...SHADOW_CELLS, ShapeShdwShow: 1 })] });

    expect(await renderPaths(group)).toHaveLength(1);
  });

  it('gives each nested group one shadow of its members', async () => {
    let shape = buildSquare({});
    for (let depth = 0; depth < 30; depth++)
      shape = buildShape({ cells: { ...SHADOW_CELLS, ShapeShdwShow: 2 }, children: [shape] });

    expect(await renderPaths(shape)).toHaveLength(31);
  });

  it('casts the shadow of unfilled text as outlines, so that it is found once', async () => {
    const shapes = [buildRectangle({ text: 'A', cells: { ...SHADOW_CELLS, FillPattern: 0, LinePattern: 0 } })];

    const { items } = await renderDocument({ pages: [buildPage({ shapes })] });

    expect(items.map(item => item.type).filter(type => type !== 'group')).toEqual(['path', 'glyphRun']);
  });
});

it('draws a glow around the shape', async () => {
  const [glow] = await renderPaths(buildSquare({ GlowSize: 10 / 72, GlowColor: '#00ff00' }));

  expect(glow.stroke).toMatchObject({ width: 9, paint: { color: 0x00ff00 } });
});

it.each([
  [{ RotationXAngle: Math.PI / 3 }, { left: 18, top: 648, right: 54, bottom: 720 }],
  [{ RotationYAngle: Math.PI / 3 }, { left: 0, top: 666, right: 72, bottom: 702 }],
  [
    { RotationXAngle: Math.PI / 3, Angle: Math.PI / 2 },
    { left: -72, top: 666, right: 0, bottom: 702 },
  ],
])('foreshortens a shape with the 3-D rotation %j', async (cells, expectedBounds) => {
  const [{ path }] = await renderPaths(buildSquare(cells));

  expect(getPathBounds(path)).toEqual(expectedBounds);
});

it('rotates a shape in 3-D around the center of its box and its overflowing text together', async () => {
  const cells = { LinePattern: 0, RotationYAngle: Math.PI, VerticalAlign: 0, TopMargin: 0 };

  const [{ path }] = await renderPaths(buildRectangle({ cells, text: [...'0123456789'].join('\n') }));

  expect(getPathBounds(path)).toMatchObject({ top: 720, bottom: 792 });
});

it.each([
  ['bevel', { BevelTopType: 1 }],
  ['reflection', { ReflectionSize: 0.5 }],
  ['soft edges', { SoftEdgesSize: 0.1 }],
  ['sketch', { SketchEnabled: 1 }],
  ['3-D perspective', { RotationXAngle: 1, Perspective: 1 }],
  ['3-D lighting', { RotationXAngle: 1, BevelLightingType: 1 }],
])('warns that %s is omitted', async (detail, cells) => {
  const { warnings } = await renderDocument({
    pages: [buildPage({ shapes: [buildSquare(cells)] })],
  });

  expect(warnings).toEqual([{ type: 'omittedEffect', detail, shapeId: 1 }]);
});
