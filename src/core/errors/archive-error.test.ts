import { readdirSync } from 'node:fs';

import { MAX_HEADER_BYTES, MAX_MESSAGE_BYTES, MESSAGE_LIMIT, MIN_FREE_BYTES } from '../limits';
import { getErrorText } from './archive-error';

it('defines each error code once, so that no text replaces another', () => {
  const codes = readdirSync(__dirname)
    .filter((name) => name.endsWith('-errors.ts'))
    .flatMap((name) => Object.values(jest.requireActual(`./${name}`)))
    .flatMap((texts) => Object.keys(texts));

  expect(codes).toContain('unexpected');
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

const formatMegabytes = (byteCount) => `${byteCount / 1024 / 1024} MB`;

it.each([
  ['limitReached', `${MESSAGE_LIMIT.toLocaleString('en-US')} messages`],
  ['storageLow', formatMegabytes(MIN_FREE_BYTES)],
  ['messageTooLarge', formatMegabytes(MAX_MESSAGE_BYTES)],
  ['headersTooLarge', formatMegabytes(MAX_HEADER_BYTES)],
])('states in the text of %s the limit that is enforced', (code, limitText) => {
  const { title, explanation } = getErrorText(code);

  expect(`${title} ${explanation}`).toContain(` ${limitText}`);
});
