import { enforceLimit, LIMITS } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';

const WINDOW_LENGTH = 4096;
const WINDOW_MASK = WINDOW_LENGTH - 1;
const MIN_MATCH_LENGTH = 3;
const MAX_MATCH_LENGTH = 18;
const MAX_GROUP_OUTPUT_LENGTH = 8 * MAX_MATCH_LENGTH;
// On Hermes, a loop copies shorter matches faster than a call does.
const MIN_NATIVE_COPY_LENGTH = 6;
// Sizes the first output buffer, so that a small stream rarely needs a second one.
const TYPICAL_EXPANSION = 5;
// A match takes two bytes.
const MAX_EXPANSION = MAX_MATCH_LENGTH / 2;
const BLOCK_INPUT_LENGTH = 16 * 1024;

export function decompress(input: Uint8Array): Uint8Array {
  const decompressor = new Decompressor(input);
  while (!decompressor.isFinished) decompressor.decompressBlock();
  return decompressor.getOutput();
}

export async function decompressInSlices(input: Uint8Array, timeSlicer: TimeSlicer): Promise<Uint8Array> {
  const decompressor = new Decompressor(input);
  while (!decompressor.isFinished) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    decompressor.decompressBlock();
  }
  return decompressor.getOutput();
}

/** Much faster than decompressing, and allocates nothing. */
function measureOutputLength(input: Uint8Array): number {
  let outputLength = 0;
  for (let offset = 0; offset < input.length;) {
    for (let flags = input[offset++] | 0x100; flags > 1 && offset < input.length; flags >>= 1) {
      outputLength += flags & 1 ? 1 : (input[offset + 1] & 0x0f) + MIN_MATCH_LENGTH;
      offset += flags & 1 ? 1 : 2;
    }
  }
  return outputLength;
}

/** LZSS: each flag byte announces a group of eight items, which are literal bytes or matches in the last 4096 bytes. */
class Decompressor {
  private inputOffset = 0;
  private output: Uint8Array;
  private outputLength = 0;

  constructor(private readonly input: Uint8Array) {
    if (input.length * MAX_EXPANSION > LIMITS.inflatedPartBytes) {
      enforceLimit('inflatedPartBytes', measureOutputLength(input));
    }
    const expectedLength = Math.min(input.length, BLOCK_INPUT_LENGTH) * TYPICAL_EXPANSION;
    this.output = new Uint8Array(Math.max(expectedLength, input.length) + MAX_GROUP_OUTPUT_LENGTH);
  }

  get isFinished(): boolean {
    return this.inputOffset >= this.input.length;
  }

  getOutput(): Uint8Array {
    return this.output.subarray(0, this.outputLength);
  }

  decompressBlock(): void {
    const { input } = this;
    const inputLength = input.length;
    let { inputOffset, output, outputLength } = this;
    let lastGroupOffset = output.length - MAX_GROUP_OUTPUT_LENGTH;
    const blockEnd = Math.min(inputLength, inputOffset + BLOCK_INPUT_LENGTH);
    while (inputOffset < blockEnd) {
      if (outputLength > lastGroupOffset) {
        output = this.growOutput();
        lastGroupOffset = output.length - MAX_GROUP_OUTPUT_LENGTH;
      }
      // The ninth bit marks the end of the group.
      for (let flags = input[inputOffset++] | 0x100; flags > 1 && inputOffset < inputLength; flags >>= 1) {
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
          if (
            matchLength >= MIN_NATIVE_COPY_LENGTH &&
            sourceOffset >= 0 &&
            sourceOffset + matchLength <= outputLength
          ) {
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
    this.inputOffset = inputOffset;
    this.outputLength = outputLength;
  }

  private growOutput(): Uint8Array {
    const output = new Uint8Array(this.output.length * 2);
    output.set(this.output);
    this.output = output;
    return output;
  }
}
