import type { Size } from '../graphics/geometry';

/** A bitmap in a format that SVG and PDF can both embed. `width` and `height` are in pixels. */
export interface EncodedImage extends Size {
  mimeType: 'image/png' | 'image/jpeg';
  bytes: Uint8Array;
}

export interface TranscodeOptions {
  /** A larger image is downscaled to this size. A smaller one keeps its size. */
  maxLongSidePx: number;
  isGrayscale?: boolean;
  signal?: AbortSignal;
}

/** Pixel work that is too slow for Hermes. The app runs it in the rasterizer's WebView. */
export interface ImageProcessor {
  /**
   * Decodes a PNG, JPEG, GIF, BMP or WebP file, applies its EXIF orientation and encodes it again without metadata.
   * A JPEG stays a JPEG, and every other format becomes a PNG.
   */
  transcodeImage(bytes: Uint8Array, options: TranscodeOptions): Promise<EncodedImage>;
}
