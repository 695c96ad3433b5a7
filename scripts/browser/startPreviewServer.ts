import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Bundles the preview once and serves it on a free loopback port, so that each page loads quickly. */
export async function startPreviewServer(): Promise<PreviewServer> {
  // React and the UI libraries log their warnings only in development builds.
  process.env.NODE_ENV = 'development';
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(join(tmpdir(), 'foldout-preview-'));
  const config = { configFile: 'dev/vite.config.mts', logLevel: 'error', build: { outDir: outputDirectory } } as const;
  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  return {
    url: server.resolvedUrls!.local[0],
    async close(): Promise<void> {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
