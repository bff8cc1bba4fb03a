import { createMemorySecrets } from '../../dev/node/secrets';
import { nativeSecrets } from '../../src/native/ports/secrets';
import { items, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from './fakes/secure-store';

jest.mock('expo-secure-store', () => jest.requireActual('./fakes/secure-store'));

describe.each([
  ['Node', createMemorySecrets()],
  ['native', nativeSecrets],
])('%s secrets', (_name, secrets) => {
  it('returns the last value that was set', async () => {
    await secrets.setSecret('account.1', 'old');
    await secrets.setSecret('account.1', 'new');

    expect(await secrets.getSecret('account.1')).toBe('new');
  });

  it('returns null for a deleted secret', async () => {
    await secrets.setSecret('account.2', 'password');
    await secrets.deleteSecret('account.2');

    expect(await secrets.getSecret('account.2')).toBeNull();
  });

  it('accepts deleting a missing secret', async () => {
    await expect(secrets.deleteSecret('missing')).resolves.toBeUndefined();
  });

  it('rejects a key that the keychain does not accept', async () => {
    await expect(secrets.setSecret('account:3', 'password')).rejects.toThrow('key');
  });
});

it('binds a native secret to this device', async () => {
  await nativeSecrets.setSecret('account.4', 'password');

  expect(items.get('account.4').options.keychainAccessible).toBe(WHEN_UNLOCKED_THIS_DEVICE_ONLY);
});
