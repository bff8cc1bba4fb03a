import type { BackupStatus } from '../../core/archive/backup/backup-status';
import { formatBytes, formatPlural } from '../../ui/format';
import { formatDate } from '../../ui/format-date';

/** "Last backup Jan 3, 2027 · 12 new messages" */
export function formatBackupStatus({ lastBackupAt, unsavedCount }: BackupStatus): string {
  if (lastBackupAt === null) return 'No backup yet';
  const lastBackup = `Last backup ${formatDate(lastBackupAt)}`;
  return unsavedCount > 0
    ? `${lastBackup} · ${formatPlural(unsavedCount, 'new message')}`
    : lastBackup;
}

/** "2.6 GB · Password-protected" */
export function describeBackupFile(sizeBytes: number, hasPassword: boolean): string {
  return `${formatBytes(sizeBytes)} · ${hasPassword ? 'Password-protected' : 'No password'}`;
}
