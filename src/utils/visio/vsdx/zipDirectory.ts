// JSZip does not expose an entry's size before it is inflated, so these functions read the directory with fflate.

import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { getErrorMessage } from '../../errors';
import { enforceLimit, LimitExceededError } from '../../limits';
import { VisioFormatError } from '../errors';

export const DOCUMENT_PART_NAME = 'visio/document.xml';
const CONTENT_TYPES_PART_NAME = '[content_types].xml';
const MAX_CONTENT_TYPES_BYTES = 1024 * 1024;

/** Part names are case-insensitive, and some ZIP writers on Windows separate them with backslashes. */
export function normalizePartName(path: string): string {
  return path
    .replace(/\\/g, '/')
    .replace(/^\.?\//, '')
    .toLowerCase();
}

/** Returns the inflated size of each part by normalized name. It inflates nothing. */
export function listZipEntries(bytes: Uint8Array): Map<string, number> {
  const sizesByPartName = new Map<string, number>();
  let entryCount = 0;
  readEntries(bytes, ({ name, originalSize }) => {
    enforceLimit('partCount', ++entryCount);
    sizesByPartName.set(normalizePartName(name), originalSize);
    return false;
  });
  return sizesByPartName;
}

export function isStencilPackage(bytes: Uint8Array): boolean {
  const contentTypeParts = readEntries(
    bytes,
    entry => normalizePartName(entry.name) === CONTENT_TYPES_PART_NAME && entry.originalSize <= MAX_CONTENT_TYPES_BYTES,
  );
  return contentTypeParts.some(part => isomorphicDecode(part).includes('vnd.ms-visio.stencil'));
}

function readEntries(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Uint8Array[] {
  try {
    return Object.values(unzipSync(bytes, { filter }));
  } catch (error) {
    if (error instanceof LimitExceededError) throw error;
    throw new VisioFormatError(`ZIP archive cannot be read: ${getErrorMessage(error)}`);
  }
}
