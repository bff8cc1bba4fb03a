import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Archive } from '../../core/archive/archive';

/** A run commits several times a second, and every refresh competes with it for the database. */
const REFRESH_INTERVAL_DURING_RUN_MS = 1000;

/** Query options for a result that commits do not change, such as a server's answer. */
export const WITHOUT_REFRESH = { meta: { isRefreshSkipped: true } };

const REFRESHED_QUERIES = { predicate: (query: Query) => query.meta?.isRefreshSkipped !== true };

/** Reloads the queries after each commit, so that no mutation has to invalidate them. */
export function useQueryRefresh(archive: Archive): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const isRunActive = () => archive.runs.getActiveRunId() !== null;

    async function refreshQueries() {
      clearTimeout(timer);
      timer = undefined;
      // A read in progress may predate the commit. During a run, a later refresh corrects it.
      if (!isRunActive()) {
        await queryClient.cancelQueries(REFRESHED_QUERIES);
      }
      await queryClient.invalidateQueries(REFRESHED_QUERIES, { cancelRefetch: false });
    }

    const unsubscribeFromChanges = archive.subscribeToChanges(() => {
      const delayMs = isRunActive() ? REFRESH_INTERVAL_DURING_RUN_MS : 0;
      timer ??= setTimeout(() => void refreshQueries(), delayMs);
    });
    const unsubscribeFromRuns = archive.runs.subscribe(() => void refreshQueries());
    return () => {
      clearTimeout(timer);
      unsubscribeFromChanges();
      unsubscribeFromRuns();
    };
  }, [archive, queryClient]);
}
