import { buildMessage } from '../../../../test/build-message';
import { addServerMessages, listSubjects, openSyncFixture } from '../../../../test/test-account';
import { addMessages } from '../../../../test/test-archive';

async function openOverfullAccount(archiveOrder, messageLimit) {
  const fixture = await openSyncFixture({
    settings: { messageLimit },
    selection: { archiveOrder },
  });
  const addMessage = (mailboxName, year, textLength) =>
    fixture.user.addMessage(
      mailboxName,
      buildMessage({ subject: String(year), text: 'x'.repeat(textLength) }),
      { internalDate: new Date(year, 0) },
    );
  const messages = [
    addMessage('INBOX', 2022, 10),
    addMessage('INBOX', 2019, 900),
    addMessage('Work', 2023, 10),
    addMessage('Work', 2018, 10),
    addMessage('Work', 2020, 500),
  ];
  return { ...fixture, messages };
}

describe('a selection that exceeds the message limit', () => {
  it.each([
    ['oldest', ['2018', '2019']],
    ['newest', ['2022', '2023']],
    ['largest', ['2019', '2020']],
  ])('takes the %s messages across mailboxes', async (archiveOrder, expectedSubjects) => {
    const { archive, sync } = await openOverfullAccount(archiveOrder, 2);
    await sync();
    expect(await listSubjects(archive)).toEqual(expectedSubjects);
  });

  it('counts the rest as over the limit in each mailbox', async () => {
    const { sync } = await openOverfullAccount('oldest', 2);
    expect(await sync()).toMatchObject({
      state: 'limitReached',
      sources: [
        { state: 'stopped', counts: { addedCount: 1, overLimitCount: 1 } },
        { state: 'stopped', counts: { addedCount: 1, overLimitCount: 2 } },
      ],
    });
  });

  it('gives the capacity that a duplicate leaves to the next message', async () => {
    const { archive, messages, sync } = await openOverfullAccount('oldest', 3);
    await addMessages(archive, [messages[3].rawMessage]);
    await sync();
    expect(await listSubjects(archive)).toEqual(['2018', '2019', '2020']);
  });

  it('finds the server copies of a full archive that has no locations', async () => {
    const { archive, sync } = await openOverfullAccount('oldest', 3);
    await sync();
    await archive.database.executeBatch([{ sql: 'DELETE FROM server_locations' }]);
    expect(await sync()).toMatchObject({ duplicateCount: 3, overLimitCount: 2 });
  });

  it('completes if only duplicates remain when the archive is full', async () => {
    const { user, sync } = await openSyncFixture({ settings: { messageLimit: 1 } });
    user.copyMessage(addServerMessages(user, 'INBOX', ['A'])[0], 'Work');
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 1, duplicateCount: 1 });
  });
});

describe('several mailboxes with new mail', () => {
  it('requests the next mailbox before the previous one is committed', async () => {
    const { archive, server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['First']);
    addServerMessages(user, 'Work', ['Second']);
    const { executeBatch } = archive.database;
    const examineCounts = [];
    archive.database.executeBatch = async (statements) => {
      if (statements.some(({ sql }) => sql.startsWith('INSERT INTO messages'))) {
        await archive.ports.clock.yieldToEventLoop();
        examineCounts.push(server.getCommandTexts('EXAMINE').length);
      }
      await executeBatch(statements);
    };

    await sync();

    // Each mailbox is opened once to scan it and once to download from it.
    expect(examineCounts).toEqual([4, 4]);
  });
});
