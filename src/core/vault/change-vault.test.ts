import fs from 'node:fs';

import { addConfidentialMail, CONFIDENTIAL_WORDS } from '../../../test/confidential-mail';
import { CrashSimulator } from '../../../test/crash-simulator';
import { listMessages } from '../../../test/test-archive';
import {
  createVaultPorts,
  findWordsOnDisk,
  listDataEntries,
  listRecordPaths,
  PASSWORD,
  readArchiveContent,
  startTestSession,
} from '../../../test/test-session';

const NEW_PASSWORD = 'battery staple';

const RESTARTS = [
  (simulator) => simulator.restartAfterPowerLoss(),
  // The worst order: removals reach the disk, and the writes before them do not.
  (simulator) => simulator.restartAfterPowerLoss(({ type }) => type !== 'removal'),
  // The next start acts on unflushed files, and only then is the power cut.
  async (simulator) => {
    await startTestSession(await simulator.restartProcess());
    return simulator.restartAfterPowerLoss(({ type }) => type !== 'removal');
  },
];

async function createTemplate(isEncrypted) {
  const ports = createVaultPorts();
  const session = await startTestSession(ports);
  await addConfidentialMail(session.getArchive());
  if (isEncrypted) await session.enableEncryption(PASSWORD);
  const content = await readArchiveContent(session.getArchive());
  await session.close();
  const recordNames = listDataEntries(ports, 'vault-').join();
  return { directory: ports.fileSystem.dataDirectory, content, recordNames };
}

/** Crashes `operation` on a copy of `template` at each write step, and once after the last. */
async function* crashAtEveryStep(template, operation) {
  for (let stepCount = 0, hasCrashed = true; hasCrashed; stepCount += 1) {
    for (const restart of RESTARTS) {
      const simulator = new CrashSimulator(createVaultPorts());
      fs.cpSync(template.directory, simulator.ports.fileSystem.dataDirectory, { recursive: true });
      const session = await startTestSession(simulator.ports);
      await session.unlock(PASSWORD);

      simulator.crashAfterSteps(stepCount);
      const [{ status }] = await Promise.allSettled([operation(session, simulator.ports)]);
      hasCrashed = simulator.hasCrashed;
      const hasNewRecord =
        listDataEntries(simulator.ports, 'vault-').join() !== template.recordNames;

      const ports = await restart(simulator);
      const nextSession = await startTestSession(ports);
      yield { ports, session: nextSession, wasReportedDone: status === 'fulfilled' };
      await nextSession.close();
      // Until a new record exists, the restarts differ only in a copy that is discarded.
      if (!hasNewRecord) break;
    }
  }
}

it('keeps the archive intact at every step of turning encryption on', async () => {
  const template = await createTemplate(false);
  const statuses = new Set();

  const crashes = crashAtEveryStep(template, (session) => session.enableEncryption(PASSWORD));
  for await (const { ports, session, wasReportedDone } of crashes) {
    const { status } = session.getState();
    statuses.add(status);
    expect(status === 'locked' || !wasReportedDone).toBe(true);
    const expectedWords = status === 'locked' ? [] : CONFIDENTIAL_WORDS;
    expect(findWordsOnDisk(ports, CONFIDENTIAL_WORDS)).toEqual(expectedWords);
    await session.unlock(PASSWORD);
    expect(await readArchiveContent(session.getArchive())).toEqual(template.content);
  }

  expect([...statuses]).toEqual(['open', 'locked']);
});

it('keeps the archive intact at every step of turning encryption off', async () => {
  const template = await createTemplate(true);
  const statuses = new Set();

  const crashes = crashAtEveryStep(template, (session) => session.disableEncryption(PASSWORD));
  for await (const { ports, session, wasReportedDone } of crashes) {
    const { status } = session.getState();
    statuses.add(status);
    expect(status === 'open' || !wasReportedDone).toBe(true);
    expect(listDataEntries(ports, 'store-')).toHaveLength(1);
    await session.unlock(PASSWORD);
    expect(await readArchiveContent(session.getArchive())).toEqual(template.content);
  }

  expect([...statuses]).toEqual(['locked', 'open']);
});

it('keeps one working password at every step of changing it', async () => {
  const template = await createTemplate(true);
  const passwords = new Set();

  const crashes = crashAtEveryStep(template, (session) =>
    session.changePassword(PASSWORD, NEW_PASSWORD),
  );
  for await (const { session, wasReportedDone } of crashes) {
    const password = await session.unlock(NEW_PASSWORD).then(
      () => NEW_PASSWORD,
      () => session.unlock(PASSWORD).then(() => PASSWORD),
    );
    passwords.add(password);
    expect(password === NEW_PASSWORD || !wasReportedDone).toBe(true);
    expect(await readArchiveContent(session.getArchive())).toEqual(template.content);
  }

  expect([...passwords]).toEqual([PASSWORD, NEW_PASSWORD]);
});

it('ends with two identical records at every step of changing the password', async () => {
  const template = await createTemplate(true);

  const crashes = crashAtEveryStep(template, (session) =>
    session.changePassword(PASSWORD, NEW_PASSWORD),
  );
  for await (const { ports } of crashes) {
    const texts = listRecordPaths(ports).map((path) => fs.readFileSync(path, 'utf8'));
    expect(texts).toEqual([texts[0], texts[0]]);
  }
});

it('keeps the archive intact at every step of repairing a damaged record', async () => {
  const template = await createTemplate(true);

  const crashes = crashAtEveryStep(template, (session, ports) => {
    fs.truncateSync(listRecordPaths(ports)[1]);
    return session.start();
  });
  for await (const { session } of crashes) {
    await session.unlock(PASSWORD);
    expect(await readArchiveContent(session.getArchive())).toEqual(template.content);
  }
});

it('leaves all of the mail or none of it at every step of erasing', async () => {
  const template = await createTemplate(false);
  const outcomes = new Set();

  for await (const { ports, session } of crashAtEveryStep(template, (session) => session.erase())) {
    const messageCount = (await listMessages(session.getArchive())).length;
    const wordCount = findWordsOnDisk(ports, CONFIDENTIAL_WORDS).length;
    outcomes.add(`${messageCount} messages, ${wordCount} words`);
  }

  expect([...outcomes]).toEqual(['2 messages, 8 words', '0 messages, 0 words']);
});
