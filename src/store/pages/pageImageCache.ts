import type { FileSystem } from '../../api/device/FileSystem';
import type { RasterSource } from '../../api/rasterizer/PageRasterizer';
import { writeFileAtomically } from '../storage/temporaryFiles';

/**
 * Returns the data URI of an image of a whole page. A diagram's is kept beside its SVG under `imageName`, so that it
 * shows again before the rasterizer has parsed that SVG. A PDF is not in the cache, and its pages are always drawn.
 */
export async function loadPageImage(
  fileSystem: FileSystem,
  source: RasterSource,
  imageName: string,
  drawImage: () => Promise<string>,
): Promise<string> {
  if (source.type === 'pdf') return drawImage();
  const path = `${source.path}.${imageName}.uri`;
  const cachedUri = await fileSystem.readText(path).catch(() => undefined);
  if (cachedUri) return cachedUri;

  const uri = await drawImage();
  // The page shows without waiting for the write, and also on a full disk.
  writeFileAtomically(fileSystem, path, uri).catch(() => undefined);
  return uri;
}
