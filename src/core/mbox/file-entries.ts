import { concatenateBytes } from '../bytes';
import { ArchiveError } from '../errors/archive-error';
import type { Encoding } from '../ports/encoding';
import { type ByteSource, type ContentChunk, readStoredChunks } from './byte-source';
import { readGzipChunks } from './gzip';
import {
  type FileFormat,
  HEAD_BYTES,
  identifyFile,
  identifyZipLayout,
  mayHoldMail,
} from './identify-file';
import { readTarMboxChunks } from './tar';
import { listZipEntries, readZipEntryChunks } from './zip';

export interface MailFile extends ByteSource {
  /** The file's name, with its directories if they are known. */
  name: string;
}

/** The content of a plain or gzip file, the mbox files of a tar file, or one file in a zip. */
export interface FileEntry {
  container: 'none' | 'gzip' | 'tar' | 'zip';
  path: string;
  /** Null for tar, and for gzip, which records the size only modulo 4 GB. */
  sizeBytes: number | null;
  storedSizeBytes: number;
  /** Starts again from the first byte on each call. */
  readChunks: () => AsyncGenerator<ContentChunk>;
}

interface EntryHead {
  format: FileFormat;
  /** The first bytes after the prefix, as one character each. */
  text: string;
  /** The length of the UTF-8 byte order mark and blank lines that precede the content. */
  prefixLength: number;
  /** Classic Mac OS ends lines with CR alone. */
  hasCrLineEndings: boolean;
}

export interface MailEntry extends FileEntry, Omit<EntryHead, 'format'> {
  format: 'mbox' | 'eml';
}

const PREFIX = /^(?:\xef\xbb\xbf)?(?:[ \t\r\n]*[\r\n])?/;

async function readHead(entry: FileEntry, encoding: Encoding): Promise<EntryHead> {
  let bytes: Uint8Array = new Uint8Array(0);
  for await (const chunk of entry.readChunks()) {
    bytes = concatenateBytes([bytes, chunk.bytes.subarray(0, 2 * HEAD_BYTES - bytes.length)]);
    if (bytes.length === 2 * HEAD_BYTES) {
      break;
    }
  }
  const leadingText = encoding.decodeLatin1(bytes);
  const prefixLength = PREFIX.exec(leadingText)?.[0].length ?? 0;
  const content = leadingText.slice(prefixLength, prefixLength + HEAD_BYTES);
  const hasCrLineEndings = content.includes('\r') && !content.trimEnd().includes('\n');
  const text = hasCrLineEndings ? content.replaceAll('\r', '\n') : content;
  return { format: identifyFile(text, entry.path), text, prefixLength, hasCrLineEndings };
}

/** Lists the entries of `file`. Throws for a damaged zip, or a foreign format that is a zip. */
export async function listFileEntries(file: MailFile, encoding: Encoding): Promise<FileEntry[]> {
  const plainEntry: FileEntry = {
    container: 'none',
    path: file.name,
    sizeBytes: file.sizeBytes,
    storedSizeBytes: file.sizeBytes,
    readChunks: () => readStoredChunks(file, 0, file.sizeBytes),
  };
  const { format } = await readHead(plainEntry, encoding);
  if (format.type === 'zip') {
    return listZipFileEntries(file);
  }
  const isGzip = format.type === 'gzip';
  const entry: FileEntry = isGzip
    ? { ...plainEntry, container: 'gzip', sizeBytes: null, readChunks: () => readGzipChunks(file) }
    : plainEntry;
  const contentFormat = isGzip ? (await readHead(entry, encoding)).format : format;
  if (contentFormat.type === 'tar') {
    const readChunks = () => readTarMboxChunks(entry.readChunks(), encoding);
    return [{ ...entry, container: 'tar', sizeBytes: null, readChunks }];
  }
  return [entry];
}

async function listZipFileEntries(file: MailFile): Promise<FileEntry[]> {
  const zipEntries = await listZipEntries(file);
  const errorCode = identifyZipLayout(zipEntries.map((entry) => entry.path));
  if (errorCode) {
    throw new ArchiveError(errorCode, `Zip has the layout of ${errorCode}`);
  }
  // macOS stores each file's metadata under __MACOSX, with the file's extension.
  return zipEntries
    .filter((entry) => !entry.path.startsWith('__MACOSX/'))
    .map((entry) => ({
      container: 'zip',
      path: entry.path,
      sizeBytes: entry.sizeBytes,
      storedSizeBytes: entry.storedSizeBytes,
      readChunks: () => readZipEntryChunks(file, entry),
    }));
}

/**
 * Returns null for an entry that is empty, or that is some other file in a zip. Throws for any
 * other entry that is not mail, so that no mail is left out silently.
 */
export async function openMailEntry(
  entry: FileEntry,
  encoding: Encoding,
): Promise<MailEntry | null> {
  const { format, ...head } = await readHead(entry, encoding);
  if (format.type === 'mbox' || format.type === 'eml') {
    return { ...entry, ...head, format: format.type };
  }
  if (format.type === 'empty' || (entry.container === 'zip' && !mayHoldMail(format, entry.path))) {
    return null;
  }
  const errorCode = format.type === 'foreign' ? format.errorCode : 'unsupportedContainer';
  throw new ArchiveError(errorCode, `Entry in container ${entry.container} is not mail`);
}
