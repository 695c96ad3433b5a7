import { testTimeSlicer } from '../../../test/builders/testTimeSlicer';
import { writeImageElement } from './writeImageElement';

it('encodes an image of several chunks as one base64 text', async () => {
  const bytes = Uint8Array.from({ length: 200_000 }, (_byte, index) => index % 251);

  const element = await writeImageElement({ mimeType: 'image/png', bytes, width: 1, height: 1 }, 'a', testTimeSlicer);

  expect(element).toContain(`href="data:image/png;base64,${Buffer.from(bytes).toString('base64')}"`);
});
