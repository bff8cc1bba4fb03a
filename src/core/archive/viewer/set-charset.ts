import { executeSteps } from '../../steps';
import { createTimeSlicer } from '../../time-slicer';
import type { Archive } from '../archive';
import { createTextUpdateStatements } from '../ingest/message-statements';
import { readParsedMessage } from './read-message';

/**
 * Decodes the message as `charset` from now on, or as it declares if `charset` is null, and updates
 * its row and search index entry. The stored bytes do not change.
 */
export async function setMessageCharset(
  archive: Archive,
  messageId: number,
  charset: string | null,
): Promise<void> {
  const parsed = await readParsedMessage(archive, { messageId, partPath: [] }, charset);
  const { clock, encoding } = archive.ports;
  const steps = createTextUpdateStatements(encoding, messageId, parsed);
  await archive.database.executeBatch(await executeSteps(steps, createTimeSlicer(clock)));
}
