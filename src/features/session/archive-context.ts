import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Archive } from '../../core/archive/archive';

export const ArchiveContext = createContext<Archive | null>(null);

/** Returns the open archive. No route renders before it is open. */
export function useArchive(): Archive {
  const archive = useContext(ArchiveContext);
  if (archive === null) {
    throw new Error('useArchive requires a SessionProvider with an open archive');
  }
  return archive;
}

export function useActiveRunId(): string | null {
  const { runs } = useArchive();
  return useSyncExternalStore(runs.subscribe, runs.getActiveRunId);
}
