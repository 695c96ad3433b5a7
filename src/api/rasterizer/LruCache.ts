interface LruCacheOptions<Value> {
  maxWeight: number;
  getWeight(value: Value): number;
  onRemove?(value: Value): void;
}

/** Evicts the least recently used values beyond `maxWeight`, but never the value that was set last. */
export class LruCache<Key, Value> {
  /** In order of use, oldest first. */
  private readonly values = new Map<Key, Value>();
  private totalWeight = 0;

  constructor(private readonly options: LruCacheOptions<Value>) {}

  get(key: Key): Value | undefined {
    const value = this.values.get(key);
    if (value === undefined) return undefined;
    this.values.delete(key);
    this.values.set(key, value);
    return value;
  }

  set(key: Key, value: Value): void {
    this.delete(key);
    this.totalWeight += this.options.getWeight(value);
    for (const oldestKey of this.values.keys()) {
      if (this.totalWeight <= this.options.maxWeight) break;
      this.delete(oldestKey);
    }
    this.values.set(key, value);
  }

  delete(key: Key): void {
    const value = this.values.get(key);
    if (value === undefined) return;
    this.values.delete(key);
    this.totalWeight -= this.options.getWeight(value);
    this.options.onRemove?.(value);
  }
}
