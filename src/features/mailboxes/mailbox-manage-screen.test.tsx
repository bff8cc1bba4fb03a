import { fireEvent, screen } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import { addMail } from '../../../test/screens/message-steps';
import { renderApp } from '../../../test/screens/render-app';
import { renderWithAccount } from '../../../test/screens/render-with-account';
import { pressButton, typeText, waitUntilTextIsGone } from '../../../test/screens/user-actions';
import { listSubjects } from '../../../test/test-account';
import { addMessages } from '../../../test/test-archive';
import { createMailbox, findOrCreateMailbox } from '../../core/archive/mailboxes/create-mailbox';
import { flattenMailboxTree, getMailboxTree } from '../../core/archive/mailboxes/mailbox-tree';

async function seedMailboxes(archive) {
  await addMail(archive, { Inbox: [{ subject: 'Lease' }], Receipts: [{ subject: 'Bicycle' }] });
  const parentId = await findOrCreateMailbox(archive, { parentId: null, name: 'Receipts' });
  const travelId = await createMailbox(archive, { parentId, name: 'Travel' });
  await addMessages(archive, [buildMessage({ subject: 'Hotel' })], {
    resolveMailboxId: async () => travelId,
  });
  await createMailbox(archive, { parentId: null, name: 'Unused' });
}

async function chooseAction(mailboxName, actionTitle) {
  await pressButton(new RegExp(`^${mailboxName}, .*options$`));
  await pressButton(actionTitle);
}

async function renderAction(mailboxName, actionTitle) {
  const app = await renderApp({ url: '/mailboxes', seed: seedMailboxes });
  await chooseAction(mailboxName, actionTitle);
  return app;
}

async function listPaths(app) {
  const tree = await getMailboxTree(await app.getArchive());
  return flattenMailboxTree(tree).map(({ pathNames }) => pathNames.join('/'));
}

it('opens on the name sheet for ?create=1 and adds a top-level mailbox', async () => {
  await renderApp({ url: '/mailboxes?create=1' });

  await typeText('Name', '  Taxes ');
  await pressButton('Create');

  expect(await screen.findByLabelText('Taxes, 0 messages, options')).toBeOnTheScreen();
});

it('adds a mailbox inside another', async () => {
  const app = await renderAction('Travel', 'New mailbox inside');

  await typeText('Name', 'Lisbon');
  await pressButton('Create');

  await screen.findByText('Lisbon');
  expect(await listPaths(app)).toContain('Receipts/Travel/Lisbon');
});

it('renames a mailbox', async () => {
  await renderAction('Receipts', 'Rename');

  await typeText('Name', 'Bills');
  await pressButton('Save');

  expect(await screen.findByLabelText('Bills, 1 message, options')).toBeOnTheScreen();
});

it.each([
  [' ', 'Enter a name.'],
  ['Inbox', 'Another mailbox here has this name. Choose a different one.'],
])('refuses the name "%s" and keeps it in the field', async (name, expectedError) => {
  await renderAction('Receipts', 'Rename');

  await typeText('Name', name);
  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

it('moves a mailbox to a parent outside its own subtree', async () => {
  const app = await renderAction('Receipts', 'Move to…');

  const parentRow = await screen.findByLabelText('Unused');
  expect(screen.queryByLabelText('Receipts / Travel')).toBeNull();
  fireEvent.press(parentRow);

  await screen.findByText('Moved “Receipts” to Unused');
  expect(await listPaths(app)).toContain('Unused/Receipts/Travel');
});

it('deletes a mailbox with its descendants once its name is typed exactly', async () => {
  const app = await renderAction('Receipts', 'Delete…');

  await typeText('Type Receipts to confirm', 'receipts');
  expect(screen.getByText('All 2 exist only on this phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete mailbox' })).toBeDisabled();
  await typeText('Type Receipts to confirm', 'Receipts');
  await pressButton('Delete mailbox');

  await waitUntilTextIsGone('Travel');
  expect(await listSubjects(await app.getArchive())).toEqual(['Lease']);
});

it('deletes an empty mailbox without a typed name', async () => {
  const app = await renderAction('Unused', 'Delete…');

  await pressButton('Delete mailbox');

  await screen.findByText('Deleted “Unused”');
  expect(await listPaths(app)).toEqual(['Inbox', 'Receipts', 'Receipts/Travel']);
});

it('counts every mailbox of an account before deleting its root', async () => {
  const archivedSubjects = { INBOX: ['Lease'], Receipts: ['Bicycle'] };
  const { account } = await renderWithAccount({ archivedSubjects, url: '/mailboxes' });

  await chooseAction(account.label, 'Delete…');

  expect(
    await screen.findByText(/the 2 mailboxes inside it and their 2 messages/),
  ).toBeOnTheScreen();
});
