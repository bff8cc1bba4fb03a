import fc from 'fast-check';

import { parseMailDate } from './mail-date';

describe('parseMailDate', () => {
  it.each([
    'Tue, 7 Mar 2023 13:30:00 +0000',
    'Tue, 07 Mar 2023 08:30:00 -0500 (EST)',
    '7 Mar 23 19:00 +0530',
    'Tue, 7 Mar 123 13:30:00 GMT',
    'Tuesday, March 7, 2023 8:30 AM EST',
    '7 March 2023 1:30:00 PM',
    'Tue,\t7 (day) Mar 2023 05 : 30 : 00 PST',
    'Tue, 7 Mar 2023 14:30:00 GMT+1',
    'Tue, 7 Mar 2023 14.30.00 +0100',
    'Tue, 7 Mar 2023 13:30:00 XYZ',
    'Tue Mar  7 13:30:00 2023',
    'Tue Mar 07 14:30:00 +0100 2023',
    'Tue Mar 7 14:30:00 CET 2023',
    'Tue Mar 7 14:30:00 2023 +0100',
    'Tue Mar 07 2023 13:30:00',
    ' 7-Mar-2023 05:30:00 -0800',
    '2023-03-07T14:30:00.000+01:00',
    '07.03.2023 13:30',
    '3/7/2023 1:30 PM',
  ])('parses %j', (value) => {
    expect(parseMailDate(value)).toBe(Date.UTC(2023, 2, 7, 13, 30));
  });

  it('reads a two-digit year from 50 as 19xx', () => {
    expect(parseMailDate('1 Jan 99')).toBe(Date.UTC(1999, 0, 1));
  });

  it.each(['', 'soon', '30 Feb 2023 10:00', '7 Mar 2023 25:00', '7 Mar 20233', 'Mar 2023 10:00'])(
    'rejects %j',
    (value) => {
      expect(parseMailDate(value)).toBeNull();
    },
  );

  it('reverses the formatting of any date', () => {
    fc.assert(
      fc.property(fc.integer({ min: -2_000_000_000, max: 2_147_000_000 }), (seconds) => {
        expect(parseMailDate(new Date(seconds * 1000).toUTCString())).toBe(seconds * 1000);
      }),
      { seed: 1 },
    );
  });
});
