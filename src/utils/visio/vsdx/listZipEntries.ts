import { unzipSync } from 'fflate';
import { getErrorMessage } from '../../errors';
import { VisioFormatError } from '../errors';

export const DOCUMENT_PART_NAME = 'visio/document.xml';

/** Part names are case-insensitive, and some ZIP writers on Windows separate them with backslashes. */
export function normalizePartName(path: string): string {
  return path
    .replace(/\\/g, '/')
    .replace(/^\.?\//, '')
    .toLowerCase();
}

/** Returns the inflated size of each part by normalized name. It inflates nothing; JSZip does not expose the sizes. */
export function listZipEntries(bytes: Uint8Array): Map<string, number> {
  const sizesByPartName = new Map<string, number>();
  try {
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        sizesByPartName.set(normalizePartName(name), originalSize);
        return false;
      },
    });
  } catch (error) {
    throw new VisioFormatError(`ZIP directory cannot be read: ${getErrorMessage(error)}`);
  }
  return sizesByPartName;
}
