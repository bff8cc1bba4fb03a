import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { getQuota } from './quota';

async function getQuotaFrom(...lines) {
  const { connection } = await openScriptedConnection(
    ['C: A1 GETQUOTAROOT INBOX', ...lines.map((line) => `S: * QUOTA ${line}`), 'S: A1 OK'],
    { capabilities: 'QUOTA' },
  );
  return getQuota(connection);
}

describe('getQuota', () => {
  it('returns the storage quota with the least free space, in bytes', async () => {
    const quota = await getQuotaFrom('a (STORAGE 1 900)', 'b (MESSAGE 1 2 STORAGE 10 512)');
    expect(quota).toEqual({ usedBytes: 10_240, limitBytes: 524_288 });
  });

  it('returns null without a storage limit', async () => {
    expect(await getQuotaFrom('"" (MESSAGE 1 2)')).toBeNull();
  });
});
