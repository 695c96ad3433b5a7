/**
 * pdf.js continues a render in `requestAnimationFrame`, which a covered WebView may never call. Messages are not
 * throttled, and they let a cancellation in between two steps of a render.
 */
export function replaceAnimationFrames(): void {
  const callbacks = new Map<number, FrameRequestCallback>();
  const { port1, port2 } = new MessageChannel();
  let nextHandle = 1;

  port1.onmessage = ({ data: handle }: MessageEvent<number>) => {
    const callback = callbacks.get(handle);
    callbacks.delete(handle);
    callback?.(performance.now());
  };
  window.requestAnimationFrame = callback => {
    const handle = nextHandle++;
    callbacks.set(handle, callback);
    port2.postMessage(handle);
    return handle;
  };
  window.cancelAnimationFrame = handle => callbacks.delete(handle);
}
