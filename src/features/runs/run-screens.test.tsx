import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMessage } from '../../../test/build-message';
import { setAppState } from '../../../test/screens/fake-system';
import { renderApp } from '../../../test/screens/render-app';
import { renderWithAccount } from '../../../test/screens/render-with-account';
import { pressBack, pressButton, pressControl } from '../../../test/screens/user-actions';
import { addServerMessages, addTestAccount } from '../../../test/test-account';

/** Starts a run that has archived INBOX and stalls on the bodies in Clients. */
async function startStalledRun() {
  const app = await renderWithAccount();
  addServerMessages(app.user, 'INBOX', ['One']);
  addServerMessages(app.user, 'Clients', ['Two', 'Three', 'Four']);
  app.server.addFault({
    command: ({ text, mailboxName }) => mailboxName === 'Clients' && text.includes('BODY.PEEK[]'),
    after: { type: 'stall' },
  });
  await pressButton('Archive now');
  await screen.findByText('Now archiving Clients');
  return app;
}

describe('Run Progress', () => {
  it('shows the progress of the run and of each mailbox', async () => {
    await startStalledRun();

    expect(screen.getByLabelText('1 of 4 messages')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inbox, done, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Clients, in progress, 0 of 3')).toBeOnTheScreen();
  });

  it('counts the fetched, new, duplicate and failed messages', async () => {
    await startStalledRun();

    for (const label of ['1 fetched', '1 new', '0 duplicates', '0 failed']) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('accounts for every message after Cancel', async () => {
    await startStalledRun();

    await pressButton('Cancel');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(await screen.findByText('1 added')).toBeOnTheScreen();
    expect(screen.getByText('3 not reached')).toBeOnTheScreen();
  });

  it('is reachable from Home while the run continues', async () => {
    const app = await startStalledRun();

    await pressBack();
    await pressButton(/Show progress$/);
    app.server.resumeStalled();

    expect(await screen.findByText('4 messages added')).toBeOnTheScreen();
  });

  it('shows on Accounts that the account is being archived', async () => {
    await startStalledRun();

    await pressBack();
    await pressControl('tab', 'Accounts');

    expect(await screen.findByText('Archiving…')).toBeOnTheScreen();
  });

  it('ends the run when the app goes to the background', async () => {
    await startStalledRun();

    setAppState('background');

    expect(await screen.findByText('Stopped when you left the app')).toBeOnTheScreen();
  });

  it('keeps the screen awake only during the run', async () => {
    const { device, server } = await startStalledRun();
    expect(device.setKeepAwake).toHaveBeenLastCalledWith(true);

    server.resumeStalled();

    await waitFor(() => expect(device.setKeepAwake).toHaveBeenLastCalledWith(false));
  });
});

describe('the summary', () => {
  it('announces a finished run with speech and a haptic', async () => {
    const app = await renderWithAccount();
    addServerMessages(app.user, 'INBOX', ['One', 'Two']);

    await pressButton('Archive now');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(/^2 messages added\. /),
      ),
    );
    expect(app.device.playHaptic).toHaveBeenCalledWith('success');
  });

  it('leads to only the messages that the run added', async () => {
    const app = await renderWithAccount({ archivedSubjects: { INBOX: ['Earlier'] } });
    addServerMessages(app.user, 'INBOX', ['Latest']);

    await pressButton('Archive now');
    await pressButton('View new messages');

    expect(await screen.findByLabelText(/Latest/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Earlier/)).toBeNull();
  });

  it('gives the reason for a failed message, and Retry fetches it', async () => {
    const app = await renderWithAccount();
    const [message] = addServerMessages(app.user, 'INBOX', ['One', 'Two', 'Three']);
    message.bodyFault = 'nil';

    await pressButton('Archive now');
    expect(await screen.findByText(/Inbox .*The server sent no content/)).toBeOnTheScreen();
    message.bodyFault = null;
    await pressButton('Retry');

    expect(await screen.findByText('1 message added')).toBeOnTheScreen();
  });

  it('says what is left on the server at the limit, and offers to make room', async () => {
    const app = await renderWithAccount({ settings: { messageLimit: 1 } });
    addServerMessages(app.user, 'INBOX', ['One', 'Two', 'Three']);

    await pressButton('Archive now');

    expect(
      await screen.findByText('1 was added. The other 2 are still on the server, untouched.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Make room')).toBeOnTheScreen();
  });

  it('leads to Free up space when the server is almost full', async () => {
    const app = await renderWithAccount();
    app.user.addMessage('INBOX', buildMessage({ text: 'line\n'.repeat(5000) }));
    app.user.quotaBytes = app.user.getUsedBytes();
    await pressButton('Archive now');

    await pressButton(/^Free up space/);

    expect(await screen.findByText('can be freed')).toBeOnTheScreen();
  });

  it('names the mailboxes that were not selected', async () => {
    const app = await renderWithAccount({
      seed: (archive) => addTestAccount(archive, { selection: { selectedPaths: ['Spam'] } }),
    });
    addServerMessages(app.user, 'Spam', ['Prize']);

    await pressButton('Archive now');

    expect(await screen.findByText('1 mailbox not selected')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spam, not selected')).toBeOnTheScreen();
  });

  it('offers the account’s settings after a rejected password', async () => {
    const app = await renderWithAccount();
    await app.ports.secrets.setSecret(app.account.secretRef, 'wrong-password');

    await pressButton('Archive now');

    expect(await screen.findByText('Authentication failed')).toBeOnTheScreen();
    expect(await screen.findByText('Check account settings')).toBeOnTheScreen();
  });

  it('names the account that failed when the others finished', async () => {
    await renderWithAccount({
      async seed(archive) {
        await addTestAccount(archive);
        await addTestAccount(archive, { connection: { label: 'Work' }, secret: 'wrong-password' });
      },
    });

    await pressButton('Archive now');

    expect(await screen.findByText('1 account didn’t finish')).toBeOnTheScreen();
    expect(screen.getByText('Authentication failed')).toBeOnTheScreen();
  });

  it('gives the reason for a message that server deletion retained', async () => {
    await renderApp({
      seed: (archive) =>
        archive.runs.startRun({ kind: 'serverDeletion', title: 'Personal' }, async (run) => {
          const source = run.addSource({ name: 'Inbox' });
          source.counts.removedCount = 2;
          run.addIssue(source, 'retained', { errorCode: 'messageDamaged', subject: 'Lease' });
        }).completion,
      url: (run) => `/run/${run.id}`,
    });

    expect(await screen.findByText('1 kept on the server')).toBeOnTheScreen();
    expect(screen.getByText('Inbox · This message is damaged')).toBeOnTheScreen();
  });
});

describe('Run history', () => {
  it('opens a stored run with its counts per mailbox', async () => {
    await renderWithAccount({
      archivedSubjects: { INBOX: ['One', 'Two'], Clients: ['Three'] },
      url: '/run-history',
    });

    await pressButton(/Archive · 3 added/);

    expect(await screen.findByText('2 added')).toBeOnTheScreen();
    expect(screen.getByText('1 added')).toBeOnTheScreen();
  });

  it('explains itself when empty', async () => {
    await renderApp({ url: '/run-history' });

    expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
  });
});
