import { throwIfAborted } from '../tasks/abort';
import { TimeSlicer } from '../tasks/TimeSlicer';
import type { Diagram, DiagramFormat, EngineEnvironment } from './Diagram';
import { NoPagesError } from './errors';
import { createDocumentResolver } from './inheritance/DocumentResolver';
import type { Page } from './model/VisioDocument';
import { readDocument } from './readDocument';
import { buildDisplayList } from './render/buildDisplayList';
import { getPageSize } from './render/pageSize';

/** Reads the page list of a Visio file. The shapes of a page are read when it is drawn or indexed. */
export async function openDiagram(
  bytes: Uint8Array,
  format: DiagramFormat,
  environment: EngineEnvironment,
  signal?: AbortSignal,
): Promise<Diagram> {
  throwIfAborted(signal);
  const document = await readDocument(bytes, format, new TimeSlicer(environment.yieldToEventLoop, signal));
  const pages = document.pages.filter(page => !page.isBackground);
  if (pages.length === 0)
    throw new NoPagesError(`none of the file's ${document.pages.length} pages is a foreground page`);
  const resolver = createDocumentResolver(document);

  function getPage(pageIndex: number): Page {
    if (pageIndex in pages) return pages[pageIndex];
    throw new RangeError(`pageIndex ${pageIndex} is outside a diagram with pageCount ${pages.length}`);
  }

  return {
    visioVersion: document.visioVersion,
    pages: pages.map(page => ({ name: page.name, ...getPageSize(page) })),
    async buildDisplayList(pageIndex, options) {
      return { links: [], ...(await buildDisplayList(resolver, getPage(pageIndex), options, environment)) };
    },
  };
}
