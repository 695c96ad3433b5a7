import fc from 'fast-check';
import { buildVsdx } from '../builders/vsdx/buildVsdx';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import { fuzzEngine } from './fuzzEngine';
import { EXTREME_CELL_VALUES } from './mutations';

const GRAPHICS_CELL_NAMES = `Width Height PinX Angle FlipX Rounding LineWeight LinePattern LineCap CompoundType BeginArrow
  EndArrow EndArrowSize FillPattern FillGradientEnabled FillGradientDir FillGradientAngle LineGradientEnabled
  UseGroupGradient ShdwPattern ShapeShdwType ShapeShdwBlur ShapeShdwOffsetX ShapeShdwScaleFactor GlowSize
  RotationXAngle`;
const TEXT_BLOCK_CELL_NAMES = `Width TxtWidth TxtHeight TxtAngle LeftMargin VerticalAlign TextBkgnd TextDirection
  DefaultTabStop ShdwPattern RotationXAngle`;
const CHARACTER_CELL_NAMES = 'Font Size Style Case Pos FontScale Letterspace Color ColorTrans Strikethru LangID';
const PARAGRAPH_CELL_NAMES = 'IndFirst IndLeft SpLine SpBefore HorzAlign Bullet BulletStr BulletFontSize Flags';
const ROW_TYPES = `MoveTo LineTo ArcTo EllipticalArcTo RelEllipticalArcTo RelCubBezTo Ellipse InfiniteLine NURBSTo
  PolylineTo SplineStart SplineKnot`.split(/\s+/);

const cellValue = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(0, 1, 2, 3, -1, 0.5, 13, 35, 40, { value: 254, formula: 'USE("Pattern")' }) },
  fc.constantFrom(...EXTREME_CELL_VALUES),
);

function generateCells(cellNames: string) {
  return fc.record(Object.fromEntries(cellNames.split(/\s+/).map(name => [name, cellValue])), { requiredKeys: [] });
}

function generateSection(name: string, cellNames: string) {
  const rows = fc.array(fc.record({ cells: generateCells(cellNames) }), { minLength: 1, maxLength: 3 });
  return fc.record({ name: fc.constant(name), rows });
}

const pageCells = generateCells('PageWidth PageScale DrawingScale');

describe('the engine gives a result or a typed error', () => {
  it('for any values in the cells of geometry, lines, fills and effects', async () => {
    const row = fc.record({ type: fc.constantFrom(...ROW_TYPES), cells: generateCells('X Y A B C D E') });
    const sections = fc.tuple(
      fc.record({
        name: fc.constant('Geometry'),
        cells: generateCells('NoFill'),
        rows: fc.array(row, { maxLength: 4 }),
      }),
      generateSection('FillGradient', 'GradientStopPosition GradientStopColor GradientStopColorTrans'),
      generateSection('LineGradient', 'GradientStopPosition GradientStopColor'),
    );
    const shapes = fc.tuple(fc.record({ cells: generateCells(GRAPHICS_CELL_NAMES), sections }));
    const patternMaster = fc.record({ patternFlags: fc.noBias(fc.nat(0x7fff)), shapes });

    await fuzzEngine('vsdx', fc.tuple(pageCells, shapes, patternMaster), ([cells, children, master]) =>
      buildVsdx({ masters: [{ id: 1, name: 'Pattern', ...master }], pages: [{ cells, shapes: [{ children }] }] }),
    );
  });

  it('for any values in the cells of text', async () => {
    const sections = fc.tuple(
      generateSection('Character', CHARACTER_CELL_NAMES),
      generateSection('Paragraph', PARAGRAPH_CELL_NAMES),
      generateSection('Tabs', 'Position1 Alignment1'),
    );
    const text = fc.string({ unit: fc.constantFrom(...'Aa1. -\t\n\u2028\u0301\u200d\u202eשעبลि図😀') });
    const label = fc.record({ cells: generateCells(TEXT_BLOCK_CELL_NAMES), sections, text });

    await fuzzEngine('vsdx', fc.tuple(pageCells, label), ([cells, shape]) =>
      buildVsdx({ pages: [{ cells, shapes: [createRectangle(shape)] }] }),
    );
  });

  it('for any value and format of shape data', async () => {
    const unit = fc.constantFrom('MM', 'F_I', 'DEG', 'DATE', 'ED', 'CY', 'PER', 'BOOL', 'STR', 'constructor');
    const formatUnit = fc.constantFrom(...'0#.,/ ue%;"\\[]@', 'MMMM', 'ddd', 'h:mm', '{{', '}}', 'esc(13)', '{<20>}');
    const row = fc.record({
      Value: fc.record({ value: fc.constantFrom(...EXTREME_CELL_VALUES), unit }),
      Format: fc.string({ unit: formatUnit, maxLength: 5 }),
      Type: fc.nat(7),
      LangID: cellValue,
    });

    await fuzzEngine('vsdx', row, Field => buildVsdx({ pages: [{ shapes: [createRectangle({ data: { Field } })] }] }));
  });
});
