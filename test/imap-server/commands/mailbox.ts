import { CommandError, requireString, requireStrings, type Command } from '../command';
import { Selection } from '../selection';
import type { Session } from '../session';
import { formatString } from '../wire-format';
import { SYSTEM_FLAGS } from './flags';

export function handleSelect(session: Session, { name, args }: Command): string {
  // A failed SELECT leaves no mailbox selected.
  session.selection = null;
  const { windowSize, acceptsKeywords } = session.server.profile;
  const mailbox = session.requireMailbox(requireString(args[0]));
  const isReadOnly = name === 'EXAMINE' || mailbox.isReadOnly;
  const permanentFlags = isReadOnly ? [] : [...SYSTEM_FLAGS, ...(acceptsKeywords ? ['\\*'] : [])];
  session.selection = new Selection(mailbox, isReadOnly, windowSize);

  session.sendLine(`* FLAGS (${SYSTEM_FLAGS.join(' ')})`);
  session.sendLine(`* OK [PERMANENTFLAGS (${permanentFlags.join(' ')})] Flags permitted.`);
  session.sendLine(`* ${session.selection.entries.length} EXISTS`);
  session.sendLine('* 0 RECENT');
  session.sendLine(`* OK [UIDVALIDITY ${mailbox.uidValidity}] UIDs valid`);
  if (session.server.profile.reportsUidNext) {
    session.sendLine(`* OK [UIDNEXT ${mailbox.uidNext}] Predicted next UID`);
  }
  return `[${isReadOnly ? 'READ-ONLY' : 'READ-WRITE'}] ${name} completed.`;
}

export function handleStatus(session: Session, { args }: Command): string {
  const { windowSize, reportsUidNext } = session.server.profile;
  const wireName = requireString(args[0]);
  const mailbox = session.requireMailbox(wireName);
  const messages = mailbox.messages.slice(-windowSize);
  const values: Record<string, number> = {
    MESSAGES: messages.length,
    RECENT: 0,
    UIDNEXT: mailbox.uidNext,
    UIDVALIDITY: mailbox.uidValidity,
    UNSEEN: messages.filter((message) => !message.flags.includes('\\Seen')).length,
  };
  const items = requireStrings(args[1])
    .map((item) => item.toUpperCase())
    .filter((item) => reportsUidNext || item !== 'UIDNEXT')
    .map((item) => {
      if (!(item in values)) throw new CommandError('BAD', `Invalid status item ${item}.`);
      return `${item} ${values[item]}`;
    });
  session.sendLine(`* STATUS ${formatString(wireName)} (${items.join(' ')})`);
  return 'Status completed.';
}

export function handleGetQuotaRoot(session: Session, { args }: Command): string {
  session.requireCapability('QUOTA');
  const user = session.requireUser();
  const usedKibibytes = Math.ceil(user.getUsedBytes() / 1024);
  session.sendLine(`* QUOTAROOT ${formatString(requireString(args[0]))} ""`);
  session.sendLine(`* QUOTA "" (STORAGE ${usedKibibytes} ${Math.floor(user.quotaBytes / 1024)})`);
  return 'Getquotaroot completed.';
}
