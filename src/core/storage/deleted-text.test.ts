import { addConfidentialMail } from '../../../test/confidential-mail';
import { listMessages, openTestArchive } from '../../../test/test-archive';
import { findWordsOnDisk } from '../../../test/test-session';
import { deleteAccount } from '../archive/accounts/edit-account';
import { deleteMessages } from '../archive/messages/edit-messages';
import { clearRecentSearches, removeRecentSearch } from '../search/recent-searches';
import { listAccounts } from './accounts';

async function deleteAllMessages(archive) {
  await deleteMessages(
    archive,
    (await listMessages(archive)).map(({ id }) => id),
  );
}

async function deleteOnlyAccount(archive) {
  await deleteAccount(archive, (await listAccounts(archive.database))[0].id);
}

it.each([
  ['deleting messages', deleteAllMessages, ['subjectword', 'senderword', 'bodyword', 'urlword']],
  ['deleting an account', deleteOnlyAccount, ['accountword']],
  ['clearing recent searches', ({ database }) => clearRecentSearches(database), ['searchword']],
  [
    'removing a recent search',
    ({ database }) => removeRecentSearch(database, 'searchword'),
    ['searchword'],
  ],
])(
  '%s leaves none of the text in the files of an open archive',
  async (_action, deleteRows, words) => {
    const archive = await openTestArchive();
    await addConfidentialMail(archive);
    expect(findWordsOnDisk(archive.ports, words)).toEqual(words);

    await deleteRows(archive);

    expect(findWordsOnDisk(archive.ports, words)).toEqual([]);
  },
);
