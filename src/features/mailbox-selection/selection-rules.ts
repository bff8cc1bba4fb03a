import type { MailboxSelection } from '../../core/archive/accounts/edit-account';
import { getIncludedMailboxes } from '../../core/archive/server/mailbox-selection';
import type { ServerMailbox } from '../../core/archive/server/server-mailbox';

type Changes = Partial<MailboxSelection>;

export function hasGmailLabels(mailboxes: readonly ServerMailbox[]): boolean {
  return mailboxes.some(({ gmailLabel }) => gmailLabel !== null);
}

export function isSameSelection(first: MailboxSelection, second: MailboxSelection): boolean {
  const serializeSelection = (selection: MailboxSelection) =>
    JSON.stringify({
      ...selection,
      selectedPaths: [...selection.selectedPaths].sort(),
      deletionConfirmedPaths: [...selection.deletionConfirmedPaths].sort(),
    });
  return serializeSelection(first) === serializeSelection(second);
}

export function setPathsChecked(
  { selectedPaths }: MailboxSelection,
  paths: readonly string[],
  isChecked: boolean,
): Changes {
  const changedPaths = new Set(paths);
  const otherPaths = selectedPaths.filter((path) => !changedPaths.has(path));
  return { selectedPaths: isChecked ? [...otherPaths, ...paths] : otherPaths };
}

/**
 * Inverts the checkboxes with the mode, so that the same mailboxes are archived. On Gmail only
 * exclude mode skips messages by label, so the deletion confirmation does not carry over.
 */
export function switchMode(
  mailboxes: readonly ServerMailbox[],
  selection: MailboxSelection,
  selectionMode: MailboxSelection['selectionMode'],
): Changes {
  if (selectionMode === selection.selectionMode) return {};
  const checkedPaths = new Set(selection.selectedPaths);
  return {
    selectionMode,
    selectedPaths: mailboxes
      .filter(({ path, isSelectable }) => isSelectable && !checkedPaths.has(path))
      .map(({ path }) => path),
    deletionConfirmedPaths: hasGmailLabels(mailboxes) ? [] : selection.deletionConfirmedPaths,
  };
}

/** Splits the archived mailboxes by their deletion confirmation. Shared mail is never deleted. */
export function groupByConfirmation<Mailbox extends ServerMailbox>(
  mailboxes: readonly Mailbox[],
  selection: MailboxSelection,
): { confirmed: Mailbox[]; unconfirmed: Mailbox[] } {
  const confirmedPaths = new Set(selection.deletionConfirmedPaths);
  const deletable = getIncludedMailboxes(mailboxes, selection).filter(({ isShared }) => !isShared);
  return {
    confirmed: deletable.filter(({ path }) => confirmedPaths.has(path)),
    unconfirmed: deletable.filter(({ path }) => !confirmedPaths.has(path)),
  };
}

/** Drops the confirmation of each mailbox that is no longer archived, so that it is asked again. */
export function pruneConfirmation(
  mailboxes: readonly ServerMailbox[],
  selection: MailboxSelection,
): MailboxSelection {
  const paths = groupByConfirmation(mailboxes, selection).confirmed.map(({ path }) => path);
  return {
    ...selection,
    deleteAfterArchive: selection.deleteAfterArchive && paths.length > 0,
    deletionConfirmedPaths: paths,
  };
}
