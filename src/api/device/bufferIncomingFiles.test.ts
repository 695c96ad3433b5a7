import { bufferIncomingFiles } from './bufferIncomingFiles';

const FILE_A = { name: 'a.vsdx' };
const FILE_B = { name: 'b.pdf' };

function createIncomingFiles() {
  const watchFiles = jest.fn();
  const incomingFiles = bufferIncomingFiles(watchFiles);
  return { incomingFiles, sendFiles: watchFiles.mock.calls[0][0], listener: jest.fn() };
}

it('delivers the files that arrived before the subscription as one batch', () => {
  const { incomingFiles, sendFiles, listener } = createIncomingFiles();
  sendFiles([FILE_A]);
  sendFiles([FILE_B]);

  incomingFiles.subscribe(listener);

  expect(listener.mock.calls).toEqual([[[FILE_A, FILE_B]]]);
});

it('delivers no empty batch', () => {
  const { incomingFiles, sendFiles, listener } = createIncomingFiles();
  incomingFiles.subscribe(listener);

  sendFiles([]);

  expect(listener).not.toHaveBeenCalled();
});

it('gives a later subscriber only the files that were not delivered yet', () => {
  const { incomingFiles, sendFiles, listener } = createIncomingFiles();
  const unsubscribe = incomingFiles.subscribe(jest.fn());
  sendFiles([FILE_A]);
  unsubscribe();
  sendFiles([FILE_B]);

  incomingFiles.subscribe(listener);

  expect(listener.mock.calls).toEqual([[[FILE_B]]]);
});
