import { readFileSync } from 'node:fs';
import { readVsd } from '../../src/utils/visio/vsd/readVsd';
import { testTimeSlicer } from '../builders/testTimeSlicer';
import { getCorpusPath } from './corpus';

it('reads the comment of a .vsd that Visio saved', async () => {
  const bytes = new Uint8Array(readFileSync(getCorpusPath('diagrams', 'poi-embedded-objects.vsd')));

  const comments = await (await readVsd(bytes, testTimeSlicer)).loadComments();

  expect(comments).toEqual([
    {
      pageId: 0,
      authorName: expect.stringMatching(/,News$/),
      createdAt: '2008-01-22T15:21:22',
      text: expect.stringMatching(/ zodiacal$/),
    },
  ]);
});
