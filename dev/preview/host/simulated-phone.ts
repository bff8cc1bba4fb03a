import fs from 'node:fs';
import path from 'node:path';

import type { Ports } from '../../../src/core/ports/ports';
import { createNodePorts } from '../../node/node-ports';
import type { DeviceConditions } from '../protocol';
import { createFileSecrets } from './file-secrets';
import { simulateNetwork, type NetworkPolicy } from './simulated-network';

export const NORMAL_CONDITIONS: DeviceConditions = {
  isOffline: false,
  isStorageLow: false,
  isKeychainUnavailable: false,
  failingWriteText: null,
  textScale: 1,
};

export interface SimulatedPhone {
  /** Holds the app's data and cache directories. The app can reach no path outside it. */
  rootDirectory: string;
  /** `ports` reads this object at each call. */
  conditions: DeviceConditions;
  ports: Ports;
}

interface PhoneOptions {
  directory: string;
  conditions: DeviceConditions;
  trustedCertificates: string[];
  networkPolicy: NetworkPolicy;
}

export function createSimulatedPhone(options: PhoneOptions): SimulatedPhone {
  const { directory, conditions, trustedCertificates, networkPolicy } = options;
  const rootDirectory = path.join(directory, 'app');
  const dataDirectory = path.join(rootDirectory, 'data');
  const cacheDirectory = path.join(rootDirectory, 'cache');
  fs.mkdirSync(cacheDirectory, { recursive: true, mode: 0o700 });

  const nodePorts = createNodePorts({ dataDirectory, cacheDirectory, trustedCertificates });
  const ports = {
    ...nodePorts,
    ...simulateNetwork(nodePorts, conditions, networkPolicy),
    secrets: createFileSecrets(path.join(directory, 'keychain'), conditions),
  };
  return { rootDirectory, conditions, ports };
}
