import { toBytes, toText } from '../byte-text';
import { RawImapClient } from '../imap-server/raw-imap-client';
import {
  encodeMailboxName,
  formatInternalDate,
  formatString,
  parseInternalDate,
} from '../imap-server/wire-format';

export interface NewMessage {
  rawMessage: Uint8Array;
  flags?: readonly string[];
  /** Default: now. Dovecot replaces a future date with now. */
  internalDate?: Date;
}

interface ServedMessage {
  uid: number;
  /** As served by BODY[], which has CRLF line endings. */
  rawMessage: Uint8Array;
  /** Sorted, without \Recent. */
  flags: string[];
  internalDate: Date;
}

const APPEND_BATCH_SIZE = 500;
const FETCH_RESPONSE =
  /\* \d+ FETCH \(UID (\d+) FLAGS \((.*?)\) INTERNALDATE "(.+?)" BODY\[\] \{(\d+)\}\r\n/;

const formatMailboxName = (name: string) => formatString(encodeMailboxName(name));

function formatAppendArguments({ rawMessage, flags = [], internalDate }: NewMessage): string {
  const date = internalDate ? `${formatInternalDate(internalDate)} ` : '';
  return `(${flags.join(' ')}) ${date}{${rawMessage.length}+}\r\n${toText(rawMessage)}`;
}

function parseMessages(response: string): ServedMessage[] {
  const pattern = new RegExp(FETCH_RESPONSE, 'g');
  const messages: ServedMessage[] = [];
  for (let match = pattern.exec(response); match; match = pattern.exec(response)) {
    const [, uid, flags = '', internalDate = '', length] = match;
    const bodyOffset = pattern.lastIndex;
    pattern.lastIndex += Number(length);
    messages.push({
      uid: Number(uid),
      rawMessage: toBytes(response.slice(bodyOffset, pattern.lastIndex)),
      flags: (flags.match(/\S+/g) ?? []).filter((flag) => flag !== '\\Recent').sort(),
      internalDate: parseInternalDate(internalDate),
    });
  }
  return messages;
}

async function requireOk(client: RawImapClient, command: string): Promise<string> {
  const response = await client.sendCommand(command);
  const lastLine = response.slice(response.lastIndexOf('\n', response.length - 2) + 1);
  if (!lastLine.startsWith('A OK')) {
    throw new Error(`Dovecot answered "${command.slice(0, 60)}" with "${lastLine.trim()}"`);
  }
  return response;
}

/** Acts on one account without the app's client. Mailbox names are decoded Unicode. */
export class DovecotUser {
  constructor(
    readonly username: string,
    readonly password: string,
    private readonly connectClient: (client: RawImapClient) => Promise<unknown>,
  ) {}

  /** Creates the mailbox if it is missing. UIDs follow the order of `messages`. */
  addMessages(mailboxName: string, messages: readonly NewMessage[]): Promise<void> {
    const wireName = formatMailboxName(mailboxName);
    return this.runSession(async (client) => {
      // CREATE answers NO for an existing mailbox. STATUS reports any other failure.
      await client.sendCommand(`CREATE ${wireName}`);
      await requireOk(client, `STATUS ${wireName} (UIDVALIDITY)`);
      for (let index = 0; index < messages.length; index += APPEND_BATCH_SIZE) {
        const batch = messages.slice(index, index + APPEND_BATCH_SIZE);
        await requireOk(client, `APPEND ${wireName} ${batch.map(formatAppendArguments).join(' ')}`);
      }
    });
  }

  /** Changes no flag. */
  readMessages(mailboxName: string): Promise<ServedMessage[]> {
    return this.runSession(async (client) => {
      const status = await requireOk(client, `EXAMINE ${formatMailboxName(mailboxName)}`);
      const messageCount = Number(/^\* (\d+) EXISTS/m.exec(status)?.[1]);
      const command = 'UID FETCH 1:* (UID FLAGS INTERNALDATE BODY.PEEK[])';
      const messages = parseMessages(await requireOk(client, command));
      if (messages.length !== messageCount) {
        throw new Error(`Parsed ${messages.length} messages, but messageCount is ${messageCount}`);
      }
      return messages;
    });
  }

  setFlags(mailboxName: string, uid: number, flags: readonly string[]): Promise<void> {
    return this.runSession(async (client) => {
      await requireOk(client, `SELECT ${formatMailboxName(mailboxName)}`);
      await requireOk(client, `UID STORE ${uid} FLAGS (${flags.join(' ')})`);
    });
  }

  /** A mailbox that is created again under the same name has a new UIDVALIDITY. */
  removeMailbox(mailboxName: string): Promise<void> {
    return this.runSession(async (client) => {
      await requireOk(client, `DELETE ${formatMailboxName(mailboxName)}`);
    });
  }

  private async runSession<Result>(run: (client: RawImapClient) => Promise<Result>) {
    const client = new RawImapClient();
    await this.connectClient(client);
    try {
      await requireOk(
        client,
        `LOGIN ${formatString(this.username)} ${formatString(this.password)}`,
      );
      return await run(client);
    } finally {
      client.close();
    }
  }
}
