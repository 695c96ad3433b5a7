import { appendAll } from '../../appendAll';
import { BLACK, WHITE, type Color } from '../../graphics/color';
import type { DisplayItem, FillRule } from '../../graphics/displayList';
import type { Point, Rect } from '../../graphics/geometry';
import { multiplyMatrices, type Matrix } from '../../graphics/matrix';
import { createRectPath, transformPath, type Path } from '../../graphics/path';
import { combineClips, createClip, type Clip, type ClipMode } from '../clip';
import { validateMatrix } from '../coordinates';
import { warnOfOmission, type DrawOperation, type MixMode, type Playback } from '../Playback';
import type { Brush, GdiObject } from './gdiObjects';
import { getBrushPaint, getPenStroke } from './gdiPaints';
import { createInitialState, FILL_MODES, PEN_OPERATIONS, type GdiState } from './GdiState';
import { getLogicalToDevice, type Mapping } from './Mapping';

export type PaintMode = 'fill' | 'stroke' | 'fillAndStroke';

const MIX_MODES_BY_PEN_OPERATION: Record<number, MixMode | undefined> = {
  [PEN_OPERATIONS.xor]: 'xor',
  [PEN_OPERATIONS.and]: 'and',
  [PEN_OPERATIONS.or]: 'or',
};
const COLORS_BY_PEN_OPERATION: Record<number, Color | undefined> = {
  [PEN_OPERATIONS.black]: BLACK,
  [PEN_OPERATIONS.white]: WHITE,
};

/** The part of Windows GDI that WMF and EMF records call. Its methods take logical coordinates. */
export class DeviceContext {
  state: GdiState;
  readonly objectsByIndex = new Map<number, GdiObject>();
  /** No lower index of `objectsByIndex` is free. */
  private firstFreeIndex = 0;
  /** While false, records change the state but draw nothing. */
  isOutputEnabled = true;
  private readonly savedStates: GdiState[] = [];
  /** The figures since `beginPath`, in output coordinates. */
  private recordedPath: Path = [];
  private isRecordingPath = false;

  constructor(
    readonly playback: Playback,
    readonly deviceToOutput: Matrix,
    pixelsPerMillimeter: Point,
  ) {
    this.state = createInitialState(deviceToOutput, pixelsPerMillimeter);
  }

  setState<Key extends keyof GdiState>(key: Key, value: GdiState[Key]): void {
    this.state[key] = value;
  }

  saveState(): void {
    this.savedStates.push({ ...this.state });
  }

  /** A negative `level` counts back from the last saved state, and a positive one counts from the first. */
  restoreState(level: number): void {
    const index = level < 0 ? this.savedStates.length + level : level - 1;
    if (index >= 0 && index < this.savedStates.length) this.state = this.savedStates.splice(index)[0];
  }

  setMapping(changes: Partial<Mapping>): void {
    const mapping = { ...this.state.mapping, ...changes };
    this.state.transform = validateMatrix(multiplyMatrices(this.deviceToOutput, getLogicalToDevice(mapping)));
    this.state.mapping = mapping;
  }

  /** GDI refuses an extent of 0. */
  setExtent(extentName: 'windowExtent' | 'viewportExtent', extent: Point): void {
    if (extent.x !== 0 && extent.y !== 0) this.setMapping({ [extentName]: extent });
  }

  scaleExtent(extentName: 'windowExtent' | 'viewportExtent', scale: Point): void {
    const { x, y } = this.state.mapping[extentName];
    this.setExtent(extentName, { x: x * scale.x, y: y * scale.y });
  }

  /** Occupies the lowest free index of the object table, and returns it. */
  allocateObjectIndex(): number {
    while (this.objectsByIndex.has(this.firstFreeIndex)) this.firstFreeIndex++;
    this.objectsByIndex.set(this.firstFreeIndex, { type: 'ignored' });
    return this.firstFreeIndex;
  }

  deleteObject(index: number): void {
    this.objectsByIndex.delete(index);
    this.firstFreeIndex = Math.min(this.firstFreeIndex, index);
  }

  selectObject(object: GdiObject | undefined): void {
    if (object?.type === 'pen') this.state.pen = object;
    else if (object?.type === 'brush') this.state.brush = object;
    else if (object?.type === 'font') this.state.font = object;
    else if (object?.type === 'region') this.state.clip = createClip(transformPath(this.state.transform, object.path));
  }

  combineClip(clip: Clip, mode: ClipMode | undefined): void {
    this.state.clip = combineClips(this.state.clip, clip, mode);
  }

  createRectClip(rect: Rect): Clip {
    return createClip(transformPath(this.state.transform, createRectPath(rect)));
  }

  beginPath(): void {
    this.recordedPath = [];
    this.isRecordingPath = true;
  }

  endPath(): void {
    this.isRecordingPath = false;
  }

  closeFigure(): void {
    if (this.recordedPath.length > 0) this.recordedPath.push({ type: 'close' });
  }

  paintRecordedPath(paintMode: PaintMode): void {
    this.paintPath(this.takeRecordedPath(), paintMode);
  }

  clipToRecordedPath(mode: ClipMode | undefined): void {
    this.combineClip(createClip(this.takeRecordedPath(), this.getFillRule()), mode);
  }

  moveTo(point: Point): void {
    this.state.position = point;
    if (this.isRecordingPath) this.drawPath([{ type: 'move', x: point.x, y: point.y }], 'stroke');
  }

  /** Draws `segments` from the current position, which then moves to their end. */
  continueFigure(segments: Path): void {
    const { recordedPath, state } = this;
    const lastSegment = segments.filter(segment => segment.type !== 'close').pop();
    if (!lastSegment) return;
    const isFigureOpen =
      this.isRecordingPath && recordedPath.length > 0 && recordedPath[recordedPath.length - 1].type !== 'close';
    this.drawPath(isFigureOpen ? segments : [{ type: 'move', ...state.position }, ...segments], 'stroke');
    state.position = { x: lastSegment.x, y: lastSegment.y };
  }

  /** Paints `path`, or records it between `beginPath` and `endPath`. */
  drawPath(path: Path, paintMode: PaintMode): void {
    const outputPath = transformPath(this.state.transform, path);
    if (!this.isRecordingPath) this.paintPath(outputPath, paintMode);
    else appendAll(this.recordedPath, outputPath);
  }

  fillWithBrush(path: Path, brush: Brush, mixMode: MixMode = 'copy'): void {
    if (!this.isOutputEnabled) return;
    const fill = getBrushPaint(brush, this.state, mixMode, this.playback);
    if (fill) this.addItem({ type: 'path', path: transformPath(this.state.transform, path), fill }, mixMode);
  }

  /** `item` is in output coordinates. */
  addItem(item: DisplayItem, mixMode: MixMode = 'copy'): void {
    this.addOperation({ type: 'item', item, mixMode, clip: this.getClip() });
  }

  addOperation(operation: DrawOperation): void {
    if (this.isOutputEnabled) this.playback.operations.push(operation);
  }

  warnOfOmission(feature: string): void {
    if (this.isOutputEnabled) warnOfOmission(this.playback, feature);
  }

  getClip(): Clip {
    const { metaClip, clip } = this.state;
    return metaClip.length === 0 ? clip : combineClips(metaClip, clip);
  }

  private takeRecordedPath(): Path {
    const path = this.recordedPath;
    this.recordedPath = [];
    this.isRecordingPath = false;
    return path;
  }

  private getFillRule(): FillRule {
    return this.state.fillMode === FILL_MODES.winding ? 'nonzero' : 'evenodd';
  }

  private paintPath(path: Path, paintMode: PaintMode): void {
    const { state } = this;
    const { pen, penOperation } = state;
    if (!this.isOutputEnabled || path.length < 2 || penOperation === PEN_OPERATIONS.none) return;
    const mixMode = MIX_MODES_BY_PEN_OPERATION[penOperation] ?? 'copy';
    const fixedColor = COLORS_BY_PEN_OPERATION[penOperation];
    const brush: Brush =
      fixedColor === undefined || state.brush.color === undefined ? state.brush : { type: 'brush', color: fixedColor };

    const fill = paintMode === 'stroke' ? undefined : getBrushPaint(brush, state, mixMode, this.playback);
    const stroke =
      paintMode === 'fill' || pen.color === undefined
        ? undefined
        : getPenStroke(state, fixedColor ?? pen.color, mixMode);
    if (fill || stroke) this.addItem({ type: 'path', path, fill, fillRule: this.getFillRule(), stroke }, mixMode);
  }
}
