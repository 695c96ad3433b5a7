import { ByteReader, OutOfBoundsError } from '../../binary/ByteReader';
import { ANSI_CODE_PAGE } from '../../binary/windowsText';

const SUMMARY_STREAM_PATH = '\x05DocumentSummaryInformation';

// [MS-OLEPS] 2.20 and 2.21.
const FIRST_PROPERTY_SET_POINTER_OFFSET = 44;
const PROPERTY_COUNT_OFFSET = 4;
const PROPERTY_VALUE_OFFSET = 4;
const CODE_PAGE_PROPERTY_ID = 1;
const APPLICATION_VERSION_PROPERTY_ID = 0x17;

export function readApplicationMajorVersion(streamsByPath: Map<string, Uint8Array>): number | null {
  const version = readIntegerProperty(streamsByPath, APPLICATION_VERSION_PROPERTY_ID);
  return version === undefined ? null : version >>> 16;
}

/** Returns the code page of the computer that saved the file. */
export function readSystemCodePage(streamsByPath: Map<string, Uint8Array>): number {
  return (readIntegerProperty(streamsByPath, CODE_PAGE_PROPERTY_ID) ?? ANSI_CODE_PAGE) & 0xffff;
}

function readIntegerProperty(streamsByPath: Map<string, Uint8Array>, propertyId: number): number | undefined {
  const summaryStream = streamsByPath.get(SUMMARY_STREAM_PATH);
  if (!summaryStream) return undefined;
  try {
    const reader = new ByteReader(summaryStream);
    const propertySetOffset = reader.seek(FIRST_PROPERTY_SET_POINTER_OFFSET).readUint32();
    const propertyCount = reader.seek(propertySetOffset + PROPERTY_COUNT_OFFSET).readUint32();
    for (let index = 0; index < propertyCount; index++) {
      const id = reader.readUint32();
      const propertyOffset = propertySetOffset + reader.readUint32();
      if (id === propertyId) return reader.seek(propertyOffset + PROPERTY_VALUE_OFFSET).readUint32();
    }
    return undefined;
  } catch (error) {
    // A drawing opens without its properties.
    if (error instanceof OutOfBoundsError) return undefined;
    throw error;
  }
}
