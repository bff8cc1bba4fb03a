import { toBytes, toText } from '../../../test/byte-text';
import {
  buildMbox,
  createMemoryFile,
  readDialectFixture,
  readMailItems,
  SEPARATOR,
} from '../../../test/mail-files';
import { MAX_MESSAGE_BYTES } from '../limits';

const MEGABYTE = 1024 * 1024;
const FIRST = 'Subject: First\nTo: owen@example.com\n\nHello.\n';
const SECOND = 'Subject: Second\nTo: owen@example.com\n\nGoodbye.\n';

const readItems = (content, name = 'mail.mbox') => readMailItems(createMemoryFile(name, content));

/** Returns each message's text, and each failure's code. */
const describeItems = (items) => items.map((item) => item.errorCode ?? toText(item.rawMessage));

const readTexts = async (content, name?) => describeItems(await readItems(content, name));

/** A file of `prefix`, then `fillLength` spaces, then `suffix`, that is never whole in memory. */
function createPaddedFile(name, prefix, fillLength, suffix) {
  const suffixOffset = prefix.length + fillLength;
  const readRange = jest.fn(async (offset, length) => {
    const bytes = new Uint8Array(length).fill(0x20);
    bytes.set(toBytes(prefix.slice(offset, offset + length)));
    const suffixIndex = Math.max(0, suffixOffset - offset);
    if (suffixIndex < length) {
      const text = suffix.slice(Math.max(0, offset - suffixOffset), offset + length - suffixOffset);
      bytes.set(toBytes(text), suffixIndex);
    }
    return bytes;
  });
  return { name, sizeBytes: suffixOffset + suffix.length, readRange };
}

describe('separators', () => {
  it.each([
    'From "Mara Quill"@example.com Tue Mar 14 08:30 2023',
    'From mara@example.com Tue Mar 14 08:30:00 PST 2023',
    'From mara@example.com Tue Mar 14 08:30:00 2023 +0100',
    'From mara@example.com Tue, 14 Mar 2023 08:30:00 +0100',
    'From - Tue Mar 14 2023 08:30:00 GMT+0100 (Central European Time)',
    'From - Di Mrz 14 08:30:00 2023',
    'From  Tue Mar 14 08:30:00 2023',
    'From MAILER-DAEMON',
    '\xef\xbb\xbfFrom mara@example.com Tue Mar 14 08:30:00 2023',
  ])('splits at %s', async (separator) => {
    expect(await readTexts(`${SEPARATOR}${FIRST}\n${separator}\n${SECOND}\n`)).toEqual([
      FIRST,
      SECOND,
    ]);
  });

  it.each([
    'From nobody',
    'From Mara Quill <mara@example.com>',
    'From mara@example.com 2023-03-14T08:30:00Z',
    'From mara@example.com\tTue Mar 14 08:30:00 2023',
  ])('splits at %j before a header with a transport field', async (separator) => {
    const messages = [FIRST, SECOND].map((text, index) => `Message-ID: <${index}@a>\n${text}`);
    const content = messages.map((message) => `${separator}\n${message}\n`).join('');

    expect(await readTexts(content)).toEqual(messages);
  });

  it.each([
    'From now until Tue Mar 14 08:30 2023\nwe are closed.\n',
    'From the log:\nReceived: by mail.example.com\nSubject: Quoted\n',
    'From Ines\nTo: owen@example.com\nSubject: Quoted\n',
    'From the last message:\nFrom: ines@example.com\nSubject: Quoted\n',
    'From ines@example.com\nNote: she replied\nand agreed.\n',
    `It began with the line\n${SEPARATOR}and went on.\n`,
  ])('keeps the body text %j in its message', async (text) => {
    expect(await readTexts(buildMbox([`${FIRST}\n${text}`]))).toEqual([`${FIRST}\n${text}`]);
  });

  it.each(['message/rfc822', 'text/x-patch'])(
    'keeps an attached %s that starts with a separator',
    async (type) => {
      const attachment = `--b\nContent-Type: ${type};\n name=a\n\n${SEPARATOR}${SECOND}--b--\n`;
      const message = `Content-Type: multipart/mixed; boundary=b\n\n${attachment}`;

      expect(await readTexts(buildMbox([message, FIRST]))).toEqual([message, FIRST]);
    },
  );

  it('splits after a message that ends with an empty attached message', async () => {
    const message = `${FIRST}--b\nContent-Type: message/rfc822\n\n`;

    expect(await readTexts(buildMbox([message, SECOND]))).toEqual([message, SECOND]);
  });

  it('reads a first message that has no separator', async () => {
    expect(await readTexts(`${FIRST}\n${buildMbox([SECOND])}`)).toEqual([FIRST, SECOND]);
  });

  it('reads a file whose lines end with CR alone', async () => {
    const content = buildMbox([FIRST, SECOND]).replaceAll('\n', '\r');

    expect(await readTexts(content)).toEqual([FIRST, SECOND]);
  });

  it('drops the second separator of a Thunderbird add-on', async () => {
    const content = buildMbox([`>From - Tue Mar 14 2023 08:30:00\n${FIRST}`]);

    expect(await readTexts(content)).toEqual([FIRST]);
  });
});

describe('failed parts', () => {
  it('gives the position of a part without headers', async () => {
    const prefix = `\xef\xbb\xbf${buildMbox([FIRST])}`;

    const [, failure] = await readItems(prefix + buildMbox(['No headers here.\n', SECOND]));

    expect(failure).toEqual({
      type: 'failure',
      errorCode: 'malformedPart',
      position: `Message 2, at byte ${prefix.length}`,
    });
  });

  it('reports text before the first separator', async () => {
    const content = `the end of a message\n\n${buildMbox([FIRST])}`;

    expect(await readTexts(content, 'part-2')).toEqual(['malformedPart', FIRST]);
  });

  it('fails rather than ending early when the file is shorter than its size', async () => {
    const file = { ...createMemoryFile('mail.mbox', buildMbox([FIRST])), sizeBytes: 9999 };

    await expect(readMailItems(file)).rejects.toMatchObject({ code: 'importFileUnreadable' });
  });
});

describe('Content-Length', () => {
  it('unescapes a body that grew after its length was written', async () => {
    const header = 'Subject: First\nContent-Length: 10\n\n';

    expect(await readTexts(buildMbox([`${header}>From here\n`]))).toEqual([`${header}From here\n`]);
  });

  it('is ignored after many wrong values, so that none hides a message by chance', async () => {
    const createMessage = (length) => `Subject: First\nContent-Length: ${length}\n\nHello.\n`;
    const coveringLength = `Hello.\n\n${SEPARATOR}${SECOND}`.length;
    const messages = [...Array(10).fill(createMessage(20)), createMessage(coveringLength), SECOND];

    expect(await readTexts(buildMbox(messages))).toEqual(messages);
  });
});

describe('large messages', () => {
  const prefix = SEPARATOR + FIRST;
  const suffix = `\n\n${buildMbox([SECOND])}`;

  it('reads a message that is longer than the buffer', async () => {
    const items = await readMailItems(createPaddedFile('mail.mbox', prefix, 9 * MEGABYTE, suffix));

    const lengths = items.map((item) => item.rawMessage.length);
    expect(lengths).toEqual([FIRST.length + 9 * MEGABYTE + 1, SECOND.length]);
  });

  it('fails a message over the limit without loading it, and reads the next', async () => {
    const file = createPaddedFile('mail.mbox', prefix, MAX_MESSAGE_BYTES + 2 * MEGABYTE, suffix);

    expect(describeItems(await readMailItems(file))).toEqual(['messageTooLarge', SECOND]);
    expect(file.readRange.mock.calls.filter(([, length]) => length > MEGABYTE)).toEqual([]);
  });

  it('fails an .eml over the limit after reading only its start', async () => {
    const file = createPaddedFile('mail.eml', FIRST, MAX_MESSAGE_BYTES, '');

    expect(describeItems(await readMailItems(file))).toEqual(['messageTooLarge']);
    expect(file.readRange.mock.calls.filter(([offset]) => offset > 0)).toEqual([]);
  });
});

describe('flags', () => {
  it.each([
    ['Status: O', []],
    ['Status: RO\nX-Status: AF', ['\\Seen', '\\Answered', '\\Flagged']],
    ['X-Mozilla-Status: 0005', ['\\Seen', '\\Flagged']],
    ['X-Mozilla-Status: 0000\nStatus: RO', []],
    ['X-Gmail-Labels: Sent', ['\\Seen']],
    ['X-Gmail-Labels: Inbox,Unread,Starred\nStatus: RO', ['\\Flagged']],
    ['X-Gmail-Labels: Non lus,Favoris', ['\\Flagged']],
    ['X-Gmail-Labels: Drafts\nX-Mozilla-Status: 0008', ['\\Seen', '\\Draft']],
  ])('reads %j', async (fields, expectedFlags) => {
    const [message] = await readItems(buildMbox([`${fields}\n${FIRST}`]));

    expect(message.flags).toEqual(expectedFlags);
  });

  it('ignores a status line in the body', async () => {
    const [message] = await readItems(buildMbox([`${FIRST}Status: Ready\n`]));

    expect(message.flags).toEqual([]);
  });
});

describe('.eml', () => {
  it('returns the bytes of the file', async () => {
    const bytes = readDialectFixture('single.eml');

    expect(await readTexts(bytes, 'single.eml')).toEqual([toText(bytes)]);
  });

  it.each([
    ['no common field', 'X-Note: draft\n\nHello.\n'],
    ['its first common field past 64 KB', `X-Note: ${'a'.repeat(70_000)}\n${FIRST}`],
  ])('reads a message with %s', async (_description, message) => {
    expect(await readTexts(message, 'note.eml')).toEqual([message]);
  });

  it('does not split at a separator in the body', async () => {
    const message = `${FIRST}\n${buildMbox([SECOND])}`;

    expect(await readTexts(message, 'patch.eml')).toEqual([message]);
  });
});
