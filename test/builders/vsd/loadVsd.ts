import { createDocumentResolver } from '../../../src/utils/visio/inheritance/DocumentResolver';
import { readVsd } from '../../../src/utils/visio/vsd/readVsd';
import { testTimeSlicer } from '../testTimeSlicer';
import { buildVsd, type VsdOptions } from './buildVsd';
import type { VsdShape } from './SheetEncoder';

export function loadVsdDocument(options: VsdOptions) {
  return readVsd(buildVsd(options), testTimeSlicer);
}

/** Builds a drawing whose only page has `shapes`, and reads that page. */
export async function loadVsdContents(shapes: VsdShape[], options: VsdOptions = {}) {
  const document = await loadVsdDocument({ ...options, pages: [{ shapes }] });
  return document.pages[0].loadContents(testTimeSlicer);
}

/** Builds a drawing with one shape, reads it, and applies inheritance. */
export async function resolveVsdShape(shape: Partial<VsdShape>, options: VsdOptions = {}) {
  const document = await loadVsdDocument({ ...options, pages: [{ shapes: [{ id: 1, ...shape }] }] });
  const page = await createDocumentResolver(document).resolvePage(document.pages[0], testTimeSlicer);
  return page.shapes[0];
}
