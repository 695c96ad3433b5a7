declare function requestIdleCallback(callback: () => void): unknown;

/**
 * React Native's scheduler runs an idle callback as soon as no event, render or timer is queued, without waiting for a
 * frame. `setImmediate` is a microtask, and on Android `setTimeout` waits for a frame and stops in the background.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve()));
}
