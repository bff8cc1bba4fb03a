import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { type ImportInspection, inspectImportFiles } from '../../core/archive/import/import-file';
import { ArchiveError } from '../../core/errors/archive-error';
import type { FilePicker, PickedFile } from '../../services/device';
import { useServices } from '../../services/services';

export type PickedFiles = ImportInspection<PickedFile>;

function releaseFiles(filePicker: FilePicker, files: readonly PickedFile[]): void {
  // A copy that cannot be removed now is removed at the next start.
  void Promise.allSettled(files.map((file) => filePicker.releaseFile(file)));
}

/**
 * Picks and inspects files. The picker may have copied them, in plain text, so they are released
 * when they are replaced, when the screen closes, or when the run that took them over ends.
 */
export function usePickedFiles(onPick: (pickedFiles: PickedFiles) => void) {
  const { device, ports } = useServices();
  const { filePicker } = device;
  const [pickedFiles, setPickedFiles] = useState<PickedFiles | null>(null);
  /** Null once the screen has closed. */
  const ownedFiles = useRef<PickedFile[] | null>([]);

  useEffect(() => {
    ownedFiles.current = [];
    return () => {
      releaseFiles(filePicker, ownedFiles.current ?? []);
      ownedFiles.current = null;
    };
  }, [filePicker]);

  const pickMutation = useMutation({
    async mutationFn() {
      const files = await filePicker.pickFiles({ allowsMultiple: true }).catch((cause: unknown) => {
        throw new ArchiveError('importFileUnreadable', 'The file picker failed', { cause });
      });
      if (files.length === 0) {
        return;
      }
      const inspection = await inspectImportFiles(ports, files);
      if (ownedFiles.current === null) {
        releaseFiles(filePicker, files);
        return;
      }
      releaseFiles(filePicker, ownedFiles.current);
      ownedFiles.current = files;
      setPickedFiles(inspection);
      onPick(inspection);
    },
  });

  function releaseAfter(completion: Promise<unknown>): void {
    const files = ownedFiles.current ?? [];
    ownedFiles.current = [];
    void completion.then(() => releaseFiles(filePicker, files));
  }

  return { pickedFiles, pickMutation, releaseAfter };
}
