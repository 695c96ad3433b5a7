import { getListedItem } from '../../scripts/browser/libraryActions';
import {
  enterPageRange,
  findText,
  importAndOpenDiagram,
  openSampleDiagram,
  SAMPLE_POINTS,
  tapSamplePoint,
  waitForPageBounds,
} from '../../scripts/browser/viewerActions';
import { VIEWER_FILES } from '../../scripts/screenshots/viewerFiles';
import { getRectCenter } from '../../src/utils/graphics/geometry';
import { openApp } from './support/openApp';
import { waitForAssertion } from './support/waitForAssertion';

it('imports, pages, zooms and converts a diagram, and keeps both files across a reload', async () => {
  const app = await openApp();
  await openSampleDiagram(app);

  await app.touchScreen.swipeFinger({ x: 330, y: 400 }, { x: 60, y: 400 });
  await app.waitForText('Page 2 of 3');
  const fittedBounds = await waitForPageBounds(app, 1);
  await app.touchScreen.pinchFingers(getRectCenter(fittedBounds), 60, 240);
  expect((await waitForPageBounds(app, 1)).width / fittedBounds.width).toBeCloseTo(4, 1);

  await app.tapButton('Convert to PDF');
  await enterPageRange(app, '1,3');
  await app.tapRadio('A4');
  await app.tapRadio('Landscape');
  await app.tapButton('Convert');
  await app.waitForText('Page 1 of 2');
  const pdfPageBounds = await waitForPageBounds(app);
  expect(pdfPageBounds.width / pdfPageBounds.height).toBeCloseTo(297 / 210, 1);

  await app.page.reload();
  await getListedItem(app, 'Site A network.vsdx').waitFor();
  await getListedItem(app, 'Site A network.pdf').waitFor();
});

it('keeps a connected shape clear of the shape data sheet', async () => {
  const app = await openApp();
  await openSampleDiagram(app);
  await tapSamplePoint(app, SAMPLE_POINTS.switch2B);
  await app.page.getByRole('heading', { name: 'Switch 2B' }).tap({ trial: true });

  await app.tapButton('DB-01');

  await waitForAssertion(async () => {
    const outline = (await app.page.getByTestId('selection-outline').first().boundingBox())!;
    const sheetTitle = (await app.page.getByRole('heading', { name: 'DB-01' }).boundingBox())!;
    expect(outline.y).toBeGreaterThan(100);
    expect(outline.y + outline.height).toBeLessThan(sheetTitle.y);
  });
});

it('keeps the match of Find in view when the phone is rotated', async () => {
  const app = await openApp();
  await openSampleDiagram(app);
  await findText(app, 'plc2');
  await app.waitForText(/^1 of \d$/);

  await app.page.setViewportSize({ width: 844, height: 390 });

  await app.getButton('Page 2, Racks').waitFor();
  await waitForPageBounds(app);
  const { x, y } = getRectCenter((await app.page.getByTestId('current-match-outline').first().boundingBox())!);
  expect(x > 0 && x < 844 && y > 100 && y < 390).toBe(true);
});

it('opens the page picker at the current page', async () => {
  const app = await openApp('smallPhone');
  await importAndOpenDiagram(app, VIEWER_FILES.thirtyPages);
  await app.tapButton('Page 1 of 30');
  await app.page.getByText('2 · Racks A').tap({ trial: true });
  await app.tapButton(/^Page 17,/);

  await app.tapButton('Page 17 of 30');

  await app.page.getByRole('heading', { name: 'Pages' }).tap({ trial: true });
  await waitForAssertion(async () => {
    expect((await app.getButton(/^Page 17,/).boundingBox())!.y).toBeLessThan(400);
  });
});
