import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { deviceSystemActions } from './deviceSystemActions';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('fades the launch screen out', async () => {
  await deviceSystemActions.hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

it('triggers a light impact', () => {
  deviceSystemActions.triggerLightHaptic();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
});

it('copies text', () => {
  deviceSystemActions.copyText('10.0.0.1');

  expect(Clipboard.setString).toHaveBeenCalledWith('10.0.0.1');
});

it('rejects a URL that no app opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(deviceSystemActions.openUrl('tel:1')).rejects.toThrow('Unable to open URL');
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('sets the appearance %s as the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceSystemActions.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
