import type { Flow } from '../flow';
import { chooseAccountAction, getLoadingIndicator } from '../steps';

const SUMMARY_SCROLL_DISTANCE = 2000;

export const accountFormFlow: Flow = {
  name: 'account-form',
  async execute(driver) {
    const { host, port, username, password } = driver.host.getSampleAccount();
    await driver.pressControl('Add account');
    await driver.captureScene('blank', 'Step 1 of 2');
    await driver.pressControl('Gmail', 'radio');
    await driver.pressControl('How to get an app password');
    await driver.captureScene('password-help', 'Open in browser');
    await driver.closeSheet('Done');
    await driver.pressControl('Other', 'radio');
    await driver.pressControl('Test connection');
    await driver.captureScene('invalid', driver.page.getByRole('alert'));

    await driver.fillField('Name', 'Personal');
    await driver.fillField('Username', username);
    await driver.fillField('Host', host);
    await driver.fillField('Port (TLS)', String(port));
    await driver.fillField('App-specific password', 'incorrect');
    await driver.pressControl('Test connection');
    await driver.captureScene('rejected', 'Authentication failed');
    await driver.pressControl('Cancel');
    await driver.captureScene('discard', 'Discard your changes?');
    await driver.closeSheet('Keep editing');
    await driver.fillField('App-specific password', password);
    await driver.pressControl('Test connection');
    await driver.captureScene('connected', 'mailboxes found');

    const { resumeCalls } = driver.stallCalls('connectSocket');
    await driver.pressControl('Save and choose mailboxes');
    await driver.captureScene('mailboxes-loading', getLoadingIndicator(driver));
    resumeCalls();
    await driver.captureScene('mailboxes', 'messages fit');
    await driver.pressControl('Delete from server after archiving', 'switch');
    await driver.captureScene('server-deletion', 'Checked first');
    await driver.closeSheet('Delete after archiving');
    await driver.pressControl('Save only');
    await driver.captureScene('saved', 'Not archived yet');
    await chooseAccountAction(driver, 'Free up space');
    await driver.captureScene('nothing-to-remove', 'Nothing to remove');
    await driver.pressControl('Back');
    driver.host.setConditions({ isOffline: true });
    await chooseAccountAction(driver, 'Choose mailboxes');
    await driver.captureScene('server-deletion-offline', 'No connection');
  },
};

export const accountsFlow: Flow = {
  name: 'accounts',
  seed: 'typical',
  path: '/accounts',
  async execute(driver) {
    await driver.pressControl('Add account');
    await driver.pressControl('Exchange', 'radio');
    await driver.captureScene('microsoft', 'Sign in with Microsoft');
    await driver.fillField('Name', 'Work');
    await driver.fillField('Username', 'n.lindqvist@work.example.com');
    await driver.pressControl('Sign in with Microsoft');
    await driver.pressControl('Save and choose mailboxes');
    await driver.pressControl('Save and archive');
    await driver.waitFor('View new messages');
    await driver.page.getByText('Finished in').hover();
    await driver.page.mouse.wheel(0, SUMMARY_SCROLL_DISTANCE);
    await driver.captureScene('excluded-mailboxes', 'mailboxes not selected');
    await driver.pressControl('Junk Email, not selected');
    await driver.waitFor('Mailboxes to archive');

    await driver.app.restart('/');
    await driver.captureScene('home', 'n.lindqvist@work.example.com');
    await driver.pressControl('Settings', 'tab');
    await driver.pressControl('Free up space on a server');
    await driver.captureScene('choice', 'Which account?');
    await driver.closeSheet();
    await driver.pressControl('Accounts', 'tab');
    await driver.captureScene('list', 'Server almost full');
    await driver.pressControl(/^Personal/);
    await driver.captureScene('actions', 'Edit account');
    await driver.pressControl('Delete account…');
    await driver.captureScene('delete', 'nothing changes on the server');
    await driver.closeSheet('Cancel');

    await chooseAccountAction(driver, 'Edit account');
    await driver.captureScene('edit', 'Test connection');
    await driver.pressControl('Cancel');
    driver.host.setConditions({ isOffline: true });
    await chooseAccountAction(driver, 'Choose mailboxes');
    await driver.captureScene('mailboxes-offline', 'No connection');
  },
};
