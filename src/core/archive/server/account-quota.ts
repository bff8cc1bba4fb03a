import { getErrorCode } from '../../errors/archive-error';
import { getQuota, type Quota } from '../../imap/commands/quota';
import { createAccountUpdate } from '../../storage/accounts';
import type { Archive } from '../archive';
import { isRefusal } from './classify-error';
import type { ServerSession } from './server-session';

/** Reads the quota and stores it on the account. Resolves to null if the server reports none. */
export async function updateAccountQuota(
  { database }: Archive,
  session: ServerSession,
  accountId: string,
): Promise<Quota | null> {
  const quota = await session.execute(getQuota).catch((error: unknown) => {
    if (isRefusal(getErrorCode(error))) return null;
    throw error;
  });
  await database.executeBatch([
    createAccountUpdate(accountId, {
      quotaUsedBytes: quota?.usedBytes ?? null,
      quotaLimitBytes: quota?.limitBytes ?? null,
    }),
  ]);
  return quota;
}
