import type { Archive } from '../../core/archive/archive';

/** Does nothing if `runId` is null or has ended, so that a later run is never cancelled. */
export function cancelRunIfActive({ runs }: Archive, runId: string | null): void {
  if (runId !== null && runs.getActiveRunId() === runId) runs.cancelActiveRun();
}
