import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AnnotatorScreen } from '../annotator/AnnotatorScreen';
import { ConvertScreen } from '../convert/ConvertScreen';
import { ConvertSettingsScreen } from '../convert/ConvertSettingsScreen';
import { LicensesScreen } from '../settings/LicensesScreen';
import { LicenseTextScreen } from '../settings/LicenseTextScreen';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { UploadScreen } from '../upload/UploadScreen';
import { UploadsScreen } from '../upload/UploadsScreen';
import { ViewerScreen } from '../viewer/ViewerScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// iOS goes back only on a swipe from the edge, because a swipe elsewhere pans, draws or moves a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// No screen uses a modal presentation, because iOS would show it above the app's sheets and dialogs.
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Viewer" component={ViewerScreen} />
      <Stack.Screen name="Annotator" component={AnnotatorScreen} />
      <Stack.Screen
        name="Convert"
        component={ConvertScreen}
        options={{ animation: 'slide_from_bottom', animationDuration: MOTION_DURATION_MS }}
      />
      <Stack.Screen name="Upload" component={UploadScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Screen name="ConvertSettings" component={ConvertSettingsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
    </Stack.Navigator>
  );
}
