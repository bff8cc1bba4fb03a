import { rmSync, truncateSync } from 'node:fs';

import { createTestPorts } from '../../../test/test-archive';
import { getSchemaVersion, migrateDatabase } from './migrations';
import { getDatabasePath, openStore } from './store';

const CONTENT = new Uint8Array(Buffer.from('Subject: Confidential'));
const KEYS = { databaseKey: new Uint8Array(32).fill(1), fileKey: new Uint8Array(32).fill(2) };

async function createStoreWithFile(keys = null) {
  const ports = createTestPorts();
  const directory = `${ports.fileSystem.dataDirectory}/store`;
  const { database, files } = await openStore(ports, directory, keys);
  await database.close();
  const file = { fileId: files.createFileId('run'), rawHash: ports.crypto.hashSha256(CONTENT) };
  await files.writeFile(file.fileId, CONTENT);
  return { ports, directory, files, file, filePath: `${directory}/files/${file.fileId}` };
}

describe('openStore', () => {
  it.each([
    ['missing', rmSync],
    ['empty', truncateSync],
  ])('creates no database when it is %s and message files exist', async (_state, damageFile) => {
    const { ports, directory } = await createStoreWithFile();
    damageFile(getDatabasePath(directory));

    await expect(openStore(ports, directory, null)).rejects.toMatchObject({
      code: 'databaseMissing',
    });
    expect(await ports.fileSystem.getFileSize(getDatabasePath(directory))).toBeFalsy();
  });
});

describe('FileStore', () => {
  it('reports a changed file as damaged', async () => {
    const { files, file, filePath } = await createStoreWithFile();
    truncateSync(filePath, 5);

    await expect(files.readFile(file)).rejects.toMatchObject({ code: 'messageDamaged' });
  });

  it('writes ciphertext and reads plaintext when it has a key', async () => {
    const { ports, files, file, filePath } = await createStoreWithFile(KEYS);

    expect(Buffer.from(await ports.fileSystem.readFile(filePath)).includes('Subject')).toBe(false);
    expect(await files.readFile(file)).toEqual(CONTENT);
  });

  it('encrypts every file with a different nonce', async () => {
    const { ports, directory, files } = await createStoreWithFile(KEYS);
    const nonces = new Set();
    for (let index = 0; index < 200; index++) {
      const fileId = files.createFileId('run');
      await files.writeFile(fileId, CONTENT);
      nonces.add(String(await ports.fileSystem.readRange(`${directory}/files/${fileId}`, 0, 12)));
    }

    expect(nonces.size).toBe(200);
  });

  it('rejects ciphertext that was copied to another file id', async () => {
    const { ports, files, file, filePath } = await createStoreWithFile(KEYS);
    await ports.fileSystem.writeFile(`${filePath}0`, await ports.fileSystem.readFile(filePath));

    expect(await files.isIntact({ ...file, fileId: `${file.fileId}0` })).toBe(false);
  });
});

describe('migrateDatabase', () => {
  const VERSION_1 = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('first')"];
  let database;

  beforeEach(async () => {
    database = await createTestPorts().databaseDriver.open(':memory:', null);
    await migrateDatabase(database, [VERSION_1]);
  });
  afterEach(() => database.close());

  it('applies only the pending migrations', async () => {
    await migrateDatabase(database, [VERSION_1, ['ALTER TABLE notes ADD COLUMN rank DEFAULT 7']]);

    expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'first', rank: 7 }]);
  });

  it('rolls back a migration that fails', async () => {
    const failingMigration = ['DELETE FROM notes', 'DROP TABLE missing_table'];

    await expect(migrateDatabase(database, [VERSION_1, failingMigration])).rejects.toThrow();

    expect(await getSchemaVersion(database)).toBe(1);
    expect(await database.query('SELECT * FROM notes')).toHaveLength(1);
  });

  it('refuses a newer schema version', async () => {
    await expect(migrateDatabase(database, [])).rejects.toMatchObject({
      code: 'newerArchiveVersion',
    });
  });
});
