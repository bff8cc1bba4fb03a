import { useQuery } from '@tanstack/react-query';

import { listRemovableMessages } from '../../core/archive/server-deletion/list-removable-messages';
import { useArchive } from '../session/archive-context';
import { WITHOUT_REFRESH } from '../session/query-refresh';

/** Asks the server each time that it mounts, because stars and presence change there. */
export function useRemovableMail(accountId: string) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['removableMail', accountId],
    async queryFn({ signal }) {
      const mail = await listRemovableMessages(archive, accountId, signal);
      return { ...mail, loadedAt: archive.ports.clock.getTime() };
    },
    gcTime: 0,
    ...WITHOUT_REFRESH,
  });
}

/** The latest run of a kind that changes what can be removed. An export, for one, does not. */
export function useLatestServerRun() {
  const { runs } = useArchive();
  return useQuery({
    queryKey: ['latestServerRun'],
    async queryFn() {
      const [run] = await runs.listRuns({ kinds: ['sync', 'serverDeletion', 'restore'], limit: 1 });
      return run ? { id: run.id, isActive: run.state === 'running' } : null;
    },
    gcTime: 0,
  });
}
