import { flattenMailboxTree, type MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import type { DateRange } from '../../core/date-range';
import type { MessageFilter } from '../../core/storage/message-filter';
import { formatDay } from '../../ui/format-date';

/** The values of the filter chips. An undefined field is an inactive chip. */
export interface Filters {
  dateRange?: DateRange;
  hasAttachments?: boolean;
  accountId?: string;
  /** Includes its descendants. */
  mailboxId?: string;
}

export function hasActiveFilter(filters: Filters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function toMessageFilter(
  { mailboxId, ...filter }: Filters,
  mailboxesById: ReadonlyMap<string, MailboxNode>,
): MessageFilter {
  if (mailboxId === undefined) return filter;
  const mailbox = mailboxesById.get(mailboxId);
  const mailboxIds = flattenMailboxTree(mailbox ? [mailbox] : []).map(({ id }) => id);
  return { ...filter, mailboxIds };
}

export function createYearRange(year: number): DateRange {
  const yearText = String(year).padStart(4, '0');
  return { fromDay: `${yearText}-01-01`, toDay: `${yearText}-12-31` };
}

/** Returns the year if `range` is exactly one calendar year, otherwise null. */
export function getRangeYear({ fromDay, toDay }: DateRange): number | null {
  const year = Number(fromDay?.slice(0, 4));
  const yearRange = createYearRange(year);
  return fromDay === yearRange.fromDay && toDay === yearRange.toDay ? year : null;
}

/** "2023", "From Jan 5, 2023", "Until Jan 5, 2023" or "Jan 5, 2023 – Feb 1, 2023" */
export function formatDateRange(range: DateRange): string {
  const { fromDay, toDay } = range;
  if (fromDay === null) return toDay === null ? 'Any date' : `Until ${formatDay(toDay)}`;
  if (toDay === null) return `From ${formatDay(fromDay)}`;
  if (fromDay === toDay) return formatDay(fromDay);
  return String(getRangeYear(range) ?? `${formatDay(fromDay)} – ${formatDay(toDay)}`);
}
