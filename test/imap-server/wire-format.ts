import { Buffer } from 'node:buffer';

import { CommandError } from './command';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function decodeUtf8(binaryString: string): string {
  return Buffer.from(binaryString, 'latin1').toString();
}

/** Modified UTF-7, RFC 3501 section 5.1.3. */
export function encodeMailboxName(name: string): string {
  return name.replace(/&/g, '&-').replace(/[^ -~]+/g, (characters) => {
    const base64 = Buffer.from(characters, 'utf16le').swap16().toString('base64');
    return `&${base64.replace(/=/g, '').replace(/\//g, ',')}-`;
  });
}

/** Like Dovecot, quotes only where an atom is impossible. */
export function formatString(text: string): string {
  return /^[\w.&/-]+$/.test(text) && text.toUpperCase() !== 'NIL'
    ? text
    : `"${text.replace(/["\\]/g, '\\$&')}"`;
}

export function formatInternalDate(date: Date): string {
  const [, day, month, year, time] = date.toUTCString().split(' ');
  return `"${day}-${month}-${year} ${time} +0000"`;
}

/** Parses `1-Feb-2024` to the start of that day in UTC, in milliseconds. */
export function parseDay(text: string): number {
  const [, day, month = '', year] = /^ ?(\d{1,2})-([a-z]{3})-(\d{4})$/i.exec(text) ?? [];
  const monthIndex = MONTHS.findIndex((name) => name.toLowerCase() === month.toLowerCase());
  const dayMs = Date.UTC(Number(year), monthIndex, Number(day));
  if (monthIndex < 0 || new Date(dayMs).getUTCDate() !== Number(day)) {
    throw new CommandError('BAD', 'Invalid date parameter.');
  }
  return dayMs;
}

export function parseInternalDate(text: string): Date {
  const [, day, time, zone] = /^(.{11}) (\d\d:\d\d:\d\d) ([+-]\d{4})$/.exec(text) ?? [];
  if (day === undefined) throw new CommandError('BAD', 'Invalid internal date.');
  return new Date(`${new Date(parseDay(day)).toISOString().slice(0, 10)}T${time}${zone}`);
}

type NumberRange = [first: number, last: number];

/** A range is unordered, so `51:*` includes `largestNumber` even when that is 50. */
export function parseSequenceSet(text: string, largestNumber: number): NumberRange[] {
  return text.split(',').map((range) => {
    const [, start, end = start] = /^([1-9]\d*|\*)(?::([1-9]\d*|\*))?$/.exec(range) ?? [];
    if (start === undefined) throw new CommandError('BAD', 'Invalid message set.');
    const bounds = [start, end].map((bound) => (bound === '*' ? largestNumber : Number(bound)));
    return [Math.min(...bounds), Math.max(...bounds)];
  });
}

export function includesNumber(ranges: NumberRange[], value: number): boolean {
  return ranges.some(([first, last]) => first <= value && value <= last);
}
