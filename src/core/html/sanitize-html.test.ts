import fc from 'fast-check';
import { Parser } from 'htmlparser2';

import { renderHtml } from '../../../test/html/render';
import { buildResourceLoadingHtml } from '../../../test/html/resource-loading-html';

const ORIGIN = 'https://remote.example.com';

describe('sanitizeHtml', () => {
  it('keeps formatting elements and their presentational attributes', () => {
    const html = '<table cellpadding="4"><tr><td align="right"><b>Total</b></td></tr></table>';
    expect(renderHtml(html).html).toBe(html);
  });

  it.each(Object.entries(buildResourceLoadingHtml(ORIGIN)))(
    'leaves no reference to the resource of %s',
    (_name, html) => {
      const body = renderHtml(html);
      expect(body.html + body.css + body.bodyAttributes).not.toContain(ORIGIN);
    },
  );

  it('keeps the text of an unknown element', () => {
    expect(renderHtml('<o:p>Hello</o:p><form><button>Go</button></form>').html).toBe('HelloGo');
  });

  it('removes the text of elements that a browser does not display', () => {
    const html = '<title>a</title><script>b</script><template><p>c</p></template>d';
    expect(renderHtml(html).html).toBe('d');
  });

  it('keeps decoded entities as text', () => {
    expect(renderHtml('&lt;b&gt; <p class="&quot;&gt;">').html).toBe(
      '&lt;b&gt; <p class="&quot;&gt;"></p>',
    );
  });

  it.each(['https://example.com/a?b=1', 'http://example.com/', 'mailto:ada@example.com'])(
    'keeps a link to %s',
    (url) => {
      expect(renderHtml(`<a href="${url}" target="_blank" ping="${url}">x</a>`).html).toBe(
        `<a href="${url}">x</a>`,
      );
    },
  );

  it.each(['javascript:x()', 'java&#9;script:x()', 'data:text/html,x', 'file:///a', '/relative'])(
    'removes a link to %s',
    (url) => {
      expect(renderHtml(`<a href="${url}">x</a>`).html).toBe('<a>x</a>');
    },
  );

  it('moves the attributes of the body tag to the document', () => {
    expect(renderHtml('<body bgcolor="F5F0E6" onload="x()">Hi</body>')).toMatchObject({
      html: 'Hi',
      bodyAttributes: ' style="background-color:#F5F0E6;"',
    });
  });

  it('lets a long word break', () => {
    expect(renderHtml('a'.repeat(30)).html).toBe(`${'a'.repeat(24)}<wbr>aaaaaa`);
  });

  it('flattens nesting deeper than 200 levels and keeps the text', () => {
    expect(renderHtml(`${'<div>'.repeat(50_000)}deep`).html).toBe(
      `${'<div>'.repeat(200)}deep${'</div>'.repeat(200)}`,
    );
  });

  it('emits only inert tags for any sequence of markup fragments', () => {
    const fragment = fc.constantFrom(
      ...'< > </ /> " \' = ; : { } ( ) \\ & <!-- --> <![CDATA[ ]]> \0 \n'.split(' '),
      ...'p a img svg math style script noscript textarea title table td body xmp meta'
        .split(' ')
        .flatMap((name) => [`<${name}>`, `<${name} `, `</${name}>`]),
      ...[' style="', ' href="', ' src=', ' onclick=x ', ' class="', 'background:', 'url('],
      ...['font-family:', '@import ', '@media ', '&lt;', '&quot;', '\\3c ', 'javascript:', ORIGIN],
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
        const body = renderHtml(fragments.join(''));
        expect(body.css).not.toMatch(/<|url\(|@import/);
        new Parser({
          onopentagname: (name) => expect(name).toMatch(/^(p|a|span|table|td|wbr)$/),
          onattribute: (name) => expect(name).toMatch(/^(style|href|class|data-placeholder)$/),
        }).end(body.html);
      }),
      { seed: 1, numRuns: 1500 },
    );
  });

  it('keeps any escaped text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
        let displayedText = '';
        new Parser({ ontext: (chunk) => (displayedText += chunk) }).end(
          renderHtml(escapedText).html,
        );
        expect(displayedText).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

it('renders a long body as the repetition of its unit, wherever a step ends', () => {
  const unit = '<p title="a&amp;b">caf&eacute; 📬</p><!-- x --><style>p{}</style>';

  expect(renderHtml(unit.repeat(5000)).html).toBe(renderHtml(unit).html.repeat(5000));
});
