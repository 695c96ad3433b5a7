import { buildCompoundFile } from '../../../test/builders/vsd/buildVsd';
import { CompoundFileError, readCompoundFileStreams } from './compoundFile';

const SECTOR_LENGTH = 512;

function buildFile() {
  const bytes = buildCompoundFile({ 'Storage/Stream': new Uint8Array(10 * SECTOR_LENGTH).fill(7) });
  const view = Buffer.from(bytes.buffer);
  const entryOffset = view.indexOf('Stream', 0, 'utf16le');
  return { bytes, view, entryOffset };
}

it('returns a stream by its path', () => {
  expect([...readCompoundFileStreams(buildFile().bytes).get('Storage/Stream')]).toEqual(
    Array(10 * SECTOR_LENGTH).fill(7),
  );
});

it('rejects a file that lacks its last sectors', () => {
  const { bytes } = buildFile();

  expect(() => readCompoundFileStreams(bytes.subarray(0, -3 * SECTOR_LENGTH))).toThrow(CompoundFileError);
});

it('stops at a cycle in a sector chain', () => {
  const { bytes, view, entryOffset } = buildFile();
  const firstSector = view.readInt32LE(entryOffset + 116);
  view.writeInt32LE(firstSector + 1, entryOffset + 116);
  view.writeInt32LE(firstSector, SECTOR_LENGTH + 4 * (firstSector + 2));

  expect(readCompoundFileStreams(bytes).get('Storage/Stream')).toHaveLength(3 * SECTOR_LENGTH);
});

it('rejects directory entries that are siblings of each other', () => {
  const { bytes, view } = buildFile();
  const directoryOffset = view.indexOf('Root Entry', 0, 'utf16le');
  view.writeInt32LE(2, directoryOffset + 128 + 72);
  view.writeInt32LE(1, directoryOffset + 2 * 128 + 72);

  expect(() => readCompoundFileStreams(bytes)).toThrow(CompoundFileError);
});

it('gives a sector to only one of the streams that claim it', () => {
  const content = new Uint8Array(10 * SECTOR_LENGTH);
  const bytes = buildCompoundFile({ First: content, Other: content });
  const view = Buffer.from(bytes.buffer);
  const firstSector = view.readInt32LE(view.indexOf('First', 0, 'utf16le') + 116);
  view.writeInt32LE(firstSector + 1, view.indexOf('Other', 0, 'utf16le') + 116);

  const streams = readCompoundFileStreams(bytes);

  expect([streams.get('First').length, streams.get('Other').length]).toEqual([content.length, 0]);
});

it('rejects a directory of more than 20,000 entries', () => {
  const bytes = buildCompoundFile({ Entries: new Uint8Array(20_001 * 128) });
  const view = Buffer.from(bytes.buffer);
  const directorySectorOffset = 48;
  view.writeInt32LE(view.readInt32LE(view.indexOf('Entries', 0, 'utf16le') + 116), directorySectorOffset);

  expect(() => readCompoundFileStreams(bytes)).toThrow('Directory is too long');
});
