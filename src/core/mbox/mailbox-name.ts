const DEFAULT_NAME = 'Imported mail';
const EXTENSIONS = /(?:\.(?:mbox|mbx|mbs|eml|txt|sbd|gz|tar|tgz|zip))+$/i;

/** Names that tell nothing about the mail, with the name to use in their place. */
const GENERIC_NAMES: [pattern: RegExp, name: string][] = [
  [/^(?:mbox)?$/i, DEFAULT_NAME],
  [/^takeout-\d{8}T/i, 'Google Takeout'],
  [/^All mail Including Spam and Trash/i, 'Google Takeout'],
];

/** Thunderbird and Apple Mail keep a mailbox's children in a directory with these extensions. */
const PARENT_MAILBOX_DIRECTORY = /\.(?:sbd|mbox)$/i;

function splitPath(filePath: string): string[] {
  const segments = filePath.split(/[/\\]/).filter((segment) => segment !== '');
  // Apple Mail exports "Receipts" as the file "mbox" in the directory "Receipts.mbox".
  return segments.length > 1 && segments[segments.length - 1] === 'mbox'
    ? segments.slice(0, -1)
    : segments;
}

function removeExtensions(name: string): string {
  return name.replace(EXTENSIONS, '').trim();
}

/** Returns the mailbox name for a file: "letters-2014.mbox" gives "Letters 2014". */
export function suggestMailboxName(filePath: string): string {
  const stem = removeExtensions(splitPath(filePath).pop() ?? '');
  const genericName = GENERIC_NAMES.find(([pattern]) => pattern.test(stem))?.[1];
  // A hyphen between digits is part of a date. Any other stands for a space.
  const name = stem.replace(/(?:[_\s]|-(?!\d)|(?<!\d)-)+/g, ' ').trim() || DEFAULT_NAME;
  return genericName ?? name.charAt(0).toUpperCase() + name.slice(1);
}

/**
 * Returns the mailbox names, from the outermost, that the file's location implies. An mbox file is
 * a mailbox, and an .eml file is in the mailbox that its directory names.
 */
export function getFileMailboxPath(filePath: string, format: 'mbox' | 'eml'): string[] {
  const segments = splitPath(filePath).slice(0, format === 'eml' ? -1 : undefined);
  return segments
    .filter((name, index) => index === segments.length - 1 || PARENT_MAILBOX_DIRECTORY.test(name))
    .map(removeExtensions);
}
