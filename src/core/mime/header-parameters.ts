import type { Encoding } from '../ports/encoding';
import { decodeCharset } from './charset';
import { removeComments, trimAsciiWhitespace } from './header-syntax';
import { decodeHeaderValue } from './header-text';

/** A Content-Type or Content-Disposition value. */
export interface ParameterizedValue {
  /** The token before the parameters, in lower case. */
  token: string;
  /** Unquoted, undecoded values, keyed by lower-case name with any RFC 2231 suffix. */
  parameters: ReadonlyMap<string, string>;
  /** False if no name has an RFC 2231 suffix. */
  mayHaveSections: boolean;
}

const QUOTED_VALUE = String.raw`"([^"\\]*(?:\\.[^"\\]*)*)"?`;
/** Senders omit quotes and semicolons, so a space ends the value only before a known parameter. */
const UNQUOTED_VALUE = String.raw`([^;]*?)(?=;|$|[ \t](?:charset|format|delsp|boundary|type|name|filename|size)=)`;
const PARAMETER = new RegExp(
  String.raw`[;\s]([\w*.-]{1,100})[ \t]*=[ \t]*(?:${QUOTED_VALUE}|${UNQUOTED_VALUE})`,
  'gi',
);
const COMMENTED_TOKEN = /^([^ (]+) +\([^()]*\)$/;
const EXTENDED_VALUE_PREFIX = /^([^']*)'[^']*'/;

/** Most parts have no Content-Disposition. */
const EMPTY_VALUE: ParameterizedValue = {
  token: '',
  parameters: new Map(),
  mayHaveSections: false,
};

function unquoteValue(match: RegExpExecArray): string {
  const quotedValue = match[2];
  if (quotedValue === undefined) {
    return trimAsciiWhitespace(match[3] ?? '').replace(COMMENTED_TOKEN, '$1');
  }
  // Other backslashes stay, because senders write Windows paths without escaping them.
  return quotedValue.replace(/\\(["()\\])/g, '$1');
}

export function parseParameterizedValue(value: string): ParameterizedValue {
  if (value === '') return EMPTY_VALUE;
  const parameters = new Map<string, string>();
  for (let match = PARAMETER.exec(value); match; match = PARAMETER.exec(value)) {
    const name = (match[1] ?? '').toLowerCase();
    if (!parameters.has(name)) parameters.set(name, unquoteValue(match));
  }
  const token = /[^\s;,"]+/.exec(removeComments(value.split(';', 1)[0] ?? ''))?.[0] ?? '';
  return { token: token.toLowerCase(), parameters, mayHaveSections: value.includes('*') };
}

function decodePercentEscapes(value: string): string {
  return value.replace(/%([0-9a-f]{2})/gi, (_escape, hexDigits: string) =>
    String.fromCharCode(parseInt(hexDigits, 16)),
  );
}

interface JoinedParameter {
  /** One character per byte. */
  value: string;
  charset: string | null;
}

/** Joins the RFC 2231 sections of the parameter `name`, which take precedence over a plain value. */
export function joinParameter(
  { parameters, mayHaveSections }: ParameterizedValue,
  name: string,
): JoinedParameter {
  const plainParameter = { value: parameters.get(name) ?? '', charset: null };
  if (!mayHaveSections) return plainParameter;
  const sectionNames = parameters.has(`${name}*`)
    ? [`${name}*`]
    : [...parameters.keys()].filter((key) => key.startsWith(`${name}*`));
  const getSectionNumber = (key: string) => parseInt(key.slice(name.length + 1), 10);
  sectionNames.sort((left, right) => getSectionNumber(left) - getSectionNumber(right));

  let value = '';
  let charset: string | null = null;
  for (const sectionName of sectionNames) {
    const section = parameters.get(sectionName) ?? '';
    if (sectionName.endsWith('*')) {
      const prefix = value === '' ? EXTENDED_VALUE_PREFIX.exec(section) : null;
      charset ??= prefix?.[1] || null;
      value += decodePercentEscapes(section.slice(prefix?.[0].length));
    } else {
      value += section;
    }
  }
  return value === '' ? plainParameter : { value, charset };
}

/** Decodes a file name parameter. RFC 2047 forbids encoded words there, but most senders use them. */
export function decodeParameter(
  parameterizedValue: ParameterizedValue,
  name: string,
  encoding: Encoding,
  headerCharset: string | null,
): string {
  const { value, charset } = joinParameter(parameterizedValue, name);
  if (value === '') return '';
  const text =
    charset === null || value.startsWith('=?')
      ? decodeHeaderValue(value, encoding, headerCharset)
      : decodeCharset(value, charset, encoding);
  return text.trim();
}
