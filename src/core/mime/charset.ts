import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

// postal-mime's decodeWords uses the global TextDecoder, and Expo's decodes only UTF-8.
Object.assign(globalThis, { TextDecoder });

/** Labels that mail software writes and the WHATWG Encoding Standard lacks. */
const CHARSET_ALIASES = new Map([
  ['cp874', 'windows-874'],
  ['cp932', 'shift_jis'],
  ['cp936', 'gbk'],
  ['cp949', 'euc-kr'],
  ['cp950', 'big5'],
  ['cp50220', 'iso-2022-jp'],
  ['cp50221', 'iso-2022-jp'],
  ['cp51932', 'euc-jp'],
  ['eucjp', 'euc-jp'],
  ['euckr', 'euc-kr'],
  ['iso-2022-jp-1', 'iso-2022-jp'],
  ['iso-2022-jp-2', 'iso-2022-jp'],
  ['latin-1', 'windows-1252'],
  ['shiftjis', 'shift_jis'],
  ['tis620', 'windows-874'],
]);

export interface CharsetChoice {
  /** The value to pass as `charsetOverride`. */
  charset: string;
  label: string;
}

/** The encodings to offer for text that does not decode. */
export const CHARSET_CHOICES: readonly CharsetChoice[] = [
  { charset: 'utf-8', label: 'Unicode (UTF-8)' },
  { charset: 'windows-1252', label: 'Western (Windows)' },
  { charset: 'iso-8859-15', label: 'Western (ISO)' },
  { charset: 'macintosh', label: 'Western (Mac)' },
  { charset: 'windows-1256', label: 'Arabic' },
  { charset: 'windows-1257', label: 'Baltic' },
  { charset: 'windows-1250', label: 'Central European (Windows)' },
  { charset: 'iso-8859-2', label: 'Central European (ISO)' },
  { charset: 'gb18030', label: 'Chinese, Simplified' },
  { charset: 'big5', label: 'Chinese, Traditional' },
  { charset: 'windows-1251', label: 'Cyrillic (Windows)' },
  { charset: 'koi8-r', label: 'Cyrillic (KOI8-R)' },
  { charset: 'koi8-u', label: 'Cyrillic (KOI8-U)' },
  { charset: 'windows-1253', label: 'Greek (Windows)' },
  { charset: 'iso-8859-7', label: 'Greek (ISO)' },
  { charset: 'windows-1255', label: 'Hebrew' },
  { charset: 'shift_jis', label: 'Japanese (Shift JIS)' },
  { charset: 'euc-jp', label: 'Japanese (EUC)' },
  { charset: 'iso-2022-jp', label: 'Japanese (ISO-2022-JP)' },
  { charset: 'euc-kr', label: 'Korean' },
  { charset: 'windows-874', label: 'Thai' },
  { charset: 'windows-1254', label: 'Turkish' },
  { charset: 'windows-1258', label: 'Vietnamese' },
];

/** Returns the WHATWG name for `label`, or "utf-8" if `label` is null or has no decoder. */
export function resolveCharset(label: string | null): string {
  const charset = label && (normalizeEncoding(label) ?? CHARSET_ALIASES.get(label.toLowerCase()));
  return !charset || charset === 'replacement' ? 'utf-8' : charset;
}

/** Each byte sequence that is invalid in the charset becomes U+FFFD. */
export function decodeCharset(bytes: Uint8Array, label: string | null): string {
  return new TextDecoder(resolveCharset(label)).decode(bytes);
}
