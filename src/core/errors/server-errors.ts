import type { ErrorText } from './error-text';

export const SERVER_ERROR_TEXTS = {
  offline: {
    title: 'No connection',
    explanation: 'Reading and search still work.',
  },
  authenticationFailed: {
    title: 'Authentication failed',
    explanation:
      'The server didn’t accept this username and password. Many providers need an app-specific password, not your usual one.',
  },
  serverUnreachable: {
    title: 'Server unreachable',
    explanation: 'Check the host, the port and your connection, then try again.',
  },
  tlsRequired: {
    title: 'TLS required',
    explanation:
      'This port doesn’t offer an encrypted connection, so your password wasn’t sent. Most servers use port 993.',
  },
  untrustedCertificate: {
    title: 'Certificate not trusted',
    explanation:
      'The server couldn’t prove who it is, so your password wasn’t sent. Check the host name.',
  },
  keychainUnavailable: {
    title: 'Keychain unavailable',
    explanation: 'This phone’s keychain can’t be used right now. Unlock the phone and try again.',
  },
} satisfies Record<string, ErrorText>;
