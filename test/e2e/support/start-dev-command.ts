import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { REPOSITORY_DIRECTORY } from './run-cli';

interface DevCommand {
  /** The URL that the command printed. */
  url: URL;
  getErrorOutput(): string;
  /** Interrupts the command as Ctrl+C does, and waits until all of its processes have ended. */
  stop(): Promise<void>;
}

/** Runs `npm run dev` on `dataDirectory`, without internet access. */
export async function startDevCommand(dataDirectory: string): Promise<DevCommand> {
  const child = spawn(
    'npm',
    ['run', 'dev', '--', '--isolated', '--data-directory', dataDirectory],
    {
      cwd: REPOSITORY_DIRECTORY,
      detached: true,
    },
  );
  const closePromise = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stop(): Promise<void> {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGINT');
    await closePromise;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) return { url: new URL(url), getErrorOutput: () => errorOutput, stop };
  }
  await closePromise;
  throw new Error(`npm run dev ended without printing a URL: ${errorOutput}`);
}
