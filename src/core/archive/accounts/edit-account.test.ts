import { buildMessage } from '../../../../test/build-message';
import { TEST_CONNECTION } from '../../../../test/test-account';
import { addMessages, listMessages, openTestArchive } from '../../../../test/test-archive';
import { getAccount, listAccounts } from '../../storage/accounts';
import { listServerMailboxSelections } from '../../storage/server-mailboxes';
import { createAccount, deleteAccount, saveMailboxSelection, updateAccount } from './edit-account';

const SELECTION = {
  selectionMode: 'include',
  fromDay: null,
  toDay: null,
  archiveOrder: 'oldest',
  fetchExternal: false,
  deleteAfterArchive: true,
  selectedPaths: ['INBOX'],
  deletionConfirmedPaths: ['INBOX'],
};

async function createArchiveWithAccount() {
  const archive = await openTestArchive();
  const accountId = await createAccount(archive, TEST_CONNECTION, 'app-password');
  return { archive, account: await getAccount(archive.database, accountId) };
}

it('starts with server deletion and external content off', async () => {
  const { account } = await createArchiveWithAccount();

  expect(account).toMatchObject({ deleteAfterArchive: false, fetchExternal: false });
});

it('saves no account when the keychain is unavailable', async () => {
  const archive = await openTestArchive();
  jest.spyOn(archive.ports.secrets, 'setSecret').mockRejectedValue(new Error('Locked'));

  await expect(createAccount(archive, TEST_CONNECTION, 'app-password')).rejects.toMatchObject({
    code: 'keychainUnavailable',
  });
  expect(await listAccounts(archive.database)).toEqual([]);
});

it.each([
  [{ host: 'imap.example.org' }, false],
  [{ username: 'elias@example.com' }, false],
  [{ label: 'Home' }, true],
])('after editing %j, server deletion is %s', async (changes, expected) => {
  const { archive, account } = await createArchiveWithAccount();
  await saveMailboxSelection(archive, account.id, SELECTION);

  await updateAccount(archive, account.id, { ...TEST_CONNECTION, ...changes }, 'new-password');

  expect(await listAccounts(archive.database)).toMatchObject([{ deleteAfterArchive: expected }]);
  expect(await listServerMailboxSelections(archive.database, account.id)).toMatchObject([
    { isDeletionConfirmed: expected },
  ]);
});

it.each([
  [{ fromDay: '2024-01-02', toDay: '2024-01-01' }, 'must not be later'],
  [{ fromDay: '2023-02-30' }, 'valid date'],
])('rejects the date range %j', async (dateRange, expectedMessage) => {
  const { archive, account } = await createArchiveWithAccount();

  await expect(
    saveMailboxSelection(archive, account.id, { ...SELECTION, ...dateRange }),
  ).rejects.toThrow(expectedMessage);
});

describe('editing the login', () => {
  const OTHER_LOGIN = { ...TEST_CONNECTION, host: 'imap.example.org' };

  async function readSavedLogin({ database, ports }, accountId) {
    const { host, secretRef } = await getAccount(database, accountId);
    return { host, secret: await ports.secrets.getSecret(secretRef) };
  }

  it.each([
    { host: 'imap.example.org' },
    { port: 1993 },
    { username: 'elias@example.com' },
    { authMethod: 'oauth' },
  ])('refuses to keep the stored secret for %j', async (changes) => {
    const { archive, account } = await createArchiveWithAccount();

    await expect(
      updateAccount(archive, account.id, { ...TEST_CONNECTION, ...changes }, null),
    ).rejects.toMatchObject({ code: 'credentialsMissing' });
    expect(await listAccounts(archive.database)).toEqual([account]);
  });

  it('replaces the secret and removes the old one', async () => {
    const { archive, account } = await createArchiveWithAccount();

    await updateAccount(archive, account.id, OTHER_LOGIN, 'other-password');

    expect(await readSavedLogin(archive, account.id)).toEqual({
      host: OTHER_LOGIN.host,
      secret: 'other-password',
    });
    expect(await archive.ports.secrets.getSecret(account.secretRef)).toBeNull();
  });

  it('keeps the old host with its own secret if the commit fails', async () => {
    const { archive, account } = await createArchiveWithAccount();
    jest.spyOn(archive.database, 'executeBatch').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(updateAccount(archive, account.id, OTHER_LOGIN, 'other')).rejects.toThrow(
      'ENOSPC',
    );

    expect(await readSavedLogin(archive, account.id)).toEqual({
      host: TEST_CONNECTION.host,
      secret: 'app-password',
    });
  });
});

describe('deleting an account', () => {
  it('removes its password', async () => {
    const { archive, account } = await createArchiveWithAccount();
    expect(await archive.ports.secrets.getSecret(account.secretRef)).toBe('app-password');

    await deleteAccount(archive, account.id);

    expect(await archive.ports.secrets.getSecret(account.secretRef)).toBeNull();
  });

  it('keeps its mail', async () => {
    const { archive, account } = await createArchiveWithAccount();
    await addMessages(archive, [buildMessage({})], { accountId: account.id });

    await deleteAccount(archive, account.id);

    expect(await listMessages(archive)).toMatchObject([{ accountId: null }]);
  });
});
