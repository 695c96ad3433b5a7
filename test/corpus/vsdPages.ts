import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DiagramFormat } from '../../src/utils/visio/Diagram';
import { createDocumentResolver } from '../../src/utils/visio/inheritance/DocumentResolver';
import type { ResolvedShape } from '../../src/utils/visio/inheritance/ResolvedShape';
import { readDocument } from '../../src/utils/visio/readDocument';
import { testTimeSlicer } from '../builders/testTimeSlicer';

/** Returns every page of a drawing after inheritance, with its shapes and subshapes in one list. */
export async function resolvePages(filePath: string) {
  const format = path.extname(filePath).slice(1) as DiagramFormat;
  const document = await readDocument(new Uint8Array(readFileSync(filePath)), format, testTimeSlicer);
  const resolver = createDocumentResolver(document);
  const pages = [];
  for (const page of document.pages) {
    const resolvedPage = await resolver.resolvePage(page, testTimeSlicer);
    pages.push({ ...resolvedPage, name: page.name, shapes: flattenShapes(resolvedPage.shapes) });
  }
  return pages;
}

function flattenShapes(shapes: readonly ResolvedShape[]): ResolvedShape[] {
  return shapes.flatMap(shape => [shape, ...flattenShapes(shape.children)]);
}
