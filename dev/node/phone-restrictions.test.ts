import { TextDecoder as CharsetDecoder } from '@exodus/bytes/encoding.js';
import Joi from 'joi';

describe('the Node project', () => {
  it('has a global TextDecoder that supports only UTF-8', () => {
    expect(() => new TextDecoder('latin1')).toThrow(RangeError);
  });

  it('has a Blob that rejects typed arrays', () => {
    expect(() => new Blob([new Uint8Array(1)])).toThrow('not supported');
  });

  it('lacks the built-ins that Hermes lacks', () => {
    expect([[].toSorted, Intl.Segmenter]).toEqual([undefined, undefined]);
  });

  it('loads the browser build of joi', () => {
    expect(Joi.binary).toBeUndefined();
  });

  it('decodes a legacy charset without Buffer', () => {
    const toString = jest.spyOn(Buffer.prototype, 'toString');
    const decoder = new CharsetDecoder('shift_jis');
    decoder.decode(Uint8Array.of(0x82, 0xa0));
    toString.mockClear();

    const text = decoder.decode(new Uint8Array(1000).fill(0x61));

    expect(toString).not.toHaveBeenCalled();
    expect(text).toBe('a'.repeat(1000));
    toString.mockRestore();
  });
});
