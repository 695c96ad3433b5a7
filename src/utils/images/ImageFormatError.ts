/** A picture's bytes are empty, damaged or in a format that cannot be drawn. */
export class ImageFormatError extends Error {
  override readonly name = 'ImageFormatError';
}
