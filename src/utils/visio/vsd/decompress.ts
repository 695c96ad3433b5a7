import { enforceLimit } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';

// LZSS: each flag byte announces a group of eight items, which are literal bytes or matches in the last 4096 bytes.

const WINDOW_MASK = 4096 - 1;
const MIN_MATCH_LENGTH = 3;
const MAX_MATCH_LENGTH = 18;
const ITEMS_PER_GROUP = 8;
const ALL_LITERALS_FLAGS = 0xff;
// A ninth bit above the flags, which is all that remains of them at the end of the group.
const GROUP_END_FLAG = 0x100;
// On Hermes, a loop copies shorter matches faster than a call does.
const MIN_NATIVE_COPY_LENGTH = 6;
const BLOCK_INPUT_LENGTH = 16 * 1024;
// The output buffer of a shorter stream has room for the largest expansion. A longer one is measured first.
const MIN_MEASURED_INPUT_LENGTH = 4 * 1024 * 1024;

// A match takes two bytes.
export const MAX_EXPANSION = MAX_MATCH_LENGTH / 2;

export function decompress(input: Uint8Array): Uint8Array {
  const output = new Uint8Array(input.length * MAX_EXPANSION);
  const position = { inputOffset: 0, outputLength: 0 };
  decompressBlock(input, output, position, input.length);
  return output.slice(0, position.outputLength);
}

export async function decompressInSlices(input: Uint8Array, timeSlicer: TimeSlicer): Promise<Uint8Array> {
  const isMeasured = input.length >= MIN_MEASURED_INPUT_LENGTH;
  const output = new Uint8Array(
    isMeasured ? await measureOutputLength(input, timeSlicer) : input.length * MAX_EXPANSION,
  );
  const position = { inputOffset: 0, outputLength: 0 };
  while (position.inputOffset < input.length) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    decompressBlock(input, output, position, BLOCK_INPUT_LENGTH);
  }
  return isMeasured ? output : output.slice(0, position.outputLength);
}

/** Returns `precedingLength` plus the length that `input` decompresses to. It allocates nothing. */
export async function measureOutputLength(
  input: Uint8Array,
  timeSlicer: TimeSlicer,
  precedingLength: number = 0,
): Promise<number> {
  const position = { inputOffset: 0, outputLength: precedingLength };
  while (position.inputOffset < input.length) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    measureBlock(input, position);
    enforceLimit('inflatedPartBytes', position.outputLength);
  }
  return position.outputLength;
}

interface Position {
  inputOffset: number;
  outputLength: number;
}

function measureBlock(input: Uint8Array, position: Position): void {
  const inputLength = input.length;
  let { inputOffset, outputLength } = position;
  const blockEnd = Math.min(inputLength, inputOffset + BLOCK_INPUT_LENGTH);
  while (inputOffset < blockEnd) {
    let flags = input[inputOffset++];
    if (flags === ALL_LITERALS_FLAGS && inputOffset + ITEMS_PER_GROUP <= inputLength) {
      inputOffset += ITEMS_PER_GROUP;
      outputLength += ITEMS_PER_GROUP;
      continue;
    }
    for (flags |= GROUP_END_FLAG; flags > 1 && inputOffset++ < inputLength; flags >>= 1) {
      if (flags & 1) outputLength++;
      else if (inputOffset < inputLength) outputLength += (input[inputOffset++] & 0x0f) + MIN_MATCH_LENGTH;
    }
  }
  position.inputOffset = inputOffset;
  position.outputLength = outputLength;
}

/** Decompresses the groups that start in the next `blockLength` bytes of `input`, and advances `position`. */
function decompressBlock(input: Uint8Array, output: Uint8Array, position: Position, blockLength: number): void {
  const inputLength = input.length;
  let { inputOffset, outputLength } = position;
  const blockEnd = Math.min(inputLength, inputOffset + blockLength);
  while (inputOffset < blockEnd) {
    let flags = input[inputOffset++];
    // Photos are mostly literals.
    if (flags === ALL_LITERALS_FLAGS && inputOffset + ITEMS_PER_GROUP <= inputLength) {
      const groupEnd = inputOffset + ITEMS_PER_GROUP;
      while (inputOffset < groupEnd) output[outputLength++] = input[inputOffset++];
      continue;
    }
    for (flags |= GROUP_END_FLAG; flags > 1 && inputOffset < inputLength; flags >>= 1) {
      const firstByte = input[inputOffset++];
      if (flags & 1) {
        output[outputLength++] = firstByte;
      } else if (inputOffset < inputLength) {
        const secondByte = input[inputOffset++];
        // A match names a position in a ring buffer, in which output starts MAX_MATCH_LENGTH before the end.
        const ringPosition = (firstByte | ((secondByte & 0xf0) << 4)) + MAX_MATCH_LENGTH;
        let sourceOffset = outputLength - 1 - ((outputLength - 1 - ringPosition) & WINDOW_MASK);
        const matchLength = (secondByte & 0x0f) + MIN_MATCH_LENGTH;
        const matchEnd = outputLength + matchLength;
        if (matchLength >= MIN_NATIVE_COPY_LENGTH && sourceOffset >= 0 && sourceOffset + matchLength <= outputLength) {
          output.copyWithin(outputLength, sourceOffset, sourceOffset + matchLength);
          outputLength = matchEnd;
          continue;
        }
        // The ring buffer is initially zero, as is `output`.
        for (; sourceOffset < 0 && outputLength < matchEnd; sourceOffset++) outputLength++;
        while (outputLength < matchEnd) output[outputLength++] = output[sourceOffset++];
      }
    }
  }
  position.inputOffset = inputOffset;
  position.outputLength = outputLength;
}
