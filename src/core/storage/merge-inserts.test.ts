import { nodeDatabaseDriver } from '../../../dev/node/database';
import { mergeInserts } from './merge-inserts';
import { createInsertStatement, queryNumber } from './sql';

const createInsert = (id) => createInsertStatement('items', { id, name: `item ${id}` });

describe('mergeInserts', () => {
  it('merges adjacent inserts with the same SQL', () => {
    expect(mergeInserts([createInsert(1), createInsert(2)])).toEqual([
      {
        sql: 'INSERT INTO items (id, name) VALUES (?, ?), (?, ?)',
        parameters: [1, 'item 1', 2, 'item 2'],
      },
    ]);
  });

  it('keeps the conflict clause after the last row', () => {
    const upsert = { sql: 'INSERT INTO items VALUES (?) ON CONFLICT DO NOTHING', parameters: [1] };
    expect(mergeInserts([upsert, upsert])[0].sql).toBe(
      'INSERT INTO items VALUES (?), (?) ON CONFLICT DO NOTHING',
    );
  });

  it('moves no insert past another statement', () => {
    const deletion = { sql: 'DELETE FROM items WHERE id = ?', parameters: [2] };
    const statements = [createInsert(1), deletion, createInsert(2)];
    expect(mergeInserts(statements)).toEqual(statements);
  });

  it.each([
    'UPDATE items SET name = ? WHERE id = ?',
    'INSERT INTO items VALUES (?) ON CONFLICT DO UPDATE SET name = ?',
    'INSERT INTO items VALUES (?, lower(?))',
  ])('does not merge %s', (sql) => {
    const statement = { sql, parameters: [1, 2] };
    expect(mergeInserts([statement, statement])).toEqual([statement, statement]);
  });

  it("stays within SQLite's parameter limit", async () => {
    const database = await nodeDatabaseDriver.open(':memory:', null);
    await database.query('CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT)');
    const inserts = Array.from({ length: 20_000 }, (_value, id) => createInsert(id));
    await database.executeBatch(mergeInserts(inserts));
    expect(await queryNumber(database, 'SELECT count(*) FROM items')).toBe(20_000);
    await database.close();
  });
});
