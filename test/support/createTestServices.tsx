import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { View } from 'react-native';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFixedSafeArea } from '../../dev/fakes/createFixedSafeArea';
import { MemoryFileSystem } from '../../dev/fakes/MemoryFileSystem';
import { PREVIEW_DEVICES } from '../../dev/previewDevices';
import type { AppServices } from '../../src/api/AppServices';
import { createDatabaseOpener } from './openTestDatabase';
import { createTestRasterizer } from './rasterizer/createTestRasterizer';

export type TestServices = AppServices & FakeDevice & ReturnType<typeof createTestRasterizer>;

/** One device. Its files and database outlive the app, so passing it to a second store or render is a restart. */
export function createTestServices(): TestServices {
  const fileSystem = new MemoryFileSystem();
  return {
    ...createFakeDevice(fileSystem),
    ...createTestRasterizer(fileSystem),
    openDatabase: createDatabaseOpener(),
    bundledAssets: {
      readAsset: async assetPath => new Uint8Array(await readFile(join(__dirname, '../../assets', assetPath))),
    },
    yieldToEventLoop: () => setImmediate(),
    viewCapture: {
      captureView: (_view, sizePx, destinationPath) => fileSystem.writeFile(destinationPath, JSON.stringify(sizePx)),
    },
    PdfView: props => <View testID="pdf-view" {...props} />,
    SafeAreaProvider: createFixedSafeArea(PREVIEW_DEVICES.phone.insets),
  };
}
