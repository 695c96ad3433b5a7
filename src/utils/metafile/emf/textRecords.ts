import { latin1toString } from '@exodus/bytes/single-byte.js';
import { ByteReader } from '../../binary/ByteReader';
import { decodeUtf16Text } from '../../binary/windowsText';
import type { DeviceContext } from '../gdi/DeviceContext';
import { decodeSpacedText, drawText, TEXT_OPTIONS, type TextOutput } from '../gdi/drawText';
import type { RecordHandlers } from '../Playback';
import { readArray, readCornerRect, readPoint32 } from '../readValues';
import { BOUNDS_BYTES, EMF_RECORDS } from './emfRecordTypes';

type TextEncoding = 'charset' | 'utf16';

/** The graphics mode and its two scale factors. */
const GRAPHICS_MODE_BYTES = 12;
/** These fonts start with the standard Macintosh glyph order, in which printable ASCII begins at index 3. */
const STANDARD_GLYPH_ORDER_FAMILIES = /^(arial|times new roman|courier new|segoe ui|tahoma|verdana)/i;
const ASCII_CODE_MINUS_GLYPH_INDEX = 29;

/** The indexes refer to the original font, which is not available, so only a known glyph order gives the text. */
function decodeGlyphIndexes(bytes: Uint8Array, device: DeviceContext): string {
  const { family } = device.state.font;
  const characters = readArray(new ByteReader(bytes), bytes.length / 2, reader =>
    String.fromCharCode(reader.readUint16() + ASCII_CODE_MINUS_GLYPH_INDEX),
  ).join('');
  const text = STANDARD_GLYPH_ORDER_FAMILIES.test(family) ? characters.replace(/[^ -~]/g, ' ') : '';
  if (text !== characters) device.warnOfOmission(`text stored as glyph indexes of ${family}`);
  return text;
}

/** Reads an EmrText object ([MS-EMF] 2.2.5). */
function readTextOutput(reader: ByteReader, device: DeviceContext, encoding: TextEncoding): TextOutput {
  const origin = readPoint32(reader);
  const [characterCount, textOffset, options] = readArray(reader, 3, () => reader.readUint32());
  const rect = options & TEXT_OPTIONS.noRect ? undefined : readCornerRect(reader);
  const advancesOffset = reader.readUint32();

  const bufferReader = new ByteReader(reader.bytes);
  const bytes = bufferReader.seek(textOffset).readBytes(characterCount * (encoding === 'utf16' ? 2 : 1));
  const readAdvance = (): number =>
    options & TEXT_OPTIONS.verticalAdvances ? readPoint32(bufferReader).x : bufferReader.readInt32();
  const advances =
    advancesOffset === 0 ? undefined : readArray(bufferReader.seek(advancesOffset), characterCount, readAdvance);

  if (encoding === 'charset')
    return { origin, options, rect, ...decodeSpacedText(bytes, device.state.font.charset, advances) };
  const text = options & TEXT_OPTIONS.glyphIndexes ? decodeGlyphIndexes(bytes, device) : decodeUtf16Text(bytes);
  return { origin, options, rect, advances, text };
}

async function drawTextList(reader: ByteReader, device: DeviceContext, encoding: TextEncoding): Promise<void> {
  const outputCount = reader.skip(BOUNDS_BYTES + GRAPHICS_MODE_BYTES).readUint32();
  const outputs = readArray(reader, outputCount, () => readTextOutput(reader, device, encoding));
  for (const output of outputs) await drawText(device, output);
}

function drawSmallText(reader: ByteReader, device: DeviceContext): Promise<void> {
  const origin = readPoint32(reader);
  const characterCount = reader.readUint32();
  const options = reader.readUint32();
  reader.skip(GRAPHICS_MODE_BYTES);
  const rect = options & TEXT_OPTIONS.noRect ? undefined : readCornerRect(reader);
  const text =
    options & TEXT_OPTIONS.singleByteCharacters
      ? latin1toString(reader.readBytes(characterCount))
      : decodeUtf16Text(reader.readBytes(2 * characterCount));
  return drawText(device, { origin, options, rect, text });
}

export const TEXT_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [EMF_RECORDS.extTextOutA]: (reader, device) =>
    drawText(device, readTextOutput(reader.skip(BOUNDS_BYTES + GRAPHICS_MODE_BYTES), device, 'charset')),
  [EMF_RECORDS.extTextOutW]: (reader, device) =>
    drawText(device, readTextOutput(reader.skip(BOUNDS_BYTES + GRAPHICS_MODE_BYTES), device, 'utf16')),
  [EMF_RECORDS.polyTextOutA]: (reader, device) => drawTextList(reader, device, 'charset'),
  [EMF_RECORDS.polyTextOutW]: (reader, device) => drawTextList(reader, device, 'utf16'),
  [EMF_RECORDS.smallTextOut]: drawSmallText,
};
