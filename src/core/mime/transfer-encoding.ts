import { concatenateBytes } from '../bytes';
import type { Encoding } from '../ports/encoding';

const SPACE = 0x20;

function countOccurrences(text: string, character: string): number {
  let count = 0;
  for (let index = text.indexOf(character); index !== -1; count++) {
    index = text.indexOf(character, index + 1);
  }
  return count;
}

/** Returns null unless `text` is one undamaged sequence, judged by the length of the output. */
function decodeIntactBase64(text: string, encoding: Encoding): Uint8Array | null {
  const paddingIndex = text.indexOf('=');
  const data = paddingIndex === -1 ? text : text.slice(0, paddingIndex);
  const padding = text.slice(data.length).trim();
  // Some decoders read "-" and "_" as the URL-safe alphabet, which MIME does not have.
  if (!'=='.startsWith(padding) || data.includes('-') || data.includes('_')) {
    return null;
  }
  const digitCount = data.length - countOccurrences(data, '\n') - countOccurrences(data, '\r');
  try {
    const bytes = encoding.decodeBase64(data);
    return bytes.length === Math.floor((digitCount * 3) / 4) ? bytes : null;
  } catch {
    return null;
  }
}

/** Returns the base64 digits and padding of `text`, up to any footer that a mailing list added. */
function extractBase64Characters(text: string): string {
  const lines: string[] = [];
  let isAfterData = false;
  for (const untrimmedLine of text.split('\n')) {
    const line = untrimmedLine.trim();
    const characters = line.replace(/[^A-Za-z0-9+/=]+/g, '');
    if (characters !== line && (isAfterData || /^(?:--|__)/.test(line))) {
      break;
    }
    if (line !== '') {
      lines.push(characters);
    }
    isAfterData = lines.length > 0 && (line === '' || line.endsWith('='));
  }
  return lines.join('');
}

/** Accepts foreign characters, concatenated padded sequences, truncation and a trailing footer. */
export function decodeBase64(text: string, encoding: Encoding): Uint8Array {
  const decodeSequence = (sequence: string) =>
    // One digit left over holds less than a byte.
    encoding.decodeBase64(sequence.length % 4 === 1 ? sequence.slice(0, -1) : sequence);
  return (
    decodeIntactBase64(text, encoding) ??
    concatenateBytes(extractBase64Characters(text).split('=').filter(Boolean).map(decodeSequence))
  );
}

/** Returns null if `text` has no "begin" line. */
export function decodeUuencode(text: string): Uint8Array | null {
  const lines = text.split('\n').map((line) => (line.endsWith('\r') ? line.slice(0, -1) : line));
  const beginIndex = lines.findIndex((line) => line.startsWith('begin '));
  if (beginIndex === -1) {
    return null;
  }
  const chunks: Uint8Array[] = [];
  for (const line of lines.slice(beginIndex + 1)) {
    if (line.trim() === 'end') {
      break;
    }
    // A relay may strip trailing spaces, which encode zero.
    const readSextet = (index: number) => ((line.charCodeAt(index) || SPACE) - SPACE) & 0x3f;
    const chunk = new Uint8Array(readSextet(0));
    for (let byteIndex = 0; byteIndex < chunk.length; byteIndex++) {
      const index = 1 + Math.floor((byteIndex * 4) / 3);
      const shift = 2 * ((byteIndex % 3) + 1);
      chunk[byteIndex] = (readSextet(index) << shift) | (readSextet(index + 1) >> (6 - shift));
    }
    chunks.push(chunk);
  }
  return concatenateBytes(chunks);
}
