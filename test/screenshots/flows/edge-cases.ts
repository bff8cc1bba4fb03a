import type { Flow } from '../flow';
import { chooseAccountAction, getMessageRows, openInbox } from '../steps';

/** Part of each subject, in the order of the inbox. */
const SUBJECTS_BY_SCENE = {
  'long-subject': 'Minutes of the extraordinary',
  'no-subject': 'No subject',
  'no-sender': 'No sender and no body',
  'no-recipient': 'No recipient',
  emoji: 'invited',
  recipients: 'To all 200 members',
  'unbroken-text': 'WWWW',
  markup: 'Markup',
  'forty-attachments': 'Forty attachments',
  'wide-table': 'A table wider',
  'long-text': 'Two thousand lines',
};

export const edgeCaseMailFlow: Flow = {
  name: 'edge-case-mail',
  seed: 'edgeCases',
  async execute(driver) {
    await openInbox(driver);
    await driver.captureScene('list', 'No subject');
    await getMessageRows(driver).first().click();
    for (const [sceneName, name] of Object.entries(SUBJECTS_BY_SCENE)) {
      await driver.captureScene(sceneName, driver.page.getByRole('heading', { name }));
      if (sceneName === 'recipients') {
        await driver.pressControl('Show details');
        await driver.captureScene('recipient-details', 'Change text encoding');
        await driver.closeSheet('Done');
      }
      await driver.pressControl('Next message');
    }
    await driver.captureScene('undecodable', 'Some text couldn’t be read');
    await driver.pressControl('Choose encoding');
    await driver.captureScene('encodings', 'Automatic');
  },
};

export const edgeCaseMailboxesFlow: Flow = {
  name: 'edge-case-mailboxes',
  seed: 'edgeCases',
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
