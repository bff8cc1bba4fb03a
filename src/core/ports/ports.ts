import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { DatabaseDriver } from './database';
import type { Encoding } from './encoding';
import type { FileSystem } from './file-system';
import type { Http } from './http';
import type { Network } from './network';
import type { Secrets } from './secrets';
import type { Tls } from './tls';

/** Everything that the core needs from the platform. */
export interface Ports {
  clock: Clock;
  crypto: Crypto;
  databaseDriver: DatabaseDriver;
  encoding: Encoding;
  fileSystem: FileSystem;
  http: Http;
  network: Network;
  secrets: Secrets;
  tls: Tls;
}
