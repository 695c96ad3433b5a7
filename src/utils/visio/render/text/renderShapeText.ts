import { WHITE, type Color } from '../../../graphics/color';
import { createSolidPaint, type DisplayItem } from '../../../graphics/displayList';
import { uniteRects } from '../../../graphics/geometry';
import { createTranslation, multiplyMatrices, type Matrix } from '../../../graphics/matrix';
import { createRectPath } from '../../../graphics/path';
import type { TextLine } from '../../../text/richText';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { readCellPaint } from '../cellPaint';
import type { RenderContext } from '../RenderContext';
import { layoutTextBlock } from './layoutTextBlock';
import { readParagraphs } from './readParagraphs';
import { getTextRuns } from './shapeText';
import { isSizedToText, readTextBlock } from './textBlock';

/** The share of the free height that lies above the text, by the value of the `VerticalAlign` cell. */
const VERTICAL_ALIGNMENT_FACTORS: readonly number[] = [0, 0.5, 1];

const NO_COLOR: Color = -1;

/** Draws the shape's text and its background, in page coordinates. */
export async function renderShapeText(
  shape: ResolvedShape,
  shapeToPage: Matrix,
  context: RenderContext,
  layerColor: Color | undefined,
  isFlippedY: boolean,
): Promise<DisplayItem[]> {
  if (shape.getBoolean('HideText')) return [];
  const runs = getTextRuns(shape, context.page);
  for (const run of runs) context.characterCounter.add(run.text.length);
  if (runs.every(run => run.text.trim() === '')) return [];
  const { blockToPage, textArea, isVertical } = readTextBlock(shape, shapeToPage, isFlippedY);
  const paragraphs = readParagraphs(shape, runs, { color: layerColor, isVertical }, context.characterCounter);
  const layout = await layoutTextBlock(paragraphs, textArea, !isVertical && isSizedToText(shape), context);
  for (const warning of layout.warnings) context.addWarning({ ...warning, shapeId: shape.id });
  const alignmentFactor = VERTICAL_ALIGNMENT_FACTORS[shape.getNumber('VerticalAlign', 1)] ?? 0.5;
  const top = textArea.y + (textArea.height - layout.height) * alignmentFactor;
  const left = textArea.x + (textArea.width - layout.columnWidth) / 2;
  const transform = multiplyMatrices(blockToPage, createTranslation(left, top));
  return [{ type: 'group', transform, items: renderBackground(shape, layout.lines, layerColor).concat(layout.items) }];
}

/** On a colored layer, the background is white like every other fill. */
function renderBackground(shape: ResolvedShape, lines: readonly TextLine[], layerColor?: Color): DisplayItem[] {
  const { color, opacity } = readCellPaint(shape, 'TextBkgnd', NO_COLOR);
  if (color === NO_COLOR) return [];
  const path = createRectPath(uniteRects(lines));
  return [{ type: 'path', path, fill: createSolidPaint(layerColor === undefined ? color : WHITE, opacity) }];
}
