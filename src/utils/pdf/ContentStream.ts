import type { PDFRef } from 'pdf-lib';
import type { FillRule } from '../graphics/displayList';
import { formatMatrix, formatSegmentPoints } from '../graphics/formatNumber';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../graphics/matrix';
import type { Path } from '../graphics/path';
import { toPdfNumber } from './pdfObjects';
import { getResourceName, type PdfContent, type PdfResourcePool } from './PdfResourcePool';

export type PaintTarget = 'fill' | 'stroke';

type ResourceCategory = 'ExtGState' | 'Font' | 'Pattern' | 'Shading' | 'XObject';

interface GraphicsState {
  transform: Matrix;
  fillOpacity: number;
  strokeOpacity: number;
  /** The operators that last set the fill color, the stroke color and the line style. */
  fill?: string;
  stroke?: string;
  lineStyle?: string;
}

const SEGMENT_OPERATORS = { move: ' m', line: ' l', cubic: ' c' };

/** The operators of one page or form. It tracks the graphics state, to omit operators that would change nothing. */
export class ContentStream {
  private readonly operators: string[] = [];
  private readonly resources: Partial<Record<ResourceCategory, Record<string, PDFRef>>> = {};
  private readonly savedStates: GraphicsState[] = [];
  private state: GraphicsState = { transform: IDENTITY_MATRIX, fillOpacity: 1, strokeOpacity: 1 };

  constructor(readonly resourcePool: PdfResourcePool) {}

  /** Maps the current coordinates to the stream's initial ones. */
  get transform(): Matrix {
    return this.state.transform;
  }

  write(operator: string): void {
    this.operators.push(operator);
  }

  /** Returns the operand that names the resource. */
  addResource(category: ResourceCategory, ref: PDFRef): string {
    const name = getResourceName(ref);
    (this.resources[category] ??= {})[name] = ref;
    return `/${name}`;
  }

  saveState(): void {
    this.savedStates.push({ ...this.state });
    this.write('q');
  }

  restoreState(): void {
    this.state = this.savedStates.pop() ?? this.state;
    this.write('Q');
  }

  concatTransform(transform: Matrix): void {
    this.state.transform = multiplyMatrices(this.state.transform, transform);
    this.write(`${formatMatrix(transform)} cm`);
  }

  setParameter(parameterName: PaintTarget | 'lineStyle', operator: string): void {
    if (this.state[parameterName] === operator) return;
    this.state[parameterName] = operator;
    this.write(operator);
  }

  setOpacity(target: PaintTarget, opacity: number): void {
    const parameterName = target === 'fill' ? 'fillOpacity' : 'strokeOpacity';
    if (this.state[parameterName] === opacity) return;
    this.state[parameterName] = opacity;
    this.setGraphicsState(this.resourcePool.getGraphicsState(target === 'fill' ? 'ca' : 'CA', toPdfNumber(opacity)));
  }

  setGraphicsState(ref: PDFRef): void {
    this.write(`${this.addResource('ExtGState', ref)} gs`);
  }

  drawXObject(ref: PDFRef): void {
    this.write(`${this.addResource('XObject', ref)} Do`);
  }

  appendPath(path: Path): void {
    const { operators } = this;
    for (const segment of path) {
      operators.push(segment.type === 'close' ? 'h' : formatSegmentPoints(segment) + SEGMENT_OPERATORS[segment.type]);
    }
  }

  clipToPath(path: Path, fillRule: FillRule | undefined): void {
    // The clipping operators require a path. An empty one hides everything, as in SVG.
    if (path.length === 0) this.write('0 0 0 0 re');
    this.appendPath(path);
    this.write(fillRule === 'evenodd' ? 'W* n' : 'W n');
  }

  getContent(): PdfContent {
    return { operators: this.operators.join('\n'), resources: this.resources };
  }
}
