import { version } from '../../package.json';
import type { CloudProviderId } from '../../src/api/cloud/CloudProvider';
import type { DeviceInfo } from '../../src/api/device/systemServices';
import { createFakeCloudProviders, type FakeCloudProvider } from '../cloud/FakeCloudProvider';
import { FakeBackButton } from './FakeBackButton';
import { FakeFileProvider } from './FakeFileProvider';
import { FakeFlag } from './FakeFlag';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeOutbox } from './FakeOutbox';
import { FakeSystemActions } from './FakeSystemActions';
import type { MemoryFileSystem } from './MemoryFileSystem';

/** The part of `AppServices` that the preview and the tests share, typed so that callers can control each fake. */
export interface FakeDevice {
  fileSystem: MemoryFileSystem;
  documentPicker: FakeFileProvider;
  incomingFiles: FakeFileProvider;
  imagePicker: FakeImagePicker;
  systemShare: FakeOutbox;
  mailer: FakeOutbox;
  printer: FakeOutbox;
  supportAddress: string | undefined;
  cloudProviders: Record<CloudProviderId, FakeCloudProvider>;
  deviceInfo: DeviceInfo;
  systemActions: FakeSystemActions;
  backButton: FakeBackButton;
  onlineStatus: FakeFlag;
  foregroundStatus: FakeFlag;
}

export function createFakeDevice(fileSystem: MemoryFileSystem): FakeDevice {
  const fileProvider = new FakeFileProvider(fileSystem);
  const outbox = new FakeOutbox(fileSystem);
  const onlineStatus = new FakeFlag(true);
  return {
    fileSystem,
    documentPicker: fileProvider,
    incomingFiles: fileProvider,
    imagePicker: new FakeImagePicker(),
    systemShare: outbox,
    mailer: outbox,
    printer: outbox,
    supportAddress: 'support@example.com',
    cloudProviders: createFakeCloudProviders({ fileSystem, onlineStatus }),
    deviceInfo: {
      appVersion: version,
      buildNumber: '1',
      systemName: 'Preview',
      systemVersion: '1.0',
      localeTag: 'en-US',
      uses24HourClock: false,
    },
    systemActions: new FakeSystemActions(),
    backButton: new FakeBackButton(),
    onlineStatus,
    foregroundStatus: new FakeFlag(true),
  };
}
