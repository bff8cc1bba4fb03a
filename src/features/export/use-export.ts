import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { type ExportScope, planExport } from '../../core/archive/export/export-plan';
import { type ExportFormat, startExport } from '../../core/archive/export/start-export';
import { type RunIssue, sumCounts } from '../../core/archive/runs/run';
import { createTemporaryPath } from '../../core/archive/temporary-files';
import { ArchiveError } from '../../core/errors/archive-error';
import { listRunIssues } from '../../core/storage/runs';
import type { OutgoingFile } from '../../services/device';
import { useServices } from '../../services/services';
import { cancelRunIfActive } from '../runs/cancel-run';
import { useArchive } from '../session/archive-context';

const MIME_TYPES = { mbox: 'application/mbox', eml: 'message/rfc822' };

export interface ExportResult {
  file: OutgoingFile;
  sizeBytes: number;
  exportedCount: number;
  /** The damaged messages that were left out. */
  issues: RunIssue[];
}

/** Writes an export, then shares or saves it. When `isOpen` turns false, it cancels and resets. */
export function useExport(isOpen: boolean) {
  const archive = useArchive();
  const { device } = useServices();
  const { sharing } = device;
  const [runId, setRunId] = useState<string | null>(null);

  const writeMutation = useMutation({
    async mutationFn({ scope, format }: { scope: ExportScope; format: ExportFormat }) {
      const plan = await planExport(archive, scope);
      const outputPath = await createTemporaryPath(archive.ports, `${plan.title}.${format}`);
      const { id, completion } = startExport(archive, { plan, format, outputPath });
      setRunId(id);
      const run = await completion;
      if (run.errorCode !== null) {
        throw new ArchiveError(run.errorCode, `runId ${id} is ${run.state}`, { cause: run.error });
      }
      return {
        file: { path: outputPath, mimeType: MIME_TYPES[format] },
        sizeBytes: (await archive.ports.fileSystem.getFileSize(outputPath)) ?? 0,
        exportedCount: sumCounts(run.sources).succeededCount,
        issues: await listRunIssues(archive.database, id),
      } satisfies ExportResult;
    },
  });

  /** Resolves to whether a copy was saved. A share sheet does not say what the user did. */
  const transferMutation = useMutation({
    mutationFn: ({ file, method }: { file: OutgoingFile; method: 'share' | 'save' }) =>
      method === 'save' ? sharing.saveFile(file) : sharing.shareFile(file).then(() => false),
  });

  function exportScope(scope: ExportScope, format: ExportFormat): void {
    setRunId(null);
    writeMutation.mutate(
      { scope, format },
      {
        onSuccess({ file, issues }) {
          device.playHaptic(issues.length === 0 ? 'success' : 'warning');
          // The share sheet would hide the notice about messages that were left out.
          if (issues.length === 0) {
            transferMutation.mutate({ file, method: 'share' });
          }
        },
      },
    );
  }

  const discardExport = useEffectEvent(() => {
    cancelRunIfActive(archive, runId);
    writeMutation.reset();
    transferMutation.reset();
  });
  useEffect(() => (isOpen ? () => discardExport() : undefined), [isOpen]);

  return { runId, writeMutation, transferMutation, exportScope };
}
