import type { Size } from '../../utils/graphics/geometry';

const ROOT_TAG = /<svg\b[^>]*>/;
const VIEW_BOX = /\sviewBox="\S+ \S+ (\S+) ([^\s"]+)"/;
const SIZING_ATTRIBUTES = /\s(?:width|height|preserveAspectRatio)="[^"]*"/g;

/** Returns the size of the root element's `viewBox`. */
export function readSvgSize(svg: string): Size {
  const match = VIEW_BOX.exec(ROOT_TAG.exec(svg)?.[0] ?? '');
  const width = Number(match?.[1]);
  const height = Number(match?.[2]);
  if (!(width > 0 && height > 0)) throw new Error(`svg has a viewBox of invalid size ${width} x ${height}`);
  return { width, height };
}

/**
 * Makes the `viewBox` fill a root element of whole pixels. Browsers round an image's size and center the `viewBox` in
 * it, which would shift a page of fractional size by several pixels at high zoom.
 */
export function roundSvgSize(svg: string, { width, height }: Size): string {
  const sizing = `width="${Math.ceil(width)}" height="${Math.ceil(height)}" preserveAspectRatio="none"`;
  return svg.replace(ROOT_TAG, rootTag => rootTag.replace(SIZING_ATTRIBUTES, '').replace('<svg', `<svg ${sizing}`));
}
