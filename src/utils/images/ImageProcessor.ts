import type { Size } from '../graphics/geometry';
import type { TransparencyOptions } from './alphaChannel';

/** A bitmap in a format that SVG and PDF can both embed. `width` and `height` are in pixels. */
export interface EncodedImage extends Size {
  mimeType: 'image/png' | 'image/jpeg';
  bytes: Uint8Array;
}

/** A bitmap as PDF stores it: zlib streams of 8-bit samples, row by row from the top. */
export interface ImageSamples extends Size {
  /** One sample per pixel with `isGrayscale`, otherwise red, green and blue. */
  colorBytes: Uint8Array;
  /** Absent when every pixel is opaque. */
  alphaBytes?: Uint8Array;
}

export interface TranscodeOptions {
  /** A larger image is downscaled to this size. A smaller one keeps its size, unless it is an SVG file. */
  maxLongSidePx: number;
  isGrayscale?: boolean;
  /** The new value for each of the 256 values of a color channel. */
  toneCurve?: number[];
  /** Applies to a BMP file only. */
  transparency?: TransparencyOptions;
  /** A second BMP file, whose brightness becomes the opacity of the first. */
  maskBytes?: Uint8Array;
  signal?: AbortSignal;
}

/** An image is downscaled to this size before it is embedded in a PDF. */
export const MAX_EMBEDDED_LONG_SIDE_PX = 2048;

/**
 * Pixel work that is too slow for Hermes. The app runs it in the rasterizer's WebView.
 * Both methods decode a PNG, JPEG, GIF, BMP, TIFF, WebP or SVG file and apply its EXIF orientation. They reject with
 * `ImageFormatError` when they cannot decode it, and with `EnvironmentError` when the processor itself fails.
 */
export interface ImageProcessor {
  /** Encodes the image again without metadata. A JPEG stays a JPEG, and every other format becomes a PNG. */
  transcodeImage(bytes: Uint8Array, options: TranscodeOptions): Promise<EncodedImage>;
  /** Returns the result of `splitImageSamples` for the image's pixels. */
  extractSamples(bytes: Uint8Array, options: TranscodeOptions): Promise<ImageSamples>;
}
