import type { ErrorText } from './error-text';

export const VAULT_ERROR_TEXTS = {
  incorrectPassword: {
    title: 'Incorrect password',
    explanation: 'Check the password and try again.',
  },
  passwordRequired: {
    title: 'Password required',
    explanation: 'This archive is encrypted. Enter its password to open it.',
  },
  lockedOut: {
    title: 'Too many attempts',
    explanation: 'Wait 30 seconds, then try again.',
  },
  biometricsRefused: {
    title: 'This phone didn’t confirm it’s you',
    explanation: 'Nothing has changed, and your password still works. Try again.',
  },
  vaultDamaged: {
    title: 'The archive’s key file is damaged or missing',
    explanation:
      'Your saved messages are still on this phone and have not been changed, but they can’t be opened without it.',
  },
  noSpaceForCopy: {
    title: 'Not enough free space',
    explanation:
      'This phone needs room for a second copy of the archive until the change is done. Free up some space and try again.',
  },
  fileUnreadable: {
    title: 'A saved message couldn’t be read',
    explanation: 'Try again. If it keeps happening, Verify archive shows which message it is.',
  },
} satisfies Record<string, ErrorText>;
