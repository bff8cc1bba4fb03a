import { buildMessage } from '../../../../test/build-message';
import { runRestore } from '../../../../test/server-deletion';
import { openSyncFixture } from '../../../../test/test-account';
import { addMessages, listMessages } from '../../../../test/test-archive';
import { deleteMessages } from '../messages/edit-messages';

const DATE = new Date(Date.UTC(2019, 2, 4, 5, 6, 7));
const DROP = { type: 'drop' };

describe.each([
  ['no Message-ID', null, '<assigned@example.com>'],
  ['a shared Message-ID', '<shared@example.com>', '<shared@example.com>'],
])('an upload to Exchange with %s', (_description, messageId, storedMessageId) => {
  const fields = { subject: 'Report', date: DATE, messageId };
  const buildStored = (text, subject = fields.subject) =>
    buildMessage({ ...fields, subject, messageId: storedMessageId, text });

  let fixture;
  let inbox;
  let ids;

  const restore = (id) => runRestore(fixture.archive, fixture.account, { messageIds: [id] });
  const addServerMessage = (rawMessage) =>
    fixture.user.addMessage('INBOX', rawMessage, { internalDate: DATE });

  /** The server stores and rewrites the message, and the run never learns that. */
  async function restoreWithoutOutcome(id) {
    fixture.server.addFault({
      command: 'APPEND',
      after: () => fixture.archive.runs.cancelActiveRun(),
    });
    await restore(id);
    inbox.messages.at(-1).rawMessage = buildStored('Converted');
  }

  async function restoreWithoutEffect(id) {
    fixture.server.addFault({ command: 'APPEND', before: DROP });
    await restore(id);
  }

  beforeEach(async () => {
    fixture = await openSyncFixture({ connection: { provider: 'exchange' } });
    inbox = fixture.user.getMailbox('INBOX');
    await addMessages(
      fixture.archive,
      ['First', 'Second'].map((text) => buildMessage({ ...fields, text })),
    );
    ids = (await listMessages(fixture.archive)).map(({ id }) => id);
  });

  it('succeeds if its response is lost', async () => {
    fixture.server.addFault({
      command: 'APPEND',
      after() {
        inbox.messages[0].rawMessage = buildStored('Converted');
        return DROP;
      },
    });

    expect(await restore(ids[0])).toMatchObject({ succeededCount: 1, failedCount: 0 });
  });

  it('is not repeated by any later retry', async () => {
    await restoreWithoutOutcome(ids[0]);

    await restore(ids[0]);
    await restore(ids[0]);

    expect(inbox.messages).toHaveLength(1);
  });

  it('is not repeated after a sync has archived the rewritten copy', async () => {
    await restoreWithoutOutcome(ids[0]);
    await fixture.sync();

    expect(await restore(ids[0])).toMatchObject({ duplicateCount: 1 });
  });

  it('is not confused with mail that was there before', async () => {
    addServerMessage(buildStored('Other'));
    await restoreWithoutEffect(ids[0]);

    expect(await restore(ids[0])).toMatchObject({ succeededCount: 1 });
  });

  it('is not confused with later mail that has another subject', async () => {
    await restoreWithoutEffect(ids[0]);
    addServerMessage(buildStored('Other', 'Another subject'));

    expect(await restore(ids[0])).toMatchObject({ succeededCount: 1 });
  });

  it('is not confused with the later upload of another message', async () => {
    await restoreWithoutEffect(ids[0]);
    await restore(ids[1]);

    expect(await restore(ids[0])).toMatchObject({ succeededCount: 1 });
  });

  it('is not confused with another upload whose outcome is unknown', async () => {
    await restoreWithoutEffect(ids[0]);
    await restoreWithoutOutcome(ids[1]);

    expect(await restore(ids[0])).toMatchObject({ succeededCount: 1 });
  });

  it('is not confused with the upload of a message that was since deleted', async () => {
    await restoreWithoutEffect(ids[0]);
    await restore(ids[1]);
    await deleteMessages(fixture.archive, [ids[1]]);

    expect(await restore(ids[0])).toMatchObject({ succeededCount: 1 });
  });
});
