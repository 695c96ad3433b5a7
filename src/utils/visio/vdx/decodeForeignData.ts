import { fromBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '../../binary/concatBytes';
import { getErrorMessage } from '../../errors';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';

const CHUNK_LENGTH = 128 * 1024;
const BASE64_GROUP_LENGTH = 4;

/** Decodes the base64 text of a `ForeignData` element, which can have white space anywhere. */
export async function decodeForeignData(text: string, timeSlicer?: TimeSlicer): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let incompleteGroup = '';
  for (let index = 0; index < text.length; index += CHUNK_LENGTH) {
    if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
    const base64 = incompleteGroup + text.slice(index, index + CHUNK_LENGTH).replace(/\s+/g, '');
    const completeLength = base64.length - (base64.length % BASE64_GROUP_LENGTH);
    chunks.push(decodeBase64(base64.slice(0, completeLength)));
    incompleteGroup = base64.slice(completeLength);
  }
  return concatBytes([...chunks, decodeBase64(incompleteGroup)]);
}

function decodeBase64(base64: string): Uint8Array {
  try {
    return fromBase64(base64);
  } catch (error) {
    throw new VisioFormatError(`ForeignData is not base64: ${getErrorMessage(error)}`);
  }
}
