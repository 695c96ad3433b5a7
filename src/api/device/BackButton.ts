/** Android's back button and gesture. */
export interface BackButton {
  /** The newest handler runs first, and returns true to consume the press. Returns the unsubscribe function. */
  subscribe(handler: () => boolean): () => void;
}
