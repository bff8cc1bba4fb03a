import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ArchiveError } from '../../core/errors/archive-error';
import type { FilePicker, PickedFile } from '../../services/device';
import { useServices } from '../../services/services';

interface FilePickerOptions<Inspection> {
  allowsMultiple: boolean;
  /** Must not reject: a file that cannot be used is part of the result. */
  inspectFiles: (files: [PickedFile, ...PickedFile[]]) => Promise<Inspection>;
  onPick: (inspection: Inspection) => void;
}

async function releaseFiles(
  filePicker: FilePicker,
  files: readonly PickedFile[],
  lastUse: Promise<unknown> | null,
): Promise<void> {
  await lastUse;
  // A copy that cannot be removed now is removed at the next start.
  await Promise.allSettled(files.map((file) => filePicker.releaseFile(file)));
}

/**
 * Picks and inspects files. The picker may have copied them, in plain text, so they are released
 * when they are replaced or the screen closes, once the task passed to `keepFilesUntil` has ended.
 */
export function useFilePicker<Inspection>(options: FilePickerOptions<Inspection>) {
  const { allowsMultiple, inspectFiles, onPick } = options;
  const { filePicker } = useServices().device;
  const [pickedFiles, setPickedFiles] = useState<Inspection | null>(null);
  /** Null once the screen has closed. */
  const ownedFiles = useRef<PickedFile[] | null>([]);
  const lastUse = useRef<Promise<unknown> | null>(null);

  useEffect(() => {
    ownedFiles.current = [];
    return () => {
      void releaseFiles(filePicker, ownedFiles.current ?? [], lastUse.current);
      ownedFiles.current = null;
    };
  }, [filePicker]);

  const pickMutation = useMutation({
    async mutationFn() {
      const files = await filePicker.pickFiles({ allowsMultiple }).catch((cause: unknown) => {
        throw new ArchiveError('importFileUnreadable', 'The file picker failed', { cause });
      });
      const [firstFile, ...otherFiles] = files;
      if (firstFile === undefined) {
        return;
      }
      const inspection = await inspectFiles([firstFile, ...otherFiles]);
      if (ownedFiles.current === null) {
        void releaseFiles(filePicker, files, null);
        return;
      }
      void releaseFiles(filePicker, ownedFiles.current, lastUse.current);
      ownedFiles.current = files;
      setPickedFiles(inspection);
      onPick(inspection);
    },
  });

  function pickFiles(): void {
    if (!pickMutation.isPending) pickMutation.mutate();
  }

  function keepFilesUntil(completion: Promise<unknown>): void {
    lastUse.current = Promise.allSettled([lastUse.current, completion]);
  }

  return { pickedFiles, pickFiles, pickMutation, keepFilesUntil };
}
