import { createAccount, saveMailboxSelection } from '../src/core/archive/accounts/edit-account';
import { sumCounts } from '../src/core/archive/runs/run';
import { startSync } from '../src/core/archive/sync/start-sync';
import { OPEN_DATE_RANGE } from '../src/core/date-range';
import { getAccount } from '../src/core/storage/accounts';
import { listRunIssues } from '../src/core/storage/runs';
import { buildMessage } from './build-message';
import { FakeImapServer } from './imap-server/fake-imap-server';
import { createInProcessTls } from './imap-server/in-process-tls';
import { createManualClock } from './manual-clock';
import { createTestPorts, listMessages, openTestArchive } from './test-archive';

export const TEST_CONNECTION = {
  label: 'Personal',
  provider: 'imap',
  authMethod: 'password',
  host: 'imap.example.com',
  port: 993,
  username: 'nora@example.com',
};
export const TEST_PASSWORD = 'test-password';

/** By default every mailbox is archived, with no date range and no deletion. */
export function saveTestSelection(archive, account, selection = {}) {
  return saveMailboxSelection(archive, account.id, {
    ...OPEN_DATE_RANGE,
    selectionMode: 'exclude',
    selectedPaths: [],
    archiveOrder: 'oldest',
    fetchExternal: false,
    deleteAfterArchive: false,
    deletionConfirmedPaths: [],
    ...selection,
  });
}

export async function addTestAccount(archive, options = {}) {
  const { connection = {}, secret = TEST_PASSWORD, selection = {} } = options;
  const id = await createAccount(archive, { ...TEST_CONNECTION, ...connection }, secret);
  await saveTestSelection(archive, { id }, selection);
  return getAccount(archive.database, id);
}

/** Resolves to the ended run with its summed counts and its issues. */
export async function runSync(archive, ...accounts) {
  const run = await startSync(archive, accounts).completion;
  return {
    ...run,
    ...sumCounts(run.sources),
    issues: await listRunIssues(archive.database, run.id),
  };
}

/** An archive with one account on an in-process FakeImapServer, and a manual clock. */
export async function openSyncFixture(options = {}) {
  const { profile, settings, ports = {}, ...accountOptions } = options;
  const server = new FakeImapServer({ profile });
  const user = server.addUser(TEST_CONNECTION.username, TEST_PASSWORD);
  const clock = createManualClock();
  const archive = await openTestArchive({
    ports: createTestPorts({ tls: createInProcessTls(server), clock, ...ports }),
    settings,
  });
  const account = await addTestAccount(archive, accountOptions);
  return { server, user, clock, archive, account, sync: () => runSync(archive, account) };
}

/** Adds one message per subject and returns them. */
export function addServerMessages(user, mailboxName, subjects, options = {}) {
  return subjects.map((subject) =>
    user.addMessage(mailboxName, buildMessage({ subject }), options),
  );
}

/** Returns the subjects of the archived messages, sorted. */
export async function listSubjects(archive, filter = {}) {
  return (await listMessages(archive, filter)).map(({ subject }) => subject).sort();
}
