import type { Size } from '../../../graphics/geometry';
import { layoutParagraphs, type ColumnLayout } from '../../../text/layout/layoutParagraphs';
import type { Paragraph } from '../../../text/richText';
import type { RenderContext } from '../RenderContext';

const HEIGHT_TOLERANCE_PT = 0.05;
/** How much wider a text can be here than on its author's screen, with hinted glyphs or in another font. */
const WIDTH_FACTORS = [1.02, 1.05, 1.1];

/**
 * A block that ends exactly where a line starts was sized by Visio to fewer lines than these. Its column is then
 * widened a little, if that restores the stored height.
 */
export async function layoutTextBlock(
  paragraphs: readonly Paragraph[],
  textArea: Size,
  canGrow: boolean,
  { fontLibrary, timeSlicer }: RenderContext,
): Promise<ColumnLayout> {
  const isAtBottom = (y: number): boolean => y > 0 && Math.abs(y - textArea.height) < HEIGHT_TOLERANCE_PT;
  const layout = await layoutParagraphs(fontLibrary, paragraphs, { width: textArea.width, canGrow, timeSlicer });
  if (!layout.lines.some(line => isAtBottom(line.y))) return layout;

  for (const factor of WIDTH_FACTORS) {
    const widerLayout = await layoutParagraphs(fontLibrary, paragraphs, { width: textArea.width * factor, timeSlicer });
    if (isAtBottom(widerLayout.height)) return widerLayout;
  }
  return layout;
}
