import type { SystemFlag } from '../../device/systemServices';

/**
 * Calls `onTimeout` after `durationMs` in the foreground, and returns the function that cancels it. The system suspends
 * the web process in the background, so the duration starts again on each return to the foreground.
 */
export function startForegroundTimeout(
  foregroundStatus: SystemFlag,
  durationMs: number,
  onTimeout: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (isForeground: boolean): void => {
    clearTimeout(timer);
    if (isForeground) timer = setTimeout(onTimeout, durationMs);
  };
  const unsubscribe = foregroundStatus.subscribe(restartTimer);
  restartTimer(foregroundStatus.getValue());
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
