import { useEffect, useState } from 'react';
import type { StoragePath } from '../../api/device/FileSystem';
import type { RasterDocument } from '../../api/rasterizer/PageRasterizer';
import { useRasterDocument } from '../viewport/useRasterDocument';

/** Both fields are undefined while the file opens. */
interface OpenedPdf {
  rasterDocument?: RasterDocument;
  error?: unknown;
}

/** Keeps the PDF at `path` open in the rasterizer while the component is mounted. */
export function useOpenedPdf(path: StoragePath | undefined): OpenedPdf {
  const documentPromise = useRasterDocument(path === undefined ? undefined : { type: 'pdf', path }, 'visible');
  const [openedPdf, setOpenedPdf] = useState<OpenedPdf>({});

  useEffect(() => {
    let isCurrent = true;
    documentPromise?.then(
      rasterDocument => isCurrent && setOpenedPdf({ rasterDocument }),
      (error: unknown) => isCurrent && setOpenedPdf({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [documentPromise]);

  return openedPdf;
}
