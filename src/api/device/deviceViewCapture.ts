import { PixelRatio, Platform } from 'react-native';
import * as RNFS from 'react-native-fs';
import { captureRef } from 'react-native-view-shot';
import { prepareDestination } from './devicePaths';
import type { ViewCapture } from './systemServices';

export const deviceViewCapture: ViewCapture = {
  async captureView(view, sizePx, destinationPath) {
    // The library reads `width` and `height` as points on iOS, and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view, {
      format: 'png',
      // On Android, 'tmpfile' may write the image to external storage.
      result: 'base64',
      width: sizePx.width / pixelsPerUnit,
      height: sizePx.height / pixelsPerUnit,
      useRenderInContext: true,
    });
    await RNFS.writeFile(await prepareDestination(destinationPath), base64, 'base64');
  },
};
