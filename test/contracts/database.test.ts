import { readFileSync } from 'node:fs';

import { nodeDatabaseDriver } from '../../dev/node/database';
import { nativeDatabaseDriver } from '../../src/native/ports/database';
import { buildOptions } from './fakes/op-sqlite';
import { setUpTemporaryDirectory } from './temporary-directory';

jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('./fakes/op-sqlite'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('./fakes/quick-crypto'));

const KEY = new Uint8Array(32).fill(7);
const OTHER_KEY = new Uint8Array(32).fill(8);
const SELECT_NOTES = 'SELECT text FROM notes';

const getDirectory = setUpTemporaryDirectory();
const getPath = () => `${getDirectory()}/test.db`;
const createInsert = (text) => ({ sql: 'INSERT INTO notes VALUES (?)', parameters: [text] });

async function createNotesFile(driver, key) {
  const database = await driver.open(getPath(), key);
  await database.executeBatch([{ sql: 'CREATE TABLE notes (text)' }, createInsert('secret')]);
  await database.close();
}

describe.each([
  ['Node', nodeDatabaseDriver],
  ['native', nativeDatabaseDriver],
])('%s database', (_name, driver) => {
  describe('connection', () => {
    let database;
    beforeEach(async () => {
      database = await driver.open(getPath(), null);
      await database.query('CREATE TABLE notes (text TEXT NOT NULL)');
    });
    afterEach(() => database.close());

    it.each([
      ['journal_mode', 'wal'],
      ['synchronous', 2],
      ['foreign_keys', 1],
    ])('opens with %s = %s', async (name, value) => {
      expect(await database.query(`PRAGMA ${name}`)).toEqual([{ [name]: value }]);
    });

    it.each([null, 'a\0é😀', 1.5, 2 ** 40])('returns the bound value %j', async (value) => {
      expect(await database.query('SELECT ? AS value', [value])).toEqual([{ value }]);
    });

    it('binds a whole number as INTEGER only within 32 bits', async () => {
      const rows = await database.query('SELECT typeof(?) AS a, typeof(?) AS b', [1, 2 ** 31]);

      expect(rows).toEqual([{ a: 'integer', b: 'real' }]);
    });

    it('accepts an empty batch', async () => {
      await expect(database.executeBatch([])).resolves.toBeUndefined();
    });

    it('rolls back a batch whose last statement fails', async () => {
      const batch = database.executeBatch([createInsert('first'), createInsert(null)]);

      await expect(batch).rejects.toHaveProperty('message', expect.stringContaining('NOT NULL'));
      expect(await database.query(SELECT_NOTES)).toEqual([]);
    });

    it('executes a query after an earlier batch that is still pending', async () => {
      void database.executeBatch([createInsert('first')]);

      expect(await database.query(SELECT_NOTES)).toEqual([{ text: 'first' }]);
    });

    it('commits a pending batch before it closes', async () => {
      void database.executeBatch([createInsert('first')]);
      await database.close();
      database = await driver.open(getPath(), null);

      expect(await database.query(SELECT_NOTES)).toEqual([{ text: 'first' }]);
    });
  });

  it('writes no plaintext to a keyed file', async () => {
    await createNotesFile(driver, KEY);

    expect(readFileSync(getPath(), 'latin1')).not.toContain('secret');
  });

  it.each([
    ['a wrong key', KEY, OTHER_KEY],
    ['a missing key', KEY, null],
    ['a key for a plaintext file', null, KEY],
  ])('rejects %s on open', async (_case, fileKey, key) => {
    await createNotesFile(driver, fileKey);

    await expect(driver.open(getPath(), key)).rejects.toHaveProperty(
      'message',
      expect.stringContaining('not a database'),
    );
  });
});

describe('native database', () => {
  afterEach(() => {
    buildOptions.hasSqlCipher = true;
  });

  it('writes a keyed file that the Node adapter reads', async () => {
    await createNotesFile(nativeDatabaseDriver, KEY);

    const database = await nodeDatabaseDriver.open(getPath(), KEY);

    expect(await database.query(SELECT_NOTES)).toEqual([{ text: 'secret' }]);
    await database.close();
  });

  it('refuses a build without SQLCipher', async () => {
    buildOptions.hasSqlCipher = false;

    await expect(nativeDatabaseDriver.open(getPath(), KEY)).rejects.toThrow('without SQLCipher');
  });
});
