import {
  buildMaster,
  buildPage,
  buildPolylineGeometry,
  buildRectangle,
  buildShape,
  type CellValues,
} from '../../../../../test/builders/shapeSheet';
import { getPathBounds, renderDocument, renderPaths } from '../../../../../test/builders/shapeSheetRendering';

const USE_PATTERN = { value: 254, formula: 'GUARD(USE("Block"))' };

/** The pattern is a black rectangle of 36 by 18 pt, with its pin in the middle of its right side. */
function buildPatternMasters(patternFlags: number, cells: CellValues = {}) {
  const block = buildRectangle({
    cells: { Width: 0.5, Height: 0.25, LocPinX: 0.5, LocPinY: 0.125, FillForegnd: 0, LinePattern: 0, ...cells },
  });
  return { masters: [buildMaster({ universalName: 'Block', patternFlags, shapes: [block] })] };
}

/** The line is red and 9 pt wide. */
function buildLine(cells: CellValues, ...points: [number, number][]) {
  const geometry = buildPolylineGeometry([[0, 0], ...points], { NoFill: 1 });
  return buildShape({ cells: { LineColor: '#ff0000', LineWeight: 0.125, ...cells }, sections: [geometry] });
}

describe('line ends', () => {
  it('sizes a line end by the line width, and puts its pin on the end point', async () => {
    const [line, lineEnd] = await renderPaths(buildLine({ EndArrow: USE_PATTERN }, [0, 1]), buildPatternMasters(0x2));

    expect(getPathBounds(lineEnd.path)).toEqual({ left: -4.5, top: 648, right: 4.5, bottom: 666 });
    expect(getPathBounds(line.path).top).toBe(666);
  });

  it('keeps the size of a scaled line end', async () => {
    const [, lineEnd] = await renderPaths(buildLine({ BeginArrow: USE_PATTERN }, [1, 0]), buildPatternMasters(0x402));

    expect(getPathBounds(lineEnd.path)).toEqual({ left: 0, top: 711, right: 36, bottom: 729 });
  });

  it('paints black parts in the line color', async () => {
    const [, lineEnd] = await renderPaths(buildLine({ EndArrow: USE_PATTERN }, [1, 0]), buildPatternMasters(0x2));

    expect(lineEnd.fill.color).toBe(0xff0000);
  });
});

describe('line patterns', () => {
  it.each([
    ['bent', 0x01, [18, 36, 54, 72]],
    ['tiled', 0x11, [18, 36, 54, 72]],
    ['stretched', 0x21, [72]],
    ['annotated', 0x31, [72, 18, 36, 54, 72]],
    ['scaled', 0x41, [36, 72]],
  ])('repeats a %s pattern along the line', async (_mode, patternFlags, expectedRightEdges) => {
    const paths = await renderPaths(buildLine({ LinePattern: USE_PATTERN }, [1, 0]), buildPatternMasters(patternFlags));

    expect(paths.map(({ path }) => getPathBounds(path).right)).toEqual(expectedRightEdges);
  });

  it('miters a stretched pattern at a corner', async () => {
    const [{ path }] = await renderPaths(
      buildLine({ LinePattern: USE_PATTERN }, [1, 0], [1, 1]),
      buildPatternMasters(0x21),
    );

    expect(path).toContainEqual({ type: 'line', x: 76.5, y: 724.5 });
  });

  it('draws a pattern that is too fine to see as a solid line', async () => {
    const paths = await renderPaths(
      buildLine({ LinePattern: USE_PATTERN, LineWeight: 0 }, [100, 0]),
      buildPatternMasters(0x1),
    );

    expect(paths).toHaveLength(1);
  });

  it('warns of a pattern that it draws as a solid line', async () => {
    const shapes = [buildLine({ LinePattern: USE_PATTERN, LineWeight: 0 }, [100, 0])];

    const { warnings } = await renderDocument({ ...buildPatternMasters(0x1), pages: [buildPage({ shapes })] });

    expect(warnings).toEqual([{ type: 'approximatedShape', detail: 'dense line pattern', shapeId: 1 }]);
  });
});

describe('fill patterns', () => {
  const square = buildRectangle({
    cells: { FillPattern: USE_PATTERN, FillForegnd: '#ff0000', FillBkgnd: '#0000ff', LinePattern: 0 },
  });

  it('tiles a pattern, with black parts in the background color', async () => {
    const [{ fill }] = await renderPaths(square, buildPatternMasters(0x4));

    expect(fill.tile).toMatchObject({ width: 36, height: 18, items: [{ fill: { color: 0x0000ff } }] });
  });

  it.each([
    ['centers', 0x1004, { left: 18, top: 675, right: 54, bottom: 693 }],
    ['stretches', 0x2004, { left: -36, top: 648, right: 108, bottom: 720 }],
  ])('%s a pattern', async (_mode, patternFlags, expectedBounds) => {
    const [{ path }] = await renderPaths(square, buildPatternMasters(patternFlags));

    expect(getPathBounds(path)).toEqual(expectedBounds);
  });

  it('fills with the foreground color where the master is missing', async () => {
    const [{ fill }] = await renderPaths(square);

    expect(fill.color).toBe(0xff0000);
  });

  it('ends the cycle of a pattern that uses itself', async () => {
    const [{ fill }] = await renderPaths(square, buildPatternMasters(0x4, { FillPattern: USE_PATTERN }));

    expect(fill.tile.items[0].fill.type).toBe('solid');
  });

  it('warns where the formula names no master', async () => {
    const shapes = [buildRectangle({ cells: { FillPattern: { value: 254, formula: 'Sheet.2!FillPattern' } } })];

    const { warnings } = await renderDocument({ pages: [buildPage({ shapes })] });

    expect(warnings).toEqual([{ type: 'omittedEffect', detail: 'custom pattern', shapeId: 1 }]);
  });
});
