import { ArchiveError } from '../errors/archive-error';
import type { Database } from '../ports/database';
import { ACCOUNTS_SCHEMA } from './schema/accounts';
import { MESSAGES_SCHEMA } from './schema/messages';
import { REMOTE_IMAGES_SCHEMA } from './schema/remote-images';
import { RUNS_SCHEMA } from './schema/runs';
import { SEARCH_SCHEMA } from './schema/search';
import { SERVER_SCHEMA } from './schema/server';

/** Entry N upgrades schema version N to N + 1. A released entry never changes: append one. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ...MESSAGES_SCHEMA,
    ...ACCOUNTS_SCHEMA,
    ...SERVER_SCHEMA,
    ...REMOTE_IMAGES_SCHEMA,
    ...RUNS_SCHEMA,
    ...SEARCH_SCHEMA,
  ],
];

export async function getSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new ArchiveError(
      'newerArchiveVersion',
      `schemaVersion ${schemaVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index >= schemaVersion) {
      const versionUpdate = `PRAGMA user_version = ${index + 1}`;
      await database.executeBatch([...statements, versionUpdate].map((sql) => ({ sql })));
    }
  }
}
