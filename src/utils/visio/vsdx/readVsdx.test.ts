import { randomBytes } from 'node:crypto';
import { testTimeSlicer } from '../../../../test/builders/testTimeSlicer';
import { buildVsdx, buildVsdxParts, zipParts } from '../../../../test/builders/vsdx/buildVsdx';
import { LIMITS } from '../../limits';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';
import { readVsdx } from './readVsdx';

const PAGE_PART_NAME = 'visio/pages/page1.xml';
const PAGE_RELATIONSHIPS_PART_NAME = 'visio/pages/_rels/page1.xml.rels';
const ONE_SHAPE = { pages: [{ shapes: [{ id: 7 }] }] };
const PICTURE_SHAPE_XML = '<Shape ID="1"><ForeignData ForeignType="Object"><Rel r:id="rId1"/></ForeignData></Shape>';

async function readFirstPage(bytes: Uint8Array, timeSlicer = testTimeSlicer) {
  return (await readVsdx(bytes, timeSlicer)).pages[0].loadContents(timeSlicer);
}

function writeRelationship(type: string, target: string, attributes = '') {
  return `<Relationships><Relationship Id="rId1" Type="urn:/${type}" Target="${target}" ${attributes}/></Relationships>`;
}

function writePagePart(shapesXml: string) {
  return `<PageContents><Shapes>${shapesXml}</Shapes></PageContents>`;
}

/** In a central directory record, the inflated size is 22 bytes before the name. */
function setDeclaredPageSize(bytes: Uint8Array, size: number) {
  const archive = Buffer.from(bytes);
  archive.writeUInt32LE(size, archive.lastIndexOf(PAGE_PART_NAME) - 22);
  return new Uint8Array(archive);
}

describe('package', () => {
  it.each(['/visio/pages/page1.xml', '../pages/./Page1.XML'])('follows the relationship target %s', async target => {
    const parts = { 'visio/pages/_rels/pages.xml.rels': writeRelationship('page', target) };

    expect(await readFirstPage(buildVsdx({ ...ONE_SHAPE, parts }))).toMatchObject({ shapes: [{ id: 7 }] });
  });

  it('accepts backslashes in entry names', async () => {
    const entries = Object.entries(buildVsdxParts(ONE_SHAPE)).map(([name, part]) => [name.replaceAll('/', '\\'), part]);

    expect(await readFirstPage(zipParts(Object.fromEntries(entries)))).toMatchObject({ shapes: [{ id: 7 }] });
  });

  it('loads the theme', async () => {
    const document = await readVsdx(buildVsdx({ themeXml: '<a:theme name="Office"/>' }), testTimeSlicer);

    expect(await document.loadThemes()).toMatchObject([{ name: 'theme', attributes: { name: 'Office' } }]);
  });

  it('reads a large part completely when every time slice has expired', async () => {
    const timeSlicer = new TimeSlicer(async () => {});
    jest.spyOn(timeSlicer, 'isSliceExpired').mockReturnValue(true);
    const shapes = Array.from({ length: 5000 }, (_shape, id) => ({ id, cells: { PinX: Math.sin(id) } }));

    const contents = await readFirstPage(buildVsdx({ pages: [{ shapes }] }), timeSlicer);

    expect(contents.damageReason).toBeUndefined();
    expect(contents.shapes).toHaveLength(5000);
  });
});

describe('pictures', () => {
  const objectParts = {
    [PAGE_PART_NAME]: writePagePart(PICTURE_SHAPE_XML.repeat(2)),
    [PAGE_RELATIONSHIPS_PART_NAME]: writeRelationship('oleObject', '../embeddings/object1.bin'),
    'visio/embeddings/object1.bin': Uint8Array.of(1),
    'visio/embeddings/_rels/object1.bin.rels': writeRelationship('image', '../media/preview.emf'),
    'visio/media/preview.emf': Uint8Array.of(2),
  };

  it('loads the preview of an embedded object', async () => {
    const { shapes } = await readFirstPage(buildVsdx({ parts: objectParts }));

    expect(await shapes[0].foreignData.loadBytes()).toEqual(Uint8Array.of(2));
  });

  it('returns one array for a picture that two shapes show', async () => {
    const { shapes } = await readFirstPage(buildVsdx({ parts: objectParts }));

    expect(await shapes[0].foreignData.loadBytes()).toBe(await shapes[1].foreignData.loadBytes());
  });

  it('does not follow an external relationship', async () => {
    const relationshipsXml = writeRelationship('image', '../media/preview.emf', 'TargetMode="External"');
    const parts = { ...objectParts, [PAGE_RELATIONSHIPS_PART_NAME]: relationshipsXml };

    const { shapes } = await readFirstPage(buildVsdx({ parts }));

    await expect(shapes[0].foreignData.loadBytes()).rejects.toThrow(VisioFormatError);
  });
});

describe('damage', () => {
  it('keeps the shapes before the point where a page part ends', async () => {
    const parts = { [PAGE_PART_NAME]: '<PageContents><Shapes><Shape ID="1"/><Sha' };

    const contents = await readFirstPage(buildVsdx({ parts }));

    expect(contents).toMatchObject({ shapes: [{ id: 1 }], damageReason: expect.stringContaining('not well-formed') });
  });

  it('rejects a truncated archive', async () => {
    await expect(readFirstPage(buildVsdx().subarray(0, 1000))).rejects.toThrow(VisioFormatError);
  });

  it('names a missing page part', async () => {
    const parts = buildVsdxParts();
    delete parts[PAGE_PART_NAME];

    await expect(readFirstPage(zipParts(parts))).rejects.toThrow(`part "${PAGE_PART_NAME}" is missing`);
  });
});

describe('limits', () => {
  it('refuses a part by its declared size, before any page is read', async () => {
    // Deflate expands by about 1,000 at most, so a smaller entry that declared this size would count as damaged.
    const parts = { [PAGE_PART_NAME]: new Uint8Array(randomBytes(LIMITS.inflatedPartBytes / 512)) };
    const bytes = setDeclaredPageSize(buildVsdx({ parts }), LIMITS.inflatedPartBytes + 1);

    await expect(readVsdx(bytes, testTimeSlicer)).rejects.toMatchObject({ limitName: 'inflatedPartBytes' });
  });

  it('stops inflating a part that outgrows its declared size', async () => {
    await expect(readFirstPage(setDeclaredPageSize(buildVsdx(), 10))).rejects.toThrow('exceeds declaredSize 10');
  });

  it('refuses a page with too many shapes', async () => {
    const parts = { [PAGE_PART_NAME]: writePagePart('<Shape ID="1"/>'.repeat(LIMITS.shapesPerPage + 1)) };

    await expect(readFirstPage(buildVsdx({ parts }))).rejects.toMatchObject({ limitName: 'shapesPerPage' });
  });
});
