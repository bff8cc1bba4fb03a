import { createDecipheriv, createHash, createHmac, pbkdf2Sync } from 'node:crypto';
import fs from 'node:fs';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

import { buildMessage } from './build-message';
import { addMessages, createTestPorts } from './test-archive';
import { startTestSession } from './test-session';

// These functions follow docs/archive-format.md and use none of the app's code.

const hashSha256 = (data) => createHash('sha256').update(data).digest('hex');
const parseHex = (text) => Buffer.from(text, 'hex');

function decryptAesGcm(key, nonce, ciphertext, associatedData) {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce);
  decipher.setAAD(Buffer.from(associatedData)).setAuthTag(ciphertext.subarray(-16));
  return Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]);
}

function readCurrentRecord(dataDirectory) {
  return fs
    .readdirSync(dataDirectory)
    .filter((name) => /^vault-\d+\.json$/.test(name))
    .sort((left, right) => right.localeCompare(left, 'en', { numeric: true }))
    .map((name) => JSON.parse(fs.readFileSync(`${dataDirectory}/${name}`, 'utf8')))
    .find(({ checksum, ...content }) => hashSha256(JSON.stringify(content)) === checksum).record;
}

function deriveKeys({ iterationCount, salt, nonce, ciphertext }, password) {
  const text = password.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
  const wrappingKey = pbkdf2Sync(text, parseHex(salt), iterationCount, 32, 'sha256');
  const label = 'email-archive wrapped key';
  const dataKey = decryptAesGcm(wrappingKey, parseHex(nonce), parseHex(ciphertext), label);
  return {
    databaseKey: createHmac('sha256', dataKey).update('email-archive database').digest('hex'),
    fileKey: createHmac('sha256', dataKey).update('email-archive files').digest(),
  };
}

function recoverMessages(dataDirectory, password = null) {
  const { storeName, encryption } = readCurrentRecord(dataDirectory);
  const keys = encryption && deriveKeys(encryption.wrappedKey, password);
  const database = new SqliteDatabase(`${dataDirectory}/${storeName}/archive.db`);
  if (keys) {
    database.exec(
      `PRAGMA cipher = sqlcipher; PRAGMA legacy = 4; PRAGMA key = "x'${keys.databaseKey}'"`,
    );
  }
  const rows = database
    .prepare(
      'SELECT file_id, raw_hash, name FROM messages JOIN mailboxes ON mailboxes.id = mailbox_id',
    )
    .all();
  database.close();

  return rows.map((row) => {
    const file = fs.readFileSync(`${dataDirectory}/${storeName}/files/${row.file_id}`);
    const bytes = keys
      ? decryptAesGcm(keys.fileKey, file.subarray(0, 12), file.subarray(12), row.file_id)
      : file;
    const isIntact = hashSha256(bytes) === row.raw_hash;
    return { mailboxName: row.name, rawMessage: new Uint8Array(bytes), isIntact };
  });
}

const PASSWORD = 'cafe\u0301’s ｍail';
const RAW_MESSAGE = buildMessage({ subject: 'Recover me' });
const EXPECTED_MESSAGES = [{ mailboxName: 'Inbox', rawMessage: RAW_MESSAGE, isIntact: true }];

let dataDirectory;
let session;

beforeEach(async () => {
  const ports = createTestPorts();
  dataDirectory = ports.fileSystem.dataDirectory;
  session = await startTestSession(ports);
  await addMessages(session.getArchive(), [RAW_MESSAGE]);
});

it('recovers a plaintext archive from the documented format', async () => {
  await session.close();

  expect(recoverMessages(dataDirectory)).toEqual(EXPECTED_MESSAGES);
});

it('recovers an encrypted archive from the documented format', async () => {
  await session.enableEncryption(PASSWORD);
  await session.close();

  expect(recoverMessages(dataDirectory, PASSWORD)).toEqual(EXPECTED_MESSAGES);
});

it('derives the wrapping key with 310,000 iterations', async () => {
  await session.enableEncryption(PASSWORD);

  expect(readCurrentRecord(dataDirectory).encryption.wrappedKey.iterationCount).toBe(310_000);
});
