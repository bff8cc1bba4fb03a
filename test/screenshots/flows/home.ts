import { createThrottlingFault } from '../../imap-server/profiles/exchange';
import type { Flow } from '../flow';
import { addServerMail, getSampleUser } from '../steps';

const LONG_PRESS_DURATION_MS = 1000;

export const homeFlow: Flow = {
  name: 'home',
  seed: 'typical',
  async execute(driver) {
    const { host } = driver;
    await driver.captureScene('archive', 'Room for');
    await driver.getControl(/^Receipts, /).click({ delay: LONG_PRESS_DURATION_MS });
    await driver.captureScene('mailbox-menu', 'New mailbox inside');
    await driver.closeSheet();
    host.setConditions({ isOffline: true });
    await driver.pressControl('Archive now');
    await driver.captureScene('offline', 'No connection');
    host.setConditions({ isOffline: false });

    addServerMail(driver, 80);
    const { stalled, resumeCalls } = driver.stallCalls('writeFile', 40);
    await driver.pressControl('Archive now');
    await stalled;
    await driver.captureScene('sync-progress', 'Now archiving');
    await driver.pressControl('Back');
    await driver.captureScene('run-active', 'Show progress');
    await driver.pressControl(/Show progress/);
    resumeCalls();
    await driver.captureScene('sync-summary', 'View new messages');
    await driver.pressControl('Done');

    const connectionStall = driver.stallCalls('connectSocket');
    await driver.pressControl('Archive now');
    await driver.captureScene('sync-connecting', 'Connecting…');
    await driver.pressControl('Cancel');
    connectionStall.resumeCalls();
    await driver.captureScene('sync-cancelled', /^Cancelled$/);
    await driver.pressControl('Done');

    host.sampleServer.addFault(createThrottlingFault('EXAMINE', 240_000));
    await driver.pressControl('Archive now');
    await driver.captureScene('sync-throttled', 'The server asked for a pause');
    await driver.pressControl('Cancel');
    await driver.pressControl('Done');

    getSampleUser(driver).password = 'changed';
    await driver.pressControl('Archive now');
    await driver.captureScene('sync-failed', 'Check account settings');
    await driver.pressControl('Done');
    await driver.captureScene('last-run-failed', /Last run.*Authentication failed/);
    await driver.pressControl('Accounts', 'tab');
    await driver.captureScene('account-failed', 'Update password');
    await driver.pressControl('Settings', 'tab');
    await driver.pressControl('Run history');
    await driver.captureScene('run-history', /^Archive · Authentication failed/);
  },
};
