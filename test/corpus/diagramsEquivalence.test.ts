import { execFileSync } from 'node:child_process';
import { getOutputPath, readRenderReport } from './corpus';

/**
 * The manifest's equivalent files that import accepts, without those that differ in content: `jisc-udd` and
 * `lv-plan-dimensions` are other revisions, `aspose-flowchart-2010-vsd` has two more pictures, and Dia's export of
 * `data-models` has no page size.
 */
const EQUIVALENT_SLUGS = [
  ['aspose-flowchart-vdx', 'aspose-flowchart-vsdx'],
  ['aspose-flowchart-2007-vsd', 'aspose-flowchart-vsdx'],
  ['poi-simple-macro-vsd', 'poi-simple-macro-vsdm'],
  ['pronom-rooms-2003-v6', 'pronom-rooms-2003-vdx'],
  ['pronom-rooms-2003-v11', 'pronom-rooms-2003-vdx'],
  ['pronom-space-2002-v6', 'pronom-space-2002-vdx'],
  ['tika-test-vsdm', 'poi-test-vsdx'],
  ['tika-test-vstx', 'poi-test-vsdx'],
];
const MAX_SAMPLE_DIFFERENCE = 48;
const MAX_DIFFERING_SHARE = 0.01;

function rasterizePage(slug: string, pageNumber: number) {
  const pageArguments = ['-f', String(pageNumber), '-l', String(pageNumber)];
  const pdfPath = getOutputPath('diagrams', `${slug}.pdf`);
  return execFileSync('pdftoppm', [...pageArguments, '-scale-to', '1000', pdfPath], { maxBuffer: 4_000_000 });
}

/** Returns the share of color samples that differ, among those that are not white in both images. */
function measureDifference(image: Uint8Array, otherImage: Uint8Array) {
  let paintedCount = 0;
  let differingCount = 0;
  for (let index = 0; index < image.length; index++) {
    if (image[index] === 255 && otherImage[index] === 255) continue;
    paintedCount++;
    if (Math.abs(image[index] - otherImage[index]) > MAX_SAMPLE_DIFFERENCE) differingCount++;
  }
  return differingCount / paintedCount;
}

it.each(EQUIVALENT_SLUGS)('%s draws like %s', (slug, otherSlug) => {
  const { pages } = readRenderReport('diagrams', slug);

  expect(readRenderReport('diagrams', otherSlug).pages).toHaveLength(pages.length);
  for (let pageNumber = 1; pageNumber <= pages.length; pageNumber++) {
    const [image, otherImage] = [rasterizePage(slug, pageNumber), rasterizePage(otherSlug, pageNumber)];
    expect(image.length).toBe(otherImage.length);
    expect(measureDifference(image, otherImage)).toBeLessThan(MAX_DIFFERING_SHARE);
  }
});
