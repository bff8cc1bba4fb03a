import { type Declaration, getKeyword, getPixels } from './parse-css';
import { parseUrl } from './urls';

export type ImageSource =
  | { type: 'remote'; url: string }
  | { type: 'inline'; contentId: string }
  | { type: 'data'; dataUri: string };

export interface ImageSize {
  width: number | null;
  height: number | null;
}

const MAX_TRACKING_PIXEL_SIZE = 3;
const DATA_URI_PREFIX = /^data:image\/(png|gif|jpe?g|webp|bmp);base64,/i;
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/g;

/** A cid URL is percent-encoded (RFC 2392), but some mailers write a bare percent sign. */
function decodeContentId(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns null for a reference that no message can satisfy, such as a relative or file URL. */
export function parseImageSource(reference: string): ImageSource | null {
  const text = reference.trim();
  if (/^cid:/i.test(text)) return { type: 'inline', contentId: decodeContentId(text.slice(4)) };

  const prefix = DATA_URI_PREFIX.exec(text)?.[0];
  if (prefix) {
    const base64 = text.slice(prefix.length).replace(NON_BASE64_CHARACTER, '');
    return { type: 'data', dataUri: prefix + base64 };
  }

  const url = parseUrl(text.startsWith('//') ? `https:${text}` : text);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') return null;
  url.hash = '';
  return { type: 'remote', url: url.href };
}

/** Returns the source of an `img`: its `src`, else the first candidate of its `srcset`. */
export function getImageSource(attributes: Record<string, string>): ImageSource | null {
  const [candidate = ''] = (attributes.srcset ?? '').trim().split(/\s/, 1);
  return parseImageSource(attributes.src ?? '') ?? parseImageSource(candidate.replace(/,$/, ''));
}

/** Returns the last absolute width and height, which a later `100%` or `auto` only scales. */
export function getImageSize(declarations: Declaration[]): ImageSize {
  const size: ImageSize = { width: null, height: null };
  for (const declaration of declarations) {
    if (declaration.property === 'width' || declaration.property === 'height') {
      size[declaration.property] = getPixels(declaration) ?? size[declaration.property];
    }
  }
  return size;
}

/** A remote image that is hidden, or too small to see, only reports that the mail was opened. */
export function isTrackingPixel(source: ImageSource | null, declarations: Declaration[]): boolean {
  if (source?.type !== 'remote') return false;

  const { width, height } = getImageSize(declarations);
  const lengths = [width, height].filter((length) => length !== null);
  const isTiny = lengths.length > 0 && Math.max(...lengths) <= MAX_TRACKING_PIXEL_SIZE;
  const isHidden = declarations.some(
    (declaration) =>
      (declaration.property === 'display' && getKeyword(declaration) === 'none') ||
      (declaration.property === 'visibility' && getKeyword(declaration) === 'hidden'),
  );
  return isTiny || isHidden || lengths.includes(0);
}
