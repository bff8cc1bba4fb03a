import { concatenateBytes } from '../../bytes';
import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import { formatMboxEntry } from '../../mbox/format-mbox-entry';
import type { FileSystem } from '../../ports/file-system';
import { createDamagedUpdate, iterateMessages, type Message } from '../../storage/messages';
import type { Archive } from '../archive';
import { assertFreeSpace } from '../free-space';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import type { ExportPlan } from './export-plan';

/** `eml` is the stored bytes alone, and so holds one message. */
export type ExportFormat = 'mbox' | 'eml';

interface ExportOptions {
  plan: ExportPlan;
  format: ExportFormat;
  outputPath: string;
}

/** Each write is a native call, so small messages are written together. */
const WRITE_BYTES = 1024 * 1024;

/**
 * Writes the messages of `plan` to `outputPath`, which exists afterwards only if the run completed.
 * A damaged message is recorded as failed and left out. Throws `archiveBusy` during another run.
 */
export function startExport(archive: Archive, options: ExportOptions): RunHandle {
  const { plan, format, outputPath } = options;
  const { fileSystem } = archive.ports;
  if (format === 'eml' && plan.messageIds.length !== 1) {
    throw new Error(`Format eml requires 1 message, not ${plan.messageIds.length}`);
  }
  return archive.runs.startRun({ kind: 'export', title: plan.title }, (run) => {
    const source = run.addSource({ name: plan.title, totalAmount: plan.messageIds.length });
    return run.processSource(source, async () => {
      assertFreeSpace(await fileSystem.getFreeBytes(), plan.sizeBytes, 'exportStorageLow');
      try {
        await writeChunks(fileSystem, outputPath, formatMessages(archive, run, source, options));
      } catch (error) {
        source.counts.succeededCount = 0;
        await fileSystem.remove(outputPath);
        throw error;
      }
    });
  });
}

/** Yields the file's content in chunks of about `WRITE_BYTES`. Throws if all of it is damaged. */
async function* formatMessages(
  archive: Archive,
  run: ActiveRun,
  source: RunSource,
  { plan, format }: ExportOptions,
): AsyncGenerator<Uint8Array> {
  let entries: Uint8Array[] = [];
  let byteCount = 0;
  for await (const message of iterateMessages(archive.database, plan.messageIds)) {
    await run.checkpoint();
    const rawMessage = await readIntactMessage(archive, run, source, message);
    source.completedAmount += 1;
    if (rawMessage === null) {
      continue;
    }
    const time = message.internalDate ?? message.date;
    entries.push(
      format === 'eml' ? rawMessage : formatMboxEntry(archive.ports.encoding, rawMessage, time),
    );
    source.counts.succeededCount += 1;
    byteCount += rawMessage.length;
    if (byteCount >= WRITE_BYTES) {
      yield concatenateBytes(entries);
      entries = [];
      byteCount = 0;
    }
  }
  if (source.counts.succeededCount === 0 && source.counts.failedCount > 0) {
    throw new ArchiveError('messageDamaged', `All ${source.counts.failedCount} files are damaged`);
  }
  yield concatenateBytes(entries);
}

async function readIntactMessage(
  archive: Archive,
  run: ActiveRun,
  source: RunSource,
  message: Message,
): Promise<Uint8Array | null> {
  try {
    return await archive.files.readFile(message);
  } catch (error) {
    const { id: messageId, subject } = message;
    run.addIssue(source, 'failed', { errorCode: getErrorCode(error), subject, messageId });
    await run.commit([createDamagedUpdate([messageId], true)]);
    return null;
  }
}

async function writeChunks(
  fileSystem: FileSystem,
  path: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  function throwWriteFailure(cause: unknown): never {
    throw new ArchiveError('writeFailed', 'Cannot write the export file', { cause });
  }
  await fileSystem.writeFile(path, new Uint8Array(0)).catch(throwWriteFailure);
  for await (const chunk of chunks) {
    await fileSystem.appendFile(path, chunk).catch(throwWriteFailure);
  }
}
