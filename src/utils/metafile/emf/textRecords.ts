import { latin1toString } from '@exodus/bytes/single-byte.js';
import { ByteReader } from '../../binary/ByteReader';
import { decodeUtf16Text } from '../../binary/windowsText';
import type { DeviceContext } from '../gdi/DeviceContext';
import { decodeSpacedText, drawText, TEXT_OPTIONS, type SpacedText, type TextOutput } from '../gdi/drawText';
import type { RecordHandlers } from '../Playback';
import { readArray, readCornerRect, readPoint32 } from '../readValues';
import { BOUNDS_BYTES, EMF_RECORDS } from './emfRecordTypes';
import { findGlyphCharacter } from './findGlyphCharacter';

type TextEncoding = 'charset' | 'utf16';

/** The graphics mode and its two scale factors. */
const GRAPHICS_MODE_BYTES = 12;
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\ufe81-\ufefc]/;

function decodeGlyphIndexes(bytes: Uint8Array, advances: number[] | undefined, device: DeviceContext): SpacedText {
  const { family } = device.state.font;
  const characters = readArray(new ByteReader(bytes), bytes.length / 2, reader =>
    findGlyphCharacter(family, reader.readUint16()),
  );
  if (characters.includes(undefined)) device.warnOfOmission(`text stored as glyph indexes of ${family}`);
  const text = characters.map(character => character ?? ' ').join('');
  // Glyphs are stored from left to right, and text layout expects reading order.
  if (!RIGHT_TO_LEFT_LETTER.test(text)) return { text, advances };
  return { text: text.split('').reverse().join(''), advances: advances?.reverse() };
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
  if (options & TEXT_OPTIONS.glyphIndexes)
    return { origin, options, rect, ...decodeGlyphIndexes(bytes, advances, device) };
  return { origin, options, rect, advances, text: decodeUtf16Text(bytes) };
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
