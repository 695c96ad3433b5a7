import { createContext, useContext } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getPageTransform } from '../../utils/viewport/camera';
import type { PageTransform } from '../../utils/viewport/pageTransform';
import type { SharedCamera } from './sharedCamera';

export const SharedCameraContext = createContext<SharedCamera | undefined>(undefined);

/**
 * Returns where a page is on screen, updated on the UI thread in the same frame as the page. Children of `Viewport`
 * pass its value to the worklets in `utils/viewport/pageTransform`.
 */
export function usePageTransform(pageIndex: number): DerivedValue<PageTransform> {
  const sharedCamera = useContext(SharedCameraContext);
  if (sharedCamera === undefined) throw new Error('usePageTransform was called outside Viewport');
  const { layout, camera } = sharedCamera;
  return useDerivedValue(() => getPageTransform(layout.get(), camera.get(), pageIndex));
}
