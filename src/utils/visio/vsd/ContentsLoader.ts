import { LIMITS } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { PageContents } from '../model/VisioDocument';
import { readOptionalId, type Chunk } from './Chunk';
import { ChunkLoader } from './ChunkLoader';
import { ChunkTotals } from './ChunkTotals';
import { ChunkType } from './chunkTypes';
import { convertToFormatError, getDamageReason } from './damage';
import { MAX_EXPANSION } from './decompress';
import type { DocumentTables } from './DocumentTables';
import type { ChunkTree } from './parseChunks';
import type { StreamPointer } from './PointerList';
import { indexShapeChunks, readContents } from './readContents';
import { MASTER_OFFSET, SHAPE_TYPES, type ShapeContext } from './readShape';
import { StreamFlag, type StreamStore } from './StreamStore';

/** Loads the contents of pages and masters on demand. The chunks of a master are kept, because instances refer to them. */
export class ContentsLoader implements ShapeContext {
  readonly masterShapesByMasterId = new Map<number, Map<number, Chunk>>();
  private readonly masterTreesById = new Map<number, ChunkTree>();
  private readonly masterPointersById: Map<number | undefined, StreamPointer>;
  private readonly measuredMasters = new Set<StreamPointer>();
  private masterByteCount = 0;

  /** `sharedTotals` counts what stays in memory: everything but the foreground pages. */
  constructor(
    private readonly store: StreamStore,
    private readonly sharedTotals: ChunkTotals,
    readonly tables: DocumentTables,
    readonly styleSheetsById: Map<number, Chunk>,
    masterPointers: StreamPointer[],
  ) {
    this.masterPointersById = new Map(masterPointers.map(pointer => [pointer.id, pointer]));
  }

  async loadContents(pointer: StreamPointer, timeSlicer: TimeSlicer): Promise<PageContents> {
    try {
      const masterLoader = new ChunkLoader(this.store, this.sharedTotals, timeSlicer);
      const { root, damageReason } =
        pointer.type === ChunkType.master
          ? await this.loadMaster(pointer, masterLoader)
          : await this.loadPage(pointer, timeSlicer);
      const masterDamageReason = await this.loadUsedMasters(root, masterLoader);
      return await readContents({ root, damageReason: damageReason ?? masterDamageReason }, this, timeSlicer);
    } catch (error) {
      throw convertToFormatError(error);
    }
  }

  private loadPage(pointer: StreamPointer, timeSlicer: TimeSlicer): Promise<ChunkTree> {
    const totals = pointer.flags & StreamFlag.foregroundPage ? new ChunkTotals() : this.sharedTotals;
    return new ChunkLoader(this.store, totals, timeSlicer).loadTree(pointer);
  }

  /** Returns the reason when a master cannot be loaded. */
  private async loadUsedMasters(drawing: Chunk, masterLoader: ChunkLoader): Promise<string | undefined> {
    const pointers = this.findUsedMasters(drawing);
    await this.measureMasters(pointers, masterLoader);
    let damageReason: string | undefined;
    for (const pointer of pointers) {
      try {
        await this.loadMaster(pointer, masterLoader);
      } catch (error) {
        damageReason = getDamageReason(error);
      }
    }
    return damageReason;
  }

  private findUsedMasters(drawing: Chunk): StreamPointer[] {
    const masterIds = new Set<number | undefined>();
    for (const sheet of drawing.children) {
      // `readContents` reports a shape that is too short.
      if (SHAPE_TYPES[sheet.type] && sheet.dataLength >= MASTER_OFFSET + 4) {
        masterIds.add(readOptionalId(sheet, MASTER_OFFSET));
      }
    }
    return Array.from(masterIds).flatMap(masterId => this.masterPointersById.get(masterId) ?? []);
  }

  private async loadMaster(pointer: StreamPointer, masterLoader: ChunkLoader): Promise<ChunkTree> {
    let tree = this.masterTreesById.get(pointer.id);
    if (!tree) {
      await this.measureMasters([pointer], masterLoader);
      tree = await masterLoader.loadTree(pointer);
      this.masterShapesByMasterId.set(pointer.id, indexShapeChunks(tree.root, this.tables.fileVersion));
      this.masterTreesById.set(pointer.id, tree);
    }
    return tree;
  }

  /** The masters count as one part. They are refused before any is decompressed, which takes much longer. */
  private async measureMasters(pointers: StreamPointer[], masterLoader: ChunkLoader): Promise<void> {
    if (this.store.byteLength * MAX_EXPANSION <= LIMITS.inflatedPartBytes) return;
    const newPointers = pointers.filter(pointer => !this.measuredMasters.has(pointer));
    this.masterByteCount = await masterLoader.measureTrees(newPointers, this.masterByteCount);
    for (const pointer of newPointers) this.measuredMasters.add(pointer);
  }
}
