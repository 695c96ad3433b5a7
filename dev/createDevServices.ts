import { chooseBrowserFiles } from './browser/browserFiles';
import { BrowserSystemActions } from './browser/BrowserSystemActions';
import { createCanvasViewCapture } from './browser/createCanvasViewCapture';
import { loadIndexedDbFileSystem } from './browser/IndexedDbFileSystem';
import { openIndexedDbDatabase } from './browser/openIndexedDbDatabase';
import { createFakeDevice } from './fakes/createFakeDevice';
import { createFixedSafeArea } from './fakes/createFixedSafeArea';
import { FakeImagePicker } from './fakes/FakeImagePicker';
import type { PreviewDevice } from './previewDevices';
import type { DevServices } from './previewWindow';
import { createPreviewRasterizer } from './rasterizer/createPreviewRasterizer';
import { PreviewPdfView } from './rasterizer/PreviewPdfView';

async function fetchAsset(assetPath: string): Promise<Uint8Array> {
  const response = await fetch(`/${assetPath}`);
  if (!response.ok) throw new Error(`assetPath ${assetPath} returned HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function createDevServices(previewDevice: PreviewDevice): Promise<DevServices> {
  const device = createFakeDevice(await loadIndexedDbFileSystem());
  return {
    ...device,
    ...createPreviewRasterizer(device),
    openDatabase: openIndexedDbDatabase,
    bundledAssets: { readAsset: fetchAsset },
    documentPicker: {
      pickFiles: async () =>
        (await chooseBrowserFiles({ multiple: true })).map(file => device.documentPicker.createExternalFile(file)),
    },
    imagePicker: new FakeImagePicker(async () => (await chooseBrowserFiles({ accept: 'image/*' }))[0]?.bytes),
    systemActions: new BrowserSystemActions(),
    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve)),
    viewCapture: createCanvasViewCapture(device.fileSystem),
    PdfView: PreviewPdfView,
    SafeAreaProvider: createFixedSafeArea(previewDevice.insets),
  };
}
