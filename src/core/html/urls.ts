const MAX_URL_LENGTH = 8192;
const LINK_PROTOCOLS = ['http:', 'https:', 'mailto:'];

/** Returns null if `text` is not a valid URL of at most `MAX_URL_LENGTH` characters. */
export function parseUrl(text: string, base?: string): URL | null {
  if (text.length > MAX_URL_LENGTH) return null;
  try {
    return new URL(text, base);
  } catch {
    return null;
  }
}

/** Returns null unless `text` is an absolute http, https or mailto URL. */
export function parseLinkUrl(text: string): URL | null {
  const url = parseUrl(text);
  return url && LINK_PROTOCOLS.includes(url.protocol) ? url : null;
}
