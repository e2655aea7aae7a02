/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

Object.assign(globalThis, globalThis.nodeGlobals);

// Outlasts Firestore's longest retry delay, 90 s, which follows a stream that the emulator breaks.
configure({ asyncUtilTimeout: 120_000 });
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The test renderer has no layout, so FlashList is told the size of its window and its items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The Firestore emulator sometimes corrupts a listen stream (firebase/firebase-tools#8654), and the
// app then reports that it is offline. Only a test during which that happened may run again.
const testsWithCorruptStream = new WeakSet();
jest.retryTimes(1, { logErrorsBeforeRetry: true });
beforeEach(() => {
  const { currentTest } = globalThis;
  if (currentTest.invocations > 1 && !testsWithCorruptStream.has(currentTest)) {
    throw new Error(
      `"${currentTest.name}" failed with no corrupt stream; its error is logged above`,
    );
  }
});

// The emulators push updates at any time, so they cannot be wrapped in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (details.join().includes('Received message larger than max')) {
    testsWithCorruptStream.add(globalThis.currentTest);
  }
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};
