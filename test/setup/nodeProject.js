const path = require('node:path');

/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = ['@exodus/bytes', 'nanoid'];

/** Jest settings for tests that need no React Native runtime. */
const nodeProject = {
  rootDir: path.resolve(__dirname, '../..'),
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/out/'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = { ES_MODULE_PACKAGES, nodeProject };
