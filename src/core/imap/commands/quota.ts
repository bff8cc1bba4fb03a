import type { ImapConnection } from '../connection';
import type { ImapValue } from '../wire/response';
import { readList, readNumber } from '../wire/values';
import { collectData } from './collect-data';

const STORAGE_UNIT_BYTES = 1024;

export interface Quota {
  usedBytes: number;
  limitBytes: number;
}

/** `resources` holds triples of name, usage and limit. */
function parseStorageQuota(resources: ImapValue[]): Quota | null {
  const index = resources.findIndex(
    (value) => typeof value === 'string' && value.toUpperCase() === 'STORAGE',
  );
  const usage = readNumber(resources[index + 1]);
  const limit = readNumber(resources[index + 2]);
  if (index === -1 || usage === null || !limit) return null;
  return { usedBytes: usage * STORAGE_UNIT_BYTES, limitBytes: limit * STORAGE_UNIT_BYTES };
}

/** Returns the storage quota of INBOX with the least free space, or null if there is none. */
export async function getQuota(connection: ImapConnection): Promise<Quota | null> {
  if (!connection.hasCapability('QUOTA')) return null;
  const command = { name: 'GETQUOTAROOT', arguments: ['INBOX'] };
  const rows = await collectData(connection, command, 'QUOTA');
  const getFreeBytes = (quota: Quota) => quota.limitBytes - quota.usedBytes;
  const quotas = rows
    .map((values) => parseStorageQuota(readList(values[1])))
    .filter((quota) => quota !== null)
    .sort((left, right) => getFreeBytes(left) - getFreeBytes(right));
  return quotas[0] ?? null;
}
