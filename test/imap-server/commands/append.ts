import { toBytes } from '../../byte-text';
import { CommandError, requireString, type Command } from '../command';
import type { FakeMailbox } from '../fake-mailbox';
import type { Session } from '../session';
import { parseInternalDate } from '../wire-format';
import { parseFlags, SYSTEM_FLAGS } from './flags';

/** Returns the destination of APPEND, COPY or MOVE, if `addedBytes` fit in the quota. */
export function requireDestination(
  session: Session,
  wireName: string,
  addedBytes: number,
): FakeMailbox {
  const user = session.requireUser();
  const mailbox = session.requireMailbox(wireName, 'TRYCREATE');
  if (mailbox.isReadOnly) throw new CommandError('NO', '[NOPERM] Permission denied.');
  if (addedBytes > 0 && user.getUsedBytes() + addedBytes > user.quotaBytes) {
    throw new CommandError('NO', '[OVERQUOTA] Quota exceeded (mailbox for user is full)');
  }
  return mailbox;
}

/** Dovecot ignores a future date, and caches unsigned 32-bit seconds, so 1960 becomes 2096. */
function parseStoredDate(text: string): Date | undefined {
  const date = parseInternalDate(text);
  if (date.getTime() > Date.now()) return undefined;
  return date.getTime() < 0 ? new Date(date.getTime() + 2 ** 32 * 1000) : date;
}

export function handleAppend(session: Session, { args, text }: Command): string {
  if (!text.endsWith('}')) throw new CommandError('BAD', 'The message must be a literal.');
  const content = requireString(args.at(-1));
  const options = args.slice(1, -1);
  const flags = parseFlags(options.find((option) => Array.isArray(option)) ?? []);
  const dateText = options.find((option) => typeof option === 'string');
  const internalDate = dateText === undefined ? undefined : parseStoredDate(dateText);
  const mailbox = requireDestination(session, requireString(args[0]), content.length);

  if (content === '') throw new CommandError('NO', "Can't save a zero byte message.");
  const hasKeywords = flags.some((flag) => !SYSTEM_FLAGS.includes(flag));
  if (hasKeywords && !session.server.profile.acceptsKeywords) {
    throw new CommandError('NO', '[CANNOT] APPEND Keyword is not supported');
  }
  // Dovecot serves a bare LF as CRLF, and NUL as 0x80.
  const rawMessage = toBytes(content.replace(/\r?\n/g, '\r\n').replace(/\0/g, '\x80'));
  const user = session.requireUser();
  const { uid } = user.addMessage(mailbox.name, rawMessage, { flags, internalDate });
  return session.capabilities.includes('UIDPLUS')
    ? `[APPENDUID ${mailbox.uidValidity} ${uid}] Append completed.`
    : 'Append completed.';
}
