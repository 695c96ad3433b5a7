import { ByteReader } from '../../binary/ByteReader';
import { readCompoundFileStreams } from '../../binary/compoundFile';
import { convertToFormatError } from './damage';
import { readApplicationMajorVersion } from './summaryProperties';

type VsdEdition = VsdDrawingEdition | { type: 'rightsProtected' } | { type: 'notVisio' };

interface VsdDrawingEdition {
  type: 'drawing';
  /** 5 or less before Visio 2000, 6 for 2000 and 2002, and 11 for every later edition. */
  fileVersion: number;
  /** Semver. Major 11 is Visio 2003, 12 is 2007, 14 is 2010, 15 is 2013, and 16 is 2016 and later. */
  visioVersion: string | null;
}

export const DOCUMENT_STREAM_PATH = 'VisioDocument';
// The storage that describes how protected content is transformed: [MS-OFFCRYPTO] 2.1.
const DATA_SPACES_STORAGE_PATH = '\x06DataSpaces/';

const FILE_VERSION_OFFSET = 0x1a;

const streamsByFile = new WeakMap<Uint8Array, Map<string, Uint8Array>>();

/** A file is identified and then opened, and this copies its streams out of the compound file only once. */
export function readVsdStreams(bytes: Uint8Array): Map<string, Uint8Array> {
  const streamsByPath = streamsByFile.get(bytes) ?? readCompoundFileStreams(bytes);
  streamsByFile.set(bytes, streamsByPath);
  return streamsByPath;
}

/** Identifies the compound file `bytes`. Throws `VisioFormatError` when it is damaged. */
export function readVsdEdition(bytes: Uint8Array): VsdEdition {
  try {
    return identifyEdition(readVsdStreams(bytes));
  } catch (error) {
    throw convertToFormatError(error);
  }
}

export function identifyEdition(streamsByPath: Map<string, Uint8Array>): VsdEdition {
  if ([...streamsByPath.keys()].some(path => path.startsWith(DATA_SPACES_STORAGE_PATH))) {
    return { type: 'rightsProtected' };
  }
  const documentStream = streamsByPath.get(DOCUMENT_STREAM_PATH);
  if (!documentStream) return { type: 'notVisio' };
  const applicationMajorVersion = readApplicationMajorVersion(streamsByPath);
  return {
    type: 'drawing',
    fileVersion: new ByteReader(documentStream).seek(FILE_VERSION_OFFSET).readUint8(),
    visioVersion: applicationMajorVersion === null ? null : `${applicationMajorVersion}.0.0`,
  };
}
