import type { RunCounts } from '../../core/archive/runs/run';
import { formatMailboxName } from '../../core/archive/server/server-mailbox';
import { getErrorText, type ErrorCode } from '../../core/errors/archive-error';
import { formatCount, formatPlural } from '../../ui/format';
import { INBOX, type Destination } from './destination';

const CHECK_CONNECTION = 'Check your connection and try again.';
const RETRY_IS_SAFE = 'Retry won’t create a second copy.';
const CHOOSE_ANOTHER = 'Choose another mailbox.';

/** The default explanations of these codes refer to archiving. */
const ADVICE_BY_CODE: Partial<Record<ErrorCode, string>> = {
  offline: 'Connect to the internet and try again.',
  serverUnreachable: CHECK_CONNECTION,
  connectionLost: RETRY_IS_SAFE,
  serverTimeout: RETRY_IS_SAFE,
  serverDisconnected: RETRY_IS_SAFE,
  invalidResponse: RETRY_IS_SAFE,
  cancelled: RETRY_IS_SAFE,
  backgrounded: 'Keep Email Archive open until it finishes.',
  mailboxChanged: RETRY_IS_SAFE,
  mailboxMissing: CHOOSE_ANOTHER,
  mailboxUnavailable: CHOOSE_ANOTHER,
  bandwidthExceeded: 'Your provider limits uploads. Try again tomorrow.',
  serverThrottled: 'Try again in a few minutes.',
  serverUnavailable: 'Try again later.',
  serverRefused: 'Try again later.',
};

export function getRestoreTitle(messageCount: number, destination: Destination): string {
  if (messageCount > 1) return `Restore ${formatPlural(messageCount, 'message')}`;
  return destination.path === INBOX.path ? 'Restore to inbox' : 'Restore this message';
}

export function explainRestore(messageCount: number): string {
  return messageCount === 1
    ? 'The message goes back with its original date. Your archive copy stays as it is.'
    : 'They go back with their original dates. Any that are already there are skipped. Your archive stays as it is.';
}

/** `restoredCount` includes the messages that were already there. */
export function explainFailure(code: ErrorCode, restoredCount: number, totalCount: number): string {
  const advice = ADVICE_BY_CODE[code] ?? getErrorText(code).explanation;
  if (totalCount === 1) return `The message wasn’t restored. ${advice}`;
  if (restoredCount === 0) return `No messages were restored. ${advice}`;
  return `Restored ${formatCount(restoredCount)} of ${formatCount(totalCount)}. ${advice}`;
}

export function describeSuccess(
  { succeededCount, duplicateCount }: RunCounts,
  accountLabel: string,
  destination: Destination,
): string {
  const mailbox =
    destination.path === INBOX.path
      ? `your ${accountLabel} inbox`
      : `${formatMailboxName(destination)} in ${accountLabel}`;
  if (succeededCount === 0) return `Already in ${mailbox}`;
  if (succeededCount + duplicateCount === 1) return `Restored to ${mailbox}`;
  const result = `Restored ${formatPlural(succeededCount, 'message')} to ${mailbox}`;
  return duplicateCount === 0
    ? result
    : `${result}. ${formatPlural(duplicateCount, 'was', 'were')} already there.`;
}
