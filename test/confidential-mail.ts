import { storeImages } from '../src/core/archive/external-content/store-images';
import { deleteMessages } from '../src/core/archive/messages/edit-messages';
import { addRecentSearch } from '../src/core/search/recent-searches';
import { buildMessage } from './build-message';
import { addTestAccount } from './test-account';
import { addMessages, listMessages } from './test-archive';

/** Each occurs in one kind of data that `addConfidentialMail` stores. */
export const CONFIDENTIAL_WORDS = [
  'subjectword',
  'senderword',
  'bodyword',
  'mailboxword',
  'imageword',
  'urlword',
  'searchword',
  'accountword',
];

/** Stores two messages, an image and an account, and deletes a third message. Returns the two. */
export async function addConfidentialMail(archive) {
  const rawMessages = ['one', 'two', 'three'].map((name, index) =>
    buildMessage({
      subject: `subjectword ${name}`,
      from: 'senderword@example.com',
      text: `bodyword ${name}`,
      date: new Date(Date.UTC(2024, 0, 1 + index)),
    }),
  );
  await addMessages(archive, rawMessages, { mailboxName: 'mailboxword' });
  const [first, second, third] = await listMessages(archive);
  await deleteMessages(archive, [third.id]);
  const image = {
    url: 'https://example.com/urlword',
    bytes: new Uint8Array(Buffer.from('imageword')),
  };
  await storeImages(archive, first.id, [image]);
  await addRecentSearch(archive.database, 'searchword');
  await addTestAccount(archive, { connection: { username: 'accountword@example.com' } });
  return [first, second];
}
