import { nodeEncoding } from '../../../dev/node/encoding';
import expectations from '../../../test/fixtures/dialects/expected.json';
import { createMemoryFile, readDialectFixture, readMailItems } from '../../../test/mail-files';
import { decodePartText } from '../mime/decode-part';
import { parseMessage } from '../mime/parse-message';
import { completeSteps } from '../steps';
import { suggestMailboxName } from './mailbox-name';
import { readMbox } from './read-mbox';

const dialects = Object.entries(expectations.mbox);

const readDialect = (name) => readMailItems(createMemoryFile(name, readDialectFixture(name)));

async function readMessages(name) {
  return (await readDialect(name)).filter((item) => item.type === 'message');
}

async function readInChunks(bytes, chunkSize) {
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
  const items = [];
  for await (const batch of readMbox({ chunks, startOffset: 0, readRange: null }, nodeEncoding)) {
    items.push(...batch);
  }
  return items;
}

it.each(dialects)('finds the messages and failed parts of %s', async (name, expected) => {
  const items = await readDialect(name);

  const subjects = items.flatMap((item) =>
    item.type === 'message' ? parseMessage(item.rawMessage, nodeEncoding).subject : [],
  );
  expect(subjects).toEqual(expected.subjects);
  expect(items.length - subjects.length).toBe(expected.failedCount);
});

it.each(dialects.filter(([, { bodyLines }]) => bodyLines))(
  'keeps the body lines of %s',
  async (name, { bodyLines }) => {
    const messages = await readMessages(name);

    for (const [index, expectedLines] of Object.entries(bodyLines)) {
      const parsed = parseMessage(messages[index].rawMessage, nodeEncoding);
      const text = completeSteps(decodePartText(parsed, parsed.bodyParts[0], nodeEncoding));
      expect(text.split(/\r?\n/)).toEqual(expect.arrayContaining(expectedLines));
    }
  },
);

it('reads Takeout labels', async () => {
  const messages = await readMessages('takeout.mbox');

  expect(messages.map(({ labels }) => labels)).toEqual(expectations.mbox['takeout.mbox'].labels);
});

it('names an Apple Mail export after its directory', () => {
  const name = 'apple-mail/Receipts.mbox/mbox';

  expect(suggestMailboxName(name)).toBe(expectations.mbox[name].mailboxName);
});

it.each([
  ['eudora.mbx', Date.UTC(1999, 5, 12, 10)],
  ['takeout.mbox', Date.UTC(2023, 2, 14, 8, 30, 1)],
  ['pipermail-2023-March.txt', Date.UTC(2023, 2, 7, 8, 31)],
  ['takeout-without-date.mbox', null],
])('reads the date of the second separator in %s', async (name, expectedDate) => {
  const [, message] = await readMessages(name);

  expect(message.internalDate).toBe(expectedDate);
});

it('gives the same items for every chunk size', async () => {
  const names = dialects.map(([name]) => name).filter((name) => name.endsWith('.mbox'));
  const bytes = new Uint8Array(Buffer.concat(names.map(readDialectFixture)));
  const expectedItems = await readInChunks(bytes, bytes.length);

  for (const chunkSize of [3, 61, 1023, 1024, 1025, 4096]) {
    expect(await readInChunks(bytes, chunkSize)).toEqual(expectedItems);
  }
});
