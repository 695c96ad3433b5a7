import { ByteReader, OutOfBoundsError } from '../../binary/ByteReader';
import { readCompoundFileStreams } from '../../binary/compoundFile';
import { convertToFormatError } from './damage';

export type VsdEdition = VsdDrawingEdition | { type: 'rightsProtected' } | { type: 'notVisio' };

export interface VsdDrawingEdition {
  type: 'drawing';
  /** 5 or less before Visio 2000, 6 for 2000 and 2002, and 11 for every later edition. */
  fileVersion: number;
  /** 11 is Visio 2003, 12 is 2007, 14 is 2010, 15 is 2013, and 16 is 2016 and later. */
  applicationMajorVersion: number | null;
  /** The application version as semver. */
  visioVersion: string | null;
}

export const DOCUMENT_STREAM_PATH = 'VisioDocument';
const SUMMARY_STREAM_PATH = '\x05DocumentSummaryInformation';
// The storage that describes how protected content is transformed: [MS-OFFCRYPTO] 2.1.
const DATA_SPACES_STORAGE_PATH = '\x06DataSpaces/';

const FILE_VERSION_OFFSET = 0x1a;
// [MS-OLEPS] 2.21 and 2.20.
const FIRST_PROPERTY_SET_POINTER_OFFSET = 44;
const APPLICATION_VERSION_PROPERTY_ID = 0x17;

/** Identifies the compound file `bytes`. Throws `VisioFormatError` when it is damaged. */
export function readVsdEdition(bytes: Uint8Array): VsdEdition {
  try {
    return identifyEdition(readCompoundFileStreams(bytes));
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
  const applicationMajorVersion = readApplicationMajorVersion(streamsByPath.get(SUMMARY_STREAM_PATH));
  return {
    type: 'drawing',
    fileVersion: new ByteReader(documentStream).seek(FILE_VERSION_OFFSET).readUint8(),
    applicationMajorVersion,
    visioVersion: applicationMajorVersion === null ? null : `${applicationMajorVersion}.0.0`,
  };
}

function readApplicationMajorVersion(summaryStream: Uint8Array | undefined): number | null {
  if (!summaryStream) return null;
  try {
    const reader = new ByteReader(summaryStream);
    const propertySetOffset = reader.seek(FIRST_PROPERTY_SET_POINTER_OFFSET).readUint32();
    const propertyCount = reader.seek(propertySetOffset).skip(4).readUint32();
    for (let index = 0; index < propertyCount; index++) {
      const propertyId = reader.readUint32();
      const valueOffset = propertySetOffset + reader.readUint32();
      if (propertyId === APPLICATION_VERSION_PROPERTY_ID) return reader.seek(valueOffset).skip(4).readUint32() >>> 16;
    }
    return null;
  } catch (error) {
    // The drawing does not depend on its properties.
    if (error instanceof OutOfBoundsError) return null;
    throw error;
  }
}
