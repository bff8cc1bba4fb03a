import Joi from 'joi';

import { MAX_MAILBOX_NAME_LENGTH } from '../../limits';
import { PROVIDERS, type AccountConnection, type AccountOptions } from '../../storage/accounts';
import { DATE_RANGE_KEYS } from '../date-range-schema';

export const accountConnectionSchema = Joi.object<AccountConnection>({
  label: Joi.string()
    .trim()
    .max(MAX_MAILBOX_NAME_LENGTH)
    .messages({
      'string.max': `Use at most ${MAX_MAILBOX_NAME_LENGTH} characters.`,
      '*': 'Enter a name, such as Personal or Work.',
    }),
  provider: Joi.string().valid(...PROVIDERS),
  authMethod: Joi.string().valid('password', 'oauth'),
  host: Joi.string()
    .trim()
    .lowercase()
    .hostname()
    .messages({ '*': 'Enter a server name, such as imap.example.com.' }),
  port: Joi.number().port().min(1).messages({ '*': 'Enter a port from 1 to 65535.' }),
  username: Joi.string().trim().messages({ '*': 'Enter your username.' }),
}).prefs({ presence: 'required', stripUnknown: true });

export const accountOptionsSchema = Joi.object<AccountOptions>({
  ...DATE_RANGE_KEYS,
  selectionMode: Joi.string().valid('include', 'exclude'),
  archiveOrder: Joi.string().valid('oldest', 'newest', 'largest'),
  fetchExternal: Joi.boolean(),
  deleteAfterArchive: Joi.boolean(),
}).prefs({ presence: 'required', stripUnknown: true });
