import { spawnSync } from 'node:child_process';
import { getOutputPath, readManifest, readRenderReport, type DiagramEntry } from './corpus';

const PARSE_STATUSES = { supported: ['ok', 'partial'], unsupported: ['unsupported'], rejected: ['rejected'] };

const entries = readManifest<DiagramEntry>('diagrams');

it.each(entries)('$file is $expectedImportStatus', ({ slug, expectedImportStatus }) => {
  expect(PARSE_STATUSES[expectedImportStatus]).toContain(readRenderReport('diagrams', slug).parseStatus);
});

describe.each(entries.filter(entry => entry.expectedImportStatus === 'supported'))('$file', entry => {
  const readPages = () => readRenderReport('diagrams', entry.slug).pages;

  it('renders every foreground page', () => {
    expect(readPages().map(page => page.renderStatus)).toEqual(Array(entry.foregroundPageCount).fill('ok'));
  });

  it('has the page names of the manifest, in order', () => {
    const pageNames = readPages().map(page => page.name);

    const manifestNames = entry.pageNames.map((name, index) => name || `Page-${index + 1}`);
    expect(pageNames).toEqual(manifestNames.filter(name => pageNames.includes(name)));
  });

  it('converts to a PDF that passes qpdf --check', () => {
    const result = spawnSync('qpdf', ['--check', getOutputPath('diagrams', `${entry.slug}.pdf`)], { encoding: 'utf8' });

    expect(result).toMatchObject({ status: 0, stderr: '' });
  });
});
