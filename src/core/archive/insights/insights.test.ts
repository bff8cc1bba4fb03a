import { buildMessage } from '../../../../test/build-message';
import { addMessages, openTestArchive } from '../../../../test/test-archive';
import { storeImages } from '../external-content/store-images';
import { countMessagesByYear, listLargestSenders } from './message-statistics';
import { getStorageUsage } from './storage-usage';

async function openArchiveWith(messageOptions) {
  const archive = await openTestArchive();
  await addMessages(archive, messageOptions.map(buildMessage));
  return archive;
}

it('splits years at local midnight and omits empty ones', async () => {
  const dates = [new Date(2019, 11, 31, 23, 59, 59), new Date(2020, 0, 1), new Date(2024, 5, 1)];
  const { database } = await openArchiveWith([...dates, dates[1]].map((date) => ({ date })));

  expect(await countMessagesByYear(database)).toEqual([
    { year: 2019, messageCount: 1 },
    { year: 2020, messageCount: 2 },
    { year: 2024, messageCount: 1 },
  ]);
});

it('ranks senders by size, not by count', async () => {
  const { database } = await openArchiveWith([
    { from: 'ana@example.com' },
    { from: 'ANA@example.com' },
    { from: 'ben@example.com', text: 'word '.repeat(1000) },
  ]);

  expect(await listLargestSenders(database, 10)).toMatchObject([
    { address: 'ben@example.com', messageCount: 1 },
    { address: 'ana@example.com', messageCount: 2 },
  ]);
});

it('names a sender after the newest message that has a name', async () => {
  const { database } = await openArchiveWith([
    { from: 'Ana Old <ana@example.com>', date: new Date(2020, 0, 1) },
    { from: 'Ana New <ana@example.com>', date: new Date(2021, 0, 1) },
    { from: 'ana@example.com', date: new Date(2022, 0, 1) },
  ]);

  expect(await listLargestSenders(database, 10)).toMatchObject([{ name: 'Ana New' }]);
});

it('counts remote images as attachments', async () => {
  const rawMessage = buildMessage({});
  const archive = await openTestArchive();
  await addMessages(archive, [rawMessage]);
  await storeImages(archive, 1, [{ url: 'https://example.com/a', bytes: new Uint8Array(500) }]);

  const usage = await getStorageUsage(archive);

  expect(usage).toMatchObject({ attachmentBytes: 500, textBytes: rawMessage.length });
  expect(usage.totalBytes).toBe(500 + rawMessage.length + usage.searchBytes);
});
