import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import type { SystemActions } from './systemServices';

export const deviceSystemActions: SystemActions = {
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  triggerLightHaptic: () => HapticFeedback.trigger('impactLight'),
  setScreenReaderFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  setAppearance: appearance => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
