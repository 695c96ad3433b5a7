import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  isDrawingType,
  isShapeType,
  type Annotation,
  type AnnotationDraft,
  type AnnotationStyle,
  type DrawingType,
  type ShapeType,
} from '../../utils/annotations/Annotation';
import type { PageView } from '../../utils/annotations/chooseImageRect';
import { dragGeometry } from '../../utils/annotations/dragGeometry';
import { findAnnotationAt } from '../../utils/annotations/findAnnotationAt';
import { createDuplicateGeometry } from '../../utils/annotations/initialGeometry';
import type { DragTarget } from '../../utils/annotations/selectionHandles';
import type { Point } from '../../utils/graphics/geometry';
import type { PageTransform } from '../../utils/viewport/pageTransform';
import type { StoreContext } from '../StoreContext';
import type { AnnotationEditor } from './AnnotationEditor';
import type { StoredImage } from './annotationImages';
import { createDrawing, createImage, createNote, createStamp, type Placement } from './newAnnotations';
import type { PageTouch } from './PageTouch';
import type { StampChoice } from './stamps';
import { TextEdit } from './TextEdit';
import { getToolStyle, resolveToolStyle, updateToolStyle } from './toolStyles';

/** Image is not among them, because a picked image is placed at once. */
export type Tool = 'select' | 'note' | 'stamp' | DrawingType;

export interface Drag {
  start: PageTouch;
  /** In the page's points. */
  endPoint: Point;
  /** The part of the selection that is dragged. Without it, the drag draws. */
  target?: DragTarget;
  pageTransform: PageTransform;
}

export interface ToolState {
  tool: Tool;
  lastShapeType: ShapeType;
  lastDrawingType: DrawingType;
  isStylePanelOpen: boolean;
  /** What the stamp tool places. */
  stampChoice?: StampChoice;
  /** Only the select tool has a selection. */
  selectedId?: string;
  textEdit?: TextEdit;
  /** What the current drag would produce if it ended now. */
  dragPreview?: { annotation: AnnotationDraft; pageTransform: PageTransform };
  /** Undefined until a stylus has touched the page. While it is true, fingers scroll instead of drawing. */
  isStylusOnly?: boolean;
}

/** Turns the user's choice of tool, taps and drags into edits, for one annotator screen. */
export class ToolController {
  readonly state: StoreApi<ToolState> = createStore<ToolState>(() => ({
    tool: 'select',
    lastShapeType: 'arrow',
    lastDrawingType: 'ink',
    isStylePanelOpen: false,
  }));

  constructor(
    private readonly context: StoreContext,
    readonly editor: AnnotationEditor,
  ) {
    editor.history.subscribe(() => {
      const isSelectionRemoved = this.state.getState().selectedId !== undefined && !this.getSelection();
      if (isSelectionRemoved) this.selectAnnotation(undefined);
    });
  }

  selectTool(tool: Tool, stampChoice?: StampChoice): void {
    this.state.setState(({ lastShapeType, lastDrawingType }) => ({
      tool,
      stampChoice,
      lastShapeType: isShapeType(tool) ? tool : lastShapeType,
      lastDrawingType: isDrawingType(tool) ? tool : lastDrawingType,
      selectedId: undefined,
      dragPreview: undefined,
      // The four shapes share one button, and the panel chooses among them.
      isStylePanelOpen: isShapeType(tool),
    }));
  }

  selectAnnotation(annotationId: string | undefined): void {
    this.state.setState({ tool: 'select', stampChoice: undefined, selectedId: annotationId, isStylePanelOpen: false });
  }

  /** With nothing to style, it returns to the last drawing tool. */
  toggleStylePanel(): void {
    const { tool, lastDrawingType, isStylePanelOpen } = this.state.getState();
    if (!isStylePanelOpen && tool === 'select' && !this.getSelection()) this.selectTool(lastDrawingType);
    this.state.setState({ isStylePanelOpen: !isStylePanelOpen });
  }

  /** Returns the style of the selection, or else the one that the tool gives a new annotation at the zoom `scale`. */
  getStyle(scale: number): AnnotationStyle {
    const { tool, lastDrawingType, stampChoice } = this.state.getState();
    const toolStyle = getToolStyle(this.context.preferences, tool === 'select' ? lastDrawingType : tool);
    const { color, strokeWidth, opacity } = this.getSelection() ?? resolveToolStyle(toolStyle, scale);
    return { color: stampChoice?.color ?? color, strokeWidth, opacity };
  }

  /** Restyles the selection, or else the tool. Rejects when the tool's style cannot be stored. */
  async changeStyle(changes: Partial<AnnotationStyle>, scale: number, gestureId?: symbol): Promise<void> {
    const { tool, selectedId, stampChoice } = this.state.getState();
    if (selectedId !== undefined) this.editor.updateAnnotation(selectedId, changes, gestureId);
    if (stampChoice && changes.color) this.state.setState({ stampChoice: { label: stampChoice.label } });
    if (tool !== 'select') await updateToolStyle(this.context.preferences, tool, changes, scale);
  }

  setStylusOnly(isStylusOnly: boolean): void {
    this.state.setState({ isStylusOnly });
  }

  /** Returns false when the tap neither placed, selected nor deselected anything, which leaves it to the page's links. */
  async handleTap(touch: PageTouch): Promise<boolean> {
    const { tool, stampChoice } = this.state.getState();
    if (tool === 'select') return this.selectAt(touch);
    this.state.setState({ isStylePanelOpen: false });
    if (tool === 'note') this.placeNote(touch);
    if (stampChoice) {
      // The stamp's font may have to load first, and a second tap in that time must not place another.
      this.selectTool('select');
      this.selectAnnotation(
        this.addAnnotation(await createStamp(this.context, this.getPlacement(touch), stampChoice)).id,
      );
    }
    return true;
  }

  /** A tool has claimed a touch. */
  handleTouchStart(isStylus: boolean): void {
    const { tool, isStylusOnly } = this.state.getState();
    if (isStylus && isStylusOnly === undefined) this.setStylusOnly(true);
    if (tool !== 'select') this.state.setState({ isStylePanelOpen: false });
  }

  /** Without `drag`, it ends the preview and changes nothing. */
  previewDrag(drag: Drag | undefined): void {
    const annotation = drag && this.getDragResult(drag);
    this.state.setState({ dragPreview: drag && annotation && { annotation, pageTransform: drag.pageTransform } });
  }

  commitDrag(drag: Drag): void {
    const result = this.getDragResult(drag);
    const selection = this.getSelection();
    if (result && selection) this.editor.updateAnnotation(selection.id, result);
    else if (result) this.addAnnotation(result);
    this.previewDrag(undefined);
  }

  placeInk(start: PageTouch, points: Point[]): void {
    this.addAnnotation(createDrawing(this.context, this.getPlacement(start), 'ink', points));
  }

  placeImage(pageIndex: number, view: Pick<PageView, 'scale' | 'visibleRect' | 'content'>, image: StoredImage): void {
    const pageSize = this.editor.pages[pageIndex];
    const annotationRects = this.listPageAnnotations(pageIndex).map(({ rect }) => rect);
    const draft = createImage(this.context, { ...view, pageIndex, pageSize, annotationRects }, image);
    this.selectAnnotation(this.addAnnotation(draft).id);
  }

  duplicateAnnotation(original: Annotation, scale: number): void {
    const geometry = createDuplicateGeometry(original, { pageSize: this.editor.pages[original.pageIndex], scale });
    this.selectAnnotation(this.addAnnotation({ ...original, ...geometry }).id);
  }

  startTextEdit(annotation: Annotation, gestureId?: symbol): void {
    const textEdit = new TextEdit(this.context, this.editor, annotation, gestureId);
    this.state.setState({ textEdit, isStylePanelOpen: false });
  }

  finishTextEdit(): void {
    this.state.getState().textEdit?.finishEdit();
    this.state.setState({ textEdit: undefined });
  }

  private getSelection(): Annotation | undefined {
    return this.editor.findAnnotation(this.state.getState().selectedId);
  }

  private listPageAnnotations(pageIndex: number): Annotation[] {
    return this.editor.annotations.filter(annotation => annotation.pageIndex === pageIndex);
  }

  private getPlacement(touch: PageTouch): Placement {
    return { ...touch, pageSize: this.editor.pages[touch.pageIndex] };
  }

  private addAnnotation(draft: AnnotationDraft, gestureId?: symbol): Annotation {
    this.context.services.systemActions.triggerLightHaptic();
    return this.editor.addAnnotation(draft, gestureId);
  }

  private placeNote(touch: PageTouch): void {
    const gestureId = Symbol();
    const note = this.addAnnotation(createNote(this.context, this.getPlacement(touch)), gestureId);
    this.selectAnnotation(note.id);
    this.startTextEdit(note, gestureId);
  }

  /** A second tap on a note opens its text. */
  private selectAt({ pageIndex, pagePoint, scale }: PageTouch): boolean {
    const previousSelection = this.getSelection();
    const annotation = findAnnotationAt(this.listPageAnnotations(pageIndex), pagePoint, scale);
    this.selectAnnotation(annotation?.id);
    if (annotation?.type === 'note' && annotation === previousSelection) this.startTextEdit(annotation);
    return annotation !== undefined || previousSelection !== undefined;
  }

  private getDragResult({ start, endPoint, target }: Drag): AnnotationDraft | undefined {
    const { tool } = this.state.getState();
    if (isDrawingType(tool))
      return createDrawing(this.context, this.getPlacement(start), tool, [start.pagePoint, endPoint]);
    const selection = this.getSelection();
    if (!selection || target === undefined) return undefined;
    const offset = { x: endPoint.x - start.pagePoint.x, y: endPoint.y - start.pagePoint.y };
    return { ...selection, ...dragGeometry(selection, target, offset, this.getPlacement(start)) };
  }
}
