import { ArchiveError } from '../errors/archive-error';

export function throwDamage(message: string, cause?: unknown): never {
  throw new ArchiveError('backupDamaged', message, { cause });
}
