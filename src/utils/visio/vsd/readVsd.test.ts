import { loadVsdContents, loadVsdDocument } from '../../../../test/builders/vsd/loadVsd';
import { ChunkType } from './chunkTypes';

it.each([
  { fileVersion: 6, isCompressed: true },
  { fileVersion: 11, isCompressed: true },
  { fileVersion: 11, isCompressed: false },
])('reads a shape from a file with %j', async options => {
  const { shapes } = await loadVsdContents([{ id: 7, name: 'Pump', cells: { PinX: 2.5 } }], options);

  expect(shapes.map(shape => [shape.id, shape.name, shape.cells.get('PinX')?.value])).toEqual([[7, 'Pump', 2.5]]);
});

it('rejects a file version before 6', async () => {
  await expect(loadVsdDocument({ fileVersion: 5 })).rejects.toThrow('fileVersion 5 is not 6 or 11');
});

it('lists pages in the order of the page list, not of their ids', async () => {
  const { pages } = await loadVsdDocument({
    pages: [
      { id: 4, name: 'Cover' },
      { id: 0, name: 'Plan' },
    ],
  });

  expect(pages.map(page => page.name)).toEqual(['Cover', 'Plan']);
});

it('lists a background page after the page that uses it', async () => {
  const { pages } = await loadVsdDocument({
    pages: [
      { id: 0, isBackground: true },
      { id: 1, backgroundPageId: 0 },
    ],
  });

  expect(pages).toMatchObject([
    { id: 1, isBackground: false, backgroundPageId: 0 },
    { id: 0, isBackground: true, backgroundPageId: undefined },
  ]);
});

it('reads all of a large page sheet when the document opens', async () => {
  const rows = Array.from({ length: 300 }, (_, index) => ({
    type: ChunkType.layer,
    cells: { Name: `Layer ${index}` },
  }));

  const { pages } = await loadVsdDocument({
    pages: [{ sections: [{ type: ChunkType.layerList, rows }], shapes: [{ id: 1 }] }],
  });

  expect(pages[0].pageSheet.sections[0].rows[299].cells.get('Name')?.value).toBe('Layer 299');
});

it('reads the page sheet of a master that defines a line end', async () => {
  const masters = [{ id: 2, name: 'Diamond', patternFlags: 0x402, cells: { PageWidth: 3 }, shapes: [{ id: 5 }] }];

  const master = (await loadVsdDocument({ masters })).mastersById.get(2);

  expect([master.name, master.patternFlags, master.pageSheet.cells.get('PageWidth').value]).toEqual([
    'Diamond',
    0x402,
    3,
  ]);
});
