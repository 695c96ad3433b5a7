// Lays out and renders text, and reduces the result to values that a test can state.
import type { DisplayItem, GlyphRunItem, PositionedGlyph } from '../../src/utils/graphics/displayList';
import { IDENTITY_MATRIX, multiplyMatrices, transformPoint, type Matrix } from '../../src/utils/graphics/matrix';
import { layoutParagraphs } from '../../src/utils/text/layout/layoutParagraphs';
import {
  DEFAULT_PARAGRAPH_STYLE,
  type Paragraph,
  type ParagraphStyle,
  type TextStyle,
} from '../../src/utils/text/richText';
import type { Shape } from '../../src/utils/visio/model/shapeSheet';
import { testFontLibrary } from './fontLibrary';
import {
  buildPage,
  buildRow,
  buildSection,
  buildShape,
  type CellValues,
  type DocumentOptions,
  type ShapeOptions,
} from './shapeSheet';
import { renderDocument, roundValue } from './shapeSheetRendering';

/** Every Latin character is 6 points wide, and a line is 12 points high with its baseline at 9. */
export const MONOSPACED_STYLE: TextStyle = { family: 'Courier New', fontSize: 10, color: 0 };

interface DrawnGlyph extends PositionedGlyph {
  run: GlyphRunItem;
  /** The direction of the baseline, in clockwise degrees. */
  angle: number;
  isMirrored: boolean;
}

/** Returns the glyphs in painting order, with the transforms of their groups applied. */
export function listGlyphs(items: readonly DisplayItem[], transform: Matrix = IDENTITY_MATRIX): DrawnGlyph[] {
  return items.flatMap(item => {
    if (item.type === 'group')
      return listGlyphs(item.items, multiplyMatrices(transform, item.transform ?? IDENTITY_MATRIX));
    if (item.type !== 'glyphRun') return [];
    const angle = roundValue((Math.atan2(transform.b, transform.a) * 180) / Math.PI);
    const isMirrored = transform.a * transform.d < transform.b * transform.c;
    return item.glyphs.map(glyph => {
      const { x, y } = transformPoint(transform, glyph);
      return { ...glyph, x: roundValue(x), y: roundValue(y), run: item, angle, isMirrored };
    });
  });
}

export function joinGlyphTexts(glyphs: readonly PositionedGlyph[]) {
  return glyphs.map(glyph => glyph.text).join('');
}

export function buildParagraph(
  text: string,
  style: Partial<ParagraphStyle> = {},
  textStyle: Partial<TextStyle> = {},
): Paragraph {
  return {
    spans: [{ text, style: { ...MONOSPACED_STYLE, ...textStyle } }],
    style: { ...DEFAULT_PARAGRAPH_STYLE, ...style },
  };
}

/** The column is 10 monospaced characters wide by default. */
export async function layoutColumn(paragraphs: Paragraph[], width: number = 60) {
  const layout = await layoutParagraphs(testFontLibrary, paragraphs, { width });
  const lineTexts = layout.lines.map(line => joinGlyphTexts(listGlyphs(line.items)));
  return { ...layout, ...describeGlyphs(layout.items), lineTexts };
}

interface TextShapeOptions extends ShapeOptions {
  character?: CellValues;
  paragraph?: CellValues;
}

/** A shape of 144 by 72 points in the top-left corner of the default page, with monospaced text at its top left. */
export function buildTextShape({ cells, character, paragraph, sections = [], ...options }: TextShapeOptions): Shape {
  return buildShape({
    cells: { PinX: 1, PinY: 9.5, Width: 2, Height: 1, VerticalAlign: 0, ...cells },
    sections: [
      buildSection('Character', [buildRow({ Font: 'Courier New', Size: 10 / 72, ...character })]),
      buildSection('Paragraph', [buildRow({ HorzAlign: 0, ...paragraph })]),
      ...sections,
    ],
    ...options,
  });
}

export async function renderTextDocument(documentOptions: DocumentOptions) {
  const drawing = await renderDocument(documentOptions);
  return { ...drawing, ...describeGlyphs(drawing.displayList.items) };
}

export function renderTextShape(options: TextShapeOptions, pageCells?: CellValues) {
  return renderTextDocument({ pages: [buildPage({ shapes: [buildTextShape(options)], cells: pageCells })] });
}

function describeGlyphs(items: readonly DisplayItem[]) {
  const glyphs = listGlyphs(items);
  return {
    glyphs,
    text: joinGlyphTexts(glyphs),
    findGlyph: (text: string) => glyphs.find(glyph => glyph.text === text),
  };
}
