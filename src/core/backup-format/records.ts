import Joi from 'joi';

import { accountConnectionSchema, accountOptionsSchema } from '../archive/accounts/account-schema';
import { mailboxNameSchema } from '../archive/mailboxes/mailbox-name';
import type { AccountConnection, AccountOptions } from '../storage/accounts';
import { MAILBOX_ROLES, type Mailbox } from '../storage/mailboxes';
import type { Message } from '../storage/messages';

export interface BackupAccount {
  id: string;
  rootMailboxId: string | null;
  connection: AccountConnection;
  options: AccountOptions;
  serverMailboxes: { path: string; isSelected: boolean; mailboxId: string | null }[];
}

/** The metadata of the first record. */
export interface Manifest {
  type: 'manifest';
  createdAt: number;
  /** Includes damaged messages. */
  messageCount: number;
  /** A parent precedes its children. */
  mailboxes: Mailbox[];
  accounts: BackupAccount[];
}

export type BackupMessageMetadata = { type: 'message' } & Pick<
  Message,
  | 'id'
  | 'mailboxId'
  | 'accountId'
  | 'date'
  | 'internalDate'
  | 'archivedAt'
  | 'flags'
  | 'labels'
  | 'charsetOverride'
  | 'externalContent'
  | 'isRestored'
>;

/** The record's body is what was left of the file. It is for manual recovery only. */
interface DamagedMessageMetadata {
  type: 'damagedMessage';
  subject: string;
}

export interface ImageMetadata {
  type: 'image';
  links: { messageId: number; url: string }[];
}

/** Server copies of mail that the user deleted from the archive, in one server mailbox. */
export interface DeletedLocationsMetadata {
  type: 'deletedLocations';
  accountId: string;
  path: string;
  uidValidity: number;
  locations: { uid: number; gmailMessageId: string | null }[];
}

export type ContentMetadata =
  DeletedLocationsMetadata | BackupMessageMetadata | DamagedMessageMetadata | ImageMetadata;

export interface BackupRecord<Metadata = ContentMetadata> {
  metadata: Metadata;
  body: Uint8Array;
}

/** The range of `Date`, outside which formatting throws. */
const MAX_TIME = 8.64e15;
const PREFERENCES = { presence: 'required', convert: false } as const;

const idSchema = Joi.string().pattern(/^[0-9a-f]{32}$/);
const textSchema = Joi.string().allow('');
const timeSchema = Joi.number().integer().min(-MAX_TIME).max(MAX_TIME);
const imapNumberSchema = Joi.number().integer().min(0);
const createListSchema = (itemSchema: Joi.Schema) => Joi.array().items(itemSchema.optional());

const mailboxSchema = Joi.object<Mailbox>({
  id: idSchema,
  parentId: idSchema.allow(null),
  name: mailboxNameSchema,
  role: Joi.valid(...MAILBOX_ROLES, null),
  createdAt: timeSchema,
});

const accountSchema = Joi.object<BackupAccount>({
  id: idSchema,
  rootMailboxId: idSchema.allow(null),
  connection: accountConnectionSchema,
  options: accountOptionsSchema,
  serverMailboxes: createListSchema(
    Joi.object({ path: textSchema, isSelected: Joi.boolean(), mailboxId: idSchema.allow(null) }),
  ),
});

export const manifestSchema = Joi.object<Manifest>({
  type: Joi.valid('manifest'),
  createdAt: timeSchema,
  messageCount: Joi.number().integer().min(0),
  mailboxes: createListSchema(mailboxSchema),
  accounts: createListSchema(accountSchema),
}).prefs(PREFERENCES);

/** The reader checks that each id names a mailbox, account or message of the backup. */
export const contentMetadataSchema = Joi.alternatives<ContentMetadata>(
  Joi.object({
    type: Joi.valid('message'),
    id: Joi.number(),
    mailboxId: Joi.string(),
    accountId: Joi.string().allow(null),
    date: timeSchema,
    internalDate: timeSchema.allow(null),
    archivedAt: timeSchema,
    flags: createListSchema(textSchema),
    labels: createListSchema(textSchema),
    charsetOverride: Joi.string().allow(null),
    externalContent: Joi.valid('disabled', 'pending', 'complete', 'incomplete'),
    isRestored: Joi.boolean(),
  }),
  Joi.object({
    type: Joi.valid('deletedLocations'),
    accountId: Joi.string(),
    path: textSchema,
    uidValidity: imapNumberSchema,
    locations: createListSchema(
      Joi.object({ uid: imapNumberSchema, gmailMessageId: textSchema.allow(null) }),
    ),
  }),
  Joi.object({ type: Joi.valid('damagedMessage'), subject: textSchema }),
  Joi.object({
    type: Joi.valid('image'),
    links: createListSchema(Joi.object({ messageId: Joi.number(), url: Joi.string() })),
  }),
).prefs(PREFERENCES);
