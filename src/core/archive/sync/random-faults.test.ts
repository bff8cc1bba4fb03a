import fc from 'fast-check';

import { buildMessage } from '../../../../test/build-message';
import { listSubjects, openSyncFixture } from '../../../../test/test-account';

const MAILBOX_NAMES = ['INBOX', 'Work', 'Zoo'];
const MESSAGE_NAMES = ['a', 'b', 'c'];

const FAULT_HOOKS = {
  drop: () => ({ type: 'drop' }),
  dropInResponse: () => ({ type: 'drop', afterBytes: 400 }),
  no: () => ({ type: 'no', text: 'Unavailable' }),
  bye: () => ({ type: 'bye', text: 'Closing' }),
  cancel: ({ archive }) => archive.runs.cancelActiveRun(),
  reverseUids({ user }) {
    for (const name of MAILBOX_NAMES) {
      user.changeUidValidity(name, user.getMailbox(name).messages.reverse());
    }
  },
  failFileWrite({ archive }) {
    jest.spyOn(archive.ports.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('EIO'));
  },
};

const faultsArbitrary = fc.array(
  fc.record({
    hookName: fc.constantFrom(...Object.keys(FAULT_HOOKS)),
    skipCount: fc.nat(16),
    times: fc.integer({ min: 1, max: 3 }),
  }),
  { minLength: 1, maxLength: 4 },
);

/** Every mailbox has the same UIDs, so a response that is attributed to another one is accepted. */
async function syncWithFaults(faults) {
  const fixture = await openSyncFixture();
  for (const mailboxName of MAILBOX_NAMES) {
    for (const name of MESSAGE_NAMES) {
      const subject = `${mailboxName}-${name}`;
      fixture.user.addMessage(mailboxName, buildMessage({ subject }), { flags: [subject] });
    }
  }
  for (const { hookName, ...timing } of faults) {
    const before = () => FAULT_HOOKS[hookName](fixture);
    fixture.server.addFault({ command: /^(EXAMINE|UID) /, ...timing, before });
  }
  await fixture.sync();
  fixture.server.clearFaults();
  jest.restoreAllMocks();
  return fixture;
}

it('records each message with its own mailbox, UID and flags, whatever faults occur', async () => {
  const property = fc.asyncProperty(faultsArbitrary, async (faults) => {
    const { archive, user } = await syncWithFaults(faults);

    const rows = await archive.database.query(
      `SELECT path, server_locations.uid_validity AS uidValidity, uid, subject, flags
        FROM server_locations JOIN messages ON messages.id = message_id
        JOIN server_mailboxes ON server_mailboxes.id = server_mailbox_id`,
    );
    for (const { path, uidValidity, uid, subject, flags } of rows) {
      const mailbox = user.getMailbox(path);
      expect([subject.split('-')[0], JSON.parse(flags)]).toEqual([path, [subject]]);
      if (mailbox.uidValidity !== uidValidity) continue;
      expect(mailbox.findMessage(uid).flags).toEqual([subject]);
    }
  });
  await fc.assert(property, { seed: 20230307, numRuns: 20 });
});

it('archives the rest in the next run, whatever faults occur', async () => {
  const expectedSubjects = MAILBOX_NAMES.flatMap((mailboxName) =>
    MESSAGE_NAMES.map((name) => `${mailboxName}-${name}`),
  );
  const property = fc.asyncProperty(faultsArbitrary, async (faults) => {
    const { archive, sync } = await syncWithFaults(faults);

    await sync();

    expect(await listSubjects(archive)).toEqual(expectedSubjects);
  });
  await fc.assert(property, { seed: 20230308, numRuns: 20 });
});
