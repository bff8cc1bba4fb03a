import fs from 'node:fs';

import { addConfidentialMail } from '../../../test/confidential-mail';
import { listMessages } from '../../../test/test-archive';
import {
  createEncryptedArchive,
  createVaultPorts,
  listDataEntries,
  PASSWORD,
  readAllFiles,
  startTestSession,
} from '../../../test/test-session';
import { getErrorCode } from '../errors/archive-error';

let ports;

beforeEach(() => {
  ports = createVaultPorts();
});

const getRecordPath = () =>
  `${ports.fileSystem.dataDirectory}/${listDataEntries(ports, 'vault-')[0]}`;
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
    damageFile(getRecordPath());

    const session = await startTestSession(ports);

    expect(await listMessages(session.getArchive())).toHaveLength(2);
  },
);

it.each(RECORD_FAULTS)(
  'keeps an encrypted archive whose record is %s',
  async (_fault, damageFile) => {
    await createEncryptedArchive(ports, addConfidentialMail);
    damageFile(getRecordPath());

    await expectRefusalWithoutChange('vaultDamaged');
  },
);

it('keeps a store when the only record names one that is gone', async () => {
  await createPlaintextArchive(addConfidentialMail);
  const staleRecord = fs.readFileSync(getRecordPath());
  await createEncryptedArchive(ports);
  fs.writeFileSync(getRecordPath(), staleRecord);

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
    editFile(getRecordPath(), '"formatVersion": 1', '"formatVersion": 2');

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
