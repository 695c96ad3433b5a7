/** An EMF+ record uses a feature that only its GDI copy can draw. The message names the feature. */
export class UnsupportedFeatureError extends Error {
  override readonly name = 'UnsupportedFeatureError';
}
