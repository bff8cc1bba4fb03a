export const MESSAGES_SCHEMA = [
  `CREATE TABLE mailboxes (
    id TEXT PRIMARY KEY,
    parent_id TEXT REFERENCES mailboxes ON DELETE CASCADE,
    name TEXT NOT NULL,
    role TEXT,
    created_at INTEGER NOT NULL
  )`,
  `CREATE UNIQUE INDEX mailboxes_by_name ON mailboxes (ifnull(parent_id, ''), name)`,

  // AUTOINCREMENT: an id that a screen or a run report still holds never names another message.
  `CREATE TABLE messages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    mailbox_id TEXT NOT NULL REFERENCES mailboxes,
    account_id TEXT REFERENCES accounts ON DELETE SET NULL,
    run_id TEXT NOT NULL,
    file_id TEXT NOT NULL,
    raw_hash TEXT NOT NULL,
    dedup_key TEXT NOT NULL,
    content_hash TEXT,
    message_id_header TEXT,
    from_name TEXT NOT NULL,
    from_address TEXT NOT NULL,
    recipient_name TEXT NOT NULL,
    subject TEXT NOT NULL,
    preview TEXT NOT NULL,
    date INTEGER NOT NULL,
    internal_date INTEGER,
    flags TEXT NOT NULL,
    labels TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    attachment_count INTEGER NOT NULL,
    attachment_bytes INTEGER NOT NULL,
    external_content TEXT NOT NULL,
    charset_override TEXT,
    is_fsynced INTEGER NOT NULL DEFAULT 0,
    is_damaged INTEGER NOT NULL DEFAULT 0,
    is_restored INTEGER NOT NULL DEFAULT 0,
    backed_up_at INTEGER,
    archived_at INTEGER NOT NULL
  )`,
  'CREATE INDEX messages_by_mailbox ON messages (mailbox_id, date)',
  'CREATE INDEX messages_by_date ON messages (date)',
  'CREATE INDEX messages_by_dedup_key ON messages (dedup_key)',

  // A file is queued in the transaction that releases it, so a crash cannot leave it behind.
  'CREATE TABLE file_removals (file_id TEXT PRIMARY KEY)',
  `CREATE TRIGGER queue_deleted_message_file AFTER DELETE ON messages BEGIN
    INSERT INTO file_removals VALUES (old.file_id);
  END`,
  `CREATE TRIGGER queue_replaced_message_file AFTER UPDATE OF file_id ON messages
  WHEN old.file_id <> new.file_id BEGIN
    INSERT INTO file_removals VALUES (old.file_id);
  END`,
];
