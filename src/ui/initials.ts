/** Only the start of a name is examined, however long the header is. */
const MAX_NAME_LENGTH = 100;

/** Returns up to two initials of `name`, or else of the local part of `address`. */
export function getInitials(name: string, address: string): string {
  const initials = getWordInitials(name);
  const [first, second = ''] =
    initials.length > 0 ? initials : getWordInitials(address.split('@', 1)[0] ?? '');
  return first === undefined ? '?' : (first + second).toUpperCase();
}

function getWordInitials(text: string): string[] {
  const words = text.slice(0, MAX_NAME_LENGTH).split(/[\s._]+/);
  return words.flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
}
