import { useQuery } from '@tanstack/react-query';

import type { Archive } from '../../core/archive/archive';
import {
  countMessagesByYear,
  listLargestSenders,
} from '../../core/archive/insights/message-statistics';
import { getStorageUsage } from '../../core/archive/insights/storage-usage';
import { useArchive } from '../session/archive-context';

const SENDER_COUNT = 10;

export function useStorageUsage() {
  const archive = useArchive();
  return useQuery({ queryKey: ['storageUsage'], queryFn: () => getStorageUsage(archive) });
}

async function readInsights(archive: Archive) {
  const [usage, yearCounts, senders] = await Promise.all([
    getStorageUsage(archive),
    countMessagesByYear(archive.database),
    listLargestSenders(archive.database, SENDER_COUNT),
  ]);
  return { usage, yearCounts, senders };
}

export function useStorageInsights() {
  const archive = useArchive();
  return useQuery({ queryKey: ['storageInsights'], queryFn: () => readInsights(archive) });
}
