import type { Ports } from '../ports/ports';
import type { FileSystem } from '../ports/file-system';
import { createRandomId } from '../random-id';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_STEM_LENGTH = 56;

/** Separators, characters that other systems reject, controls, and direction overrides. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

function getTemporaryDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/outgoing`;
}

/** Returns one visible path segment that keeps the extension of `filename`. */
export function toSafeFilename(filename: string): string {
  const name = filename.replace(UNSAFE_CHARACTERS, '_').trim();
  const extension = /\.[a-z0-9]{1,16}$/i.exec(name)?.[0] ?? '';
  const stem = Array.from(name.slice(0, name.length - extension.length).replace(/^[.\s]+/, ''))
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/[.\s]+$/, '');
  return `${stem || 'Untitled'}${extension}`;
}

/** Returns an unused path for a plaintext file that is handed to another app as `filename`. */
export async function createTemporaryPath(ports: Ports, filename: string): Promise<string> {
  const directory = `${getTemporaryDirectory(ports.fileSystem)}/${createRandomId(ports.crypto)}`;
  await ports.fileSystem.createDirectory(directory);
  return `${directory}/${toSafeFilename(filename)}`;
}

/** Runs at start and on locking, because another app may read a file after its sheet closes. */
export function removeTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getTemporaryDirectory(fileSystem));
}
