import { useEffect, useEffectEvent, useState } from 'react';
import type { RasterDocument, RasterSource, RequestOptions } from '../../api/rasterizer/PageRasterizer';
import { useServices } from '../hooks/useServices';

/** Keeps a memoized `source` open while the component is mounted. Whoever awaits the result handles its failure. */
export function useRasterDocument(
  source: RasterSource | undefined,
  priority: RequestOptions['priority'],
): Promise<RasterDocument> | undefined {
  const { pageRasterizer } = useServices();
  const [opened, setOpened] = useState<{ source: RasterSource; documentPromise: Promise<RasterDocument> }>();
  const getPriority = useEffectEvent(() => priority);

  useEffect(() => {
    if (!source) return undefined;
    const controller = new AbortController();
    const options = { priority: getPriority(), signal: controller.signal };
    const documentPromise = pageRasterizer.openDocument(source, options);
    const settledPromise = documentPromise.catch(() => undefined);
    setOpened({ source, documentPromise });
    return () => {
      controller.abort();
      void settledPromise.then(document => document && pageRasterizer.closeDocument(document));
    };
  }, [pageRasterizer, source]);

  return opened?.source === source ? opened?.documentPromise : undefined;
}
