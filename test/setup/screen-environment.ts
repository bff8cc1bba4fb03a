import '../../dev/node/phone-restrictions';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

import { waitUntilDatabasesClose } from '../screens/open-databases';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// The real functions read the URL scheme from the native app's manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `emailarchive://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
// FlashList's own jestSetup.js replaces the list with an export that 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 48 }),
}));

configure({ asyncUtilTimeout: 10_000 });

let consoleMessages = [];

beforeEach(() => {
  // Real database and network calls finish outside `act`, as they do in the app.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    console[level] = (...values) => consoleMessages.push(`${level}: ${format(...values)}`);
  }
});

// Testing Library's own hook has unmounted the app before this one runs.
afterEach(async () => {
  await waitUntilDatabasesClose();
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
