import fs from 'node:fs';
import path from 'node:path';

import type { Secrets } from '../../../src/core/ports/secrets';
import { toPromise } from '../../node/to-promise';
import type { DeviceConditions } from '../protocol';
import { confinePath } from './confinement';

/** Keeps one unencrypted file per secret, so that accounts survive a restart of the preview. */
export function createFileSecrets(directory: string, conditions: DeviceConditions): Secrets {
  function withSecretFile<Result>(key: string, operation: (filePath: string) => Result) {
    return toPromise(() => {
      if (conditions.isKeychainUnavailable) throw new Error('Simulated keychain failure');
      fs.mkdirSync(directory, { recursive: true, mode: 0o700 });
      return operation(confinePath(directory, path.join(directory, key)));
    });
  }

  return {
    getSecret: (key) =>
      withSecretFile(key, (filePath) =>
        fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null,
      ),
    setSecret: (key, value) =>
      withSecretFile(key, (filePath) => fs.writeFileSync(filePath, value, { mode: 0o600 })),
    deleteSecret: (key) => withSecretFile(key, (filePath) => fs.rmSync(filePath, { force: true })),
  };
}
