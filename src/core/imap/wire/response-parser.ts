import { createProtocolError } from '../errors';
import type { ImapResponse, ImapValue, RawResponse, StatusResponse } from './response';

const STATUS_PREFIX = /^(\S+) (OK|NO|BAD|BYE|PREAUTH)(?: |$)/i;
const DATA_PREFIX = /^\* (?:(\d+) )?([^ (]+)/;
const QUOTED_PAIR = /\\(.)/g;
const ATOM = /[^ ()]+/y;
/** A section specifier is one token, although it can contain spaces and parentheses. */
const FETCH_ATOM = /BODY\[[^\]]*\][^ ()]*|[^ ()]+/iy;

/** Returns true for responses that end in human-readable text instead of values. */
export function isTextResponse(firstLine: string): boolean {
  return firstLine.startsWith('+') || STATUS_PREFIX.test(firstLine);
}

function parseStatus(tag: string, status: string, text: string): StatusResponse {
  const codeEndIndex = text.startsWith('[') ? text.indexOf(']') : -1;
  const [code, ...codeArguments] =
    codeEndIndex === -1 ? [] : text.slice(1, codeEndIndex).split(' ');
  return {
    type: 'status',
    tag: tag === '*' ? null : tag,
    status: status.toUpperCase(),
    code: code?.toUpperCase() ?? null,
    codeArguments,
    text: text.slice(codeEndIndex + 1).trim(),
  };
}

function findClosingQuote(line: string, openingIndex: number): number {
  for (let index = openingIndex + 1; index < line.length; index += line[index] === '\\' ? 2 : 1) {
    if (line[index] === '"') return index;
  }
  throw createProtocolError(`Quoted string at index ${openingIndex} is not terminated`);
}

function parseValues(response: RawResponse, startIndex: number, atomPattern: RegExp): ImapValue[] {
  const parentLists: ImapValue[][] = [];
  let list: ImapValue[] = [];

  response.lines.forEach((line, lineIndex) => {
    let index = lineIndex === 0 ? startIndex : 0;
    while (index < line.length) {
      const character = line[index];
      if (character === ' ') {
        index += 1;
      } else if (character === '(') {
        const childList: ImapValue[] = [];
        list.push(childList);
        parentLists.push(list);
        list = childList;
        index += 1;
      } else if (character === ')') {
        const parentList = parentLists.pop();
        if (!parentList) throw createProtocolError(`Unmatched ")" at index ${index}`);
        list = parentList;
        index += 1;
      } else if (character === '"') {
        const closingIndex = findClosingQuote(line, index);
        list.push(line.slice(index + 1, closingIndex).replace(QUOTED_PAIR, '$1'));
        index = closingIndex + 1;
      } else {
        atomPattern.lastIndex = index;
        atomPattern.test(line);
        const atom = line.slice(index, atomPattern.lastIndex);
        list.push(atom === 'NIL' ? null : atom);
        index += atom.length;
      }
    }
    const literal = response.literals[lineIndex];
    if (literal) list.push(literal);
  });

  // This is also how a literal with a wrong length shows, so its bytes cannot be trusted.
  if (parentLists.length > 0) {
    throw createProtocolError(`Response ends with ${parentLists.length} unclosed lists`);
  }
  return list;
}

/** Throws `ImapConnectionError` on invalid syntax. Errors never quote the server's text. */
export function parseResponse(response: RawResponse): ImapResponse {
  const firstLine = response.lines[0] ?? '';
  if (firstLine.startsWith('+')) return { type: 'continuation' };

  const statusMatch = STATUS_PREFIX.exec(firstLine);
  if (statusMatch) {
    const [prefix, tag = '', status = ''] = statusMatch;
    return parseStatus(tag, status, firstLine.slice(prefix.length));
  }

  const dataMatch = DATA_PREFIX.exec(firstLine);
  if (!dataMatch) throw createProtocolError('Line is not an IMAP response');
  const name = (dataMatch[2] ?? '').toUpperCase();
  return {
    type: 'data',
    name,
    number: dataMatch[1] === undefined ? null : Number(dataMatch[1]),
    values: parseValues(response, dataMatch[0].length, name === 'FETCH' ? FETCH_ATOM : ATOM),
  };
}
