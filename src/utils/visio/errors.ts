/** The file's bytes contradict its format. */
export class VisioFormatError extends Error {
  override readonly name = 'VisioFormatError';
}
