const { nodeProject } = require('../setup/nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  globalSetup: '<rootDir>/test/e2e/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.js',
  // Gestures depend on timing, so one browser runs at a time.
  maxWorkers: 1,
  testTimeout: 180_000,
};
