/** Whole days in the device's time zone, as YYYY-MM-DD. Both ends are inclusive; null is open. */
export interface DateRange {
  fromDay: string | null;
  toDay: string | null;
}

/** Milliseconds since the Unix epoch. `startTime` is inclusive and `endTime` is exclusive. */
export interface TimeInterval {
  startTime: number;
  endTime: number;
}

export const OPEN_DATE_RANGE: DateRange = { fromDay: null, toDay: null };

export function isOpenDateRange({ fromDay, toDay }: DateRange): boolean {
  return fromDay === null && toDay === null;
}

/** Returns local midnight at the start of the day that is `dayOffset` days after `day`. */
export function getDayStartTime(day: string, dayOffset = 0): number {
  const [year = NaN, month = NaN, dayOfMonth = NaN] = day.split('-').map(Number);
  return new Date(year, month - 1, dayOfMonth + dayOffset).getTime();
}

/** Returns the local day that contains `time`, as YYYY-MM-DD. */
export function toDay(time: number): string {
  const date = new Date(time);
  const padNumber = (value: number, length: number) => String(value).padStart(length, '0');
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

export function toTimeInterval({ fromDay, toDay }: DateRange): TimeInterval {
  return {
    startTime: fromDay === null ? Number.MIN_SAFE_INTEGER : getDayStartTime(fromDay),
    endTime: toDay === null ? Number.MAX_SAFE_INTEGER : getDayStartTime(toDay, 1),
  };
}

export function isInInterval(time: number, { startTime, endTime }: TimeInterval): boolean {
  return time >= startTime && time < endTime;
}
