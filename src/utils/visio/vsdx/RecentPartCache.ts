/** Keeps the bytes of the most recently used parts, up to `capacityBytes`, and always those of the last one. */
export class RecentPartCache {
  /** The least recently used is first. */
  private readonly bytesByPartName = new Map<string, Uint8Array>();
  private totalBytes = 0;

  constructor(private readonly capacityBytes: number) {}

  /** It keeps results and not promises, so that one caller's cancellation cannot fail another. */
  async getOrLoad(partName: string, loadBytes: () => Promise<Uint8Array>): Promise<Uint8Array> {
    const bytes = this.bytesByPartName.get(partName) ?? (await loadBytes());
    this.removePart(partName);
    for (const oldestPartName of this.bytesByPartName.keys()) {
      if (this.totalBytes + bytes.length <= this.capacityBytes) break;
      this.removePart(oldestPartName);
    }
    this.bytesByPartName.set(partName, bytes);
    this.totalBytes += bytes.length;
    return bytes;
  }

  private removePart(partName: string): void {
    this.totalBytes -= this.bytesByPartName.get(partName)?.length ?? 0;
    this.bytesByPartName.delete(partName);
  }
}
