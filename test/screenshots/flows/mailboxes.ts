import type { Flow } from '../flow';

export const mailboxesFlow: Flow = {
  name: 'mailboxes',
  seed: 'typical',
  async execute(driver) {
    await driver.pressControl('Edit');
    await driver.captureScene('manage', driver.getControl(/^Inbox, .*options/));
    await driver.pressControl(/^Inbox, .*options/);
    await driver.captureScene('menu', 'New mailbox inside');
    await driver.pressControl('Rename');
    await driver.fillField('Name', 'Sent');
    await driver.pressControl('Save');
    await driver.captureScene('rename', driver.page.getByRole('alert'));
    await driver.closeSheet('Cancel');

    await driver.pressControl(/^Inbox, .*options/);
    await driver.pressControl('Move to…');
    await driver.captureScene('move', 'Top level');
    await driver.closeSheet('Cancel');
    await driver.pressControl(/^Inbox, .*options/);
    await driver.pressControl('Delete…');
    await driver.fillField('Type Inbox to confirm', 'Inbox');
    await driver.captureScene('delete', 'Delete “Inbox”?');
    await driver.closeSheet('Cancel');

    await driver.pressControl('New mailbox');
    await driver.fillField('Name', 'Taxes');
    await driver.captureScene('create', 'Create');
    await driver.closeSheet('Create');
    await driver.pressControl('Done');
    await driver.pressControl('Taxes, 0 messages');
    await driver.captureScene('empty', 'This mailbox is empty');
  },
};
