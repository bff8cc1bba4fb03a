import { OAUTH_REDIRECT_URI } from '../services/device';

/** On Android the OAuth redirect also arrives as a deep link. Returning null ignores a link. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.startsWith(OAUTH_REDIRECT_URI)) {
    return path;
  }
  return initial ? '/' : null;
}
