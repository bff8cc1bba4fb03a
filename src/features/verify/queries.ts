import { useQuery } from '@tanstack/react-query';

import { useArchive } from '../session/archive-context';

/** Resolves to null if the archive has never been verified. */
export function useLastVerification() {
  const { runs } = useArchive();
  return useQuery({
    queryKey: ['lastVerification'],
    async queryFn() {
      const [run = null] = await runs.listRuns({ kinds: ['verify'], limit: 1 });
      return run;
    },
  });
}
