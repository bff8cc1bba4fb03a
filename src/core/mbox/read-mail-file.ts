import { ArchiveError, type ErrorCode } from '../errors/archive-error';
import type { Encoding } from '../ports/encoding';
import { readExactRange } from './byte-source';
import {
  type FileEntry,
  listFileEntries,
  type MailEntry,
  type MailFile,
  openMailEntry,
} from './file-entries';
import type { MailItem } from './mail-item';
import { getFileMailboxPath } from './mailbox-name';
import { readEml } from './read-eml';
import { readMbox } from './read-mbox';

interface MailBatch {
  items: MailItem[];
  /** The mailbox names that the location of the items' file implies. */
  fileMailboxPath: string[];
}

interface ReadOptions {
  encoding: Encoding;
  /**
   * Awaited after every chunk with the number of the file's bytes that are done. It may yield to
   * the event loop, or throw to stop reading.
   */
  onProgress: (completedByteCount: number) => Promise<void>;
}

/** Errors that concern the whole file or run, and so never just one entry of a zip. */
const FILE_ENDING_CODES: readonly ErrorCode[] = [
  'importFileUnreadable',
  'cancelled',
  'backgrounded',
];

/**
 * Yields the mail in an mbox, .eml, gzip, tar or zip file. Throws for any other kind of file. An
 * entry of a zip that cannot be read is yielded as a failure, and the other entries are read.
 */
export async function* readMailFile(
  file: MailFile,
  { encoding, onProgress }: ReadOptions,
): AsyncGenerator<MailBatch> {
  let entryStartByteCount = 0;
  for (const entry of await listFileEntries(file, encoding)) {
    const onEntryProgress = (byteCount: number) => onProgress(entryStartByteCount + byteCount);
    await onEntryProgress(0);
    try {
      yield* readEntry(file, entry, { encoding, onProgress: onEntryProgress });
    } catch (error) {
      const errorCode = getEntryErrorCode(entry, error);
      yield { items: [{ type: 'failure', errorCode, position: entry.path }], fileMailboxPath: [] };
    }
    entryStartByteCount += entry.storedSizeBytes;
  }
  await onProgress(file.sizeBytes);
}

/** Returns the code of an error that concerns only this entry of a zip, and rethrows any other. */
export function getEntryErrorCode(entry: FileEntry, error: unknown): ErrorCode {
  const isAnticipated = error instanceof ArchiveError && !FILE_ENDING_CODES.includes(error.code);
  if (entry.container === 'zip' && isAnticipated) {
    return error.code;
  }
  throw error;
}

async function* readEntry(
  file: MailFile,
  fileEntry: FileEntry,
  options: ReadOptions,
): AsyncGenerator<MailBatch> {
  const entry = await openMailEntry(fileEntry, options.encoding);
  if (entry === null) {
    return;
  }
  const fileMailboxPath = getFileMailboxPath(entry.path, entry.format);
  for await (const items of readItems(file, entry, options)) {
    yield {
      items: entry.container === 'zip' ? items.map((item) => addPath(item, entry.path)) : items,
      fileMailboxPath,
    };
  }
}

function addPath(item: MailItem, entryPath: string): MailItem {
  return { ...item, position: `${entryPath}: ${item.position}` };
}

async function* readItems(
  file: MailFile,
  entry: MailEntry,
  options: ReadOptions,
): AsyncGenerator<MailItem[]> {
  const chunks = readEntryBytes(entry, options);
  if (entry.format === 'eml') {
    yield [await readEml(chunks, entry.sizeBytes, options.encoding)];
    return;
  }
  const canReadAgain = entry.container === 'none' && !entry.hasCrLineEndings;
  const readRange = canReadAgain
    ? (offset: number, length: number) => readExactRange(file, offset, length)
    : null;
  yield* readMbox({ chunks, startOffset: entry.prefixLength, readRange }, options.encoding);
}

/**
 * Yields the entry's bytes after its prefix. A checksum fails only at the end of the content, so a
 * compressed entry is read twice: the first pass keeps corrupted messages out of the archive.
 */
async function* readEntryBytes(
  entry: MailEntry,
  { encoding, onProgress }: ReadOptions,
): AsyncGenerator<Uint8Array> {
  const passCount = entry.container === 'none' ? 1 : 2;
  let readByteCount = 0;
  function advanceProgress(storedByteCount: number): Promise<void> {
    readByteCount += storedByteCount;
    return onProgress(Math.floor(readByteCount / passCount));
  }

  if (passCount === 2) {
    for await (const { storedByteCount } of entry.readChunks()) {
      await advanceProgress(storedByteCount);
    }
  }
  let remainingPrefixLength = entry.prefixLength;
  for await (const { bytes, storedByteCount } of entry.readChunks()) {
    const content = bytes.subarray(remainingPrefixLength);
    remainingPrefixLength -= bytes.length - content.length;
    yield entry.hasCrLineEndings
      ? encoding.encodeLatin1(encoding.decodeLatin1(content).replaceAll('\r', '\n'))
      : content;
    await advanceProgress(storedByteCount);
  }
}
