import { ByteReader } from '../../binary/ByteReader';
import { seekData, type Chunk } from './Chunk';
import { readFiniteNumber } from './damage';
import type { FileVersion } from './parseChunks';
import { ROW_LAYOUTS } from './rowLayouts';
import { isUnitCode } from './units';

// A formula is a sequence of tokens in postfix order. Rows store every result, so no formula is evaluated: the reader
// takes constants and references from the leading tokens.

export const BlockKind = { formula: 2, objectValue: 4 } as const;

const Token = {
  string: 0x60,
  uint16: 0x62,
  indexedCellReference: 0x70,
  namedCellReference: 0x74,
  functionCall: 0x7a,
  variadicFunctionCall: 0x7b,
  end: 0xfe,
} as const;

const PAGE_FUNCTION_CALLS_BY_ID: Record<number, string | undefined> = {
  0xaa: 'PAGECOUNT()',
  0xb7: 'PAGENAME()',
  0xb8: 'PAGENUMBER()',
};

const BLOCK_HEADER_LENGTH = 6;
const CONNECTION_POINTS_SECTION = 7;

/** Returns the contents of the block of `kind` that belongs to the cell `cellIndex` of `row`. */
export function findBlock(
  row: Chunk,
  kind: number,
  cellIndex: number | undefined,
  fileVersion: FileVersion,
): ByteReader | undefined {
  let offset = ROW_LAYOUTS[row.type]?.formulaOffsets?.[fileVersion] ?? row.dataLength;
  while (offset + BLOCK_HEADER_LENGTH < row.dataLength) {
    const reader = seekData(row, offset, BLOCK_HEADER_LENGTH);
    const contentLength = reader.readUint32() - BLOCK_HEADER_LENGTH;
    if (contentLength <= 0) return undefined;
    offset += BLOCK_HEADER_LENGTH;
    if (reader.readUint8() === kind && reader.readUint8() === cellIndex) {
      return new ByteReader(seekData(row, offset, contentLength).readBytes(contentLength));
    }
    offset += contentLength;
  }
  return undefined;
}

/** Returns the null-terminated text of a formula such as `"text"` or `USE("text")`. */
export function readLeadingString(formula: ByteReader | undefined): Uint8Array | undefined {
  if (formula?.readUint8() !== Token.string) return undefined;
  return formula.skip(1).readBytes(formula.remainingBytes);
}

/** Returns the numeric constants at the start of a formula, which are the arguments of the function that follows. */
export function readLeadingNumbers(formula: ByteReader): number[] {
  const numbers: number[] = [];
  for (;;) {
    const token = formula.readUint8();
    if (token === Token.uint16) numbers.push(formula.readUint16());
    else if (isUnitCode(token)) numbers.push(readFiniteNumber(formula));
    else return numbers;
  }
}

/** Returns the text of a formula that consists of one call such as `PAGENUMBER()`. */
export function readPageFunctionCall(formula: ByteReader): string | undefined {
  const token = formula.readUint8();
  // A variadic call starts with its number of arguments, which is zero for a leading token.
  if (token === Token.variadicFunctionCall) formula.skip(4);
  else if (token !== Token.functionCall) return undefined;
  const functionId = formula.readUint16();
  return formula.skip(2).readUint8() === Token.end ? PAGE_FUNCTION_CALLS_BY_ID[functionId] : undefined;
}

/** Returns N for a formula such as `PAR(PNT(Sheet.N!Connections.X1,Sheet.N!Connections.Y1))`. */
export function readConnectionPointShapeId(formula: ByteReader | undefined): number | undefined {
  if (formula?.readUint8() !== Token.indexedCellReference) return undefined;
  const shapeId = formula.readInt32();
  return formula.skip(4).readUint8() === CONNECTION_POINTS_SECTION ? shapeId : undefined;
}

/** Returns N for the formula `_XFTRIGGER(Sheet.N!EventXFMod)`. */
export function readTriggerShapeId(formula: ByteReader | undefined): number | undefined {
  return formula?.readUint8() === Token.namedCellReference ? formula.skip(4).readInt32() : undefined;
}
