import fs from 'node:fs';

import { damageFile, getStoredPath, waitForRun } from '../../../../test/backup/backup-steps';
import { addServerMessages, openSyncFixture } from '../../../../test/test-account';
import { listMessages, reopenTestArchive } from '../../../../test/test-archive';
import { searchMessageIds } from '../../search/search-messages';
import { createDamagedUpdate } from '../../storage/messages';
import { listRemoteImages } from '../../storage/remote-images';
import { getDatabasePath } from '../../storage/store';
import { storeImages } from '../external-content/store-images';
import { startVerify } from './start-verify';

let archive;
let server;
let user;
let invoice;

beforeEach(async () => {
  const fixture = await openSyncFixture();
  ({ archive, server, user } = fixture);
  addServerMessages(user, 'INBOX', ['Invoice', 'Greeting']);
  await fixture.sync();
  invoice = await getInvoice();
});

const verifyArchive = () => waitForRun(archive, startVerify(archive));
const getInvoice = async () =>
  (await listMessages(archive)).find(({ subject }) => subject === 'Invoice');
const goOffline = () => jest.spyOn(archive.ports.network, 'isOnline').mockResolvedValue(false);
const executeSql = (sql) => archive.database.executeBatch([{ sql }]);
const findMessageIds = (query) =>
  searchMessageIds(archive.database, { query, filter: {}, order: 'newest' });

it('passes an intact archive without contacting its server', async () => {
  const commandCount = server.commandLog.length;

  const run = await verifyArchive();

  expect(run).toMatchObject({ state: 'completed', succeededCount: 2, issues: [] });
  expect(run.sources.map(({ errorCode }) => errorCode)).toEqual([null, null, null, null]);
  expect(server.commandLog).toHaveLength(commandCount);
});

it.each([
  ['altered', () => damageFile(archive, invoice)],
  ['missing', () => fs.rmSync(getStoredPath(archive, invoice))],
])('marks and names a message whose file is %s while offline', async (_name, causeDamage) => {
  goOffline();
  causeDamage();

  const run = await verifyArchive();

  expect(run).toMatchObject({
    state: 'completed',
    succeededCount: 1,
    issues: [{ errorCode: 'messageDamaged', subject: 'Invoice', messageId: invoice.id }],
  });
  expect((await getInvoice()).isDamaged).toBe(true);
});

it('clears the mark of an intact message', async () => {
  await archive.database.executeBatch([createDamagedUpdate([invoice.id], true)]);

  await verifyArchive();

  expect((await getInvoice()).isDamaged).toBe(false);
});

it('fetches a damaged message from its server', async () => {
  damageFile(archive, invoice);

  const run = await verifyArchive();

  expect(run).toMatchObject({ succeededCount: 2, issues: [] });
  expect(await archive.files.isIntact(await getInvoice())).toBe(true);
});

it('names a damaged message once if its server no longer has it', async () => {
  damageFile(archive, invoice);
  user.expungeMessage('INBOX', user.getMailbox('INBOX').uids[0]);

  const run = await verifyArchive();

  expect(run.issues).toMatchObject([{ errorCode: 'messageDamaged', subject: 'Invoice' }]);
});

it('counts a damaged message once if its server refuses the download', async () => {
  damageFile(archive, invoice);
  user.getMailbox('INBOX').messages[0].bodyFault = 'unavailable';

  const run = await verifyArchive();

  expect(run).toMatchObject({ failedCount: 1, issues: [{ errorCode: 'messageDamaged' }] });
  expect(run.sources.at(-1)).toMatchObject({ name: 'Inbox', errorCode: 'messageUnavailable' });
});

it('names the message of a damaged image and marks it incomplete', async () => {
  const image = { url: 'https://example.com/a.png', bytes: new Uint8Array([1]) };
  await storeImages(archive, invoice.id, [image]);
  damageFile(archive, (await listRemoteImages(archive.database))[0]);

  const run = await verifyArchive();

  expect(run.issues).toMatchObject([{ errorCode: 'imageDamaged', subject: 'Invoice' }]);
  expect((await getInvoice()).externalContent).toBe('incomplete');
});

it('indexes a message that the search index lacks', async () => {
  await executeSql('DELETE FROM message_search');

  const run = await verifyArchive();

  expect(run.sources[3].errorCode).toBe('indexRepaired');
  expect(await findMessageIds('invoice')).toEqual([invoice.id]);
});

it('removes an index entry that has no message', async () => {
  await executeSql("INSERT INTO message_search (rowid, subject) VALUES (99, 'orphan')");

  await verifyArchive();

  expect(await archive.database.query('SELECT 1 FROM message_search WHERE rowid = 99')).toEqual([]);
});

it('rebuilds a search index that differs from its content', async () => {
  await archive.database.query('PRAGMA wal_checkpoint(TRUNCATE)');
  const path = getDatabasePath(archive.directory);
  // Only the index holds the subject in lower case.
  fs.writeFileSync(path, fs.readFileSync(path, 'latin1').replace('invoice', 'invoicf'), 'latin1');
  archive = await reopenTestArchive(archive);
  expect(await findMessageIds('invoice')).toEqual([]);

  const run = await verifyArchive();

  expect(run.sources[0]).toMatchObject({ state: 'completed', errorCode: 'indexRepaired' });
  expect(await findMessageIds('invoice')).toEqual([invoice.id]);
});

it('fails on a damaged database after checking the messages', async () => {
  await archive.database.query('PRAGMA foreign_keys = OFF');
  await executeSql('DELETE FROM mailboxes');

  const run = await verifyArchive();

  expect(run).toMatchObject({ state: 'failed', errorCode: 'databaseDamaged', succeededCount: 2 });
});
