import { CommandError, requireString, type Command } from '../command';
import type { FakeMailbox, FakeMessage } from '../fake-mailbox';
import type { SelectedMessage } from '../selection';
import type { Session } from '../session';
import { requireDestination } from './append';
import { parseFlags } from './flags';

function applyFlags(current: readonly string[], operator: string, flags: string[]): string[] {
  if (operator === '-') return current.filter((flag) => !flags.includes(flag));
  return [...new Set(operator === '+' ? [...current, ...flags] : flags)];
}

export function handleStore(session: Session, { args }: Command): string {
  const selection = session.requireSelection();
  const entries = selection.findByUids(requireString(args[0]));
  const [, operator, silent] = /^([+-]?)FLAGS(\.SILENT)?$/i.exec(requireString(args[1])) ?? [];
  if (operator === undefined) throw new CommandError('BAD', 'Invalid STORE item.');
  const flags = parseFlags(args[2]);
  if (selection.isReadOnly) return 'Store ignored with read-only mailbox.';

  for (const entry of entries.filter(({ message }) => !selection.isExpunged(message))) {
    const { message, sequenceNumber } = entry;
    const newFlags = applyFlags(message.flags, operator, flags);
    session.requireUser().setFlags(selection.mailbox.name, message.uid, newFlags);
    entry.reportedFlags = newFlags;
    if (!silent) {
      session.sendLine(
        `* ${sequenceNumber} FETCH (UID ${message.uid} FLAGS (${newFlags.join(' ')}))`,
      );
    }
  }
  return 'Store completed.';
}

function expungeFlagged(session: Session, messages: FakeMessage[]): void {
  const { mailbox, isReadOnly } = session.requireSelection();
  if (isReadOnly) return;
  for (const { uid, flags } of messages) {
    if (flags.includes('\\Deleted')) session.requireUser().expungeMessage(mailbox.name, uid);
  }
}

const getMessages = (entries: SelectedMessage[]) => entries.map((entry) => entry.message);

export function handleExpunge(session: Session, { name, args }: Command): string {
  const selection = session.requireSelection();
  if (name === 'UID EXPUNGE') {
    session.requireCapability('UIDPLUS');
    expungeFlagged(session, getMessages(selection.findByUids(requireString(args[0]))));
  } else {
    expungeFlagged(session, selection.mailbox.messages);
  }
  return 'Expunge completed.';
}

export function handleClose(session: Session): string {
  expungeFlagged(session, session.requireSelection().mailbox.messages);
  session.selection = null;
  return 'Close completed.';
}

function findSourceMessages(session: Session, { args }: Command): FakeMessage[] {
  const selection = session.requireSelection();
  const messages = getMessages(selection.findByUids(requireString(args[0])));
  return messages.filter((message) => !selection.isExpunged(message));
}

/** Returns the COPYUID response code and a space, or an empty string. */
function copyMessages(session: Session, messages: FakeMessage[], destination: FakeMailbox): string {
  const user = session.requireUser();
  const newUids = messages.map((message) => user.copyMessage(message, destination.name).uid);
  if (messages.length === 0 || !session.capabilities.includes('UIDPLUS')) return '';
  if (!session.server.profile.pairsCopyUids) newUids.reverse();
  const sourceUids = messages.map((message) => message.uid);
  return `[COPYUID ${destination.uidValidity} ${sourceUids.join()} ${newUids.join()}] `;
}

export function handleCopy(session: Session, command: Command): string {
  const messages = findSourceMessages(session, command);
  const byteCount = messages.reduce((sum, message) => sum + message.rawMessage.length, 0);
  const destination = requireDestination(session, requireString(command.args[1]), byteCount);
  return `${copyMessages(session, messages, destination)}Copy completed.`;
}

export function handleMove(session: Session, command: Command): string {
  session.requireCapability('MOVE');
  const { mailbox, isReadOnly } = session.requireSelection();
  if (isReadOnly) throw new CommandError('NO', '[READ-ONLY] Mailbox is read-only.');
  const messages = findSourceMessages(session, command);
  const destination = requireDestination(session, requireString(command.args[1]), 0);
  session.sendLine(`* OK ${copyMessages(session, messages, destination)}Moved UIDs.`);
  for (const { uid } of messages) session.requireUser().expungeMessage(mailbox.name, uid);
  return 'Move completed.';
}
