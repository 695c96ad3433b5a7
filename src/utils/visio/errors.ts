/** The file's bytes contradict its format. */
export class VisioFormatError extends Error {
  override readonly name = 'VisioFormatError';
}

/** The file is well-formed, but has no foreground page. */
export class NoPagesError extends Error {
  override readonly name = 'NoPagesError';
}
