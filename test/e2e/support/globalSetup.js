const { startPreviewServer } = require('../../../scripts/browser/startPreviewServer');

module.exports = async () => {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
  process.env.NODE_ENV = 'test';
};
