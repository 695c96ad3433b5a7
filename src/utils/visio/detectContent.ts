import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { LimitExceededError } from '../limits';
import { decodeXml } from '../xml/decodeXml';
import { parseXml } from '../xml/parseXml';
import { XmlSyntaxError } from '../xml/XmlSyntaxError';
import { VisioFormatError } from './errors';
import { DOCUMENT_PART_NAME, isStencilPackage, listZipEntries } from './vsdx/zipDirectory';

/** What a file holds, whatever its name says. */
export type DetectedContent =
  /** A damaged file has no readable versions. */
  | { type: 'vsd'; fileVersion: number | null; visioVersion: string | null }
  | { type: 'vsdx' | 'vdx' | 'pdf' }
  | { type: 'stencil' }
  | { type: 'protected' }
  | { type: 'unknown' };

const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const ZIP_SIGNATURE = 'PK\x03\x04';
const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept this many bytes before the header. */
const MAX_PDF_SIGNATURE_OFFSET = 1024;
const HEAD_BYTES = 32 * 1024;
const PART_NAME_PATTERN = /visio\/|\[Content_Types]/;

export async function detectContent(bytes: Uint8Array): Promise<DetectedContent> {
  const head = isomorphicDecode(bytes.subarray(0, MAX_PDF_SIGNATURE_OFFSET + PDF_SIGNATURE.length));
  if (head.startsWith(COMPOUND_FILE_SIGNATURE)) return detectCompoundFileContent(bytes);
  if (head.startsWith(ZIP_SIGNATURE)) return detectZipContent(bytes);
  if ((await readRootElementName(bytes.subarray(0, HEAD_BYTES))) === 'VisioDocument') return { type: 'vdx' };
  return { type: head.includes(PDF_SIGNATURE) ? 'pdf' : 'unknown' };
}

async function detectCompoundFileContent(bytes: Uint8Array): Promise<DetectedContent> {
  const { readVsdEdition } = await import('./vsd/readVsdEdition');
  try {
    const edition = readVsdEdition(bytes);
    if (edition.type === 'notVisio') return { type: 'unknown' };
    if (edition.type === 'rightsProtected') return { type: 'protected' };
    return { type: 'vsd', fileVersion: edition.fileVersion, visioVersion: edition.visioVersion };
  } catch (error) {
    if (!(error instanceof VisioFormatError)) throw error;
    return { type: 'vsd', fileVersion: null, visioVersion: null };
  }
}

function detectZipContent(bytes: Uint8Array): DetectedContent {
  try {
    if (!listZipEntries(bytes).has(DOCUMENT_PART_NAME)) return { type: 'unknown' };
    return { type: isStencilPackage(bytes) ? 'stencil' : 'vsdx' };
  } catch (error) {
    const head = isomorphicDecode(bytes.subarray(0, HEAD_BYTES));
    // A package with too many parts is accepted, so that opening it reports the limit.
    if (error instanceof LimitExceededError) return { type: PART_NAME_PATTERN.test(head) ? 'vsdx' : 'unknown' };
    if (!(error instanceof VisioFormatError)) throw error;
    // A truncated archive has lost its directory, but its first entries still carry their names.
    return { type: head.includes('visio/') ? 'vsdx' : 'unknown' };
  }
}

async function readRootElementName(headBytes: Uint8Array): Promise<string | undefined> {
  const topLevelNames: string[] = [];
  try {
    const xml = await decodeXml(headBytes);
    if (/^\s*</.test(xml)) await parseXml(xml, { readChild: name => void topLevelNames.push(name) });
  } catch (error) {
    // `headBytes` usually ends in the middle of the document.
    if (!(error instanceof XmlSyntaxError)) throw error;
  }
  return topLevelNames[0];
}
