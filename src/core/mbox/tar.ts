import { concatenateBytes } from '../bytes';
import { ArchiveError } from '../errors/archive-error';
import type { Encoding } from '../ports/encoding';
import type { ContentChunk } from './byte-source';
import { identifyFile, mayHoldMail } from './identify-file';

// Field offsets are those of the POSIX ustar header.

const BLOCK_BYTES = 512;
const REGULAR_FILE_TYPES = ['0', '\0'];
const LF = 0x0a;
/** macOS stores each file's metadata under the file's name with the prefix "._". */
const METADATA_PATH = /(?:^|\/)\._[^/]*$/;

interface TarMember {
  path: string;
  remainingByteCount: number;
  /** Null until the first block of a regular file is read. */
  isMbox: boolean | null;
}

/** Returns null for one of the zero blocks that end a tar file. */
function parseMemberHeader(header: string): TarMember | null {
  if (/^\0*$/.test(header)) {
    return null;
  }
  const sizeBytes = parseInt(header.slice(124, 136), 8);
  // A size of 8 GB or more is not in the octal field.
  if (!header.startsWith('ustar', 257) || !(sizeBytes >= 0)) {
    throw new ArchiveError('unsupportedContainer', `Invalid tar header, sizeBytes ${sizeBytes}`);
  }
  const [path = ''] = header.slice(0, 100).split('\0', 1);
  const isFile = REGULAR_FILE_TYPES.includes(header.charAt(156)) && !METADATA_PATH.test(path);
  return { path, remainingByteCount: sizeBytes, isMbox: isFile ? null : false };
}

/** Throws for mail in any other form, so that none is left out silently. */
function isMboxMember(head: string, path: string): boolean {
  const format = identifyFile(head, path);
  if (format.type !== 'mbox' && mayHoldMail(format, path)) {
    throw new ArchiveError('unsupportedContainer', `Tar member has format ${format.type}`);
  }
  return format.type === 'mbox';
}

/**
 * Yields the mbox files in a tar stream as one mbox. Unlike a zip, a compressed tar has no index,
 * so reading its members one by one would inflate the file again for each.
 */
export async function* readTarMboxChunks(
  chunks: AsyncIterable<ContentChunk>,
  encoding: Encoding,
): AsyncGenerator<ContentChunk> {
  let member = null as TarMember | null;

  function readBlock(block: Uint8Array): Uint8Array[] {
    if (!member?.remainingByteCount) {
      member = parseMemberHeader(encoding.decodeLatin1(block));
      return [];
    }
    const content = block.subarray(0, Math.min(BLOCK_BYTES, member.remainingByteCount));
    member.remainingByteCount -= content.length;
    member.isMbox ??= isMboxMember(encoding.decodeLatin1(content), member.path);
    if (!member.isMbox) {
      return [];
    }
    const lacksFinalNewline = member.remainingByteCount === 0 && content[content.length - 1] !== LF;
    return lacksFinalNewline ? [content, Uint8Array.of(LF)] : [content];
  }

  let unreadBytes: Uint8Array = new Uint8Array(0);
  for await (const { bytes, storedByteCount } of chunks) {
    unreadBytes = concatenateBytes([unreadBytes, bytes]);
    const pieces: Uint8Array[] = [];
    while (unreadBytes.length >= BLOCK_BYTES) {
      pieces.push(...readBlock(unreadBytes.subarray(0, BLOCK_BYTES)));
      unreadBytes = unreadBytes.subarray(BLOCK_BYTES);
    }
    yield { bytes: concatenateBytes(pieces), storedByteCount };
  }
  if (member !== null) {
    throw new ArchiveError('containerDamaged', 'Tar file has no end-of-archive block');
  }
}
