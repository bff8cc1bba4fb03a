import { toHex } from '@exodus/bytes/hex.js';

import type { Ports } from '../ports/ports';
import type { StoreKeys } from '../storage/store';
import { deriveSubkey, wrapKey } from './key-wrapping';
import type { VaultEncryption, VaultRecord } from './vault-record';

function computeVerifier(ports: Ports, dataKey: Uint8Array): string {
  return toHex(deriveSubkey(ports, dataKey, 'verifier'));
}

export async function createVaultEncryption(
  ports: Ports,
  dataKey: Uint8Array,
  password: string,
): Promise<VaultEncryption> {
  return {
    wrappedKey: await wrapKey(ports, dataKey, password),
    verifier: computeVerifier(ports, dataKey),
  };
}

export function isDataKeyOf(ports: Ports, record: VaultRecord, dataKey: Uint8Array): boolean {
  return record.encryption?.verifier === computeVerifier(ports, dataKey);
}

/** A null `dataKey` stands for a plaintext store. */
export function deriveStoreKeys(ports: Ports, dataKey: Uint8Array | null): StoreKeys | null {
  return (
    dataKey && {
      databaseKey: deriveSubkey(ports, dataKey, 'database'),
      fileKey: deriveSubkey(ports, dataKey, 'files'),
    }
  );
}
