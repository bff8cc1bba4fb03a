import { confinePath, confineStatement } from './confinement';

const ROOT = '/preview/phone';

describe('confinePath', () => {
  it('accepts a path below the root directory', () => {
    expect(confinePath(ROOT, `${ROOT}/data/a.db`)).toBe(`${ROOT}/data/a.db`);
  });

  it.each([`${ROOT}/../keychain`, `${ROOT}-other/a.db`, ROOT, 'a.db', `file:${ROOT}/a.db`])(
    'rejects %s',
    (path) => {
      expect(() => confinePath(ROOT, path)).toThrow('outside rootDirectory');
    },
  );
});

describe('confineStatement', () => {
  it.each([
    { sql: 'SELECT * FROM attachments' },
    { sql: 'VACUUM' },
    { sql: `ATTACH '${ROOT}/a.db' AS source KEY ''` },
    { sql: "ATTACH DATABASE ? AS source KEY ''", parameters: [`${ROOT}/a.db`] },
  ])('accepts $sql', (statement) => {
    expect(confineStatement(ROOT, statement)).toBe(statement);
  });

  it.each([
    { sql: "ATTACH '/other/a.db' AS source" },
    { sql: 'ATTACH ? AS source', parameters: ['/other/a.db'] },
    { sql: "VACUUM INTO '/other/a.db'" },
    { sql: `ATTACH '${ROOT}/a' || '/../../a.db' AS source` },
    { sql: "/* comment */ ATTACH '/other/a.db' AS source" },
  ])('rejects $sql', (statement) => {
    expect(() => confineStatement(ROOT, statement)).toThrow(/path/i);
  });
});
