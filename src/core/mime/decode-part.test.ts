import fc from 'fast-check';

import { nodeEncoding } from '../../../dev/node/encoding';
import { parseText } from '../../../test/parse-text';
import { completeSteps } from '../steps';
import { CHARSET_CHOICES } from './charset-choices';
import { decodePartBytes, decodePartText, estimateDecodedSize } from './decode-part';

/** Throws on any input for which the Encoding port guarantees nothing. */
const strictEncoding = {
  ...nodeEncoding,
  decodeBase64: (text) => nodeEncoding.encodeLatin1(atob(text)),
};

function decodeContent(transferEncoding, content, encoding = nodeEncoding) {
  const message = parseText(`Content-Transfer-Encoding: ${transferEncoding}\n\n${content}`);
  return encoding.decodeLatin1(decodePartBytes(message, message.leafParts[0], encoding));
}

function decodeText(contentType, content, charsetOverride = undefined) {
  const message = parseText(`Content-Type: ${contentType}\n\n${content}`, charsetOverride);
  return completeSteps(decodePartText(message, message.leafParts[0], nodeEncoding));
}

const byteText = fc.uint8Array({ maxLength: 300, size: 'max' }).map(nodeEncoding.decodeLatin1);

describe.each([
  ['lenient', nodeEncoding],
  ['strict', strictEncoding],
])('base64 on a %s port', (_name, encoding) => {
  it.each([
    ['no padding', 'YWJjZA', 'abcd'],
    ['excess padding', 'YWJjZA====', 'abcd'],
    ['concatenated sequences', 'YQ==\r\nYg==YWJj', 'ababc'],
    ['foreign characters', 'YW!Jj\r\nZ-GVm', 'abcdef'],
    ['spaces', ' YWJj \r\n ZGVm', 'abcdef'],
    ['one digit left over', 'YWJjZ', 'abc'],
    ['a footer after padding', 'YQ==\nSent by the list', 'a'],
    ['a footer after a rule', 'YWJj\n____\nUnsubscribe', 'abc'],
  ])('decodes content with %s', (_description, content, expected) => {
    expect(decodeContent('Base64', content, encoding)).toBe(expected);
  });

  it('reverses the encoding of any bytes', () => {
    fc.assert(
      fc.property(byteText, (text) => {
        const content = btoa(text).replace(/.{75}/g, '$&\r\n');
        expect(decodeContent('base64', content, encoding)).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('quoted-printable', () => {
  it.each([
    ['a=\r\nb=\nc= \t\r\nd=', 'abcd'],
    ['=e9=E9', '\xe9\xe9'],
    ['=3D41', '=41'],
    ['===\nabout', '==about'],
    ['a=b = c=4', 'a=b = c=4'],
  ])('decodes %j', (content, expected) => {
    expect(decodeContent('"Quoted Printable";', content)).toBe(expected);
  });

  it('reverses the encoding of any bytes', () => {
    const escapeByte = (byte) => `=${byte.charCodeAt(0).toString(16).padStart(2, '0')}=\r\n`;

    fc.assert(
      fc.property(byteText, (text) => {
        expect(decodeContent('quoted-printable', text.replace(/[^!-<>-~]/g, escapeByte))).toBe(
          text,
        );
      }),
      { seed: 1 },
    );
  });

  it('leaves the raw message unchanged', () => {
    const text = 'Content-Transfer-Encoding: quoted-printable\n\n=41=42';
    const message = parseText(text);

    decodePartBytes(message, message.leafParts[0], nodeEncoding);

    expect(nodeEncoding.decodeLatin1(message.rawMessage)).toBe(text);
  });
});

it('decodes uuencode', () => {
  expect(decodeContent('x-uuencode', 'begin 644 a\r\n$0V%T<P``\r\n`\r\nend\r\n')).toBe('Cats');
});

it('estimates the size of base64 content within 2%', () => {
  const content = btoa('x'.repeat(10_000)).replace(/.{76}/g, '$&\r\n');
  const [part] = parseText(`Content-Transfer-Encoding: base64\n\n${content}`).leafParts;

  expect(Math.abs(estimateDecodedSize(part) - 10_000)).toBeLessThan(200);
});

describe('decodePartText', () => {
  it.each([
    ['text/plain', 'caf\xc3\xa9', 'café'],
    ['text/plain; charset=unknown-8bit', 'caf\xc3\xa9', 'café'],
    ['text/plain; charset=iso-8859-1', '\x93caf\xe9\x94', '“café”'],
    ["text/plain; charset='KOI8-R' (Cyrillic)", '\xe4\xc1', 'Да'],
    ['text/plain; charset=cp932', '\x93\xfa', '日'],
    ['text/plain; charset=ks_c_5601-1987', '\xc7\xd1', '한'],
    ['text/plain; charset=MS949', '\xc7\xd1', '한'],
    ['text/plain; charset=cp949', '\xc7\xd1', '한'],
    ['text/plain; charset=EUC_KR', '\xc7\xd1', '한'],
    ['text/plain; charset=x-windows-874', '\xa1', 'ก'],
    ['text/plain; charset=win-1251', '\xc4\xe0', 'Да'],
    ['text/plain; charset=8859_1', 'caf\xe9', 'café'],
    ['text/plain; charset=latin-1', 'caf\xe9', 'café'],
    ['text/plain; charset=ISO8859_15', '\xa4', '€'],
    ['text/plain; charset=gb2312', '\xd6\xd0', '中'],
    ['text/plain; charset=iso-2022-jp', '\x1b$BF|\x1b(B', '日'],
    ['text/plain; charset=utf-16', '\xfe\xff\0a', 'a'],
    ['text/plain; charset=unicode-1-1-utf-7', '1 +- +AOk- +A+A-', '1 + é Ϡ'],
    ['text/html', '<meta charset="koi8-r">\xe4\xc1', '<meta charset="koi8-r">Да'],
    ['text/html; charset=default', '<meta charset=latin1>\xe9', '<meta charset=latin1>é'],
    ['text/html; charset=latin1', '<meta charset=utf-8>\xe9', '<meta charset=utf-8>é'],
  ])('decodes %s', (contentType, content, text) => {
    expect(decodeText(contentType, content)).toBe(text);
  });

  it('replaces bytes that are invalid in the charset', () => {
    expect(decodeText('text/plain', 'caf\xe9')).toBe('caf\ufffd');
  });

  it('prefers charsetOverride to the declared charset', () => {
    expect(decodeText('text/plain; charset=utf-8', '\xe4\xc1', 'koi8-r')).toBe('Да');
  });

  it('has a decoder for every choice that the user is offered', () => {
    const charsets = CHARSET_CHOICES.map(({ charset }) => charset);

    expect(charsets.map((charset) => new TextDecoder(charset).encoding)).toEqual(charsets);
  });

  it.each([
    ['', 'one \r\ntwo\r\nthree', 'one two\nthree'],
    ['; delsp=yes', 'on \r\ne', 'one'],
    ['', '> one \n> two \n>> three\n From here', '> one two \n>> three\nFrom here'],
    ['', 'Bye \n-- \nNora', 'Bye \n-- \nNora'],
  ])('unwraps format=flowed%s text %j', (parameters, content, expected) => {
    expect(decodeText(`text/plain; format=Flowed${parameters}`, content)).toBe(expected);
  });
});
