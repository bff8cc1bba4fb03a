import type { ErrorText } from './error-text';

export const VAULT_ERROR_TEXTS = {
  incorrectPassword: {
    title: 'Incorrect password',
    explanation: 'Check the password and try again.',
  },
} satisfies Record<string, ErrorText>;
