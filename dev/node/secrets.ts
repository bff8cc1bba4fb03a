import type { Secrets } from '../../src/core/ports/secrets';
import { toPromise } from './to-promise';

/** Holds secrets in memory, so that no credential reaches the disk. */
export function createMemorySecrets(): Secrets {
  const secrets = new Map<string, string>();
  return {
    getSecret: (key) => toPromise(() => secrets.get(key) ?? null),
    setSecret: (key, value) =>
      toPromise(() => {
        secrets.set(key, value);
      }),
    deleteSecret: (key) =>
      toPromise(() => {
        secrets.delete(key);
      }),
  };
}
