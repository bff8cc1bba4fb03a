import type { Tls, TlsSocket } from '../../src/core/ports/tls';
import { toBytes, toText } from '../byte-text';

const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Sends literal command text and returns literal response text, one character per byte. It lets a
 * test inspect a server without the app's client.
 */
export class RawImapClient {
  isClosed = false;
  private socket: TlsSocket | null = null;
  private response = '';
  private unparsedInput = '';
  private remainingLiteralBytes = 0;
  private hasGreeting = false;
  private isLineStart = true;
  private onResponse: ((response: string) => void) | null = null;

  /** Resolves with the greeting. */
  async connect(tls: Tls, address = { host: 'localhost', port: 993 }): Promise<string> {
    const greeting = this.readResponse();
    const onClose = () => {
      this.isClosed = true;
      this.completeResponse();
    };
    this.socket = await tls.connect(
      { host: address.host, port: address.port, timeoutMs: CONNECT_TIMEOUT_MS },
      { onData: (chunk) => this.receiveText(toText(chunk)), onClose },
    );
    return greeting;
  }

  /** Sends `command` with the tag `A`. */
  sendCommand(command: string): Promise<string> {
    return this.sendText(`A ${command}\r\n`);
  }

  /** Resolves at the response tagged `A`, at a continuation request or at the end of input. */
  sendText(text: string): Promise<string> {
    if (this.isClosed) throw new Error('The connection is closed');
    const response = this.readResponse();
    this.socket?.write(toBytes(text));
    return response;
  }

  close(): void {
    this.socket?.close();
  }

  private readResponse(): Promise<string> {
    return new Promise((resolve) => {
      this.onResponse = resolve;
    });
  }

  private completeResponse(): void {
    this.onResponse?.(this.response + this.unparsedInput);
    this.onResponse = null;
    this.response = '';
    this.unparsedInput = '';
  }

  private receiveText(text: string): void {
    this.unparsedInput += text;
    for (;;) {
      this.remainingLiteralBytes -= this.consumeInput(this.remainingLiteralBytes).length;
      const line = this.consumeInput(this.unparsedInput.indexOf('\n') + 1);
      if (line === '') return;
      const isFinalLine = !this.hasGreeting || (this.isLineStart && /^(A |\+)/.test(line));
      this.hasGreeting = true;
      const literalLength = /\{(\d+)\}\r\n$/.exec(line)?.[1];
      this.remainingLiteralBytes = Number(literalLength ?? 0);
      this.isLineStart = literalLength === undefined;
      if (isFinalLine) this.completeResponse();
    }
  }

  private consumeInput(length: number): string {
    const text = this.unparsedInput.slice(0, length);
    this.unparsedInput = this.unparsedInput.slice(length);
    this.response += text;
    return text;
  }
}
