export interface Period {
  /** Local midnight on the first day of the month or year. */
  startTime: number;
  /** The index of the period's first date. */
  startIndex: number;
  messageCount: number;
}

/** Groups `dates`, which are newest first. Creates a Date per period rather than per message. */
export function groupDates(dates: readonly number[], unit: 'month' | 'year'): Period[] {
  const periods: Period[] = [];
  let period: Period | undefined;
  dates.forEach((time, index) => {
    if (period === undefined || time < period.startTime) {
      const start = new Date(time);
      start.setMonth(unit === 'month' ? start.getMonth() : 0, 1);
      period = { startTime: start.setHours(0, 0, 0, 0), startIndex: index, messageCount: 0 };
      periods.push(period);
    }
    period.messageCount += 1;
  });
  return periods;
}
