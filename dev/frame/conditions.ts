import { CLOUD_CONDITIONS } from '../cloud/cloudConditions';
import { AMPLE_FREE_BYTES } from '../fakes/MemoryFileSystem';
import type { DevServices } from '../previewWindow';

const LOW_FREE_BYTES = 20_000_000;

type Condition = (services: DevServices, isOn: boolean) => void;

const cloudConditions = Object.entries(CLOUD_CONDITIONS).map(([name, applyCondition]): [string, Condition] => [
  name,
  (services, isOn) => Object.values(services.cloudProviders).forEach(provider => applyCondition(provider, isOn)),
]);

/** What each checkbox beside the device frame does to the fakes. */
export const CONDITIONS: Record<string, Condition> = {
  Offline: (services, isOn) => services.onlineStatus.setValue(!isOn),
  'Low storage': (services, isOn) => {
    services.fileSystem.freeBytes = isOn ? LOW_FREE_BYTES : AMPLE_FREE_BYTES;
  },
  'Photo and camera access denied': (services, isOn) => {
    services.imagePicker.isPermissionDenied = isOn;
  },
  'No mail account': (services, isOn) => {
    services.mailer.hasMailAccount = !isOn;
  },
  ...Object.fromEntries(cloudConditions),
};
