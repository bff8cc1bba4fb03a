import { Inflate } from 'fflate';

import { ArchiveError } from '../errors/archive-error';
import { type ByteSource, type ContentChunk, readStoredChunks, readStructure } from './byte-source';
import { Checksum } from './checksum';
import { inflateChunks } from './inflate';

// fflate's streaming Unzip exposes neither the CRC-32 nor the encryption flag, and its unzipSync
// needs the whole file in memory. Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  storedSizeBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
}

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };

const MAX_COMMENT_BYTES = 0xffff;
/** The value of a 32-bit field whose real value is in a Zip64 structure. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 1;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Lists the files of a zip from its central directory, without directories. */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(source);
  const entries: ZipEntry[] = [];
  try {
    for (let offset = 0; offset < directory.byteLength;) {
      const { entry, length } = parseDirectoryHeader(directory, offset);
      entries.push(entry);
      offset += length;
    }
  } catch (cause) {
    // DataView throws a RangeError for a field past the end of the directory.
    throw new ArchiveError('containerDamaged', 'Invalid zip central directory', { cause });
  }
  return entries.filter((entry) => !entry.path.endsWith('/'));
}

/** Yields the content of `entry`, and throws at its end if the CRC-32 does not match. */
export async function* readZipEntryChunks(
  source: ByteSource,
  entry: ZipEntry,
): AsyncGenerator<ContentChunk> {
  assertEntryIsSupported(entry);
  const header = await readStructure(source, entry.localHeaderOffset, LOCAL_HEADER.length);
  assertSignature(header, 0, LOCAL_HEADER.signature);
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.localHeaderOffset + LOCAL_HEADER.length + nameAndExtraLength;
  if (dataOffset + entry.storedSizeBytes > source.sizeBytes) {
    throw new ArchiveError('containerDamaged', `Entry at dataOffset ${dataOffset} is truncated`);
  }

  const storedChunks = readStoredChunks(source, dataOffset, entry.storedSizeBytes);
  const chunks =
    entry.compressionMethod === STORED_METHOD
      ? storedChunks
      : inflateChunks(storedChunks, (onData) => new Inflate(onData));
  const checksum = new Checksum();
  for await (const chunk of chunks) {
    checksum.update(chunk.bytes);
    yield chunk;
  }
  checksum.verify(entry.crc, entry.sizeBytes);
}

function assertEntryIsSupported({ isEncrypted, sizeBytes, compressionMethod }: ZipEntry): void {
  if (isEncrypted) {
    throw new ArchiveError('zipEncrypted', 'Zip entry has the encryption flag');
  }
  if (sizeBytes >= ZIP64_MARKER) {
    throw new ArchiveError('zipEntryTooLarge', `Zip entry has sizeBytes ${sizeBytes}`);
  }
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new ArchiveError('unsupportedContainer', `Zip compressionMethod ${compressionMethod}`);
  }
}

async function readCentralDirectory(source: ByteSource): Promise<DataView> {
  const tailLength = Math.min(
    source.sizeBytes,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES,
  );
  const tail = await readStructure(source, source.sizeBytes - tailLength, tailLength);
  const endIndex = findEndRecord(tail);

  const locatorIndex = endIndex - ZIP64_LOCATOR.length;
  if (locatorIndex < 0 || tail.getUint32(locatorIndex, true) !== ZIP64_LOCATOR.signature) {
    const offset = tail.getUint32(endIndex + 16, true);
    return readStructure(source, offset, tail.getUint32(endIndex + 12, true));
  }
  const recordOffset = getUint64(tail, locatorIndex + 8);
  const record = await readStructure(source, recordOffset, ZIP64_END_RECORD.length);
  assertSignature(record, 0, ZIP64_END_RECORD.signature);
  return readStructure(source, getUint64(record, 48), getUint64(record, 40));
}

function findEndRecord(tail: DataView): number {
  for (let index = tail.byteLength - END_RECORD.length; index >= 0; index--) {
    if (tail.getUint32(index, true) === END_RECORD.signature) {
      return index;
    }
  }
  throw new ArchiveError('containerDamaged', 'Zip has no end of central directory record');
}

function parseDirectoryHeader(view: DataView, offset: number): { entry: ZipEntry; length: number } {
  assertSignature(view, offset, DIRECTORY_HEADER.signature);
  const nameOffset = offset + DIRECTORY_HEADER.length;
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const nameBytes = new Uint8Array(
    view.buffer,
    view.byteOffset + nameOffset,
    extraOffset - nameOffset,
  );

  // The Zip64 extra field holds only the values that are marked, in the order read below.
  const zip64Values = readZip64Values(view, extraOffset, commentOffset);
  const getWideField = (fieldOffset: number): number => {
    const value = view.getUint32(offset + fieldOffset, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  };
  const entry = {
    path: new TextDecoder().decode(nameBytes),
    isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: view.getUint16(offset + 10, true),
    crc: view.getUint32(offset + 16, true),
    sizeBytes: getWideField(24),
    storedSizeBytes: getWideField(20),
    localHeaderOffset: getWideField(42),
  };
  return { entry, length: commentOffset + view.getUint16(offset + 32, true) - offset };
}

function readZip64Values(view: DataView, startOffset: number, endOffset: number): number[] {
  for (let offset = startOffset; offset + 4 <= endOffset;) {
    const dataOffset = offset + 4;
    const dataLength = view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      const valueCount = Math.floor(dataLength / 8);
      return Array.from({ length: valueCount }, (_, index) =>
        getUint64(view, dataOffset + index * 8),
      );
    }
    offset = dataOffset + dataLength;
  }
  return [];
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function assertSignature(view: DataView, offset: number, expectedSignature: number): void {
  const signature = view.getUint32(offset, true);
  if (signature !== expectedSignature) {
    throw new ArchiveError(
      'containerDamaged',
      `Zip signature ${signature} is not expectedSignature ${expectedSignature}`,
    );
  }
}
