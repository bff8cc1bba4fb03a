import fc from 'fast-check';
import { Parser } from 'htmlparser2';

import { completeSteps } from '../steps';
import { renderPlainText } from './render-plain-text';

const renderText = (text) => completeSteps(renderPlainText(text));

describe('renderPlainText', () => {
  it.each([
    ['See https://example.com/a?b=1.', '<a href="https://example.com/a?b=1">'],
    ['(www.example.com)', '(<a href="https://www.example.com/">www.example.com</a>)'],
    ['Ada <ada@example.com>', '&lt;<a href="mailto:ada@example.com">ada@example.com</a>&gt;'],
  ])('links the address in %s', (text, expectedHtml) => {
    expect(renderText(text)).toContain(expectedHtml);
  });

  it('does not link a URL that the app cannot open', () => {
    expect(renderText('file:///etc/a.txt ftp://example.com')).not.toContain('<a');
  });

  it('leaves a short quote visible', () => {
    const html = renderText('> Lunch?\r\nYes');
    expect(html).toMatch(/^<blockquote[^>]*><div[^>]*>Lunch\?\n<\/div><\/blockquote><div/);
  });

  it('collapses a long quote', () => {
    expect(renderText(`Yes\n${'> line\n'.repeat(5)}`)).toContain('<details data-quote>');
  });

  it('nests quotes at most eight levels deep', () => {
    expect(renderText(`${'>'.repeat(10_000)} deep`).split('<blockquote')).toHaveLength(9);
  });

  it('shows any unquoted text unchanged', () => {
    const word = fc.oneof(fc.string(), fc.webUrl(), fc.constantFrom('<b>', '&amp;', '"', '\n'));
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const text = `a${words.join(' ')}z`;
        let displayedText = '';
        new Parser({ ontext: (chunk) => (displayedText += chunk) }).end(renderText(text));
        expect(displayedText).toBe(`${text}\n`);
      }),
      { seed: 1 },
    );
  });
});
