import { CommandError, requireString, type Command, type Token } from '../command';
import type { FakeMessage } from '../fake-mailbox';
import { getHeaderValues } from '../message-header';
import type { SelectedMessage } from '../selection';
import type { Session } from '../session';
import { includesNumber, parseDay, parseSequenceSet } from '../wire-format';
import { SYSTEM_FLAGS } from './flags';

type Predicate = (entry: SelectedMessage) => boolean;

const DAY_MS = 86_400_000;

function getInternalDay(message: FakeMessage): number {
  return Math.floor(message.internalDate.getTime() / DAY_MS) * DAY_MS;
}

/** The day as written in the Date header. Like Dovecot, reads an unparseable date as 1970. */
function getSentDay(message: FakeMessage): number {
  const [value = ''] = getHeaderValues(message.rawMessage, 'Date');
  const [day = ''] = /\d{1,2} +[a-z]{3} +\d{2,4}(?= +\d+:\d+)/i.exec(value) ?? [];
  return (day && new Date(`${day} 00:00 +0000`).getTime()) || 0;
}

function parseDateKey(key: string, dayText: string): Predicate {
  const dayMs = parseDay(dayText);
  const getDay = key.startsWith('SENT') ? getSentDay : getInternalDay;
  if (key.endsWith('SINCE')) return ({ message }) => getDay(message) >= dayMs;
  if (key.endsWith('BEFORE')) return ({ message }) => getDay(message) < dayMs;
  return ({ message }) => getDay(message) === dayMs;
}

function matchHeader(name: string, substring: string): Predicate {
  return ({ message }) =>
    getHeaderValues(message.rawMessage, name).some((value) =>
      value.toLowerCase().includes(substring.toLowerCase()),
    );
}

function parseFlagKey(key: string): Predicate | undefined {
  const isNegated = key.startsWith('UN');
  const name = `\\${isNegated ? key.slice(2) : key}`;
  const flag = SYSTEM_FLAGS.find((candidate) => candidate.toUpperCase() === name);
  return flag === undefined
    ? undefined
    : ({ message }) => message.flags.includes(flag) !== isNegated;
}

/** Consumes one search key from the start of `tokens`. */
function parseKey(session: Session, tokens: Token[]): Predicate {
  const token = tokens.shift();
  if (Array.isArray(token)) return parseConjunction(session, token);
  const key = requireString(token).toUpperCase();
  const takeString = () => requireString(tokens.shift());
  const selection = session.requireSelection();

  if (/^(SENT)?(SINCE|BEFORE|ON)$/.test(key)) return parseDateKey(key, takeString());
  switch (key) {
    case 'ALL':
      return () => true;
    case 'NOT': {
      const predicate = parseKey(session, tokens);
      return (entry) => !predicate(entry);
    }
    case 'OR': {
      const predicates = [parseKey(session, tokens), parseKey(session, tokens)];
      return (entry) => predicates.some((predicate) => predicate(entry));
    }
    case 'UID': {
      const ranges = parseSequenceSet(takeString(), selection.largestUid);
      return ({ message }) => includesNumber(ranges, message.uid);
    }
    case 'KEYWORD':
    case 'UNKEYWORD': {
      const keyword = takeString();
      return ({ message }) => message.flags.includes(keyword) === (key === 'KEYWORD');
    }
    case 'HEADER':
      return matchHeader(takeString(), takeString());
    case 'LARGER':
    case 'SMALLER': {
      const size = Number(takeString());
      const getSize = session.server.profile.getReportedSize;
      return ({ message }) =>
        key === 'LARGER' ? getSize(message) > size : getSize(message) < size;
    }
    case 'X-GM-MSGID': {
      session.requireCapability('X-GM-EXT-1');
      const gmailId = takeString();
      return ({ message }) => message.gmailId === gmailId;
    }
  }
  const flagPredicate = parseFlagKey(key);
  if (flagPredicate) return flagPredicate;
  if (!/^[\d*]/.test(key)) throw new CommandError('BAD', `Unknown argument ${key}`);
  const ranges = parseSequenceSet(key, selection.entries.length);
  return ({ sequenceNumber }) => includesNumber(ranges, sequenceNumber);
}

function parseConjunction(session: Session, tokens: Token[]): Predicate {
  const remainingTokens = [...tokens];
  const predicates = [parseKey(session, remainingTokens)];
  while (remainingTokens.length > 0) predicates.push(parseKey(session, remainingTokens));
  return (entry) => predicates.every((predicate) => predicate(entry));
}

export function handleSearch(session: Session, { args }: Command): string {
  const selection = session.requireSelection();
  // Dovecot's UID SEARCH sees messages that arrived since the previous command.
  for (const line of selection.collectUpdates()) session.sendLine(line);
  const keys = String(args[0]).toUpperCase() === 'CHARSET' ? args.slice(2) : args;
  const uids = selection.entries
    .filter(parseConjunction(session, keys))
    .map(({ message }) => message.uid);
  if (uids.length > 0 || session.server.profile.sendsEmptySearchResponse) {
    session.sendLine(['* SEARCH', ...uids].join(' '));
  }
  return 'Search completed.';
}
