import fs from 'node:fs';

import { createBackup, damageFile, restoreBackup } from '../../../../test/backup/backup-steps';
import { recoverRecords } from '../../../../test/backup/recover-backup';
import { createGmailProfile } from '../../../../test/imap-server/profiles/gmail';
import { listServerSubjects, runServerDeletion } from '../../../../test/server-deletion';
import {
  addServerMessages,
  addTestAccount,
  listSubjects,
  openSyncFixture,
  runSync,
  TEST_PASSWORD,
} from '../../../../test/test-account';
import { listMessages, openTestArchive } from '../../../../test/test-archive';
import { createVaultPorts } from '../../../../test/test-session';
import { listAccounts } from '../../storage/accounts';
import { countDeletedByUser } from '../../storage/server-locations';
import { updateAccount } from '../accounts/edit-account';
import { deleteMessages } from '../messages/edit-messages';
import { allowDeletedMessages } from '../sync/deleted-messages';

/** The server has "Deleted" and "Kept", and the user has deleted the first from the archive. */
async function openSourceFixture(options = {}) {
  const fixture = await openSyncFixture(options);
  const [serverMessage] = addServerMessages(fixture.user, 'INBOX', ['Deleted', 'Kept']);
  await fixture.sync();
  const messages = await listMessages(fixture.archive);
  await deleteMessages(fixture.archive, [messages.find(({ subject }) => subject === 'Deleted').id]);
  return { ...fixture, serverMessage };
}

function openTargetArchive({ archive }) {
  return openTestArchive({ ports: createVaultPorts({ tls: archive.ports.tls }) });
}

async function restoreOnNewPhone(source) {
  const archive = await openTargetArchive(source);
  await restoreBackup(archive, await createBackup(source.archive));
  const [account] = await listAccounts(archive.database);
  await updateAccount(archive, account.id, account, TEST_PASSWORD);
  return { archive, account };
}

describe('after a restore on a new phone', () => {
  it('a sync leaves out the mail that the user had deleted', async () => {
    const { archive, account } = await restoreOnNewPhone(await openSourceFixture());

    await runSync(archive, account);

    expect(await listSubjects(archive)).toEqual(['Kept']);
  });

  it('a sync leaves out a deleted Gmail message that has gained a label', async () => {
    const source = await openSourceFixture({ profile: createGmailProfile() });
    const { archive, account } = await restoreOnNewPhone(source);
    source.user.addMailbox('Work');
    source.user.copyMessage(source.serverMessage, 'Work');

    await runSync(archive, account);

    expect(await listSubjects(archive)).toEqual(['Kept']);
  });

  it('the account counts deleted mail only once a sync has seen it', async () => {
    const { archive, account } = await restoreOnNewPhone(await openSourceFixture());
    const countBeforeSync = await countDeletedByUser(archive.database, account.id);

    await runSync(archive, account);

    expect(countBeforeSync).toBe(0);
    expect(await countDeletedByUser(archive.database, account.id)).toBe(1);
  });

  it('the user can archive the deleted mail again', async () => {
    const { archive, account } = await restoreOnNewPhone(await openSourceFixture());

    await allowDeletedMessages(archive, account.id);
    await runSync(archive, account);

    expect(await listSubjects(archive)).toEqual(['Deleted', 'Kept']);
  });

  it('a sync ignores the locations of an earlier UIDVALIDITY', async () => {
    const source = await openSourceFixture();
    const { archive, account } = await restoreOnNewPhone(source);
    source.user.getMailbox('INBOX').uidValidity += 1;

    await runSync(archive, account);

    expect(await listSubjects(archive)).toEqual(['Deleted', 'Kept']);
  });

  it('a sync downloads a message that was damaged in the backup', async () => {
    const source = await openSourceFixture();
    damageFile(source.archive, (await listMessages(source.archive))[0]);
    const { archive, account } = await restoreOnNewPhone(source);

    expect(await runSync(archive, account)).toMatchObject({ addedCount: 1 });
  });

  it('Free up space deletes nothing before a sync', async () => {
    const source = await openSourceFixture();
    const { archive, account } = await restoreOnNewPhone(source);

    await runServerDeletion(archive, account);

    expect(listServerSubjects(source.user)).toEqual(['Deleted', 'Kept']);
  });

  it('Free up space deletes only the archived mail after a sync', async () => {
    const source = await openSourceFixture();
    const { archive, account } = await restoreOnNewPhone(source);
    await runSync(archive, account);

    await runServerDeletion(archive, account);

    expect(listServerSubjects(source.user)).toEqual(['Deleted']);
  });
});

it('keeps the location of a message that the archive holds', async () => {
  const source = await openSourceFixture();
  const archive = await openTargetArchive(source);
  const account = await addTestAccount(archive);
  await runSync(archive, account);

  await restoreBackup(archive, await createBackup(source.archive));

  expect(await countDeletedByUser(archive.database, account.id)).toBe(0);
});

it('splits the locations of a mailbox into records of 500', async () => {
  const { archive } = await openSourceFixture();
  await archive.database.query(
    `WITH RECURSIVE uids (value) AS (SELECT 100 UNION SELECT value + 1 FROM uids LIMIT 600)
    INSERT INTO server_locations (server_mailbox_id, uid_validity, uid, state, message_date)
      SELECT server_mailbox_id, uid_validity, value, state, 0 FROM server_locations, uids
      WHERE state = 'deletedByUser'`,
  );

  const records = recoverRecords(fs.readFileSync((await createBackup(archive)).path));

  expect(records.flatMap(({ locations }) => locations?.length ?? [])).toEqual([500, 101]);
});
