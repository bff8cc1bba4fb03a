import { Buffer } from 'node:buffer';

type ReaderEvent =
  | { type: 'command'; line: string; literals: string[] }
  /** The client waits for a continuation before it sends the literal. */
  | { type: 'synchronizingLiteral' };

/** Splits the client's bytes into commands. Strings hold one character per byte. */
export class CommandReader {
  private input = '';
  private line = '';
  private literals: string[] = [];
  private literalLength: number | null = null;

  addBytes(bytes: Uint8Array): void {
    this.input += Buffer.from(bytes).toString('latin1');
  }

  /** Returns null until more bytes arrive. */
  readEvent(): ReaderEvent | null {
    if (this.literalLength !== null) {
      if (this.input.length < this.literalLength) return null;
      this.literals.push(this.takeInput(this.literalLength));
      this.literalLength = null;
    }
    const lineLength = this.input.indexOf('\n') + 1;
    if (lineLength === 0) return null;
    const segment = this.takeInput(lineLength).replace(/\r?\n$/, '');
    this.line += segment;

    const [, length, plusSign] = /\{(\d+)(\+?)\}$/.exec(segment) ?? [];
    if (length !== undefined) {
      this.literalLength = Number(length);
      return plusSign ? this.readEvent() : { type: 'synchronizingLiteral' };
    }
    const { line, literals } = this;
    this.line = '';
    this.literals = [];
    return { type: 'command', line, literals };
  }

  private takeInput(length: number): string {
    const text = this.input.slice(0, length);
    this.input = this.input.slice(length);
    return text;
  }
}
