import type { Flow } from '../flow';
import { fillNewPassword, PASSWORD } from '../steps';

export const backupFlow: Flow = {
  name: 'backup',
  seed: 'typical',
  path: '/settings',
  async execute(driver) {
    await driver.pressControl(/^Back up/);
    await driver.captureScene('form', 'Create backup');
    await driver.pressControl('Protect with a password', 'switch');
    await driver.captureScene('without-password', 'Anyone with the file');
    await driver.pressControl('Protect with a password', 'switch');
    await fillNewPassword(driver, 'Backup password');
    const readStall = driver.stallCalls('readFile', 120);
    await driver.pressControl('Create backup');
    await readStall.stalled;
    await driver.captureScene('progress', 'Keep Email Archive open');
    readStall.resumeCalls();
    await driver.captureScene('ready', 'Now save your backup');
    await driver.pressControl('Back');
    await driver.captureScene('discard', 'Leave without a backup?');
    await driver.closeSheet('Stay');
    const file = await driver.app.captureSharedFile(() => driver.pressControl('Save backup…'));
    await driver.captureScene('saved', 'Backup saved');
    await driver.pressControl('Done');
    await driver.pressControl('Run history');
    await driver.pressControl(/Backup · /);
    await driver.captureScene('summary', 'Finished in');

    await driver.host.resetDevice();
    await driver.app.restart('/');
    await driver.pressControl('Restore a backup');
    await driver.captureScene('restore-introduction', 'Bring your archive back');
    await driver.pickFile('Choose backup', 'notes.txt', 'Not a backup');
    await driver.captureScene('restore-rejected', 'Nothing in your archive has changed');
    await driver.pickFile('Choose another file', file.name, file.bytes);
    await driver.fillField('Backup password', 'incorrect');
    await driver.pressControl('Check backup');
    await driver.captureScene('restore-password', 'Incorrect password');
    await driver.fillField('Backup password', PASSWORD);
    await driver.pressControl('Check backup');
    await driver.captureScene('restore-plan', 'The backup passed its check');
    const writeStall = driver.stallCalls('writeFile', 120);
    await driver.pressControl('Encrypt and restore');
    await writeStall.stalled;
    await driver.captureScene('restore-progress', 'Keep Email Archive open');
    writeStall.resumeCalls();
    await driver.captureScene('restore-summary', 'View new messages');
  },
};
