import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command of the expo package without network access, and returns its standard output. */
export function runCli(
  command: 'cli' | 'autolinking',
  commandArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  const scriptPath = resolve(PROJECT_DIRECTORY, 'node_modules/expo/bin', command);
  return execFileSync(process.execPath, [scriptPath, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
