import { formatHexColor } from '../graphics/color';
import type {
  DisplayItem,
  FillRule,
  GradientStop,
  LinearGradientPaint,
  PatternPaint,
  RadialGradientPaint,
} from '../graphics/displayList';
import { formatMatrix, formatNumber } from '../graphics/formatNumber';
import type { Path } from '../graphics/path';
import type { EncodedImage } from '../images/ImageProcessor';
import type { FontFace } from '../text/FontFace';
import { formatPathData } from './formatPathData';

function formatStop({ offset, color, opacity }: GradientStop): string {
  const opacityAttribute = opacity === 1 ? '' : ` stop-opacity="${formatNumber(opacity)}"`;
  return `<stop offset="${formatNumber(offset)}" stop-color="${formatHexColor(color)}"${opacityAttribute}/>`;
}

/** The content of an SVG file's `defs` element. Each `define` method returns the id to refer to. */
export class SvgDefinitions {
  readonly elements: string[] = [];
  /** The writer adds a group to `elements` for each entry. */
  readonly idsBySharedItems = new Map<DisplayItem[], string>();
  /** The writer adds an image to `elements` for each entry. */
  readonly idsByImage = new Map<EncodedImage, string>();
  private readonly glyphIdsByFont = new Map<FontFace, Map<number, string | null>>();
  private idCount = 0;

  /** Returns null for a glyph without an outline, such as a space. */
  defineGlyph(font: FontFace, glyphId: number): string | null {
    let idsByGlyphId = this.glyphIdsByFont.get(font);
    if (!idsByGlyphId) {
      idsByGlyphId = new Map();
      this.glyphIdsByFont.set(font, idsByGlyphId);
    }
    let id = idsByGlyphId.get(glyphId);
    if (id === undefined) {
      const pathData = font.getGlyphPathData(glyphId);
      id = pathData === '' ? null : this.addElement('path', `d="${pathData}"`);
      idsByGlyphId.set(glyphId, id);
    }
    return id;
  }

  /** The image measures one unit per pixel. */
  defineImage(image: EncodedImage): string {
    const id = this.idsByImage.get(image) ?? this.createId();
    this.idsByImage.set(image, id);
    return id;
  }

  defineSharedItems(items: DisplayItem[]): string {
    const id = this.idsBySharedItems.get(items) ?? this.createId();
    this.idsBySharedItems.set(items, id);
    return id;
  }

  defineClipPath(path: Path, fillRule: FillRule): string {
    return this.addElement('clipPath', `clip-rule="${fillRule}"`, `<path d="${formatPathData(path)}"/>`);
  }

  defineGradient({ type, stops, transform }: LinearGradientPaint | RadialGradientPaint): string {
    const geometry = type === 'linearGradient' ? 'x1="0" y1="0" x2="1" y2="0"' : 'cx="0" cy="0" r="1"';
    return this.addElement(
      type,
      `${geometry} gradientUnits="userSpaceOnUse" gradientTransform="matrix(${formatMatrix(transform)})"`,
      stops.map(formatStop).join(''),
    );
  }

  definePattern({ tile, transform }: PatternPaint): string {
    const size = `width="${formatNumber(tile.width)}" height="${formatNumber(tile.height)}"`;
    return this.addElement(
      'pattern',
      `${size} patternUnits="userSpaceOnUse" patternTransform="matrix(${formatMatrix(transform)})"`,
      `<use href="#${this.defineSharedItems(tile.items)}"/>`,
    );
  }

  private addElement(tagName: string, attributes: string, content: string = ''): string {
    const id = this.createId();
    this.elements.push(`<${tagName} id="${id}" ${attributes}>${content}</${tagName}>`);
    return id;
  }

  private createId(): string {
    return `d${this.idCount++}`;
  }
}
