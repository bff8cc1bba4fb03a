import fc from 'fast-check';
import { addressParser } from 'postal-mime';

import { buildMultipartText, parseText, toUtf8ByteText } from '../../../test/parse-text';
import { MAX_HEADER_BYTES } from '../limits';

describe('header block', () => {
  it.each([
    ['CRLF', 'Subject: a\r\n b\r\n\r\nBody'],
    ['LF', 'Subject: a\n\tb\n\nBody'],
    ['CR', 'Subject: a\r b\r\rBody'],
    ['a byte order mark', '\xef\xbb\xbfSubject: a b\n\nBody'],
    ['an mbox separator', 'From a@example.com Tue Mar  7 08:30:00 2023\nSubject: a b\n\nBody'],
    ['leading blank lines', '\r\n\r\nSubject: a b\n\nBody'],
    ['a space before the colon', 'SUBJECT : a b\n\nBody'],
    ['a fold without indentation', 'Subject: a\nb\nTo: c@example.com\n\nBody'],
    ['no blank line', 'Subject: a b\nBody'],
  ])('is read with %s', (_description, text) => {
    const { subject, leafParts } = parseText(text);

    expect([subject, text.slice(leafParts[0].startOffset)]).toEqual(['a b', 'Body']);
  });

  it('reads an obsolete "From :" field on the first line', () => {
    expect(parseText('From : a@example.com\n\n').from.address).toBe('a@example.com');
  });

  it('throws past MAX_HEADER_BYTES', () => {
    const text = `X-Long: ${'a'.repeat(MAX_HEADER_BYTES)}\n\nBody`;

    expect(() => parseText(text)).toThrow(expect.objectContaining({ code: 'headersTooLarge' }));
  });
});

describe('subject', () => {
  it.each([
    ['=?iso-8859-1?Q?Caf=E9_au?= =?utf-8?B?IGxhaXQ=?=', 'Café au lait'],
    ['=?utf-8?Q?Caf=C3?=\n =?utf-8?Q?=A9?=', 'Café'],
    ['=?utf-8?B?Q2Fmww==?= =?UTF-8?B?qQ==?=', 'Café'],
    ['=?utf-8?B?Q2Fmww==?= =?utf-8?Q?=A9?=', 'Café'],
    ['=?ISO-2022-JP?B?GyRCRnwbKEI=?= =?ISO-2022-JP?B?GyRCS1wbKEI=?=', '日本'],
    ['=?koi8-r?B?5MHMwQ==?=', 'Дала'],
    ['=?unicode-1-1-utf-7?Q?+AOk-t?= =?UTF-7?Q?+AOk-?=', 'été'],
    ['=?utf-8?Q?a=0D=0Ab?=', 'a b'],
    ['=?utf-8?Q?Ready?_Caf=C3=A9??= =?utf-8?Q?_Yes?=', 'Ready? Café? Yes'],
    ['=?iso-8859-1?Q?Caf\xe9?=', 'Café'],
    [toUtf8ByteText('=?utf-8?Q?Voilà?='), 'Voilà'],
    [toUtf8ByteText('Voilà'), 'Voilà'],
  ])('decodes %j', (value, expected) => {
    expect(parseText(`Subject: ${value}\n\n`).subject).toBe(expected);
  });

  it("decodes raw bytes with the body's charset", () => {
    const text = 'Subject: Caf\xe9\nContent-Type: text/plain; charset=iso-8859-1\n\n';

    expect(parseText(text).subject).toBe('Café');
  });

  it("decodes raw bytes with the charset of a multipart's text", () => {
    const body = buildMultipartText('mixed', ['Content-Type: text/plain; charset=koi8-r\n\nx']);

    expect(parseText(`Subject: \xe4\xc1\n${body}`).subject).toBe('Да');
  });

  it.each(['us-ascii', 'ISO-8859-1'])('decodes raw bytes as UTF-8 beside a %s part', (charset) => {
    const body = buildMultipartText('mixed', [`Content-Type: text/plain; charset=${charset}\n\nx`]);

    expect(parseText(`Subject: ${toUtf8ByteText('Да')}\n${body}`).subject).toBe('Да');
  });

  it.each([
    ['escape sequences as ISO-2022-JP', '\x1b$BF|K\\\x1b(B'],
    ['8-bit bytes as UTF-8', toUtf8ByteText('日本')],
  ])('decodes %s beside an ISO-2022-JP body', (_description, value) => {
    const text = `Subject: ${value}\nContent-Type: text/plain; charset=iso-2022-jp\n\n`;

    expect(parseText(text).subject).toBe('日本');
  });

  it('decodes raw bytes with charsetOverride', () => {
    expect(parseText('Subject: \xe4\xc1\n\n', 'koi8-r').subject).toBe('Да');
  });
});

describe('addresses', () => {
  it.each([
    ['"Lind, Nora" <nora@example.com>', 'Lind, Nora'],
    ['nora@example.com (Nora)', 'Nora'],
    ['(Nora) <nora@example.com>', 'Nora'],
    ['Oak Shop: Nora <nora@example.com>', 'Oak Shop: Nora'],
    ['Nora (Oak Shop) <nora@example.com>', 'Nora (Oak Shop)'],
    ['=?utf-8?Q?Lind,_N=C3=B3ra?= <nora@example.com>', 'Lind, Nóra'],
    ['nora at example.com (Nora Lind)', 'Nora Lind'],
    ['=?utf-8?Q?Lind=2C_N=C3=B3ra?= <nora@example.com>', 'Lind, Nóra'],
    ['=?utf-8?B?TsM=?= =?utf-8?B?s3Jh?= <nora@example.com>', 'Nóra'],
  ])('parses %j', (value, name) => {
    expect(parseText(`From: ${value}\n\n`).from).toEqual({ name, address: 'nora@example.com' });
  });

  it.each([
    ['MAILER-DAEMON', 'MAILER-DAEMON', 'MAILER-DAEMON'],
    ['root (Cron Daemon)', 'Cron Daemon', 'root'],
    ['Mail Delivery <MAILER-DAEMON>', 'Mail Delivery', 'MAILER-DAEMON'],
    ['Nora@Work <nora@example.com>', 'Nora@Work', 'nora@example.com'],
    ['<nora@example.com> =?utf-8?Q?N=C3=B3ra?=', 'Nóra', 'nora@example.com'],
    ['"Nora <nora@example.com>', 'Nora', 'nora@example.com'],
    ['a@example.com b@example.com', 'a@example.com b@example.com', 'a@example.com'],
    ['"Lind, Nora" </O=OAK/OU=FIRST GROUP/CN=NORA>', 'Lind, Nora', '/O=OAK/OU=FIRST GROUP/CN=NORA'],
    ['=?utf-8?Q?Nora_=3Cnora=40example.com=3E?=', 'Nora <nora@example.com>', ''],
    ['Nora Lind', 'Nora Lind', ''],
  ])('parses the irregular mailbox %j', (value, name, address) => {
    expect(parseText(`From: ${value}\n\n`).from).toEqual({ name, address });
  });

  it('reads a plain mailbox as addressParser does', () => {
    const word = fc.string({ unit: fc.constantFrom(..."aaaZ0_.'+- "), minLength: 1, maxLength: 5 });

    fc.assert(
      fc.property(word, word, word, (name, localPart, domain) => {
        const address = `a${localPart}@${domain}a`;
        for (const value of [address, `${name} <${address}>`, `"${name}" <${address}>`]) {
          const expected = addressParser(value, { flatten: true });
          fc.pre(expected[0].address !== '');
          expect(parseText(`To: ${value}\n\n`).to).toEqual(expected);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('keeps the address of an irregular mailbox in a list', () => {
    expect(parseText('To: Nora@Work <nora@example.com>, bo@example.com\n\n').to).toEqual([
      { name: 'Nora@Work', address: 'nora@example.com' },
      { name: '', address: 'bo@example.com' },
    ]);
  });

  it('lists group members and repeated fields', () => {
    const { to } = parseText('To: Team: a@example.com, b@example.com;\nTo: c@example.com\n\n');

    expect(to.map(({ address }) => address[0])).toEqual(['a', 'b', 'c']);
  });
});

describe('messageId', () => {
  it.each([
    ['<a@example.com>', 'a@example.com'],
    ['(comment) <a@\n example.com> (added by relay)', 'a@example.com'],
    ['a@example.com', 'a@example.com'],
    ['<a(1)@example.com>', 'a(1)@example.com'],
    ['<>', null],
  ])('normalizes %j', (value, expected) => {
    expect(parseText(`Message-ID: ${value}\n\n`).messageId).toBe(expected);
  });
});

describe('date', () => {
  it('is the newest Received date if the Date header is unreadable', () => {
    const text =
      'Received: by b; 2 Jan 2020 00:00 +0000\nReceived: by a; 1 Jan 2020 00:00 +0000\nDate: soon\n\n';

    expect(parseText(text).date).toBe(Date.UTC(2020, 0, 2));
  });

  it.each([
    ['an encoded word', '=?utf-8?Q?Tue=2C_7_Feb_2023_08=3A30_+0100?='],
    ['a weekday that is spelled like a month', 'Mar, 7 Feb 2023 08:30 +0100'],
  ])('is read with %s', (_description, value) => {
    expect(parseText(`Date: ${value}\n\n`).date).toBe(Date.UTC(2023, 1, 7, 7, 30));
  });

  it('is null without either header', () => {
    expect(parseText('Subject: a\n\n').date).toBeNull();
  });
});

describe('filename', () => {
  it.each([
    ['filename="a; \\"b\\".pdf"', 'a; "b".pdf'],
    ['filename=a b.pdf', 'a b.pdf'],
    ['filename=a.pdf size=12', 'a.pdf'],
    ['filename=a.pdf (a comment)', 'a.pdf'],
    ['filename=a (1).pdf', 'a (1).pdf'],
    ['filename="a\\(1\\).pdf"', 'a(1).pdf'],
    ['filename="C:\\docs\\a.pdf"', 'C:\\docs\\a.pdf'],
    ['FILENAME = "a.pdf', 'a.pdf'],
    ["filename*=iso-8859-1'fr'caf%E9.pdf", 'café.pdf'],
    ['filename="cafe.pdf"; filename*=utf-8\'\'caf%C3%A9.pdf', 'café.pdf'],
    ['filename*1*=%A9; filename*2="%20.pdf";\n filename*0*=utf-8\'\'caf%C3', 'café%20.pdf'],
    ['filename*0="=?utf-8?Q?caf=C3"; filename*1="=A9.pdf?="', 'café.pdf'],
    ['filename="=?utf-8?B?Y2Fmw6kucGRm?="', 'café.pdf'],
    [`filename="${toUtf8ByteText('café.pdf')}"`, 'café.pdf'],
    ['filename=""', 'type.pdf'],
  ])('decodes %j', (parameters, expected) => {
    const text = `Content-Type: application/pdf; name=type.pdf\nContent-Disposition: attachment; ${parameters}\n\nx`;

    expect(parseText(text).attachments[0].filename).toBe(expected);
  });
});
