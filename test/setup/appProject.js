// The mocks that the UI libraries ship for their native halves. Device services are injected, not mocked.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
