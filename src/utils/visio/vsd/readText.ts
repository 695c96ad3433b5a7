import type { TextToken } from '../model/shapeSheet';
import { findChild, readData, seekData, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import type { DocumentTables } from './DocumentTables';
import type { FileVersion } from './parseChunks';

type RunType = 'character' | 'paragraph' | 'tabs';

/** The start of the text that one row formats. */
interface RunStart {
  byteOffset: number;
  type: RunType;
  rowIndex: number;
  row: Chunk;
}

const RUN_LISTS: { type: RunType; listType: number }[] = [
  { type: 'character', listType: ChunkType.characterList },
  { type: 'paragraph', listType: ChunkType.paragraphList },
  { type: 'tabs', listType: ChunkType.tabsList },
];

const TEXT_OFFSET = 8;
const FONT_ID_OFFSET = 4;
const CODE_UNIT_LENGTHS: Record<FileVersion, number> = { 6: 1, 11: 2 };
const FIELD_PLACEHOLDERS: Record<FileVersion, string> = { 6: '\x1e', 11: '\ufffc' };

/** Counts the code units of the shape's own text without decoding it. */
export function countCharacters(shape: Chunk, fileVersion: FileVersion): number {
  const textChunk = findChild(shape, ChunkType.text);
  return textChunk ? Math.max(textChunk.dataLength - TEXT_OFFSET, 0) / CODE_UNIT_LENGTHS[fileVersion] : 0;
}

/**
 * Returns the shape's own text, if it has any. Version 6 text is in the code page of its font, which
 * `inheritedCharacterRow` names for a shape without character rows.
 */
export function readText(shape: Chunk, tables: DocumentTables, inheritedCharacterRow?: Chunk): TextToken[] | undefined {
  const textChunk = findChild(shape, ChunkType.text);
  if (!textChunk) return undefined;
  const bytes = readData(textChunk, TEXT_OFFSET);
  const tokens: TextToken[] = [];
  let characterRow = inheritedCharacterRow;
  let fieldCount = 0;
  let byteOffset = 0;

  function appendText(endOffset: number): void {
    if (endOffset === byteOffset) return;
    const font = characterRow && tables.getFont(seekData(characterRow, FONT_ID_OFFSET, 2).readUint16());
    const text = tables.decodeText(bytes.subarray(byteOffset, endOffset), font?.charset);
    // The last paragraph can end with a null character instead of a line feed.
    const parts = text.replace(/\r\n?|\0$/g, '\n').split(FIELD_PLACEHOLDERS[tables.fileVersion]);
    parts.forEach((part, index) => {
      if (index > 0) tokens.push({ type: 'field', rowIndex: fieldCount++ });
      if (part !== '') tokens.push({ type: 'text', text: part });
    });
    byteOffset = endOffset;
  }

  for (const runStart of findRunStarts(shape, CODE_UNIT_LENGTHS[tables.fileVersion])) {
    if (runStart.byteOffset >= bytes.length) break;
    appendText(runStart.byteOffset);
    tokens.push({ type: runStart.type, rowIndex: runStart.rowIndex });
    if (runStart.type === 'character') characterRow = runStart.row;
  }
  appendText(bytes.length);
  return tokens;
}

function findRunStarts(shape: Chunk, codeUnitLength: number): RunStart[] {
  const runStarts: RunStart[] = [];
  for (const { type, listType } of RUN_LISTS) {
    let byteOffset = 0;
    findChild(shape, listType)?.children.forEach((row, rowIndex) => {
      runStarts.push({ byteOffset, type, rowIndex, row });
      byteOffset += seekData(row, 0, 4).readUint32() * codeUnitLength;
    });
  }
  return runStarts.sort((a, b) => a.byteOffset - b.byteOffset || a.rowIndex - b.rowIndex);
}
