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
  /** Resolves to the count of EXAMINE commands at the time of each message file's write. */
  async function syncAndCountExaminations({ archive, server, sync }) {
    const { fileSystem, clock } = archive.ports;
    const { writeFile } = fileSystem;
    const examineCounts = [];
    jest.spyOn(fileSystem, 'writeFile').mockImplementation(async (path, bytes) => {
      await clock.yieldToEventLoop();
      examineCounts.push(server.getCommandTexts('EXAMINE').length);
      await writeFile(path, bytes);
    });
    await sync();
    return examineCounts;
  }

  // Each mailbox is opened once to scan it and once to download from it.
  it('requests the next mailbox, and no later one, while a mailbox is stored', async () => {
    const fixture = await openSyncFixture();
    for (const name of ['INBOX', 'Work', 'Zoo']) addServerMessages(fixture.user, name, [name]);
    expect(await syncAndCountExaminations(fixture)).toEqual([5, 6, 6]);
  });

  it('requests the next mailbox as soon as the last batch has arrived', async () => {
    const fixture = await openSyncFixture();
    const attachments = [{ filename: 'a.bin', content: new Uint8Array(800_000) }];
    fixture.user.addMessage('INBOX', buildMessage({ subject: 'First batch', attachments }));
    addServerMessages(fixture.user, 'INBOX', ['Second batch']);
    addServerMessages(fixture.user, 'Work', ['Next mailbox']);
    expect(await syncAndCountExaminations(fixture)).toEqual([4, 4, 4]);
  });
});
