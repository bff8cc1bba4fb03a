import fs from 'node:fs';
import { join } from 'node:path';

import { planBackupRestore } from '../../src/core/archive/backup/plan-backup-restore';
import { startBackup } from '../../src/core/archive/backup/start-backup';
import { startBackupRestore } from '../../src/core/archive/backup/start-backup-restore';
import { sumCounts } from '../../src/core/archive/runs/run';
import { listRunIssues } from '../../src/core/storage/runs';
import { createTemporaryDirectory } from '../test-archive';

export const FIXTURE_PASSWORD = 'Nora’s backup';

/** Returns a committed version 1 backup, `plain` or `encrypted`, as a picked file. */
export function getBackupFixture(stem) {
  const name = `${stem}.emailarchive`;
  const path = join(__dirname, '../fixtures/backup-v1', name);
  return { path, name, sizeBytes: fs.statSync(path).size };
}

/** Returns `bytes` as a picked file. */
export function writeBackupFile(bytes, name = 'phone.emailarchive') {
  const path = join(createTemporaryDirectory(), name);
  fs.writeFileSync(path, bytes);
  return { path, name, sizeBytes: bytes.length };
}

/** Resolves to the ended run with its summed counts and its issues. */
export async function waitForRun(archive, { completion }) {
  const run = await completion;
  const issues = await listRunIssues(archive.database, run.id);
  return { ...run, ...sumCounts(run.sources), issues };
}

export function createBackup(archive, password = null) {
  return startBackup(archive, password).result;
}

export async function restoreBackup(archive, file, password = null) {
  const plan = await planBackupRestore(archive, file, { password });
  return waitForRun(archive, startBackupRestore(archive, plan));
}

export function getStoredPath(archive, { fileId }) {
  return join(archive.directory, 'files', fileId);
}

/** Changes the last byte of a stored message or image. */
export function damageFile(archive, file) {
  const path = getStoredPath(archive, file);
  const bytes = fs.readFileSync(path);
  bytes[bytes.length - 1] ^= 1;
  fs.writeFileSync(path, bytes);
}
