/** `String.trim` also removes 0xA0, which is the last byte of UTF-8 characters such as "à". */
export function trimAsciiWhitespace(value: string): string {
  if (!value.includes('\xa0')) {
    return value.trim();
  }
  let startIndex = 0;
  let endIndex = value.length;
  while (startIndex < endIndex && value.charCodeAt(startIndex) <= 0x20) {
    startIndex++;
  }
  while (endIndex > startIndex && value.charCodeAt(endIndex - 1) <= 0x20) {
    endIndex--;
  }
  return value.slice(startIndex, endIndex);
}

/** Replaces each comment (RFC 5322, section 3.2.2) with a space. */
export function removeComments(value: string): string {
  if (!value.includes('(')) {
    return value;
  }
  let result = '';
  let depth = 0;
  for (const token of value.split(/(\\.|[()])/)) {
    if (token === '(') {
      result += depth === 0 ? ' ' : '';
      depth++;
    } else if (token === ')' && depth > 0) {
      depth--;
    } else if (depth === 0) {
      result += token;
    }
  }
  return result;
}
