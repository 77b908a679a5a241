/* global afterEach */
const { format } = require('node:util');

require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Caused by @gorhom/bottom-sheet: it passes dependency arrays to Reanimated's
// hooks, and looks up a native node, which the test renderer does not have.
// Animated(View) is a toast or navigator ending its animation on a real timer.
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|find the scrollable node handle|An update to Animated\(View\)/;
// It depends on when an animation ends, so failing on it would make tests flaky.
const ACT_WARNING_PATTERN = /not wrapped in act/;
const logError = console.error;
const consoleMessages = [];
console.error = console.warn = (...args) => {
  const message = format(...args);
  if (LIBRARY_WARNING_PATTERN.test(message)) {
    return;
  }
  if (ACT_WARNING_PATTERN.test(message)) {
    logError(message);
  } else {
    consoleMessages.push(message);
  }
};
// A test that expects a message replaces the method with `jest.spyOn`.
afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});

// Android throws on a string outside `Text`; the test renderer accepts it.
function assertNoBareText(element) {
  for (const child of element.children ?? []) {
    if (typeof child !== 'string') {
      assertNoBareText(child);
    } else if (element.type !== 'Text') {
      throw new Error(`"${child}" is a child of ${element.type}, not of Text`);
    }
  }
}
afterEach(() => {
  const { screen } = require('@testing-library/react-native/pure');
  if (!screen.isDetached) {
    assertNoBareText({ children: [screen.toJSON() ?? []].flat() });
  }
});

// Metro bundles the library's source. In its CommonJS build, worklets capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
