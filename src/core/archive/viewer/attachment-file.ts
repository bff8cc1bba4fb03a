import { ArchiveError } from '../../errors/archive-error';
import type { Archive } from '../archive';
import { createTemporaryPath } from '../temporary-files';
import { type MessageReference, readReferencedBytes } from './read-message';

/** Writes the decoded attachment to a temporary file for another app, and returns its path. */
export async function writeAttachmentFile(
  archive: Archive,
  attachment: MessageReference,
  filename: string,
): Promise<string> {
  const bytes = await readReferencedBytes(archive, attachment);
  try {
    const path = await createTemporaryPath(archive.ports, filename);
    await archive.ports.fileSystem.writeFile(path, bytes);
    return path;
  } catch (cause) {
    throw new ArchiveError('writeFailed', `Cannot write an attachment of ${bytes.length} bytes`, {
      cause,
    });
  }
}
