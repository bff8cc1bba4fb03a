export const SEARCH_SCHEMA = [
  // Marks (M*) are token characters so that words in Indic scripts stay whole.
  `CREATE VIRTUAL TABLE message_search USING fts5(
    subject, sender, recipients, cc, bcc, body, filenames,
    original_body UNINDEXED, original_filenames UNINDEXED,
    tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M* Co'"
  )`,
  // Each commit adds a segment. Merging 4 at a time, the default, is a fifth of the indexing time.
  "INSERT INTO message_search (message_search, rank) VALUES ('automerge', 16)",
  "INSERT INTO message_search (message_search, rank) VALUES ('crisismerge', 32)",
  `CREATE TRIGGER unindex_deleted_message AFTER DELETE ON messages BEGIN
    DELETE FROM message_search WHERE rowid = old.id;
  END`,
  `CREATE TABLE recent_searches (
    id INTEGER PRIMARY KEY,
    query TEXT NOT NULL UNIQUE COLLATE NOCASE
  )`,
];
