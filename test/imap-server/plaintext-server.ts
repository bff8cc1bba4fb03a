import { createServer } from 'node:net';

import { toText } from '../byte-text';
import { listenOnLoopback, type LoopbackServer } from './loopback-server';

interface PlaintextServer extends LoopbackServer {
  /** Everything that clients sent, one character per byte. */
  getReceivedText(): string;
}

/** Greets without TLS, as a server on port 143 does. */
export async function startPlaintextServer(): Promise<PlaintextServer> {
  let receivedText = '';
  const server = createServer((socket) => {
    socket.on('data', (chunk: Uint8Array) => {
      receivedText += toText(chunk);
    });
    socket.write('* OK [CAPABILITY IMAP4rev1 STARTTLS AUTH=PLAIN] Ready.\r\n');
  });
  return { ...(await listenOnLoopback(server)), getReceivedText: () => receivedText };
}
