export const REMOTE_IMAGES_SCHEMA = [
  // Keyed by content, so that an image that many URLs serve is stored once.
  `CREATE TABLE remote_images (
    raw_hash TEXT PRIMARY KEY,
    file_id TEXT NOT NULL,
    size_bytes INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE message_remote_images (
    message_id INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
    url TEXT NOT NULL,
    raw_hash TEXT NOT NULL REFERENCES remote_images ON DELETE CASCADE,
    PRIMARY KEY (message_id, url)
  )`,
  'CREATE INDEX message_remote_images_by_url ON message_remote_images (url)',
  'CREATE INDEX message_remote_images_by_hash ON message_remote_images (raw_hash)',

  `CREATE TRIGGER delete_unused_remote_image AFTER DELETE ON message_remote_images
  WHEN NOT EXISTS (SELECT 1 FROM message_remote_images WHERE raw_hash = old.raw_hash) BEGIN
    DELETE FROM remote_images WHERE raw_hash = old.raw_hash;
  END`,
  `CREATE TRIGGER queue_deleted_remote_image_file AFTER DELETE ON remote_images BEGIN
    INSERT OR IGNORE INTO file_removals VALUES (old.file_id);
  END`,
];
