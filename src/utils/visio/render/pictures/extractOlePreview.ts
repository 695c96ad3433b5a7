import { ByteReader } from '../../../binary/ByteReader';
import { readCompoundFileStreams } from '../../../binary/compoundFile';
import { detectPictureFormat } from '../../../images/detectPictureFormat';
import { ImageFormatError } from '../../../images/ImageFormatError';

const PRESENTATION_STREAM_PREFIX = '\x02OlePres';
/** The aspect, the page index, the advise flags, a reserved field, the width and the height. */
const PRESENTATION_ATTRIBUTE_BYTES = 24;

/** Reads an OLEPresentationStream ([MS-OLEDS] 2.3.4). */
function readPresentation(bytes: Uint8Array): Uint8Array | undefined {
  const reader = new ByteReader(bytes);
  // A negative marker announces one of the standard clipboard formats, which include all picture formats.
  if (reader.readInt32() >= 0) return undefined;
  const targetDeviceOffset = reader.skip(4).offset;
  reader.seek(targetDeviceOffset + reader.readUint32() + PRESENTATION_ATTRIBUTE_BYTES);
  const byteCount = reader.readUint32();
  return bytes.subarray(reader.offset, reader.offset + byteCount);
}

/** Returns the picture that an embedded object's compound file caches for programs that cannot run the object. */
export function extractOlePreview(bytes: Uint8Array): Uint8Array {
  for (const [path, streamBytes] of readCompoundFileStreams(bytes)) {
    const pictureBytes = path.startsWith(PRESENTATION_STREAM_PREFIX) ? readPresentation(streamBytes) : undefined;
    if (pictureBytes && detectPictureFormat(pictureBytes)) return pictureBytes;
  }
  throw new ImageFormatError('embedded object has no preview picture');
}
