import { waitForThumbnails } from '../../browser/libraryActions';
import type { NamedFile, PreviewApp } from '../../browser/PreviewApp';
import { LIBRARY_FILES } from '../libraryFiles';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const { floorPlan, invalid, manyPages, partial, damaged, visio2013, pre2000 } = LIBRARY_FILES;

function createImportFlow(
  name: string,
  expectedText: string,
  startImport: (app: PreviewApp) => Promise<void>,
): ScreenshotFlow {
  return {
    name,
    async run(app, captureState): Promise<void> {
      await startImport(app);
      await app.waitForText(expectedText);
      await captureState(name);
    },
  };
}

function pickFile(file: NamedFile): (app: PreviewApp) => Promise<void> {
  return app => app.pickFiles('Import', [file]);
}

function sendFileOfSize(app: PreviewApp, reportedBytes: number): Promise<void> {
  return app.page.evaluate(
    sizeBytes =>
      window.devServices.incomingFiles.sendFiles([{ name: 'Campus survey.vsdx', bytes: new Uint8Array(), sizeBytes }]),
    reportedBytes,
  );
}

/** Makes the write of a page's SVG last forever, which holds every diagram at that page. */
function stallAtPage(app: PreviewApp, pageIndex: number): Promise<void> {
  return app.page.evaluate(pathPart => {
    const { fileSystem } = window.devServices;
    const moveFile = fileSystem.moveFile.bind(fileSystem);
    fileSystem.moveFile = (sourcePath, path) =>
      path.includes(pathPart) ? new Promise(() => undefined) : moveFile(sourcePath, path);
  }, `/page-${pageIndex}.`);
}

export const flows: ScreenshotFlow[] = [
  createImportFlow(
    'import-invalid',
    'not a valid Visio diagram',
    pickFile({ ...floorPlan, name: 'Level 2 floor plan.vsd' }),
  ),
  createImportFlow('import-2013', 'Done', pickFile(visio2013)),
  createImportFlow('import-pre-2000', 'Done', pickFile(pre2000)),
  createImportFlow('import-failed', 'Done', pickFile(damaged)),
  createImportFlow('import-above-20-mb', 'may be slow', app => sendFileOfSize(app, 34_000_000)),
  createImportFlow('import-above-100-mb', 'larger than 100 MB', app => sendFileOfSize(app, 140_000_000)),
  createImportFlow('import-not-enough-storage', 'Not enough storage.', async app => {
    await app.page.evaluate(() => (window.devServices.fileSystem.freeBytes = 10_000_000));
    await app.pickFiles('Import', [floorPlan]);
  }),
  createImportFlow('import-progress', 'Reading', async app => {
    await stallAtPage(app, 0);
    await app.pickFiles('Import', [manyPages, floorPlan]);
  }),
  {
    name: 'import-mixed-results',
    async run(app, captureState): Promise<void> {
      await stallAtPage(app, 3);
      await app.pickFiles('Import', [partial, invalid, damaged, visio2013, manyPages]);
      await app.waitForText('Drawing page 4 of 12');
      await waitForThumbnails(app, 4);
      await captureState('import-mixed-results');
      await app.tapButton('Done');
      await captureState('files-statuses');
    },
  },
];
