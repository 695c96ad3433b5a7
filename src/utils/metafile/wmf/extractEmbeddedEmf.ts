import { concatBytes } from '../../binary/concatBytes';
import { detectPictureFormat } from '../../images/detectPictureFormat';
import { createRecordReader } from '../Playback';
import type { WmfFile } from './readWmf';
import { WMF_RECORDS } from './wmfRecordTypes';

// The layout of a META_ESCAPE_ENHANCED_METAFILE record ([MS-WMF] 2.3.6.25).
const COMMENT_IDENTIFIER = 0x43464d57;
const COMMENT_IDENTIFIER_OFFSET = 10;
const PART_SIZE_OFFSET = 32;
const PART_DATA_OFFSET = 44;

/** Windows keeps the original inside a WMF file that it converts from an EMF file. */
export function extractEmbeddedEmf({ records }: WmfFile): Uint8Array | undefined {
  const parts: Uint8Array[] = [];
  let remainingBytes = 0;
  for (const record of records) {
    if (record.type !== WMF_RECORDS.escape || record.byteCount < PART_DATA_OFFSET) continue;
    const reader = createRecordReader(record, COMMENT_IDENTIFIER_OFFSET);
    if (reader.readUint32() !== COMMENT_IDENTIFIER) continue;
    parts.push(reader.bytes.subarray(PART_DATA_OFFSET, PART_DATA_OFFSET + reader.seek(PART_SIZE_OFFSET).readUint32()));
    remainingBytes = reader.readUint32();
  }
  const bytes = concatBytes(parts);
  return remainingBytes === 0 && detectPictureFormat(bytes) === 'emf' ? bytes : undefined;
}
