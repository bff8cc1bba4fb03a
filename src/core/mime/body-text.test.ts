import { nodeEncoding } from '../../../dev/node/encoding';
import { parseText, toUtf8ByteText } from '../../../test/parse-text';
import { MAX_HEADER_BYTES } from '../limits';
import { completeSteps } from '../steps';
import { extractBodyText } from './body-text';

const extractText = (text) => completeSteps(extractBodyText(parseText(text), nodeEncoding));

describe('extractBodyText', () => {
  it.each([
    ['<p>one</p>\n  <p>two<br>three</p>', 'one two three'],
    ['<td>one</td><TD>two', 'one two'],
    ['in<b>vo</b><o:p></o:p>i<!-- x -->ce <i>due</i>', 'invoice due'],
    ['<a href="#">Home</a><a href="#">Shop</a>', 'Home Shop'],
    ['one<span style="display:block">two</span>', 'one two'],
    ['<head><title>x</title><STYLE>a>b{}</STYLE></head><script>"</p>"</script>one', 'one'],
    ['<!DOCTYPE html><!--[if mso]><p>x</p><![endif]--><!--[if !mso]><!-->one', 'one'],
    ['<a title="a > b">one<a href="?a=">two</a>', 'onetwo'],
    ['<img alt="Oak &amp; pine">one<IMG src=a ALT=Sale><img alt="">', 'one  Oak & pine Sale'],
    ['1 < 2 <3', '1 < 2 <3'],
    ['&lt;b&gt; caf&eacute; &#x41;&amp;amp;', '<b> café A&amp;'],
    ['<b>Voilà</b>', 'Voilà'],
    ['one<p class=', 'one'],
  ])('strips %j', (html, expected) => {
    expect(extractText(`Content-Type: text/html\n\n${toUtf8ByteText(html)}`)).toBe(expected);
  });

  it('keeps an ISO-2022-JP character that contains the byte "<"', () => {
    const text = 'Content-Type: text/html; charset=iso-2022-jp\n\n<p>\x1b$B<R\x1b(B</p>';

    expect(extractText(text)).toBe('社');
  });

  it('includes the subject, body and sender of an attached message', () => {
    const text = 'Content-Type: message/rfc822\n\nSubject: one\nFrom: A <a@example.com>\n\ntwo';

    expect(extractText(text)).toBe('one\ntwo\nA a@example.com');
  });

  it('skips an attached message whose header is too large', () => {
    const text = `Content-Type: message/rfc822\n\nX: ${'a'.repeat(MAX_HEADER_BYTES)}\n\nx`;

    expect(extractText(text)).toBe('');
  });

  it('stops at deeply nested attached messages', () => {
    expect(extractText(`${'Content-Type: message/rfc822\n\n'.repeat(10_000)}\nx`)).toBe('');
  });
});
