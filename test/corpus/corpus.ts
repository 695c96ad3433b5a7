import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { RenderReport } from '../../scripts/engine/renderFile';
import { resolveCallerPath } from '../../scripts/engine/resolveCallerPath';

export type Collection = 'diagrams' | 'reference';

export interface ManifestEntry {
  slug: string;
  file: string;
}

export interface DiagramEntry extends ManifestEntry {
  expectedImportStatus: 'supported' | 'unsupported' | 'rejected';
  foregroundPageCount: number;
  /** Includes the background pages. A page without a name is null or empty. */
  pageNames: (string | null)[];
  equivalentSlugs: string[];
  isStressTest: boolean;
}

export function getCorpusPath(...segments: string[]): string {
  if (!process.env.CORPUS_DIRECTORY) throw new Error('CORPUS_DIRECTORY must name the directory of the corpus');
  return path.join(resolveCallerPath(process.env.CORPUS_DIRECTORY), ...segments);
}

/** The global setup writes the render script's output for each collection here. */
export function getOutputPath(collection: Collection, fileName: string = ''): string {
  return path.resolve(__dirname, '../../out/corpus', collection, fileName);
}

export function readManifest<Entry = ManifestEntry>(collection: Collection | 'pdfs'): Entry[] {
  return JSON.parse(readFileSync(getCorpusPath(collection, 'manifest.json'), 'utf8'));
}

export function readRenderReport(collection: Collection, slug: string): RenderReport {
  return JSON.parse(readFileSync(getOutputPath(collection, `${slug}.json`), 'utf8'));
}
