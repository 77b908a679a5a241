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

// Caused by @gorhom/bottom-sheet: it passes dependency arrays to Reanimated's
// hooks, and looks up a native node, which the test renderer does not have.
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|find the scrollable node handle/;
const logWarning = console.warn;
console.warn = (...args) => {
  if (!LIBRARY_WARNING_PATTERN.test(args[0])) {
    logWarning(...args);
  }
};

// Metro bundles the library's source. In its CommonJS build, worklets capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
