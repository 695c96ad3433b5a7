import fc from 'fast-check';
import { encodeFloat32s, encodeInt16s, encodeInt32s } from '../builders/pictures/littleEndian';
import { encodeFloat64s } from '../builders/vsd/encodeStreams';

const EXTREME_FLOATS = [0, -1, 0.5, 1e-300, 1e-30, 1e-9, 1e5, 1e11, 1e30, 1e300, NaN, -Infinity];
const EXTREME_INTEGERS = [0, 1, 2, -1, 254, 0x7fff, -0x8000, 0x7fffffff];

export const EXTREME_CELL_VALUES = [
  ...EXTREME_FLOATS,
  ...EXTREME_INTEGERS,
  ...['', ' ', 'Themed', 'Inh', '#', 'constructor', '__proto__', 'length', '&#xd800;&#0;'],
  ...['NURBS(1,2,0,0,1,1,0,1e-300)', 'POLYLINE(0,0,1e300)', 'USE("")'],
];

const EXTREME_BYTES = [
  ...EXTREME_INTEGERS.flatMap(value => [encodeInt16s(value), encodeInt32s(value)]),
  ...EXTREME_FLOATS.flatMap(value => [encodeFloat32s(value), encodeFloat64s(value)]),
];

/** Matches attribute values and text. */
const XML_VALUE_PATTERN = /(?<==")[^"]*(?=")|(?<=>)[^<]+/g;
const XML_TAG_PATTERN = /<[^>]+>/g;

function generateIndex(length: number) {
  return fc.noBias(fc.nat(length - 1));
}

function generateEdits<Edit>(edit: fc.Arbitrary<Edit>) {
  return fc.noBias(fc.array(edit, { minLength: 1, maxLength: 8 }));
}

/** One input in twenty is truncated. */
function generateKeptLength(length: number) {
  return fc.noBias(fc.oneof({ weight: 19, arbitrary: fc.constant(Infinity) }, generateIndex(length)));
}

/** Generates copies of `original` in which bytes are random, or hold an extreme number. */
export function mutateBytes(original: Uint8Array) {
  const replacement = fc.oneof(fc.uint8Array({ minLength: 1, maxLength: 1 }), fc.constantFrom(...EXTREME_BYTES));
  return fc
    .tuple(generateEdits(fc.tuple(generateIndex(original.length), replacement)), generateKeptLength(original.length))
    .map(([edits, keptLength]) => {
      const bytes = new Uint8Array(original);
      for (const [offset, newBytes] of edits) bytes.set(newBytes.subarray(0, bytes.length - offset), offset);
      return bytes.subarray(0, keptLength);
    });
}

/** Generates copies of `original` in which values are extreme or exchanged, and tags are missing or exchanged. */
export function mutateXml(original: string) {
  function generateReplacement(pattern: RegExp, otherTexts: string[]) {
    const matches = [...original.matchAll(pattern)];
    const text = fc.oneof(fc.constantFrom(...otherTexts), fc.constantFrom(...matches.map(match => match[0])));
    return fc.record({ match: fc.constantFrom(...matches), text });
  }
  const edit = fc.oneof(
    { weight: 9, arbitrary: generateReplacement(XML_VALUE_PATTERN, EXTREME_CELL_VALUES.map(String)) },
    generateReplacement(XML_TAG_PATTERN, ['']),
  );
  return fc.tuple(generateEdits(edit), generateKeptLength(original.length)).map(([edits, keptLength]) => {
    let xml = original;
    for (const { match, text } of [...edits].sort((a, b) => b.match.index - a.match.index)) {
      xml = xml.slice(0, match.index) + text + xml.slice(match.index + match[0].length);
    }
    return xml.slice(0, keptLength);
  });
}
