import fc from 'fast-check';

import { recoverRecords } from '../../../test/backup/recover-backup';
import { TEST_CONNECTION } from '../../../test/test-account';
import { createTestPorts } from '../../../test/test-archive';
import { createVaultPorts, PASSWORD } from '../../../test/test-session';
import { getErrorCode } from '../errors/archive-error';
import { BackupReader, unlockBackup } from './backup-reader';
import { writeBackup } from './backup-writer';
import { CHUNK_PAYLOAD_BYTES, CHUNK_TAG_BYTES, createChunkSealer } from './chunk-sealer';
import { encodeHeader } from './header';
import { encodeUint32 } from './integers';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };
const CHUNK_BYTES = CHUNK_PAYLOAD_BYTES + CHUNK_TAG_BYTES;
const MAGIC_AND_VERSION_BYTES = 22;
const MAILBOX = { id: 'a'.repeat(32), parentId: null, name: 'Inbox', role: null, createdAt: 0 };
const ACCOUNT = {
  id: 'c'.repeat(32),
  rootMailboxId: null,
  connection: TEST_CONNECTION,
  options: {
    selectionMode: 'exclude',
    fromDay: null,
    toDay: null,
    archiveOrder: 'oldest',
    fetchExternal: false,
    deleteAfterArchive: false,
  },
  serverMailboxes: [],
};

let ports;
beforeEach(() => {
  ports = createVaultPorts();
});

function createMessageRecord(id, body, fields = {}) {
  const metadata = {
    type: 'message',
    id,
    mailboxId: MAILBOX.id,
    accountId: null,
    date: 0,
    internalDate: null,
    archivedAt: 0,
    flags: [],
    labels: [],
    charsetOverride: null,
    externalContent: 'disabled',
    isRestored: false,
    ...fields,
  };
  return { metadata, body };
}

async function writeRecords(records, password = null, manifestFields = {}) {
  const manifest = {
    type: 'manifest',
    createdAt: 0,
    messageCount: records.filter(({ metadata }) => metadata.type === 'message').length,
    mailboxes: [MAILBOX],
    accounts: [],
    ...manifestFields,
  };
  const parts = [];
  await writeBackup(ports, async (bytes) => parts.push(bytes), password, { manifest, records });
  return Buffer.concat(parts);
}

function writeBodies(bodies, password) {
  const records = bodies.map((body, index) => createMessageRecord(index, body));
  return writeRecords(records, password);
}

function writeThreeChunks(password) {
  return writeBodies([Buffer.alloc(CHUNK_BYTES, 'a'), Buffer.alloc(CHUNK_BYTES, 'bc')], password);
}

async function readBodies(file, password = null) {
  const source = {
    sizeBytes: file.length,
    readRange: async (offset, length) => file.subarray(offset, offset + length),
  };
  const reader = await BackupReader.open(await unlockBackup(ports, source, password), jest.fn());
  const bodies = [];
  for await (const { body } of reader.readRecords()) bodies.push(Buffer.from(body));
  return bodies;
}

function getReadErrorCode(file, password) {
  return readBodies(file, password).then(() => null, getErrorCode);
}

function splitFile(file) {
  const headerBytes = 26 + file.readUInt32BE(22) + 32;
  const chunks = [0, 1, 2].map((index) =>
    file.subarray(headerBytes + index * CHUNK_BYTES, headerBytes + (index + 1) * CHUNK_BYTES),
  );
  return { header: file.subarray(0, headerBytes), chunks };
}

/** Draws the header as often as the chunks, which are thousands of times longer. */
function createOffsetArbitrary(file, min) {
  return fc.oneof(fc.integer({ min, max: 400 }), fc.integer({ min, max: file.length - 1 }));
}

describe.each([
  ['without a password', null],
  ['with a password', PASSWORD],
])('%s', (_name, password) => {
  it('reads the bodies that were written', async () => {
    const lengths = fc.array(fc.nat(CHUNK_PAYLOAD_BYTES + 100), { maxLength: 3 });
    const property = fc.asyncProperty(lengths, async (bodyLengths) => {
      const bodies = bodyLengths.map((length) => Buffer.alloc(length, `${length}.`));

      const readBack = await readBodies(await writeBodies(bodies, password), password);

      expect(readBack.map(String)).toEqual(bodies.map(String));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([-1, 0, 1])('reads content that ends %i bytes past a full chunk', async (excess) => {
    const { chunks } = splitFile(await writeBodies([Buffer.alloc(0)], password));
    const body = Buffer.alloc(CHUNK_BYTES - chunks[0].length + excess, 'x');

    const [readBack] = await readBodies(await writeBodies([body], password), password);

    expect(readBack.equals(body)).toBe(true);
  });

  it('detects truncation at any offset', async () => {
    const file = await writeThreeChunks(password);
    const property = fc.asyncProperty(createOffsetArbitrary(file, 0), async (length) => {
      expect(await getReadErrorCode(file.subarray(0, length), password)).toBe('backupDamaged');
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('detects a changed bit at any offset', async () => {
    const file = await writeThreeChunks(password);
    const offsets = createOffsetArbitrary(file, MAGIC_AND_VERSION_BYTES);
    const property = fc.asyncProperty(offsets, fc.nat(7), async (offset, bitIndex) => {
      const alteredFile = Buffer.from(file);
      alteredFile[offset] ^= 1 << bitIndex;

      expect(await getReadErrorCode(alteredFile, password)).toBe('backupDamaged');
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['a missing last chunk', [0, 1]],
    ['a missing middle chunk', [0, 2]],
    ['swapped chunks', [1, 0, 2]],
    ['a repeated chunk', [0, 1, 1, 2]],
    ['an appended chunk', [0, 1, 2, 2]],
    ['no chunk', []],
  ])('detects %s', async (_description, indexes) => {
    const { header, chunks } = splitFile(await writeThreeChunks(password));

    const file = Buffer.concat([header, ...indexes.map((index) => chunks[index])]);

    expect(await getReadErrorCode(file, password)).toBe('backupDamaged');
  });

  it('detects a chunk from another backup of the same mail', async () => {
    const { header, chunks } = splitFile(await writeThreeChunks(password));
    const otherChunks = splitFile(await writeThreeChunks(password)).chunks;

    const file = Buffer.concat([header, chunks[0], otherChunks[1], chunks[2]]);

    expect(await getReadErrorCode(file, password)).toBe('backupDamaged');
  });

  it('can be recovered by following the documentation', async () => {
    ports = createTestPorts();
    const file = await writeThreeChunks(password);

    const [manifest, ...messages] = recoverRecords(file, password);

    expect(manifest.mailboxes).toEqual([MAILBOX]);
    expect(messages.map(({ body }) => String(body))).toEqual([
      'a'.repeat(CHUNK_BYTES),
      'bc'.repeat(CHUNK_BYTES / 2),
    ]);
  });
});

describe('header', () => {
  it('starts with the magic bytes and version 1', async () => {
    const file = await writeRecords([]);

    expect(file.toString('latin1', 0, 22)).toBe('EMAILARCHIVEBACKUP\0\0\0\x01');
  });

  it('reports a wrong password', async () => {
    const file = await writeRecords([], PASSWORD);

    expect(await getReadErrorCode(file, 'another password')).toBe('incorrectPassword');
  });

  it('reports a newer version', async () => {
    const file = await writeRecords([]);
    file.writeUInt32BE(2, 18);

    expect(await getReadErrorCode(file)).toBe('newerBackupVersion');
  });

  it('reports a foreign file', async () => {
    expect(await getReadErrorCode(Buffer.from('%PDF-1.7'))).toBe('notABackup');
  });

  it('refuses an excessive iteration count without deriving a key', async () => {
    const wrappedKey = {
      iterationCount: 2 ** 31,
      salt: '00'.repeat(16),
      nonce: '00'.repeat(12),
      ciphertext: '00'.repeat(48),
    };
    const { bytes } = encodeHeader(ports, { backupId: 'id', wrappedKey });
    const derivePbkdf2Key = jest.spyOn(ports.crypto, 'derivePbkdf2Key');

    expect(await getReadErrorCode(bytes, PASSWORD)).toBe('backupDamaged');
    expect(derivePbkdf2Key).not.toHaveBeenCalled();
  });
});

describe('invalid content with valid tags', () => {
  const body = Buffer.from('Subject: a\r\n\r\n');
  const createImageRecord = (messageId) => ({
    metadata: { type: 'image', links: [{ messageId, url: 'https://example.com/a.png' }] },
    body,
  });

  it.each([
    [2 ** 32 - 1, 0, 'exceeds its limit'],
    [2, 2 ** 32 - 1, 'exceeds its limit'],
    [1_000_000, 0, 'exceeds the rest of the file'],
  ])('refuses the record lengths %i and %i', async (metadataLength, bodyLength, reason) => {
    const header = encodeHeader(ports, { backupId: 'id', wrappedKey: null });
    const payload = Buffer.concat([encodeUint32(metadataLength), encodeUint32(bodyLength)]);
    const sealer = createChunkSealer(ports.crypto, header.hash, null);
    const chunk = sealer.sealChunk(payload, { index: 0, isLast: true });

    await expect(readBodies(Buffer.concat([header.bytes, chunk]))).rejects.toThrow(reason);
  });

  const createLocationRecord = (location) => ({
    metadata: {
      type: 'deletedLocations',
      accountId: ACCOUNT.id,
      path: 'INBOX',
      uidValidity: 1,
      locations: [{ uid: 1, gmailMessageId: null, ...location }],
    },
    body,
  });
  const accounts = [ACCOUNT];

  it('accepts a location of a known account', async () => {
    const file = await writeRecords([createLocationRecord()], null, { accounts });

    expect(await getReadErrorCode(file)).toBeNull();
  });

  const nestedMailboxes = Array.from({ length: 101 }, (_item, index) => ({
    ...MAILBOX,
    id: String(index).padStart(32, '0'),
    parentId: index === 0 ? null : String(index - 1).padStart(32, '0'),
  }));

  it.each([
    ['an unknown mailbox', [createMessageRecord(1, body, { mailboxId: 'b'.repeat(32) })], {}],
    ['an unknown account', [createMessageRecord(1, body, { accountId: 'b'.repeat(32) })], {}],
    ['a date outside the range of Date', [createMessageRecord(1, body, { date: 9e15 })], {}],
    ['flags that are not text', [createMessageRecord(1, body, { flags: [null] })], {}],
    ['a repeated message id', [createMessageRecord(1, body), createMessageRecord(1, body)], {}],
    ['an image of an unknown message', [createImageRecord(1)], {}],
    [
      'a message after an image',
      [createMessageRecord(1, body), createImageRecord(1), createMessageRecord(2, body)],
      {},
    ],
    ['a location of an unknown account', [createLocationRecord()], {}],
    ['a UID that is not a number', [createLocationRecord({ uid: '1:*' })], { accounts }],
    ['a location that names a message', [createLocationRecord({ messageId: 1 })], { accounts }],
    [
      'a location after a message',
      [createMessageRecord(1, body), createLocationRecord()],
      { accounts },
    ],
    ['a wrong message count', [], { messageCount: 1 }],
    ['a mailbox inside itself', [], { mailboxes: [{ ...MAILBOX, parentId: MAILBOX.id }] }],
    ['101 levels of mailboxes', [], { mailboxes: nestedMailboxes }],
  ])('refuses %s', async (_description, records, manifestFields) => {
    const file = await writeRecords(records, null, manifestFields);

    expect(await getReadErrorCode(file)).toBe('backupDamaged');
  });
});
