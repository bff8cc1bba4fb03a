import Joi from 'joi';

import { MAX_MAILBOX_NAME_LENGTH } from '../../limits';

export const mailboxNameSchema = Joi.string()
  .trim()
  .max(MAX_MAILBOX_NAME_LENGTH)
  .required()
  .messages({
    'any.required': 'Enter a name.',
    'string.empty': 'Enter a name.',
    'string.max': `Use at most ${MAX_MAILBOX_NAME_LENGTH} characters.`,
  });

/** Turns a name from a server, a label or a file into a valid one that ends with `suffix`. */
export function toMailboxName(text: string, suffix = ''): string {
  const truncatedText = text
    .trim()
    .slice(0, MAX_MAILBOX_NAME_LENGTH - suffix.length)
    // Truncation can split a surrogate pair.
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
  return `${truncatedText || 'Untitled'}${suffix}`;
}
