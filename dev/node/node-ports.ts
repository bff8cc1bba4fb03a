import type { Ports } from '../../src/core/ports/ports';
import { nodeClock } from './clock';
import { nodeCrypto } from './crypto';
import { nodeDatabaseDriver } from './database';
import { nodeEncoding } from './encoding';
import { createNodeFileSystem } from './file-system';
import { nodeHttp } from './http';
import { createMemorySecrets } from './secrets';
import { createNodeTls } from './tls';

interface NodePortsOptions {
  dataDirectory: string;
  cacheDirectory: string;
  /** PEM certificates that replace Node's trust store. */
  trustedCertificates?: string[];
}

export function createNodePorts(options: NodePortsOptions): Ports {
  return {
    clock: nodeClock,
    crypto: nodeCrypto,
    databaseDriver: nodeDatabaseDriver,
    encoding: nodeEncoding,
    fileSystem: createNodeFileSystem(options.dataDirectory, options.cacheDirectory),
    http: nodeHttp,
    network: { isOnline: () => Promise.resolve(true) },
    secrets: createMemorySecrets(),
    tls: createNodeTls(options.trustedCertificates),
  };
}
