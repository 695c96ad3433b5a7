import {
  buildGeometry,
  buildPolylineGeometry,
  buildRectangle,
  buildShape,
  type CellValues,
} from '../../../../../test/builders/shapeSheet';
import { getPathBounds, getVertices, renderPaths } from '../../../../../test/builders/shapeSheetRendering';

/** Returns the line of a shape of 2 by 1 inches whose geometry starts at its origin. */
async function renderRows(...rows: [string, CellValues][]) {
  const geometry = buildGeometry([['MoveTo', { X: 0, Y: 0 }], ...rows], { NoFill: 1 });
  const [line] = await renderPaths(
    buildShape({ cells: { Width: 2, Height: 1, LocPinX: 0, LocPinY: 0 }, sections: [geometry] }),
  );
  return line.path;
}

describe('row types', () => {
  it.each([
    ['LineTo', { X: 2, Y: 1 }, 648],
    ['RelLineTo', { X: 1, Y: 1 }, 648],
    ['ArcTo', { X: 2, Y: 0, A: -1 }, 648],
    ['EllipticalArcTo', { X: 2, Y: 0, A: 1, B: 0.5, C: 0, D: 2 }, 684],
    ['EllipticalArcTo', { X: 2, Y: 0, A: 1, B: 2, C: Math.PI / 2, D: 2 }, 576],
    ['RelEllipticalArcTo', { X: 1, Y: 0, A: 0.5, B: 0.5, C: 0, D: 2 }, 684],
    ['RelCubBezTo', { X: 1, Y: 0, A: 0, B: 1, C: 1, D: 1 }, 666],
    ['RelQuadBezTo', { X: 1, Y: 0, A: 0.5, B: 1 }, 684],
    ['PolylineTo', { X: 2, Y: 0, A: 'POLYLINE(0, 0, 0.5, 1)' }, 648],
    ['PolylineTo', { X: 2, Y: 0, A: { value: '', formula: 'POLYLINE(1,1,1,3)' } }, 504],
    ['NURBSTo', { X: 2, Y: 0, A: 0, B: 1, C: 0, D: 1, E: 'NURBS(1,3,0,0, 0,1,0,1, 1,1,0,1)' }, 666],
    ['NURBSTo', { X: 2, Y: 0, A: 0, B: 1, C: 0, D: 1, E: 'NURBS(1,2,1,1, 1,1,0,3)' }, 666],
  ])('draws %s with %j', async (type, cells, expectedTop) => {
    const path = await renderRows([type, cells]);

    expect(getPathBounds(path)).toEqual({ left: 0, top: expectedTop, right: 144, bottom: 720 });
  });

  it('draws a spline from its start and knot rows', async () => {
    const path = await renderRows(
      ['SplineStart', { X: 1, Y: 1, A: 0, B: 0, C: 1, D: 2 }],
      ['SplineKnot', { X: 2, Y: 0, A: 0 }],
    );

    expect(getPathBounds(path)).toEqual({ left: 0, top: 684, right: 144, bottom: 720 });
  });

  it('draws a periodic NURBS as a closed loop inside its control points', async () => {
    const path = await renderRows([
      'NURBSTo',
      { X: 0, Y: 1, A: 3, B: 1, C: 0, D: 1, E: 'NURBS(4,3,1,1, 1,0,1,1, 1,1,2,1)' },
    ]);

    expect(getPathBounds(path)).toEqual({ left: 3, top: 651, right: 69, bottom: 717 });
    expect(path[path.length - 1].type).toBe('close');
  });

  it('draws an ellipse through the ends of its axes', async () => {
    const path = await renderRows(['Ellipse', { X: 1, Y: 0.5, A: 2, B: 0.5, C: 1, D: 1 }]);

    expect(getPathBounds(path)).toEqual({ left: 0, top: 648, right: 144, bottom: 720 });
  });

  it('starts an ellipse at the end of its first axis', async () => {
    const path = await renderRows(['Ellipse', { X: 1, Y: 0.5, A: 2, B: 0.5, C: 1, D: 1 }]);

    expect(path[0]).toEqual({ type: 'move', x: 144, y: 684 });
  });

  it('extends an infinite line past both sides of the page', async () => {
    const path = await renderRows(['InfiniteLine', { X: 0, Y: 1, A: 1, B: 1 }]);

    expect(getPathBounds(path)).toEqual({ left: -20_400, top: 648, right: 20_400, bottom: 648 });
  });

  it.each([
    ['ArcTo', { X: 2, Y: 0, A: 0 }],
    ['EllipticalArcTo', { X: 2, Y: 0, A: 1, B: 0, C: 0, D: 1 }],
    ['EllipticalArcTo', { X: 2, Y: 0, A: 1, B: 0.5, C: 0, D: 0 }],
    ['NURBSTo', { X: 2, Y: 0, A: 0, B: 1, C: 0, D: 1, E: 'NURBS(1,2,1,1, 1,1,0,-1)' }],
    ['NURBSTo', { X: 2, Y: 0 }],
  ])('draws the degenerate %s with %j as a straight line', async (type, cells) => {
    const path = await renderRows([type, cells]);

    expect(path).toEqual([
      { type: 'move', x: 0, y: 720 },
      { type: 'line', x: 144, y: 720 },
    ]);
  });
});

describe('sections', () => {
  const triangle: [number, number][] = [
    [0.2, 0.2],
    [0.8, 0.2],
    [0.5, 0.8],
    [0.2, 0.2],
  ];

  it('fills all sections as one even-odd area, below all lines', async () => {
    const [fill, line] = await renderPaths(buildRectangle({ sections: [buildPolylineGeometry(triangle, {}, 1)] }));

    expect(fill).toMatchObject({ fillRule: 'evenodd', path: line.path });
    expect(line.path.filter(segment => segment.type === 'close')).toHaveLength(2);
  });

  it.each([
    ['NoFill', ['line']],
    ['NoLine', ['fill']],
    ['NoShow', []],
  ])('honors %s', async (cellName, expectedParts) => {
    const paths = await renderPaths(buildShape({ sections: [buildPolylineGeometry(triangle, { [cellName]: 1 })] }));

    expect(paths.map(path => (path.fill ? 'fill' : 'line'))).toEqual(expectedParts);
  });

  it('fills across a MoveTo row', async () => {
    const geometry = buildGeometry([
      ['MoveTo', { X: 0, Y: 0 }],
      ['LineTo', { X: 1, Y: 0 }],
      ['MoveTo', { X: 1, Y: 1 }],
      ['LineTo', { X: 0, Y: 1 }],
    ]);

    const [fill] = await renderPaths(buildShape({ sections: [geometry] }));

    expect(fill.path.map(segment => segment.type)).toEqual(['move', 'line', 'line', 'line']);
  });
});

describe('rounding', () => {
  it.each([
    ['with the given radius', 0.25, ['0,720', '54,720', '72,702', '72,648']],
    ['with a smaller radius where the lines are short', 5, ['0,720', '36,720', '72,684', '72,648']],
  ])('rounds a corner %s', async (_title, Rounding, expectedVertices) => {
    const geometry = buildPolylineGeometry(
      [
        [0, 0],
        [1, 0],
        [1, 1],
      ],
      { NoFill: 1 },
    );

    const [line] = await renderPaths(buildShape({ cells: { Rounding }, sections: [geometry] }));

    expect(getVertices(line.path).map(String)).toEqual(expectedVertices);
  });

  it('rounds the corner that closes an outline', async () => {
    const [fill] = await renderPaths(buildRectangle({ cells: { Rounding: 0.25 } }));

    expect(fill.path.filter(segment => segment.type === 'cubic')).toHaveLength(4);
  });
});
