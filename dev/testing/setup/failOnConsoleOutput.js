/* global afterAll, afterEach */
const { format } = require('node:util');

// Caused by @gorhom/bottom-sheet: it passes dependency arrays to Reanimated's
// hooks, and looks up a native node, which the test renderer does not have.
const BOTTOM_SHEET_WARNING_PATTERN =
  /Dependencies should only be used on the web|find the scrollable node handle/;
const consoleMessages = [];

// A test that expects a message replaces the method with `jest.spyOn`.
console.error = console.warn = (...args) => {
  const message = format(...args);
  if (!BOTTOM_SHEET_WARNING_PATTERN.test(message)) {
    consoleMessages.push(message);
  }
};

function assertNoConsoleOutput() {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
}
afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);
