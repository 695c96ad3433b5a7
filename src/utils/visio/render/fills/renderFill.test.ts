import {
  buildPage,
  buildRectangle,
  buildRow,
  buildSection,
  buildShape,
  type CellValues,
} from '../../../../../test/builders/shapeSheet';
import {
  getPathBounds,
  renderDocument,
  renderPaths,
  roundValue,
} from '../../../../../test/builders/shapeSheetRendering';
import { transformPoint } from '../../../graphics/matrix';

const RED = 0xff0000;
const BLUE = 0x0000ff;
const FILL_CELLS = { FillForegnd: '#ff0000', FillBkgnd: '#0000ff', LinePattern: 0 };

function renderFilledSquare(cells: CellValues) {
  return renderPaths(buildRectangle({ cells: { ...FILL_CELLS, ...cells } }));
}

/** The stops alternate between red and blue. */
function buildGradientSquare(cells: CellValues, positions = [0, 0.5, 1]) {
  const rows = positions.map((position, index) =>
    buildRow({ GradientStopPosition: position, GradientStopColor: index % 2 ? '#0000ff' : '#ff0000' }),
  );
  return buildRectangle({
    cells: { LinePattern: 0, FillGradientEnabled: 1, ...cells },
    sections: [buildSection('FillGradient', rows)],
  });
}

/** Returns the page coordinates of the first and the last stop. */
function getAxis({ transform }) {
  return [0, 1].flatMap(x => Object.values(transformPoint(transform, { x, y: 0 })).map(roundValue));
}

it('fills with the foreground color and its transparency', async () => {
  const [{ fill }] = await renderFilledSquare({ FillForegndTrans: 0.75 });

  expect(fill).toEqual({ type: 'solid', color: RED, opacity: 0.25 });
});

it.each([{ FillPattern: 0 }, { FillForegndTrans: 1 }])('draws no fill for %j', async cells => {
  expect(await renderFilledSquare(cells)).toEqual([]);
});

describe('hatches', () => {
  it('draws the foreground as a tile of 6 pt over the background', async () => {
    const [background, { fill: hatch }] = await renderFilledSquare({ FillPattern: 2 });

    expect(background.fill.color).toBe(BLUE);
    expect([hatch.tile.items[0].stroke.paint.color, hatch.tile.width * hatch.transform.a]).toEqual([RED, 6]);
  });

  it('has a different tile for each of the patterns 2 to 24', async () => {
    const tiles = new Set<string>();
    for (let FillPattern = 2; FillPattern <= 24; FillPattern++) {
      const [, { fill }] = await renderFilledSquare({ FillPattern });
      tiles.add(JSON.stringify(fill.tile));
    }

    expect(tiles.size).toBe(23);
  });

  it('shares one tile between equal hatches', async () => {
    const shape = buildRectangle({ cells: { ...FILL_CELLS, FillPattern: 9 } });

    const { paths } = await renderDocument({ pages: [buildPage({ shapes: [shape, shape] })] });

    expect(paths[3].fill.tile).toBe(paths[1].fill.tile);
  });
});

describe('classic gradients', () => {
  it.each([
    [25, 'linearGradient', [0, 684, 72, 684]],
    [27, 'linearGradient', [72, 684, 0, 684]],
    [28, 'linearGradient', [36, 648, 36, 720]],
    [30, 'linearGradient', [36, 720, 36, 648]],
    [36, 'radialGradient', [0, 648, 72, 648]],
    [40, 'radialGradient', [36, 684, 72, 684]],
  ])('blends pattern %i from the foreground to the background', async (FillPattern, type, expectedAxis) => {
    const [{ fill }] = await renderFilledSquare({ FillPattern });

    expect(fill).toMatchObject({ type, stops: [{ color: RED }, { color: BLUE }] });
    expect(getAxis(fill)).toEqual(expectedAxis);
  });

  it('puts the foreground in the middle of pattern 26', async () => {
    const [{ fill }] = await renderFilledSquare({ FillPattern: 26 });

    expect(fill.stops.map(stop => stop.color)).toEqual([BLUE, RED, RED, BLUE]);
  });

  it('composes a rectangular gradient from a horizontal and a vertical one', async () => {
    const paths = await renderFilledSquare({ FillPattern: 35 });

    expect(paths.map(({ fill }) => String(getAxis(fill)))).toEqual(['0,648,72,648', '0,648,0,720']);
    expect(getPathBounds(paths[1].path)).toEqual({ left: 0, top: 648, right: 72, bottom: 720 });
  });
});

describe('gradients with stops', () => {
  it.each([
    ['from the top at 90 degrees', { FillGradientAngle: Math.PI / 2 }, [36, 648, 36, 720]],
    ['from corner to corner at 45 degrees', { FillGradientAngle: Math.PI / 4 }, [0, 648, 72, 720]],
    ['mirrored with the shape', { FillGradientAngle: 0, FlipX: 1 }, [0, 684, -72, 684]],
    ['upright on request', { FillGradientAngle: 0, FlipX: 1, RotateGradientWithShape: 0 }, [-72, 684, 0, 684]],
    ['in a circle that reaches the corners', { FillGradientDir: 3 }, [36, 684, 86.91, 684]],
    ['even where the fill pattern is 0', { FillGradientAngle: 0, FillPattern: 0 }, [0, 684, 72, 684]],
  ])('runs %s', async (_title, cells, expectedAxis) => {
    const [{ fill }] = await renderPaths(buildGradientSquare(cells));

    expect(getAxis(fill)).toEqual(expectedAxis);
  });

  it('spans all members of the group with UseGroupGradient', async () => {
    const children = [
      buildGradientSquare({ FillGradientAngle: 0, UseGroupGradient: 1 }),
      buildRectangle({ cells: { PinX: 2 } }),
    ];

    const [{ fill }] = await renderPaths(buildShape({ children }));

    expect(getAxis(fill)).toEqual([0, 684, 216, 684]);
  });

  it('blends two colors in linear light', async () => {
    const [{ fill }] = await renderPaths(buildGradientSquare({}, [0, 1]));

    expect(fill.stops.find(stop => stop.offset === 0.5).color).toBe(0xba00ba);
  });

  it('ignores the stops from the first one that is out of order', async () => {
    const [{ fill }] = await renderPaths(buildGradientSquare({}, [0, 0.6, 0.3, 1]));

    expect(fill.stops.map(stop => stop.offset)).toEqual([0, 0.6]);
  });

  it('ignores the stops after the tenth', async () => {
    const [{ fill }] = await renderPaths(buildGradientSquare({}, Array(12).fill(0.5)));

    expect(fill.stops).toHaveLength(10);
  });
});

it.each([
  [{ FillGradientDir: 13 }, []],
  [{ FillGradientDir: 13, Rounding: 0.5 }, ['gradient along the outline']],
])('warns of an approximated gradient with %j: %j', async (cells, expectedDetails) => {
  const { warnings } = await renderDocument({ pages: [buildPage({ shapes: [buildGradientSquare(cells)] })] });

  expect(warnings.map(({ detail }) => detail)).toEqual(expectedDetails);
});
