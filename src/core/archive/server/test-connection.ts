import { examineMailbox } from '../../imap/commands/select';
import type { Archive } from '../archive';
import type { ServerLogin } from './open-connection';
import { readServerMailboxes, type ServerMailbox } from './server-mailbox';
import { withServerSession } from './server-session';

/** Signs in and returns the mailboxes that can hold mail. Saves nothing but a renewed token. */
export function testConnection(
  archive: Archive,
  login: ServerLogin,
  signal?: AbortSignal,
): Promise<ServerMailbox[]> {
  return withServerSession(archive, login, { signal }, (session) =>
    session.execute(async (connection) => {
      const mailboxes = await readServerMailboxes(connection, login);
      // Outlook with IMAP turned off accepts the sign-in and refuses only here.
      await examineMailbox(connection, 'INBOX');
      return mailboxes.filter(({ isSelectable }) => isSelectable);
    }, 1),
  );
}
