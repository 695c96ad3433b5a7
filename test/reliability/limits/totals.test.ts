import { LIMITS } from '../../../src/utils/limits';
import { openDiagram } from '../../../src/utils/visio/openDiagram';
import { readDocument } from '../../../src/utils/visio/readDocument';
import { ChunkType } from '../../../src/utils/visio/vsd/chunkTypes';
import { testTimeSlicer } from '../../builders/testTimeSlicer';
import { buildVsd } from '../../builders/vsd/buildVsd';
import { openTestDiagram, testEnvironment } from '../../builders/vsdx/openTestDiagram';
import { createList, defineEditedXml } from './fileBuilders';

const LARGE_ELEMENT_COUNT = 0.6 * LIMITS.elementCount;
const BYTES_PER_TAB_CELL = 5.5;
/** Either format counts more than half of the `elementCount` limit for it, and is quick to skip those elements. */
const LARGE_SHAPE = {
  id: 1,
  text: 'LARGE',
  chunks: [{ type: ChunkType.tabsList, children: [{ data: Buffer.alloc(LARGE_ELEMENT_COUNT * BYTES_PER_TAB_CELL) }] }],
};

/** Loads every master and page, and returns the limits that refuse them. */
async function findExceededLimits(format, spec) {
  const xmlFiles = defineEditedXml(spec, xml => xml.replaceAll('LARGE', '<a/>'.repeat(LARGE_ELEMENT_COUNT)));
  const document = await readDocument(format === 'vsd' ? buildVsd(spec) : xmlFiles[format](), format, testTimeSlicer);
  const limitNames = [];
  for (const drawing of [...document.mastersById.values(), ...document.pages]) {
    await drawing.loadContents(testTimeSlicer).catch(error => limitNames.push(error.limitName));
  }
  return limitNames;
}

describe.each(['vsdx', 'vdx', 'vsd'])('a .%s', format => {
  const drawings = [1, 2].map(id => ({ id, shapes: [LARGE_SHAPE] }));

  it('counts the elements of each foreground page separately', async () => {
    expect(await findExceededLimits(format, { pages: drawings })).toEqual([]);
  });

  it('counts the elements of its masters together', async () => {
    expect(await findExceededLimits(format, { masters: drawings })).toEqual(['elementCount']);
  });

  it('counts the elements of its background pages together', async () => {
    const pages = drawings.map(page => ({ ...page, isBackground: true }));

    expect(await findExceededLimits(format, { pages })).toEqual(['elementCount']);
  });
});

it('reads a shape list of a .vdx once, however often the file refers to it', async () => {
  const { vdx } = defineEditedXml({ pages: [{ shapes: [{ id: 1 }] }] }, xml =>
    xml.replace('</Shapes>', '</Shapes><Shapes ListIndex="0"/>'),
  );
  const { pages } = await readDocument(vdx(), 'vdx', testTimeSlicer);

  expect((await pages[0].loadContents(testTimeSlicer)).shapes).toHaveLength(1);
});

it('refuses to index many instances of a master with a long name', async () => {
  const diagram = await openTestDiagram({
    masters: [{ id: 1, name: 'a'.repeat(100_000), shapes: [{}] }],
    pages: [{ shapes: createList(100, () => ({ masterId: 1 })) }],
  });

  await expect(diagram.indexPage(0)).rejects.toMatchObject({ limitName: 'elementCount' });
});

describe('a .vsdx with too many comments', () => {
  let diagram;

  beforeAll(async () => {
    const { vsdx } = defineEditedXml({ comments: [{ pageId: 0, text: 'Check' }] }, xml =>
      xml.replace('<CommentList>', match => match + '<CommentEntry/>'.repeat(LIMITS.elementCount)),
    );
    diagram = await openDiagram(vsdx(), 'vsdx', testEnvironment);
  });

  it('refuses the comments', async () => {
    await expect(diagram.loadComments()).rejects.toMatchObject({ limitName: 'elementCount' });
  });

  it('still indexes its pages', async () => {
    expect(await diagram.indexPage(0)).toMatchObject({ objects: [] });
  });
});
