import { concatenateBytes } from '../bytes';
import type { Encoding } from '../ports/encoding';
import {
  includeByteOrderMark,
  isSeparatorAt,
  SEPARATOR_LOOKAHEAD_LENGTH,
  SEPARATOR_LOOKBEHIND_LENGTH,
} from './separator';

/** The bytes from one separator line to the next, or those before the first separator. */
export interface Segment {
  startOffset: number;
  endOffset: number;
  /** Null if the segment is longer than `maxBufferedBytes`. */
  pieces: Uint8Array[] | null;
  hasSeparator: boolean;
  /** True if ">From " occurs anywhere, so that most messages need no second scan. */
  mayHaveEscapedLines: boolean;
}

const FROM = 'From ';
const MAX_CARRY_LENGTH = SEPARATOR_LOOKBEHIND_LENGTH + SEPARATOR_LOOKAHEAD_LENGTH;

function createSegment(startOffset: number, hasSeparator: boolean): Segment {
  return {
    startOffset,
    endOffset: startOffset,
    pieces: [],
    hasSeparator,
    mayHaveEscapedLines: false,
  };
}

/**
 * Splits a byte stream at separator lines. The end of each chunk is held back until the lookahead
 * has arrived, so the result does not depend on where chunks end.
 */
export class SegmentSplitter {
  private segment: Segment;
  /** The lookbehind, then the bytes that are in no segment yet. */
  private carry: Uint8Array;

  constructor(
    private readonly encoding: Encoding,
    startOffset: number,
    private readonly maxBufferedBytes: number,
  ) {
    this.segment = createSegment(startOffset, false);
    this.carry = encoding.encodeLatin1('\n'.repeat(SEPARATOR_LOOKBEHIND_LENGTH));
  }

  /** Returns the segments that `chunk` completes. */
  push(chunk: Uint8Array): Segment[] {
    const chunkStart = chunk.subarray(0, MAX_CARRY_LENGTH);
    const segments = this.pushWindow(concatenateBytes([this.carry, chunkStart]));
    // The carry is now `chunkStart`, so the rest of a long chunk needs no copy.
    return chunk.length > MAX_CARRY_LENGTH ? segments.concat(this.pushWindow(chunk)) : segments;
  }

  /** Returns the remaining segments at the end of the stream. */
  finish(): Segment[] {
    const segments = this.splitWindow(this.carry, this.carry.length);
    return [...segments, this.segment];
  }

  /** `window` starts with the carry. */
  private pushWindow(window: Uint8Array): Segment[] {
    const endIndex = Math.max(
      SEPARATOR_LOOKBEHIND_LENGTH,
      window.length - SEPARATOR_LOOKAHEAD_LENGTH,
    );
    this.carry = window.subarray(endIndex - SEPARATOR_LOOKBEHIND_LENGTH);
    return this.splitWindow(window, endIndex);
  }

  private splitWindow(window: Uint8Array, endIndex: number): Segment[] {
    const text = this.encoding.decodeLatin1(window);
    const completedSegments: Segment[] = [];
    let pieceIndex = SEPARATOR_LOOKBEHIND_LENGTH;
    let fromIndex = text.indexOf(FROM, SEPARATOR_LOOKBEHIND_LENGTH);
    for (; fromIndex !== -1; fromIndex = text.indexOf(FROM, fromIndex + FROM.length)) {
      const index = includeByteOrderMark(text, fromIndex);
      if (index < SEPARATOR_LOOKBEHIND_LENGTH || index >= endIndex) continue;
      if (text[index - 1] === '>') {
        this.segment.mayHaveEscapedLines = true;
      } else if (isSeparatorAt(text, index)) {
        this.appendPiece(window.subarray(pieceIndex, index));
        completedSegments.push(this.segment);
        this.segment = createSegment(this.segment.endOffset, true);
        pieceIndex = index;
      }
    }
    this.appendPiece(window.subarray(pieceIndex, endIndex));
    return completedSegments;
  }

  private appendPiece(piece: Uint8Array): void {
    this.segment.endOffset += piece.length;
    if (this.segment.endOffset - this.segment.startOffset > this.maxBufferedBytes) {
      this.segment.pieces = null;
    }
    this.segment.pieces?.push(piece);
  }
}
