import { readFileSync } from 'node:fs';

/** Like expo/fetch, sends cookies and follows redirects by default, and serves file URLs. */
export async function fetch(url, { credentials = 'include', headers, ...options }) {
  if (url.startsWith('file:')) {
    return new Response(readFileSync(new URL(url), 'utf8'));
  }
  const cookieHeader = credentials === 'omit' ? {} : { Cookie: 'session=1' };
  return globalThis.fetch(url, { ...options, headers: { ...headers, ...cookieHeader } });
}
