import { createAnnotation } from '../../../test/builders/annotations';
import { testFontLibrary } from '../../../test/builders/fontLibrary';
import { getControlPointBounds, getPaintedBounds } from '../graphics/displayBounds';
import type { DisplayItem, PositionedGlyph } from '../graphics/displayList';
import { buildAppearance, getAppearanceBounds } from './appearance';
import { buildArtwork } from './artwork';
import { smoothInk } from './smoothInk';

function listGlyphs(items: DisplayItem[]): PositionedGlyph[] {
  return items.flatMap(item => {
    if (item.type === 'group') return listGlyphs(item.items);
    return item.type === 'glyphRun' ? item.glyphs : [];
  });
}

it('includes the head of a horizontal arrow in its bounds', () => {
  const arrow = createAnnotation('arrow', {
    strokeWidth: 10,
    points: [
      { x: 100, y: 100 },
      { x: 400, y: 100 },
    ],
  });

  expect(getAppearanceBounds(arrow)).toEqual(getPaintedBounds(buildAppearance(arrow)));
});

it('smooths ink between its samples, and ends it on the last one', () => {
  const curves = smoothInk([
    { x: 0, y: 0 },
    { x: 10, y: 6 },
    { x: 20, y: 0 },
  ]);

  expect(getControlPointBounds(curves)?.height).toBeLessThan(6);
  expect(curves[curves.length - 1]).toMatchObject({ x: 20, y: 0 });
});

it.each(['ПРИНЯТО', '承認済み', 'معتمد', 'อนุมัติ', 'स्वीकृत'])(
  'has a glyph for each character of the stamp %s',
  async stampLabel => {
    const { items } = await buildArtwork(createAnnotation('stamp', { stampLabel }), testFontLibrary);

    const glyphIds = listGlyphs(items).map(glyph => glyph.glyphId);
    expect(glyphIds).not.toHaveLength(0);
    expect(glyphIds).not.toContain(0);
  },
);

it.each([
  [true, 'Leak'],
  [false, ''],
])('draws a note with isTextShown %s with the text %j', async (isTextShown, expectedText) => {
  const { items } = await buildArtwork(createAnnotation('note', { text: 'Leak', isTextShown }), testFontLibrary);

  expect(
    listGlyphs(items)
      .map(glyph => glyph.text)
      .join(''),
  ).toBe(expectedText);
});
