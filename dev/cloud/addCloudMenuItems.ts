import { Alert, DevSettings } from 'react-native';
import { CLOUD_CONDITIONS } from './cloudConditions';
import type { FakeCloudProvider } from './FakeCloudProvider';

/** Adds a toggle for each cloud condition to React Native's developer menu. */
export function addCloudMenuItems(providers: FakeCloudProvider[]): void {
  for (const [name, applyCondition] of Object.entries(CLOUD_CONDITIONS)) {
    let isOn = false;
    DevSettings.addMenuItem(`Toggle: ${name}`, () => {
      isOn = !isOn;
      providers.forEach(provider => applyCondition(provider, isOn));
      Alert.alert(name, isOn ? 'On' : 'Off');
    });
  }
}
