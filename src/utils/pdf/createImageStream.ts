import type { PDFContext, PDFStream } from 'pdf-lib';
import { concatBytes } from '../binary/concatBytes';
import type { Size } from '../graphics/geometry';
import { ImageFormatError } from '../images/ImageFormatError';
import {
  MAX_EMBEDDED_LONG_SIDE_PX,
  type EncodedImage,
  type ImageProcessor,
  type ImageSamples,
} from '../images/ImageProcessor';
import { readJpegInfo } from '../images/jpegSegments';
import { PNG_COLOR_TYPES, readPngInfo, type PngInfo } from '../images/readPngInfo';
import type { PdfDictionary } from './pdfObjects';

interface ImageStreamOptions {
  imageProcessor: ImageProcessor;
  isGrayscale: boolean;
  signal?: AbortSignal;
}

const PLACEHOLDER_GRAY_LEVEL = 0xc0;
const JPEG_COLOR_ENTRIES_BY_COMPONENT_COUNT: Record<number, PdfDictionary> = {
  1: { ColorSpace: 'DeviceGray' },
  3: { ColorSpace: 'DeviceRGB' },
  // CMYK JPEG files store inverted samples, as Photoshop writes them, and browsers decode them so.
  4: { ColorSpace: 'DeviceCMYK', Decode: [1, 0, 1, 0, 1, 0, 1, 0] },
};

function getImageEntries({ width, height }: Size, filterName?: string): PdfDictionary {
  return { Type: 'XObject', Subtype: 'Image', Width: width, Height: height, BitsPerComponent: 8, Filter: filterName };
}

function createJpegStream(context: PDFContext, bytes: Uint8Array): PDFStream {
  const info = readJpegInfo(bytes);
  return context.stream(bytes, {
    ...getImageEntries(info, 'DCTDecode'),
    ...JPEG_COLOR_ENTRIES_BY_COMPONENT_COUNT[info.componentCount],
  });
}

/** PDF's Flate filter undoes PNG's row filters, so the compressed data needs no decoding. */
function createOpaquePngStream(context: PDFContext, info: PngInfo): PDFStream {
  const { width, bitDepth, colorType, palette } = info;
  const isRgb = colorType === PNG_COLOR_TYPES.rgb;
  const directColorSpace = isRgb ? 'DeviceRGB' : 'DeviceGray';
  return context.stream(concatBytes(info.dataChunks), {
    ...getImageEntries(info, 'FlateDecode'),
    BitsPerComponent: bitDepth,
    ColorSpace:
      colorType === PNG_COLOR_TYPES.indexed && palette
        ? ['Indexed', 'DeviceRGB', Math.floor(palette.length / 3) - 1, context.register(context.stream(palette))]
        : directColorSpace,
    DecodeParms: { Predictor: 15, Colors: isRgb ? 3 : 1, BitsPerComponent: bitDepth, Columns: width },
  });
}

function createSampleStream(context: PDFContext, samples: ImageSamples, isGrayscale: boolean): PDFStream {
  const entries = getImageEntries(samples, 'FlateDecode');
  const { colorBytes, alphaBytes } = samples;
  return context.stream(colorBytes, {
    ...entries,
    ColorSpace: isGrayscale ? 'DeviceGray' : 'DeviceRGB',
    SMask: alphaBytes && context.register(context.stream(alphaBytes, { ...entries, ColorSpace: 'DeviceGray' })),
  });
}

/** Only an image that PDF cannot hold as it is goes through the image processor. */
async function convertImage(
  context: PDFContext,
  image: EncodedImage,
  { imageProcessor, isGrayscale, signal }: ImageStreamOptions,
): Promise<PDFStream> {
  const options = { maxLongSidePx: MAX_EMBEDDED_LONG_SIDE_PX, isGrayscale, signal };
  const isUnchanged = !isGrayscale && Math.max(image.width, image.height) <= MAX_EMBEDDED_LONG_SIDE_PX;
  if (image.mimeType === 'image/jpeg') {
    const { bytes } = isUnchanged ? image : await imageProcessor.transcodeImage(image.bytes, options);
    return createJpegStream(context, bytes);
  }
  const info = readPngInfo(image.bytes);
  if (isUnchanged && !info.hasTransparency && !info.isInterlaced) return createOpaquePngStream(context, info);
  return createSampleStream(context, await imageProcessor.extractSamples(image.bytes, options), isGrayscale);
}

/** Returns an image XObject. An image whose pixels turn out to be damaged becomes a gray box. */
export async function createImageStream(
  context: PDFContext,
  image: EncodedImage,
  options: ImageStreamOptions,
): Promise<PDFStream> {
  try {
    return await convertImage(context, image, options);
  } catch (error) {
    if (!(error instanceof ImageFormatError)) throw error;
    const entries = { ...getImageEntries({ width: 1, height: 1 }), ColorSpace: 'DeviceGray' };
    return context.stream(Uint8Array.of(PLACEHOLDER_GRAY_LEVEL), entries);
  }
}
