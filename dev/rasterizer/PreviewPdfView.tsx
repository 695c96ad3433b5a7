import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PdfViewProps } from '../../src/api/device/PdfViewProps';

async function startLoadingTask(url: string, password: string | undefined): Promise<PDFDocumentLoadingTask> {
  const { getDocument, GlobalWorkerOptions, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = (await import('pdfjs-dist/legacy/build/pdf.worker.min.mjs?url')).default;
  return getDocument({ url, password, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
}

async function loadPages(loadingTask: PDFDocumentLoadingTask): Promise<PDFPageProxy[]> {
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, pageIndex) => pdf.getPage(pageIndex + 1)));
}

/** Draws `page` when it first scrolls into view. */
function PageCanvas({ page }: { page: PDFPageProxy }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new IntersectionObserver(entries => {
      if (!entries.some(entry => entry.isIntersecting)) return;
      observer.disconnect();
      const viewport = page.getViewport({ scale: (canvas.clientWidth * devicePixelRatio) / width });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      // Closing the document rejects a render that is still running.
      page.render({ canvas, viewport }).promise.catch(() => undefined);
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, width]);

  return <canvas ref={canvasRef} style={{ width: '100%', aspectRatio: width / height, background: 'white' }} />;
}

/** The preview's stand-in for react-native-pdf. It scrolls, and does not zoom. */
export function PreviewPdfView({ uri, password, style, onLoad, onPageChange, onError }: PdfViewProps): ReactNode {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  const handleLoad = useEffectEvent((loadedPages: PDFPageProxy[]) => {
    setPages(loadedPages);
    onLoad?.(loadedPages.length);
  });
  const handleError = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'passwordRequired' : 'damaged'),
  );

  useEffect(() => {
    let isCurrent = true;
    const loadingTaskPromise = startLoadingTask(uri, password);
    loadingTaskPromise.then(loadPages).then(
      loadedPages => isCurrent && handleLoad(loadedPages),
      error => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
      setPages([]);
      void loadingTaskPromise.then(loadingTask => loadingTask.destroy());
    };
  }, [uri, password]);

  return (
    <ScrollView
      style={style}
      contentContainerStyle={styles.pages}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const progress = contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);
        onPageChange?.(Math.round(progress * (pages.length - 1)));
      }}
    >
      {pages.map(page => (
        <PageCanvas key={page.pageNumber} page={page} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 12 },
});
