import type { HostInstance } from 'react-native';
import type { SystemActions } from '../../src/api/device/systemServices';

/** Records what the app asked the system to do. */
export class FakeSystemActions implements SystemActions {
  isLaunchScreenVisible: boolean = true;
  hapticCount: number = 0;
  appSettingsOpenCount: number = 0;
  clipboardText?: string;
  appearance?: string;
  screenReaderFocus?: HostInstance;
  readonly openedUrls: string[] = [];

  async hideLaunchScreen(): Promise<void> {
    this.isLaunchScreenVisible = false;
  }

  triggerLightHaptic(): void {
    this.hapticCount++;
  }

  setScreenReaderFocus(view: HostInstance): void {
    this.screenReaderFocus = view;
  }

  copyText(text: string): void {
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount++;
  }

  setAppearance(appearance: string): void {
    this.appearance = appearance;
  }
}
