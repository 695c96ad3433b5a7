import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { PageContents } from '../model/VisioDocument';
import { readOptionalId, type Chunk } from './Chunk';
import { ChunkLoader } from './ChunkLoader';
import { ChunkType } from './chunkTypes';
import { convertToFormatError, getDamageReason } from './damage';
import type { DocumentTables } from './DocumentTables';
import type { ChunkTree } from './parseChunks';
import { indexShapeChunks, readContents } from './readContents';
import { MASTER_OFFSET, SHAPE_TYPES, type ShapeContext } from './readShape';
import type { StreamPointer, StreamStore } from './StreamStore';

/** Loads the contents of pages and masters on demand. The chunks of a master are kept, because instances refer to them. */
export class ContentsLoader implements ShapeContext {
  readonly masterShapesByMasterId = new Map<number, Map<number, Chunk>>();
  private readonly masterTreesById = new Map<number, ChunkTree>();
  private readonly masterPointersById: Map<number, StreamPointer>;

  constructor(
    private readonly store: StreamStore,
    readonly tables: DocumentTables,
    readonly styleSheetsById: Map<number, Chunk>,
    masterPointers: StreamPointer[],
  ) {
    this.masterPointersById = new Map(masterPointers.map(pointer => [pointer.id, pointer]));
  }

  async loadContents(pointer: StreamPointer, timeSlicer: TimeSlicer): Promise<PageContents> {
    try {
      const chunkLoader = new ChunkLoader(this.store, timeSlicer);
      const { root, damageReason } =
        pointer.type === ChunkType.master
          ? await this.loadMaster(pointer, chunkLoader)
          : await chunkLoader.loadTree(pointer);
      const masterDamageReason = await this.loadUsedMasters(root, chunkLoader);
      return await readContents({ root, damageReason: damageReason ?? masterDamageReason }, this, timeSlicer);
    } catch (error) {
      throw convertToFormatError(error);
    }
  }

  /** Returns the reason when a master cannot be loaded. */
  private async loadUsedMasters(drawing: Chunk, chunkLoader: ChunkLoader): Promise<string | undefined> {
    const visitedMasterIds = new Set<number>();
    let damageReason: string | undefined;
    for (const sheet of drawing.children) {
      try {
        const masterId = SHAPE_TYPES[sheet.type] && readOptionalId(sheet, MASTER_OFFSET);
        if (masterId === undefined || visitedMasterIds.has(masterId)) continue;
        visitedMasterIds.add(masterId);
        const pointer = this.masterPointersById.get(masterId);
        if (pointer) await this.loadMaster(pointer, chunkLoader);
      } catch (error) {
        damageReason = getDamageReason(error);
      }
    }
    return damageReason;
  }

  private async loadMaster(pointer: StreamPointer, chunkLoader: ChunkLoader): Promise<ChunkTree> {
    let tree = this.masterTreesById.get(pointer.id);
    if (!tree) {
      tree = await chunkLoader.loadTree(pointer);
      this.masterShapesByMasterId.set(pointer.id, indexShapeChunks(tree.root));
      this.masterTreesById.set(pointer.id, tree);
    }
    return tree;
  }
}
