import { useQuery } from '@tanstack/react-query';

import { getBackupStatus } from '../../core/archive/backup/backup-status';
import { useArchive } from '../session/archive-context';

export function useBackupStatus() {
  const { database } = useArchive();
  return useQuery({ queryKey: ['backupStatus'], queryFn: () => getBackupStatus(database) });
}
