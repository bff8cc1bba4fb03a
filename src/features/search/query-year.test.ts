import { findQueryYear } from './query-year';

it.each([
  ['invoice 2014', 2014, 'invoice'],
  ['1999 from:ana lease', 1999, 'from:ana lease'],
  ['2014', 2014, ''],
])('finds the year in %s', (query, year, remainingQuery) => {
  expect(findQueryYear(query)).toEqual({ year, remainingQuery });
});

it.each(['invoice 2291', 'before:2014', 'invoice -2014', '20140', '"budget 2014 final"'])(
  'finds no year in %s',
  (query) => {
    expect(findQueryYear(query)).toBeNull();
  },
);
