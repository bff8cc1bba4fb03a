import { sumCounts } from '../src/core/archive/runs/run';
import { startRestore } from '../src/core/archive/restore/start-restore';
import { startServerDeletion } from '../src/core/archive/server-deletion/start-server-deletion';
import { listRunIssues } from '../src/core/storage/runs';
import { getHeaderValues } from './imap-server/message-header';
import { encodeMailboxName } from './imap-server/wire-format';
import { openSyncFixture, saveTestSelection } from './test-account';
import { listMessages } from './test-archive';

async function summarizeRun(archive, { completion }) {
  const run = await completion;
  const issues = await listRunIssues(archive.database, run.id);
  return { ...run, ...sumCounts(run.sources), issues };
}

async function listAllMessageIds(archive) {
  return (await listMessages(archive)).map(({ id }) => id);
}

/** Free up space, by default for every archived message. Resolves like `runSync`. */
export async function runServerDeletion(archive, account, messageIds = undefined) {
  const ids = messageIds ?? (await listAllMessageIds(archive));
  return summarizeRun(archive, startServerDeletion(archive, account, ids));
}

/** By default restores every archived message to the inbox. Resolves like `runSync`. */
export async function runRestore(archive, account, options = {}) {
  const messageIds = await listAllMessageIds(archive);
  const restore = startRestore(archive, { account, path: 'INBOX', messageIds, ...options });
  return summarizeRun(archive, restore);
}

/** Turns deletion on, by default for every mailbox that `user` has at this moment. */
export function enableDeletion({ archive, account, user }, selection = {}) {
  return saveTestSelection(archive, account, {
    deleteAfterArchive: true,
    deletionConfirmedPaths: user.mailboxes.map(({ name }) => encodeMailboxName(name)),
    ...selection,
  });
}

/** `openSyncFixture` with the mailboxes `mailboxNames` added and deletion turned on. */
export async function openDeletionFixture({ mailboxNames = [], selection = {}, ...options } = {}) {
  const fixture = await openSyncFixture(options);
  for (const name of mailboxNames) fixture.user.addMailbox(name);
  await enableDeletion(fixture, selection);
  return fixture;
}

/** Takes the messages of a FakeMailbox or of Dovecot. */
export function readSubjects(messages) {
  return messages.map(({ rawMessage }) => getHeaderValues(rawMessage, 'Subject')[0]);
}

export function listServerSubjects(user, mailboxName = 'INBOX') {
  return readSubjects(user.getMailbox(mailboxName).messages);
}

/** Returns the reason for each retained message, by subject. */
export function getRetentionReasons({ issues }) {
  const retainedIssues = issues.filter(({ type }) => type === 'retained');
  return Object.fromEntries(retainedIssues.map(({ subject, errorCode }) => [subject, errorCode]));
}

/** Replaces each write of a file that contains `text` with `replacement(write, path, bytes)`. */
export function interceptWrites({ fileSystem }, text, replacement) {
  const writeFile = fileSystem.writeFile.bind(fileSystem);
  return jest
    .spyOn(fileSystem, 'writeFile')
    .mockImplementation((path, bytes) =>
      Buffer.from(bytes).includes(text)
        ? replacement(writeFile, path, bytes)
        : writeFile(path, bytes),
    );
}

export const failWrite = () => Promise.reject(new Error('ENOSPC'));
export const truncateWrite = (writeFile, path, bytes) => writeFile(path, bytes.slice(0, -5));
