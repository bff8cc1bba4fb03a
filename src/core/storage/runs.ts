import type { Run, RunIssue, RunRecord, RunSource } from '../archive/runs/run';
import type { Database, SqlStatement } from '../ports/database';
import { createInsertStatement, createUpdateStatement, JSON_LIST, queryColumn } from './sql';

const RUN_COLUMNS = `id, kind, title, account_id AS accountId, state, error_code AS errorCode,
  started_at AS startedAt, ended_at AS endedAt`;

export function createRunInsert(run: RunRecord): SqlStatement {
  return createInsertStatement('runs', {
    id: run.id,
    kind: run.kind,
    title: run.title,
    account_id: run.accountId,
    state: run.state,
    started_at: run.startedAt,
  });
}

export function createRunEndUpdate(run: RunRecord): SqlStatement {
  return createUpdateStatement('runs', run.id, {
    state: run.state,
    error_code: run.errorCode,
    ended_at: run.endedAt,
  });
}

export function createSourceUpsert(runId: string, index: number, report: string): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO run_sources VALUES (?, ?, ?)',
    parameters: [runId, index, report],
  };
}

export function createIssueUpsert(runId: string, index: number, issue: RunIssue): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO run_issues VALUES (?, ?, ?)',
    parameters: [runId, index, JSON.stringify(issue)],
  };
}

export function listUnendedRuns(database: Database): Promise<RunRecord[]> {
  return database.query<RunRecord>(`SELECT ${RUN_COLUMNS} FROM runs WHERE state = 'running'`);
}

async function attachSources(database: Database, records: RunRecord[]): Promise<Run[]> {
  const rows = await database.query<{ runId: string; report: string }>(
    `SELECT run_id AS runId, report FROM run_sources WHERE run_id IN ${JSON_LIST}
      ORDER BY source_index`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  const runsById = new Map<string, Run>(
    records.map((record) => [record.id, { ...record, sources: [], phase: null, waitUntil: null }]),
  );
  for (const { runId, report } of rows) {
    runsById.get(runId)?.sources.push(JSON.parse(report) as RunSource);
  }
  return [...runsById.values()];
}

export async function readRun(database: Database, runId: string): Promise<Run | null> {
  const records = await database.query<RunRecord>(`SELECT ${RUN_COLUMNS} FROM runs WHERE id = ?`, [
    runId,
  ]);
  const [run] = await attachSources(database, records);
  return run ?? null;
}

export interface RunQuery {
  /** All kinds if absent. */
  kinds?: readonly RunRecord['kind'][];
  limit: number;
  offset?: number;
}

/** Returns the newest run first. */
export async function readRuns(database: Database, query: RunQuery): Promise<Run[]> {
  const kinds = query.kinds ? JSON.stringify(query.kinds) : null;
  const records = await database.query<RunRecord>(
    `SELECT ${RUN_COLUMNS} FROM runs WHERE ? IS NULL OR kind IN ${JSON_LIST}
      ORDER BY started_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [kinds, kinds, query.limit, query.offset ?? 0],
  );
  return attachSources(database, records);
}

export async function listRunIssues(database: Database, runId: string): Promise<RunIssue[]> {
  const reports = await queryColumn<string>(
    database,
    'SELECT report FROM run_issues WHERE run_id = ? ORDER BY issue_index',
    [runId],
  );
  return reports.map((report) => JSON.parse(report) as RunIssue);
}
