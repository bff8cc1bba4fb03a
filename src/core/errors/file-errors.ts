import type { ErrorText } from './error-text';

export const FILE_ERROR_TEXTS = {
  noMessagesFound: {
    title: 'No messages found',
    explanation: 'This file holds no mail. Choose another file.',
  },
} satisfies Record<string, ErrorText>;
