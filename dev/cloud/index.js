// The phone entry with the fake cloud in place of Dropbox and Google Drive. `npm run start:fake-cloud` serves it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createDeviceServices } from '../../src/api/device/createDeviceServices';
import { App } from '../../src/App';
import { addCloudMenuItems } from './addCloudMenuItems';
import { createFakeCloudProviders } from './FakeCloudProvider';

const deviceServices = createDeviceServices();
const services = { ...deviceServices, cloudProviders: createFakeCloudProviders(deviceServices) };
addCloudMenuItems(Object.values(services.cloudProviders));

function FakeCloudApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => FakeCloudApp);
