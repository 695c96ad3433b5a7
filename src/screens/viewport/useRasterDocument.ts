import { useEffect, useEffectEvent, useState } from 'react';
import type { RasterDocument, RasterSource, RequestOptions } from '../../api/rasterizer/PageRasterizer';
import { useServices } from '../hooks/useServices';
import { useStableValue } from './useStableValue';

/** Keeps `source` open while the component is mounted. Whoever awaits the result handles its failure. */
export function useRasterDocument(
  source: RasterSource | undefined,
  priority: RequestOptions['priority'],
): Promise<RasterDocument> | undefined {
  const { pageRasterizer } = useServices();
  const stableSource = useStableValue(source);
  const [opened, setOpened] = useState<{ source: RasterSource; documentPromise: Promise<RasterDocument> }>();
  const getPriority = useEffectEvent(() => priority);

  useEffect(() => {
    if (!stableSource) return undefined;
    const controller = new AbortController();
    const options = { priority: getPriority(), signal: controller.signal };
    const documentPromise = pageRasterizer.openDocument(stableSource, options);
    const settledPromise = documentPromise.catch(() => undefined);
    setOpened({ source: stableSource, documentPromise });
    return () => {
      controller.abort();
      void settledPromise.then(document => document && pageRasterizer.closeDocument(document));
    };
  }, [pageRasterizer, stableSource]);

  return opened?.source === stableSource ? opened?.documentPromise : undefined;
}
