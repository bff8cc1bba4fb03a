import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Archive } from '../../core/archive/archive';
import { getBackupStatus } from '../../core/archive/backup/backup-status';
import type { Run, RunIssue } from '../../core/archive/runs/run';
import { listAccounts, type Account } from '../../core/storage/accounts';
import { countMessages } from '../../core/storage/messages';
import { listRunIssues } from '../../core/storage/runs';
import { useArchive } from '../session/archive-context';
import { getPollDelay } from './run-progress';

const HISTORY_PAGE_SIZE = 50;

export interface RunSnapshot {
  run: Run;
  /** When the snapshot was taken. */
  time: number;
}

/** Resolves to null for an unknown `runId`. Polls while the run is active. */
export function useRunSnapshot(runId: string) {
  const { runs, ports } = useArchive();
  const query = useQuery({
    queryKey: ['run', runId],
    async queryFn(): Promise<RunSnapshot | null> {
      const run = await runs.getRun(runId);
      return run && { run, time: ports.clock.getTime() };
    },
  });

  const { data, dataUpdatedAt, refetch } = query;
  const isRunning = data?.run.state === 'running';
  // `refetchInterval` also counts while a snapshot renders, so slow renders would starve the run.
  useEffect(() => {
    if (!isRunning) return;
    const delayMs = getPollDelay(Date.now() - dataUpdatedAt);
    const timer = setTimeout(() => void refetch({ cancelRefetch: false }), delayMs);
    return () => clearTimeout(timer);
  }, [isRunning, dataUpdatedAt, refetch]);
  return query;
}

export interface RunDetails {
  issues: RunIssue[];
  accounts: Account[];
  messageCount: number;
  /** The messages that the run added and that are still in the archive. */
  remainingAddedCount: number;
  isEncrypted: boolean;
  /** The messages that may exist only on this phone and are in no backup. */
  unprotectedCount: number;
}

async function readRunDetails({ database, files }: Archive, runId: string): Promise<RunDetails> {
  return {
    issues: await listRunIssues(database, runId),
    accounts: await listAccounts(database),
    messageCount: await countMessages(database),
    remainingAddedCount: await countMessages(database, { runId }),
    isEncrypted: files.isEncrypted,
    unprotectedCount: (await getBackupStatus(database)).unprotectedCount,
  };
}

export function useRunDetails(runId: string) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['runDetails', runId],
    queryFn: () => readRunDetails(archive, runId),
  });
}

export function useRunHistory() {
  const { runs } = useArchive();
  return useInfiniteQuery({
    queryKey: ['runHistory'],
    queryFn: ({ pageParam }) => runs.listRuns({ limit: HISTORY_PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === HISTORY_PAGE_SIZE ? lastOffset + HISTORY_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
  });
}
