import { formatHexColor } from '../graphics/color';
import { DEFAULT_MITER_LIMIT } from '../graphics/displayBounds';
import type {
  DisplayItem,
  DisplayList,
  GlyphRunItem,
  GroupItem,
  ImageItem,
  Paint,
  PathItem,
  Stroke,
} from '../graphics/displayList';
import { formatMatrix, formatNumber } from '../graphics/formatNumber';
import { getGlyphTransform, isGlyphRunEmpty } from '../graphics/glyphTransform';
import { createScale, multiplyMatrices, type Matrix } from '../graphics/matrix';
import { visitDisplayItems, type DisplayItemVisitor } from '../graphics/visitDisplayItems';
import type { BitmapContext } from '../images/BitmapContext';
import { formatPathData } from './formatPathData';
import { getImageScale, reduceImage } from './imageBudget';
import { SvgDefinitions } from './SvgDefinitions';
import { writeImageElement } from './writeImageElement';

function formatTransformAttribute(transform: Matrix): string {
  return ` transform="matrix(${formatMatrix(transform)})"`;
}

function formatOpacityAttribute(attributeName: string, opacity: number): string {
  return opacity === 1 ? '' : ` ${attributeName}="${formatNumber(opacity)}"`;
}

function needsGroupElement({ transform, clip, opacity, blendMode }: GroupItem): boolean {
  return (transform ?? clip ?? opacity ?? blendMode) !== undefined;
}

class SvgElementWriter implements DisplayItemVisitor {
  readonly tags: string[] = [];

  constructor(private readonly definitions: SvgDefinitions) {}

  enterGroup(group: GroupItem): void {
    if (!needsGroupElement(group)) return;
    const { transform, clip, opacity = 1, blendMode } = group;
    let attributes = formatOpacityAttribute('opacity', opacity);
    if (transform) attributes += formatTransformAttribute(transform);
    if (clip) attributes += ` clip-path="url(#${this.definitions.defineClipPath(clip.path, clip.fillRule)})"`;
    if (blendMode) attributes += ` style="mix-blend-mode:${blendMode}"`;
    this.tags.push(`<g${attributes}>`);
  }

  leaveGroup(group: GroupItem): void {
    if (needsGroupElement(group)) this.tags.push('</g>');
  }

  visitSharedItems(items: DisplayItem[]): void {
    this.tags.push(`<use href="#${this.definitions.defineSharedItems(items)}"/>`);
  }

  visitPath({ path, fill, fillRule, stroke }: PathItem): void {
    let attributes = fill ? this.formatPaintAttributes('fill', fill) : '';
    if (fill && fillRule === 'evenodd') attributes += ' fill-rule="evenodd"';
    if (stroke) attributes += this.formatStrokeAttributes(stroke);
    this.tags.push(`<path d="${formatPathData(path)}"${attributes}/>`);
  }

  visitImage({ image, transform, opacity }: ImageItem): void {
    const pixelTransform = multiplyMatrices(transform, createScale(1 / image.width, 1 / image.height));
    const attributes = formatTransformAttribute(pixelTransform) + formatOpacityAttribute('opacity', opacity);
    this.tags.push(`<use href="#${this.definitions.defineImage(image)}"${attributes}/>`);
  }

  /** Writes a group in font units, so that each glyph needs only an integer offset. */
  visitGlyphRun(run: GlyphRunItem): void {
    if (isGlyphRunEmpty(run)) return;
    const transform = getGlyphTransform(run, run.glyphs[0]);
    let attributes = formatTransformAttribute(transform) + this.formatPaintAttributes('fill', run.fill);
    if (run.outlineWidth) {
      const width = (run.outlineWidth * run.font.metrics.unitsPerEm) / run.fontSize;
      attributes += this.formatStrokeAttributes({ paint: run.fill, width, cap: 'butt', join: 'round' });
    }
    this.tags.push(`<g${attributes}>`);
    for (const glyph of run.glyphs) {
      const id = this.definitions.defineGlyph(run.font, glyph.glyphId);
      if (id === null) continue;
      const y = Math.round((glyph.y - transform.f) / transform.d);
      const x = Math.round((glyph.x - transform.e - transform.c * y) / transform.a);
      this.tags.push(`<use href="#${id}" x="${formatNumber(x)}"${y === 0 ? '' : ` y="${formatNumber(y)}"`}/>`);
    }
    this.tags.push('</g>');
  }

  private formatPaintAttributes(attributeName: 'fill' | 'stroke', paint: Paint): string {
    if (paint.type === 'solid') {
      const opacityAttribute = formatOpacityAttribute(`${attributeName}-opacity`, paint.opacity);
      return ` ${attributeName}="${formatHexColor(paint.color)}"${opacityAttribute}`;
    }
    const id =
      paint.type === 'pattern' ? this.definitions.definePattern(paint) : this.definitions.defineGradient(paint);
    return ` ${attributeName}="url(#${id})"`;
  }

  private formatStrokeAttributes({ paint, width, cap, join, miterLimit, dashLengths }: Stroke): string {
    let attributes = `${this.formatPaintAttributes('stroke', paint)} stroke-width="${formatNumber(width)}"`;
    if (cap !== 'butt') attributes += ` stroke-linecap="${cap}"`;
    if (join !== 'miter') attributes += ` stroke-linejoin="${join}"`;
    if (miterLimit !== undefined) attributes += ` stroke-miterlimit="${formatNumber(miterLimit)}"`;
    if (dashLengths?.length) attributes += ` stroke-dasharray="${dashLengths.map(formatNumber).join(' ')}"`;
    return attributes;
  }
}

/** Returns a self-contained SVG file. It holds no text of the drawing, only the outlines of its glyphs. */
export async function writeSvg(displayList: DisplayList, context: BitmapContext): Promise<string> {
  const { timeSlicer } = context;
  const definitions = new SvgDefinitions();
  const writeElements = async (items: DisplayItem[]): Promise<string> => {
    const writer = new SvgElementWriter(definitions);
    await visitDisplayItems(items, writer, timeSlicer);
    return writer.tags.join('');
  };

  const body = await writeElements(displayList.items);
  // The iterator also reaches the entries that are added meanwhile.
  for (const [items, id] of definitions.idsBySharedItems) {
    const elements = await writeElements(items);
    definitions.elements.push(`<g id="${id}">${elements}</g>`);
  }
  const imageScale = getImageScale(definitions.idsByImage.keys());
  // On Hermes, joining megabytes of text is one long task, and appending it is not.
  let imageElements = '';
  for (const [image, id] of definitions.idsByImage) {
    // The element keeps the original size, for which its transforms were written.
    const { mimeType, bytes } = await reduceImage(image, imageScale, context);
    imageElements += await writeImageElement({ ...image, mimeType, bytes }, id, timeSlicer);
  }

  const width = formatNumber(displayList.width);
  const height = formatNumber(displayList.height);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"` +
    ` fill="none" stroke-miterlimit="${DEFAULT_MITER_LIMIT}">` +
    `<defs>${definitions.elements.join('')}${imageElements}</defs>${body}</svg>`
  );
}
