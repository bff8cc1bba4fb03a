import type { DateRange } from '../../date-range';
import { ArchiveError, type ErrorCode } from '../../errors/archive-error';
import { getLabelPath } from '../../mbox/gmail-labels';
import type { MailMessage } from '../../mbox/mail-item';
import { readMailFile } from '../../mbox/read-mail-file';
import type { Archive } from '../archive';
import { fetchExternalContent } from '../external-content/fetch-external-content';
import { ingestMessages } from '../ingest/ingest-messages';
import type { ActiveRun } from '../runs/active-run';
import { isRunEndingError, type RunSource } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import { type ImportFile, toMailFile } from './import-file';
import { createMailboxResolver, type ImportTarget } from './mailbox-resolver';

export interface ImportOptions {
  files: readonly ImportFile[];
  target: ImportTarget;
  dateRange: DateRange;
  /** Files a message that has Gmail labels in a child mailbox named after one of them. */
  groupByLabel: boolean;
  /** Files any other message in a child mailbox named after its mbox file or its directory. */
  groupByFile: boolean;
  fetchExternal: boolean;
}

interface ImportedMessage extends MailMessage {
  fileMailboxPath: string[];
}

/**
 * Imports each file as one source of a run. A file that fails does not stop the others, and the
 * run fails only if they all do. Throws `archiveBusy` if another run is active.
 */
export function startImport(archive: Archive, options: ImportOptions): RunHandle {
  const [firstFile, ...otherFiles] = options.files;
  const title =
    firstFile && otherFiles.length === 0 ? firstFile.name : `${options.files.length} files`;
  return archive.runs.startRun({ kind: 'import', title }, async (run) => {
    try {
      await importFiles(archive, run, options);
    } catch (error) {
      // No later import can add to a full archive, so its last messages are completed now.
      if (options.fetchExternal && run.getErrorCode(error) === 'limitReached') {
        await fetchExternalContent(archive, run);
      }
      throw error;
    }
    if (options.fetchExternal) {
      await fetchExternalContent(archive, run);
    }
  });
}

async function importFiles(archive: Archive, run: ActiveRun, options: ImportOptions) {
  const { files, target, dateRange, fetchExternal } = options;
  const resolveChildMailboxId = createMailboxResolver(archive, target);
  const fileSources = files.map((file) => ({
    file,
    source: run.addSource({ name: file.name, unit: 'bytes', totalAmount: file.sizeBytes }),
  }));
  const errors: unknown[] = [];
  for (const { file, source } of fileSources) {
    try {
      await run.processSource(source, () =>
        ingestMessages(archive, readMessages(archive, run, source, file), {
          run,
          source,
          accountId: null,
          dateRange,
          fetchExternal,
          resolveMailboxId: (message) => resolveChildMailboxId(getChildPath(message, options)),
        }),
      );
    } catch (error) {
      if (isRunEndingError(run.getErrorCode(error))) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0 && errors.length === files.length) {
    throw errors[0];
  }
}

function getChildPath(message: ImportedMessage, options: ImportOptions): string[] {
  if (options.groupByLabel && message.labels.length > 0) {
    return getLabelPath(message.labels);
  }
  return options.groupByFile ? message.fileMailboxPath : [];
}

/** Yields the file's messages and records its failed parts. Throws if it has no message. */
async function* readMessages(
  { ports }: Archive,
  run: ActiveRun,
  source: RunSource,
  file: ImportFile,
): AsyncGenerator<ImportedMessage[]> {
  const batches = readMailFile(toMailFile(ports, file), {
    encoding: ports.encoding,
    onProgress: (completedByteCount) => {
      source.completedAmount = completedByteCount;
      return run.checkpoint();
    },
  });
  let messageCount = 0;
  let errorCode: ErrorCode = 'noMessagesFound';
  for await (const { items, fileMailboxPath } of batches) {
    const messages: ImportedMessage[] = [];
    for (const item of items) {
      if (item.type === 'message') {
        messages.push({ fileMailboxPath, ...item });
      } else {
        run.addIssue(source, 'failed', item);
        errorCode = item.errorCode === 'malformedPart' ? errorCode : item.errorCode;
      }
    }
    messageCount += messages.length;
    yield messages;
  }
  if (messageCount === 0) {
    throw new ArchiveError(errorCode, `File with sizeBytes ${file.sizeBytes} has no message`);
  }
}
