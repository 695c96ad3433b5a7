const { nodeProject } = require('../setup/nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/corpus/**/*.test.ts'],
  globalSetup: '<rootDir>/test/corpus/corpusSetup.ts',
  testTimeout: 300_000,
};
