import fs from 'node:fs';

import { addConfidentialMail } from '../../../test/confidential-mail';
import { listMessages, openTestArchive } from '../../../test/test-archive';
import {
  createEncryptedArchive,
  createVaultPorts,
  listDataEntries,
  listRecordPaths,
  PASSWORD,
  startTestSession,
} from '../../../test/test-session';
import { createTemporaryPath } from '../archive/temporary-files';
import { listAccounts } from '../storage/accounts';

const NEW_PASSWORD = 'battery staple';

let ports;
let session;
let messages;
let secretRef;

beforeEach(async () => {
  ports = createVaultPorts();
  await createEncryptedArchive(ports, async (archive) => {
    messages = await addConfidentialMail(archive);
    [{ secretRef }] = await listAccounts(archive.database);
  });
  session = await startTestSession(ports);
});

async function writeTemporaryFile() {
  const path = await createTemporaryPath(ports, 'export.mbox');
  await ports.fileSystem.writeFile(path, new Uint8Array(1));
  return path;
}

describe('unlocking', () => {
  it('needs the password and not the keychain', async () => {
    jest.spyOn(ports.secrets, 'getSecret').mockRejectedValue(new Error('unavailable'));

    await session.unlock(PASSWORD);

    expect(await listMessages(session.getArchive())).toHaveLength(2);
  });

  it('stays locked for a wrong password', async () => {
    await expect(session.unlock('wrong')).rejects.toMatchObject({ code: 'incorrectPassword' });

    expect(session.getState().status).toBe('locked');
  });

  it('accepts the data key after a password change', async () => {
    const dataKey = await session.getDataKey(PASSWORD);
    await session.changePassword(PASSWORD, NEW_PASSWORD);

    await session.unlockWithDataKey(dataKey);

    expect(session.getState().status).toBe('open');
  });

  it('stays locked for another data key', async () => {
    await session.unlockWithDataKey(new Uint8Array(32));

    expect(session.getState().status).toBe('locked');
  });

  it('cannot be skipped by opening the archive directly', async () => {
    await expect(openTestArchive({ ports })).rejects.toMatchObject({ code: 'passwordRequired' });
  });
});

it('counts failures of every password prompt together', async () => {
  await session.unlock(PASSWORD);

  await Promise.allSettled([
    session.changePassword('wrong', NEW_PASSWORD),
    session.changePassword('wrong', NEW_PASSWORD),
    session.disableEncryption('wrong'),
    session.disableEncryption('wrong'),
    session.getDataKey('wrong'),
  ]);

  await expect(session.disableEncryption(PASSWORD)).rejects.toMatchObject({ code: 'lockedOut' });
});

it('accepts only the new password after a change', async () => {
  await session.changePassword(PASSWORD, NEW_PASSWORD);

  await expect(session.unlock(PASSWORD)).rejects.toMatchObject({ code: 'incorrectPassword' });
  await session.unlock(NEW_PASSWORD);
  expect(session.getState().status).toBe('open');
});

it('removes the record of the old password', async () => {
  const oldPaths = listRecordPaths(ports);

  await session.changePassword(PASSWORD, NEW_PASSWORD);

  expect(oldPaths.filter((path) => fs.existsSync(path))).toEqual([]);
});

it('refuses the old password if its record outlasts the change and a new copy is damaged', async () => {
  const removal = jest.spyOn(ports.fileSystem, 'remove').mockRejectedValue(new Error('EIO'));
  await session.changePassword(PASSWORD, NEW_PASSWORD);
  removal.mockRestore();
  fs.truncateSync(listRecordPaths(ports).at(-1));

  await expect(session.unlock(PASSWORD)).rejects.toMatchObject({ code: 'incorrectPassword' });
});

it('keeps the old password if only one copy of the new record can be written', async () => {
  const { writeFile } = ports.fileSystem;
  jest
    .spyOn(ports.fileSystem, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  const change = session.changePassword(PASSWORD, NEW_PASSWORD);

  await expect(change).rejects.toMatchObject({ code: 'writeFailed' });
  await session.unlock(PASSWORD);
  expect(session.getState().status).toBe('open');
});

describe('locking', () => {
  beforeEach(() => session.unlock(PASSWORD));

  it('leaves no way to read through a retained archive', async () => {
    const archive = session.getArchive();

    await session.lock('user');

    await expect(archive.files.readFile(messages[0])).rejects.toThrow();
    await expect(listMessages(archive)).rejects.toThrow();
  });

  it('removes temporary files', async () => {
    const path = await writeTemporaryFile();

    await session.lock('user');

    expect(await ports.fileSystem.getFileSize(path)).toBeNull();
  });

  it('does nothing to a plaintext archive', async () => {
    await session.disableEncryption(PASSWORD);

    await session.lock('user');

    expect(session.getState().status).toBe('open');
  });
});

describe('erasing a locked archive', () => {
  it('leaves only an empty plaintext archive', async () => {
    await session.erase();

    const archive = session.getArchive();
    expect(archive.files.isEncrypted).toBe(false);
    expect(await listMessages(archive)).toEqual([]);
    expect(listDataEntries(ports, 'store-')).toHaveLength(1);
  });

  it('removes the credentials', async () => {
    expect(await ports.secrets.getSecret(secretRef)).not.toBeNull();

    await session.erase();

    expect(await ports.secrets.getSecret(secretRef)).toBeNull();
  });

  it('removes temporary files', async () => {
    const path = await writeTemporaryFile();

    await session.erase();

    expect(await ports.fileSystem.getFileSize(path)).toBeNull();
  });

  it('erases nothing if the credentials cannot be removed', async () => {
    jest.spyOn(ports.secrets, 'deleteSecret').mockRejectedValue(new Error('unavailable'));

    await expect(session.erase()).rejects.toMatchObject({ code: 'keychainUnavailable' });

    await session.unlock(PASSWORD);
    expect(await listMessages(session.getArchive())).toHaveLength(2);
  });
});
