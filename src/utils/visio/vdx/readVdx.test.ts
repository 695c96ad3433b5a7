import { testTimeSlicer } from '../../../../test/builders/testTimeSlicer';
import { buildVdxXml, encodeUtf8, VISIO_2003_NAMESPACE } from '../../../../test/builders/vdx/buildVdx';
import { createRectangle } from '../../../../test/builders/vsdx/diagramSpec';
import { XmlSyntaxError } from '../../xml/XmlSyntaxError';
import type { Cells, TextToken } from '../model/shapeSheet';
import { readVdx } from './readVdx';

const VISIO_2002_NAMESPACE = 'urn:schemas-microsoft-com:office:visio';

const FORMATTED_TEXT: TextToken[] = [
  { type: 'character', rowIndex: 0 },
  { type: 'paragraph', rowIndex: 0 },
  { type: 'text', text: '  Area:\n' },
  { type: 'field', rowIndex: 0, cachedText: '12' },
];
const CLEAN_XML = buildVdxXml({
  pages: [
    {
      name: 'Entrée',
      shapes: [{ id: 1, children: [createRectangle({ text: 'Shapes\ncafé', data: { Tag: 'P-1' } })] }],
    },
    {
      name: 'Second',
      shapes: [createRectangle({ id: 8, text: FORMATTED_TEXT }), createRectangle({ id: 9, beginShapeId: 8 })],
    },
  ],
});

async function readAllPages(bytes: Uint8Array) {
  const { pages } = await readVdx(bytes, testTimeSlicer);
  return Promise.all(
    pages.map(async ({ loadContents, ...page }) => ({ ...page, ...(await loadContents(testTimeSlicer)) })),
  );
}

async function readShapeXml(contentXml: string, { prolog = '', rootAttributes = '', tablesXml = '' } = {}) {
  const pagesXml = `<Pages><Page ID="0"><Shapes><Shape ID="1">${contentXml}</Shape></Shapes></Page></Pages>`;
  const xml = `${prolog}<VisioDocument ${rootAttributes}>${tablesXml}${pagesXml}</VisioDocument>`;
  const [{ shapes, connections }] = await readAllPages(encodeUtf8(xml));
  return { ...shapes[0], connections };
}

function getValues(cells: Cells) {
  return Object.fromEntries(Array.from(cells, ([name, cell]) => [name, cell.value]));
}

function encodeUtf16(xml: string) {
  return Buffer.from(xml.replace('utf-8', 'UTF-16'), 'utf16le');
}

it.each<[string, (xml: string) => string | Buffer]>([
  ['the 2002 namespace', xml => xml.replace(VISIO_2003_NAMESPACE, VISIO_2002_NAMESPACE)],
  ['no namespace', xml => xml.replace(/ xmlns="[^"]*"/, '')],
  ['a namespace prefix', xml => xml.replace(/<(\/?)(?=\w)/g, '<$1v:').replace('xmlns=', 'xmlns:v=')],
  ['a byte order mark', xml => `\ufeff${xml}`],
  ['UTF-16LE', xml => encodeUtf16(`\ufeff${xml}`)],
  ['UTF-16BE', xml => encodeUtf16(`\ufeff${xml}`).swap16()],
  ['UTF-16 without a byte order mark', encodeUtf16],
  ['a declared legacy encoding', xml => Buffer.from(xml.replace('utf-8', 'windows-1252'), 'latin1')],
  ['CRLF', xml => xml.replaceAll('\n', '\r\n')],
  ['indentation', xml => xml.replaceAll('><', '>\n    <')],
  ['comments that contain tags', xml => xml.replaceAll('<Shape ', '<!-- </Shapes> --><Shape ')],
  ['CDATA', xml => xml.replace('café', '<![CDATA[café]]>')],
])('reads a file with %s like the clean file', async (_variantName, createVariant) => {
  const bytes = new Uint8Array(Buffer.from(createVariant(CLEAN_XML)));

  expect(await readAllPages(bytes)).toEqual(await readAllPages(encodeUtf8(CLEAN_XML)));
});

describe('cells', () => {
  it('merges the 2007 extension of a row into that row', async () => {
    const { sections } = await readShapeXml(
      '<Char IX="0"><Size>0.5</Size></Char><vx:Char IX="0"><vx:Color>#112233</vx:Color></vx:Char>',
    );

    expect(sections[0].rows.map(row => getValues(row.cells))).toEqual([{ Size: '0.5', Color: '#112233' }]);
  });

  it('merges the 2010 extension of a geometry section into that section', async () => {
    const { sections } = await readShapeXml(
      '<Geom IX="0"><NoFill>1</NoFill></Geom><v14:Geom IX="0"><v14:NoQuickDrag>0</v14:NoQuickDrag></v14:Geom>',
    );

    expect(sections.map(section => getValues(section.cells))).toEqual([{ NoFill: '1', NoQuickDrag: '0' }]);
  });

  it('numbers geometry sections that have no index', async () => {
    expect((await readShapeXml('<Geom/><Geom/>')).sections.map(section => section.index)).toEqual([0, 1]);
  });

  it('numbers the cells of tab stops from 1', async () => {
    const { sections } = await readShapeXml(
      '<Tabs IX="0"><Tab IX="0"><Position>1</Position></Tab><Tab IX="1"><Alignment>2</Alignment></Tab></Tabs>',
    );

    expect(getValues(sections[0].rows[0].cells)).toEqual({ Position1: '1', Alignment2: '2' });
  });

  it('looks font id 0 up for the main font only', async () => {
    const tablesXml = '<Fonts><FontEntry ID="0" Name="Arial"/></Fonts>';

    const { sections } = await readShapeXml('<Char IX="0"><Font>0</Font><AsianFont>0</AsianFont></Char>', {
      tablesXml,
    });

    expect(getValues(sections[0].rows[0].cells)).toEqual({ Font: 'Arial', AsianFont: '0' });
  });

  it('restores the control characters that Visio 2002 writes as private-use characters', async () => {
    const { text } = await readShapeXml('<Text>a&#xE00A;b&#xe000;</Text>', {
      rootAttributes: `xmlns="${VISIO_2002_NAMESPACE}"`,
    });

    expect(text).toEqual([{ type: 'text', text: 'a\nb' }]);
  });
});

describe('files from other programs', () => {
  it('reads a local pin that Dia omitted as 0', async () => {
    const { cells } = await readShapeXml('<XForm><LocPinY>2</LocPinY></XForm>', { prolog: '<!-- Created by Dia -->' });

    expect(getValues(cells)).toEqual({ LocPinX: 0, LocPinY: '2' });
  });

  it('finds glue that only the formulas record', async () => {
    const { connections } = await readShapeXml(`
      <XForm1D><BeginX F="_WALKGLUE(BegTrigger,EndTrigger,WalkPreference)">1</BeginX><EndX>2</EndX></XForm1D>
      <Misc>
        <BegTrigger F="_XFTRIGGER(Sheet.4!EventXFMod)">2</BegTrigger>
        <EndTrigger F="_XFTRIGGER(Sheet.5!EventXFMod)">2</EndTrigger>
      </Misc>`);

    expect(connections).toEqual([{ fromShapeId: 1, fromCellName: 'BeginX', toShapeId: 4 }]);
  });
});

it("assigns the comments of a reviewer's overlay to the page that it annotates", async () => {
  const xml = buildVdxXml({ pages: [{}, { id: 5 }], comments: [{ pageId: 5, text: 'Move this' }] });

  const document = await readVdx(encodeUtf8(xml.replace('<Page ID="5"', '$& AssociatedPage="0"')), testTimeSlicer);

  expect(document.pages[1].isBackground).toBe(true);
  expect(await document.loadComments()).toMatchObject([{ pageId: 0, text: 'Move this' }]);
});

describe('markup that is longer than a scanned chunk', () => {
  const tags = '</Shapes>'.repeat(60_000);

  it('ignores the tags in a comment', async () => {
    const pages = await readAllPages(encodeUtf8(CLEAN_XML.replace('<Shapes>', `$&<!--${tags}-->`)));

    expect(pages).toEqual(await readAllPages(encodeUtf8(CLEAN_XML)));
  });

  it('reads the tags in a CDATA section as text', async () => {
    const [page] = await readAllPages(encodeUtf8(CLEAN_XML.replace('Shapes\ncafé', `<![CDATA[${tags}]]>`)));

    expect(page.shapes[0].children[0].text).toEqual([{ type: 'text', text: tags }]);
  });
});

describe('damage', () => {
  it('keeps the shapes before the end of a truncated file, and reports the damage', async () => {
    const pages = await readAllPages(encodeUtf8(CLEAN_XML.slice(0, CLEAN_XML.indexOf('<Shape ID="9"'))));

    expect(pages[1]).toMatchObject({ shapes: [{ id: 8 }], damageReason: expect.stringContaining('not well-formed') });
  });

  it('rejects a file that ends before its first page', async () => {
    const bytes = encodeUtf8(CLEAN_XML.slice(0, CLEAN_XML.indexOf('<Page ')));

    await expect(readAllPages(bytes)).rejects.toThrow(XmlSyntaxError);
  });

  it('reports picture data that is not base64 when the picture is loaded', async () => {
    const { foreignData } = await readShapeXml('<ForeignData ForeignType="Bitmap">!!</ForeignData>');

    await expect(foreignData.loadBytes()).rejects.toThrow('ForeignData is not base64');
  });
});
