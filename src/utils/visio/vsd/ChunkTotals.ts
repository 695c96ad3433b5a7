import { enforceLimit } from '../../limits';
import type { Chunk } from './Chunk';
import { ChunkType, mapChunkTypes } from './chunkTypes';
import { ROW_LAYOUTS, TAB_STOP_LENGTH } from './rowLayouts';

// A stream takes about as long to load as this many cells.
const ELEMENTS_PER_STREAM = 20;
const CELLS_PER_TAB_STOP = 2;

const CELL_COUNTS_BY_TYPE = mapChunkTypes(type => ROW_LAYOUTS[type]?.cells.length);
const { picture: PICTURE_TYPE, oleBlock: OLE_BLOCK_TYPE, tabsList: TABS_LIST_TYPE } = ChunkType;

/** Adds up chunks that are in memory together, in the units that the limits of the XML formats have. */
export class ChunkTotals {
  private elementCount = 0;
  private drawingBytes = 0;

  /** The caller enforces the limits after a batch of chunks. */
  addChunk({ type, dataLength }: Chunk, parentType: number): void {
    // Unlike other rows, a row of tab stops has no fixed number of cells.
    const cellCount =
      parentType === TABS_LIST_TYPE
        ? Math.floor(dataLength / TAB_STOP_LENGTH) * CELLS_PER_TAB_STOP
        : CELL_COUNTS_BY_TYPE[type];
    this.elementCount += 1 + (cellCount ?? 0);
    if (type !== PICTURE_TYPE && type !== OLE_BLOCK_TYPE) this.drawingBytes += dataLength;
  }

  addStreams(streamCount: number): void {
    this.elementCount += streamCount * ELEMENTS_PER_STREAM;
    this.enforceLimits();
  }

  enforceLimits(): void {
    enforceLimit('inflatedDrawingBytes', this.drawingBytes);
    enforceLimit('elementCount', this.elementCount);
  }
}
