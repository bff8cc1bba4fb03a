import { createYearRange, formatDateRange, getRangeYear } from './filters';
import { groupDates } from './periods';

const toTime = (...fields) => new Date(...fields).getTime();

it('starts a month at local midnight on its first day', () => {
  const dates = [toTime(2024, 2, 31, 23), toTime(2024, 2, 1), toTime(2024, 2, 1) - 1];

  expect(groupDates(dates, 'month')).toEqual([
    { startTime: toTime(2024, 2, 1), startIndex: 0, messageCount: 2 },
    { startTime: toTime(2024, 1, 1), startIndex: 2, messageCount: 1 },
  ]);
});

it('has no period for a year without mail', () => {
  const dates = [toTime(2024, 11, 31), toTime(2024, 0, 1), toTime(1969, 5, 1)];

  expect(groupDates(dates, 'year')).toEqual([
    { startTime: toTime(2024, 0, 1), startIndex: 0, messageCount: 2 },
    { startTime: toTime(1969, 0, 1), startIndex: 2, messageCount: 1 },
  ]);
});

it.each([
  [createYearRange(2023), '2023'],
  [{ fromDay: '2023-01-05', toDay: null }, 'From Jan 5, 2023'],
  [{ fromDay: null, toDay: '2023-01-05' }, 'Until Jan 5, 2023'],
  [{ fromDay: '2023-01-05', toDay: '2023-01-05' }, 'Jan 5, 2023'],
  [{ fromDay: '2022-01-01', toDay: '2023-12-31' }, 'Jan 1, 2022 – Dec 31, 2023'],
])('formats %j as %s', (range, expectedText) => {
  expect(formatDateRange(range)).toBe(expectedText);
});

it('finds no year in an open range', () => {
  expect(getRangeYear({ fromDay: null, toDay: null })).toBeNull();
});
