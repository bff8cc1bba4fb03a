import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

const APP_DIRECTORY = join(__dirname, '../../src/app');

// Loaded before the first test, so that a cold transform cache does not count against a timeout.
const APP_ROUTES = Object.fromEntries(
  readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => [
      `./${path.replaceAll(sep, '/')}`,
      jest.requireActual(join(APP_DIRECTORY, path)),
    ]),
);

/**
 * Stands in for Metro's `require.context`. Importing Expo's own, from expo-router/testing-library,
 * would replace the Reanimated mock with one that lacks hooks which the app uses.
 */
export function createRouteContext(extraRoutes) {
  const loadRoute = (key) => (key in extraRoutes ? { default: extraRoutes[key] } : APP_ROUTES[key]);
  const keys = () => [...Object.keys(APP_ROUTES), ...Object.keys(extraRoutes)];
  return Object.assign(loadRoute, { keys });
}
