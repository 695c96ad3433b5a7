import type { RasterDocument, RasterPage } from '../../api/rasterizer/PageRasterizer';
import { loadPdfPages, withRasterDocument } from '../../api/rasterizer/withRasterDocument';
import { getRectMapping } from '../../utils/annotations/annotationGeometry';
import { planPageTiles } from '../../utils/annotations/export/pageTiles';
import type { ImageItem } from '../../utils/graphics/displayList';
import { UNIT_SQUARE } from '../../utils/graphics/displayBounds';
import { POINTS_PER_INCH } from '../../utils/graphics/units';
import { DEFAULT_CONVERT_SETTINGS } from '../../utils/pdf/convertSettings';
import type { PageSource } from '../../utils/pdf/convertToPdf';
import type { ConversionOptions } from '../convert/convertDiagram';
import type { Document } from '../database/documentRepository';
import { withTemporaryPath } from '../storage/temporaryFiles';
import type { StoreContext } from '../StoreContext';
import { rasterizeToImage } from './rasterizeToImage';

interface RasterizedCopy {
  bytes: Uint8Array;
  pages: RasterPage[];
  /** The pages that show `failedPageText`, because they cannot be drawn. */
  failedPageIndexes: number[];
}

/** Returns a new PDF with images of the pages of `pdf`, at the size and rotation at which they are displayed. */
export async function createRasterizedCopy(
  context: StoreContext,
  pdf: Document,
  { failedPageText, signal, onProgress }: ConversionOptions,
): Promise<RasterizedCopy> {
  const { fileSystem, pageRasterizer } = context.services;
  const { convertToPdf } = await import('../../utils/pdf/convertToPdf');
  const environment = await context.loadEngineEnvironment();
  const failedPageIndexes: number[] = [];

  const bytes = await withRasterDocument(
    pageRasterizer,
    { source: { type: 'pdf', path: pdf.filePath }, signal },
    document => {
      const pageIndexes = document.pages.map((_page, pageIndex) => pageIndex);
      const request = {
        pageIndexes,
        settings: { ...DEFAULT_CONVERT_SETTINGS, bookmarks: false },
        title: pdf.name,
        failedPageText,
        signal,
        onProgress: (completedPageCount: number) => onProgress?.(completedPageCount / pageIndexes.length),
        onPageError: (pageIndex: number) => failedPageIndexes.push(pageIndex),
      };
      return convertToPdf(createImagePageSource(context, document), request, environment);
    },
  );
  const pages = await withTemporaryPath(fileSystem, async temporaryPath => {
    await fileSystem.writeFile(temporaryPath, bytes);
    return loadPdfPages(pageRasterizer, temporaryPath, signal);
  });
  return { bytes, pages, failedPageIndexes };
}

function createImagePageSource({ services }: StoreContext, document: RasterDocument): PageSource {
  const tilesByPage = planPageTiles(document.pages);
  return {
    pages: document.pages.map(({ width, height }) => ({
      name: '',
      widthIn: width / POINTS_PER_INCH,
      heightIn: height / POINTS_PER_INCH,
    })),
    async buildDisplayList(pageIndex, { signal }) {
      const { width, height } = document.pages[pageIndex];
      const items: ImageItem[] = [];
      for (const tile of tilesByPage[pageIndex]) {
        const image = await rasterizeToImage(services.pageRasterizer, document, { ...tile, pageIndex, signal });
        items.push({ type: 'image', image, transform: getRectMapping(UNIT_SQUARE, tile.region), opacity: 1 });
      }
      return { displayList: { width, height, items }, warnings: [], links: [] };
    },
  };
}
