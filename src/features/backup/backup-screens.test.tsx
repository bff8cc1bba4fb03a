import fs from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createBackup,
  damageFile,
  FIXTURE_PASSWORD,
  getBackupFixture,
  writeBackupFile,
} from '../../../test/backup/backup-steps';
import { recoverRecords } from '../../../test/backup/recover-backup';
import { buildMessage } from '../../../test/build-message';
import { createFakeDevice } from '../../../test/screens/fake-device';
import { renderApp } from '../../../test/screens/render-app';
import {
  pickFiles,
  pressBack,
  pressButton,
  typeText,
  waitUntilTextIsGone,
} from '../../../test/screens/user-actions';
import { addOneMessage, unlockArchive } from '../../../test/screens/vault-steps';
import { addTestAccount, listSubjects } from '../../../test/test-account';
import { addMessages, listMessages, openTestArchive } from '../../../test/test-archive';
import {
  createVaultPorts,
  findWordsOnDisk,
  PASSWORD,
  readAllFiles,
} from '../../../test/test-session';

const REMINDER = '2 messages have no backup';

function addTwoMessages(archive) {
  const rawMessages = ['Invoice', 'Greeting'].map((subject, index) =>
    buildMessage({ subject, date: new Date(2024, 0, 1 + index) }),
  );
  return addMessages(archive, rawMessages);
}

async function addMessagesAndDamageOne(archive) {
  await addTwoMessages(archive);
  damageFile(archive, (await listMessages(archive))[0]);
}

describe('Back up', () => {
  async function openFromHome(seed = addTwoMessages) {
    const app = await renderApp({ seed });
    await pressButton('Back up');
    return app;
  }

  async function createPlainBackup() {
    fireEvent(await screen.findByLabelText('Protect with a password'), 'valueChange', false);
    await pressButton('Create backup');
    await screen.findByText('Now save your backup');
  }

  const countBackupFiles = ({ ports }) =>
    Object.keys(readAllFiles(ports)).filter((path) => path.endsWith('.emailarchive')).length;

  it('saves a file that opens with the password', async () => {
    const app = await openFromHome();
    let savedBytes;
    app.device.sharing.saveFile.mockImplementation(async ({ path }) => {
      savedBytes = fs.readFileSync(path);
      return true;
    });

    await typeText('Backup password', PASSWORD);
    await typeText('Confirm backup password', PASSWORD);
    await pressButton('Create backup');
    await pressButton('Save backup…');
    await screen.findByText('Backup saved');

    expect(savedBytes.includes('Invoice')).toBe(false);
    expect(String(recoverRecords(savedBytes, PASSWORD)[1].body)).toContain('Subject: Invoice');
  });

  it('requires a password by default', async () => {
    await openFromHome();

    await pressButton('Create backup');

    expect(await screen.findByText('Use at least 8 characters.')).toBeTruthy();
  });

  it('removes the reminder on Home once the backup is saved', async () => {
    const app = await openFromHome();
    app.device.sharing.saveFile.mockResolvedValue(true);
    await createPlainBackup();

    await pressButton('Save backup…');
    await pressButton('Done');

    await screen.findByText('Inbox');
    await waitUntilTextIsGone(REMINDER);
    expect(app.getPathname()).toBe('/');
  });

  it('keeps the reminder and removes the file if the user leaves without saving', async () => {
    const app = await openFromHome();
    await createPlainBackup();
    await pressButton('Save backup…');
    await waitFor(() => expect(app.device.sharing.saveFile).toHaveBeenCalled());

    await pressBack();
    await pressButton('Discard');

    expect(await screen.findByText(REMINDER)).toBeTruthy();
    await waitFor(() => expect(countBackupFiles(app)).toBe(0));
  });

  it('offers to save again after saving failed', async () => {
    const app = await openFromHome();
    app.device.sharing.saveFile.mockRejectedValueOnce(new Error('ENOSPC')).mockResolvedValue(true);
    await createPlainBackup();

    await pressButton('Save backup…');
    await screen.findByText('The file couldn’t be shared or saved');
    await pressButton('Save backup…');

    expect(await screen.findByText('Backup saved')).toBeTruthy();
  });

  it('names a damaged message before saving', async () => {
    await openFromHome(addMessagesAndDamageOne);
    await createPlainBackup();

    await pressButton('See which');

    expect(await screen.findByText('Invoice')).toBeTruthy();
  });
});

describe('Restore a backup', () => {
  async function chooseBackup(file, options = {}) {
    const app = await renderApp(options);
    await pressButton(/^Restore a backup/);
    await pickFiles(app, [file], 'Choose backup');
    return app;
  }

  it('restores from the empty Home after a wrong and then the right password', async () => {
    const app = await chooseBackup(getBackupFixture('encrypted'));

    await typeText('Backup password', 'wrong password');
    await pressButton('Check backup');
    await screen.findByText('Incorrect password');
    await typeText('Backup password', FIXTURE_PASSWORD);
    await pressButton('Check backup');
    await pressButton('Encrypt and restore');

    await screen.findByText('2 messages added');
    expect(await listSubjects(await app.getArchive())).toEqual(['Garden plan', 'Invoice 2014-07']);
  });

  describe('with a password', () => {
    async function checkProtectedBackup(options = {}) {
      const ports = createVaultPorts();
      const source = await openTestArchive({ ports: createVaultPorts() });
      await addTwoMessages(source);
      const backup = await createBackup(source, PASSWORD);
      const device = createFakeDevice();
      device.filePicker.releaseFile.mockImplementation(async ({ path }) => fs.rmSync(path));
      const app = await chooseBackup(backup, { ports, device, ...options });
      await typeText('Backup password', PASSWORD);
      await pressButton('Check backup');
      await screen.findByText('This password will lock your archive');
      return { ...app, backup };
    }

    async function encryptAndRestore() {
      await pressButton('Encrypt and restore');
      await screen.findByText('2 messages added');
    }

    it('leaves no plaintext on the phone', async () => {
      const { ports } = await checkProtectedBackup();

      await encryptAndRestore();

      expect(findWordsOnDisk(ports, ['Invoice'])).toEqual([]);
    });

    it('locks the archive with that password', async () => {
      const app = await checkProtectedBackup({ url: '/settings', seed: addOneMessage });
      await encryptAndRestore();

      const restartedApp = await app.restartApp();
      await unlockArchive(PASSWORD);

      expect(await listMessages(await restartedApp.getArchive())).toHaveLength(3);
    });

    it('returns from the summary to Home', async () => {
      const app = await checkProtectedBackup();
      // On a phone, the conversion's I/O always leaves time to render its screen.
      let finishFsync;
      const fsync = new Promise((resolve) => (finishFsync = resolve));
      jest.spyOn(app.ports.fileSystem, 'fsyncPaths').mockReturnValueOnce(fsync);
      await pressButton('Encrypt and restore');
      await screen.findByText('Copying messages');
      finishFsync();

      await screen.findByText('2 messages added');
      await pressButton('Done');

      await waitFor(() => expect(app.getPathname()).toBe('/'));
    });

    it('releases the picked file after the run', async () => {
      const { backup } = await checkProtectedBackup();

      await encryptAndRestore();

      await waitFor(() => expect(fs.existsSync(backup.path)).toBe(false));
    });

    it('restores nothing if encrypting fails', async () => {
      const app = await checkProtectedBackup();
      jest.spyOn(app.ports.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('EIO'));

      await pressButton('Encrypt and restore');

      await screen.findByText('Encryption wasn’t turned on');
      expect(await listMessages(await app.getArchive())).toEqual([]);
    });

    it('can be repeated after a refusal for lack of space', async () => {
      const { ports } = await checkProtectedBackup();
      const getFreeBytes = jest.spyOn(ports.fileSystem, 'getFreeBytes').mockResolvedValue(0);
      await pressButton('Encrypt and restore');
      await screen.findByText('Not enough free space');
      getFreeBytes.mockRestore();

      await pressButton('Encrypt and restore');

      expect(await screen.findByText('2 messages added')).toBeTruthy();
    });
  });

  it('leads from the summary to the password of a restored account', async () => {
    const archive = await openTestArchive();
    await addTestAccount(archive);
    await addTwoMessages(archive);
    await chooseBackup(writeBackupFile(fs.readFileSync((await createBackup(archive)).path)));
    await pressButton('Restore 2 messages');

    await pressButton(/^Update password/);

    expect(await screen.findByText('Password needed')).toBeTruthy();
  });

  it('says beforehand how many messages the limit leaves out', async () => {
    await chooseBackup(getBackupFixture('plain'), { settings: { messageLimit: 1 } });

    expect(await screen.findByText('1 message won’t fit')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Restore 1 message' })).toBeTruthy();
  });

  it('refuses a truncated backup', async () => {
    const archive = await openTestArchive();
    await addTwoMessages(archive);
    const bytes = fs.readFileSync((await createBackup(archive)).path);

    await chooseBackup(writeBackupFile(bytes.subarray(0, -1)));

    expect(await screen.findByText('This backup is incomplete or damaged')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeTruthy();
  });

  it('refuses a foreign file', async () => {
    await chooseBackup(writeBackupFile(Buffer.from('%PDF-1.7'), 'scan.pdf'));

    expect(await screen.findByText('This isn’t an Email Archive backup')).toBeTruthy();
  });
});

describe('Verify archive', () => {
  it('names a damaged message', async () => {
    await renderApp({ url: '/settings/verify', seed: addMessagesAndDamageOne });

    await pressButton('Verify now');

    expect(await screen.findByText('1 didn’t pass')).toBeTruthy();
    expect(screen.getByText('Invoice')).toBeTruthy();
  });

  it('shows the result of the last check', async () => {
    await renderApp({ url: '/settings/verify', seed: addTwoMessages });

    await pressButton('Verify now');
    await pressButton('Done');

    await screen.findByText('Last check');
    expect(screen.getByRole('button', { name: /2 verified/ })).toBeTruthy();
  });
});
