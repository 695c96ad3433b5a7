import fc from 'fast-check';
import {
  buildGeometry,
  buildMaster,
  buildPage,
  buildRow,
  buildSection,
  buildShape,
} from '../../../../test/builders/shapeSheet';
import { renderDocument } from '../../../../test/builders/shapeSheetRendering';

const SHAPE_CELL_NAMES = `Width Height PinX Angle FlipX Rounding LineWeight LinePattern LineCap CompoundType BeginArrow
  EndArrow EndArrowSize FillPattern FillGradientEnabled FillGradientDir FillGradientAngle LineGradientEnabled
  UseGroupGradient ShdwPattern ShapeShdwType ShapeShdwBlur ShapeShdwOffsetX ShapeShdwScaleFactor GlowSize
  RotationXAngle`.split(/\s+/);
const ROW_TYPES = `MoveTo LineTo ArcTo EllipticalArcTo RelEllipticalArcTo RelCubBezTo Ellipse InfiniteLine NURBSTo
  SplineStart SplineKnot`.split(/\s+/);
const USE_PATTERN = { value: 254, formula: 'USE("Pattern")' };

const valueArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(0, 1, 2, 3, -1, 0.5, 35, 40, USE_PATTERN) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(1e-300, 1e-9, 1e11, 1e300, NaN, -Infinity, '', 'NURBS(1,2,0,0,1,1,0,1e-300)'),
  },
);

function buildCellsArbitrary(cellNames: string[]) {
  return fc.record(Object.fromEntries(cellNames.map(cellName => [cellName, valueArbitrary])), { requiredKeys: [] });
}

const gradientRows = [0, 1].map(value => buildRow({ GradientStopPosition: value, GradientStopColor: value }));
const rowArbitrary = fc.tuple(fc.constantFrom(...ROW_TYPES), buildCellsArbitrary([...'XYABCDE']));
const shapeArbitrary = fc
  .tuple(buildCellsArbitrary(SHAPE_CELL_NAMES), fc.array(rowArbitrary, { maxLength: 4 }), fc.nat(1))
  .map(([cells, rows, NoFill]) => {
    const gradients = ['FillGradient', 'LineGradient'].map(name => buildSection(name, gradientRows));
    return buildShape({ cells, sections: [buildGeometry(rows, { NoFill }), ...gradients] });
  });

function listNonFiniteKeys(value: unknown) {
  const keys: string[] = [];
  JSON.stringify(value, (key, entry) => {
    if (typeof entry === 'number' && !Number.isFinite(entry)) keys.push(key);
    return entry;
  });
  return keys;
}

it('writes only finite numbers, whatever the cells hold', async () => {
  const pageCellsArbitrary = buildCellsArbitrary(['PageWidth', 'PageScale', 'DrawingScale']);
  const property = fc.asyncProperty(
    shapeArbitrary,
    shapeArbitrary,
    pageCellsArbitrary,
    async (shape, patternShape, cells) => {
      const masters = [buildMaster({ name: 'Pattern', shapes: [patternShape] })];
      const pages = [buildPage({ cells, shapes: [buildShape({ children: [shape] })] })];

      const { displayList } = await renderDocument({ masters, pages });

      expect(listNonFiniteKeys(displayList)).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 400 });
});
