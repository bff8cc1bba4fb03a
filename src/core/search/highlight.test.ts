import fc from 'fast-check';

import { formatSegments } from '../../../test/search-archive';
import { createSnippet, highlightText } from './highlight';
import { listPositiveTerms, parseQuery } from './parse-query';
import { createTermMatcher } from './term-matcher';

const createMatchers = (query) => listPositiveTerms(parseQuery(query)).map(createTermMatcher);
const formatSnippet = (text, query) => formatSegments(createSnippet(text, createMatchers(query)));

describe('highlightText', () => {
  it.each([
    ['art', 'Start the art', 'Start the [art]'],
    ['"final invoice"', 'final, invoice; final', '[final, invoice]; final'],
    ['oak "oak shelf"', 'an oak shelf', 'an [oak shelf]'],
    ['oak -shelf', 'oak shelf', '[oak] shelf'],
    ['ende', 'Maß 😀 e\u0301 Ende', 'Maß 😀 e\u0301 [Ende]'],
    ['b', '<b>&amp;</b>', '<[b]>&amp;</[b]>'],
  ])('marks %j in %j', (query, text, expected) => {
    expect(formatSegments(highlightText(text, createMatchers(query)))).toBe(expected);
  });

  it('returns segments that join to the text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'as ßİé\u0301発😀ﬃ"-') });

    fc.assert(
      fc.property(text, text, (subject, query) => {
        const segments = highlightText(subject, createMatchers(query));
        expect(segments.map((segment) => segment.text).join('')).toBe(subject);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('createSnippet', () => {
  it('starts at a whole word shortly before the match', () => {
    const text = 'The last coat of oil went on this morning.\r\n\r\nThe invoice is attached.';

    expect(formatSnippet(text, 'invoice')).toBe('…this morning. The [invoice] is attached.');
  });

  it('keeps fewer wide characters before the match', () => {
    expect(formatSnippet(`${'あ'.repeat(30)}請求書`, '請求')).toBe(`…${'あ'.repeat(8)}[請求]書`);
  });

  it('finds a match at any offset', () => {
    for (let offset = 280; offset < 420; offset++) {
      const text = `${'x'.repeat(offset)}art and art`;

      expect(formatSnippet(text, 'art')).toBe('…and [art]');
    }
  });

  it('finds a match between curly quotes', () => {
    expect(formatSnippet('She said “the” twice', '"the"')).toBe('She said “[the]” twice');
  });

  it('prefers a match that is spelled as typed', () => {
    expect(formatSnippet(`A cafe. ${'x'.repeat(200)} The café`, 'café')).toBe('…The [café]');
  });

  it('finds a match that needs folding after blocks of ASCII', () => {
    expect(formatSnippet(`${'x'.repeat(1000)} The café`, 'cafe')).toBe('…The [café]');
  });

  it('returns null without a match', () => {
    expect(createSnippet('Start', createMatchers('art'))).toBeNull();
  });
});
