import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { useServices } from './useServices';

/** A screen reader does not focus a view that is still transparent or off screen. */
const FOCUS_DELAY_MS = 2 * MOTION_DURATION_MS;

/** Returns a ref whose view takes the screen reader's focus, which only a native modal moves by itself. */
export function useInitialFocus<Instance extends HostInstance>(): RefObject<Instance | null> {
  const { systemActions } = useServices();
  const viewRef = useRef<Instance>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) systemActions.setScreenReaderFocus(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [systemActions]);

  return viewRef;
}
