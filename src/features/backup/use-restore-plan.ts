import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { isPasswordProtected } from '../../core/archive/backup/backup-file';
import { planBackupRestore } from '../../core/archive/backup/plan-backup-restore';
import { getErrorCode, type ErrorCode } from '../../core/errors/archive-error';
import type { Ports } from '../../core/ports/ports';
import type { PickedFile } from '../../services/device';
import { useFilePicker } from '../file-picker/use-file-picker';
import { useArchive } from '../session/archive-context';

interface PickedBackup {
  file: PickedFile;
  hasPassword: boolean;
  /** Why the header rules the file out. */
  errorCode: ErrorCode | null;
}

async function inspectBackup(ports: Ports, file: PickedFile): Promise<PickedBackup> {
  try {
    return { file, hasPassword: await isPasswordProtected(ports, file), errorCode: null };
  } catch (error) {
    return { file, hasPassword: false, errorCode: getErrorCode(error) };
  }
}

/** Picks a backup and validates it, at once if it has no password. Leaving stops the validation. */
export function useRestorePlan() {
  const archive = useArchive();
  const [percentage, setPercentage] = useState(0);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const planMutation = useMutation({
    // The cache would otherwise keep the password and the key after the screen has closed.
    gcTime: 0,
    mutationFn({ file, password }: { file: PickedFile; password: string | null }) {
      abortController.current = new AbortController();
      setPercentage(0);
      return planBackupRestore(archive, file, {
        password,
        signal: abortController.current.signal,
        onProgress: (ratio) => setPercentage(Math.floor(ratio * 100)),
      });
    },
  });

  const { pickedFiles, pickFiles, pickMutation, keepFilesUntil } = useFilePicker({
    allowsMultiple: false,
    inspectFiles: ([file]) => inspectBackup(archive.ports, file),
    onPick({ file, hasPassword, errorCode }) {
      planMutation.reset();
      if (errorCode === null && !hasPassword) planMutation.mutate({ file, password: null });
    },
  });

  return {
    pickedBackup: pickedFiles,
    pickFile: pickFiles,
    pickMutation,
    planMutation,
    percentage,
    keepFilesUntil,
  };
}
