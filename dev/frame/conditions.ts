import { AMPLE_FREE_BYTES } from '../fakes/MemoryFileSystem';
import type { DevServices } from '../previewWindow';

const LOW_FREE_BYTES = 20_000_000;

/** What each checkbox beside the device frame does to the fakes. */
export const CONDITIONS: Record<string, (services: DevServices, isOn: boolean) => void> = {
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
};
