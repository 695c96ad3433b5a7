import type { ByteReader } from '../../binary/ByteReader';
import type { DisplayItem, FillRule, PathItem } from '../../graphics/displayList';
import type { Point } from '../../graphics/geometry';
import { getDashLengths } from '../../graphics/getDashLengths';
import { createScale, getMeanScale, IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../../graphics/matrix';
import { transformPath, type Path } from '../../graphics/path';
import { MILLIMETERS_PER_INCH, POINTS_PER_INCH, SCREEN_PIXELS_PER_INCH } from '../../graphics/units';
import { combineClips, NO_CLIP, type Clip } from '../clip';
import { validateMatrix } from '../coordinates';
import { HAIRLINE_WIDTH_PT, MIN_LINE_WIDTH_PT, type Playback } from '../Playback';
import { ObjectTable } from './ObjectTable';
import type { Brush } from './brushData';
import type { Pen } from './readPen';

interface GraphicsState {
  worldTransform: Matrix;
  pageTransform: Matrix;
  /** Maps the coordinates that the page transform produces to output coordinates. */
  containerTransform: Matrix;
  clip: Clip;
  containerClip: Clip;
}

/** `flags` are the bits from the record's header. Their low byte is usually an index in the object table. */
export type EmfPlusHandlers = Record<
  number,
  (reader: ByteReader, graphics: Graphics, flags: number) => void | Promise<void>
>;

const WORLD_UNIT = 0;
/** For the physical members of the UnitType enumeration: point, inch, document unit and millimeter. */
const UNITS_PER_INCH: Record<number, number | undefined> = {
  3: POINTS_PER_INCH,
  4: 1,
  5: 300,
  6: MILLIMETERS_PER_INCH,
};

/** The part of GDI+ that EMF+ records call. Its drawing methods take world coordinates. */
export class Graphics {
  state: GraphicsState;
  pixelsPerInch: Point = { x: SCREEN_PIXELS_PER_INCH, y: SCREEN_PIXELS_PER_INCH };
  readonly objects: ObjectTable;
  private readonly savedStatesById = new Map<number, GraphicsState>();
  private lastFill?: { item: PathItem; worldPath: Path; state: GraphicsState; operationCount: number };

  constructor(
    readonly playback: Playback,
    private readonly deviceToOutput: Matrix,
  ) {
    this.objects = new ObjectTable(playback);
    this.state = {
      worldTransform: IDENTITY_MATRIX,
      pageTransform: IDENTITY_MATRIX,
      containerTransform: deviceToOutput,
      clip: NO_CLIP,
      containerClip: NO_CLIP,
    };
  }

  /** Maps world coordinates to output coordinates. */
  getTransform(): Matrix {
    const { containerTransform, pageTransform, worldTransform } = this.state;
    return validateMatrix(multiplyMatrices(containerTransform, multiplyMatrices(pageTransform, worldTransform)));
  }

  /** Maps lengths in `unit` to device pixels. */
  getUnitTransform(unit: number): Matrix {
    const unitsPerInch = UNITS_PER_INCH[unit];
    if (!unitsPerInch) return IDENTITY_MATRIX;
    return createScale(this.pixelsPerInch.x / unitsPerInch, this.pixelsPerInch.y / unitsPerInch);
  }

  convertToWorldLength(length: number, unit: number): number {
    if (unit === WORLD_UNIT) return length;
    return (length * getMeanScale(this.getUnitTransform(unit))) / getMeanScale(this.state.pageTransform);
  }

  setState(changes: Partial<GraphicsState>): void {
    this.state = { ...this.state, ...changes };
  }

  saveState(id: number): void {
    this.savedStatesById.set(id, this.state);
  }

  restoreState(id: number): void {
    this.state = this.savedStatesById.get(id) ?? this.state;
  }

  /** Makes the current transform and clip the fixed frame of the records up to `restoreState`. */
  beginContainer(id: number, transform: Matrix): void {
    this.saveState(id);
    this.state = {
      worldTransform: IDENTITY_MATRIX,
      pageTransform: IDENTITY_MATRIX,
      containerTransform: multiplyMatrices(this.getTransform(), transform),
      clip: NO_CLIP,
      containerClip: combineClips(this.state.containerClip, this.state.clip),
    };
  }

  fillPath(brush: Brush, worldPath: Path, fillRule: FillRule = 'evenodd'): void {
    const transform = this.getTransform();
    const path = transformPath(transform, worldPath);
    if (path.length < 2) return;
    if (brush.getItems)
      return this.addItem({ type: 'group', items: brush.getItems(transform), clip: { path, fillRule } });
    const item: PathItem = { type: 'path', path, fill: brush.getPaint(path, transform), fillRule };
    this.addItem(item);
    this.lastFill = { item, worldPath, state: this.state, operationCount: this.playback.operations.length };
  }

  /** Only the low byte of `penIndex` counts, so it can be the flags of a record. */
  strokePath(penIndex: number, worldPath: Path): void {
    const pen = this.objects.getObject('pen', penIndex);
    const transform = this.getTransform();
    const filledItem = this.findPrecedingFill(worldPath);
    const path = filledItem?.path ?? transformPath(transform, worldPath);
    const width = this.getLineWidth(pen, transform);
    const { brush, cap, join, miterLimit, dashPattern } = pen;
    const dashLengths = dashPattern && getDashLengths(dashPattern, width, cap);
    const stroke = { paint: brush.getPaint(path, transform), width, cap, join, miterLimit, dashLengths };
    if (filledItem) filledItem.stroke = stroke;
    else if (path.length > 1) this.addItem({ type: 'path', path, stroke });
  }

  /** `item` and `itemClip` are in output coordinates. */
  addItem(item: DisplayItem, itemClip: Clip = NO_CLIP): void {
    const clip = this.state.containerClip.concat(this.state.clip, itemClip);
    this.playback.operations.push({ type: 'item', item, mixMode: 'copy', clip });
  }

  /** GDI+ has no call that both fills and strokes. One item for the two calls has its path written once. */
  private findPrecedingFill(worldPath: Path): PathItem | undefined {
    const { lastFill, state, playback } = this;
    if (lastFill?.worldPath !== worldPath || lastFill.state !== state) return undefined;
    const isLastDrawing = lastFill.operationCount === playback.operations.length && !lastFill.item.stroke;
    return isLastDrawing ? lastFill.item : undefined;
  }

  private getLineWidth({ width, unit }: Pen, transform: Matrix): number {
    if (width === 0) return HAIRLINE_WIDTH_PT;
    const widthTransform =
      unit === WORLD_UNIT ? transform : multiplyMatrices(this.deviceToOutput, this.getUnitTransform(unit));
    return Math.max(width * getMeanScale(widthTransform), MIN_LINE_WIDTH_PT);
  }
}
