import { AGE_OPTIONS, filterMessages, NO_FILTERS } from './filters';

it('keeps the messages that are older than the chosen age', () => {
  const age = AGE_OPTIONS.find(({ label }) => label === 'Older than 1 year');
  const older = { date: new Date(2024, 0, 14).getTime(), sizeBytes: 1 };
  const newer = { date: new Date(2024, 0, 16).getTime(), sizeBytes: 1 };
  const currentTime = new Date(2025, 0, 15).getTime();
  expect(filterMessages([older, newer], { ...NO_FILTERS, age }, currentTime)).toEqual([older]);
});

it('counts one month before March 31 as the last day of February', () => {
  const age = AGE_OPTIONS.find(({ label }) => label === 'Older than 1 month');
  const older = { date: new Date(2025, 1, 27).getTime(), sizeBytes: 1 };
  const newer = { date: new Date(2025, 2, 2).getTime(), sizeBytes: 1 };
  const currentTime = new Date(2025, 2, 31).getTime();
  expect(filterMessages([older, newer], { ...NO_FILTERS, age }, currentTime)).toEqual([older]);
});
