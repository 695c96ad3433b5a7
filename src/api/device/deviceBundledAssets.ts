import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import * as RNFS from 'react-native-fs';
import type { BundledAssets } from './systemServices';

/** `assets/` is a folder reference in the Xcode project, and an asset source directory in Gradle. */
export const deviceBundledAssets: BundledAssets = {
  async readAsset(assetPath) {
    const base64 =
      Platform.OS === 'ios'
        ? await RNFS.readFile(`${RNFS.MainBundlePath}/assets/${assetPath}`, 'base64')
        : await RNFS.readFileAssets(assetPath, 'base64');
    return fromBase64(base64);
  },
};
