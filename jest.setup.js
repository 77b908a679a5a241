/* global afterEach */
require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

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
