import sharp from 'sharp';
import type { Point } from '../../src/utils/graphics/geometry';
import type { NamedFile, PreviewApp } from './PreviewApp';
import { openSampleDiagram, tapSamplePoint, toScreenPoints, waitForPageBounds } from './viewerActions';

/** A wall with a cable duct and a socket outlet. */
const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
  <linearGradient id="wall" x2="1" y2="1"><stop stop-color="#d9d2c3"/><stop offset="1" stop-color="#8f887b"/></linearGradient>
  <rect width="120" height="90" fill="url(#wall)"/><rect y="76" width="120" height="14" fill="#4b4f54"/>
  <rect x="55" width="10" height="26" fill="#eceae4"/><rect x="39" y="24" width="42" height="42" rx="5" fill="#fbfaf6"/>
  <circle cx="60" cy="45" r="14" fill="#dedbd2"/><circle cx="54" cy="45" r="2" fill="#333"/><circle cx="66" cy="45" r="2" fill="#333"/>
</svg>`;

/** Where `placeAllAnnotations` puts three of them on the first page of the sample. */
export const ANNOTATION_POINTS = {
  oval: { x: 640, y: 338 },
  note: { x: 545, y: 215 },
  stamp: { x: 650, y: 130 },
} satisfies Record<string, Point>;

export async function waitForAnnotator(app: PreviewApp): Promise<void> {
  await app.getButton('Freehand').tap({ trial: true });
  await waitForPageBounds(app);
}

export async function markUpSample(app: PreviewApp): Promise<void> {
  await openSampleDiagram(app);
  await app.tapButton('Mark up');
  await waitForAnnotator(app);
}

async function dragOnSample(app: PreviewApp, ...pagePoints: Point[]): Promise<void> {
  await app.touchScreen.dragFinger(...(await toScreenPoints(app, pagePoints)));
}

/** Chooses a shape and closes its options, which cover most of a small screen. */
export async function drawShape(app: PreviewApp, shapeName: string, from: Point, to: Point): Promise<void> {
  await app.tapButton('Shape');
  await app.tapRadio(shapeName);
  await app.tapButton('Shape');
  await dragOnSample(app, from, to);
}

async function createPhotoFile(): Promise<NamedFile> {
  return { name: 'outlet.jpg', bytes: await sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer() };
}

export async function addPhoto(app: PreviewApp): Promise<void> {
  await app.tapButton('Image');
  await app.pickFiles('Choose a photo', [await createPhotoFile()]);
  await app.getButton('Duplicate').tap({ trial: true });
}

/** Places the eight annotations of acceptance check 6 on the first page of the sample, by touch. */
export async function placeAllAnnotations(app: PreviewApp): Promise<void> {
  await app.tapButton('Highlight');
  await dragOnSample(app, { x: 32, y: 26 }, { x: 270, y: 60 });
  await app.tapButton('Freehand');
  await dragOnSample(app, ...[0, 1, 2, 3, 4].map(index => ({ x: 330 + 33 * index, y: 520 + 16 * (index % 2) })));
  await drawShape(app, 'Arrow', { x: 565, y: 255 }, { x: 610, y: 330 });
  await drawShape(app, 'Oval', { x: 555, y: 338 }, { x: 725, y: 404 });
  await drawShape(app, 'Rectangle', { x: 75, y: 340 }, { x: 230, y: 402 });

  await app.tapButton('Stamp');
  await app.tapButton('Approved');
  await tapSamplePoint(app, ANNOTATION_POINTS.stamp);
  await app.getButton('Duplicate').waitFor();

  await addPhoto(app);

  await app.tapButton('Text note');
  await tapSamplePoint(app, ANNOTATION_POINTS.note);
  await app.page.getByLabel('Note text').fill('Switch 2C has no free port. Order a 48-port model before Friday.');
  await app.tapButton('Done');
}
