import { getDayStartTime, toDay } from '../date-range';

/** A comparison on the `messages` table. */
export interface Comparison {
  type: 'comparison';
  column: 'date' | 'size_bytes' | 'attachment_count';
  operator: '<' | '>' | '>=';
  value: number;
}

const YEAR_FIRST_DATE = /^(\d{4})(?:[/.-](\d{1,2})(?:[/.-](\d{1,2}))?)?[/.-]?$/;
const MONTH_FIRST_DATE = /^(\d{1,2})\/(\d{1,2})\/(\d{4})$/;
const EPOCH_SECONDS = /^\d{9,11}$/;
const SIZE = /^(\d{1,15}(?:\.\d*)?)([kmg]?)b?$/i;
const UNIT_BYTES = new Map([
  ['k', 1024],
  ['m', 1024 ** 2],
  ['g', 1024 ** 3],
]);

/** Returns the start of the day, month or year in the device's time zone. */
function parseTime(value: string): number | null {
  if (EPOCH_SECONDS.test(value)) {
    return Number(value) * 1000;
  }
  const match = YEAR_FIRST_DATE.exec(value.replace(MONTH_FIRST_DATE, '$3/$1/$2'));
  if (!match) {
    return null;
  }
  const [, year = '', month = '1', dayOfMonth = '1'] = match;
  const day = `${year}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  const time = getDayStartTime(day);
  return toDay(time) === day ? time : null;
}

function parseSize(value: string): number | null {
  const [, amount, unit = ''] = SIZE.exec(value) ?? [];
  return amount === undefined ? null : Number(amount) * (UNIT_BYTES.get(unit.toLowerCase()) ?? 1);
}

/** Any start of the word counts, so that results do not vanish while it is typed. */
function parseAttachmentCount(value: string): number | null {
  return 'attachments'.startsWith(value.toLowerCase()) ? 0 : null;
}

type OperatorDefinition = [
  Comparison['column'],
  Comparison['operator'],
  (value: string) => number | null,
];

export const COMPARISON_OPERATORS = new Map<string, OperatorDefinition>([
  ['after', ['date', '>=', parseTime]],
  ['newer', ['date', '>=', parseTime]],
  ['before', ['date', '<', parseTime]],
  ['older', ['date', '<', parseTime]],
  ['larger', ['size_bytes', '>', parseSize]],
  ['size', ['size_bytes', '>', parseSize]],
  ['smaller', ['size_bytes', '<', parseSize]],
  ['has', ['attachment_count', '>', parseAttachmentCount]],
]);

/** Returns null if `name` is no comparison operator or `text` is not a valid value for it. */
export function parseComparison(name: string, text: string): Comparison | null {
  const definition = COMPARISON_OPERATORS.get(name);
  if (!definition) {
    return null;
  }
  const [column, operator, parseValue] = definition;
  const value = parseValue(text);
  return value === null ? null : { type: 'comparison', column, operator, value };
}
