import type { AppServices } from '../../api/AppServices';
import type { ExternalFile } from '../../api/device/ExternalFile';

const SAMPLE_ASSET_PATH = 'samples/site-a-network.vsdx';

/** Offers the bundled sample diagram as if the user had picked it. */
export function createSampleFile({ bundledAssets, fileSystem }: AppServices): ExternalFile {
  return {
    name: 'Site A network.vsdx',
    sizeBytes: null,
    copyTo: async destinationPath =>
      fileSystem.writeFile(destinationPath, await bundledAssets.readAsset(SAMPLE_ASSET_PATH)),
    release: () => Promise.resolve(),
  };
}
