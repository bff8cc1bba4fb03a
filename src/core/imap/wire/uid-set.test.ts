import fc from 'fast-check';

import { createUidSets } from './uid-set';

const createRange = (first, count, step = 1) =>
  Array.from({ length: count }, (_, index) => first + index * step);

function expandUidSet(text) {
  return text.split(',').flatMap((range) => {
    const [first, last = first] = range.split(':').map(Number);
    return createRange(first, last - first + 1);
  });
}

describe('createUidSets', () => {
  it('compresses only consecutive UIDs', () => {
    expect(createUidSets([7, 1, 2, 3, 5, 2])).toEqual([{ uids: [1, 2, 3, 5, 7], text: '1:3,5,7' }]);
  });

  it('returns no set for no UIDs', () => {
    expect(createUidSets([])).toEqual([]);
  });

  it.each([0, -1, 1.5, NaN])('refuses uid %d', (uid) => {
    expect(() => createUidSets([uid])).toThrow(RangeError);
  });

  it('covers exactly the given UIDs within the limits of a command', () => {
    const range = fc
      .tuple(fc.integer({ min: 1, max: 4e9 }), fc.nat(2500), fc.integer({ min: 1, max: 2 }))
      .map(([first, count, step]) => createRange(first, count, step));
    fc.assert(
      fc.property(fc.array(range, { maxLength: 3 }), (ranges) => {
        const expectedUids = [...new Set(ranges.flat())].sort((left, right) => left - right);
        const sets = createUidSets(ranges.flat());
        expect(sets.flatMap((set) => expandUidSet(set.text)).join()).toBe(expectedUids.join());
        expect(sets.filter((set) => set.text.length > 800 || set.uids.length > 1000)).toEqual([]);
      }),
      { seed: 993, numRuns: 25 },
    );
  });
});
