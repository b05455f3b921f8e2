import { format } from 'node:util';

// expo-router's testing library installs Reanimated's stock mock, which crashes react-native-reorderable-list.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Jest resolves this subpath to the compiled build, which loads a second copy of the library. Metro uses the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// React Native installs these from native code, which Jest does not run.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);

const consoleMessages = [];

beforeEach(() => {
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

function assertNoConsoleMessages() {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error or console.warn:\n${messages.join('\n')}`);
}

afterEach(assertNoConsoleMessages);
// The testing library unmounts the last test's app after the hook above.
afterAll(assertNoConsoleMessages);
