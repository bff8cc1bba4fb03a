import fc from 'fast-check';

import { nodeEncoding } from '../../../../dev/node/encoding';
import { toBytes } from '../../../../test/byte-text';
import { ImapConnectionError } from '../errors';
import { parseResponse } from './response-parser';
import { ResponseReader } from './response-reader';

const LIMITS = { maxTextBytes: 10_000, maxLiteralBytes: 1_000 };
const PROPERTY_OPTIONS = { seed: 993, numRuns: 200 };

function readResponses(text, chunkSize = text.length) {
  const responses = [];
  const reader = new ResponseReader(nodeEncoding, LIMITS, (rawResponse) =>
    responses.push(parseResponse(rawResponse)),
  );
  const bytes = toBytes(text);
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    reader.readChunk(bytes.subarray(offset, offset + chunkSize));
  }
  return responses;
}

function formatValue(value) {
  if (value === null) return 'NIL';
  if (Array.isArray(value)) return `(${value.map(formatValue).join(' ')})`;
  if (typeof value === 'string') return `"${value.replace(/["\\]/g, '\\$&')}"`;
  return `{${value.length}}\r\n${nodeEncoding.decodeLatin1(value)}`;
}

describe('reading responses', () => {
  it('returns the values that were sent, for any chunk size', () => {
    const { value } = fc.letrec((tie) => ({
      value: fc.oneof(
        { maxDepth: 3 },
        fc.constant(null),
        fc.string(),
        fc.uint8Array(),
        fc.constantFrom('\r\n', '{3}\r\n', ')\r\nA1 OK\r\n').map(toBytes),
        fc.array(tie('value'), { maxLength: 3 }),
      ),
    }));
    const rows = fc.array(fc.array(value, { maxLength: 4 }), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(rows, fc.integer({ min: 1, max: 40 }), (expectedRows, chunkSize) => {
        const text = expectedRows.map((row) => `* X ${row.map(formatValue).join(' ')}\r\n`);
        const responses = readResponses(text.join(''), chunkSize);
        expect(responses.map((response) => response.values)).toEqual(expectedRows);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('throws only protocol errors on arbitrary input', () => {
    const token = fc.constantFrom(
      ...'* |A1 |OK|1 |FETCH |(|)|"|\\|{2}|{|BODY[|]|\r\n|\xff'.split('|'),
    );
    fc.assert(
      fc.property(fc.array(token, { maxLength: 30 }), (tokens) => {
        try {
          readResponses(`* 1 FETCH ${tokens.join('')}\r\n`);
        } catch (error) {
          expect(error).toBeInstanceOf(ImapConnectionError);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('splits a status response into code, arguments and text', () => {
    expect(readResponses('A1 ok [AppendUid 7 12] Done (0.1 s\r\n')).toEqual([
      {
        type: 'status',
        tag: 'A1',
        status: 'OK',
        code: 'APPENDUID',
        codeArguments: ['7', '12'],
        text: 'Done (0.1 s',
      },
    ]);
  });

  it('does not take braces at the end of status text for a literal', () => {
    expect(readResponses('A1 NO Expected {5}\r\n* 2 EXISTS\r\n')).toHaveLength(2);
  });

  it('keeps a section specifier in one token', () => {
    const [response] = readResponses('* 1 FETCH (BODY[HEADER.FIELDS (TO CC)] NIL)\r\n');
    expect(response.values).toEqual([['BODY[HEADER.FIELDS (TO CC)]', null]]);
  });

  it('accepts a bare line feed and an empty line', () => {
    expect(readResponses('* 1 EXISTS\n\r\n* 2 EXISTS\r\n')).toHaveLength(2);
  });

  it('discards an oversized literal and reads the next response', () => {
    const text = `* 1 FETCH (BODY[] {1001}\r\n${'x'.repeat(1001)} UID 4)\r\n* 2 EXISTS\r\n`;
    expect(readResponses(text, 100).map((response) => response.values)).toEqual([
      [['BODY[]', { discardedByteCount: 1001 }, 'UID', '4']],
      [],
    ]);
  });

  it('applies the literal limit to the sum over one response', () => {
    const literal = `{600}\r\n${'x'.repeat(600)}`;
    const [response] = readResponses(`* X ${literal} ${literal}\r\n`);
    expect(response.values[1]).toEqual({ discardedByteCount: 600 });
  });

  it('refuses an endless line', () => {
    expect(() => readResponses('x'.repeat(10_001), 100)).toThrow('maxTextBytes');
  });

  it.each([
    ['longer', '{5}\r\nabcd)\r\n'],
    ['shorter', '{2}\r\nab\r\ncd)\r\n'],
  ])('refuses a literal that is announced %s than it is', (_name, literal) => {
    expect(() => readResponses(`* 1 FETCH (BODY[] ${literal}`)).toThrow('unclosed');
  });
});
