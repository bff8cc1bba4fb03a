import type { Flow } from '../flow';
import { chooseAccountAction, getMessageRows, openInbox, openSearchResult } from '../steps';

const SUBJECTS_BY_SCENE = {
  'long-subject': 'Minutes of the extraordinary',
  'no-sender': 'No sender and no body',
  emoji: 'invited',
  'unbroken-text': 'WWWW',
  'wide-table': 'A table wider',
  'forty-attachments': 'Forty attachments',
  recipients: 'To all 200 members',
};

export const awkwardMailFlow: Flow = {
  name: 'awkward-mail',
  seed: 'awkward',
  async execute(driver) {
    await openInbox(driver);
    await driver.captureScene('list', 'No subject');
    await getMessageRows(driver).filter({ hasText: 'This message has no subject' }).click();
    await driver.captureScene('no-subject', driver.getControl('Show details'));
    await driver.pressControl('Back to Inbox');

    await driver.pressControl('Search', 'tab');
    for (const [sceneName, subject] of Object.entries(SUBJECTS_BY_SCENE)) {
      await openSearchResult(driver, subject);
      await driver.captureScene(sceneName, driver.getControl('Show details'));
      await driver.pressControl('Back to Search');
    }
    await openSearchResult(driver, SUBJECTS_BY_SCENE.recipients);
    await driver.pressControl('Show details');
    await driver.captureScene('recipient-details', 'Change text encoding');
    await driver.closeSheet('Done');
    await driver.pressControl('Back to Search');

    await driver.fillField('Search all mail', 'from:oleg');
    await getMessageRows(driver).filter({ hasText: 'Oleg' }).click();
    await driver.captureScene('undecodable', 'Some text couldn’t be read');
    await driver.pressControl('Choose encoding');
    await driver.captureScene('encodings', 'Automatic');
  },
};

export const awkwardMailboxesFlow: Flow = {
  name: 'awkward-mailboxes',
  seed: 'awkward',
  async execute(driver) {
    for (const name of ['Projects', 'Région', 'Client', 'Year & quarter', '資料']) {
      await driver.pressControl(`Expand ${name} 1`);
    }
    await driver.captureScene('home', 'Final versions 1');
    await driver.pressControl(/^Correspondence with/);
    await driver.captureScene('long-name', getMessageRows(driver));
    await driver.pressControl('Mailbox');
    await driver.captureScene('picker', driver.getControl('Find a mailbox', 'searchbox'));
    await driver.closeSheet('Cancel');
    await driver.pressControl('Back to Archive');

    await driver.pressControl('Edit');
    await driver.captureScene('manage', driver.getControl(/^Correspondence with.*options/));
    await driver.pressControl(/^Correspondence with.*options/);
    await driver.pressControl('Delete…');
    await driver.captureScene('delete', 'Delete mailbox');
    await driver.closeSheet('Cancel');
    await driver.pressControl('Done');

    await driver.pressControl('Accounts', 'tab');
    await chooseAccountAction(driver, 'Choose mailboxes');
    await driver.captureScene('selection', 'Nothing new to archive');
  },
};
