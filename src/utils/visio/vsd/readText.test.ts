import { loadVsdDocument, resolveVsdShape } from '../../../../test/builders/vsd/loadVsd';
import { ChunkType } from './chunkTypes';

function defineCharacterRows(...rows) {
  return { type: ChunkType.characterList, rows: rows.map(row => ({ type: ChunkType.character, ...row })) };
}

function getTexts(shape) {
  return shape.text.filter(token => token.type === 'text').map(token => token.text);
}

it('starts each row after the characters of the rows before it', async () => {
  const paragraphRows = [3, 3].map(characterCount => ({ type: ChunkType.paragraph, characterCount }));
  const sections = [
    defineCharacterRows({ characterCount: 4 }, { characterCount: 0 }),
    { type: ChunkType.paragraphList, rows: paragraphRows },
  ];

  const shape = await resolveVsdShape({ text: 'ab\ncd\n', sections });

  expect(shape.text).toEqual([
    { type: 'character', rowIndex: 0 },
    { type: 'paragraph', rowIndex: 0 },
    { type: 'text', text: 'ab\n' },
    { type: 'paragraph', rowIndex: 1 },
    { type: 'text', text: 'c' },
    { type: 'character', rowIndex: 1 },
    { type: 'text', text: 'd\n' },
  ]);
});

it.each([
  { fileVersion: 6, text: '\x1e of \x1e' },
  { fileVersion: 11, text: '\ufffc of \ufffc' },
])('numbers the fields of version $fileVersion text', async ({ fileVersion, text }) => {
  const shape = await resolveVsdShape({ text }, { fileVersion });

  expect(shape.text).toEqual([
    { type: 'field', rowIndex: 0 },
    { type: 'text', text: ' of ' },
    { type: 'field', rowIndex: 1 },
  ]);
});

it('ends the last paragraph at a null character', async () => {
  expect(getTexts(await resolveVsdShape({ text: 'Pump\0' }, { fileVersion: 6 }))).toEqual(['Pump\n']);
});

it("overrides the master's text with empty text", async () => {
  const masters = [{ id: 2, shapes: [{ id: 5, text: 'Label\n' }] }];

  expect((await resolveVsdShape({ masterId: 2, masterShapeId: 5, text: '' }, { masters })).text).toEqual([]);
});

describe('version 6 code pages', () => {
  const fonts = [{ family: 'Arial' }, { family: 'Arial', charset: 204 }, { family: 'MS Gothic', charset: 128 }];

  it('decodes each run in the code page of its font', async () => {
    const sections = [defineCharacterRows(...[3, 2, 1].map(Font => ({ characterCount: 2, cells: { Font } })))];

    const shape = await resolveVsdShape({ text: '\x90\x7d\xc4\xe0\xc4\xe0', sections }, { fileVersion: 6, fonts });

    expect(getTexts(shape)).toEqual(['図', 'Да', 'Äà']);
  });

  it("uses the font of the master's text style", async () => {
    const styleSheets = [{ id: 3, sections: [defineCharacterRows({ cells: { Font: 2 } })] }];
    const masters = [{ id: 2, shapes: [{ id: 5, textStyleId: 3 }] }];

    const shape = await resolveVsdShape(
      { masterId: 2, masterShapeId: 5, text: '\xc4\xe0' },
      { fileVersion: 6, fonts, styleSheets, masters },
    );

    expect(getTexts(shape)).toEqual(['Да']);
  });

  it('decodes names in the code page of the document', async () => {
    const { pages } = await loadVsdDocument({ fileVersion: 6, codePage: 1251, pages: [{ name: '\xc4\xe0' }] });

    expect(pages[0].name).toBe('Да');
  });
});
