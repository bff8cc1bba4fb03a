import type { Secrets } from '../../src/core/ports/secrets';
import { toPromise } from './to-promise';

/** Applies expo-secure-store's rule, so that a key that fails on the phone fails here too. */
function validateKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Secret key ${key} does not match [\\w.-]+`);
  }
  return key;
}

/** Holds secrets in memory, so that no credential reaches the disk. */
export function createMemorySecrets(): Secrets {
  const secrets = new Map<string, string>();
  return {
    getSecret: (key) => toPromise(() => secrets.get(validateKey(key)) ?? null),
    setSecret: (key, value) =>
      toPromise(() => {
        secrets.set(validateKey(key), value);
      }),
    deleteSecret: (key) =>
      toPromise(() => {
        secrets.delete(validateKey(key));
      }),
  };
}
