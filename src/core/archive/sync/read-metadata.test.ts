import { buildMessage } from '../../../../test/build-message';
import { addServerMessages, listSubjects, openSyncFixture } from '../../../../test/test-account';
import { listMessages } from '../../../../test/test-archive';

const PREFETCH = /^UID FETCH 1:1000 /;

function listMetadataUidSets(server) {
  const texts = server.getCommandTexts('UID FETCH').filter((text) => text.includes('RFC822.SIZE'));
  return texts.map((text) => text.split(' ')[2]);
}

describe('the metadata of a mailbox that was never scanned', () => {
  it('is requested before the UIDs are known, and not again', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A', 'B']);
    await sync();
    expect(listMetadataUidSets(server)).toEqual(['1:1000']);
  });

  it('is completed for higher UIDs', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    user.findMailbox('INBOX').uidNext = 5_000;
    addServerMessages(user, 'INBOX', ['B']);
    expect(await sync()).toMatchObject({ addedCount: 2 });
    expect(listMetadataUidSets(server)).toEqual(['1:1000', '5000']);
  });

  it.each([{ type: 'no', text: 'Too many messages' }, { type: 'drop' }])(
    'is requested again after the fault $type',
    async (before) => {
      const { server, user, sync } = await openSyncFixture();
      addServerMessages(user, 'INBOX', ['A', 'B']);
      server.addFault({ command: PREFETCH, times: Infinity, before });
      expect(await sync()).toMatchObject({ state: 'completed', addedCount: 2, failedCount: 0 });
    },
  );

  it('is not requested with a repeated scan', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    server.addFault({ command: 'UID SEARCH', before: { type: 'drop' } });
    await sync();
    expect(listMetadataUidSets(server)).toEqual(['1']);
  });

  it('belongs to its own mailbox when UIDs are equal', async () => {
    const { archive, user, sync } = await openSyncFixture();
    user.addMessage('INBOX', buildMessage({ subject: 'A' }), { flags: ['\\Seen'] });
    user.addMessage('Work', buildMessage({ subject: 'B' }), { flags: ['\\Flagged'] });
    await sync();
    const messages = await listMessages(archive);
    expect(Object.fromEntries(messages.map(({ subject, flags }) => [subject, flags]))).toEqual({
      A: ['\\Seen'],
      B: ['\\Flagged'],
    });
  });

  it('is discarded if the server refuses the mailbox and keeps the previous one open', async () => {
    const { archive, server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    addServerMessages(user, 'Work', ['B']);
    server.addFault({ command: /EXAMINE "Work"/, before: { type: 'no', text: 'Denied' } });
    expect((await sync()).sources[1]).toMatchObject({ state: 'failed', totalAmount: 0 });
    expect(await listSubjects(archive)).toEqual(['A']);
  });
});
