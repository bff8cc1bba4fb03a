import type { BackupRestorePlan } from '../../core/archive/backup/plan-backup-restore';
import {
  requiresEncryption,
  startBackupRestore,
} from '../../core/archive/backup/start-backup-restore';
import type { RunHandle } from '../../core/archive/runs/run-manager';
import { useStartRun } from '../runs/start-run';
import { useArchive } from '../session/archive-context';
import { useSession } from '../session/session-context';

/** Starts a restore and shows it. `keepFilesUntil` delays the picked file's release. */
export function useStartBackupRestore(keepFilesUntil: (completion: Promise<unknown>) => void) {
  const archive = useArchive();
  const { session, convertArchive, dismissConversion } = useSession();
  const startRun = useStartRun();

  async function encryptAndStart(plan: BackupRestorePlan, password: string): Promise<RunHandle> {
    await convertArchive('encrypt', password);
    // Throws if the conversion failed or was cancelled, whose outcome then stays on the screen.
    const run = startBackupRestore(session.getArchive(), plan);
    dismissConversion();
    return run;
  }

  /** `password` is the backup's, and becomes the archive's if the plan requires encryption. */
  function restoreBackup(plan: BackupRestorePlan, password: string): void {
    const isEncrypting = requiresEncryption(archive, plan);
    startRun.mutate({
      // Encrypting closes every screen, which leaves none to replace.
      replacesScreen: !isEncrypting,
      startRun() {
        const run = isEncrypting
          ? encryptAndStart(plan, password)
          : Promise.resolve(startBackupRestore(archive, plan));
        keepFilesUntil(run.then(({ completion }) => completion));
        return run;
      },
    });
  }

  return { restoreBackup, isStarting: startRun.isPending, startError: startRun.error };
}
