// The standard security handler, revision 2 (ISO 32000-1, 7.6.3).
import { createHash } from 'node:crypto';
import { PDFDocument, PDFHexString, PDFName } from 'pdf-lib';

const PASSWORD_PADDING = Buffer.from('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a', 'hex');
const KEY_LENGTH = 5;
const PERMISSIONS = -4;
const FILE_ID = Buffer.alloc(16, 1);
const PAGE_CONTENT = 'BT /F 28 Tf 64 750 Td (Service contract) Tj /F 14 Tf 0 -36 Td (Site A, level 2) Tj ET';

function hashBytes(...parts: Uint8Array[]): Buffer {
  return createHash('md5').update(Buffer.concat(parts)).digest();
}

/** OpenSSL 3 no longer offers RC4. */
function encryptRc4(key: Uint8Array, data: Uint8Array): Buffer {
  const state = Array.from({ length: 256 }, (_value, index) => index);
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i] + key[i % key.length]) % 256;
    [state[i], state[j]] = [state[j], state[i]];
  }
  const output = Buffer.from(data);
  for (let offset = 0, j = 0; offset < output.length; offset++) {
    const i = (offset + 1) % 256;
    j = (j + state[i]) % 256;
    [state[i], state[j]] = [state[j], state[i]];
    output[offset] ^= state[(state[i] + state[j]) % 256];
  }
  return output;
}

/** Returns a one-page PDF that opens only with `password`. */
export async function buildEncryptedPdf(password: string): Promise<Uint8Array> {
  const paddedPassword = Buffer.concat([Buffer.from(password), PASSWORD_PADDING], PASSWORD_PADDING.length);
  const ownerHash = encryptRc4(hashBytes(paddedPassword).subarray(0, KEY_LENGTH), paddedPassword);
  const permissionBytes = new Uint8Array(Int32Array.of(PERMISSIONS).buffer);
  const fileKey = hashBytes(paddedPassword, ownerHash, permissionBytes, FILE_ID).subarray(0, KEY_LENGTH);

  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  const contentRef = context.nextRef();
  const objectKey = hashBytes(fileKey, Uint8Array.of(contentRef.objectNumber, 0, 0, 0, 0)).subarray(0, KEY_LENGTH + 5);
  context.assign(contentRef, context.stream(new Uint8Array(encryptRc4(objectKey, Buffer.from(PAGE_CONTENT)))));
  const { node } = document.addPage();
  node.set(PDFName.Contents, contentRef);
  node.set(PDFName.Resources, context.obj({ Font: { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } } }));

  const [O, U, id] = [ownerHash, encryptRc4(fileKey, PASSWORD_PADDING), FILE_ID].map(bytes =>
    PDFHexString.of(bytes.toString('hex')),
  );
  context.trailerInfo.Encrypt = context.obj({ Filter: 'Standard', V: 1, R: 2, O, U, P: PERMISSIONS });
  context.trailerInfo.ID = context.obj([id, id]);
  return document.save({ useObjectStreams: false });
}
