import '../../dev/node/phone-restrictions';
import './default-locale';
import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { performance as nodePerformance } from 'node:perf_hooks';
import { format } from 'node:util';

import { waitUntilDatabasesClose } from '../screens/open-databases';

// In development mode React captures a stack trace for every element, for `captureOwnerStack`.
jest.mock('react', () =>
  jest
    .requireActual('./omit-stack-traces')
    .omitStackTraces(jest.requireActual('react'), ['createElement']),
);
jest.mock('react/jsx-runtime', () =>
  jest
    .requireActual('./omit-stack-traces')
    .omitStackTraces(jest.requireActual('react/jsx-runtime'), ['jsx', 'jsxs']),
);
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
// Icons are the most numerous components. As host elements they skip the parsing of SVG props.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  ...Object.fromEntries(
    ['Svg', 'Circle', 'Ellipse', 'G', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'].map((name) => [
      name,
      name,
    ]),
  ),
}));

// The preset's `now` is a `jest.fn`, which would record several calls for every rendered component.
performance.now = () => nodePerformance.now();
// Testing Library captures a stack trace for every failed poll. Jest raises Node's limit to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 30_000 });

// A query that settles after the app has unmounted starts a 5-minute cache timer, which would keep
// the process running and the whole test environment in memory.
const queryTimeouts = new Set<NodeJS.Timeout>();
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timeout = setTimeout(callback, delay);
    queryTimeouts.add(timeout);
    return timeout;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});
afterAll(() => queryTimeouts.forEach(clearTimeout));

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
