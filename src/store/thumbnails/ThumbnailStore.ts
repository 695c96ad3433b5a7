import type { UseQueryOptions } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoragePath } from '../../api/device/FileSystem';
import type { RasterPage } from '../../api/rasterizer/PageRasterizer';
import { withRasterDocument } from '../../api/rasterizer/withRasterDocument';
import { getFitScale, type Size } from '../../utils/graphics/geometry';
import { AbortError, throwIfAborted } from '../../utils/tasks/abort';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import {
  canOpenDocument,
  findDocument,
  getDocument,
  updateDocument,
  type Document,
} from '../database/documentRepository';
import type { LibraryContext } from '../files/LibraryContext';
import { RENDERER_VERSION } from '../pages/pageCachePaths';
import { getDocumentCacheDirectory } from '../storage/paths';

/** The largest size at which a thumbnail is shown, in dp. */
const MAX_SIZE: Size = { width: 280, height: 210 };
const PIXELS_PER_DP = 2;

export interface Thumbnail {
  documentId: string;
  path: StoragePath;
  aspectRatio: number;
}

interface PageImage {
  page: RasterPage;
  imageUri: string;
  /** In whole dp. */
  size: Size;
}

/** Asks the host view to show the first page of `document`, and to report when it can be captured. */
export interface CaptureRequest extends PageImage {
  id: string;
  document: Document;
  onReady(view: View): void;
  onError(error: Error): void;
}

function getSizePx({ width, height }: Size): Size {
  return { width: width * PIXELS_PER_DP, height: height * PIXELS_PER_DP };
}

/** Serves thumbnails from the cache, and makes the missing or outdated ones one at a time. */
export class ThumbnailStore {
  readonly captureRequest: StoreApi<CaptureRequest | null> = createStore<CaptureRequest | null>(() => null);
  private readonly queue = new SerialQueue();

  constructor(private readonly context: LibraryContext) {}

  /** The query is canceled when its last row leaves the screen. It is always stale, because the cache can be emptied. */
  getQuery(document: Document): UseQueryOptions<Thumbnail> {
    return {
      queryKey: ['thumbnail', document.id, document.updatedAt],
      queryFn: ({ signal }) => this.loadThumbnail(document, signal),
      enabled: canOpenDocument(document) && document.pageCount !== null,
      staleTime: 0,
    };
  }

  private async loadThumbnail(listedDocument: Document, signal: AbortSignal): Promise<Thumbnail> {
    const listedThumbnail = await this.findCachedThumbnail(listedDocument);
    if (listedThumbnail) return listedThumbnail;
    // Making a thumbnail refreshes no list, so the stored row can have one that the listed row lacks.
    const document = await getDocument(this.context.database, listedDocument.id);
    const storedThumbnail = await this.findCachedThumbnail(document);
    return storedThumbnail ?? this.queue.runTask(() => this.createThumbnail(document, signal), signal);
  }

  private async findCachedThumbnail(document: Document): Promise<Thumbnail | undefined> {
    const thumbnail = getRecordedThumbnail(document);
    const sizeBytes = thumbnail && (await this.context.services.fileSystem.getFileSize(thumbnail.path));
    return sizeBytes === undefined ? undefined : thumbnail;
  }

  private async createThumbnail(document: Document, signal: AbortSignal): Promise<Thumbnail> {
    const { database, services } = this.context;
    const pageImage = await this.rasterizeFirstPage(document, signal);
    // Image views cache by URI, so every capture gets a new one.
    const path = `${getPathPrefix(document)}${nanoid()}.png`;
    try {
      const view = await this.waitForHostView(document, pageImage, signal);
      await services.fileSystem.removePath(getThumbnailDirectory(document.id));
      await services.viewCapture.captureView(view, getSizePx(pageImage.size), path);
    } finally {
      this.captureRequest.setState(null, true);
    }
    const aspectRatio = pageImage.size.width / pageImage.size.height;
    await updateDocument(database, document.id, { thumbnailPath: path, thumbnailAspectRatio: aspectRatio });
    const isDeleted = (await findDocument(database, document.id)) === undefined;
    if (isDeleted) await services.fileSystem.removePath(getDocumentCacheDirectory(document.id));
    return { documentId: document.id, path, aspectRatio };
  }

  private async rasterizeFirstPage(document: Document, signal: AbortSignal): Promise<PageImage> {
    const { pageRasterizer } = this.context.services;
    const options = { priority: 'background', signal } as const;
    const source = await this.context.pages.getRasterSource(document, 0, { signal });
    return withRasterDocument(pageRasterizer, { ...options, source }, async rasterDocument => {
      const [page] = rasterDocument.pages;
      const scale = getFitScale(page, MAX_SIZE);
      const size = {
        width: Math.max(1, Math.round(page.width * scale)),
        height: Math.max(1, Math.round(page.height * scale)),
      };
      const region = { x: 0, y: 0, width: page.width, height: page.height };
      const imageUri = await pageRasterizer.rasterizeRegion(rasterDocument, {
        ...options,
        pageIndex: 0,
        region,
        sizePx: getSizePx(size),
      });
      return { page, imageUri, size };
    });
  }

  private waitForHostView(document: Document, pageImage: PageImage, signal: AbortSignal): Promise<View> {
    throwIfAborted(signal);
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new AbortError()));
      this.captureRequest.setState({ ...pageImage, id: nanoid(), document, onReady: resolve, onError: reject }, true);
    });
  }
}

/** Returns the thumbnail that the row of `document` names, unless it is outdated. Its file may have left the cache. */
export function getRecordedThumbnail(document: Document): Thumbnail | undefined {
  const { id: documentId, thumbnailPath: path, thumbnailAspectRatio: aspectRatio } = document;
  const isCurrent = path !== null && aspectRatio !== null && path.startsWith(getPathPrefix(document));
  return isCurrent ? { documentId, path, aspectRatio } : undefined;
}

function getThumbnailDirectory(documentId: string): StoragePath {
  return `${getDocumentCacheDirectory(documentId)}/thumbnail`;
}

/** A thumbnail is current until the document or the renderer changes. */
function getPathPrefix({ id, updatedAt }: Document): string {
  return `${getThumbnailDirectory(id)}/${RENDERER_VERSION}.${Date.parse(updatedAt)}.`;
}
