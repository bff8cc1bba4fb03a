import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addMail, waitForListedSubjects } from '../../../test/screens/message-steps';
import { renderApp } from '../../../test/screens/render-app';
import { renderWithAccount } from '../../../test/screens/render-with-account';
import {
  pressButton,
  pressControl,
  typeText,
  waitUntilTextIsGone,
} from '../../../test/screens/user-actions';
import { addRecentSearch, listRecentSearches } from '../../core/search/recent-searches';
import { LIGHT_COLORS } from '../../ui/tokens';

const MAIL = {
  Inbox: [
    { subject: 'Boiler', text: 'A corrected invoice follows.', date: new Date(2024, 5, 1) },
    { subject: 'Recipe', text: 'Add the lemon last.', date: new Date(2024, 4, 1) },
  ],
  Receipts: [{ subject: 'Invoice 2291', text: 'New chain.', date: new Date(2023, 1, 1) }],
};

function renderSearch(recentQueries = []) {
  return renderApp({
    url: '/search',
    async seed(archive) {
      await addMail(archive, MAIL);
      for (const query of recentQueries) await addRecentSearch(archive.database, query);
    },
  });
}

const typeQuery = (text) => typeText('Search all mail', text);

it('highlights the match and shows its mailbox', async () => {
  await renderSearch();

  await typeQuery('lemon');

  expect(await screen.findByText('lemon')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
  expect(screen.getByLabelText(/, Recipe, .*, in Inbox$/)).toBeOnTheScreen();
});

it('keeps the year suggestion while the next word is counted', async () => {
  await renderSearch();
  await typeQuery('2023 inv');
  await screen.findByText('“inv” from 2023');

  fireEvent.changeText(screen.getByLabelText('Search all mail'), '2023 invoice');

  expect(screen.getByText('“invoice” from 2023')).toBeOnTheScreen();
  await screen.findByText(/matches “2023 invoice”/);
});

it('offers a year in the query as a date filter', async () => {
  await renderSearch();
  await typeQuery('invoice 2023');

  await pressButton(/^“invoice” from 2023/);

  await waitForListedSubjects(['Invoice 2291']);
});

it('announces the count', async () => {
  await renderSearch();

  await typeQuery('invoice');
  await waitForListedSubjects(['Boiler', 'Invoice 2291']);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 messages found');
});

it('keeps the previous results until the next ones arrive', async () => {
  await renderSearch();
  await typeQuery('lemon');
  await waitForListedSubjects(['Recipe']);

  fireEvent.changeText(screen.getByLabelText('Search all mail'), 'chain');

  expect(screen.getByLabelText(/, Recipe, /)).toBeOnTheScreen();
  await waitForListedSubjects(['Invoice 2291']);
});

it('opens the viewer on results in best-match order', async () => {
  await renderSearch();
  await typeQuery('invoice');
  await pressButton('Sort: Newest first');
  await pressControl('radio', /^Best match/);
  await waitUntilTextIsGone('Sort by');

  await pressButton(/, Invoice 2291, /);
  await pressButton('Next message');

  expect(await screen.findByRole('heading', { name: 'Boiler' })).toBeOnTheScreen();
});

it('says "No matching messages" when nothing matches', async () => {
  await renderSearch();

  await typeQuery('walrus');

  expect(await screen.findByText('No matching messages')).toBeOnTheScreen();
});

it('counts the matches without the filters, and clears the filters', async () => {
  await renderSearch();
  await typeQuery('invoice');

  await pressButton('Has attachments');
  expect(
    await screen.findByText(
      'Nothing matches “invoice” with these filters. There are 2 matches without them.',
    ),
  ).toBeOnTheScreen();
  await pressButton('Clear filters');

  await waitForListedSubjects(['Boiler', 'Invoice 2291']);
});

it('includes the descendants of the chosen mailbox', async () => {
  const archivedSubjects = {
    INBOX: ['Lease'],
    Receipts: ['Bicycle'],
    'Receipts/Travel': ['Hotel'],
  };
  await renderWithAccount({ archivedSubjects, url: '/search' });

  await pressButton('Mailbox');
  await pressButton(/ \/ Receipts, /);

  await waitForListedSubjects(['Bicycle', 'Hotel']);
});

it('leaves imported mail out when an account is chosen', async () => {
  const app = await renderWithAccount({ archivedSubjects: { INBOX: ['Lease A'] }, url: '/search' });
  await addMail(await app.getArchive(), { Old: [{ subject: 'Lease B' }] });
  await typeQuery('lease');
  await waitForListedSubjects(['Lease A', 'Lease B']);

  await pressButton('Account');
  await pressControl('radio', /nora@example\.com/);

  await waitForListedSubjects(['Lease A']);
});

it('saves the query of an opened result, and not its prefixes', async () => {
  const app = await renderSearch();
  await typeQuery('le');
  await typeQuery('lemon');

  await pressButton(/, Recipe, /);
  await screen.findByTestId('html-view');

  expect(await listRecentSearches((await app.getArchive()).database)).toEqual(['lemon']);
});

it('repeats a recent search', async () => {
  await renderSearch(['lemon']);

  await pressButton('lemon');

  await waitForListedSubjects(['Recipe']);
});

it('removes one recent search', async () => {
  await renderSearch(['lemon', 'chain']);

  await pressButton('Remove lemon from recent searches');

  await waitUntilTextIsGone('lemon');
  expect(screen.getByText('chain')).toBeOnTheScreen();
});

it('says that an empty archive has nothing to search', async () => {
  await renderApp({ url: '/search' });

  expect(await screen.findByText('Nothing to search yet')).toBeOnTheScreen();
});
