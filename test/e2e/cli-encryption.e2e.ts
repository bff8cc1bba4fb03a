import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';

import { buildMessage } from '../build-message';
import { buildMbox, writeImportFile } from '../mail-files';
import { createTemporaryDirectory } from '../test-archive';
import { buildCli, CLI_PATH, runCli } from './support/run-cli';

const PASSWORD_ARGUMENTS = ['--password', 'correct horse'];

let dataDirectory;

beforeAll(buildCli);
beforeEach(() => {
  dataDirectory = createTemporaryDirectory();
});

const runCommand = (...args) => runCli(dataDirectory, args);

function writeMbox(subjects) {
  const rawMessages = subjects.map((subject) => buildMessage({ subject }));
  return writeImportFile('Old.mbox', buildMbox(rawMessages)).path;
}

describe('encrypt', () => {
  beforeEach(() => runCommand('import', writeMbox(['Hello'])));

  it('keeps the mail readable with the password', async () => {
    const summaries = await runCommand(...PASSWORD_ARGUMENTS, 'encrypt');

    expect(summaries).toMatchObject([{ state: 'completed', fetchedCount: 1, failedCount: 0 }]);
    expect(await runCommand(...PASSWORD_ARGUMENTS, 'list')).toMatchObject([{ subject: 'Hello' }]);
  });

  it.each([
    ['no password', [], '--password is required'],
    ['a wrong password', ['--password', 'wrong'], 'password does not unwrap the key'],
  ])('makes a command with %s fail', async (_case, args, expectedText) => {
    await runCommand(...PASSWORD_ARGUMENTS, 'encrypt');

    await expect(runCommand(...args, 'list')).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedText),
    });
  });

  it('accepts --password after the command', async () => {
    expect(await runCommand('encrypt', ...PASSWORD_ARGUMENTS)).toMatchObject([
      { state: 'completed', fetchedCount: 1 },
    ]);
  });

  it('refuses a short password', async () => {
    await expect(runCommand('--password', 'short', 'encrypt')).rejects.toMatchObject({
      stderr: expect.stringContaining('shorter than 8 characters'),
    });
  });
});

function countMessageFiles() {
  try {
    const paths = fs.readdirSync(dataDirectory, { recursive: true });
    return paths.filter((path) => /\/files\/.+\/./.test(path)).length;
  } catch {
    // The CLI removed an entry during the listing.
    return 0;
  }
}

function spawnCli(...args) {
  const cliArguments = ['--jitless', CLI_PATH, '--data-directory', dataDirectory, ...args];
  return spawn(process.execPath, cliArguments, { stdio: ['ignore', 'ignore', 'pipe'] });
}

it('loses no file when a second process starts during an import', async () => {
  const subjects = Array.from({ length: 3000 }, (_, index) => `Message ${index}`);
  const first = spawnCli('import', writeMbox(subjects));
  const firstExit = once(first, 'exit');
  while (first.exitCode === null && countMessageFiles() < 10) await setTimeout(2);
  first.kill('SIGSTOP');

  const second = spawnCli('list');
  const secondExit = once(second, 'exit');
  let stderr = '';
  second.stderr.on('data', (chunk) => (stderr += chunk));
  while (second.exitCode === null && !stderr.includes('Waiting')) await setTimeout(10);
  first.kill('SIGCONT');
  await Promise.all([firstExit, secondExit]);

  expect(await runCommand('verify')).toEqual([{ checkedCount: 3000, corruptCount: 0 }]);
}, 120_000);

describe.each([
  ['a plaintext', []],
  ['an encrypted', PASSWORD_ARGUMENTS],
])('SIGKILL during imports into %s archive', (_kind, globalArguments) => {
  const SUBJECTS = Array.from({ length: 3000 }, (_, index) => `Message ${index}`);
  const KILL_FILE_COUNTS = fc
    .sample(fc.integer({ min: 1, max: 2400 }), { seed: 6, numRuns: 12 })
    .sort((left, right) => left - right);

  /** Returns the signal that ended the import, or null if it finished first. */
  async function killImport(mboxPath, fileCount) {
    const child = spawnCli(...globalArguments, 'import', mboxPath);
    const exit = once(child, 'exit');
    while (child.exitCode === null && countMessageFiles() < fileCount) await setTimeout(2);
    child.kill('SIGKILL');
    return (await exit)[1];
  }

  it('loses nothing, and importing again completes the set', async () => {
    const mboxPath = writeMbox(SUBJECTS);
    if (globalArguments.length > 0) await runCommand(...globalArguments, 'encrypt');

    const signals = [];
    for (const fileCount of KILL_FILE_COUNTS) signals.push(await killImport(mboxPath, fileCount));
    const [summary] = await runCommand(...globalArguments, 'import', mboxPath);

    expect(signals).toContain('SIGKILL');
    expect(summary).toMatchObject({ state: 'completed', fetchedCount: 3000, failedCount: 0 });
    const messages = await runCommand(...globalArguments, 'list');
    expect(messages.map(({ subject }) => subject).sort()).toEqual([...SUBJECTS].sort());
    expect(countMessageFiles()).toBe(3000);
    // An export reads every file against its hash.
    const [exportSummary] = await runCommand(...globalArguments, 'export', `${mboxPath}.out`);
    expect(exportSummary).toMatchObject({ state: 'completed', failedCount: 0 });
  }, 180_000);
});
