import type { AccountOptions } from '../../storage/accounts';
import type { ServerMailbox } from './server-mailbox';

export interface MailboxChoice extends Pick<AccountOptions, 'selectionMode'> {
  /** The paths of the checked mailboxes. */
  selectedPaths: readonly string[];
}

/** Returns the mailboxes that a sync reads. */
export function getIncludedMailboxes<Mailbox extends ServerMailbox>(
  mailboxes: readonly Mailbox[],
  { selectionMode, selectedPaths }: MailboxChoice,
): Mailbox[] {
  const checkedPaths = new Set(selectedPaths);
  return mailboxes.filter(
    ({ path, isSelectable }) =>
      isSelectable && checkedPaths.has(path) === (selectionMode === 'include'),
  );
}

/** Only exclude mode has any: in include mode, checking All Mail alone must archive everything. */
export function getExcludedGmailLabels(
  mailboxes: readonly ServerMailbox[],
  { selectionMode, selectedPaths }: MailboxChoice,
): string[] {
  if (selectionMode === 'include') return [];
  return mailboxes
    .filter(({ path }) => selectedPaths.includes(path))
    .flatMap(({ gmailLabel }) => gmailLabel ?? []);
}

/** Returns the checkboxes that archive the user's own mail without Spam and Trash. */
export function getDefaultSelectedPaths(
  mailboxes: readonly ServerMailbox[],
  selectionMode: MailboxChoice['selectionMode'],
): string[] {
  const isRecommended = ({ role, isShared, isNonMail }: ServerMailbox) =>
    role !== 'junk' && role !== 'trash' && !isShared && !isNonMail;
  return mailboxes
    .filter((mailbox) => mailbox.isSelectable)
    .filter((mailbox) => isRecommended(mailbox) === (selectionMode === 'include'))
    .map(({ path }) => path);
}

/**
 * Estimates how many messages a sync would add, from the result of `countNewMessages`. Duplicates
 * and the overlap between Gmail labels are only known once their messages are fetched.
 */
export function estimateNewMessageCount(
  mailboxes: readonly ServerMailbox[],
  newCountsByPath: Readonly<Record<string, number>>,
  choice: MailboxChoice,
): number {
  const getCount = ({ path }: ServerMailbox) => newCountsByPath[path] ?? 0;
  const sumCounts = (summands: readonly ServerMailbox[]) =>
    summands.reduce((count, mailbox) => count + getCount(mailbox), 0);
  const isInAllMail = ({ role, isShared }: ServerMailbox) =>
    role !== 'junk' && role !== 'trash' && !isShared;

  const included = getIncludedMailboxes(mailboxes, choice);
  const allMail = included.find(({ role }) => role === 'all');
  if (!allMail) return sumCounts(included);

  const excludedLabels = getExcludedGmailLabels(mailboxes, choice);
  const excludedCount = sumCounts(
    mailboxes.filter(
      (mailbox) => isInAllMail(mailbox) && excludedLabels.includes(mailbox.gmailLabel ?? ''),
    ),
  );
  const labelCounts = included
    .filter((mailbox) => isInAllMail(mailbox) && !mailbox.isView)
    .map(getCount);
  return (
    Math.max(0, getCount(allMail) - excludedCount, ...labelCounts) +
    sumCounts(included.filter((mailbox) => !isInAllMail(mailbox)))
  );
}
