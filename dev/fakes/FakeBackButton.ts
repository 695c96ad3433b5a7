import type { BackButton } from '../../src/api/device/BackButton';

export class FakeBackButton implements BackButton {
  private readonly handlers = new Set<() => boolean>();

  subscribe(handler: () => boolean): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** Returns false when no handler consumed the press. */
  press(): boolean {
    return [...this.handlers].reverse().some(handler => handler());
  }
}
