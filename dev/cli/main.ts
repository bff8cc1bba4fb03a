import { once } from 'node:events';
import path from 'node:path';

import Joi from 'joi';

import { DEFAULT_SETTINGS } from '../../src/core/archive/settings';
import { Session } from '../../src/core/vault/session';
import { createNodePorts } from '../node/node-ports';
import { UsageError, type Command } from './command';
import { encryptCommand } from './commands/encrypt';
import { exportCommand } from './commands/export';
import { importCommand } from './commands/import';
import { listCommand } from './commands/list';
import { restoreCommand } from './commands/restore';
import { searchCommand } from './commands/search';
import { syncCommand } from './commands/sync';
import { verifyCommand } from './commands/verify';
import { withDirectoryLock } from './lock-directory';
import { openSession } from './open-session';
import { parseArguments, type ParsedArguments } from './parse-arguments';

const COMMANDS = new Map<string, Command>([
  ['sync', syncCommand],
  ['import', importCommand],
  ['list', listCommand],
  ['search', searchCommand],
  ['export', exportCommand],
  ['restore', restoreCommand],
  ['encrypt', encryptCommand],
  ['verify', verifyCommand],
]);

function getUsageText(): string {
  return [
    'Usage: cli.cjs --data-directory DIRECTORY [--password PASSWORD] COMMAND',
    ...Array.from(COMMANDS, ([name, { synopsis }]) => `  ${name} ${synopsis}`),
  ].join('\n');
}

async function printResult(result: unknown): Promise<void> {
  if (!process.stdout.write(`${JSON.stringify(result)}\n`)) await once(process.stdout, 'drain');
}

async function executeCommand(parsedArguments: ParsedArguments): Promise<void> {
  const { command, dataDirectory, operands, options } = parsedArguments;
  const ports = createNodePorts({
    dataDirectory: path.resolve(dataDirectory, 'data'),
    cacheDirectory: path.resolve(dataDirectory, 'cache'),
  });
  const session = new Session(ports, DEFAULT_SETTINGS);
  try {
    await openSession(session, options.password);
    const archive = session.getArchive();
    if (options.password && !archive.files.isEncrypted && command !== encryptCommand) {
      console.error('--password is unused: the archive is not encrypted. Run encrypt first.');
    }
    for await (const result of command.execute({ session, archive, operands, options })) {
      await printResult(result);
    }
  } finally {
    await session.close();
  }
}

async function runCli(args: string[]): Promise<void> {
  const parsedArguments = parseArguments(args, COMMANDS);
  await withDirectoryLock(parsedArguments.dataDirectory, () => executeCommand(parsedArguments));
}

runCli(process.argv.slice(2)).catch((error: unknown) => {
  // A validation error's own message would print the whole validated object.
  console.error(Joi.isError(error) ? error.details[0]?.message : String(error));
  if (error instanceof UsageError) console.error(getUsageText());
  process.exitCode = 1;
});
