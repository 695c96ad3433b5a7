import { PDFDocument } from 'pdf-lib';
import type { Point } from '../../src/utils/graphics/geometry';
import { buildVsdx } from '../builders/vsdx/buildVsdx';
import { createRectangle, type PageSpec } from '../builders/vsdx/diagramSpec';
import type { TestServices } from './createTestServices';
import { listStoredPaths } from './libraryData';

export type VsdxSpec = Parameters<typeof buildVsdx>[0];

/** The center of a default `createRectangle` on a default page, in page points. */
export const RECTANGLE_CENTER: Point = { x: 144, y: 504 };
export const EMPTY_PAGE_POINT: Point = { x: 400, y: 100 };
export const DAMAGED_SECOND_PAGE = { 'visio/pages/page2.xml': 'damaged' };

/** Each page has one rectangle, with the text "<name> label", on the layer "Labels". */
const THREE_PAGES: PageSpec[] = ['Plan', 'Racks', 'Power'].map(name => ({
  name,
  layers: [{ name: 'Labels' }],
  shapes: [createRectangle({ text: `${name} label`, layerIds: [0] })],
}));

/** Returns "Site.vsdx", which has `THREE_PAGES` by default. */
export function createSiteFile(spec: VsdxSpec = {}) {
  return { name: 'Site.vsdx', bytes: buildVsdx({ pages: THREE_PAGES, ...spec }) };
}

/** The oldest is first. */
export function listPdfPaths(services: TestServices) {
  return listStoredPaths(services).filter(path => path.endsWith('.pdf'));
}

/** Returns the text of each page, and its size in whole points. */
export async function readPdfPages({ pageRasterizer }: TestServices, path: string) {
  const pdf = await pageRasterizer.openDocument({ type: 'pdf', path });
  const pages = await Promise.all(
    pdf.pages.map(async ({ width, height }, pageIndex) => ({
      width: Math.round(width),
      height: Math.round(height),
      text: (await pageRasterizer.getPageText(pdf, pageIndex)).map(run => run.text).join(''),
    })),
  );
  pageRasterizer.closeDocument(pdf);
  return pages;
}

export async function hasBookmarks({ fileSystem }: TestServices, path: string) {
  const { catalog, context } = await PDFDocument.load(await fileSystem.readFile(path));
  return catalog.has(context.obj('Outlines'));
}
