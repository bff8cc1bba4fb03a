import { createVaultPorts, PASSWORD } from '../../../test/test-session';
import { unwrapKey, wrapKey } from './key-wrapping';

const KEY = new Uint8Array(32).fill(7);

it.each([
  ['a combining accent', 'caf\u00e9 au lait', 'cafe\u0301 au lait'],
  ['full-width characters', 'password12', 'ｐａｓｓｗｏｒｄ１２'],
  ['typographic quotation marks', 'it\'s "mine"', 'it’s “mine”'],
  ['a no-break space', 'correct horse', 'correct\u00a0horse'],
])('accepts the same password typed with %s', async (_variant, password, typedPassword) => {
  const ports = createVaultPorts();

  expect(await unwrapKey(ports, await wrapKey(ports, KEY, password), typedPassword)).toEqual(KEY);
});

it.each(['Correct horse', 'correct horse ', ''])('rejects the password %j', async (password) => {
  const ports = createVaultPorts();
  const wrappedKey = await wrapKey(ports, KEY, PASSWORD);

  await expect(unwrapKey(ports, wrappedKey, password)).rejects.toMatchObject({
    code: 'incorrectPassword',
  });
});

it.each(['1234567', '🔑🔑🔑🔑'])(
  'refuses the short password %s without quoting it',
  async (password) => {
    await expect(wrapKey(createVaultPorts(), KEY, password)).rejects.toThrow(
      /^password is shorter than 8 characters$/,
    );
  },
);

it('uses a new salt each time', async () => {
  const ports = createVaultPorts();

  const [first, second] = [
    await wrapKey(ports, KEY, PASSWORD),
    await wrapKey(ports, KEY, PASSWORD),
  ];

  expect(first.salt).not.toBe(second.salt);
});
