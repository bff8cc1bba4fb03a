import { screen, waitFor } from '@testing-library/react-native';

import { FakeImapServer } from '../imap-server/fake-imap-server';
import { createInProcessTls } from '../imap-server/in-process-tls';
import { TEST_CONNECTION, TEST_PASSWORD } from '../test-account';
import { createTestPorts } from '../test-archive';
import { renderApp } from './render-app';
import { fireWhenFound, pressButton, pressControl, typeText } from './user-actions';

export const DELETION_SWITCH = 'Delete from server after archiving';

/** Starts a fresh install on Account Form, beside a server that accepts the test login. */
export async function renderWithServer({ profile = undefined, ports = {}, ...options } = {}) {
  const server = new FakeImapServer({ profile });
  const user = server.addUser(TEST_CONNECTION.username, TEST_PASSWORD);
  const app = await renderApp({
    url: '/account/new',
    ports: createTestPorts({ tls: createInProcessTls(server), ...ports }),
    ...options,
  });
  return { ...app, server, user };
}

/** Types the test login into Account Form. `fields` replaces any of its values. */
export async function fillAccountForm(fields = {}) {
  const values = { ...TEST_CONNECTION, password: TEST_PASSWORD, ...fields };
  await typeText('Name', values.label);
  await typeText('Username', values.username);
  await typeText('Host', values.host);
  await typeText('Port (TLS)', String(values.port));
  await typeText(/^(App-specific password|Password)$/, values.password);
}

/** Goes from an empty Account Form to Mailbox Selection with its mailboxes listed. */
export async function addAccount(fields = {}) {
  await fillAccountForm(fields);
  await pressButton('Test connection');
  await pressButton('Save and choose mailboxes');
  await screen.findByRole('radio', { name: 'Archive selected' });
}

export function toggleMailbox(name) {
  return pressControl('checkbox', name);
}

export function setSwitch(label, isOn) {
  return fireWhenFound(() => screen.findByLabelText(label), 'valueChange', isOn);
}

/** The native switch holds its state in `value` on iOS and in `on` on Android. */
export function isSwitchOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

/** Turns on deletion in Mailbox Selection and confirms it. */
export async function confirmServerDeletion() {
  await setSwitch(DELETION_SWITCH, true);
  await pressButton('Delete after archiving');
  await waitFor(() => expect(isSwitchOn(DELETION_SWITCH)).toBe(true));
}

/** Goes from Mailbox Selection to the summary of the run. */
export async function saveAndArchive() {
  await pressButton('Save and archive');
  await screen.findByRole('button', { name: 'Done' });
}

/** Chooses `action` in the sheet of the account that has `label`, on the Accounts tab. */
export async function chooseAccountAction(action, label = TEST_CONNECTION.label) {
  await pressButton(label);
  await pressButton(action);
}
