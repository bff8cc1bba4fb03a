import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodePorts } from '../dev/node/node-ports';
import { closeArchive, openArchive, type Archive } from '../src/core/archive/archive';
import { ingestMessages } from '../src/core/archive/ingest/ingest-messages';
import { findOrCreateMailbox } from '../src/core/archive/mailboxes/create-mailbox';
import { sumCounts } from '../src/core/archive/runs/run';
import { DEFAULT_SETTINGS } from '../src/core/archive/settings';
import { OPEN_DATE_RANGE } from '../src/core/date-range';
import { getMessages, listMessageIds } from '../src/core/storage/messages';

const openArchives = new Set<Archive>();
const temporaryDirectories: string[] = [];

afterEach(async () => {
  await Promise.allSettled([...openArchives].map(closeArchive));
  openArchives.clear();
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
});

/** The directory is removed after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'email-archive-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** An fsync has no effect that a test can observe. CrashSimulator models what it makes durable. */
function disableFsync({ databaseDriver, fileSystem }) {
  return {
    databaseDriver: {
      async open(path, key) {
        const database = await databaseDriver.open(path, key);
        await database.query('PRAGMA synchronous = OFF');
        return database;
      },
    },
    fileSystem: {
      ...fileSystem,
      // Like the real method, it rejects if a path does not exist.
      fsyncPaths: async (paths) => paths.forEach((path) => statSync(path)),
    },
  };
}

/** Node ports on a new directory. Each port is a plain object, so `jest.spyOn` can inject faults. */
export function createTestPorts({ trustedCertificates = undefined, ...overrides } = {}) {
  const directory = createTemporaryDirectory();
  const ports = createNodePorts({
    dataDirectory: join(directory, 'data'),
    cacheDirectory: join(directory, 'cache'),
    trustedCertificates,
  });
  // A test reaches HTTP only through a fake or a loopback server that it hands in.
  const http = {
    sendRequest: ({ url }) => Promise.reject(new Error(`Unexpected request for url ${url}`)),
  };
  return { ...ports, ...disableFsync(ports), http, ...overrides };
}

/** The archive is closed after the current test. */
export async function openTestArchive({ ports = createTestPorts(), settings = {} } = {}) {
  const archive = await openArchive(ports, { ...DEFAULT_SETTINGS, ...settings });
  openArchives.add(archive);
  return archive;
}

/** Closes the database without ending the active run, as a crash does, and opens it again. */
export async function reopenTestArchive(archive) {
  openArchives.delete(archive);
  await archive.database.close();
  return openTestArchive({ ports: archive.ports, settings: archive.settings });
}

/** Adds raw messages, or partial IncomingMessage objects, in one run. Returns it with its counts. */
export async function addMessages(archive, messages, { mailboxName = 'Inbox', ...options } = {}) {
  const batch = messages.map((message) => ({
    internalDate: null,
    flags: [],
    labels: [],
    ...('rawMessage' in message ? message : { rawMessage: message }),
  }));
  const run = await archive.runs.startRun({ kind: 'import', title: mailboxName }, (activeRun) => {
    const source = activeRun.addSource({ name: mailboxName, totalAmount: batch.length });
    return activeRun.processSource(source, () =>
      ingestMessages(archive, [batch], {
        run: activeRun,
        source,
        accountId: null,
        dateRange: OPEN_DATE_RANGE,
        fetchExternal: false,
        resolveMailboxId: () => findOrCreateMailbox(archive, { parentId: null, name: mailboxName }),
        ...options,
      }),
    );
  }).completion;
  return { ...run, ...sumCounts(run.sources) };
}

/** Returns the matching rows, oldest first. */
export async function listMessages(archive, filter = {}) {
  return getMessages(archive.database, await listMessageIds(archive.database, filter, 'oldest'));
}
