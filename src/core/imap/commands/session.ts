import type { ImapConnection } from '../connection';
import { ImapCommandError } from '../errors';

const CLIENT_ID = '("name" "Email Archive" "version" "1.0")';

/** Sends CAPABILITY unless the server has announced its capabilities. */
export async function loadCapabilities(connection: ImapConnection): Promise<void> {
  if (connection.capabilities === null) await connection.execute({ name: 'CAPABILITY' });
}

/** Sends ID where it is advertised. NetEase refuses SELECT without it. */
export async function sendClientId(connection: ImapConnection): Promise<void> {
  if (!connection.hasCapability('ID')) return;
  try {
    await connection.execute({ name: 'ID', arguments: [CLIENT_ID] });
  } catch (error) {
    // A server that refuses ID does not require it.
    if (!(error instanceof ImapCommandError)) throw error;
  }
}

/** Sends LOGOUT, which unlike CLOSE expunges nothing, then closes. Never rejects. */
export async function logOut(connection: ImapConnection): Promise<void> {
  // The server's BYE ends the connection, so the command rejects even when it succeeds.
  await Promise.allSettled([connection.execute({ name: 'LOGOUT' })]);
  connection.close();
}
