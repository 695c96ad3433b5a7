import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LicensesScreen } from '../settings/LicensesScreen';
import { LicenseTextScreen } from '../settings/LicenseTextScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen uses a modal presentation, because iOS would show it above the app's sheets and dialogs.
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
    </Stack.Navigator>
  );
}
