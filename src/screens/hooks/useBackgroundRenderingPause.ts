import { useEffect } from 'react';
import { useAppStore } from './useAppStore';

/** Keeps the JavaScript thread free for a page that the user is waiting for. */
export function useBackgroundRenderingPause(isPaused: boolean): void {
  const { pages } = useAppStore();
  useEffect(() => (isPaused ? pages.pauseBackgroundRendering() : undefined), [pages, isPaused]);
}
