import type { EdgeInsets } from 'react-native-safe-area-context';

export interface PreviewDevice {
  width: number;
  height: number;
  insets: EdgeInsets;
}

export const PREVIEW_DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  smallPhone: { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  phoneLandscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
  tabletPortrait: { width: 820, height: 1180, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
} satisfies Record<string, PreviewDevice>;

export type PreviewDeviceName = keyof typeof PREVIEW_DEVICES;
