import type { Flow } from '../flow';

export const emptyFlow: Flow = {
  name: 'empty',
  async execute(driver) {
    await driver.captureScene('home', 'No mail archived yet');
    await driver.pressControl('Search', 'tab');
    await driver.captureScene('search', 'Nothing to search yet');
    await driver.pressControl('Accounts', 'tab');
    await driver.captureScene('accounts', 'No accounts yet');
    await driver.pressControl('Settings', 'tab');
    await driver.captureScene('settings', 'Add an account first');

    await driver.pressControl('Storage insights');
    await driver.captureScene('storage', 'Nothing to measure yet');
    await driver.pressControl(/^Back/);
    await driver.pressControl('Run history');
    await driver.captureScene('run-history', 'No runs yet');
    await driver.pressControl(/^Back/);
    await driver.pressControl(/^Back up/);
    await driver.captureScene('backup', 'Nothing to back up yet');
    await driver.pressControl('Back');
    await driver.pressControl('Export all mail…');
    await driver.captureScene('export', 'Nothing to export');
    await driver.closeSheet('Done');
    await driver.pressControl(/^Manage mailboxes/);
    await driver.captureScene('mailboxes', 'No mailboxes yet');
  },
};

export const crashFlow: Flow = {
  name: 'crash',
  async execute(driver) {
    await driver.waitFor('No mail archived yet');
    const descriptor = await driver.page.evaluateHandle(() =>
      Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format'),
    );
    // Every count then throws during a render.
    await driver.page.evaluate(() => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null });
    });
    await driver.pressControl('Settings', 'tab');
    await driver.captureScene('screen', 'Something went wrong');
    // React logs the error that the boundary caught.
    driver.app.consoleProblems.length = 0;

    await descriptor.evaluate((original) => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', original!);
    });
    await driver.pressControl('Try again');
    await driver.waitFor(driver.getControl('Settings', 'tab'));
  },
};

export const notFoundFlow: Flow = {
  name: 'not-found',
  path: '/unknown',
  async execute(driver) {
    await driver.captureScene('route', 'Nothing here');
    await driver.app.restart('/mailbox/unknown');
    await driver.captureScene('mailbox', 'Mailbox not found');
    await driver.app.restart('/message/1');
    await driver.captureScene('message', 'Message not found');
    await driver.app.restart('/run/unknown');
    await driver.captureScene('run', 'Run not found');
    await driver.app.restart('/account/unknown');
    await driver.captureScene('account', 'Account not found');
  },
};
