import type { RemovableMessage } from '../../core/archive/server-deletion/list-removable-messages';
import { formatBytes } from '../../ui/format';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export interface FilterOption {
  label: string;
  value: number;
}

/** In months. */
export const AGE_OPTIONS: FilterOption[] = [
  { label: 'Older than 1 month', value: 1 },
  { label: 'Older than 6 months', value: 6 },
  { label: 'Older than 1 year', value: 12 },
  { label: 'Older than 2 years', value: 24 },
  { label: 'Older than 5 years', value: 60 },
];

/** In bytes. */
export const SIZE_OPTIONS: FilterOption[] = [
  100 * KILOBYTE,
  MEGABYTE,
  5 * MEGABYTE,
  10 * MEGABYTE,
].map((value) => ({ label: `Larger than ${formatBytes(value)}`, value }));

export interface Filters {
  age: FilterOption | null;
  size: FilterOption | null;
}

export const NO_FILTERS: Filters = { age: null, size: null };

export function filterMessages(
  messages: readonly RemovableMessage[],
  { age, size }: Filters,
  currentTime: number,
): RemovableMessage[] {
  const endTime = age ? subtractMonths(currentTime, age.value) : Infinity;
  return messages.filter(
    ({ date, sizeBytes }) => date < endTime && sizeBytes > (size?.value ?? -1),
  );
}

function subtractMonths(time: number, monthCount: number): number {
  const date = new Date(time);
  const dayOfMonth = date.getDate();
  date.setMonth(date.getMonth() - monthCount);
  // A day that the month lacks overflows into the next one. Day 0 is the last day before that.
  if (date.getDate() !== dayOfMonth) date.setDate(0);
  return date.getTime();
}
