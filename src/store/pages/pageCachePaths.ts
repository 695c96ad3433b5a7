import type { StoragePath } from '../../api/device/FileSystem';
import type { RenderOptions } from '../../utils/visio/Diagram';
import { getDocumentCacheDirectory } from '../storage/paths';
import CRC32 from 'crc-32';

/** Raise this when the engine's output changes, so that cached pages are drawn again and failed pages are retried. */
export const RENDERER_VERSION = 2;

export type PageVariant = Omit<RenderOptions, 'signal'>;

/** The page as the file stores it. */
export const DEFAULT_VARIANT: PageVariant = { target: 'screen' };

function getRenderDirectory(documentId: string): StoragePath {
  return `${getDocumentCacheDirectory(documentId)}/renderer-${RENDERER_VERSION}`;
}

/** Identifies a layer visibility. It is a checksum, so that it fits a file name on pages with hundreds of layers. */
export function getLayerKey(visibleLayerIds: readonly number[] | undefined): string {
  return visibleLayerIds ? (CRC32.str([...visibleLayerIds].sort().join()) >>> 0).toString(16) : 'stored';
}

function getVariantPathPrefix(documentId: string, pageIndex: number, variant: PageVariant): string {
  const { target, background = 'asDrawn', visibleLayerIds } = variant;
  const layerKey = getLayerKey(visibleLayerIds);
  return `${getRenderDirectory(documentId)}/page-${pageIndex}.${target}.${background}.${layerKey}`;
}

export function getSvgPath(documentId: string, pageIndex: number, variant: PageVariant): StoragePath {
  return `${getVariantPathPrefix(documentId, pageIndex, variant)}.svg`;
}

export function getShapeTextsPath(documentId: string, pageIndex: number, variant: PageVariant): StoragePath {
  return `${getVariantPathPrefix(documentId, pageIndex, variant)}.texts.json`;
}

export function getPageIndexPath(documentId: string, pageIndex: number): StoragePath {
  return `${getRenderDirectory(documentId)}/page-${pageIndex}.json`;
}

export function getCommentsPath(documentId: string): StoragePath {
  return `${getRenderDirectory(documentId)}/comments.json`;
}
