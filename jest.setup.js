require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// The preset resolves iOS files, where BackHandler does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks, which logs this once per hook.
const DEPENDENCY_WARNING = 'Dependencies should only be used on the web';
const logWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).includes(DEPENDENCY_WARNING)) {
    logWarning(...args);
  }
};
