import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { Archive } from '../../core/archive/archive';
import type { RunState } from '../../core/archive/runs/run';
import type { RunHandle } from '../../core/archive/runs/run-manager';
import type { HapticFeedback } from '../../services/device';
import { useServices } from '../../services/services';
import { useArchive } from '../session/archive-context';

const END_HAPTICS: Partial<Record<RunState, HapticFeedback>> = {
  completed: 'success',
  limitReached: 'warning',
  failed: 'error',
};

export interface RunRequest {
  startRun: (archive: Archive) => RunHandle | Promise<RunHandle>;
  /** Run Progress takes the position of the current screen, or of the whole modal. */
  replacesScreen?: boolean;
  /** The summary's Retry calls `startRun` again. */
  isRetryable?: boolean;
}

// Only the latest request is kept: it holds state that does not outlive the next run.
const latestRequests = new WeakMap<Archive, { runId: string; request: RunRequest }>();

/** Returns the request that started `runId`, if that is the latest run that a screen started. */
export function findRunRequest(archive: Archive, runId: string): RunRequest | null {
  const latest = latestRequests.get(archive);
  return latest?.runId === runId ? latest.request : null;
}

export function showRun(runId: string): void {
  router.push(`/run/${runId}`);
}

/** Returns a mutation that starts a run and shows it. Its `error` is a refusal to start. */
export function useStartRun() {
  const archive = useArchive();
  const { device } = useServices();
  return useMutation({
    async mutationFn(request: RunRequest) {
      const { id, completion } = await request.startRun(archive);
      latestRequests.set(archive, { runId: id, request });
      void completion.then(({ state }) => {
        const feedback = END_HAPTICS[state];
        if (feedback) {
          device.playHaptic(feedback);
        }
      });
      if (request.replacesScreen) {
        router.replace(`/run/${id}`);
      } else {
        showRun(id);
      }
    },
  });
}
