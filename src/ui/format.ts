const COUNT_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const DECIMAL_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const PERCENT_FORMAT = new Intl.NumberFormat(undefined, { style: 'percent' });

// Mail providers state quotas in binary multiples under these names.
const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const BYTES_PER_KILOBYTE = 1024;

/** "6,482" */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** "1 message", "2,914 messages" */
export function formatPlural(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** "60%" for 0.6. Rounds down, so that 100% means finished. */
export function formatPercent(ratio: number): string {
  return PERCENT_FORMAT.format(Math.floor(ratio * 100 + Number.EPSILON * 100) / 100);
}

/** "512 bytes", "86 KB", "24.1 MB", "412 MB" */
export function formatBytes(byteCount: number): string {
  let amount = byteCount;
  let unit: string | null = null;
  for (const nextUnit of BYTE_UNITS) {
    if (Math.round(amount) < 1000) {
      break;
    }
    amount /= BYTES_PER_KILOBYTE;
    unit = nextUnit;
  }
  if (unit === null) {
    return formatPlural(byteCount, 'byte');
  }
  const format = unit === 'KB' || amount >= 100 ? COUNT_FORMAT : DECIMAL_FORMAT;
  // A no-break space keeps the unit on the number's line.
  return `${format.format(amount)}\u00A0${unit}`;
}

export const NO_SUBJECT_TEXT = 'No subject';

/** "40 seconds", "7 minutes", "1 hour 5 minutes" */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.max(1, Math.round(durationMs / 1000));
  if (secondCount < 60) {
    return formatPlural(secondCount, 'second');
  }
  const minuteCount = Math.round(secondCount / 60);
  if (minuteCount < 60) {
    return formatPlural(minuteCount, 'minute');
  }
  const hours = formatPlural(Math.floor(minuteCount / 60), 'hour');
  return minuteCount % 60 === 0 ? hours : `${hours} ${formatPlural(minuteCount % 60, 'minute')}`;
}

/** "0:24". Rounds up, so that 0:00 means elapsed. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
