import { fireEvent, screen, within } from '@testing-library/react-native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { Platform } from 'react-native';

import { pressAndroidBack } from '../../../test/screens/fake-system';
import {
  addMail,
  PDF_ATTACHMENT,
  renderInbox,
  waitForListedSubjects,
} from '../../../test/screens/message-steps';
import { renderApp } from '../../../test/screens/render-app';
import { renderWithAccount } from '../../../test/screens/render-with-account';
import {
  fireWhenFound,
  pickDay,
  pressButton,
  pressControl,
  typeText,
  waitUntilTextIsGone,
} from '../../../test/screens/user-actions';
import { listSubjects } from '../../../test/test-account';
import { createMailbox } from '../../core/archive/mailboxes/create-mailbox';
import { getMailboxTree } from '../../core/archive/mailboxes/mailbox-tree';
import { createDamagedUpdate } from '../../core/storage/messages';

const MAIL = {
  Inbox: [
    { subject: 'Lease', date: new Date(2024, 2, 20), attachments: [PDF_ATTACHMENT] },
    { subject: 'Recipe', date: new Date(2024, 2, 5), from: 'daniel@example.com' },
    { subject: 'Cabin', date: new Date(2023, 10, 5) },
  ],
  Receipts: [{ subject: 'Bicycle', date: new Date(2023, 5, 5) }],
};

const renderMail = () => renderInbox((archive) => addMail(archive, MAIL));
const findRow = (subject) => screen.findByLabelText(new RegExp(`, ${subject}, `));

async function requestRowAction(subject, actionName) {
  await fireWhenFound(() => findRow(subject), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function countByMailbox(app) {
  const tree = await getMailboxTree(await app.getArchive());
  return Object.fromEntries(tree.map(({ name, messageCount }) => [name, messageCount]));
}

describe('listing', () => {
  it('shows the messages of one mailbox below month headers with counts', async () => {
    await renderMail();

    await waitForListedSubjects(['Lease', 'Recipe', 'Cabin']);
    expect(screen.getByLabelText('March 2024, 2 messages')).toBeOnTheScreen();
    expect(screen.getByLabelText('November 2023, 1 message')).toBeOnTheScreen();
  });

  it.each([
    ['year=2023', ['Cabin', 'Bicycle']],
    ['fromAddress=daniel%40example.com', ['Recipe']],
  ])('lists /messages?%s across mailboxes', async (parameters, expectedSubjects) => {
    await renderApp({ url: `/messages?${parameters}`, seed: (archive) => addMail(archive, MAIL) });

    await waitForListedSubjects(expectedSubjects);
  });

  it('shows the sender, subject and date of each row, and a paperclip for attachments', async () => {
    await renderMail();

    expect(await findRow('Recipe')).toHaveTextContent(/daniel@example\.com.*Mar 5.*Recipe/);
    expect(within(await findRow('Recipe')).UNSAFE_queryByType(Paperclip)).toBeNull();
    expect(within(await findRow('Lease')).UNSAFE_queryByType(Paperclip)).not.toBeNull();
  });

  it('marks a damaged message', async () => {
    await renderInbox(async (archive) => {
      await addMail(archive, MAIL);
      await archive.database.executeBatch([createDamagedUpdate([1], true)]);
    });

    expect(await findRow('Lease')).toHaveTextContent(/This message is damaged/);
  });

  it('says that a mailbox is empty', async () => {
    await renderInbox((archive) => createMailbox(archive, { parentId: null, name: 'Inbox' }));

    expect(await screen.findByText('This mailbox is empty')).toBeOnTheScreen();
  });

  it('says that a mailbox no longer exists', async () => {
    await renderApp({ url: '/mailbox/deleted' });

    expect(await screen.findByText('Mailbox not found')).toBeOnTheScreen();
  });

  it('offers to try again after a failed read', async () => {
    const app = await renderMail();
    await findRow('Lease');
    jest.spyOn((await app.getArchive()).database, 'query').mockRejectedValueOnce(new Error('I/O'));

    await pressButton('Has attachments');
    await pressButton('Try again');

    await waitForListedSubjects(['Lease']);
  });
});

describe('filters', () => {
  it('filters by a year tile in the sheet that a month header opens', async () => {
    await renderMail();

    await pressButton('March 2024, 2 messages');
    await pressControl('radio', /^2023/);
    await pressButton('Show 1 message');

    await waitForListedSubjects(['Cabin']);
  });

  it('refuses a From date that is later than the To date', async () => {
    await renderMail();

    await pressButton('Date');
    await pickDay('From', '2024-02-01');
    await pickDay('To', '2024-01-01');

    expect(screen.getByText('The From date must not be later than the To date.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show messages' })).toBeDisabled();
  });

  it('switches to another mailbox and keeps the filters', async () => {
    await renderMail();

    await pressButton('Has attachments');
    await pressButton('Mailbox');
    await pressButton(/^Receipts/);

    expect(await screen.findByText(/There is 1 message without them/)).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('starts with a long press, which plays a haptic', async () => {
    const { device } = await renderMail();

    await fireWhenFound(() => findRow('Lease'), 'longPress');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(await findRow('Lease')).toBeChecked();
    expect(device.playHaptic).toHaveBeenCalledWith('selection');
  });

  it('drops the messages that a filter hides, also after the filter is cleared', async () => {
    await renderMail();
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Has attachments');
    await waitForListedSubjects(['Lease']);
    await pressButton('Clear Has attachments');

    expect(await findRow('Recipe')).not.toBeChecked();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('allows no action until the list reflects a new filter', async () => {
    await renderMail();
    await requestRowAction('Recipe', 'select');

    fireEvent.press(screen.getByText('Has attachments'));

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  if (Platform.OS === 'android') {
    it('ends on back, after back has closed the sheet', async () => {
      const app = await renderMail();
      await requestRowAction('Lease', 'select');
      await pressButton('Delete');
      await screen.findByText('Delete this message?');

      pressAndroidBack();
      await waitUntilTextIsGone('Delete this message?');
      expect(screen.getByText('1 selected')).toBeOnTheScreen();
      pressAndroidBack();

      expect(screen.queryByText('1 selected')).toBeNull();
      expect(app.getPathname()).toMatch(/^\/mailbox\//);
    });
  }
});

describe('Select all on more messages than are loaded', () => {
  async function selectAllMessages() {
    const messages = Array.from({ length: 120 }, () => ({}));
    const app = await renderInbox((archive) => addMail(archive, { ...MAIL, Inbox: messages }));
    await pressButton('Select');
    await pressButton('Select all');
    return app;
  }

  it('moves every one', async () => {
    const app = await selectAllMessages();

    await pressButton('Move');
    await pressButton(/^Receipts/);

    expect(await screen.findByText('Moved 120 messages to Receipts')).toBeOnTheScreen();
    expect(await countByMailbox(app)).toEqual({ Inbox: 0, Receipts: 121 });
  });

  it('exports every one, also while offline', async () => {
    const app = await selectAllMessages();
    jest.spyOn(app.ports.network, 'isOnline').mockResolvedValue(false);

    await pressButton('Export');
    await pressButton('Export and share');

    expect(await screen.findByText('120 messages exported')).toBeOnTheScreen();
  });

  it('deletes every one and no other', async () => {
    const app = await selectAllMessages();

    await pressButton('Delete');
    expect(await screen.findByText('All 120 exist only on this phone')).toBeOnTheScreen();
    await pressButton('Delete messages');

    expect(await screen.findByText('Deleted 120 messages')).toBeOnTheScreen();
    expect(await listSubjects(await app.getArchive())).toEqual(['Bicycle']);
  });
});

describe('actions', () => {
  it('reveals the accessibility actions as buttons on a swipe', async () => {
    await renderMail();
    const row = await findRow('Lease');

    fireEvent(row, 'swipeableOpenStartDrag');
    await pressButton('Delete');

    expect(await screen.findByText('Delete this message?')).toBeOnTheScreen();
  });

  it('moves a message into a new mailbox', async () => {
    const app = await renderMail();

    await requestRowAction('Lease', 'move');
    await pressButton('New mailbox…');
    await typeText('Name', 'House');
    await pressButton('Create and move');

    await waitForListedSubjects(['Recipe', 'Cabin']);
    expect(await countByMailbox(app)).toEqual({ Inbox: 2, Receipts: 1, House: 1 });
  });

  it('counts the only copies among the messages to delete', async () => {
    const app = await renderWithAccount({
      archivedSubjects: { INBOX: ['One', 'Two'] },
      url: '/messages',
    });
    await addMail(await app.getArchive(), { Old: [{ subject: 'Imported' }] });
    await findRow('Imported');

    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Delete');

    expect(await screen.findByText('1 of them exists only on this phone')).toBeOnTheScreen();
  });

  it('returns to the confirmation after Export first', async () => {
    const app = await renderMail();
    await requestRowAction('Lease', 'delete');

    await pressButton('Export first');
    await pressButton('Export and share');
    await pressButton('Done');

    expect(await screen.findByText('Delete this message?')).toBeOnTheScreen();
    expect(app.device.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('keeps the confirmation open and the message when the deletion fails', async () => {
    const app = await renderMail();
    const archive = await app.getArchive();
    jest.spyOn(archive.database, 'executeBatch').mockRejectedValueOnce(new Error('I/O'));

    await requestRowAction('Lease', 'delete');
    await pressButton('Delete message');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(await listSubjects(archive)).toContain('Lease');
  });
});
