import type { SystemFlag } from '../../src/api/device/systemServices';

export class FakeFlag implements SystemFlag {
  private readonly listeners = new Set<(value: boolean) => void>();

  constructor(private value: boolean) {}

  getValue(): boolean {
    return this.value;
  }

  setValue(value: boolean): void {
    if (value === this.value) return;
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }

  subscribe(listener: (value: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
