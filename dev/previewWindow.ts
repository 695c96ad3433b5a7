import type { AppServices } from '../src/api/AppServices';
import type { FakeDevice } from './fakes/createFakeDevice';

export type DevServices = AppServices & Omit<FakeDevice, 'documentPicker'>;

declare global {
  interface Window {
    /** Lets the device frame and the end-to-end tests control the fakes. */
    devServices: DevServices;
    /** Runs before the app starts, to set up a fault that startup meets. */
    configureDevServices?(services: DevServices): void;
  }
}
