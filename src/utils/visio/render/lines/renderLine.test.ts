import {
  buildGeometry,
  buildPage,
  buildPolylineGeometry,
  buildRectangle,
  buildRow,
  buildSection,
  buildShape,
  type CellValues,
} from '../../../../../test/builders/shapeSheet';
import {
  getPathBounds,
  getVertices,
  renderDocument,
  renderPaths,
} from '../../../../../test/builders/shapeSheetRendering';

const POINT = 1 / 72;

/** The line runs from (0, 720) to (144, 720), and is 1 pt wide by default. */
function renderStraightLine(cells: CellValues, sections = []) {
  const geometry = buildPolylineGeometry(
    [
      [0, 0],
      [2, 0],
    ],
    { NoFill: 1 },
  );
  return renderPaths(buildShape({ cells: { LineWeight: POINT, ...cells }, sections: [geometry, ...sections] }));
}

describe('stroke', () => {
  it('applies color, transparency, weight and cap', async () => {
    const [{ stroke }] = await renderStraightLine({
      LineColor: '#336699',
      LineColorTrans: 0.25,
      LineWeight: 0.5,
      LineCap: 1,
    });

    expect(stroke).toMatchObject({ paint: { color: 0x336699, opacity: 0.75 }, width: 36, cap: 'butt', join: 'miter' });
  });

  it('keeps a line of weight 0 visible', async () => {
    const [{ stroke }] = await renderStraightLine({ LineWeight: 0 });

    expect(stroke.width).toBe(0.14);
  });

  it('draws neither line nor line ends for pattern 0', async () => {
    expect(await renderStraightLine({ LinePattern: 0, EndArrow: 4 })).toEqual([]);
  });

  it.each([
    [{ LinePattern: 1 }, undefined],
    [{ LinePattern: 2 }, [7, 5]],
    [{ LinePattern: 2, LineWeight: 2 * POINT }, [14, 10]],
    [{ LinePattern: 4 }, [7, 5, 0.01, 5]],
    [{ LinePattern: 9, LineCap: 1 }, [4, 2]],
    [{ LinePattern: 16 }, [15, 9]],
    [{ LinePattern: 23 }, [1, 2]],
  ])('dashes %j as Visio’s PDF does', async (cells, expectedLengths) => {
    const [{ stroke }] = await renderStraightLine(cells);

    expect(stroke.dashLengths).toEqual(expectedLengths);
  });

  it('draws a double line as two strands', async () => {
    const paths = await renderStraightLine({ CompoundType: 1, LineWeight: 9 * POINT });

    expect(paths.map(({ path }) => getPathBounds(path).top)).toEqual([717, 723]);
    expect(paths[0].stroke.width).toBeCloseTo(3);
  });

  it('paints the line and its end with a line gradient', async () => {
    const rows = [0, 0.5].map((position, color) =>
      buildRow({ GradientStopPosition: position, GradientStopColor: color }),
    );

    const [line, arrow] = await renderStraightLine({ LineGradientEnabled: 1, EndArrow: 4 }, [
      buildSection('LineGradient', rows),
    ]);

    expect([line.stroke.paint.type, arrow.fill.type]).toEqual(['linearGradient', 'linearGradient']);
  });
});

describe('line ends', () => {
  it.each([
    [0, 4.88],
    [2, 7.04],
    [6, 38],
  ])('makes a triangle of size %i as long and wide as Visio does', async (EndArrowSize, expectedLength) => {
    const [, arrow] = await renderStraightLine({ EndArrow: 4, EndArrowSize });

    const { left, top, right, bottom } = getPathBounds(arrow.path);
    expect([right, right - left, bottom - top]).toEqual([
      144,
      expect.closeTo(expectedLength),
      expect.closeTo(expectedLength),
    ]);
  });

  it('stops the line at the base of a hollow arrow at either end', async () => {
    const [line] = await renderStraightLine({ BeginArrow: 16, EndArrow: 14 });

    expect(getPathBounds(line.path)).toMatchObject({ left: 7.04, right: 133.44 });
  });

  it('draws the end of a dashed line solid', async () => {
    const [, arrow] = await renderStraightLine({ LinePattern: 2, EndArrow: 3 });

    expect(arrow.stroke.dashLengths).toBeUndefined();
  });

  it('has a different picture for each of the 45 line ends', async () => {
    const pictures = new Set<string>();
    for (let EndArrow = 1; EndArrow <= 45; EndArrow++) {
      const [, ...lineEndPaths] = await renderStraightLine({ EndArrow });
      if (lineEndPaths.length > 0) pictures.add(JSON.stringify(lineEndPaths));
    }

    expect(pictures.size).toBe(45);
  });

  it('aims an arrow past a repeated end point', async () => {
    const geometry = buildPolylineGeometry(
      [
        [0, 0],
        [0, 1],
        [0, 1],
      ],
      { NoFill: 1 },
    );

    const [, arrow] = await renderPaths(
      buildShape({ cells: { LineWeight: POINT, EndArrow: 3 }, sections: [geometry] }),
    );

    expect(getPathBounds(arrow.path)).toEqual({ left: -3.52, top: 648, right: 3.52, bottom: 655.04 });
  });

  it('puts no line ends at the gap of a line jump', async () => {
    const rows = ['MoveTo', 'LineTo', 'MoveTo', 'LineTo'].map((type, X): [string, CellValues] => [type, { X, Y: 0 }]);
    const shape = buildShape({ cells: { BeginArrow: 4, EndArrow: 4 }, sections: [buildGeometry(rows, { NoFill: 1 })] });

    const [, ...arrows] = await renderPaths(shape);

    expect(arrows.map(arrow => String(getVertices(arrow.path)[1]))).toEqual(['0,720', '216,720']);
  });

  it('puts no line ends on a section that can be filled', async () => {
    expect(await renderPaths(buildRectangle({ cells: { FillPattern: 0, EndArrow: 4 } }))).toHaveLength(1);
  });
});

it('warns of a rectangular line gradient', async () => {
  const sections = [buildSection('LineGradient', [buildRow({ GradientStopPosition: 0, GradientStopColor: 2 })])];
  const shapes = [buildRectangle({ cells: { LineGradientEnabled: 1, LineGradientDir: 10 }, sections })];

  const { warnings } = await renderDocument({ pages: [buildPage({ shapes })] });

  expect(warnings).toEqual([{ type: 'approximatedShape', detail: 'rectangular line gradient', shapeId: 1 }]);
});
