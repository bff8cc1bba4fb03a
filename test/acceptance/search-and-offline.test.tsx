import { screen } from '@testing-library/react-native';

import { addMail, waitForListedSubjects, PDF_ATTACHMENT } from '../screens/message-steps';
import { renderApp } from '../screens/render-app';
import { renderWithAccount } from '../screens/render-with-account';
import { pressBack, pressButton, pressControl, typeText } from '../screens/user-actions';

it('acceptance check 11, search: "invoice" with the has-attachments filter lists only matches that have attachments', async () => {
  const attachments = [PDF_ATTACHMENT];
  const mail = {
    Inbox: [
      { subject: 'Shelves', text: 'The invoice is attached.', attachments },
      { subject: 'Printing', text: 'Please approve this invoice.', attachments },
      { subject: 'Boiler', text: 'An invoice will follow.' },
      { subject: 'Letters', text: 'Scanned at last.', attachments },
    ],
  };
  await renderApp({ url: '/search', seed: (archive) => addMail(archive, mail) });

  await typeText('Search all mail', 'invoice');
  await waitForListedSubjects(['Shelves', 'Printing', 'Boiler']);
  await pressButton('Has attachments');

  await waitForListedSubjects(['Shelves', 'Printing']);
});

it('acceptance check 12, offline: browsing and search work, and Archive now shows "No connection"', async () => {
  const { ports } = await renderWithAccount({ archivedSubjects: { INBOX: ['Lease', 'Recipe'] } });
  jest.spyOn(ports.network, 'isOnline').mockResolvedValue(false);
  const connect = jest.spyOn(ports.tls, 'connect');

  await pressButton('Inbox, 2 messages');
  await pressButton(/, Lease, /);
  expect(await screen.findByTestId('html-view')).toBeOnTheScreen();
  await pressBack();
  await pressBack();

  await pressControl('tab', 'Search');
  await typeText('Search all mail', 'recipe');
  await waitForListedSubjects(['Recipe']);

  await pressControl('tab', 'Archive');
  await pressButton('Archive now');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(connect).not.toHaveBeenCalled();
});
