export const REMOTE_IMAGES_SCHEMA = [
  `CREATE TABLE remote_images (
    url TEXT PRIMARY KEY,
    file_id TEXT NOT NULL,
    raw_hash TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL
  )`,
  `CREATE TABLE message_remote_images (
    message_id INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
    url TEXT NOT NULL REFERENCES remote_images,
    PRIMARY KEY (message_id, url)
  )`,
];
