import fc from 'fast-check';

import { nodeEncoding } from '../../../dev/node/encoding';
import { buildMultipartText, parseText } from '../../../test/parse-text';
import { MAX_HEADER_BYTES } from '../limits';
import { completeSteps } from '../steps';
import { extractBodyText } from './body-text';

const PLAIN = 'Content-Type: text/plain\n\nplain text';
const HTML = 'Content-Type: text/html\n\n<img src="cid:logo@example.com">';
const IMAGE = 'Content-Type: image/png\nContent-ID: <logo@example.com>\n\nimage';

function getLeafContents(text) {
  return parseText(text).leafParts.map((part) => text.slice(part.startOffset, part.endOffset));
}

function getRoles(text) {
  const { bodyParts, attachments } = parseText(text);
  return [bodyParts, attachments].map((parts) => parts.map((part) => part.mimeType));
}

function buildNestedText(depth) {
  return depth === 0
    ? PLAIN
    : buildMultipartText('mixed', [buildNestedText(depth - 1)], `b${depth}`);
}

describe('leaf parts', () => {
  const header = 'Content-Type: multipart/mixed; boundary=b\r\n\r\n';

  it.each([
    ['a preamble and an epilogue', 'x\r\n--b\r\n\r\none\r\n--b--\r\nx', ['one']],
    ['padding after a delimiter', '--b \t\r\n\r\none\r\n--b \r\n\r\ntwo\r\n--b-- ', ['one', 'two']],
    ['no close delimiter', '--b\r\n\r\none\r\n--b\r\n\r\ntwo', ['one', 'two']],
    ['a longer boundary in the content', '--b\r\n\r\n--bb\r\n--b--', ['--bb']],
    ['a part with no header or blank line', '--b\r\none two\r\n--b--', ['one two']],
    ['a part after the close delimiter', '--b\n\none\n--b--\n--b\n\ntwo\n--b--', ['one', 'two']],
    ['a boundary that never occurs', '--other\r\n\r\none', ['--other\r\n\r\none']],
  ])('are found with %s', (_description, body, expectedContents) => {
    expect(getLeafContents(header + body)).toEqual(expectedContents);
  });

  it('are found when the boundary parameter is folded without indentation', () => {
    const text = 'Content-Type: multipart/mixed;\nboundary="b"\n\n--b\n\none\n--b--';

    expect(getLeafContents(text)).toEqual(['one']);
  });

  it('equal the contents of any generated tree', () => {
    const { tree } = fc.letrec((tie) => ({
      tree: fc.oneof(
        { maxDepth: 3 },
        fc.string({ unit: fc.constantFrom(...'a-:\n\xe9 ') }),
        fc.array(tie('tree'), { minLength: 1, maxLength: 3 }),
      ),
    }));
    const formatTree = (node, boundary) =>
      typeof node === 'string'
        ? `Content-Type: text/plain\n\n${node}`
        : buildMultipartText(
            'mixed',
            node.map((child) => formatTree(child, `${boundary}b`)),
            boundary,
          );

    fc.assert(
      fc.property(tree, (root) => {
        expect(getLeafContents(formatTree(root, 'b'))).toEqual([root].flat(Infinity));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('lie in order within any damaged message', () => {
    const fragment = fc.constantFrom(
      ...[
        '\n',
        '\r\n',
        '\r',
        '--b',
        '--',
        ' ',
        ';',
        '"',
        '=',
        '<',
        '\xff',
        '\0',
        '=?utf-8?b?',
        '?=',
      ],
      ...['Content-Type: multipart/mixed; boundary=b', 'Content-Type: message/rfc822', 'From: '],
      ...['Content-Type: text/html; charset=', 'utf-16', 'utf-7', "; name*=x''%", 'Date: 1 Jan '],
      ...['Content-Transfer-Encoding: ', 'base64', 'quoted-printable', 'uuencode', 'begin '],
    );

    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
        const message = parseText(fragments.join(''));
        const offsets = message.leafParts.flatMap((part) => [part.startOffset, part.endOffset]);
        offsets.push(message.rawMessage.length);

        expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
        expect(typeof completeSteps(extractBodyText(message, nodeEncoding))).toBe('string');
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('roles', () => {
  it.each([
    ['HTML before plain text', 'alternative', [HTML, PLAIN], [['text/html'], []]],
    ['empty HTML', 'alternative', [PLAIN, 'Content-Type: text/html\n\n\n'], [['text/plain'], []]],
    [
      'a calendar alternative',
      'alternative',
      [PLAIN, HTML, 'Content-Type: text/calendar\n\nBEGIN:VCALENDAR'],
      [['text/html'], ['text/calendar']],
    ],
    [
      'an AMP alternative',
      'alternative',
      [PLAIN, 'Content-Type: text/x-amp-html\n\n<html amp4email>', HTML],
      [['text/html'], []],
    ],
    ['an embedded image', 'related', [HTML, IMAGE], [['text/html'], []]],
    ['an unreferenced image', 'related', [PLAIN, IMAGE], [['text/plain'], ['image/png']]],
    [
      'an embedded image that is marked as an attachment',
      'related',
      [HTML, `Content-Disposition: attachment\n${IMAGE}`],
      [['text/html'], ['image/png']],
    ],
    [
      'text around an image',
      'mixed',
      [PLAIN, IMAGE, PLAIN],
      [['text/plain', 'text/plain'], ['image/png']],
    ],
    [
      'named text',
      'mixed',
      ['Content-Type: text/plain; name=a\n\nx', 'Content-Type: text/html; name=b\n\nx'],
      [['text/plain'], ['text/html']],
    ],
    [
      'signed mail',
      'signed',
      [PLAIN, 'Content-Type: application/pgp-signature\n\nx'],
      [['text/plain'], ['application/pgp-signature']],
    ],
    [
      'a bounce',
      'report',
      [PLAIN, 'Content-Type: message/delivery-status\n\nx', 'Content-Type: message/rfc822\n\nx'],
      [['text/plain', 'message/delivery-status'], ['message/rfc822']],
    ],
    ['a digest', 'digest', ['\nSubject: a\n\nx'], [[], ['message/rfc822']]],
  ])('are assigned for %s', (_description, subtype, parts, expectedRoles) => {
    expect(getRoles(buildMultipartText(subtype, parts))).toEqual(expectedRoles);
  });
});

describe('limits', () => {
  const buildWideText = (partCount) => buildMultipartText('mixed', Array(partCount).fill(PLAIN));

  it.each([
    ['depth', buildNestedText(50)],
    ['part count', buildWideText(5_000)],
  ])('parses a body at the maximum %s', (_description, text) => {
    expect(parseText(text).isBodyParsed).toBe(true);
  });

  it.each([
    ['depth', buildNestedText(51)],
    ['part count', buildWideText(5_001)],
    ['part header', buildMultipartText('mixed', [`X: ${'a'.repeat(MAX_HEADER_BYTES)}\n\nx`])],
  ])('keeps a body past the maximum %s as one leaf', (_description, text) => {
    expect(parseText(`Subject: a\n${text}`)).toMatchObject({
      subject: 'a',
      isBodyParsed: false,
      bodyParts: [],
      leafParts: [{ endOffset: `Subject: a\n${text}`.length }],
    });
  });
});
