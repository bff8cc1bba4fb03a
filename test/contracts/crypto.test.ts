import { nodeCrypto } from '../../dev/node/crypto';
import { browserCrypto } from '../../dev/preview/browser/local-ports';
import { nativeCrypto } from '../../src/native/ports/crypto';

jest.mock('react-native-quick-crypto', () => jest.requireActual('./fakes/quick-crypto'));

const fromHex = (hex) => new Uint8Array(Buffer.from(hex, 'hex'));
const fromText = (text) => new Uint8Array(Buffer.from(text));

// Test case 14 of the GCM specification.
const GCM_PARAMETERS = {
  key: new Uint8Array(32),
  nonce: new Uint8Array(12),
  associatedData: new Uint8Array(),
};
const GCM_PLAINTEXT = new Uint8Array(16);
const GCM_CIPHERTEXT = fromHex('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');

describe.each([
  ['Node', nodeCrypto],
  ['native', nativeCrypto],
  ['browser', browserCrypto],
])('%s crypto', (_name, crypto) => {
  it('returns different random bytes on each call', () => {
    const bytes = crypto.getRandomBytes(16);

    expect(bytes).toHaveLength(16);
    expect(bytes).not.toEqual(crypto.getRandomBytes(16));
  });

  it('hashes only the bytes of a subarray', () => {
    expect(crypto.hashSha256(fromText('_abc_').subarray(1, 4))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('matches the HMAC-SHA256 vector of RFC 4231', () => {
    expect(
      crypto.computeHmacSha256(fromText('Jefe'), fromText('what do ya want for nothing?')),
    ).toStrictEqual(fromHex('5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843'));
  });

  it('matches the PBKDF2-SHA256 vector of RFC 7914', async () => {
    expect(await crypto.derivePbkdf2Key(fromText('passwd'), fromText('salt'), 1)).toStrictEqual(
      fromHex('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc'),
    );
  });

  it('appends the tag to the AES-GCM ciphertext', () => {
    expect(crypto.encryptAesGcm(GCM_PLAINTEXT, GCM_PARAMETERS)).toStrictEqual(GCM_CIPHERTEXT);
  });

  it('decrypts AES-GCM to a plain Uint8Array', () => {
    expect(crypto.decryptAesGcm(GCM_CIPHERTEXT, GCM_PARAMETERS)).toStrictEqual(GCM_PLAINTEXT);
  });

  it('rejects altered ciphertext', () => {
    const ciphertext = GCM_CIPHERTEXT.slice();
    ciphertext[0] ^= 1;

    expect(() => crypto.decryptAesGcm(ciphertext, GCM_PARAMETERS)).toThrow();
  });

  it('rejects different associated data', () => {
    const parameters = { ...GCM_PARAMETERS, associatedData: fromText('other') };

    expect(() => crypto.decryptAesGcm(GCM_CIPHERTEXT, parameters)).toThrow();
  });

  it('rejects a truncated tag', () => {
    const tag = crypto.encryptAesGcm(new Uint8Array(), GCM_PARAMETERS);

    expect(() => crypto.decryptAesGcm(tag.subarray(0, 12), GCM_PARAMETERS)).toThrow();
  });
});
