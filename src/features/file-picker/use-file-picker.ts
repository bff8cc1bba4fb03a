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

function releaseFiles(filePicker: FilePicker, files: readonly PickedFile[]): void {
  // A copy that cannot be removed now is removed at the next start.
  void Promise.allSettled(files.map((file) => filePicker.releaseFile(file)));
}

/**
 * Picks and inspects files. The picker may have copied them, in plain text, so they are released
 * when they are replaced, when the screen closes, or when the run that took them over ends.
 */
export function useFilePicker<Inspection>(options: FilePickerOptions<Inspection>) {
  const { allowsMultiple, inspectFiles, onPick } = options;
  const { filePicker } = useServices().device;
  const [pickedFiles, setPickedFiles] = useState<Inspection | null>(null);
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
      const files = await filePicker.pickFiles({ allowsMultiple }).catch((cause: unknown) => {
        throw new ArchiveError('importFileUnreadable', 'The file picker failed', { cause });
      });
      const [firstFile, ...otherFiles] = files;
      if (firstFile === undefined) {
        return;
      }
      const inspection = await inspectFiles([firstFile, ...otherFiles]);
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

  function pickFiles(): void {
    if (!pickMutation.isPending) pickMutation.mutate();
  }

  function releaseAfter(completion: Promise<unknown>): void {
    const files = ownedFiles.current ?? [];
    ownedFiles.current = [];
    void completion.then(() => releaseFiles(filePicker, files));
  }

  return { pickedFiles, pickFiles, pickMutation, releaseAfter };
}
