const { ES_MODULE_PACKAGES, nodeProject } = require('./test/setup/nodeProject');

const REACT_NATIVE_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'react-native[^/]*',
  'lucide-react-native',
];

module.exports = {
  // The first test of a file also compiles the modules that the app loads lazily.
  testTimeout: 180_000,
  maxWorkers: '100%',
  // Each test file leaves a copy of React Native in its worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{src/utils,src/api/cloud,scripts,test/builders,test/fuzz,test/native}/**/*.test.ts'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/{src,dev,test/acceptance,test/reliability}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/utils/', '<rootDir>/src/api/cloud/'],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/appProject.js'],
      // Metro resolves this package to its TypeScript source.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts' },
      transform: nodeProject.transform,
      transformIgnorePatterns: [`/node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})/)`],
    },
  ],
};
