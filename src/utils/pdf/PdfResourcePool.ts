import type { PDFContext, PDFObject, PDFRef } from 'pdf-lib';
import { getColorChannels, type Color } from '../graphics/color';
import type { DisplayItem, DisplayList } from '../graphics/displayList';
import { formatMatrix } from '../graphics/formatNumber';
import { getLuma } from '../graphics/luma';
import type { Matrix } from '../graphics/matrix';
import type { EncodedImage, ImageProcessor } from '../images/ImageProcessor';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { FontFace } from '../text/FontFace';
import { createImageStream } from './createImageStream';
import { createShading, type GradientPaint } from './createShading';
import { toPdfMatrix, toPdfNumber, type PdfDictionary } from './pdfObjects';
import type { StreamCompressor } from './StreamCompressor';
import { StreamEncoder } from './StreamEncoder';
import { SubsetFont } from './SubsetFont';

export interface PdfWriterOptions {
  imageProcessor: ImageProcessor;
  streamCompressor: StreamCompressor;
  timeSlicer: TimeSlicer;
  isGrayscale?: boolean;
}

/** Operators, and the resource dictionary that defines the names in them. */
export interface PdfContent {
  operators: string;
  resources: PdfDictionary;
}

/** A resource is named after its object number, which is unique in the document. */
export function getResourceName(ref: PDFRef): string {
  return `R${ref.objectNumber}`;
}

function getOrCreate<Key, Value>(map: Map<Key, Value>, key: Key, createValue: () => Value): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}

/**
 * The objects that one document's content streams refer to, each created once. A reference is returned at once, and
 * the slow work behind it waits for `createPendingObjects`.
 */
export class PdfResourcePool {
  /** The shared items whose form the caller has yet to add. */
  readonly pendingForms: { items: DisplayItem[]; formRef: PDFRef }[] = [];
  private readonly pendingObjects: { ref: PDFRef; createObject: () => Promise<PDFObject> }[] = [];
  private readonly refsByKey = new Map<string | EncodedImage | DisplayItem[], PDFRef>();
  private readonly subsetsByFont = new Map<FontFace, SubsetFont>();
  private readonly operandsByColor = new Map<Color, string>();
  private readonly streamEncoder: StreamEncoder;
  readonly isGrayscale: boolean;

  constructor(
    private readonly context: PDFContext,
    private readonly options: PdfWriterOptions,
  ) {
    this.streamEncoder = new StreamEncoder(context, options);
    this.isGrayscale = options.isGrayscale ?? false;
  }

  getColorOperands(color: Color): string {
    return getOrCreate(this.operandsByColor, color, () => this.getColorComponents(color).map(toPdfNumber).join(' '));
  }

  getFont(font: FontFace): SubsetFont {
    return getOrCreate(this.subsetsByFont, font, () => new SubsetFont(font, this.context.nextRef()));
  }

  getImage(image: EncodedImage): PDFRef {
    return getOrCreate(this.refsByKey, image, () => {
      const { imageProcessor, timeSlicer } = this.options;
      const options = { imageProcessor, isGrayscale: this.isGrayscale, signal: timeSlicer.signal };
      const ref = this.context.nextRef();
      this.pendingObjects.push({ ref, createObject: () => createImageStream(this.context, image, options) });
      return ref;
    });
  }

  /** `ca` is the fill opacity, `CA` the stroke opacity and `BM` the blend mode. */
  getGraphicsState(parameterName: 'ca' | 'CA' | 'BM', value: number | string): PDFRef {
    return this.getDictionary(`${parameterName} ${value}`, () => ({ [parameterName]: value }));
  }

  getShading(paint: GradientPaint): PDFRef {
    const key = `${paint.type} ${paint.stops.map(stop => `${stop.offset} ${stop.color}`).join()}`;
    return this.getDictionary(key, () => createShading(paint, stop => this.getColorComponents(stop.color)));
  }

  /** Returns a transparency group with the shading, which reaches `radius` from the gradient's origin. */
  getShadingGroup(paint: GradientPaint, radius: number): PDFRef {
    const shadingRef = this.getShading(paint);
    return getOrCreate(this.refsByKey, `group ${shadingRef.objectNumber} ${radius}`, () =>
      this.addShadingGroup(shadingRef, radius),
    );
  }

  /** Returns a graphics state whose soft mask has the opacities of the stops, as far as `radius` reaches. */
  getGradientMask(paint: GradientPaint, radius: number): PDFRef {
    const key = `mask ${paint.type} ${radius} ${paint.stops.map(stop => `${stop.offset} ${stop.opacity}`).join()}`;
    return this.getDictionary(key, () => {
      const shading = createShading(paint, stop => [stop.opacity]);
      return { SMask: { S: 'Luminosity', G: this.addShadingGroup(shading, radius, 'DeviceGray') } };
    });
  }

  /** `transform` maps the gradient's coordinates to the initial coordinates of the content stream. */
  getShadingPattern(paint: GradientPaint, transform: Matrix): PDFRef {
    const pattern = { PatternType: 2, Shading: this.getShading(paint), Matrix: toPdfMatrix(transform) };
    return this.context.register(this.context.obj(pattern));
  }

  /** `transform` maps the tile's coordinates to the initial coordinates of the content stream. */
  getTilingPattern(tile: DisplayList, transform: Matrix): PDFRef {
    const formRef = this.getSharedForm(tile.items);
    return getOrCreate(this.refsByKey, `pattern ${formRef.objectNumber} ${formatMatrix(transform)}`, () => {
      const [width, height] = [tile.width, tile.height].map(toPdfNumber);
      const pattern = this.context.stream('/Tile Do', {
        PatternType: 1,
        PaintType: 1,
        TilingType: 1,
        BBox: [0, 0, width, height],
        XStep: width,
        YStep: height,
        Matrix: toPdfMatrix(transform),
        Resources: { XObject: { Tile: formRef } },
      });
      return this.context.register(pattern);
    });
  }

  getSharedForm(items: DisplayItem[]): PDFRef {
    return getOrCreate(this.refsByKey, items, () => {
      const formRef = this.context.nextRef();
      this.pendingForms.push({ items, formRef });
      return formRef;
    });
  }

  addForm({ operators, resources }: PdfContent, entries: PdfDictionary, ref: PDFRef = this.context.nextRef()): PDFRef {
    return this.addContentStream(
      operators,
      { Type: 'XObject', Subtype: 'Form', Resources: resources, ...entries },
      ref,
    );
  }

  addContentStream(content: string, dictionary?: PdfDictionary, ref: PDFRef = this.context.nextRef()): PDFRef {
    this.pendingObjects.push({ ref, createObject: () => this.streamEncoder.createStream(content, dictionary) });
    return ref;
  }

  async createPendingObjects(): Promise<void> {
    for (const { ref, createObject } of this.pendingObjects.splice(0)) {
      this.context.assign(ref, await createObject());
    }
  }

  async embedFonts(): Promise<void> {
    const { timeSlicer } = this.options;
    for (const font of this.subsetsByFont.values()) {
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
      this.context.assign(font.ref, await font.createFontDictionary(this.context, this.streamEncoder));
    }
    this.subsetsByFont.clear();
  }

  private addShadingGroup(shading: PDFRef | PdfDictionary, radius: number, colorSpace?: string): PDFRef {
    return this.addForm(
      { operators: '/Gradient sh', resources: { Shading: { Gradient: shading } } },
      { BBox: [-radius, -radius, radius, radius], Group: { S: 'Transparency', CS: colorSpace } },
    );
  }

  private getColorComponents(color: Color): number[] {
    const { red, green, blue } = getColorChannels(color);
    return (this.isGrayscale ? [getLuma(red, green, blue)] : [red, green, blue]).map(channel => channel / 255);
  }

  private getDictionary(key: string, createDictionary: () => PdfDictionary): PDFRef {
    return getOrCreate(this.refsByKey, key, () => this.context.register(this.context.obj(createDictionary())));
  }
}
