import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const MAX_FILE_NAME_BYTES = 255;
/** Path separators, and leading dots, which would hide the file. Stored names have no control characters. */
const UNSAFE_CHARACTERS = /[/\\]|^\.+/g;

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  pdf: 'application/pdf',
  vsd: 'application/vnd.visio',
  vdx: 'application/vnd.visio',
  vsdx: 'application/vnd.ms-visio.drawing',
  vsdm: 'application/vnd.ms-visio.drawing.macroenabled.12',
  vstx: 'application/vnd.ms-visio.template',
};

export interface OutgoingName {
  /** One path segment of at most 255 bytes of UTF-8. */
  fileName: string;
  mimeType: string;
}

export function getOutgoingName(documentName: string, extension: string): OutgoingName {
  const characters = Array.from(documentName.replace(UNSAFE_CHARACTERS, '_'));
  const buildFileName = (): string => `${characters.join('')}.${extension}`;
  while (utf8fromStringLoose(buildFileName()).length > MAX_FILE_NAME_BYTES) characters.pop();
  return { fileName: buildFileName(), mimeType: MIME_TYPES_BY_EXTENSION[extension] };
}
