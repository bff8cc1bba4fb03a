import { type ErrorCode, getErrorCode } from '../../errors/archive-error';
import type { MailFile } from '../../mbox/file-entries';
import { inspectMailFile } from '../../mbox/inspect-mail-file';
import { suggestMailboxName } from '../../mbox/mailbox-name';
import type { Ports } from '../../ports/ports';
import { createTimeSlicer } from '../../time-slicer';
import { toMailboxName } from '../mailboxes/mailbox-name';

export interface ImportFile {
  /** Valid for the read methods of `FileSystem`. */
  path: string;
  /** The file's name, with its directories if they are known. */
  name: string;
  sizeBytes: number;
}

export interface ImportInspection<File extends ImportFile> {
  /** `errorCode` says why a file cannot be imported. */
  files: { file: File; errorCode: ErrorCode | null }[];
  suggestedName: string;
  /** Some of the mail carries Gmail labels. */
  hasLabels: boolean;
  /** The mail comes from more than one mbox file or directory. */
  hasSeveralMailboxes: boolean;
}

export function toMailFile({ fileSystem }: Ports, { path, name, sizeBytes }: ImportFile): MailFile {
  return {
    name,
    sizeBytes,
    readRange: (offset, length) => fileSystem.readRange(path, offset, length),
  };
}

/** Returns the name that all of `files` suggest, or a general one. */
export function suggestImportName(files: readonly ImportFile[]): string {
  const [name = '', ...otherNames] = new Set(files.map((file) => suggestMailboxName(file.name)));
  return toMailboxName(otherNames.length === 0 && name !== '' ? name : suggestMailboxName(''));
}

/** Reads only the start of each file, so that a screen can respond to a choice at once. */
export async function inspectImportFiles<File extends ImportFile>(
  ports: Ports,
  files: readonly File[],
): Promise<ImportInspection<File>> {
  const yieldIfDue = createTimeSlicer(ports.clock);
  const results: ImportInspection<File>['files'] = [];
  const mailboxPaths = new Set<string>();
  let hasLabels = false;
  for (const file of files) {
    try {
      const inspection = await inspectMailFile(toMailFile(ports, file), ports.encoding, yieldIfDue);
      hasLabels ||= inspection.hasLabels;
      inspection.mailboxPaths.forEach((path) => mailboxPaths.add(path));
      results.push({ file, errorCode: null });
    } catch (error) {
      results.push({ file, errorCode: getErrorCode(error) });
    }
  }
  const mailFiles = results.flatMap(({ file, errorCode }) => (errorCode === null ? file : []));
  return {
    files: results,
    suggestedName: suggestImportName(mailFiles),
    hasLabels,
    hasSeveralMailboxes: mailboxPaths.size > 1,
  };
}
