import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildVdx } from '../../test/builders/vdx/buildVdx';
import { buildVsd } from '../../test/builders/vsd/buildVsd';
import { buildVsdx } from '../../test/builders/vsdx/buildVsdx';
import { testEnvironment } from '../../test/builders/vsdx/openTestDiagram';
import { renderFile } from './renderFile';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'foldout-render-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

async function renderBytes(extension: string, bytes: Uint8Array) {
  const fileName = `plan.${extension}`;
  writeFileSync(path.join(directory, fileName), bytes);
  await renderFile(path.join(directory, fileName), directory, testEnvironment);
  return {
    report: JSON.parse(readFileSync(path.join(directory, 'plan.json'), 'utf8')),
    outputFileNames: readdirSync(directory).filter(name => name !== fileName),
  };
}

it('writes a report, a PDF and an SVG of each page', async () => {
  const { report, outputFileNames } = await renderBytes('vsdx', buildVsdx({ majorVersion: 15 }));

  expect(outputFileNames).toEqual(['plan.json', 'plan.page-1.svg', 'plan.pdf']);
  expect(report).toEqual({
    parseStatus: 'ok',
    parseError: null,
    visioVersion: '15.0.0',
    warnings: [],
    pages: [{ name: 'Page-1', widthIn: 11, heightIn: 8.5, renderStatus: 'ok' }],
  });
});

it('reports a failed page and renders the others', async () => {
  const bytes = buildVsdx({ pages: [{}, {}], parts: { 'visio/pages/page1.xml': 'damaged' } });
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  const { report, outputFileNames } = await renderBytes('vsdx', bytes);

  expect(report).toMatchObject({ parseStatus: 'partial', pages: [{ renderStatus: 'failed' }, { renderStatus: 'ok' }] });
  expect(outputFileNames).toEqual(['plan.json', 'plan.page-2.svg', 'plan.pdf']);
});

it('renders a .vsd from Visio 2013 although it is unsupported', async () => {
  const { report, outputFileNames } = await renderBytes('vsd', buildVsd({ applicationVersion: 15 }));

  expect(report).toMatchObject({
    parseStatus: 'unsupported',
    parseError: "This .vsd was saved by Visio 2013, which isn't supported. Save it as .vsdx and import again.",
  });
  expect(outputFileNames).toContain('plan.pdf');
});

it('names the real format of a file with the wrong extension', async () => {
  const { report } = await renderBytes('vsdx', buildVdx());

  expect(report).toMatchObject({
    parseStatus: 'rejected',
    parseError: 'This file is not a valid Visio diagram.\nIt looks like a .vdx file. Rename it and import again.',
  });
});
