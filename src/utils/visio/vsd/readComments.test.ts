import { testTimeSlicer } from '../../../../test/builders/testTimeSlicer';
import { loadVsdDocument } from '../../../../test/builders/vsd/loadVsd';
import { VisioFormatError } from '../errors';
import { ChunkType } from './chunkTypes';

const DAMAGED_ANNOTATIONS = { type: ChunkType.annotationList, children: [{ type: ChunkType.annotation }] };

it('reads a comment with its page, author and date', async () => {
  const annotation = { type: ChunkType.annotation, cells: { ReviewerID: 2, Date: 39467.75, Comment: 'Check it' } };
  const reviewers = ['Ana', 'Ben'].map((Name, index) => ({
    type: ChunkType.reviewer,
    cells: { Name, ReviewerID: index + 1 },
  }));
  const document = await loadVsdDocument({
    documentSheet: { sections: [{ type: ChunkType.reviewerList, rows: reviewers }] },
    pages: [{}, { id: 4, sections: [{ type: ChunkType.annotationList, rows: [annotation] }] }],
  });

  expect(await document.loadComments()).toEqual([
    { pageId: 4, authorName: 'Ben', createdAt: '2008-01-20T18:00:00', text: 'Check it' },
  ]);
});

it('reports a damaged comment', async () => {
  const document = await loadVsdDocument({ pages: [{ chunks: [DAMAGED_ANNOTATIONS] }] });

  await expect(document.loadComments()).rejects.toThrow(VisioFormatError);
});

it('reads the shapes of a page with a damaged comment', async () => {
  const { pages } = await loadVsdDocument({ pages: [{ chunks: [DAMAGED_ANNOTATIONS], shapes: [{ id: 1 }] }] });

  expect((await pages[0].loadContents(testTimeSlicer)).shapes).toHaveLength(1);
});
