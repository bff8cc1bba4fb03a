import type { Account } from '../../storage/accounts';
import {
  getExcludedGmailLabels,
  getIncludedMailboxes,
  type MailboxChoice,
} from '../server/mailbox-selection';
import type { AccountMailbox } from '../sync/types';
import type { DeletionScope } from './types';

function getChoice(
  { selectionMode }: Account,
  mailboxes: readonly AccountMailbox[],
): MailboxChoice {
  const selected = mailboxes.filter(({ selection }) => selection.isSelected);
  return { selectionMode, selectedPaths: selected.map(({ path }) => path) };
}

/** Free up space: the user has confirmed each message, wherever it is. */
export function createManualScope(
  account: Account,
  mailboxes: readonly AccountMailbox[],
): DeletionScope {
  const excludedLabels = getExcludedGmailLabels(mailboxes, getChoice(account, mailboxes));
  return {
    isMailboxConfirmed: () => true,
    isLabelProtected: (label) => excludedLabels.includes(label),
  };
}

/**
 * Deletion after archiving: the user has confirmed mailboxes. Gmail deletes a message from all its
 * labels, so each of them needs that confirmation, except views such as Important.
 */
export function createAutomaticScope(
  account: Account,
  mailboxes: readonly AccountMailbox[],
): DeletionScope {
  const confirmedMailboxes = getIncludedMailboxes(mailboxes, getChoice(account, mailboxes)).filter(
    ({ selection }) => selection.isDeletionConfirmed,
  );
  const isMailboxConfirmed = (mailbox: AccountMailbox) => confirmedMailboxes.includes(mailbox);
  const isExcluded = createManualScope(account, mailboxes).isLabelProtected;
  const mailboxesByLabel = new Map(mailboxes.map((mailbox) => [mailbox.gmailLabel, mailbox]));

  function isUnconfirmed(label: string): boolean {
    const mailbox = mailboxesByLabel.get(label);
    // A label without a mailbox is hidden from IMAP, or is a system label such as \Muted.
    return mailbox ? !mailbox.isView && !isMailboxConfirmed(mailbox) : !label.startsWith('\\');
  }
  return {
    isMailboxConfirmed,
    isLabelProtected: (label) => isExcluded(label) || isUnconfirmed(label),
  };
}
