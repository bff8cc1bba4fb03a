import { nodeEncoding } from '../../dev/node/encoding';
import { ImapConnection } from '../../src/core/imap/connection';
import { toBytes, toText } from '../byte-text';
import { createManualClock } from '../manual-clock';

/**
 * A Tls port that plays `script`. A "C: " line is the exact line that the client must send next,
 * and an "S: " line is sent once every earlier "C: " line has arrived. Any other client line
 * throws, which ends the connection with that error.
 */
export function createScriptedTls(script) {
  const remainingLines = [...script];
  let listener;
  let receivedText = '';

  function sendServerLines() {
    while (remainingLines[0]?.startsWith('S: ') && !peer.isClosed) {
      peer.send(`${remainingLines.shift().slice(3)}\r\n`);
    }
  }

  function write(bytes) {
    const lines = (receivedText + toText(bytes)).split('\r\n');
    receivedText = lines.pop();
    for (const line of lines) {
      if (remainingLines[0] !== `C: ${line}`) {
        throw new Error(`Expected "${remainingLines[0]}" but the client sent "${line}"`);
      }
      remainingLines.shift();
    }
    setImmediate(sendServerLines);
  }

  const peer = {
    remainingLines,
    isClosed: false,
    send: (text) => listener.onData(toBytes(text)),
    drop: () => listener.onClose(null),
    async connect(_options, tlsListener) {
      listener = tlsListener;
      sendServerLines();
      return { write, close: () => (peer.isClosed = true) };
    },
  };
  return peer;
}

/** Opens a connection whose greeting announces `capabilities`, and then plays `script`. */
export async function openScriptedConnection(script, { capabilities = '', signal } = {}) {
  const greeting = `S: * OK [CAPABILITY ${`IMAP4rev1 ${capabilities}`.trim()}] Ready`;
  const peer = createScriptedTls([greeting, ...script]);
  const clock = createManualClock();
  const connection = await ImapConnection.open(
    { tls: peer, clock, encoding: nodeEncoding },
    { host: 'imap.example.com', port: 993, signal },
  );
  return { connection, peer, clock };
}
