import type { Flow } from '../flow';
import { getLoadingIndicator, getMessageRows, openInbox, openSearchResult } from '../steps';

export const viewerFlow: Flow = {
  name: 'viewer',
  seed: 'typical',
  async execute(driver) {
    const body = driver.page.locator('iframe').last().contentFrame();
    await openInbox(driver);
    const { resumeCalls } = driver.stallCalls('readFile');
    await getMessageRows(driver).filter({ hasText: 'Kitchen shelves' }).click();
    await driver.captureScene('loading', getLoadingIndicator(driver));
    resumeCalls();
    await driver.captureScene('message', body.getByText('Hi Nora'));
    await driver.pressControl('Show details');
    await driver.captureScene('details', 'Change text encoding');
    await driver.closeSheet('Done');
    await driver.pressControl('Restore');
    await driver.captureScene('restore', 'Restore to inbox');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Export');
    await driver.captureScene('export', 'Message file (.eml)');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Delete');
    await driver.captureScene('delete', 'Delete this message?');
    await driver.closeSheet('Cancel');
    await driver.pressControl(/^Show \d+ attachment/);
    await driver.captureScene('attachments', driver.getControl('Done'));
    await driver.pressControl(/Image · /);
    await driver.captureScene('image', body.locator('img'));

    await driver.app.restart('/search');
    await openSearchResult(driver, 'Your hold is ready');
    await body.getByRole('link').click();
    await driver.captureScene('link', 'Open this link?');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Back to Search');
    await driver.fillField('Search all mail', 'unsubscribe');
    await getMessageRows(driver).filter({ hasText: 'Newsletters' }).first().click();
    await driver.captureScene('newsletter', body.locator('table'));
    await driver.pressControl('Back to Search');
    await openSearchResult(driver, 'دعوة إلى العشاء');
    await driver.captureScene('right-to-left', body.getByText(/\S/));
    await driver.pressControl('Back to Search');
    await openSearchResult(driver, 'Fwd: Boiler repair');
    await driver.pressControl(/^Show 1 attachment/);
    await driver.closeSheet(/^Boiler repair\.eml/);
    await driver.captureScene('attached-message', body.getByText(/\S/));
    await driver.pressControl('Back to Message');
    await driver.pressControl('Back to Search');

    driver.failCalls('readFile');
    await openSearchResult(driver, 'That lentil recipe');
    await driver.captureScene('damaged', driver.getControl('Verify archive'));
  },
};
