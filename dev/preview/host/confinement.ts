import path from 'node:path';

import type { SqlStatement } from '../../../src/core/ports/database';

/** Returns `filePath` normalized, or throws if it is not below `rootDirectory`. */
export function confinePath(rootDirectory: string, filePath: string): string {
  const normalizedPath = path.normalize(filePath);
  if (!normalizedPath.startsWith(rootDirectory + path.sep)) {
    throw new Error(`Path ${filePath} is outside rootDirectory ${rootDirectory}`);
  }
  return normalizedPath;
}

/** ATTACH and VACUUM INTO open files, so their paths are confined too. */
export function confineStatement(rootDirectory: string, statement: SqlStatement): SqlStatement {
  const { sql, parameters } = statement;
  if (!/\battach\b|\bvacuum\b[^]*\binto\b/i.test(sql)) return statement;

  const match = /^\s*(?:attach(?: database)?|vacuum into) (?:\?|'([^']*)')(?: as |$)/i.exec(sql);
  const filePath = match && (match[1] ?? parameters?.[0]);
  if (typeof filePath !== 'string') {
    throw new Error(`The path in ${sql} must be one string literal or the first parameter`);
  }
  confinePath(rootDirectory, filePath);
  return statement;
}
