import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { addConfidentialMail } from '../../../test/confidential-mail';
import { listMessages } from '../../../test/test-archive';
import {
  createEncryptedArchive,
  createVaultPorts,
  listRecordPaths,
  PASSWORD,
  readAllFiles,
  startTestSession,
} from '../../../test/test-session';
import { getErrorCode } from '../errors/archive-error';

let ports;

beforeEach(() => {
  ports = createVaultPorts();
});

const editFile = (path, pattern, replacement) =>
  fs.writeFileSync(path, fs.readFileSync(path, 'utf8').replace(pattern, replacement));

const RECORD_FAULTS = [
  ['missing', (path) => fs.rmSync(path)],
  ['empty', (path) => fs.truncateSync(path)],
  ['truncated', (path) => fs.truncateSync(path, 60)],
  [
    'altered',
    (path) => editFile(path, /store-(.)/, (_, digit) => `store-${digit === '0' ? 1 : 0}`),
  ],
  ['misnumbered', (path) => editFile(path, '"formatVersion": 1', '"formatVersion": 3')],
];

async function createPlaintextArchive(seed) {
  const session = await startTestSession(ports);
  await seed(session.getArchive());
  await session.close();
}

async function expectRefusalWithoutChange(code) {
  const filesBefore = readAllFiles(ports);
  const session = await startTestSession(ports);
  await session.unlock(PASSWORD);

  expect(getErrorCode(session.getState().error)).toBe(code);
  expect(session.getState().status).toBe('failed');
  expect(readAllFiles(ports)).toEqual(filesBefore);
}

it.each(RECORD_FAULTS)(
  'rewrites the %s record of a plaintext archive',
  async (_fault, damageFile) => {
    await createPlaintextArchive(addConfidentialMail);
    listRecordPaths(ports).forEach((path) => damageFile(path));

    const session = await startTestSession(ports);

    expect(await listMessages(session.getArchive())).toHaveLength(2);
  },
);

it.each(RECORD_FAULTS)(
  'keeps an encrypted archive whose record is %s',
  async (_fault, damageFile) => {
    await createEncryptedArchive(ports, addConfidentialMail);
    listRecordPaths(ports).forEach((path) => damageFile(path));

    await expectRefusalWithoutChange('vaultDamaged');
  },
);

describe.each([0, 1])('the copy at index %i of an encrypted archive’s record', (index) => {
  const readRecordFiles = () => listRecordPaths(ports).map((path) => fs.readFileSync(path, 'utf8'));

  async function countUnlockedMessages() {
    const session = await startTestSession(ports);
    await session.unlock(PASSWORD);
    return (await listMessages(session.getArchive())).length;
  }

  beforeEach(() => createEncryptedArchive(ports, addConfidentialMail));

  it.each(RECORD_FAULTS)('is repaired before unlocking when it is %s', async (_fault, damage) => {
    const [intactText] = readRecordFiles();
    damage(listRecordPaths(ports)[index]);

    await startTestSession(ports);

    expect(readRecordFiles()).toEqual([intactText, intactText]);
  });

  it('is not needed when it is unreadable', async () => {
    const unreadablePath = listRecordPaths(ports)[index];
    const { readFile } = ports.fileSystem;
    jest
      .spyOn(ports.fileSystem, 'readFile')
      .mockImplementation((path) =>
        path === unreadablePath ? Promise.reject(new Error('EIO')) : readFile(path),
      );

    expect(await countUnlockedMessages()).toBe(2);
  });

  it('is not needed when the disk is too full to repair it', async () => {
    fs.truncateSync(listRecordPaths(ports)[index]);
    jest.spyOn(ports.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    expect(await countUnlockedMessages()).toBe(2);
  });
});

it('excludes the archive from the operating system’s backup', async () => {
  const excludeFromBackup = jest.spyOn(ports.fileSystem, 'excludeFromBackup');

  await startTestSession(ports);

  expect(excludeFromBackup).toHaveBeenCalledWith(ports.fileSystem.dataDirectory);
});

it('keeps a store when the only record names one that is gone', async () => {
  await createPlaintextArchive(addConfidentialMail);
  const staleRecord = fs.readFileSync(listRecordPaths(ports)[0]);
  await createEncryptedArchive(ports);
  listRecordPaths(ports).forEach((path) => fs.writeFileSync(path, staleRecord));

  await expectRefusalWithoutChange('vaultDamaged');
});

it('does not treat an unreadable record as a missing one', async () => {
  await createEncryptedArchive(ports);
  jest.spyOn(ports.fileSystem, 'readFile').mockRejectedValue(new Error('EIO'));

  await expectRefusalWithoutChange('unexpected');
});

describe('an archive from a newer version', () => {
  const raiseSchemaVersion = (archive) => archive.database.query('PRAGMA user_version = 999');

  it('is refused for its record format, with no byte changed', async () => {
    await createPlaintextArchive(addConfidentialMail);
    const content = { formatVersion: 2, record: { newField: true } };
    const checksum = createHash('sha256').update(JSON.stringify(content)).digest('hex');
    const path = `${ports.fileSystem.dataDirectory}/vault-9.json`;
    fs.writeFileSync(path, JSON.stringify({ ...content, checksum }));

    await expectRefusalWithoutChange('newerArchiveVersion');
  });

  it('is refused for its plaintext schema, with no byte changed', async () => {
    await createPlaintextArchive(raiseSchemaVersion);

    await expectRefusalWithoutChange('newerArchiveVersion');
  });

  it('is refused for its encrypted schema, with no byte changed', async () => {
    const session = await startTestSession(ports);
    await session.enableEncryption(PASSWORD);
    await raiseSchemaVersion(session.getArchive());
    await session.close();

    await expectRefusalWithoutChange('newerArchiveVersion');
  });
});
