import { POINTS_PER_INCH } from '../../../graphics/units';
import { getNextDefaultTabStop } from '../../../text/layout/tabStops';
import type { ParagraphStyle, TabStop, TextAlignment, TextStyle } from '../../../text/richText';
import type { ResolvedCells, ResolvedShape } from '../../inheritance/ResolvedShape';
import { findFontFamily, getRelativeSize } from './characterFormat';
import type { TextRun } from './shapeText';
import { getLengthPt } from './textBlock';

/** By the value of the `HorzAlign` cell. */
const ALIGNMENTS: readonly TextAlignment[] = ['left', 'center', 'right', 'justify', 'distribute'];

/** By the value of a tab stop's `Alignment` cell. */
const TAB_ALIGNMENTS: readonly TabStop['alignment'][] = ['left', 'center', 'right', 'decimal', 'comma'];

/** By the value of the `Bullet` cell minus 1: disc, circle, square, check box, four diamonds, arrow and check mark. */
const BUILT_IN_BULLETS: readonly { family: string; text: string }[] = [
  { family: 'Symbol', text: '\u00b7' },
  { family: 'Courier New', text: 'o' },
  { family: 'Wingdings', text: '\u00a7' },
  { family: 'Wingdings', text: 'q' },
  { family: 'Wingdings', text: 'v' },
  { family: 'Wingdings', text: '\u00d8' },
  { family: 'Wingdings', text: '\u00fc' },
];

const RIGHT_TO_LEFT_FLAG = 1;
const DEFAULT_LINE_SPACING = -1.2;
const DEFAULT_TAB_INTERVAL_IN = 0.5;

/** `firstStyle` is the style of the paragraph's first character, which its bullet takes. */
export function readParagraphStyle(
  shape: ResolvedShape,
  rowIndexes: TextRun['rowIndexes'],
  firstStyle: TextStyle,
  hasTab: boolean,
): ParagraphStyle {
  const row = shape.getTextRow('Paragraph', rowIndexes.paragraph);
  // A negative indent reaches into the margin, but not past the edge of the text block.
  const minimumIndent = Math.min(0, -getLengthPt(shape, 'LeftMargin'));
  const startIndent = Math.max(minimumIndent, getLengthPt(row, 'IndLeft'));
  const style: ParagraphStyle = {
    alignment: ALIGNMENTS[row.getNumber('HorzAlign', 1)] ?? 'center',
    direction: row.getNumber('Flags', 0) & RIGHT_TO_LEFT_FLAG ? 'rtl' : 'ltr',
    startIndent,
    endIndent: Math.max(Math.min(0, -getLengthPt(shape, 'RightMargin')), getLengthPt(row, 'IndRight')),
    firstLineIndent: Math.max(minimumIndent - startIndent, getLengthPt(row, 'IndFirst')),
    spaceBefore: getLengthPt(row, 'SpBefore'),
    spaceAfter: getLengthPt(row, 'SpAfter'),
    lineSpacing: getLineSpacing(row.getNumber('SpLine', DEFAULT_LINE_SPACING)),
    tabStops: hasTab ? readTabStops(shape.getTextRow('Tabs', rowIndexes.tabs)) : [],
    defaultTabInterval: shape.getNumber('DefaultTabStop', DEFAULT_TAB_INTERVAL_IN) * POINTS_PER_INCH,
  };
  if (row.getBoolean('Bullet')) style.bullet = readBullet(row, style, firstStyle);
  return style;
}

function getLineSpacing(cellValue: number): ParagraphStyle['lineSpacing'] {
  if (cellValue > 0) return { type: 'absolute', value: cellValue * POINTS_PER_INCH };
  return { type: 'relative', value: -cellValue || 1 };
}

function readTabStops(row: ResolvedCells): TabStop[] {
  const tabStops: TabStop[] = [];
  // Visio numbers the stops from 0, and other programs from 1.
  for (let stopNumber = row.getCell('Position0') ? 0 : 1; row.getCell(`Position${stopNumber}`); stopNumber++) {
    tabStops.push({
      position: getLengthPt(row, `Position${stopNumber}`),
      alignment: TAB_ALIGNMENTS[row.getNumber(`Alignment${stopNumber}`, 0)] ?? 'left',
    });
  }
  return tabStops.sort((first, second) => first.position - second.position);
}

function readBullet(
  row: ResolvedCells,
  paragraphStyle: ParagraphStyle,
  textStyle: TextStyle,
): ParagraphStyle['bullet'] {
  const customText = row.getString('BulletStr');
  const builtInBullet = BUILT_IN_BULLETS[row.getNumber('Bullet', 1) - 1] ?? BUILT_IN_BULLETS[0];
  const { family, isBold, isItalic, fontSize, color, opacity, horizontalScale } = textStyle;
  const font = customText ? { family, isBold, isItalic } : { family: builtInBullet.family };
  return {
    text: customText || builtInBullet.text,
    style: {
      ...font,
      family: findFontFamily(row, 'BulletFont') ?? font.family,
      fontSize: getRelativeSize(row, 'BulletFontSize', fontSize),
      color,
      opacity,
      horizontalScale,
    },
    minimumWidth: getBulletWidth(getLengthPt(row, 'TextPosAfterBullet'), paragraphStyle),
  };
}

/** The text starts at `textPosition` if that is past the bullet's start, or else at the next indent or default tab. */
function getBulletWidth(textPosition: number, style: ParagraphStyle): number {
  const { startIndent, firstLineIndent, defaultTabInterval } = style;
  const bulletPosition = Math.max(0, startIndent + firstLineIndent);
  if (textPosition > bulletPosition) return textPosition - bulletPosition;
  const tabWidth = getNextDefaultTabStop(bulletPosition, defaultTabInterval) - bulletPosition;
  return firstLineIndent < 0 ? Math.min(-firstLineIndent, tabWidth || Infinity) : tabWidth;
}
