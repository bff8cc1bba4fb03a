import { ArchiveError, type ErrorCode } from '../../errors/archive-error';
import { getAccount, type Account } from '../../storage/accounts';
import {
  createServerMailboxInsert,
  listServerMailboxSelections,
} from '../../storage/server-mailboxes';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { isRunEndingError, type RunKind, type RunSource } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import { assertOnline } from '../server/assert-online';
import { isExchange } from '../server/exchange';
import { formatMailboxName, readServerMailboxes } from '../server/server-mailbox';
import { withServerSession, type ServerSession } from '../server/server-session';
import { BatchSizer } from './batch-sizer';
import type { AccountRun, AccountMailbox } from './types';

/** Lists the server's mailboxes with their rows, and adds a row for each new one. */
export async function readAccountMailboxes(
  { database }: Archive,
  session: ServerSession,
  account: Account,
): Promise<Pick<AccountRun, 'mailboxes' | 'isExchange'>> {
  const server = await session.execute(async (connection) => ({
    mailboxes: await readServerMailboxes(connection, account),
    isExchange: isExchange(connection, account),
  }));
  const paths = server.mailboxes.map(({ path }) => path);
  await database
    .executeBatch([createServerMailboxInsert(account.id, paths)])
    .catch((cause: unknown) => {
      throw new ArchiveError('writeFailed', `Cannot add ${paths.length} server mailboxes`, {
        cause,
      });
    });
  const selections = await listServerMailboxSelections(database, account.id);
  const selectionsByPath = new Map(selections.map((selection) => [selection.path, selection]));
  const mailboxes = server.mailboxes.flatMap((mailbox) => {
    const selection = selectionsByPath.get(mailbox.path);
    return selection ? { ...mailbox, selection } : [];
  });
  return { ...server, mailboxes };
}

/** Signs in, lists the mailboxes and runs `task`, then logs out. */
export function withAccountRun(
  archive: Archive,
  run: ActiveRun,
  account: Account,
  task: (accountRun: AccountRun) => Promise<void>,
): Promise<void> {
  return withServerSession(archive, account, { run }, async (session) => {
    const server = await readAccountMailboxes(archive, session, account);
    const batchSizer = new BatchSizer();
    await task({ ...server, archive, run, account, session, batchSizer, mailboxErrors: [] });
  });
}

/** Starts a run that executes `task` on one account's server. Throws `archiveBusy`. */
export function startAccountRun(
  archive: Archive,
  kind: RunKind,
  { id, label }: Pick<Account, 'id' | 'label'>,
  task: (accountRun: AccountRun) => Promise<void>,
): RunHandle {
  return archive.runs.startRun({ kind, title: label, accountId: id }, async (run) => {
    run.phase = 'connecting';
    await assertOnline(archive.ports.network);
    await withAccountRun(archive, run, await getAccount(archive.database, id), task);
  });
}

export function addMailboxSource(
  { run, account }: AccountRun,
  mailbox: Pick<AccountMailbox, 'nameSegments' | 'role'>,
): RunSource {
  const name = formatMailboxName(mailbox);
  return run.addSource({ name, accountId: account.id, role: mailbox.role });
}

/** Names the account in the summary, unless one of its mailboxes already shows the error. */
export function reportAccountFailure(
  run: ActiveRun,
  { id, label }: Pick<Account, 'id' | 'label'>,
  errorCode: ErrorCode,
): void {
  if (run.sources.some((source) => source.accountId === id && source.errorCode === errorCode))
    return;
  const source = run.addSource({ name: label, accountId: id });
  source.state = 'failed';
  source.errorCode = errorCode;
}

/**
 * Runs one step of a mailbox's work. An error fails that mailbox alone, unless nothing else could
 * succeed after it. The message limit leaves the account's later steps possible.
 */
export async function processMailbox(
  { run, session, mailboxErrors }: AccountRun,
  source: RunSource,
  step: () => Promise<void>,
): Promise<void> {
  try {
    await run.processSource(source, step);
    if (source.completedAmount < source.totalAmount) source.state = 'pending';
  } catch (error) {
    const errorCode = run.getErrorCode(error);
    const isFatal = session.hasFailed || isRunEndingError(errorCode) || errorCode === 'writeFailed';
    if (isFatal && errorCode !== 'limitReached') throw error;
    mailboxErrors.push(error);
  }
}
