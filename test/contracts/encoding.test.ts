import { nodeEncoding } from '../../dev/node/encoding';
import { browserEncoding } from '../../dev/preview/browser/local-ports';
import { nativeEncoding } from '../../src/native/ports/encoding';

jest.mock('react-native-quick-crypto', () => jest.requireActual('./fakes/quick-crypto'));

const ALL_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const ALL_CHARACTERS = String.fromCharCode(...ALL_BYTES);

describe.each([
  ['Node', nodeEncoding],
  ['native', nativeEncoding],
  ['browser', browserEncoding],
])('%s encoding', (_name, encoding) => {
  it('decodes each byte to the character with its code', () => {
    expect(encoding.decodeLatin1(ALL_BYTES)).toBe(ALL_CHARACTERS);
  });

  it('encodes each character to the byte with its code', () => {
    expect(encoding.encodeLatin1(ALL_CHARACTERS)).toStrictEqual(ALL_BYTES);
  });

  it('converts only the bytes of a subarray', () => {
    expect(encoding.decodeLatin1(ALL_BYTES.subarray(97, 100))).toBe('abc');
    expect(encoding.encodeBase64(ALL_BYTES.subarray(97, 99))).toBe('YWI=');
  });

  it('converts an empty subarray to empty text', () => {
    expect(encoding.decodeLatin1(ALL_BYTES.subarray(0, 0))).toBe('');
  });

  it.each(['YWJjZA==', 'YWJjZA', 'YWJj\r\n ZA==\r\n'])('decodes the base64 text %j', (text) => {
    expect(encoding.decodeBase64(text)).toStrictEqual(Uint8Array.of(97, 98, 99, 100));
  });

  it('encodes a surrogate pair as one UTF-8 sequence', () => {
    expect(encoding.encodeUtf8('😀')).toStrictEqual(Uint8Array.of(0xf0, 0x9f, 0x98, 0x80));
  });
});
