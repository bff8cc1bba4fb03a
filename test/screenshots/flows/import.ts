import type { Flow } from '../flow';
import { getMessageRows, selectMessages } from '../steps';

export const importFlow: Flow = {
  name: 'import',
  async execute(driver) {
    const mbox = driver.host.createSampleMbox();
    await driver.pressControl('Import mbox');
    await driver.captureScene('introduction', 'Bring in your old mail');
    await driver.pickFile('Choose files', 'statement.pdf', '%PDF-1.7\n');
    await driver.captureScene('rejected', 'This is a PDF');
    await driver.pickFile('Choose another file', 'letters-2014.mbox', mbox);
    await driver.captureScene('options', 'Import into');

    driver.host.setConditions({ failingWriteText: 'Kitchen shelves' });
    const { stalled, resumeCalls } = driver.stallCalls('writeFile', 70);
    await driver.pressControl('Import');
    await stalled;
    await driver.captureScene('progress', 'Keep Email Archive open');
    resumeCalls();
    await driver.captureScene('summary', 'couldn’t be imported');

    await driver.pressControl('View new messages');
    await driver.captureScene('new-messages', getMessageRows(driver));
    await selectMessages(driver, 1);
    await driver.pressControl('Restore');
    await driver.captureScene('restore-without-account', 'Add an account to restore to');
    await driver.app.restart('/search');
    await driver.fillField('Search all mail', 'unsubscribe');
    await getMessageRows(driver).filter({ hasText: 'Second Helpings' }).first().click();
    await driver.captureScene('missing-images', 'Nothing loads from the web');
    await driver.pressControl('Back to Search');
    await driver.pressControl('Archive', 'tab');
    await driver.captureScene('backup-reminder', 'no backup');

    driver.host.setConditions({ isStorageLow: true });
    await driver.pressControl('Import mbox');
    await driver.pickFile('Choose files', 'letters-2015.mbox', mbox);
    await driver.pressControl('Import');
    await driver.captureScene('storage-low', 'Device storage low');
  },
};
