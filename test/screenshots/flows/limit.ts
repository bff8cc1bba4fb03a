import type { Flow } from '../flow';
import { addServerMail, chooseAccountAction, openInbox, selectMessages } from '../steps';

export const limitFlow: Flow = {
  name: 'limit',
  seed: 'full',
  async execute(driver) {
    await driver.captureScene('home', 'Archive full');
    await openInbox(driver);
    await selectMessages(driver, 3);
    await driver.pressControl('Delete');
    await driver.closeSheet('Delete messages');

    addServerMail(driver, 80);
    await driver.pressControl('Accounts', 'tab');
    await chooseAccountAction(driver, 'Choose mailboxes');
    await driver.captureScene('mailboxes', /Only 3 of \d+ messages fit/);
    await driver.pressControl('Save and archive');
    await driver.captureScene('sync-summary', 'Make room');
    await driver.pressControl(/^See what takes up room/);
    await driver.captureScene('storage', 'Messages per year');

    await driver.app.restart('/messages');
    await driver.pressControl('Select');
    await driver.pressControl('Select all');
    await driver.captureScene('select-all', '10,000 selected');
    await driver.app.restart('/import');
    await driver.pickFile('Choose files', 'letters.mbox', driver.host.createSampleMbox());
    await driver.captureScene('import', 'Your archive is full');
  },
};
