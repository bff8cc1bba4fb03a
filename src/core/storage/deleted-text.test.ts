import { buildMessage } from '../../../test/build-message';
import { addConfidentialMail } from '../../../test/confidential-mail';
import { addMessages, listMessages, openTestArchive } from '../../../test/test-archive';
import { findWordsOnDisk } from '../../../test/test-session';
import { deleteAccount } from '../archive/accounts/edit-account';
import { deleteMessages } from '../archive/messages/edit-messages';
import { setMessageCharset } from '../archive/viewer/set-charset';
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

it('leaves none of the text of a message whose charset was changed before its deletion', async () => {
  const archive = await openTestArchive();
  await addMessages(archive, [buildMessage({ text: 'zebraword' }), buildMessage({})]);
  await setMessageCharset(archive, 1, 'koi8-r');

  await deleteMessages(archive, [1]);

  expect(findWordsOnDisk(archive.ports, ['zebraword'])).toEqual([]);
});

it('does not index a message that is deleted while its charset is changed', async () => {
  const archive = await openTestArchive();
  await addConfidentialMail(archive);
  const { files } = archive;
  const readFile = files.readFile.bind(files);
  jest.spyOn(files, 'readFile').mockImplementationOnce(async (file) => {
    const rawMessage = await readFile(file);
    await deleteAllMessages(archive);
    return rawMessage;
  });

  await setMessageCharset(archive, 1, 'koi8-r');

  expect(await archive.database.query('SELECT subject FROM message_search')).toEqual([]);
});
