import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
export const CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'dist/cli.cjs');

const executeFile = promisify(execFile);

export async function buildCli(): Promise<void> {
  await executeFile('npm', ['run', 'build:cli'], { cwd: REPOSITORY_DIRECTORY });
}

/** Runs the built CLI without a JIT. Returns the printed values, and rejects unless it exits 0. */
export async function runCli(dataDirectory: string, args: string[], environment = {}) {
  const { stdout } = await executeFile(
    process.execPath,
    ['--jitless', CLI_PATH, '--data-directory', dataDirectory, ...args],
    { env: { ...process.env, ...environment }, maxBuffer: Infinity },
  );
  return stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}
