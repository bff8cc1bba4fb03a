import type { ImapConnection } from '../connection';
import type { Command } from '../pending-command';
import { encodeText, isPrintableAscii } from '../wire/command-arguments';
import { loadCapabilities } from './session';

function createSaslCommand(connection: ImapConnection, mechanism: string, text: string): Command {
  const { encoding } = connection;
  const initialResponse = encoding.encodeBase64(encoding.encodeUtf8(text));
  // A rejected XOAUTH2 token yields one more challenge, and NO only follows the empty line.
  return connection.hasCapability('SASL-IR')
    ? { name: 'AUTHENTICATE', arguments: [mechanism, initialResponse], continuationLines: [''] }
    : { name: 'AUTHENTICATE', arguments: [mechanism], continuationLines: [initialResponse, ''] };
}

async function executeAuthentication(connection: ImapConnection, command: Command): Promise<void> {
  const earlierCapabilities = connection.capabilities;
  await connection.execute({ ...command, hasCredentials: true });
  // Gmail and iCloud advertise UIDPLUS only after authentication.
  if (connection.capabilities === earlierCapabilities) {
    await connection.execute({ name: 'CAPABILITY' });
  }
}

export async function authenticateWithPassword(
  connection: ImapConnection,
  username: string,
  password: string,
): Promise<void> {
  await loadCapabilities(connection);
  const { encoding } = connection;
  // LOGIN defines no charset, whereas PLAIN is UTF-8.
  const needsPlain =
    connection.hasCapability('LOGINDISABLED') || !isPrintableAscii(username + password);
  await executeAuthentication(
    connection,
    needsPlain && connection.hasCapability('AUTH=PLAIN')
      ? createSaslCommand(connection, 'PLAIN', `\0${username}\0${password}`)
      : {
          name: 'LOGIN',
          arguments: [encodeText(encoding, username), encodeText(encoding, password)],
        },
  );
}

export async function authenticateWithAccessToken(
  connection: ImapConnection,
  username: string,
  accessToken: string,
): Promise<void> {
  await loadCapabilities(connection);
  const text = `user=${username}\x01auth=Bearer ${accessToken}\x01\x01`;
  await executeAuthentication(connection, createSaslCommand(connection, 'XOAUTH2', text));
}
