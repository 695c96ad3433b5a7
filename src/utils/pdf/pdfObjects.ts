import type { PDFContext } from 'pdf-lib';
import { formatMatrix, formatNumber } from '../graphics/formatNumber';
import type { Rect } from '../graphics/geometry';
import type { Matrix } from '../graphics/matrix';

/** A dictionary as pdf-lib accepts it. A string value becomes a name. */
export type PdfDictionary = NonNullable<Parameters<PDFContext['stream']>[1]>;

export function toPdfNumber(value: number): number {
  return Number(formatNumber(value));
}

export function toPdfRect({ x, y, width, height }: Rect): number[] {
  return [x, y, x + width, y + height].map(toPdfNumber);
}

export function toPdfMatrix(matrix: Matrix): number[] {
  return formatMatrix(matrix).split(' ').map(Number);
}
