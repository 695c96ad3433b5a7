import type { ImagePicker, ImagePickerResult } from '../../src/api/device/ImagePicker';

export class FakeImagePicker implements ImagePicker {
  isPermissionDenied: boolean = false;

  /** `chooseImage` returns undefined when the user cancels. */
  constructor(public chooseImage: () => Promise<Uint8Array | undefined> = async () => undefined) {}

  async pickImage(): Promise<ImagePickerResult> {
    if (this.isPermissionDenied) return { status: 'permissionDenied' };
    const bytes = await this.chooseImage();
    return bytes ? { status: 'picked', bytes } : { status: 'canceled' };
  }
}
