const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const DATE_TIME = /^ ?(\d\d?)-([a-z]{3})-(\d{4}) (\d\d):(\d\d):(\d\d) ([+-])(\d\d)(\d\d)$/i;

/** Parses a `date-time` such as "17-Jul-1996 02:44:25 -0700" to milliseconds since the epoch. */
export function parseDateTime(text: string): number | null {
  const match = DATE_TIME.exec(text);
  if (!match) return null;
  const [, day, monthName, year, hours, minutes, seconds, sign, zoneHours, zoneMinutes] = match;
  const monthIndex = MONTH_NAMES.findIndex(
    (name) => name.toLowerCase() === monthName?.toLowerCase(),
  );
  if (monthIndex === -1) return null;
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  return Date.UTC(
    Number(year),
    monthIndex,
    Number(day),
    Number(hours),
    Number(minutes) - offsetMinutes,
    Number(seconds),
  );
}

/** Formats the UTC day of `time` as a `date`, such as "07-Jul-1996". */
export function formatDate(time: number): string {
  const date = new Date(time);
  const day = String(date.getUTCDate()).padStart(2, '0');
  const year = String(date.getUTCFullYear()).padStart(4, '0');
  return [day, MONTH_NAMES[date.getUTCMonth()], year].join('-');
}

/** Formats `time` as a quoted `date-time` in UTC. */
export function formatDateTime(time: number): string {
  return `"${formatDate(time)} ${new Date(time).toISOString().slice(11, 19)} +0000"`;
}
