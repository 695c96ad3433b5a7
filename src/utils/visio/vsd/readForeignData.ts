import { concatBytes } from '../../binary/concatBytes';
import type { ForeignData } from '../model/shapeSheet';
import { findChild, readData, seekData, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';

const FOREIGN_TYPE_OFFSET = 36;
const PICTURE_TYPES_BY_CODE: Record<number, ForeignData['type'] | undefined> = { 0: 'MetaFile', 4: 'EnhMetaFile' };
const OLE_LENGTH_OFFSET = 8;

/** Returns the shape's own picture or OLE object, if it has one. */
export function readForeignData(shape: Chunk): ForeignData | undefined {
  const picture = findChild(shape, ChunkType.picture);
  if (picture) return createForeignData(readPictureType(shape), readData(picture));
  const oleBlockList = findChild(shape, ChunkType.oleBlockList);
  if (!oleBlockList) return undefined;
  const byteLength = seekData(oleBlockList, OLE_LENGTH_OFFSET, 4).readUint32();
  const blocks = oleBlockList.children.map(block => readData(block));
  return createForeignData('Object', concatBytes(blocks).subarray(0, byteLength));
}

function createForeignData(type: ForeignData['type'], bytes: Uint8Array): ForeignData {
  return { type, loadBytes: async () => bytes };
}

function readPictureType(shape: Chunk): ForeignData['type'] {
  const properties = findChild(findChild(shape, ChunkType.singleRowList), ChunkType.foreignProperties);
  return (properties && PICTURE_TYPES_BY_CODE[seekData(properties, FOREIGN_TYPE_OFFSET, 2).readUint16()]) ?? 'Bitmap';
}
