import { FakeImapServer } from '../imap-server/fake-imap-server';
import { createInProcessTls } from '../imap-server/in-process-tls';
import {
  addServerMessages,
  addTestAccount,
  runSync,
  TEST_CONNECTION,
  TEST_PASSWORD,
} from '../test-account';
import { createTestPorts } from '../test-archive';
import { renderApp } from './render-app';

/**
 * Starts the app with one account on a FakeImapServer. `archivedSubjects` maps server mailbox
 * names to the subjects that an earlier run has archived.
 */
export async function renderWithAccount({ archivedSubjects = undefined, ...options } = {}) {
  const server = new FakeImapServer();
  const user = server.addUser(TEST_CONNECTION.username, TEST_PASSWORD);
  for (const [mailboxName, subjects] of Object.entries(archivedSubjects ?? {})) {
    addServerMessages(user, mailboxName, subjects);
  }
  const app = await renderApp({
    ports: createTestPorts({ tls: createInProcessTls(server) }),
    async seed(archive) {
      const account = await addTestAccount(archive);
      if (archivedSubjects) {
        await runSync(archive, account);
      }
      return account;
    },
    ...options,
  });
  return { ...app, server, user, account: app.seedResult };
}
