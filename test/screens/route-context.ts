import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

const APP_DIRECTORY = join(__dirname, '../../src/app');

/**
 * Stands in for Metro's `require.context`. Importing Expo's own, from expo-router/testing-library,
 * would replace the Reanimated mock with one that lacks hooks which the app uses.
 */
export function createRouteContext(extraRoutes) {
  const routeKeys = readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.tsx'))
    .map((path) => `./${path.replaceAll(sep, '/')}`);
  const loadRoute = (key) =>
    key in extraRoutes
      ? { default: extraRoutes[key] }
      : jest.requireActual(join(APP_DIRECTORY, key));
  return Object.assign(loadRoute, { keys: () => [...routeKeys, ...Object.keys(extraRoutes)] });
}
