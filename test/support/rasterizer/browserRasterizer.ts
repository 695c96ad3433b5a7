import { launchChromium } from '../../../scripts/browser/launchChromium';
import { openPreviewApp } from '../../../scripts/browser/PreviewApp';
import type { RasterDocument, RasterRegion, RasterSource } from '../../../src/api/rasterizer/PageRasterizer';
import { decodeImage } from './decodeImage';

type ServiceName = 'fileSystem' | 'pageRasterizer' | 'imageProcessor' | 'streamCompressor';

/** Calls the preview's rasterizer, which runs the real WebView script, from an end-to-end test. */
async function openBrowserRasterizer() {
  const browser = await launchChromium();
  const { page, loggedProblems } = await openPreviewApp(browser, process.env.PREVIEW_URL!, 'phone');

  async function callService(serviceName: ServiceName, methodName: string, ...args: unknown[]) {
    // This function is sent to the browser as text, so it uses no syntax that Babel replaces with a helper.
    const outcome = await page.evaluate(
      call => {
        const service = window.devServices[call.serviceName];
        return Reflect.apply(Reflect.get(service, call.methodName), service, call.args).then(
          result => ({ result }),
          error => ({ error: { name: error.name, message: error.message, reason: error.reason } }),
        );
      },
      { serviceName, methodName, args },
    );
    if (outcome.error) throw Object.assign(new Error(), outcome.error);
    return outcome.result;
  }

  let fileCount = 0;
  async function openDocument(type: RasterSource['type'], contents: string | Uint8Array) {
    const path = `cache/test-${fileCount++}.${type}`;
    await callService('fileSystem', 'writeFile', path, contents);
    const document: RasterDocument = await callService('pageRasterizer', 'openDocument', { type, path });
    return { ...document, path };
  }

  /** Draws the whole first page at one pixel per point, unless `request` says otherwise. */
  async function drawRegion(document: RasterDocument, request: Partial<RasterRegion> = {}) {
    const { width, height } = document.pages[0];
    const defaults = { pageIndex: 0, region: { x: 0, y: 0, width, height }, sizePx: { width, height } };
    const uri = await callService('pageRasterizer', 'rasterizeRegion', document, { ...defaults, ...request });
    return decodeImage(Buffer.from(uri.split(',')[1], 'base64'));
  }

  return { browser, page, loggedProblems, callService, openDocument, drawRegion };
}

/** One for all tests of a file, because each test opens its own documents. A test fails if the page logs a problem. */
export let rasterizer: Awaited<ReturnType<typeof openBrowserRasterizer>>;

beforeAll(async () => {
  rasterizer = await openBrowserRasterizer();
});
afterEach(() => expect(rasterizer.loggedProblems.splice(0)).toEqual([]));
afterAll(() => rasterizer.browser.close());
