export const SERVER_SCHEMA = [
  `CREATE TABLE server_mailboxes (
    id INTEGER PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    path TEXT NOT NULL,
    is_selected INTEGER NOT NULL DEFAULT 0,
    is_deletion_confirmed INTEGER NOT NULL DEFAULT 0,
    uid_validity INTEGER,
    suspect_uids TEXT NOT NULL DEFAULT '[]',
    mailbox_id TEXT REFERENCES mailboxes ON DELETE SET NULL,
    UNIQUE (account_id, path)
  )`,
  `CREATE TABLE server_locations (
    server_mailbox_id INTEGER NOT NULL REFERENCES server_mailboxes ON DELETE CASCADE,
    uid_validity INTEGER NOT NULL,
    uid INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('archived', 'outOfRange', 'deletedByUser')),
    message_id INTEGER REFERENCES messages,
    message_date INTEGER NOT NULL,
    gmail_message_id TEXT,
    is_on_server INTEGER NOT NULL DEFAULT 1,
    is_deletion_pending INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (server_mailbox_id, uid_validity, uid),
    CHECK ((state = 'archived') = (message_id IS NOT NULL))
  ) WITHOUT ROWID`,
  'CREATE INDEX server_locations_by_message ON server_locations (message_id)',
  `CREATE INDEX server_locations_by_gmail_id ON server_locations (gmail_message_id)
    WHERE gmail_message_id IS NOT NULL`,

  // `message_id` has no foreign key: the upload can be on the server after its message is deleted.
  `CREATE TABLE pending_uploads (
    server_mailbox_id INTEGER NOT NULL REFERENCES server_mailboxes ON DELETE CASCADE,
    message_id INTEGER NOT NULL,
    upload_date INTEGER NOT NULL,
    preceding_uid INTEGER NOT NULL,
    PRIMARY KEY (server_mailbox_id, message_id)
  ) WITHOUT ROWID`,
];
