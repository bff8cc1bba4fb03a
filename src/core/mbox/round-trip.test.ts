import fc from 'fast-check';

import { nodeEncoding } from '../../../dev/node/encoding';
import { toBytes, toText } from '../../../test/byte-text';
import { SEPARATOR } from '../../../test/mail-files';
import { concatenateBytes } from '../bytes';
import { formatMboxEntry } from './format-mbox-entry';
import { readMbox } from './read-mbox';

const TIME = Date.UTC(2023, 2, 7, 8, 30);

const bodyLine = fc.oneof(
  fc.constantFrom('', '\r', 'From ', 'From here', '>From there', '>>From afar', '> From', '>'),
  fc.constantFrom(SEPARATOR.trimEnd(), 'From: ines@example.com', 'x'.repeat(1100)),
  fc.constantFrom(`\xef\xbb\xbf${SEPARATOR.trimEnd()}`, '>\xef\xbb\xbfFrom there'),
  fc.uint8Array({ maxLength: 30 }).map(toText),
);

const rawMessage = fc
  .record({
    firstLine: fc.constantFrom('Subject: One', 'From - ', '>From - ', 'X-Mozilla-Status: 0008', ''),
    lineEnding: fc.constantFrom('\n', '\r\n'),
    bodyLines: fc.array(bodyLine, { maxLength: 8 }),
    contentLength: fc.oneof(fc.constantFrom(null, 'exact'), fc.nat(300)),
  })
  .map(({ firstLine, lineEnding, bodyLines, contentLength }) => {
    const body = bodyLines.join(lineEnding);
    const length = contentLength === 'exact' ? body.length : contentLength;
    const lengthFields = length === null ? [] : [`Content-Length: ${length}`];
    return [firstLine, 'To: owen@example.com', ...lengthFields, '', body].join(lineEnding);
  });

function* splitChunks(bytes, chunkSizes) {
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    const chunkSize = chunkSizes[index % chunkSizes.length];
    yield bytes.subarray(offset, offset + chunkSize);
    offset += chunkSize;
  }
}

async function readInChunks(mbox, sizes) {
  const stream = { chunks: splitChunks(mbox, sizes), startOffset: 0, readRange: null };
  const messages = [];
  for await (const items of readMbox(stream, nodeEncoding)) {
    messages.push(...items.map((item) => toText(item.rawMessage)));
  }
  return messages;
}

const chunkSizes = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 });

it('reads back the bytes that it wrote, with a final newline, over any chunk size', async () => {
  const property = fc.asyncProperty(fc.array(rawMessage), chunkSizes, async (messages, sizes) => {
    const mbox = concatenateBytes(
      messages.map((message) => formatMboxEntry(nodeEncoding, toBytes(message), TIME)),
    );

    expect(await readInChunks(mbox, sizes)).toEqual(
      messages.map((text) => (text.endsWith('\n') ? text : `${text}\n`)),
    );
  });

  await fc.assert(property, { seed: 20230307, numRuns: 300 });
});

it('splits concatenated files that each start with a byte order mark', async () => {
  const property = fc.asyncProperty(fc.array(rawMessage), chunkSizes, async (messages, sizes) => {
    const entries = messages.map((text) => formatMboxEntry(nodeEncoding, toBytes(text), TIME));
    const markedEntries = entries.flatMap((entry) => [toBytes('\xef\xbb\xbf'), entry]);

    expect(await readInChunks(concatenateBytes(markedEntries), sizes)).toEqual(
      await readInChunks(concatenateBytes(entries), sizes),
    );
  });

  await fc.assert(property, { seed: 20230307, numRuns: 100 });
});

it('writes a separator in asctime form, escaped lines and a blank line', () => {
  const entry = formatMboxEntry(nodeEncoding, toBytes('To: a\n\nFrom here\n>From there'), TIME);

  expect(toText(entry)).toBe(
    'From mboxrd@z Tue Mar  7 08:30:00 2023\nTo: a\n\n>From here\n>>From there\n\n',
  );
});

it.each([
  [Date.UTC(1901, 0, 1), 'Thu Jan  1 00:00:00 1970'],
  [Date.UTC(12000, 0, 1), 'Fri Dec 31 00:00:00 9999'],
])('limits the time %d to one that other readers accept', (time, expectedDate) => {
  const entry = formatMboxEntry(nodeEncoding, toBytes('To: a\n'), time);

  expect(toText(entry).split('\n')[0]).toBe(`From mboxrd@z ${expectedDate}`);
});
