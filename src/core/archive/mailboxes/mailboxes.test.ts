import { buildMessage } from '../../../../test/build-message';
import { addServerMessages, openSyncFixture } from '../../../../test/test-account';
import { addMessages, listMessages, openTestArchive } from '../../../../test/test-archive';
import { createDistinctMailbox, createMailbox } from './create-mailbox';
import { deleteMailbox, updateMailbox } from './edit-mailbox';
import { flattenMailboxTree, getMailboxTree } from './mailbox-tree';

async function listPaths(archive) {
  return flattenMailboxTree(await getMailboxTree(archive)).map((node) => node.pathNames.join('/'));
}

async function createNestedArchive() {
  const archive = await openTestArchive();
  const parentId = await createMailbox(archive, { parentId: null, name: 'Receipts' });
  const childId = await createMailbox(archive, { parentId, name: 'Travel' });
  return { archive, parentId, childId };
}

it('orders siblings by role, then by name with numbers by value', async () => {
  const archive = await openTestArchive();
  for (const options of [{ name: 'Box 10' }, { name: 'Sent', role: 'sent' }, { name: 'box 9' }]) {
    await createMailbox(archive, { parentId: null, ...options });
  }

  expect(await listPaths(archive)).toEqual(['Sent', 'box 9', 'Box 10']);
});

it('rejects the name of a sibling', async () => {
  const { archive, parentId } = await createNestedArchive();

  await expect(createMailbox(archive, { parentId, name: ' Travel ' })).rejects.toMatchObject({
    code: 'mailboxNameInUse',
  });
});

it.each([' ', 'x'.repeat(101)])('rejects the name %j', async (name) => {
  const archive = await openTestArchive();

  await expect(createMailbox(archive, { parentId: null, name })).rejects.toMatchObject({
    name: 'ValidationError',
  });
});

it('numbers a generated name within the length limit', async () => {
  const archive = await openTestArchive();
  const options = { parentId: null, name: 'x'.repeat(150) };

  await createDistinctMailbox(archive, options);
  await createDistinctMailbox(archive, options);

  expect(await listPaths(archive)).toEqual([`${'x'.repeat(96)} (2)`, 'x'.repeat(100)]);
});

it('renames a mailbox and moves it to the top level', async () => {
  const { archive, childId } = await createNestedArchive();

  await updateMailbox(archive, childId, { name: 'Trips', parentId: null });

  expect(await listPaths(archive)).toEqual(['Receipts', 'Trips']);
});

it('rejects a new name of 101 characters', async () => {
  const { archive, childId } = await createNestedArchive();

  await expect(updateMailbox(archive, childId, { name: 'x'.repeat(101) })).rejects.toMatchObject({
    name: 'ValidationError',
  });
});

it('refuses to move a mailbox into its own descendant', async () => {
  const { archive, parentId, childId } = await createNestedArchive();

  await expect(updateMailbox(archive, parentId, { parentId: childId })).rejects.toThrow('subtree');
});

it('deletes a mailbox with its descendants and only their messages', async () => {
  const { archive, parentId, childId } = await createNestedArchive();
  await addMessages(archive, [buildMessage({})], { resolveMailboxId: async () => childId });
  await addMessages(archive, [buildMessage({ subject: 'Elsewhere' })]);

  await deleteMailbox(archive, parentId);

  expect(await listPaths(archive)).toEqual(['Inbox']);
  expect(await listMessages(archive)).toMatchObject([{ subject: 'Elsewhere' }]);
});

it('does not archive the messages of a deleted mailbox again', async () => {
  const { archive, user, sync } = await openSyncFixture();
  addServerMessages(user, 'INBOX', ['Lease']);
  await sync();

  await deleteMailbox(archive, (await listMessages(archive))[0].mailboxId);

  expect(await sync()).toMatchObject({ state: 'completed', fetchedCount: 0 });
});
