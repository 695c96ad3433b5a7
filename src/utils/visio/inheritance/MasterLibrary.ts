import { enforceLimit } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { Shape } from '../model/shapeSheet';
import type { Master } from '../model/VisioDocument';
import { getRecoverableErrorMessage } from './recoverableErrors';
import { linkShape, type LinkedMaster, type ShapeChain } from './ShapeChain';
import type { StyleResolver } from './StyleResolver';

export interface LinkedShapes {
  shapes: ShapeChain[];
  /** Set when a master that the shapes use is missing or damaged. */
  damageReason?: string;
}

interface LoadedMaster extends LinkedMaster {
  damageReason?: string;
}

/** Parses each master on its first use, and links shapes to their masters. */
export class MasterLibrary {
  private readonly loadedMastersById = new Map<number, LoadedMaster>();

  constructor(
    private readonly mastersById: ReadonlyMap<number, Master>,
    private readonly styleResolver: StyleResolver,
  ) {}

  /** `enclosingMasterIds` are the masters being loaded. A reference to one of them is a cycle, and is ignored. */
  async linkShapes(
    shapes: readonly Shape[],
    timeSlicer: TimeSlicer,
    enclosingMasterIds: readonly number[] = [],
  ): Promise<LinkedShapes> {
    const masterIds = new Set<number>();
    enforceLimit('shapesPerPage', collectMasterIds(shapes, masterIds));
    let damageReason: string | undefined;
    for (const masterId of masterIds) {
      if (enclosingMasterIds.includes(masterId)) continue;
      const master = await this.loadMaster(masterId, timeSlicer, enclosingMasterIds);
      damageReason ??= master.damageReason;
    }

    const context = { styleResolver: this.styleResolver, mastersById: this.loadedMastersById, subshapeCount: 0 };
    const linkedShapes: ShapeChain[] = [];
    for (const shape of shapes) {
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
      if (!shape.isDeleted) linkedShapes.push(linkShape(shape, context));
    }
    return { shapes: linkedShapes, damageReason };
  }

  async loadMaster(
    masterId: number,
    timeSlicer: TimeSlicer,
    enclosingMasterIds: readonly number[] = [],
  ): Promise<LoadedMaster> {
    let loadedMaster = this.loadedMastersById.get(masterId);
    if (!loadedMaster) {
      enforceLimit('nestingDepth', enclosingMasterIds.length);
      const { shapes, damageReason } = await this.readMaster(masterId, timeSlicer, [...enclosingMasterIds, masterId]);
      const master = this.mastersById.get(masterId);
      loadedMaster = {
        name: master?.name ?? master?.universalName,
        universalName: master?.universalName,
        topLevelShapes: shapes,
        shapesById: indexShapes(shapes, new Map()),
        damageReason,
      };
      this.loadedMastersById.set(masterId, loadedMaster);
    }
    return loadedMaster;
  }

  private async readMaster(
    masterId: number,
    timeSlicer: TimeSlicer,
    enclosingMasterIds: readonly number[],
  ): Promise<LinkedShapes> {
    const master = this.mastersById.get(masterId);
    if (!master) return { shapes: [], damageReason: `masterId ${masterId} is not in the file` };
    try {
      const contents = await master.loadContents(timeSlicer);
      const { shapes, damageReason } = await this.linkShapes(contents.shapes, timeSlicer, enclosingMasterIds);
      return { shapes, damageReason: contents.damageReason ?? damageReason };
    } catch (error) {
      return { shapes: [], damageReason: `masterId ${masterId} is unreadable: ${getRecoverableErrorMessage(error)}` };
    }
  }
}

/** Adds the masters that `shapes` and their descendants use to `masterIds`, and returns the number of shapes. */
function collectMasterIds(shapes: readonly Shape[], masterIds: Set<number>, depth: number = 1): number {
  enforceLimit('nestingDepth', depth);
  let shapeCount = shapes.length;
  for (const shape of shapes) {
    if (shape.masterId !== undefined) masterIds.add(shape.masterId);
    if (shape.children.length > 0) shapeCount += collectMasterIds(shape.children, masterIds, depth + 1);
  }
  return shapeCount;
}

function indexShapes(shapes: readonly ShapeChain[], shapesById: Map<number, ShapeChain>): Map<number, ShapeChain> {
  for (const shape of shapes) {
    if (shape.isInherited) continue;
    shapesById.set(shape.id, shape);
    indexShapes(shape.children, shapesById);
  }
  return shapesById;
}
