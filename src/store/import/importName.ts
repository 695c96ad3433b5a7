import { sanitizeName } from '../../utils/names/itemName';
import { getFileExtension } from '../../utils/visio/identifyFile';

export interface ImportName {
  baseName: string;
  /** Empty when the provider's name has none. */
  extension: string;
  fileName: string;
}

/** Some providers report the last segment of a URL as the name. Such a name has no spaces. */
function decodePercentEncoding(name: string): string {
  try {
    return name.includes(' ') ? name : decodeURIComponent(name);
  } catch {
    // The percent sign is part of the name, as in "100%.pdf".
    return name;
  }
}

/** `fallbackName` stands in when the provider reports no name, or only an extension. */
export function parseImportName(providerName: string | null, fallbackName: string): ImportName {
  const name = decodePercentEncoding(providerName ?? '').trim();
  const extension = getFileExtension(name);
  const suffix = extension === '' ? '' : `.${extension}`;
  const baseName = sanitizeName(name.slice(0, name.length - suffix.length)) || fallbackName;
  return { baseName, extension, fileName: baseName + suffix };
}
