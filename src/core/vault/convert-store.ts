import { ArchiveError } from '../errors/archive-error';
import { MIN_FREE_BYTES } from '../limits';
import type { Ports } from '../ports/ports';
import { createDamagedUpdate } from '../storage/messages';
import { queryNumber } from '../storage/sql';
import { getDatabasePath, withStore, type Store, type StoreLocation } from '../storage/store';
import { createTimeSlicer } from '../time-slicer';
import { copyDatabase, verifyDatabaseCopy, type ProgressListener } from './copy-database';
import { copyFiles, fsyncCopiedFiles, listFiles, verifyCopiedFiles } from './copy-files';

/** Covers the nonce, the tag and rounding up to a file system block. */
const FILE_OVERHEAD_BYTES = 4096;

/** The part of the progress bar that each step covers. */
const STEP_RANGES = {
  copyingFiles: [0, 0.35],
  savingFiles: [0.35, 0.5],
  verifyingFiles: [0.5, 0.7],
  copyingDatabase: [0.7, 0.95],
  verifyingDatabase: [0.95, 1],
} as const;

export type ConversionStep = keyof typeof STEP_RANGES;

export interface ConversionProgress {
  step: ConversionStep;
  /** Of the whole conversion, from 0 to 1. */
  fraction: number;
}

export interface ConversionOptions {
  onProgress?: (progress: ConversionProgress) => void;
  signal?: AbortSignal;
}

export interface ConversionResult {
  messageCount: number;
  damagedCount: number;
}

/** Returns the free space that converting `store` needs while both copies exist. */
export async function getRequiredFreeBytes({ database }: Store): Promise<number> {
  const copyBytes = await queryNumber(
    database,
    `SELECT (SELECT total(size_bytes + ?) FROM messages)
      + (SELECT total(size_bytes + ?) FROM remote_images)
      + (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size)`,
    [FILE_OVERHEAD_BYTES, FILE_OVERHEAD_BYTES],
  );
  return copyBytes + MIN_FREE_BYTES;
}

export async function assertSpaceForCopy({ fileSystem }: Ports, store: Store): Promise<void> {
  const requiredBytes = await getRequiredFreeBytes(store);
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new ArchiveError(
      'noSpaceForCopy',
      `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
    );
  }
}

function createStepTracker(ports: Ports, { onProgress, signal }: ConversionOptions) {
  const yieldIfDue = createTimeSlicer(ports.clock);
  return (step: ConversionStep): ProgressListener =>
    async (stepFraction) => {
      const [start, end] = STEP_RANGES[step];
      onProgress?.({ step, fraction: start + (end - start) * stepFraction });
      await yieldIfDue();
      if (signal?.aborted) throw new ArchiveError('cancelled', `Cancelled during step ${step}`);
    };
}

/** The store must be closed: closing a database file in this process would release its locks. */
async function fsyncStoreDirectory({ fileSystem }: Ports, directory: string): Promise<void> {
  const paths = (await fileSystem.listDirectory(directory)).map((name) => `${directory}/${name}`);
  await fileSystem.fsyncPaths([...paths, directory, fileSystem.dataDirectory]);
}

/**
 * Writes a durable and verified copy of the closed store at `source`, which stays unchanged.
 * Exactly one of the two locations has keys.
 */
export async function convertStore(
  ports: Ports,
  source: StoreLocation,
  target: StoreLocation,
  options: ConversionOptions,
): Promise<ConversionResult> {
  const trackStep = createStepTracker(ports, options);

  const { files, damagedMessageIds } = await withStore(ports, source, (sourceStore) =>
    withStore(ports, target, async (targetStore) => {
      const files = await listFiles(sourceStore.database);
      const copy = { source: sourceStore.files, target: targetStore.files, files };
      const fileIds = await copyFiles(copy, trackStep('copyingFiles'));
      await fsyncCopiedFiles(copy.target, fileIds, trackStep('savingFiles'));
      const onProgress = trackStep('verifyingFiles');
      return { files, damagedMessageIds: await verifyCopiedFiles(ports.crypto, copy, onProgress) };
    }),
  );

  const isEncrypting = target.keys !== null;
  const contents = await withStore(ports, isEncrypting ? target : source, ({ database }) =>
    copyDatabase(
      database,
      isEncrypting
        ? { path: getDatabasePath(source.directory), role: 'source' }
        : { path: getDatabasePath(target.directory), role: 'target' },
      trackStep('copyingDatabase'),
    ),
  );
  await withStore(ports, target, async ({ database }) => {
    await verifyDatabaseCopy(database, contents, trackStep('verifyingDatabase'));
    await database.executeBatch([createDamagedUpdate(damagedMessageIds, true)]);
  });
  await fsyncStoreDirectory(ports, target.directory);

  return {
    messageCount: files.filter((file) => file.messageId !== null).length,
    damagedCount: damagedMessageIds.length,
  };
}
