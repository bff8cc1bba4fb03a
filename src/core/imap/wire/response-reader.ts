import type { Encoding } from '../../ports/encoding';
import { createProtocolError } from '../errors';
import type { Literal, RawResponse } from './response';
import { isTextResponse } from './response-parser';

const LINE_FEED = 0x0a;

export interface ResponseLimits {
  /** Bytes outside literals in one response. Exceeding it is a protocol error. */
  maxTextBytes: number;
  /** Bytes of literals kept for one response. A literal that exceeds it is discarded. */
  maxLiteralBytes: number;
}

/** Returns n if `line` ends in `{n}`. */
function getLiteralLength(line: string): number | null {
  if (!line.endsWith('}')) return null;
  const digits = /^\{(\d+)\}$/.exec(line.slice(line.lastIndexOf('{')))?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Splits a byte stream into responses, wherever its chunks are split. */
export class ResponseReader {
  private response: RawResponse = { lines: [], literals: [] };
  private lineParts: string[] = [];
  private textByteCount = 0;
  private literalByteCount = 0;
  private remainingLiteralBytes = 0;

  constructor(
    private readonly encoding: Encoding,
    private readonly limits: ResponseLimits,
    private readonly onResponse: (response: RawResponse) => void,
  ) {}

  readChunk(chunk: Uint8Array): void {
    let offset = 0;
    while (offset < chunk.length) {
      offset =
        this.remainingLiteralBytes > 0
          ? this.readLiteral(chunk, offset)
          : this.readLine(chunk, offset);
    }
  }

  /** Returns the offset of the first byte that was not consumed. */
  private readLiteral(chunk: Uint8Array, offset: number): number {
    const endOffset = Math.min(chunk.length, offset + this.remainingLiteralBytes);
    const literal = this.response.literals[this.response.literals.length - 1];
    if (literal instanceof Uint8Array) {
      literal.set(chunk.subarray(offset, endOffset), literal.length - this.remainingLiteralBytes);
    }
    this.remainingLiteralBytes -= endOffset - offset;
    return endOffset;
  }

  /** Returns the offset of the first byte that was not consumed. */
  private readLine(chunk: Uint8Array, offset: number): number {
    const lineFeedIndex = chunk.indexOf(LINE_FEED, offset);
    const endOffset = lineFeedIndex === -1 ? chunk.length : lineFeedIndex + 1;
    this.textByteCount += endOffset - offset;
    if (this.textByteCount > this.limits.maxTextBytes) {
      throw createProtocolError(`Response exceeds maxTextBytes ${this.limits.maxTextBytes}`);
    }
    this.lineParts.push(this.encoding.decodeLatin1(chunk.subarray(offset, endOffset)));
    if (lineFeedIndex !== -1) {
      const line = this.lineParts.join('');
      this.lineParts = [];
      this.addLine(line.slice(0, line.endsWith('\r\n') ? -2 : -1));
    }
    return endOffset;
  }

  private addLine(line: string): void {
    const { lines, literals } = this.response;
    const literalLength = getLiteralLength(line);
    // Human-readable text may end in "{5}" without announcing a literal.
    if (literalLength === null || isTextResponse(lines[0] ?? line)) {
      lines.push(line);
      this.finishResponse();
      return;
    }
    lines.push(line.slice(0, line.lastIndexOf('{')));
    literals.push(this.allocateLiteral(literalLength));
    this.remainingLiteralBytes = literalLength;
  }

  private allocateLiteral(byteCount: number): Literal {
    if (this.literalByteCount + byteCount > this.limits.maxLiteralBytes) {
      return { discardedByteCount: byteCount };
    }
    this.literalByteCount += byteCount;
    return new Uint8Array(byteCount);
  }

  private finishResponse(): void {
    const response = this.response;
    this.response = { lines: [], literals: [] };
    this.textByteCount = 0;
    this.literalByteCount = 0;
    // Some servers send an empty line after a response.
    if (response.lines[0] !== '') this.onResponse(response);
  }
}
