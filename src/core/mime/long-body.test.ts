import fc from 'fast-check';

import { nodeEncoding } from '../../../dev/node/encoding';
import { parseText, toUtf8ByteText } from '../../../test/parse-text';
import { completeSteps, SECTION_LENGTH } from '../steps';
import { extractBodyText } from './body-text';

const QUOTED_PRINTABLE = 'text/plain\nContent-Transfer-Encoding: quoted-printable';

/** Each `unit` decodes to `expected`, however often it is repeated. */
const BODIES = [
  { contentType: 'text/plain', unit: toUtf8ByteText('é会📬'), expected: 'é会📬' },
  { contentType: 'text/plain; charset=shift_jis', unit: '\x93\xfaa', expected: '日a' },
  { contentType: 'text/plain; charset=iso-2022-jp', unit: '\x1b$BF|F|\x1b(Ba', expected: '日日a' },
  { contentType: 'text/plain; charset=utf-7', unit: 'a\n+AOk-', expected: 'a\né' },
  { contentType: 'text/plain; format=flowed; delsp=yes', unit: 'on \ne', expected: 'one' },
  { contentType: QUOTED_PRINTABLE, unit: '=C3=\r\n=A9=3D41', expected: 'é=41' },
  { contentType: 'text/html', unit: '&eacute;&#x41;', expected: 'éA' },
  { contentType: 'text/html', unit: '<!-- <p> -->a<b title="x>y">b</b>', expected: 'ab' },
];

function createSteps(contentType, body) {
  return extractBodyText(parseText(`Content-Type: ${contentType}\n\n${body}`), nodeEncoding);
}

describe.each(BODIES)('a long body of $unit in $contentType', ({ contentType, unit, expected }) => {
  const repeatCount = Math.ceil((3 * SECTION_LENGTH) / unit.length);

  it('has the same text wherever its sections end', () => {
    fc.assert(
      fc.property(fc.nat(unit.length), (prefixLength) => {
        const prefix = 'x'.repeat(prefixLength);
        const steps = createSteps(contentType, prefix + unit.repeat(repeatCount));

        expect(completeSteps(steps)).toBe(prefix + expected.repeat(repeatCount));
      }),
      { seed: 1, numRuns: 5 },
    );
  });

  it('is decoded in several steps', () => {
    expect([...createSteps(contentType, unit.repeat(repeatCount))].length).toBeGreaterThan(1);
  });
});
