import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  discardBackup,
  recordSavedBackup,
  startBackup,
  type BackupRun,
  type PreparedBackup,
} from '../../core/archive/backup/start-backup';
import { ArchiveError } from '../../core/errors/archive-error';
import { useServices } from '../../services/services';
import { cancelRunIfActive } from '../runs/cancel-run';
import { useArchive } from '../session/archive-context';

const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Prepares and saves a backup. Leaving the screen cancels its run and removes its file. */
export function useBackup() {
  const archive = useArchive();
  const { device } = useServices();
  const [backupRun, setBackupRun] = useState<BackupRun | null>(null);

  useEffect(() => {
    if (backupRun === null) return;
    return () => {
      cancelRunIfActive(archive, backupRun.id);
      void backupRun.result.then((backup) => backup && discardBackup(archive, backup));
    };
  }, [archive, backupRun]);

  /** Its data is null if the user cancelled. */
  const prepareMutation = useMutation({
    // The cache would otherwise keep the password after the screen has closed.
    gcTime: 0,
    async mutationFn(password: string | null) {
      const run = startBackup(archive, password);
      setBackupRun(run);
      const backup = await run.result;
      const { errorCode, error } = await run.completion;
      if (errorCode === null || errorCode === 'cancelled') return backup;
      throw new ArchiveError(errorCode, `runId ${run.id} did not complete`, { cause: error });
    },
    onError: () => device.playHaptic('error'),
  });

  /** Its data is false if the user cancelled. */
  const saveMutation = useMutation({
    async mutationFn(backup: PreparedBackup) {
      const isSaved = await device.sharing
        .saveFile({ path: backup.path, mimeType: BACKUP_MIME_TYPE })
        .catch((cause: unknown) => {
          throw new ArchiveError('sharingFailed', 'saveFile rejected', { cause });
        });
      if (isSaved) {
        await recordSavedBackup(archive, backup);
        device.playHaptic('success');
      }
      return isSaved;
    },
  });

  return { runId: backupRun?.id ?? null, prepareMutation, saveMutation };
}
