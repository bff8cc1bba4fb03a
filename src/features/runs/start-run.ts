import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { Archive } from '../../core/archive/archive';
import { useArchive } from '../session/archive-context';

/** A RunHandle, optionally with the action that its summary offers on the result. */
export interface StartedRun {
  id: string;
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
  return useMutation({
    async mutationFn(request: RunRequest) {
      const { id, resultAction } = await request.startRun(archive);
      latestOrigins.set(archive, { runId: id, request, resultAction });
      if (request.replacesScreen) {
        router.replace(`/run/${id}`);
      } else {
        showRun(id);
      }
    },
  });
}
