import { nanoid } from 'nanoid';
import type { StoragePath } from '../../api/device/FileSystem';
import type { Annotation } from '../../utils/annotations/Annotation';
import type { Size } from '../../utils/graphics/geometry';
import { MAX_EMBEDDED_LONG_SIDE_PX, type EncodedImage } from '../../utils/images/ImageProcessor';
import { readJpegInfo } from '../../utils/images/jpegSegments';
import { readPngInfo } from '../../utils/images/readPngInfo';
import { throwIfAborted } from '../../utils/tasks/abort';
import { getDocumentDirectory } from '../storage/paths';
import { writeFileAtomically } from '../storage/temporaryFiles';
import type { StoreContext } from '../StoreContext';

const IMAGE_DIRECTORY = 'images';

export interface StoredImage {
  /** Relative to the document's directory. */
  imagePath: string;
  sizePx: Size;
}

function getImageStoragePath(documentId: string, imagePath: string): StoragePath {
  return `${getDocumentDirectory(documentId)}/${imagePath}`;
}

export function getImageUri({ services }: StoreContext, documentId: string, imagePath: string): string {
  return services.fileSystem.getFileUri(getImageStoragePath(documentId, imagePath));
}

/** Stores a picked photo upright, downscaled and without metadata. Rejects with `ImageFormatError` for other bytes. */
export async function storeImage(
  { services }: StoreContext,
  documentId: string,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<StoredImage> {
  const options = { maxLongSidePx: MAX_EMBEDDED_LONG_SIDE_PX, signal };
  const image = await services.imageProcessor.transcodeImage(bytes, options);
  const imagePath = `${IMAGE_DIRECTORY}/${nanoid()}.${image.mimeType === 'image/png' ? 'png' : 'jpg'}`;
  await writeFileAtomically(services.fileSystem, getImageStoragePath(documentId, imagePath), image.bytes);
  throwIfAborted(signal);
  return { imagePath, sizePx: { width: image.width, height: image.height } };
}

export async function loadImage(
  { services }: StoreContext,
  documentId: string,
  imagePath: string,
): Promise<EncodedImage> {
  const bytes = await services.fileSystem.readFile(getImageStoragePath(documentId, imagePath));
  const isPng = imagePath.endsWith('.png');
  const { width, height } = isPng ? readPngInfo(bytes) : readJpegInfo(bytes);
  return { mimeType: isPng ? 'image/png' : 'image/jpeg', bytes, width, height };
}

/** Removes the document's image files that none of `annotations` shows. It never rejects, and the next call repeats it. */
export async function removeUnusedImages(
  { services: { fileSystem } }: StoreContext,
  documentId: string,
  annotations: readonly Annotation[],
): Promise<void> {
  const usedPaths = new Set(annotations.map(({ imagePath }) => imagePath));
  const entries = await fileSystem.listDirectory(getImageStoragePath(documentId, IMAGE_DIRECTORY)).catch(() => []);
  const unusedPaths = entries.map(({ name }) => `${IMAGE_DIRECTORY}/${name}`).filter(path => !usedPaths.has(path));
  await Promise.allSettled(unusedPaths.map(path => fileSystem.removePath(getImageStoragePath(documentId, path))));
}
