import { decodeCharsetText } from '../../binary/windowsText';
import { createSolidPaint, type DisplayItem } from '../../graphics/displayList';
import { clamp, type Point, type Rect } from '../../graphics/geometry';
import {
  createRotation,
  createTranslation,
  getMeanScale,
  multiplyMatrices,
  transformPoint,
} from '../../graphics/matrix';
import { createRectPath } from '../../graphics/path';
import { layoutTextLine, type TextLineLayout } from '../../text/layoutPlainText';
import type { TextStyle } from '../../text/richText';
import { combineClips, NO_CLIP } from '../clip';
import type { DeviceContext } from './DeviceContext';
import { SYSTEM_FONT } from './gdiObjects';
import { OPAQUE_BACKGROUND_MODE, type GdiState } from './GdiState';

/** The ExtTextOutOptions flags ([MS-EMF] 2.1.11). */
export const TEXT_OPTIONS = {
  opaque: 0x2,
  clipped: 0x4,
  glyphIndexes: 0x10,
  rightToLeft: 0x80,
  noRect: 0x100,
  singleByteCharacters: 0x200,
  verticalAdvances: 0x2000,
};

/** The TextAlignmentMode flags ([MS-WMF] 2.1.2.3). `center` and `baseline` include the bit of the flag before them. */
const ALIGNMENTS = { updatePosition: 0x1, right: 0x2, center: 0x6, bottom: 0x8, baseline: 0x18, rightToLeft: 0x100 };
const MIN_BOLD_WEIGHT = 600;
const RADIANS_PER_ESCAPEMENT_UNIT = Math.PI / 1800;
const MAX_HORIZONTAL_SCALE = 4;

export interface SpacedText {
  text: string;
  /** The distance from each UTF-16 code unit to the next, in logical units. */
  advances?: number[];
}

export interface TextOutput extends SpacedText {
  origin: Point;
  options: number;
  /** The rectangle that `options` can fill or clip to. */
  rect?: Rect;
}

/** `byteAdvances` has an entry for each byte, so the two entries of a double-byte character are added. */
export function decodeSpacedText(bytes: Uint8Array, charset: number, byteAdvances?: number[]): SpacedText {
  const text = decodeCharsetText(bytes, charset);
  if (!byteAdvances || text.length === bytes.length) return { text, advances: byteAdvances };
  let offset = 0;
  const advances = text.split('').map(character => {
    const byteCount = decodeCharsetText(bytes.subarray(offset, offset + 1), charset) === character ? 1 : 2;
    offset += byteCount;
    return byteAdvances.slice(offset - byteCount, offset).reduce((sum, advance) => sum + advance, 0);
  });
  return { text, advances };
}

function getTextStyle({ state, deviceToOutput }: DeviceContext): TextStyle {
  const { font, transform, textColor } = state;
  const { pixelsPerMillimeter } = state.mapping;
  const usesDefaultHeight = font.height === 0 || font === SYSTEM_FONT;
  return {
    family: font.family.replace(/^@/, ''),
    isVertical: font.family.startsWith('@'),
    fontSize: usesDefaultHeight
      ? SYSTEM_FONT.height * Math.abs(deviceToOutput.d)
      : Math.abs(font.height) * Math.hypot(transform.c, transform.d),
    // The glyphs stretch with the picture.
    horizontalScale: Math.abs((deviceToOutput.a * pixelsPerMillimeter.x) / (deviceToOutput.d * pixelsPerMillimeter.y)),
    color: textColor,
    isBold: font.weight >= MIN_BOLD_WEIGHT,
    isItalic: font.isItalic,
    underline: font.isUnderlined ? 'single' : undefined,
    strikethrough: font.isStruckOut ? 'single' : undefined,
  };
}

/** Returns the length in output coordinates of one logical unit along the baseline. */
function getBaselineScale({ font, transform }: GdiState): number {
  const { a, b } = multiplyMatrices(transform, createRotation(font.escapement * RADIANS_PER_ESCAPEMENT_UNIT));
  return Math.hypot(a, b);
}

/** A window that mirrors the coordinates leaves text readable. Only the world transform and the font rotate it. */
function getBaselineAngle({ font, transform, mapping }: GdiState): number {
  const isWorldRotated = mapping.worldTransform.b !== 0 || mapping.worldTransform.a < 0;
  return (isWorldRotated ? Math.atan2(transform.b, transform.a) : 0) - font.escapement * RADIANS_PER_ESCAPEMENT_UNIT;
}

async function layoutText(device: DeviceContext, { text, advances, options }: TextOutput): Promise<TextLineLayout> {
  const { fontLibrary } = device.playback.context;
  const { font, textAlignment } = device.state;
  const baselineScale = getBaselineScale(device.state);
  const outputAdvances = advances?.map(advance => advance * baselineScale);
  let style = getTextStyle(device);

  if (font.height >= 0 || font.width !== 0) {
    const { ascent, descent, width } = await layoutTextLine(fontLibrary, text, style);
    const sizeScale = font.height < 0 ? 1 : style.fontSize / (ascent + descent || style.fontSize);
    // The original font's average width is unknown, so the advances tell how far `font.width` stretches the glyphs.
    const stretchedWidth = font.width === 0 ? undefined : outputAdvances?.reduce((sum, advance) => sum + advance, 0);
    const stretch = stretchedWidth && width > 0 ? stretchedWidth / (width * sizeScale) : 1;
    const horizontalScale = clamp(
      stretch * (style.horizontalScale ?? 1),
      1 / MAX_HORIZONTAL_SCALE,
      MAX_HORIZONTAL_SCALE,
    );
    style = { ...style, fontSize: style.fontSize * sizeScale, horizontalScale };
  }
  const isRightToLeft = (options & TEXT_OPTIONS.rightToLeft) !== 0 || (textAlignment & ALIGNMENTS.rightToLeft) !== 0;
  return layoutTextLine(fontLibrary, text, style, { advances: outputAdvances, isRightToLeft });
}

/** Returns the offset from the text's reference point to the left end of its baseline. */
function getAlignmentOffset(alignment: number, { width, ascent, descent }: TextLineLayout): Point {
  const horizontalOffsets = { [ALIGNMENTS.right]: -width, [ALIGNMENTS.center]: -width / 2 };
  const verticalOffsets = { [ALIGNMENTS.bottom]: -descent, [ALIGNMENTS.baseline]: 0 };
  return {
    x: horizontalOffsets[alignment & ALIGNMENTS.center] ?? 0,
    y: verticalOffsets[alignment & ALIGNMENTS.baseline] ?? ascent,
  };
}

function createBackground(state: GdiState, { width, ascent, descent }: TextLineLayout): DisplayItem[] {
  if (state.backgroundMode !== OPAQUE_BACKGROUND_MODE) return [];
  const path = createRectPath({ x: 0, y: -ascent, width, height: ascent + descent });
  return [{ type: 'path', path, fill: createSolidPaint(state.backgroundColor) }];
}

/** Draws one line of text, as GDI's ExtTextOut does. */
export async function drawText(device: DeviceContext, output: TextOutput): Promise<void> {
  const { state } = device;
  const { rect, options } = output;
  if (rect && options & TEXT_OPTIONS.opaque) {
    device.fillWithBrush(createRectPath(rect), { type: 'brush', color: state.backgroundColor });
  }
  if (output.text === '' || !device.isOutputEnabled || getMeanScale(state.transform) === 0) return;

  const layout = await layoutText(device, output);
  for (const warning of layout.warnings) device.playback.context.addWarning(warning);
  const usesPosition = (state.textAlignment & ALIGNMENTS.updatePosition) !== 0;
  const origin = transformPoint(state.transform, usesPosition ? state.position : output.origin);
  const offset = getAlignmentOffset(state.textAlignment, layout);
  const transform = multiplyMatrices(
    { ...createRotation(getBaselineAngle(state)), e: origin.x, f: origin.y },
    createTranslation(offset.x, offset.y),
  );
  device.addOperation({
    type: 'item',
    item: { type: 'group', transform, items: [...createBackground(state, layout), ...layout.items] },
    mixMode: 'copy',
    clip: combineClips(
      device.getClip(),
      rect && options & TEXT_OPTIONS.clipped ? device.createRectClip(rect) : NO_CLIP,
    ),
  });
  if (usesPosition) {
    const distance = (layout.width + 2 * offset.x) / getBaselineScale(state);
    state.position = { x: state.position.x + distance, y: state.position.y };
  }
}
