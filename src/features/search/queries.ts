import { useMutation, useQuery } from '@tanstack/react-query';

import {
  addRecentSearch,
  clearRecentSearches,
  listRecentSearches,
  removeRecentSearch,
} from '../../core/search/recent-searches';
import { useArchive } from '../session/archive-context';

export function useRecentSearches() {
  const { database } = useArchive();
  return useQuery({ queryKey: ['recentSearches'], queryFn: () => listRecentSearches(database) });
}

export function useRecentSearchAddition() {
  const { database } = useArchive();
  return useMutation({ mutationFn: (query: string) => addRecentSearch(database, query) });
}

/** A null query removes all of them. */
export function useRecentSearchRemoval() {
  const { database } = useArchive();
  return useMutation({
    mutationFn: (query: string | null) =>
      query === null ? clearRecentSearches(database) : removeRecentSearch(database, query),
  });
}
