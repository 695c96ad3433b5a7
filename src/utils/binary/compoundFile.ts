import { parse, type CFB$Container } from 'cfb';

import { getErrorMessage } from '../errors';

/** The bytes are not a readable OLE compound file ([MS-CFB]). */
export class CompoundFileError extends Error {
  override readonly name = 'CompoundFileError';
}

const STREAM_ENTRY_TYPE = 2;

/** Returns the streams of a compound file by their path below the root storage, such as `Storage/Stream`. */
export function readCompoundFileStreams(bytes: Uint8Array): Map<string, Uint8Array> {
  const { FileIndex: entries, FullPaths: fullPaths } = parseContainer(bytes);
  const streamsByPath = new Map<string, Uint8Array>();
  entries.forEach((entry, index) => {
    if (entry.type !== STREAM_ENTRY_TYPE || entry.size === 0) return;
    const path = fullPaths[index].slice(fullPaths[0].length);
    if (!ArrayBuffer.isView(entry.content)) throw new CompoundFileError(`stream "${path}" has no sectors`);
    streamsByPath.set(path, entry.content);
  });
  return streamsByPath;
}

function parseContainer(bytes: Uint8Array): CFB$Container {
  try {
    return parse(bytes);
  } catch (error) {
    throw new CompoundFileError(`compound file is damaged: ${getErrorMessage(error)}`);
  }
}
