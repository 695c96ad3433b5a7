import type { DisplayItem, GroupItem } from '../graphics/displayList';
import { createTranslation } from '../graphics/matrix';
import type { FontLibrary } from '../text/FontLibrary';
import type { TextLayout, TextStyle } from '../text/richText';

const FONT_FAMILY = 'Inter';

/** Wraps `text` at `maxWidth`, in the app's typeface or the bundled font for its script. */
export async function layoutAnnotationText(
  fontLibrary: FontLibrary,
  text: string,
  style: Omit<TextStyle, 'family'>,
  maxWidth: number,
): Promise<TextLayout> {
  const { layoutTextParagraphs } = await import('../text/layoutPlainText');
  return layoutTextParagraphs(fontLibrary, text.trim(), { ...style, family: FONT_FAMILY }, { width: maxWidth });
}

export function positionItems(items: DisplayItem[], x: number, y: number): GroupItem {
  return { type: 'group', transform: createTranslation(x, y), items };
}
