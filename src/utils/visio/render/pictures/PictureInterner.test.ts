import { testTimeSlicer } from '../../../../../test/builders/testTimeSlicer';
import { PictureInterner } from './PictureInterner';

const FIRST_BYTES = new Uint8Array(300_000);

async function internSecondPicture(bytes) {
  const interner = new PictureInterner();
  await interner.internBytes(FIRST_BYTES, testTimeSlicer);
  return interner.internBytes(bytes, testTimeSlicer);
}

it('returns the first of two equal pictures', async () => {
  expect((await internSecondPicture(FIRST_BYTES.slice())) === FIRST_BYTES).toBe(true);
});

it('keeps a picture that differs only in its last byte', async () => {
  const bytes = FIRST_BYTES.slice().fill(1, -1);

  expect((await internSecondPicture(bytes)) === bytes).toBe(true);
});
