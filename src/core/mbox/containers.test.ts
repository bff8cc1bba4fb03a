import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { nodeEncoding } from '../../../dev/node/encoding';
import { toBytes, toText } from '../../../test/byte-text';
import { buildMbox, createMemoryFile, readMailItems } from '../../../test/mail-files';
import { concatenateBytes } from '../bytes';
import { readGzipChunks } from './gzip';
import { readMailFile } from './read-mail-file';

const FIRST = 'Subject: First\nTo: owen@example.com\n\nHello.\n';
const SECOND = 'Subject: Second\nTo: owen@example.com\n\nGoodbye.\n';
const MBOX = buildMbox([FIRST, SECOND]);

const createGzip = (content, options?) => new Uint8Array(gzipSync(toBytes(content), options));

function createZip(contentsByPath, options?) {
  const entries = Object.entries(contentsByPath).map(([path, text]) => [path, toBytes(text)]);
  return zipSync(Object.fromEntries(entries), options);
}

function createTar(contentsByPath) {
  const members = Object.entries<string>(contentsByPath).map(([path, text]) => {
    const fields = `${path.padEnd(124, '\0')}${text.length.toString(8).padStart(11, '0')}`;
    const header = `${fields.padEnd(257, '\0')}ustar`.padEnd(512, '\0');
    return header + text.padEnd(Math.ceil(text.length / 512) * 512, '\0');
  });
  return members.join('') + '\0'.repeat(1024);
}

/** Returns a copy of `zip` whose first central directory header `edit` has changed. */
function editDirectoryHeader(zip, edit) {
  const copy = zip.slice();
  edit(new DataView(copy.buffer, toText(zip).indexOf('PK\x01\x02')));
  return copy;
}

/** Returns each message's text and each failure's code, or only the code that reading throws. */
async function readTexts(bytes) {
  try {
    const items = await readMailItems(createMemoryFile('mail', bytes));
    return items.map((item) => item.errorCode ?? toText(item.rawMessage));
  } catch (error) {
    return error.code;
  }
}

describe('gzip', () => {
  it('reads concatenated members', async () => {
    const members = [FIRST, SECOND].map((message) => createGzip(buildMbox([message])));

    expect(await readTexts(concatenateBytes(members))).toEqual([FIRST, SECOND]);
  });

  it('inflates any members at any level to the original bytes', async () => {
    const member = fc.tuple(fc.uint8Array({ maxLength: 900, size: 'max' }), fc.nat(9), fc.nat(40));
    const property = fc.asyncProperty(fc.array(member, { minLength: 1 }), async (members) => {
      const texts = members.map(([bytes, , count]) => toText(bytes).repeat(count));
      const gzip = texts.map((text, index) => createGzip(text, { level: members[index][1] }));

      let content = '';
      for await (const { bytes } of readGzipChunks(createMemoryFile('', concatenateBytes(gzip)))) {
        content += toText(bytes);
      }

      expect(content).toBe(texts.join(''));
    });

    await fc.assert(property, { seed: 1952, numRuns: 40 });
  });

  it('rejects every truncation', async () => {
    const gzip = createGzip(MBOX);

    for (let length = 2; length < gzip.length; length++) {
      expect(await readTexts(gzip.subarray(0, length))).toBe('containerDamaged');
    }
  });

  it('yields no message from a large file whose CRC-32 does not match', async () => {
    const gzip = createGzip(MBOX.repeat(5000), { level: 0 });
    gzip[toText(gzip).indexOf('Hello')] ^= 1;

    const batches = readMailFile(createMemoryFile('mail.gz', gzip), {
      encoding: nodeEncoding,
      onProgress: async () => {},
    });

    await expect(batches.next()).rejects.toMatchObject({ code: 'containerDamaged' });
  });

  it('inflates highly compressed input in small chunks', async () => {
    const gzip = createGzip(new Uint8Array(4 * 1024 * 1024), { level: 9 });

    const lengths = [];
    for await (const { bytes } of readGzipChunks(createMemoryFile('', gzip))) {
      lengths.push(bytes.length);
    }

    expect(Math.max(...lengths)).toBeLessThan(400 * 1024);
  });

  it('reports progress that rises to the size of the file', async () => {
    const file = createMemoryFile('mail.gz', createGzip(MBOX.repeat(2000)));
    const byteCounts = [];

    await readMailItems(file, async (byteCount) => void byteCounts.push(byteCount));

    expect(byteCounts).toEqual([...byteCounts].sort((first, second) => first - second));
    expect(byteCounts.at(-1)).toBe(file.sizeBytes);
  });
});

describe('zip', () => {
  it.each([0, 6])('reads mbox and .eml entries among other files at level %d', async (level) => {
    const zip = createZip(
      {
        'index.html': '<html></html>',
        'Mail/Inbox': MBOX,
        'Mail/Inbox.msf': '// <!-- <mdb:mork:z v="1.4"/> -->',
        'Mail/Empty.mbox': '',
        'Saved/first.eml': FIRST,
        '__MACOSX/Saved/._first.eml': '\x00\x05\x16\x07',
      },
      { level },
    );

    expect(await readTexts(zip)).toEqual([FIRST, SECOND, FIRST]);
  });

  it('reads a Zip64 archive with a data descriptor', async () => {
    // Written by Python's zipfile to a pipe, with ZIP64_LIMIT set to 1.
    const zip = nodeEncoding.decodeBase64(
      'UEsDBC0ACAAIAAAAIQAAAAAA//////////8FABQAYS5lbWwBABAAAAAAAAAAAAAAAAAAAAAAAAsuTcpKTS6xUnDL' +
        'LCou4QrJt1LIL0/Nc0itSMwtyEnVS87P5eLySM3JydfjAgBQSwcIqqDKqS4AAAAAAAAALAAAAAAAAABQSwECLQMt' +
        'AAgACAAAACEAqqDKqf//////////BQAUAAAAAAAAAAAAgAEAAAAAYS5lbWwBABAALAAAAAAAAAAuAAAAAAAAAFBL' +
        'BgYsAAAAAAAAAC0ALQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABHAAAAAAAAAH0AAAAAAAAAUEsGBwAAAADEAAAA' +
        'AAAAAAEAAABQSwUGAAAAAAEAAQBHAAAAfQAAAAAA',
    );

    expect(await readTexts(zip)).toEqual([FIRST]);
  });

  it.each([
    ['containerDamaged', (header) => header.setUint32(16, 1, true)],
    ['zipEncrypted', (header) => header.setUint16(8, 1, true)],
    ['zipEntryTooLarge', (header) => header.setUint32(24, 0xffffffff, true)],
    ['unsupportedContainer', (header) => header.setUint16(10, 14, true)],
  ])('reports an entry as %s and reads the next', async (errorCode, edit) => {
    const zip = editDirectoryHeader(createZip({ 'a.mbox': MBOX, 'b.eml': SECOND }), edit);

    expect(await readTexts(zip)).toEqual([errorCode, SECOND]);
  });

  it('reports entries that hold mail in another form', async () => {
    const zip = createZip({ 'old.pst': '!BDN', 'march.txt.gz': createGzip(MBOX), 'a.eml': FIRST });

    expect(await readTexts(zip)).toEqual(['outlookDataFile', 'unsupportedContainer', FIRST]);
  });

  it('names the entry in a position', async () => {
    const zip = createZip({ 'Mail/Inbox.mbox': buildMbox(['No headers.\n']) });

    const [failure] = await readMailItems(createMemoryFile('mail.zip', zip));

    expect(failure.position).toBe('Mail/Inbox.mbox: Message 1, at byte 0');
  });

  it('rejects every truncation', async () => {
    const zip = createZip({ 'a.mbox': MBOX });

    for (let length = 4; length < zip.length; length++) {
      expect(await readTexts(zip.subarray(0, length))).toBe('containerDamaged');
    }
  });

  it('never yields an altered message, whichever byte is corrupted', async () => {
    const zip = createZip({ 'a.eml': FIRST });

    for (let index = 4; index < zip.length; index++) {
      const corruptedZip = zip.map((byte, byteIndex) => (byteIndex === index ? byte ^ 0x11 : byte));
      const [result] = [await readTexts(corruptedZip)].flat();
      expect([FIRST, 'containerDamaged', 'zipEncrypted', 'unsupportedContainer']).toContain(result);
    }
  });
});

describe('tar', () => {
  const LONG = `${FIRST}${'Hello.\n'.repeat(20_000)}`;
  const TAR = createTar({
    'Takeout/archive_browser.html': '<html></html>',
    'Takeout/Mail/._Inbox.mbox': '\x00\x05\x16\x07',
    'Takeout/Mail/Inbox.mbox': buildMbox([LONG]).trimEnd(),
    'Takeout/Mail/Empty.mbox': '',
    'Takeout/Mail/Sent.mbox': MBOX,
  });

  it.each([
    ['plain', TAR],
    ['gzip', createGzip(TAR)],
  ])('reads the mbox files among the other files of a %s tar', async (_description, content) => {
    expect(await readTexts(content)).toEqual([LONG, FIRST, SECOND]);
  });

  it.each([
    ['a.eml', FIRST],
    ['old.pst', '!BDN'],
  ])('is refused if it holds %s, which would be left out', async (path, text) => {
    expect(await readTexts(createTar({ 'a.mbox': MBOX, [path]: text }))).toBe(
      'unsupportedContainer',
    );
  });

  it('rejects a truncated file', async () => {
    expect(await readTexts(TAR.slice(0, -1024))).toBe('containerDamaged');
  });
});
