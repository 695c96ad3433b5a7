import type { StoragePath } from '../device/FileSystem';
import type { PageRasterizer, RasterDocument, RasterPage, RasterSource, RequestOptions } from './PageRasterizer';

/** Keeps `source` open for as long as `task` runs. */
export async function withRasterDocument<Result>(
  pageRasterizer: PageRasterizer,
  { source, ...options }: RequestOptions & { source: RasterSource },
  task: (document: RasterDocument) => Promise<Result>,
): Promise<Result> {
  const document = await pageRasterizer.openDocument(source, options);
  try {
    return await task(document);
  } finally {
    pageRasterizer.closeDocument(document);
  }
}

/** Rejects with `UnreadablePdfError` for an encrypted or damaged file. */
export function loadPdfPages(
  pageRasterizer: PageRasterizer,
  path: StoragePath,
  signal?: AbortSignal,
): Promise<RasterPage[]> {
  return withRasterDocument(pageRasterizer, { source: { type: 'pdf', path }, signal }, async ({ pages }) => pages);
}
