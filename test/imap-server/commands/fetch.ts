import { toText } from '../../byte-text';
import { CommandError, requireString, requireStrings, type Command } from '../command';
import type { FakeMessage } from '../fake-mailbox';
import { getHeader, getHeaderFields } from '../message-header';
import type { SelectedMessage } from '../selection';
import type { Session } from '../session';
import { formatInternalDate } from '../wire-format';

interface FetchItem {
  isBody: boolean;
  setsSeen: boolean;
  /** Returns null to omit the item. */
  format(message: FakeMessage): string | null;
}

function parseSection(section: string): (rawMessage: Uint8Array) => string {
  if (section === '') return toText;
  if (section === 'HEADER') return getHeader;
  if (section === 'TEXT') return (raw) => toText(raw).slice(getHeader(raw).length);
  const [, names] = /^HEADER\.FIELDS \((.+)\)$/.exec(section) ?? [];
  if (names === undefined) throw new CommandError('BAD', `Invalid section ${section}.`);
  return (raw) => `${getHeaderFields(raw, names.replace(/"/g, '').split(' ')).join('')}\r\n`;
}

function createBodyItem(
  session: Session,
  label: string,
  setsSeen: boolean,
  getContent: (rawMessage: Uint8Array) => string,
): FetchItem {
  const selection = session.requireSelection();
  const format = (message: FakeMessage) => {
    if (message.bodyFault === 'nil' || selection.isExpunged(message)) return `${label} NIL`;
    if (message.bodyFault) return null;
    const content = getContent(message.rawMessage);
    session.server.profile.onDownload?.(content.length);
    return `${label} {${content.length}}\r\n${content}`;
  };
  return { isBody: true, setsSeen, format };
}

function parseBodyItem(session: Session, name: string): FetchItem | null {
  if (name === 'RFC822.HEADER') return createBodyItem(session, name, false, getHeader);
  if (name === 'RFC822') {
    return session.server.profile.servesRfc822
      ? createBodyItem(session, name, true, toText)
      : { isBody: false, setsSeen: false, format: () => null };
  }
  const [, peek, section, offset, length] =
    /^BODY(\.PEEK)?\[(.*)\](?:<(\d+)\.(\d+)>)?$/.exec(name) ?? [];
  if (section === undefined) return null;
  const getSection = parseSection(section);
  if (offset === undefined) return createBodyItem(session, `BODY[${section}]`, !peek, getSection);
  return createBodyItem(session, `BODY[${section}]<${offset}>`, !peek, (rawMessage) =>
    getSection(rawMessage).slice(Number(offset), Number(offset) + Number(length)),
  );
}

function parseItem(session: Session, name: string): FetchItem {
  const bodyItem = parseBodyItem(session, name);
  if (bodyItem) return bodyItem;

  const { profile } = session.server;
  const selection = session.requireSelection();
  const formatters: Record<string, (message: FakeMessage) => string | number> = {
    UID: (message) => message.uid,
    FLAGS: (message) => `(${message.flags.join(' ')})`,
    INTERNALDATE: (message) =>
      formatInternalDate(selection.isExpunged(message) ? new Date(0) : message.internalDate),
    'RFC822.SIZE': (message) => profile.getReportedSize(message),
  };
  const formatExtension = profile.fetchItems?.[name];
  const formatValue = formatExtension
    ? (message: FakeMessage) => formatExtension(session, message)
    : formatters[name];
  if (!formatValue) throw new CommandError('BAD', `Unknown FETCH item ${name}.`);
  return { isBody: false, setsSeen: false, format: (message) => `${name} ${formatValue(message)}` };
}

/** Returns whether the flags changed. */
function markSeen(session: Session, entry: SelectedMessage): boolean {
  const { mailbox, isReadOnly } = session.requireSelection();
  const { uid, flags } = entry.message;
  const isProtected = isReadOnly && !session.server.profile.setsSeenAfterExamine;
  if (isProtected || flags.includes('\\Seen')) return false;
  session.requireUser().setFlags(mailbox.name, uid, [...flags, '\\Seen']);
  entry.reportedFlags = entry.message.flags;
  return true;
}

export function handleFetch(session: Session, { name, args }: Command): string {
  const selection = session.requireSelection();
  const isUidFetch = name === 'UID FETCH';
  const sequenceSet = requireString(args[0]);
  const entries = isUidFetch
    ? selection.findByUids(sequenceSet)
    : selection.findBySequenceNumbers(sequenceSet);
  const requestedNames = requireStrings(args[1]).map((itemName) => itemName.toUpperCase());
  const itemNames = [...new Set(isUidFetch ? ['UID', ...requestedNames] : requestedNames)];
  const items = itemNames.map((itemName) => parseItem(session, itemName));
  const readsBody = items.some((item) => item.isBody);
  const setsSeen = items.some((item) => item.setsSeen);
  const itemsWithFlags = [
    ...items.filter((item) => !item.isBody),
    ...(itemNames.includes('FLAGS') ? [] : [parseItem(session, 'FLAGS')]),
    ...items.filter((item) => item.isBody),
  ];

  let hasUnavailableMessage = false;
  for (const entry of entries) {
    const { message, sequenceNumber } = entry;
    if (readsBody && message.bodyFault === 'unavailable') {
      hasUnavailableMessage = true;
      continue;
    }
    const hasNewFlags = setsSeen && markSeen(session, entry);
    const values = (hasNewFlags ? itemsWithFlags : items)
      .map((item) => item.format(message))
      .filter((value) => value !== null);
    session.sendLine(`* ${sequenceNumber} FETCH (${values.join(' ')})`);
    if (readsBody && message.bodyFault === 'unreadable') {
      throw new CommandError('BYE', 'FETCH failed: Internal error occurred.');
    }
  }
  if (hasUnavailableMessage) {
    throw new CommandError('NO', `[UNAVAILABLE] ${name} Server error while fetching messages`);
  }
  return 'Fetch completed.';
}
