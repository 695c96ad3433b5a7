// The input and the output of text layout. Lengths are in points.
import type { Color } from '../graphics/color';
import type { DisplayItem } from '../graphics/displayList';
import type { Rect, Size } from '../graphics/geometry';
import type { RenderWarning } from '../graphics/RenderWarning';

/** Ends a line without ending its paragraph. */
export const LINE_SEPARATOR = '\u2028';

export interface FontRequest {
  /** The name that the document uses, such as `Calibri`. */
  family: string;
  isBold?: boolean;
  isItalic?: boolean;
}

export type DecorationStyle = 'single' | 'double';

export interface TextStyle extends FontRequest {
  fontSize: number;
  color: Color;
  opacity?: number;
  underline?: DecorationStyle;
  strikethrough?: DecorationStyle;
  overline?: DecorationStyle;
  letterSpacing?: number;
  horizontalScale?: number;
  /** Scales the glyphs but not the line height, as small capitals need. */
  glyphScale?: number;
  position?: 'superscript' | 'subscript';
  /** Turns East Asian glyphs counterclockwise, so that they are upright once the caller turns the line clockwise. */
  isVertical?: boolean;
}

export interface TextSpan {
  text: string;
  style: TextStyle;
}

/** `justify` leaves the last line of a paragraph at its natural width, and `distribute` stretches it too. */
export type TextAlignment = 'left' | 'center' | 'right' | 'justify' | 'distribute';

export interface TabStop {
  position: number;
  alignment: 'left' | 'center' | 'right' | 'decimal' | 'comma';
}

export interface ParagraphStyle {
  alignment: TextAlignment;
  /** `auto` takes the direction of the first letter. */
  direction: 'ltr' | 'rtl' | 'auto';
  /** On the side where lines begin, which is the right in a right-to-left paragraph. */
  startIndent: number;
  endIndent: number;
  /** Added to `startIndent` on the first line. */
  firstLineIndent: number;
  /** Applies only between paragraphs, as does `spaceAfter`. */
  spaceBefore: number;
  spaceAfter: number;
  /** A `relative` value is a multiple of the largest font size on the line. */
  lineSpacing: { type: 'relative' | 'absolute'; value: number };
  /** In ascending order. */
  tabStops: readonly TabStop[];
  /** The distance between the tab stops that follow `tabStops`. */
  defaultTabInterval: number;
  /** Begins the first line, whose text follows at least `minimumWidth` after the start of the bullet. */
  bullet?: TextSpan & { minimumWidth: number };
}

export const DEFAULT_PARAGRAPH_STYLE: ParagraphStyle = {
  alignment: 'left',
  direction: 'auto',
  startIndent: 0,
  endIndent: 0,
  firstLineIndent: 0,
  spaceBefore: 0,
  spaceAfter: 0,
  lineSpacing: { type: 'relative', value: 1.2 },
  tabStops: [],
  defaultTabInterval: 36,
};

export interface Paragraph {
  /** At least one. The style of the last span counts for the height of the last line, even if it has no text. */
  spans: TextSpan[];
  style: ParagraphStyle;
}

export interface TextLine extends Rect {
  /** The y coordinate of the baseline. */
  baseline: number;
  items: DisplayItem[];
}

/** `width` is that of the widest line. */
export interface TextLayout extends Size {
  /** The items of all lines. */
  items: DisplayItem[];
  lines: TextLine[];
  warnings: RenderWarning[];
}
