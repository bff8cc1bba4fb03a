import type { Flow } from '../flow';

export const settingsFlow: Flow = {
  name: 'settings',
  seed: 'typical',
  path: '/settings',
  async execute(driver) {
    await driver.captureScene('overview', / free$/);
    await driver.pressControl('Export all mail…');
    await driver.captureScene('export', 'in one mbox file');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Erase archive…');
    await driver.captureScene('erase', 'Erase the whole archive?');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Storage insights');
    await driver.captureScene('storage', 'Messages per year');
    await driver.pressControl('Back to Settings');

    await driver.pressControl('Verify archive');
    await driver.captureScene('verify', 'What it does');
    const { stalled, resumeCalls } = driver.stallCalls('readFile', 120);
    await driver.pressControl('Verify now');
    await stalled;
    await driver.captureScene('verify-progress', 'Keep Email Archive open');
    resumeCalls();
    await driver.captureScene('verify-summary', 'messages verified');
    await driver.pressControl('Done');
    driver.failCalls('readFile', /-[12]"/);
    driver.host.setConditions({ isOffline: true });
    await driver.pressControl('Verify now');
    await driver.captureScene('verify-damaged', /\d didn’t pass/);
    await driver.pressControl('Done');
    await driver.captureScene('verify-last-check', 'Last check');
    await driver.pressControl('Back to Settings');

    await driver.pressControl('Erase archive…');
    await driver.fillField('Type erase to confirm', 'erase');
    driver.stallCalls('fsyncPaths');
    await driver.pressControl('Erase archive');
    await driver.captureScene('erasing', 'Erasing your archive…');
  },
};
