import type { Archive } from '../archive';
import { isRunEndingError, type RunSource } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import { checkDatabase } from './check-database';
import { checkImages, checkMessages } from './check-files';
import { checkSearchIndex } from './check-search-index';

export const MESSAGES_SOURCE_NAME = 'Messages';

interface Check {
  name: string;
  execute: (source: RunSource) => Promise<void>;
}

function recordRepair(source: RunSource, { isRepaired }: { isRepaired: boolean }): void {
  if (isRepaired) source.errorCode = 'indexRepaired';
}

/**
 * Runs each check as a source. One that fails does not stop the others, and fails the run at the
 * end. Only repairing a message needs a connection. Throws `archiveBusy` during another run.
 */
export function startVerify(archive: Archive): RunHandle {
  return archive.runs.startRun({ kind: 'verify', title: 'Archive' }, async (run) => {
    // The search index follows the messages, so that it includes those that were just repaired.
    const checks: Check[] = [
      {
        name: 'Database',
        execute: async (source) => recordRepair(source, await checkDatabase(archive.database)),
      },
      { name: MESSAGES_SOURCE_NAME, execute: (source) => checkMessages(archive, run, source) },
      { name: 'Saved images', execute: (source) => checkImages(archive, run, source) },
      {
        name: 'Search index',
        execute: async (source) => recordRepair(source, await checkSearchIndex(archive, run)),
      },
    ];
    const steps = checks.map(({ name, execute }) => ({ execute, source: run.addSource({ name }) }));
    const errors: unknown[] = [];
    for (const { execute, source } of steps) {
      try {
        await run.checkpoint();
        await run.processSource(source, () => execute(source));
      } catch (error) {
        if (isRunEndingError(run.getErrorCode(error))) throw error;
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  });
}
