import { buildMessage } from '../build-message';
import { FakeImapServer } from './fake-imap-server';
import { createInProcessTls } from './in-process-tls';
import type { ServerProfile } from './profiles/server-profile';
import { RawImapClient } from './raw-imap-client';

/** Connects to a new server whose user `nora` (password `secret`) has UIDs 1 to 3 in INBOX. */
export async function connectRawClient(profile?: ServerProfile) {
  const server = new FakeImapServer({ profile });
  const user = server.addUser('nora', 'secret');
  const inbox = user.getMailbox('INBOX');
  for (let index = 0; index < 3; index++) user.addMessage('INBOX', buildMessage());
  const client = new RawImapClient();
  await client.connect(createInProcessTls(server));
  return { server, user, inbox, client };
}

/** Also logs in and selects INBOX. */
export async function openRawSession(profile?: ServerProfile) {
  const session = await connectRawClient(profile);
  await session.client.sendCommand('LOGIN nora secret');
  await session.client.sendCommand('SELECT INBOX');
  return session;
}
