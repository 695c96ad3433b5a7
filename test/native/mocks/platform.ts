import { Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

/** Applies until the end of the current test. */
export function setPlatform(platform: (typeof PLATFORMS)[number]) {
  Platform.OS = platform;
}

afterEach(() => setPlatform('ios'));
