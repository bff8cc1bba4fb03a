import { toText } from '../byte-text';

/** The header with the empty line that ends it. */
export function getHeader(rawMessage: Uint8Array): string {
  const text = toText(rawMessage);
  const match = /(^|\n)\r?\n/.exec(text);
  return match ? text.slice(0, match.index + match[0].length) : text;
}

/** The fields called one of `names`, each with its continuation lines and line ending. */
export function getHeaderFields(rawMessage: Uint8Array, names: string[]): string[] {
  const prefixes = names.map((name) => `${name.toLowerCase()}:`);
  return getHeader(rawMessage)
    .split(/(?<=\n)(?![ \t])/)
    .filter((field) => prefixes.some((prefix) => field.toLowerCase().startsWith(prefix)));
}

export function getHeaderValues(rawMessage: Uint8Array, name: string): string[] {
  return getHeaderFields(rawMessage, [name]).map((field) =>
    field
      .slice(name.length + 1)
      .replace(/\r?\n/g, '')
      .trim(),
  );
}
