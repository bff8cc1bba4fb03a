import fs from 'node:fs';

import { searchMessageIds } from '../src/core/search/search-messages';
import { createMemoryFile, readDialectFixture, readMailItems } from './mail-files';
import { createTestPorts, listMessages, openTestArchive } from './test-archive';
import { PASSWORD, startTestSession } from './test-session';

// dev/create-archive-fixtures.ts wrote the fixtures. They stand for archives on users' phones, so
// a failure here needs a migration, never new fixtures.
describe.each(['plain', 'encrypted'])('the %s version 1 archive', (name) => {
  let archive;

  beforeEach(async () => {
    const ports = createTestPorts();
    const fixtureDirectory = `${__dirname}/fixtures/archive-v1/${name}`;
    fs.cpSync(fixtureDirectory, ports.fileSystem.dataDirectory, { recursive: true });
    const session = await startTestSession(ports);
    await session.unlock(PASSWORD);
    archive = session.getArchive();
  });

  it('holds the original bytes of every message', async () => {
    const items = await readMailItems(createMemoryFile('Old', readDialectFixture('mboxrd.mbox')));
    const messages = await listMessages(archive);

    const rawMessages = await Promise.all(messages.map((row) => archive.files.readFile(row)));

    expect(rawMessages).toEqual(items.map(({ rawMessage }) => rawMessage));
  });

  it('has the schema of a new archive once it is open', async () => {
    const readSchema = ({ database }) =>
      database.query('SELECT sql FROM sqlite_schema ORDER BY name');

    expect(await readSchema(archive)).toEqual(await readSchema(await openTestArchive()));
  });

  it('finds a message by its subject', async () => {
    const [{ id, subject }] = await listMessages(archive);
    const request = { query: `subject:"${subject}"`, filter: {}, order: 'newest' };

    expect(await searchMessageIds(archive.database, request)).toEqual([id]);
  });
});
