import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import {
  chooseAccountAction,
  confirmServerDeletion,
  DELETION_SWITCH,
  isSwitchOn,
  renderWithServer,
  saveAndArchive,
  setSwitch,
  toggleMailbox,
} from '../../../test/screens/account-steps';
import {
  pickDay,
  pressButton,
  pressControl,
  waitUntilTextIsGone,
} from '../../../test/screens/user-actions';
import { addServerMessages, addTestAccount, listSubjects } from '../../../test/test-account';
import { getAccount } from '../../core/storage/accounts';

const INBOX_ONLY = { selectionMode: 'include', selectedPaths: ['INBOX'] };
const DELETING_FROM_INBOX = {
  ...INBOX_ONLY,
  deleteAfterArchive: true,
  deletionConfirmedPaths: ['INBOX'],
};

/** Opens the screen from the Accounts tab, on a server with one message in Inbox and two in Clients. */
async function renderSelection({
  selection = INBOX_ONLY,
  prepareServer = undefined,
  ...options
} = {}) {
  const app = await renderWithServer({
    url: '/accounts',
    seed: (archive) => addTestAccount(archive, { selection }),
    ...options,
  });
  addServerMessages(app.user, 'INBOX', ['Lease']);
  addServerMessages(app.user, 'Clients', ['Quote', 'Invoice']);
  prepareServer?.(app);
  await chooseAccountAction('Choose mailboxes');
  return app;
}

const countServerMessages = ({ user }, mailboxName) => user.getMailbox(mailboxName).messages.length;

it('archives the same mailboxes after the mode is switched', async () => {
  const app = await renderSelection();

  await pressControl('radio', 'Archive all except selected');
  await saveAndArchive();

  expect(await listSubjects(await app.getArchive())).toEqual(['Lease']);
});

it('selects the children with their parent and updates the estimate', async () => {
  await renderSelection({
    prepareServer: ({ user }) => addServerMessages(user, 'Clients/Contracts', ['Terms']),
  });

  await toggleMailbox('Clients');

  expect(screen.getByRole('checkbox', { name: 'Contracts' })).toBeChecked();
  expect(await screen.findByText('All 4 messages fit')).toBeOnTheScreen();
});

it('rejects a From date that is later than the To date', async () => {
  await renderSelection();

  await pickDay('From', '2024-01-01');
  await pickDay('To', '2023-01-01');

  expect(screen.getByText('The From date must not be later than the To date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save and archive' })).toBeDisabled();
});

it('saves the options without a run on "Save only"', async () => {
  const app = await renderSelection();
  await setSwitch('Download external content', true);

  await pressButton('Save only');

  await screen.findByText('Not archived yet');
  const { database } = await app.getArchive();
  expect(await getAccount(database, app.seedResult.id)).toMatchObject({
    fetchExternal: true,
    deleteAfterArchive: false,
    lastRunAt: null,
  });
});

it('warns when the selection exceeds the limit, and archives in the chosen order', async () => {
  const app = await renderSelection({
    settings: { messageLimit: 1 },
    prepareServer: ({ user }) =>
      user.addMessage('INBOX', buildMessage({ subject: 'Manual', text: 'Page '.repeat(500) })),
  });
  await screen.findByText('Only 1 of 2 messages fit');

  await pressControl('radio', 'Largest first');
  await saveAndArchive();

  expect(await listSubjects(await app.getArchive())).toEqual(['Manual']);
});

it('says that the selection is saved when the run cannot start offline', async () => {
  const app = await renderSelection();
  await toggleMailbox('Clients');
  await screen.findByText('All 3 messages fit');
  jest.spyOn(app.ports.network, 'isOnline').mockResolvedValue(false);

  await pressButton('Save and archive');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Your choices are saved, but nothing was archived.')).toBeOnTheScreen();
});

it('lists the mailboxes on retry after a failure', async () => {
  await renderSelection({
    prepareServer: ({ server }) =>
      server.addFault({ command: 'LIST', before: { type: 'no', text: '[UNAVAILABLE] Busy' } }),
  });
  await screen.findByText('The server is having trouble');

  await pressButton('Try again');

  expect(await screen.findByText('Clients')).toBeOnTheScreen();
});

describe('deletion from the server', () => {
  it('states its counts, and stays off when it is declined', async () => {
    await renderSelection();
    await screen.findByText('1 message fits');

    await setSwitch(DELETION_SWITCH, true);
    await screen.findByText(/in 1 mailbox: Inbox\. The next run deletes up to 1 message\./);
    await pressButton('Keep mail on the server');

    await waitUntilTextIsGone('Keep mail on the server');
    expect(isSwitchOn(DELETION_SWITCH)).toBe(false);
  });

  it.each([
    { answer: 'Delete after archiving', expectedCount: 0 },
    { answer: 'Keep mail on the server', expectedCount: 2 },
  ])(
    'asks again for an added mailbox, and follows "$answer"',
    async ({ answer, expectedCount }) => {
      const app = await renderSelection();
      await confirmServerDeletion();
      await toggleMailbox('Clients');

      await pressButton('Save and archive');
      await screen.findByText('Delete from 1 more mailbox?');
      await pressButton(answer);

      await screen.findByText('Done');
      expect(countServerMessages(app, 'INBOX')).toBe(0);
      expect(countServerMessages(app, 'Clients')).toBe(expectedCount);
    },
  );

  it('can be turned off offline', async () => {
    const app = await renderSelection({
      selection: DELETING_FROM_INBOX,
      ports: { network: { isOnline: async () => false } },
    });
    await screen.findByText('No connection');

    await setSwitch(DELETION_SWITCH, false);

    await screen.findByText('Mail now stays on the server');
    const { database } = await app.getArchive();
    expect(await getAccount(database, app.seedResult.id)).toMatchObject({
      deleteAfterArchive: false,
    });
  });
});
