import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import { toBytes } from '../../../test/byte-text';
import { createFakeHttp } from '../../../test/html/fake-http';
import { PNG_BYTES, PNG_DATA_URI } from '../../../test/html/images';
import { renderApp } from '../../../test/screens/render-app';
import { renderWithAccount } from '../../../test/screens/render-with-account';
import { pressButton, pressControl } from '../../../test/screens/user-actions';
import { addMessages, createTestPorts, listMessages } from '../../../test/test-archive';
import { MAX_MIME_PART_COUNT } from '../../core/limits';
import { openMessage } from './navigation';

const IMAGE_URL = 'https://cdn.example.com/a.png';
const PDF = { filename: 'lease.pdf', contentType: 'application/pdf', content: '%PDF-1.4' };

function renderMessage(rawMessage, { fetchExternal = false, ports = createTestPorts() } = {}) {
  const seed = (archive) => addMessages(archive, [rawMessage], { fetchExternal });
  return renderApp({ url: '/message/1', seed, ports });
}

const waitUntilBodyContains = (text) =>
  waitFor(() => expect(screen.getByTestId('html-view').props.html).toContain(text));

describe('the header', () => {
  it('shows the subject, sender, recipients, date and mailbox outside the mail’s HTML', async () => {
    await renderMessage(
      buildMessage({
        subject: 'Lease',
        from: 'Hana <hana@example.com>',
        cc: 'Eli <eli@example.com>',
        date: new Date(2014, 2, 10, 9, 30),
      }),
    );

    expect(await screen.findByRole('heading', { name: 'Lease' })).toBeOnTheScreen();
    for (const text of ['Hana', 'hana@\u200Bexample.com', 'Bob Recipient', 'Eli', 'Inbox']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText(/Mar(ch)? 10, 2014/)).toBeOnTheScreen();
    expect(screen.getByTestId('html-view').props.html).not.toContain('Lease');
  });

  it('shortens 200 recipients and lists them all in the details', async () => {
    const to = Array.from({ length: 200 }, (_, index) => `member${index}@example.com`);
    await renderMessage(buildMessage({ to }));
    await screen.findByText('member0@example.com and 199 others');

    await pressButton('Show details');

    expect(await screen.findByText(/member199@example\.com/)).toBeOnTheScreen();
  });
});

describe('a link', () => {
  async function pressLink(url) {
    fireEvent(await screen.findByTestId('html-view'), 'linkPress', url);
  }

  it('shows its real host and opens only after confirmation', async () => {
    const { device } = await renderMessage(buildMessage());
    const url = 'https://bank.example.com@other.example.net/login';

    await pressLink(url);
    await screen.findByText('other.example.net');
    expect(device.sharing.openUrl).not.toHaveBeenCalled();
    await pressButton('Open link');

    await waitFor(() => expect(device.sharing.openUrl).toHaveBeenCalledWith(url));
  });

  it('is ignored unless it is a web or mail address', async () => {
    await renderMessage(buildMessage());

    await pressLink('file:///archive.db');

    expect(screen.queryByText('Open this link?')).toBeNull();
  });
});

describe('an attachment', () => {
  it('is shared as a file with its name and content', async () => {
    const { device } = await renderMessage(buildMessage({ attachments: [PDF] }));

    await pressButton('Share lease.pdf');

    await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
    const [{ path }] = device.sharing.shareFile.mock.calls[0];
    expect([basename(path), readFileSync(path, 'utf8')]).toEqual(['lease.pdf', '%PDF-1.4']);
  });

  it('is reachable through the list when it has no row', async () => {
    const attachments = ['a.pdf', 'b.pdf', 'c.pdf'].map((filename) => ({ ...PDF, filename }));
    const { device } = await renderMessage(buildMessage({ attachments }));

    await pressButton(/^Show 3 attachments, /);
    await pressButton(/^c\.pdf/);

    await waitFor(() => expect(device.sharing.openFile).toHaveBeenCalled());
    expect(basename(device.sharing.openFile.mock.calls[0][0].path)).toBe('c.pdf');
  });

  it('opens in a preview if it is an image', async () => {
    await renderMessage(
      buildMessage({ attachments: [{ filename: 'oak.png', content: PNG_BYTES }] }),
    );

    await pressButton(/^oak\.png/);

    await waitUntilBodyContains(PNG_DATA_URI);
  });

  it('opens in the viewer, without actions, if it is a message', async () => {
    const content = buildMessage({ text: 'The boiler works' });
    const attachments = [{ filename: 'Boiler.eml', contentType: 'message/rfc822', content }];
    await renderMessage(buildMessage({ attachments }));

    await pressButton(/^Boiler\.eml/);

    await waitUntilBodyContains('The boiler works');
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });
});

describe('a missing remote image', () => {
  const rawMessage = buildMessage({ html: `<img src="${IMAGE_URL}">` });

  it('has no Retry where external content is off', async () => {
    await renderMessage(rawMessage);

    await screen.findByText('1 image wasn’t archived. Nothing loads from the web.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('appears after Retry', async () => {
    const ports = createTestPorts({ http: createFakeHttp({ [IMAGE_URL]: PNG_BYTES }) });
    await renderMessage(rawMessage, { fetchExternal: true, ports });

    await pressButton('Retry');

    await waitUntilBodyContains(PNG_DATA_URI);
  });

  it('says that there is no connection after Retry while offline', async () => {
    const ports = createTestPorts({ network: { isOnline: async () => false } });
    await renderMessage(rawMessage, { fetchExternal: true, ports });

    await pressButton('Retry');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

it('decodes unreadable text in the chosen encoding', async () => {
  await renderMessage(toBytes('From: a@example.com\nSubject: Hi\n\n\xcf\xf0\xe8\xe2\xe5\xf2\n'));

  await pressButton('Choose encoding');
  await pressControl('radio', 'Cyrillic (Windows)');

  await waitUntilBodyContains('Привет');
});

describe('a message that cannot be shown', () => {
  it('explains an unparsed body', async () => {
    const parts = '--b\n\ntext\n'.repeat(MAX_MIME_PART_COUNT + 1);
    await renderMessage(
      toBytes(`Subject: Hi\nContent-Type: multipart/mixed; boundary=b\n\n${parts}`),
    );

    expect(await screen.findByText(/too complex to show/)).toBeOnTheScreen();
  });

  async function seedDamagedMessage(archive) {
    await addMessages(archive, [buildMessage({ subject: 'Lease' })]);
    await archive.files.removeFile((await listMessages(archive))[0].fileId);
  }

  it('keeps its subject on screen when its file is damaged', async () => {
    await renderApp({ url: '/message/1', seed: seedDamagedMessage });

    await screen.findByText('This message is damaged');
    expect(screen.getByRole('heading', { name: 'Lease' })).toBeOnTheScreen();
  });

  it('leads to Verify archive when its file is damaged', async () => {
    const app = await renderApp({ seed: seedDamagedMessage });
    act(() => openMessage(1));

    await pressButton('Verify archive');

    expect(app.getPathname()).toBe('/settings/verify');
  });

  it('says that it is no longer in the archive', async () => {
    await renderApp({ url: '/message/7' });

    expect(await screen.findByText('Message not found')).toBeOnTheScreen();
  });
});

it('moves to the next result of the search that opened it, and stops at the last', async () => {
  const subjects = ['Old invoice', 'Lunch', 'New invoice'];
  const rawMessages = subjects.map((subject) => buildMessage({ subject }));
  await renderApp({ seed: (archive) => addMessages(archive, rawMessages) });
  act(() => openMessage(3, { list: { query: 'invoice', filter: {}, order: 'newest' } }));

  await pressButton('Next message');

  await screen.findByRole('heading', { name: 'Old invoice' });
  expect(screen.getByRole('button', { name: 'Next message' })).toBeDisabled();
});

describe('an archived server message', () => {
  const renderServerMessage = () =>
    renderWithAccount({
      archivedSubjects: { INBOX: ['Lease'], Receipts: ['Fare'] },
      url: '/message/1',
    });

  it('says that it is still on the server', async () => {
    await renderServerMessage();

    expect(await screen.findByText(/Inbox · Still on the server/)).toBeOnTheScreen();
  });

  it('shows its new mailbox after Move', async () => {
    await renderServerMessage();

    await pressButton('Move');
    await pressButton(/Receipts/);

    expect(await screen.findByText(/Receipts · Still on the server/)).toBeOnTheScreen();
  });

  it('closes after Delete', async () => {
    const app = await renderServerMessage();

    await pressButton('Delete');
    await pressButton('Delete message');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await listMessages(await app.getArchive())).toMatchObject([{ subject: 'Fare' }]);
  });
});
