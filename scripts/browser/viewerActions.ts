import type { Locator } from 'playwright-core';
import type { Point, Rect } from '../../src/utils/graphics/geometry';
import type { NamedFile, PreviewApp } from './PreviewApp';

const SAMPLE_PAGE_WIDTH_PT = 792;
const REST_POLL_INTERVAL_MS = 150;
const COLOR_POLL_INTERVAL_MS = 500;
const COLOR_TOLERANCE = 6;

/** Points on the first page of the sample. */
export const SAMPLE_POINTS = {
  internet: { x: 396, y: 107 },
  switch2B: { x: 396, y: 371 },
  emptyArea: { x: 130, y: 190 },
} satisfies Record<string, Point>;

/** Waits until a page is drawn and at rest, and returns its rectangle on the screen. */
export async function waitForPageBounds({ page }: PreviewApp, pageIndex: number = 0): Promise<Rect> {
  const tile = page.getByTestId(`viewport-page-${pageIndex}`).getByTestId('base-tile').filter({ visible: true }).last();
  let previousBounds: Rect | null = null;
  for (;;) {
    const bounds = await tile.boundingBox();
    if (bounds && JSON.stringify(bounds) === JSON.stringify(previousBounds)) return bounds;
    previousBounds = bounds;
    await page.waitForTimeout(REST_POLL_INTERVAL_MS);
  }
}

async function waitForViewer(app: PreviewApp): Promise<void> {
  await app.getButton('Mark up').tap({ trial: true });
  await waitForPageBounds(app);
}

export async function openSampleDiagram(app: PreviewApp): Promise<void> {
  await app.tapButton('Try a sample diagram');
  await waitForViewer(app);
}

export async function importAndOpenDiagram(app: PreviewApp, file: NamedFile): Promise<void> {
  await app.pickFiles('Import', [file]);
  await waitForViewer(app);
}

/** `pagePoints` are on the first page of the sample. */
export async function toScreenPoints(app: PreviewApp, pagePoints: Point[]): Promise<Point[]> {
  const bounds = await waitForPageBounds(app);
  const scale = bounds.width / SAMPLE_PAGE_WIDTH_PT;
  return pagePoints.map(({ x, y }) => ({ x: bounds.x + x * scale, y: bounds.y + y * scale }));
}

export async function tapSamplePoint(app: PreviewApp, pagePoint: Point): Promise<void> {
  const [screenPoint] = await toScreenPoints(app, [pagePoint]);
  await app.touchScreen.tapPoint(screenPoint);
}

/** Taps a control of a sheet that is still opening. Playwright would scroll it into view and so displace the sheet. */
export async function tapInOpeningSheet({ page }: PreviewApp, locator: Locator): Promise<void> {
  const element = (await locator.elementHandle())!;
  await page.waitForFunction(node => node.getBoundingClientRect().bottom <= window.innerHeight, element);
  await locator.tap();
}

export async function findText(app: PreviewApp, text: string): Promise<void> {
  await app.tapButton('Find');
  await app.page.getByLabel('Text to find').fill(text);
}

/** Waits until the image of the first page has a pixel near `hexColor`, which tolerates lossy encoding. */
export async function waitForPageColor({ page }: PreviewApp, hexColor: string): Promise<void> {
  const channels = Array.from(Buffer.from(hexColor.slice(1), 'hex'));
  await page.waitForFunction(
    ({ expectedChannels, tolerance }) => {
      const image = document.querySelector<HTMLImageElement>('[data-testid="viewport-page-0"] img');
      if (!image?.naturalWidth) return false;
      const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.naturalWidth, image.naturalHeight);
      for (let offset = 0; offset < data.length; offset += 4) {
        if (expectedChannels.every((value, channel) => Math.abs(data[offset + channel] - value) <= tolerance))
          return true;
      }
      return false;
    },
    { expectedChannels: channels, tolerance: COLOR_TOLERANCE },
    { polling: COLOR_POLL_INTERVAL_MS },
  );
}

export async function enterPageRange(app: PreviewApp, pageRange: string): Promise<void> {
  await app.tapRadio('Custom');
  await app.page.getByLabel('Page range').fill(pageRange);
}

/** Drags the margin slider from its start, and lifts the finger at `fraction` of its track. */
export async function dragMarginSlider(app: PreviewApp, fraction: number): Promise<void> {
  const slider = app.page.getByRole('slider', { name: 'Margins' });
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await app.touchScreen.dragFinger({ x: x + 10, y: y + height / 2 }, { x: x + width * fraction, y: y + height / 2 });
}
