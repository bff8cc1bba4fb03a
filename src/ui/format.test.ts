import {
  formatBytes,
  formatCountdown,
  formatDuration,
  formatPercent,
  formatPlural,
} from './format';
import { formatDay, formatRecentTime, formatShortDate } from './format-date';
import { getInitials } from './initials';

it.each([
  [1, '1 message'],
  [0, '0 messages'],
  [2914, '2,914 messages'],
])('formatPlural(%d) is %s', (count, expected) => {
  expect(formatPlural(count, 'message')).toBe(expected);
});

it.each([
  [999, '999 bytes'],
  [86 * 1024, '86\u00A0KB'],
  [1023 * 1024, '1\u00A0MB'],
  [24.1 * 1024 ** 2, '24.1\u00A0MB'],
  [412.4 * 1024 ** 2, '412\u00A0MB'],
  [15 * 1024 ** 3, '15\u00A0GB'],
])('formatBytes(%d) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
])('formatPercent(%d) is %s', (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});

it.each([
  [0, '1 second'],
  [59_600, '1 minute'],
  [3_590_000, '1 hour'],
  [3_900_000, '1 hour 5 minutes'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [-5, '0:00'],
  [23_001, '0:24'],
  [125_000, '2:05'],
])('formatCountdown(%d) is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

describe('dates', () => {
  const currentTime = new Date(2026, 2, 1, 0, 30).getTime();

  it('formats a day in the local time zone', () => {
    expect(formatDay('2023-01-01')).toBe('Jan 1, 2023');
  });

  it.each([
    [new Date(2026, 2, 1, 0, 5), /^12:05\sAM$/],
    [new Date(2026, 0, 3), /^Jan 3$/],
    [new Date(2025, 11, 14), /^Dec 14, 2025$/],
  ])('formatShortDate(%s) matches %s', (date, expected) => {
    expect(formatShortDate(date.getTime(), currentTime)).toMatch(expected);
  });

  it('counts yesterday in calendar days', () => {
    const time = new Date(2026, 1, 28, 23, 50).getTime();

    expect(formatRecentTime(time, currentTime)).toMatch(/^yesterday at 11:50\sPM$/);
  });
});

it.each([
  ['Alder Street Library', '', 'AS'],
  ['"émile"', '', 'É'],
  ['🎉 Party Shop', '', 'PS'],
  ['', 'nora.lindqvist@example.com', 'NL'],
  ['', '', '?'],
])('getInitials(%j, %j) is %s', (name, address, expected) => {
  expect(getInitials(name, address)).toBe(expected);
});
