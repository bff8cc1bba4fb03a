// Writes OUTPUT_DIRECTORY/plain and OUTPUT_DIRECTORY/encrypted. Run it once per released format:
//   npx tsx dev/create-archive-fixtures.ts test/fixtures/archive-v1
import fs from 'node:fs';
import path from 'node:path';

import { startImport } from '../src/core/archive/import/start-import';
import { DEFAULT_SETTINGS } from '../src/core/archive/settings';
import { OPEN_DATE_RANGE } from '../src/core/date-range';
import { Session } from '../src/core/vault/session';
import { createNodePorts } from './node/node-ports';

const MBOX_PATH = path.resolve('test/fixtures/dialects/mboxrd.mbox');

async function createFixture(dataDirectory: string, password: string | null): Promise<void> {
  if (fs.existsSync(dataDirectory)) throw new Error(`dataDirectory ${dataDirectory} exists`);
  const ports = createNodePorts({ dataDirectory, cacheDirectory: `${dataDirectory}/cache` });
  const session = new Session(ports, DEFAULT_SETTINGS);
  await session.start();
  await startImport(session.getArchive(), {
    files: [{ path: MBOX_PATH, name: 'Old.mbox', sizeBytes: fs.statSync(MBOX_PATH).size }],
    target: { type: 'new', name: 'Old' },
    dateRange: OPEN_DATE_RANGE,
    groupByLabel: false,
    groupByFile: false,
    fetchExternal: false,
  }).completion;
  if (password !== null) await session.enableEncryption(password);
  await session.close();
}

const [outputDirectory] = process.argv.slice(2);
if (outputDirectory === undefined) throw new Error('OUTPUT_DIRECTORY is required');
void createFixture(path.resolve(outputDirectory, 'plain'), null);
void createFixture(path.resolve(outputDirectory, 'encrypted'), 'correct horse');
