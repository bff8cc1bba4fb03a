import { removeComments } from './header-syntax';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MAX_DATE_LENGTH = 200;
const MINUTE_MS = 60_000;

/** RFC 5322's zone names, then other common names that have one meaning. */
const ZONE_OFFSET_HOURS = new Map(
  Object.entries({
    ...{ est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7 },
    ...{ ast: -4, adt: -3, akst: -9, akdt: -8, hst: -10, bst: 1, west: 1, cet: 1, cest: 2 },
    ...{ met: 1, mest: 2, mez: 1, mesz: 2, eet: 2, eest: 3, msk: 3, hkt: 8, sgt: 8 },
    ...{ jst: 9, kst: 9, aest: 10, aedt: 11, nzst: 12, nzdt: 13 },
  }),
);

/** Such as "Tue, 14 Mar 2023 08:30:00 +0100 (CET)". */
const STANDARD_DATE =
  /^(?:(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun), )? ?(\d\d?) (\w{3}) (19\d\d|2\d{3}) ([01]\d|2[0-3]):([0-5]\d):([0-5]\d) ([+-][01]\d[0-5]\d)(?: \(\w+\))?$/;
/** Such as "Tue Mar 14 08:30:00 2023". Gmail's separators have a zone before the year. */
const ASCTIME_DATE = /^\w{3} (\w{3}) +(\d+) (\S+)(?: \+0000)? (\d{4})$/;
const TIME = /(\d{1,2}) ?: ?(\d{1,2})(?: ?: ?(\d{1,2})(?:\.\d+)?)?(?: ?([ap])\.?m\b\.?)?/;
const DOTTED_TIME = /(?:^| )(\d{1,2})\.(\d{2})\.(\d{2})(?= |$)/;
const NUMERIC_ZONE = /([+-])(\d{1,2}):?(\d{2})?(?!\d)/;
const YEAR_FIRST_DATE = /(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})/;
const YEAR_LAST_DATE = /(\d{1,2})([-/.])(\d{1,2})\2(\d{2,4})/;

interface CalendarDate {
  year: number;
  monthIndex: number;
  day: number;
}

/** RFC 5322, section 4.3. Three digits come from software that printed the year minus 1900. */
function expandYear(year: number): number {
  if (year < 50) {
    return year + 2000;
  }
  return year < 1000 ? year + 1900 : year;
}

function parseCalendarDate(text: string): CalendarDate | null {
  // "Mar," is Tuesday in French, Spanish and Italian.
  const monthIndex = (text.replace(/^mar\.?,/, '').match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_NAMES.indexOf(word.slice(0, 3)))
    .find((index) => index !== -1);
  if (monthIndex !== undefined) {
    const [first, second] = (text.match(/\d+/g) ?? []).map(Number);
    if (first === undefined || second === undefined) {
      return null;
    }
    const [day, year] = first > 31 ? [second, first] : [first, second];
    return { year: expandYear(year), monthIndex, day };
  }

  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return { year: Number(year), monthIndex: Number(month) - 1, day: Number(day) };
  }
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (!yearLast) {
    return null;
  }
  // Dots are the European order. Slashes are the American one unless the month would exceed 12.
  const [, first, separator, second, year] = yearLast;
  const [day, month] = separator === '.' || Number(first) > 12 ? [first, second] : [second, first];
  return { year: expandYear(Number(year)), monthIndex: Number(month) - 1, day: Number(day) };
}

/** `text` is what follows the time. A missing or unknown zone is UTC (RFC 5322, section 4.3). */
function parseZoneOffsetMinutes(text: string): number {
  const match = NUMERIC_ZONE.exec(text);
  if (match) {
    const [, sign, hours, minutes = '0'] = match;
    const offsetMinutes = Number(hours) * 60 + Number(minutes);
    return Number(hours) > 23 ? 0 : offsetMinutes * (sign === '-' ? -1 : 1);
  }
  return (ZONE_OFFSET_HOURS.get(/[a-z]+/.exec(text)?.[0] ?? '') ?? 0) * 60;
}

/** Nearly every date has this form, and the tolerant parser takes five times as long. */
function parseStandardDate(value: string): number | null {
  const match = STANDARD_DATE.exec(value);
  if (!match) {
    return null;
  }
  const [, day, month = '', year, hours, minutes, seconds, zone] = match;
  const monthIndex = MONTH_NAMES.indexOf(month.toLowerCase());
  const time = Date.UTC(
    Number(year),
    monthIndex,
    Number(day),
    Number(hours),
    Number(minutes),
    Number(seconds),
  );
  const offsetMinutes = Math.trunc(Number(zone) / 100) * 60 + (Number(zone) % 100);
  const isValidDay = new Date(time).getUTCMonth() === monthIndex;
  return isValidDay ? time - offsetMinutes * MINUTE_MS : null;
}

function parseIrregularDate(value: string): number | null {
  const text = removeComments(value.slice(0, MAX_DATE_LENGTH)).toLowerCase().replace(/\s+/g, ' ');
  const time = TIME.exec(text) ?? DOTTED_TIME.exec(text);
  const textBeforeTime = time ? text.slice(0, time.index) : text;
  const textAfterTime = time ? text.slice(time.index + time[0].length) : '';
  // asctime puts the year after the time and any zone.
  const date = parseCalendarDate(`${textBeforeTime} ${textAfterTime.replace(NUMERIC_ZONE, '')}`);
  if (!date || date.year < 1900 || date.year > 9999) {
    return null;
  }

  const [, hourDigits = '0', minutes = '0', seconds = '0', meridiem] = time ?? [];
  const hours = meridiem
    ? (Number(hourDigits) % 12) + (meridiem === 'p' ? 12 : 0)
    : Number(hourDigits);
  const midnight = Date.UTC(date.year, date.monthIndex, date.day);
  const isValidDay = new Date(midnight).getUTCMonth() === date.monthIndex && date.day <= 31;
  if (!isValidDay || hours > 24 || Number(minutes) > 59 || Number(seconds) > 61) {
    return null;
  }
  const utcMinutes = hours * 60 + Number(minutes) - parseZoneOffsetMinutes(textAfterTime);
  return midnight + utcMinutes * MINUTE_MS + Number(seconds) * 1000;
}

/**
 * Parses an RFC 5322 date with its obsolete and commonly broken forms, an mbox separator's asctime
 * date (without the sender), an IMAP INTERNALDATE or an ISO 8601 date. Returns milliseconds since
 * the Unix epoch, or null if `value` names no valid day from 1900 to 9999.
 */
export function parseMailDate(value: string): number | null {
  const standardValue = value.replace(ASCTIME_DATE, '$2 $1 $4 $3 +0000');
  return parseStandardDate(standardValue) ?? parseIrregularDate(value);
}
