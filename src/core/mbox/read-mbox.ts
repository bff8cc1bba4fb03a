import { concatenateBytes } from '../bytes';
import { MAX_MESSAGE_BYTES } from '../limits';
import type { Encoding } from '../ports/encoding';
import { LengthJoiner } from './length-joiner';
import type { MailItem } from './mail-item';
import { convertPart, type MboxPart, parsePart } from './mbox-part';
import { type Segment, SegmentSplitter } from './segment-splitter';

/** Leaves room for the separator and the escaping of a message at the limit. */
const MAX_SEGMENT_BYTES = MAX_MESSAGE_BYTES + 1024 * 1024;
/** A longer segment is measured first and then read again, if the stream allows that. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

interface MboxStream {
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  /** The offset in the file of the first chunk. */
  startOffset: number;
  /** Reads a range of the file again. Null if `chunks` were decompressed or converted. */
  readRange: ((offset: number, length: number) => Promise<Uint8Array>) | null;
}

/** Most messages are within one chunk, and need no copy. */
function joinPieces(pieces: readonly Uint8Array[]): Uint8Array {
  return pieces.length === 1 && pieces[0] ? pieces[0] : concatenateBytes(pieces);
}

/** Yields the items of an mbox in file order, in one batch for each chunk. */
export async function* readMbox(
  { chunks, startOffset, readRange }: MboxStream,
  encoding: Encoding,
): AsyncGenerator<MailItem[]> {
  const maxBufferedBytes = readRange ? MAX_BUFFERED_BYTES : MAX_SEGMENT_BYTES;
  const splitter = new SegmentSplitter(encoding, startOffset, maxBufferedBytes);
  const joiner = new LengthJoiner();
  let partCount = 0;

  function readAgain(segment: Segment): Promise<Uint8Array | null> {
    const length = segment.endOffset - segment.startOffset;
    return readRange && length <= MAX_SEGMENT_BYTES
      ? readRange(segment.startOffset, length)
      : Promise.resolve(null);
  }

  async function convertSegments(segments: Segment[], isFinal: boolean): Promise<MailItem[]> {
    const parts: MboxPart[] = [];
    for (const segment of segments.filter(({ endOffset }) => endOffset > startOffset)) {
      const bytes = segment.pieces ? joinPieces(segment.pieces) : await readAgain(segment);
      parts.push(parsePart(segment, bytes, encoding));
    }
    return joiner.push(parts, isFinal).flatMap((part) => {
      const position = part.hasSeparator
        ? `Message ${++partCount}, at byte ${part.startOffset}`
        : 'Start of the file';
      return convertPart(part, position, encoding) ?? [];
    });
  }

  for await (const chunk of chunks) {
    yield await convertSegments(splitter.push(chunk), false);
  }
  yield await convertSegments(splitter.finish(), true);
}
