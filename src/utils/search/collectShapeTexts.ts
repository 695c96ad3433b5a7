import type { DisplayItem, DisplayList, GlyphRunItem, GroupItem } from '../graphics/displayList';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../graphics/matrix';
import type { PageTextRun } from '../graphics/PageTextRun';
import { visitDisplayItems } from '../graphics/visitDisplayItems';
import type { TimeSlicer } from '../tasks/TimeSlicer';

/** The box of a line, in font sizes. Fonts declare taller ones, which would overlap the neighboring lines. */
const ASCENT = 0.8;
const DESCENT = 0.2;
/** Keeps the stored texts small. */
const OFFSET_PRECISION = 1000;

/** Where the characters of one shape are drawn. It is plain JSON, so it can be stored and used without the engine. */
export interface ShapeText {
  /** The shape's id, then those of the groups around it, from the inside out. */
  shapeIds: number[];
  runs: PageTextRun[];
}

interface GroupState {
  groupToPage: Matrix;
  shapeText: ShapeText;
}

/** Returns the texts of the foreground page's shapes, in painting order. */
export async function collectShapeTexts({ items }: DisplayList, timeSlicer: TimeSlicer): Promise<ShapeText[]> {
  const shapeTexts: ShapeText[] = [];
  const stack: GroupState[] = [{ groupToPage: IDENTITY_MATRIX, shapeText: { shapeIds: [], runs: [] } }];
  const skipItem = (): void => undefined;
  let previousBaselineY: number | undefined;

  function enterGroup({ transform, shapeId }: GroupItem): void {
    const { groupToPage, shapeText } = stack[stack.length - 1];
    stack.push({
      groupToPage: transform ? multiplyMatrices(groupToPage, transform) : groupToPage,
      shapeText: shapeId === undefined ? shapeText : { shapeIds: [shapeId].concat(shapeText.shapeIds), runs: [] },
    });
  }

  function visitGlyphRun(item: GlyphRunItem): void {
    const { groupToPage, shapeText } = stack[stack.length - 1];
    const { runs } = shapeText;
    const run = createTextRun(item, groupToPage);
    if (!run) return;
    if (runs.length === 0) shapeTexts.push(shapeText);
    else runs[runs.length - 1].endsLine = item.glyphs[0].y !== previousBaselineY;
    runs.push(run);
    previousBaselineY = item.glyphs[0].y;
  }

  await visitDisplayItems(
    removeBackgroundPages(items),
    {
      enterGroup,
      leaveGroup: () => stack.pop(),
      visitGlyphRun,
      visitPath: skipItem,
      visitImage: skipItem,
      visitSharedItems: skipItem,
    },
    timeSlicer,
  );
  return shapeTexts;
}

/** Their shapes reuse the foreground's ids. Each page is a group without a shape id, and the foreground is last. */
function removeBackgroundPages(items: DisplayItem[]): DisplayItem[] {
  const lastGroup = items.filter(item => item.type === 'group').pop();
  if (!lastGroup || lastGroup.shapeId !== undefined) return items;
  return [{ ...lastGroup, items: removeBackgroundPages(lastGroup.items) }];
}

/** Returns undefined for a run without width. */
function createTextRun(item: GlyphRunItem, runToPage: Matrix): PageTextRun | undefined {
  const { glyphs, font, fontSize, horizontalScale = 1 } = item;
  if (glyphs.length === 0) return undefined;
  const origin = glyphs[0];
  const lastGlyph = glyphs[glyphs.length - 1];
  const lastAdvanceEm = font.getAdvanceWidth(lastGlyph.glyphId) / font.metrics.unitsPerEm;
  const width = lastGlyph.x + lastAdvanceEm * fontSize * horizontalScale - origin.x;
  if (width <= 0) return undefined;

  let text = '';
  const characterOffsets: number[] = [];
  for (const glyph of glyphs) {
    text += glyph.text;
    const offset = Math.round(((glyph.x - origin.x) / width) * OFFSET_PRECISION) / OFFSET_PRECISION;
    while (characterOffsets.length < text.length) characterOffsets.push(offset);
  }
  characterOffsets.push(1);
  const boxToRun = {
    a: width,
    b: 0,
    c: 0,
    d: -(ASCENT + DESCENT) * fontSize,
    e: origin.x,
    f: origin.y + DESCENT * fontSize,
  };
  return { text, endsLine: true, boxToPage: multiplyMatrices(runToPage, boxToRun), characterOffsets };
}
