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

/** A RunHandle, optionally with the action that its summary offers on the result. */
export interface StartedRun extends RunHandle {
  /** Shown when the run has completed, such as "Share file". A rejection shows as a banner. */
  resultAction?: { label: string; execute: () => Promise<unknown> };
}

export interface RunRequest {
  startRun: (archive: Archive) => StartedRun | Promise<StartedRun>;
  /** Run Progress takes the position of the current screen, or of the whole modal. */
  replacesScreen?: boolean;
  /** The summary's Retry calls `startRun` again. */
  isRetryable?: boolean;
}

interface RunOrigin extends Pick<StartedRun, 'resultAction'> {
  runId: string;
  request: RunRequest;
}

// Only the latest run keeps its actions: they hold state that does not outlive the next run.
const latestOrigins = new WeakMap<Archive, RunOrigin>();

/** Returns how `runId` was started, if it is the latest run that a screen started. */
export function getRunOrigin(archive: Archive, runId: string): RunOrigin | null {
  const origin = latestOrigins.get(archive);
  return origin?.runId === runId ? origin : null;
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
      const { id, completion, resultAction } = await request.startRun(archive);
      latestOrigins.set(archive, { runId: id, request, resultAction });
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
