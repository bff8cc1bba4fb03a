import type { Flow } from '../flow';
import { fillNewPassword, PASSWORD } from '../steps';

const LOCKOUT_ATTEMPT_COUNT = 5;

export const encryptionFlow: Flow = {
  name: 'encryption',
  seed: 'typical',
  path: '/settings',
  async execute(driver) {
    await driver.pressControl('Encrypt archive', 'switch');
    await fillNewPassword(driver, 'Password');
    await driver.captureScene('form', 'There is no recovery');
    const { stalled, resumeCalls } = driver.stallCalls('readFile', 120);
    await driver.pressControl(/^Encrypt \d+ messages/);
    await stalled;
    await driver.captureScene('progress', 'Copying messages');
    resumeCalls();
    await driver.captureScene('summary', 'Your archive is encrypted');
    await driver.pressControl('Done');

    await driver.captureScene('settings', 'Lock now');
    await driver.pressControl(/^Auto-lock/);
    await driver.captureScene('auto-lock', 'When to lock the archive');
    await driver.closeSheet();
    await driver.pressControl('Unlock with Face ID', 'switch');
    await driver.captureScene('biometrics', 'Use Face ID?');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Encrypt archive', 'switch');
    await driver.captureScene('turn-off', 'Turn off encryption?');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Change password');
    await driver.captureScene('change-password', 'Save new password');
    await driver.pressControl('Cancel');

    await driver.pressControl('Lock now');
    await driver.captureScene('unlock', 'Enter your password to open');
    await driver.pressControl('Forgot your password?');
    await driver.captureScene('forgotten-password', 'Erase and start over?');
    await driver.closeSheet('Cancel');
    for (let attemptCount = 1; attemptCount <= LOCKOUT_ATTEMPT_COUNT; attemptCount += 1) {
      await driver.fillField('Password', 'incorrect');
      await driver.pressControl('Unlock');
      await driver.waitFor(/Incorrect password|Too many attempts/);
      if (attemptCount === 1) await driver.captureScene('unlock-rejected', 'Incorrect password');
    }
    await driver.captureScene('lockout', 'Too many attempts. Try again in');
  },
};

export const decryptionFlow: Flow = {
  name: 'decryption',
  seed: 'typical',
  path: '/settings',
  async execute(driver) {
    await driver.pressControl('Encrypt archive', 'switch');
    await fillNewPassword(driver, 'Password');
    await driver.pressControl(/^Encrypt \d+ messages/);
    await driver.waitFor('Your archive is encrypted');
    await driver.pressControl('Done');

    await driver.pressControl('Encrypt archive', 'switch');
    await driver.fillField('Password', PASSWORD);
    const { stalled, resumeCalls } = driver.stallCalls('readFile', 120);
    await driver.pressControl('Turn off');
    await stalled;
    await driver.captureScene('progress', 'Turning off encryption');
    resumeCalls();
    await driver.captureScene('summary', 'Encryption is off');
  },
};

export const openingFlow: Flow = {
  name: 'opening',
  async execute(driver) {
    await driver.waitFor('No mail archived yet');
    driver.stallCalls('openDatabase');
    await driver.app.restart();
    await driver.captureScene('progress', 'Opening your archive…');
    driver.failCalls('openDatabase');
    await driver.app.restart();
    await driver.captureScene('failed', 'Try again');
  },
};
