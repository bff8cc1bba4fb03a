import { parseUrl } from '../../html/urls';

/** Two or more labels. Every notation of an IPv4 address has a last label that starts with a digit. */
const DOMAIN_NAME = /^([a-z0-9_-]+\.)+[a-z][a-z0-9-]*$/;
const PRIVATE_DOMAIN = /\.(localhost|local|localdomain|internal|lan|home|arpa)$/;

/**
 * Returns the https URL to request for `reference`, or null if it must not be requested. Mail
 * chooses these URLs, so they must not reach the phone itself or a device on its network.
 */
export function toRequestUrl(reference: string, base?: string): URL | null {
  const url = parseUrl(reference, base);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') return null;
  if (url.username !== '' || url.password !== '') return null;

  const hostname = url.hostname.toLowerCase().replace(/\.$/, '');
  if (!DOMAIN_NAME.test(hostname) || PRIVATE_DOMAIN.test(hostname)) return null;

  url.protocol = 'https:';
  url.hash = '';
  return url;
}
