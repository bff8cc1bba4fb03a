import type { Encoding } from '../../ports/encoding';
import type { ImapValue } from './response';

const DIGITS = /^\d+$/;

/** Reads an `astring`, where the atom NIL is an ordinary name. One character per byte. */
export function readString(encoding: Encoding, value: ImapValue | undefined): string {
  if (value === null) return 'NIL';
  if (value instanceof Uint8Array) return encoding.decodeLatin1(value);
  return typeof value === 'string' ? value : '';
}

export function readNumber(value: ImapValue | undefined): number | null {
  return typeof value === 'string' && DIGITS.test(value) ? Number(value) : null;
}

export function readList(value: ImapValue | undefined): ImapValue[] {
  return Array.isArray(value) ? value : [];
}

export function readStringList(encoding: Encoding, value: ImapValue | undefined): string[] {
  return readList(value).map((item) => readString(encoding, item));
}

/** Reads a list of alternating names and values. Names become upper case. */
export function readAttributes(value: ImapValue | undefined): Map<string, ImapValue> {
  const list = readList(value);
  const attributes = new Map<string, ImapValue>();
  for (let index = 0; index < list.length; index += 2) {
    const name = list[index];
    if (typeof name === 'string') attributes.set(name.toUpperCase(), list[index + 1] ?? null);
  }
  return attributes;
}
