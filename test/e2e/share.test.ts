import { PDFDocument } from 'pdf-lib';
import { ANNOTATION_POINTS, markUpSample } from '../../scripts/browser/annotatorActions';
import { importFiles } from '../../scripts/browser/libraryActions';
import { openUploadScreen, setOnline } from '../../scripts/browser/shareActions';
import { tapSamplePoint } from '../../scripts/browser/viewerActions';
import { buildVsdx } from '../builders/vsdx/buildVsdx';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import { openApp } from './support/openApp';

it('emails a stamp right after it is placed', async () => {
  const app = await openApp();
  await markUpSample(app);
  await app.tapButton('Stamp');
  await app.tapButton('Approved');
  await tapSamplePoint(app, ANNOTATION_POINTS.stamp);
  await app.getButton('Duplicate').waitFor();

  await app.tapButton('Share');
  await app.tapButton('Email');

  await app.page.waitForFunction('devServices.mailer.sentFiles.length > 0');
  const bytes = await app.page.evaluate<number[]>('Array.from(devServices.mailer.sentFiles[0].bytes)');
  const pdf = await PDFDocument.load(Uint8Array.from(bytes));
  const annotations = pdf.getPage(0).node.Annots()!.asArray();
  expect(annotations.map(reference => String(pdf.context.lookup(reference)))).toContainEqual(
    expect.stringContaining('/Subtype /Stamp'),
  );
});

it('completes an upload that was queued offline after a restart', async () => {
  const app = await openApp();
  const bytes = buildVsdx({ pages: [{ shapes: [createRectangle()] }] });
  await importFiles(app, [
    { name: 'Plan.vsdx', bytes },
    { name: 'Racks.vsdx', bytes },
  ]);
  await openUploadScreen(app, 'Plan.vsdx');
  await app.tapButton('Connect Dropbox');
  await setOnline(app, false);
  await app.tapButton('Upload to Dropbox');
  await app.tapButton('Done');
  await app.waitForText('1 upload is waiting for a connection.');

  await app.page.reload();
  await app.page.getByRole('tab', { name: 'Settings' }).tap();
  await app.tapButton(/^Uploads/);

  await app.waitForText(/^Uploaded to \/Diagrams/);
  const remotePaths = await app.page.evaluate('[...devServices.cloudProviders.dropbox.filesByPath.keys()]');
  expect(remotePaths).toEqual(['/Diagrams/Plan.pdf']);
});
