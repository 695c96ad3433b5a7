import { fromBase64 } from '@exodus/bytes/base64.js';
import * as RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { MAX_EMBEDDED_LONG_SIDE_PX } from '../../utils/images/ImageProcessor';
import { decodeFileUri } from './devicePaths';
import type { ImagePicker } from './ImagePicker';

// Without `includeExtra`, the system photo picker needs no access to the photo library.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Converts HEIC, which Android's WebView cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
  maxWidth: MAX_EMBEDDED_LONG_SIDE_PX,
  maxHeight: MAX_EMBEDDED_LONG_SIDE_PX,
  quality: 0.9,
  includeBase64: true,
};

export const deviceImagePicker: ImagePicker = {
  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) return { status: 'canceled' };
    if (errorCode === 'permission') return { status: 'permissionDenied' };
    if (errorCode === 'camera_unavailable') return { status: 'cameraUnavailable' };

    const { uri, base64 } = assets?.[0] ?? {};
    if (!uri || !base64) {
      throw new Error(`source ${source} returned no image: errorCode ${errorCode}, errorMessage ${errorMessage}`);
    }
    // The picker's temporary copy may still hold the photo's location. A failed removal must not lose a new photo.
    await RNFS.unlink(decodeFileUri(uri)).catch(() => undefined);
    return { status: 'picked', bytes: fromBase64(base64) };
  },
};
