import fc from 'fast-check';

import { formatDateTime, parseDateTime } from './dates';

describe('IMAP dates', () => {
  it.each([
    ['17-Jul-1996 02:44:25 -0700', '1996-07-17T09:44:25Z'],
    [' 1-JAN-2024 00:10:00 +0530', '2023-12-31T18:40:00Z'],
  ])('parses "%s"', (text, expectedDate) => {
    expect(parseDateTime(text)).toBe(new Date(expectedDate).getTime());
  });

  it.each(['', 'NIL', '17-Juy-1996 02:44:25 -0700'])('returns null for "%s"', (text) => {
    expect(parseDateTime(text)).toBeNull();
  });

  it('parses what it formats', () => {
    fc.assert(
      fc.property(fc.nat(2 ** 31 - 1), (seconds) => {
        expect(parseDateTime(formatDateTime(seconds * 1000).slice(1, -1))).toBe(seconds * 1000);
      }),
      { seed: 993 },
    );
  });
});
