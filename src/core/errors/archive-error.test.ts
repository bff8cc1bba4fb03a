import { readdirSync } from 'node:fs';

it('defines each error code once, so that no text replaces another', () => {
  const codes = readdirSync(__dirname)
    .filter((name) => name.endsWith('-errors.ts'))
    .flatMap((name) => Object.values(jest.requireActual(`./${name}`)))
    .flatMap((texts) => Object.keys(texts));

  expect(codes).toContain('unexpected');
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
