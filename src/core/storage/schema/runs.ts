export const RUNS_SCHEMA = [
  `CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    account_id TEXT REFERENCES accounts ON DELETE SET NULL,
    state TEXT NOT NULL,
    error_code TEXT,
    started_at INTEGER NOT NULL,
    ended_at INTEGER
  )`,
  // `report` is a RunSource as JSON.
  `CREATE TABLE run_sources (
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
    source_index INTEGER NOT NULL,
    report TEXT NOT NULL,
    PRIMARY KEY (run_id, source_index)
  )`,
  // `report` is a RunIssue as JSON.
  `CREATE TABLE run_issues (
    run_id TEXT NOT NULL REFERENCES runs ON DELETE CASCADE,
    issue_index INTEGER NOT NULL,
    report TEXT NOT NULL,
    PRIMARY KEY (run_id, issue_index)
  )`,
];
