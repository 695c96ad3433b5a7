export type ImageSource = 'library' | 'camera';

export type ImagePickerResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'canceled' | 'permissionDenied' | 'cameraUnavailable' };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
}
