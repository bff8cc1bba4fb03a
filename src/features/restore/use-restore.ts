import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { startRestore, type RestoreOptions } from '../../core/archive/restore/start-restore';
import { sumCounts, type RunCounts, type RunIssue } from '../../core/archive/runs/run';
import type { ErrorCode } from '../../core/errors/archive-error';
import { listRunIssues } from '../../core/storage/runs';
import { cancelRunIfActive } from '../runs/cancel-run';
import { useArchive } from '../session/archive-context';

export interface RestoreResult {
  /** What ended the run, or else why its first failed message failed. Null on full success. */
  errorCode: ErrorCode | null;
  counts: RunCounts;
  issues: RunIssue[];
}

/** Runs a restore. When `isOpen` turns false, it cancels the run and resets the result. */
export function useRestore(isOpen: boolean) {
  const archive = useArchive();
  const [runId, setRunId] = useState<string | null>(null);

  const mutation = useMutation({
    onMutate: () => setRunId(null),
    async mutationFn(options: RestoreOptions): Promise<RestoreResult> {
      const { id, completion } = startRestore(archive, options);
      setRunId(id);
      const run = await completion;
      const issues = await listRunIssues(archive.database, id);
      const errorCode = run.errorCode ?? issues[0]?.errorCode ?? null;
      return { errorCode, counts: sumCounts(run.sources), issues };
    },
  });

  const cancelRestore = () => cancelRunIfActive(archive, runId);

  const discardRestore = useEffectEvent(() => {
    cancelRestore();
    mutation.reset();
  });
  useEffect(() => (isOpen ? () => discardRestore() : undefined), [isOpen]);

  return { runId, mutation, cancelRestore };
}
