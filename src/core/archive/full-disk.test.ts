import { addConfidentialMail, CONFIDENTIAL_WORDS } from '../../../test/confidential-mail';
import { CrashSimulator } from '../../../test/crash-simulator';
import { listMessages } from '../../../test/test-archive';
import {
  createEncryptedArchive,
  createVaultPorts,
  findWordsOnDisk,
  PASSWORD,
  readAllFiles,
  startTestSession,
} from '../../../test/test-session';
import { clearRecentSearches } from '../search/recent-searches';
import { deleteMessages } from './messages/edit-messages';

const failWrite = () => Promise.reject(new Error('ENOSPC'));

/** SQLite creates a 32 KB shared-memory file when it opens a database, so opening fails too. */
function fillDisk({ databaseDriver, fileSystem }) {
  jest.spyOn(fileSystem, 'getFreeBytes').mockResolvedValue(0);
  jest.spyOn(fileSystem, 'writeFile').mockImplementation(failWrite);
  jest.spyOn(databaseDriver, 'open').mockImplementation(failWrite);
}

async function startSessionWithMail(ports) {
  const session = await startTestSession(ports);
  await addConfidentialMail(session.getArchive());
  return session;
}

describe('erasing', () => {
  it('removes the mail', async () => {
    const ports = createVaultPorts();
    const session = await startSessionWithMail(ports);
    fillDisk(ports);

    await session.erase();

    expect(findWordsOnDisk(ports, CONFIDENTIAL_WORDS)).toEqual([]);
  });

  it('leaves no file of a locked archive', async () => {
    const ports = createVaultPorts();
    await createEncryptedArchive(ports, addConfidentialMail);
    const session = await startTestSession(ports);
    fillDisk(ports);

    await session.erase();

    expect(readAllFiles(ports)).toEqual({});
  });

  it('never opens a partly erased archive after a crash at any step', async () => {
    const outcomes = new Set();
    for (let stepCount = 0, hasCrashed = true; hasCrashed; stepCount += 1) {
      const simulator = new CrashSimulator(createVaultPorts());
      const session = await startSessionWithMail(simulator.ports);
      fillDisk(simulator.ports);
      // With a second store, the order of the steps would depend on its random name.
      jest.spyOn(simulator.ports.fileSystem, 'createDirectory').mockImplementation(failWrite);
      simulator.crashAfterSteps(stepCount);
      await Promise.allSettled([session.erase()]);
      hasCrashed = simulator.hasCrashed;

      const nextSession = await startTestSession(await simulator.restartProcess());
      const { archive, error } = nextSession.getState();
      outcomes.add(archive ? `${(await listMessages(archive)).length} messages` : error.code);
    }

    expect([...outcomes]).toEqual(['2 messages', 'databaseMissing', '0 messages']);
  });
});

it('reports low storage if the database cannot be opened', async () => {
  const ports = createVaultPorts();
  await createEncryptedArchive(ports);
  const session = await startTestSession(ports);
  fillDisk(ports);

  await session.unlock(PASSWORD);

  expect(session.getState()).toMatchObject({ status: 'failed', error: { code: 'storageLow' } });
});

describe('an open archive', () => {
  let archive;
  let connection;

  beforeEach(async () => {
    const ports = createVaultPorts();
    const open = jest.spyOn(ports.databaseDriver, 'open');
    archive = (await startSessionWithMail(ports)).getArchive();
    connection = await open.mock.results[0].value;
  });

  it('reports a deletion that cannot be committed as a failed write', async () => {
    jest.spyOn(connection, 'executeBatch').mockImplementation(failWrite);

    await expect(deleteMessages(archive, [1])).rejects.toMatchObject({ code: 'writeFailed' });
  });

  it('reports a failed checkpoint as a failed write', async () => {
    jest.spyOn(connection, 'query').mockImplementation(failWrite);

    await expect(clearRecentSearches(archive.database)).rejects.toMatchObject({
      code: 'writeFailed',
    });
  });
});
