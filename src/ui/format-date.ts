import { getDayStartTime, toDay } from '../core/date-range';

// Creating a format is a slow native call on Hermes, so each is created once, on first use.
function createFormatter(options: Intl.DateTimeFormatOptions): (time: number) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (time) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(time);
}

/** "8:12 AM" */
export const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });
/** "Dec 14" */
export const formatMonthAndDay = createFormatter({ month: 'short', day: 'numeric' });
const formatLongDate = createFormatter({
  weekday: 'long',
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

/** "Jan 1, 2023" */
export const formatDate = createFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** "December 2026" */
export const formatMonth = createFormatter({ year: 'numeric', month: 'long' });

/** "Dec 2026" */
export const formatShortMonth = createFormatter({ year: 'numeric', month: 'short' });

/** "Monday, December 14, 2026 at 4:18 PM" */
export function formatFullDate(time: number): string {
  return `${formatLongDate(time)} at ${formatTime(time)}`;
}

/** "Jan 1, 2023" for the local day "2023-01-01". */
export function formatDay(day: string): string {
  return formatDate(getDayStartTime(day));
}

/** "8:12 AM" today, "Dec 14" in the current year, otherwise "Dec 14, 2025". */
export function formatShortDate(time: number, currentTime: number): string {
  if (isSameDay(time, currentTime)) {
    return formatTime(time);
  }
  const isCurrentYear = new Date(time).getFullYear() === new Date(currentTime).getFullYear();
  return isCurrentYear ? formatMonthAndDay(time) : formatDate(time);
}

/** "today at 8:12 AM", "yesterday at 8:12 AM" or "Jan 3 at 8:12 AM", for use inside a sentence. */
export function formatRecentTime(time: number, currentTime: number): string {
  if (isSameDay(time, currentTime)) {
    return `today at ${formatTime(time)}`;
  }
  const yesterday = new Date(currentTime);
  yesterday.setDate(yesterday.getDate() - 1);
  const day = isSameDay(time, yesterday.getTime())
    ? 'yesterday'
    : formatShortDate(time, currentTime);
  return `${day} at ${formatTime(time)}`;
}

export function isSameDay(firstTime: number, secondTime: number): boolean {
  return toDay(firstTime) === toDay(secondTime);
}
