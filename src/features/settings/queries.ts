import { useQuery } from '@tanstack/react-query';

import { getMessageTotals } from '../../core/storage/messages';
import { getRequiredFreeBytes } from '../../core/vault/convert-store';
import { useArchive } from '../session/archive-context';

export function useArchiveTotals() {
  const { database } = useArchive();
  return useQuery({ queryKey: ['archiveTotals'], queryFn: () => getMessageTotals(database, {}) });
}

/** Resolves to how much more free space turning encryption on or off needs, or 0. */
export function useMissingBytes() {
  const archive = useArchive();
  return useQuery({
    queryKey: ['conversionMissingBytes'],
    async queryFn() {
      const freeBytes = await archive.ports.fileSystem.getFreeBytes();
      return Math.max(0, (await getRequiredFreeBytes(archive)) - freeBytes);
    },
  });
}
