/** Compressing a page takes Hermes longer than drawing it, so the app does it in the rasterizer's WebView. */
export interface StreamCompressor {
  /** Returns a zlib stream. A string must be ASCII. Rejects with `EnvironmentError` when the compressor fails. */
  compressContent(content: string | Uint8Array, signal?: AbortSignal): Promise<Uint8Array>;
}
