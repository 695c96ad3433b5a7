import { buildVdx, buildVdxXml, encodeUtf8 } from '../../../test/builders/vdx/buildVdx';
import { buildCompoundFile, buildVsd } from '../../../test/builders/vsd/buildVsd';
import { buildVsdx, zipParts } from '../../../test/builders/vsdx/buildVsdx';
import { identifyFile } from './identifyFile';

const FILES_BY_KIND = { vsd: buildVsd(), vdx: buildVdx(), vsdx: buildVsdx(), pdf: encodeUtf8('%PDF-1.7\n') };

describe('accepted', () => {
  it.each([
    ['Plan.vsd', 'vsd'],
    ['Plan.vdx', 'vdx'],
    ['Plan.vsdx', 'vsdx'],
    ['Plan.pdf', 'pdf'],
    ['PLAN.VSDX', 'vsdx'],
    ['Plan.vsdm', 'vsdx'],
    ['Plan.vstx', 'vsdx'],
    ['Plan', 'vsd'],
    ['Plan', 'pdf'],
    ['Plan v1.2', 'vdx'],
  ])('%s as kind %s', async (fileName, kind) => {
    expect(await identifyFile(fileName, FILES_BY_KIND[kind])).toEqual({ status: 'accepted', kind });
  });

  it.each([14, 16])('a .vsd saved by Visio %i', async applicationVersion => {
    expect(await identifyFile('Plan.vsd', buildVsd({ applicationVersion }))).toEqual({
      status: 'accepted',
      kind: 'vsd',
    });
  });

  it('a .vdx in UTF-16 with a comment before its root', async () => {
    const xml = `\ufeff${buildVdxXml().replace('\n', '<!-- <html> -->')}`;

    expect((await identifyFile('Plan.vdx', new Uint8Array(Buffer.from(xml, 'utf16le')))).status).toBe('accepted');
  });

  it('a PDF with bytes before its header', async () => {
    expect((await identifyFile('Plan.pdf', encodeUtf8('\r\n%PDF-1.4'))).status).toBe('accepted');
  });

  it.each(['vsd', 'vdx', 'vsdx'])('a truncated .%s, so that it can be kept and reported', async kind => {
    expect(await identifyFile(`Plan.${kind}`, FILES_BY_KIND[kind].subarray(0, 700))).toEqual({
      status: 'accepted',
      kind,
    });
  });
});

describe('unsupported', () => {
  it('a .vsd saved by Visio 2013', async () => {
    const identity = await identifyFile('Plan.vsd', buildVsd({ applicationVersion: 15 }));

    expect(identity).toEqual({ status: 'unsupported', kind: 'vsd', problem: 'visio2013', visioVersion: '15.0.0' });
  });

  it('a .vsd from before Visio 2000', async () => {
    const identity = await identifyFile('Plan.vsd', buildVsd({ fileVersion: 5 }));

    expect(identity).toMatchObject({ status: 'unsupported', kind: 'vsd', problem: 'pre2000' });
  });
});

describe('rejected', () => {
  it.each([
    ['a text file', 'Notes.vdx', encodeUtf8('Shopping list')],
    ['a text file that mentions the root element', 'Notes.vdx', encodeUtf8('Starts with <VisioDocument/>')],
    ['other XML', 'Logo.vdx', encodeUtf8('<svg><VisioDocument/></svg>')],
    ['another ZIP archive', 'Letter.vsdx', zipParts({ 'word/document.xml': '<document/>' })],
    ['another compound file', 'Letter.vsd', buildCompoundFile({ WordDocument: Uint8Array.of(1) })],
    ['an empty file', 'Plan.vsdx', new Uint8Array()],
  ])('%s', async (_description, fileName, bytes) => {
    expect(await identifyFile(fileName, bytes)).toEqual({ status: 'rejected', problem: 'invalidDiagram' });
  });

  it.each([
    ['Plan.vsdx', 'vdx', 'invalidDiagram'],
    ['Plan.zip', 'vsdx', 'invalidDiagram'],
    ['Plan.vsd', 'pdf', 'invalidDiagram'],
    ['Plan.pdf', 'vsd', 'invalidPdf'],
  ])('%s that holds a .%s, with the real format', async (fileName, detectedKind, problem) => {
    expect(await identifyFile(fileName, FILES_BY_KIND[detectedKind])).toEqual({
      status: 'rejected',
      problem,
      detectedKind,
    });
  });

  it.each(['vss', 'vsx', 'vssx', 'VSSM'])('a stencil with the extension %s', async extension => {
    expect(await identifyFile(`Valves.${extension}`, buildVsdx())).toEqual({ status: 'rejected', problem: 'stencil' });
  });

  it('a stencil that was renamed to .vsdx', async () => {
    const contentTypesXml = '<Types><Override ContentType="application/vnd.ms-visio.stencil.main+xml"/></Types>';
    const bytes = buildVsdx({ parts: { '[Content_Types].xml': contentTypesXml } });

    expect(await identifyFile('Valves.vsdx', bytes)).toEqual({ status: 'rejected', problem: 'stencil' });
  });

  it('a rights-protected file', async () => {
    const bytes = buildCompoundFile({ '\x06DataSpaces/Version': Uint8Array.of(1) });

    expect(await identifyFile('Plan.vsdx', bytes)).toEqual({ status: 'rejected', problem: 'protected' });
  });
});
