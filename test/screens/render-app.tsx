import { render } from '@testing-library/react-native';
import { ExpoRoot, useGlobalSearchParams, usePathname } from 'expo-router';

import * as archiveModule from '../../src/core/archive/archive';
import { DEFAULT_SETTINGS } from '../../src/core/archive/settings';
import { ServicesContext } from '../../src/services/services';
import { TextScaleContext } from '../../src/ui/theme';
import { createTestPorts } from '../test-archive';
import { createFakeDevice } from './fake-device';
import './fake-system';
import { trackDatabases, waitUntilDatabasesClose } from './open-databases';
import { createRouteContext } from './route-context';
import { waitUntilTextIsGone } from './user-actions';

/**
 * Starts the real route tree on a real database, and resolves once the archive has opened or
 * failed to. `seed(archive)` fills the archive first. `url` may be a function of its result.
 * `extraRoutes` maps route files, such as './(modal)/form.tsx', to test-only components.
 */
export async function renderApp({
  url = '/',
  seed = undefined,
  ports = createTestPorts(),
  device = createFakeDevice(),
  settings = {},
  textScale = 1,
  extraRoutes = {},
} = {}) {
  const services = {
    ports: { ...ports, databaseDriver: trackDatabases(ports.databaseDriver) },
    device,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
  const seedResult = seed && (await seedArchive(services, seed));
  const openArchive = jest.spyOn(archiveModule, 'openArchive').mockClear();

  const location = {};
  function LocationObserver({ children }) {
    Object.assign(location, { pathname: usePathname(), searchParams: useGlobalSearchParams() });
    return children;
  }
  // Expo's renderRouter switches to fake timers, under which real I/O never completes.
  const view = render(
    <ServicesContext value={services}>
      <TextScaleContext value={textScale}>
        <ExpoRoot
          context={createRouteContext(extraRoutes)}
          location={typeof url === 'function' ? url(seedResult) : url}
          wrapper={LocationObserver}
        />
      </TextScaleContext>
    </ServicesContext>,
  );
  await waitUntilTextIsGone('Opening your archive…');

  return {
    ports,
    device,
    seedResult,
    getPathname: () => location.pathname,
    getSearchParams: () => location.searchParams,
    /** Resolves to the archive that the app opened last. */
    getArchive: () => openArchive.mock.results.at(-1).value,
    /** Closes the app and starts it on the same data directory, keychain and device. */
    async restartApp(options = {}) {
      view.unmount();
      await waitUntilDatabasesClose();
      return renderApp({ ports, device, settings, textScale, ...options });
    },
  };
}

async function seedArchive({ ports, settings }, seed) {
  const archive = await archiveModule.openArchive(ports, settings);
  try {
    return await seed(archive);
  } finally {
    await archiveModule.closeArchive(archive);
  }
}
