import { computePageLayout, getPaperSize, hasPrintableArea } from './pageLayout';

const WIDE_DRAWING = { width: 200, height: 100 };
const LETTER = { paper: 'letter', orientation: 'auto', marginMm: 0 };

it('keeps the size of the drawing under "fit", whatever the orientation', () => {
  const layout = computePageLayout(WIDE_DRAWING, { paper: 'fit', orientation: 'portrait', marginMm: 0 });

  expect(layout).toEqual({ paperSize: WIDE_DRAWING, scale: 1, offsetX: 0, offsetY: 0 });
});

it.each([
  ['a4', 595.28, 841.89],
  ['a3', 841.89, 1190.55],
  ['letter', 612, 792],
  ['tabloid', 792, 1224],
])('knows the size of %s', (paper, width, height) => {
  const paperSize = getPaperSize(WIDE_DRAWING, { paper, orientation: 'portrait', marginMm: 0 });

  expect(paperSize).toEqual({ width: expect.closeTo(width), height: expect.closeTo(height) });
});

it('picks landscape for a drawing that is wider than tall', () => {
  expect(getPaperSize(WIDE_DRAWING, LETTER)).toEqual({ width: 792, height: 612 });
});

it('picks portrait for a square drawing', () => {
  expect(getPaperSize({ width: 100, height: 100 }, LETTER)).toEqual({ width: 612, height: 792 });
});

it('scales the drawing to the margins and centers it', () => {
  const layout = computePageLayout(WIDE_DRAWING, { ...LETTER, marginMm: 25.4 });

  expect(layout).toMatchObject({
    scale: expect.closeTo(3.24),
    offsetX: expect.closeTo(72),
    offsetY: expect.closeTo(144),
  });
});

it.each([
  [17, true],
  [18, false],
])('with a margin of %d mm on a page 35 mm high, hasPrintableArea is %s', (marginMm, expected) => {
  expect(hasPrintableArea(WIDE_DRAWING, { ...LETTER, paper: 'fit', marginMm })).toBe(expected);
});

it('refuses a layout without a printable area', () => {
  expect(() => computePageLayout(WIDE_DRAWING, { ...LETTER, paper: 'fit', marginMm: 18 })).toThrow('marginMm 18');
});
