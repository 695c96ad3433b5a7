import type { Point, Rect } from '../../src/utils/graphics/geometry';
import type { NamedFile, PreviewApp } from './PreviewApp';

const SAMPLE_PAGE_WIDTH_PT = 792;
const REST_POLL_INTERVAL_MS = 150;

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

export async function tapSamplePoint(app: PreviewApp, { x, y }: Point): Promise<void> {
  const bounds = await waitForPageBounds(app);
  const scale = bounds.width / SAMPLE_PAGE_WIDTH_PT;
  await app.touchScreen.tapPoint({ x: bounds.x + x * scale, y: bounds.y + y * scale });
}

export async function findText(app: PreviewApp, text: string): Promise<void> {
  await app.tapButton('Find');
  await app.page.getByLabel('Text to find').fill(text);
}

/** Switches a layer of the first page, and waits until the page shows another image. */
export async function toggleLayer(app: PreviewApp, layerName: string): Promise<void> {
  const imageSelector = '[data-testid="viewport-page-0"] img';
  const previousUri = await app.page.locator(imageSelector).first().getAttribute('src');
  await app.page.getByRole('switch', { name: layerName }).tap();
  await app.page.waitForFunction(({ selector, uri }) => document.querySelector(selector)?.getAttribute('src') !== uri, {
    selector: imageSelector,
    uri: previousUri,
  });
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
