// The mocks that the UI libraries ship for their native halves. Device services are injected, not mocked.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The first export in a test file compiles the engine inside a wait, which is slow on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 45_000 });

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Background work and exit animations update the app between a test's actions, as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
