import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../utils/graphics/geometry';

/** Returns a view's size, which is `estimatedSize` until its first layout, and the `onLayout` handler for it. */
export function useMeasuredSize(estimatedSize: Partial<Size> = {}): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0, ...estimatedSize });
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another screen covers can be laid out without a size.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
