import { ArchiveError, type ErrorCode } from '../errors/archive-error';
import type { Encoding } from '../ports/encoding';
import { listFileEntries, type MailEntry, type MailFile, openMailEntry } from './file-entries';
import { getFileMailboxPath } from './mailbox-name';
import { getEntryErrorCode } from './read-mail-file';

interface MailFileInspection {
  /** The mail carries Gmail labels. */
  hasLabels: boolean;
  /** The distinct mailbox paths that the files imply, each joined with "/". */
  mailboxPaths: string[];
}

/** Bounds the time to inspect a zip of thousands of .eml files. */
const MAX_INSPECTED_ENTRY_COUNT = 20;

/**
 * Looks at the start of the file and of its first entries. Throws, with the code that an import
 * would fail with, if it has no mail. `checkpoint` is awaited before each entry.
 */
export async function inspectMailFile(
  file: MailFile,
  encoding: Encoding,
  checkpoint: () => Promise<void>,
): Promise<MailFileInspection> {
  const fileEntries = await listFileEntries(file, encoding);
  const mailEntries: MailEntry[] = [];
  const errorCodes: ErrorCode[] = [];
  for (const fileEntry of fileEntries) {
    await checkpoint();
    try {
      const mailEntry = await openMailEntry(fileEntry, encoding);
      if (mailEntry) mailEntries.push(mailEntry);
      if (mailEntries.length === MAX_INSPECTED_ENTRY_COUNT) break;
    } catch (error) {
      errorCodes.push(getEntryErrorCode(fileEntry, error));
    }
  }
  if (mailEntries.length === 0) {
    throw new ArchiveError(errorCodes[0] ?? 'noMessagesFound', 'File has no mail entry');
  }
  // The entries past the bound are not opened, so their extension stands in for their content.
  const mailboxPaths = [
    ...mailEntries.map(({ path, format }) => getFileMailboxPath(path, format)),
    ...fileEntries
      .filter(({ container, path }) => container === 'zip' && /\.eml$/i.test(path))
      .map(({ path }) => getFileMailboxPath(path, 'eml')),
  ];
  return {
    hasLabels: mailEntries.some(({ text }) => text.includes('\nX-Gmail-Labels:')),
    mailboxPaths: [...new Set(mailboxPaths.map((names) => names.join('/')))],
  };
}
