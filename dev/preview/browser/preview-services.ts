import type { Services } from '../../../src/services/services';
import type { AppEnvironment } from '../protocol';
import { createBrowserDevice } from './browser-device';
import { browserClock, browserCrypto, browserEncoding } from './local-ports';
import {
  createRemoteDatabaseDriver,
  createRemoteFileSystem,
  createRemoteHttp,
  createRemoteTls,
  type Host,
} from './remote-ports';

export function createPreviewServices(host: Host, environment: AppEnvironment): Services {
  return {
    ports: {
      clock: browserClock,
      crypto: browserCrypto,
      databaseDriver: createRemoteDatabaseDriver(host),
      encoding: browserEncoding,
      fileSystem: createRemoteFileSystem(host, environment),
      http: createRemoteHttp(host),
      network: { isOnline: host.isOnline },
      secrets: {
        getSecret: host.getSecret,
        setSecret: host.setSecret,
        deleteSecret: host.deleteSecret,
      },
      tls: createRemoteTls(host),
    },
    device: createBrowserDevice(host),
    settings: environment.settings,
  };
}
