import type { HostInstance, View } from 'react-native';
import type { Size } from '../../utils/graphics/geometry';
import type { StoragePath } from './FileSystem';

export interface BundledAssets {
  /** `assetPath` is relative to `assets/`, such as `fonts/Carlito-Regular.ttf`. */
  readAsset(assetPath: string): Promise<Uint8Array>;
}

export interface DeviceInfo {
  appVersion: string;
  buildNumber: string;
  systemName: string;
  systemVersion: string;
  /** BCP 47, for dates and numbers. */
  localeTag: string;
  uses24HourClock: boolean;
}

/** A boolean that the system reports. `subscribe` returns the unsubscribe function. */
export interface SystemFlag {
  getValue(): boolean;
  subscribe(listener: (value: boolean) => void): () => void;
}

export interface SecureStore {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface SystemActions {
  hideLaunchScreen(): Promise<void>;
  triggerLightHaptic(): void;
  setScreenReaderFocus(view: HostInstance): void;
  copyText(text: string): void;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Makes the keyboard, pickers and other system views follow the app's appearance. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export interface ViewCapture {
  /** Writes an attached `view` to `destinationPath` as a PNG of `sizePx`. */
  captureView(view: View, sizePx: Size, destinationPath: StoragePath): Promise<void>;
}
