import type { Driver } from '../driver';
import type { Flow } from '../flow';
import {
  getLoadingIndicator,
  getMessageRows,
  getSampleUser,
  openInbox,
  selectMessages,
} from '../steps';

async function swipeRow(driver: Driver): Promise<void> {
  const { mouse } = driver.page;
  const { y, width, height } = (await getMessageRows(driver).nth(1).boundingBox())!;
  await mouse.move(width - 30, y + height / 2);
  await mouse.down();
  await mouse.move(60, y + height / 2, { steps: 10 });
  await mouse.up();
}

export const messageListFlow: Flow = {
  name: 'list',
  seed: 'typical',
  async execute(driver) {
    await driver.waitFor('Room for');
    driver.failCalls('queryDatabase', /FROM messages/);
    await driver.pressControl(/^Inbox, /);
    await driver.captureScene('error', 'Something went wrong');
    driver.clearCallHook();
    await driver.pressControl('Try again');
    await driver.captureScene('inbox', getMessageRows(driver));

    await swipeRow(driver);
    await driver.captureScene('swipe-actions', driver.getControl('Delete'));

    await driver.pressControl('Account');
    await driver.captureScene('account-filter', 'All accounts');
    await driver.closeSheet();
    await driver.pressControl('Mailbox');
    await driver.captureScene('mailbox-filter', driver.getControl(/, current$/));
    await driver.closeSheet('Cancel');
    await driver.pressControl('Date');
    await driver.pressControl(/^2024/, 'radio');
    await driver.captureScene('date-filter', 'Jan 1, 2024');
    await driver.closeSheet(/^Show /);
    await driver.captureScene('filtered', /^\w+ 2024$/);

    await driver.pressControl('Back to Archive');
    await driver.waitFor('Room for');
    const { resumeCalls } = driver.stallCalls('queryDatabase');
    await driver.pressControl(/^Sent, /);
    await driver.captureScene('loading', getLoadingIndicator(driver));
    resumeCalls();
    await driver.captureScene('sent', getMessageRows(driver));
  },
};

export const selectionFlow: Flow = {
  name: 'selection',
  seed: 'typical',
  async execute(driver) {
    getSampleUser(driver).quotaBytes *= 2;
    await openInbox(driver);
    await selectMessages(driver, 3);
    await driver.captureScene('rows', '3 selected');
    await driver.pressControl('Move');
    await driver.captureScene('move', 'New mailbox…');
    await driver.pressControl('New mailbox…');
    await driver.captureScene('move-to-new', 'Create and move');
    await driver.pressControl('Cancel');
    await driver.waitFor('New mailbox…');
    await driver.closeSheet('Cancel');

    await driver.pressControl('Export');
    await driver.captureScene('export', 'in one mbox file');
    const exportStall = driver.stallCalls('readFile');
    await driver.pressControl('Export and share');
    await driver.captureScene('export-progress', 'Exporting…');
    exportStall.resumeCalls();
    await driver.captureScene('export-result', '3 messages exported');
    await driver.closeSheet('Done');

    await driver.pressControl('Restore');
    await driver.captureScene('restore', 'Restore 3 messages');
    await driver.pressControl(/^Mailbox ?Inbox/);
    await driver.captureScene('restore-mailbox', driver.getControl('Sent', 'radio'));
    await driver.pressControl('Sent', 'radio');
    driver.host.setConditions({ isOffline: true });
    await driver.pressControl('Restore');
    await driver.captureScene('restore-offline', 'No connection');
    driver.host.setConditions({ isOffline: false });
    const restoreStall = driver.stallCalls('readFile', 1);
    await driver.pressControl('Retry');
    await restoreStall.stalled;
    await driver.captureScene('restore-progress', 'Restoring to Personal…');
    restoreStall.resumeCalls();
    await driver.captureScene('restore-toast', 'Restored 3 messages');

    await selectMessages(driver, 2);
    await driver.pressControl('Delete');
    await driver.captureScene('delete', 'Delete 2 messages?');
    await driver.closeSheet('Delete messages');
    await driver.pressControl('Accounts', 'tab');
    await driver.pressControl(/^Personal/);
    await driver.pressControl(/^Archive deleted messages again…/);
    await driver.captureScene('archive-again', 'deleted messages again?');

    await driver.app.restart('/run-history');
    await driver.pressControl(/3 exported/);
    await driver.captureScene('export-summary', '3 messages exported');
    await driver.pressControl('Done');
    await driver.pressControl(/3 restored/);
    await driver.captureScene('restore-summary', '3 messages restored');
  },
};
