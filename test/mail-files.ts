import { Buffer } from 'node:buffer';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { nodeEncoding } from '../dev/node/encoding';
import { planExport } from '../src/core/archive/export/export-plan';
import { startExport } from '../src/core/archive/export/start-export';
import { startImport } from '../src/core/archive/import/start-import';
import { sumCounts } from '../src/core/archive/runs/run';
import { OPEN_DATE_RANGE } from '../src/core/date-range';
import { readMailFile } from '../src/core/mbox/read-mail-file';
import { toBytes, toText } from './byte-text';
import { createTemporaryDirectory } from './test-archive';

export const SEPARATOR = 'From mara@example.com Tue Mar 14 08:30:00 2023\n';

export function readDialectFixture(name) {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures/dialects', name)));
}

/** Joins raw messages as a writer that escapes nothing would. */
export function buildMbox(rawMessages) {
  return rawMessages.map((message) => `${SEPARATOR}${toText(toBytes(message))}\n`).join('');
}

export function createMemoryFile(name, content) {
  const bytes = toBytes(content);
  return {
    name,
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** Writes a file that is removed after the current test. Returns it as the file picker would. */
export function writeImportFile(name, content) {
  const path = join(createTemporaryDirectory(), 'picked');
  const bytes = toBytes(content);
  writeFileSync(path, Buffer.from(bytes));
  return { path, name, sizeBytes: bytes.length };
}

export async function readMailItems(file, onProgress = async (_byteCount) => {}) {
  const items = [];
  for await (const batch of readMailFile(file, { encoding: nodeEncoding, onProgress })) {
    items.push(...batch.items);
  }
  return items;
}

/** Imports into the mailbox "Old" with every option off. Returns the run with its counts. */
export async function importFiles(archive, files, options = {}) {
  const run = await startImport(archive, {
    files,
    target: { type: 'new', name: 'Old' },
    dateRange: OPEN_DATE_RANGE,
    groupByLabel: false,
    groupByFile: false,
    fetchExternal: false,
    ...options,
  }).completion;
  return { ...run, ...sumCounts(run.sources) };
}

/** Exports to a temporary `outputPath`. Returns it with the run and its counts. */
export async function exportMessages(archive, scope, format = 'mbox') {
  const outputPath = join(createTemporaryDirectory(), 'export');
  const plan = await planExport(archive, scope);
  const run = await startExport(archive, { plan, format, outputPath }).completion;
  return { ...run, ...sumCounts(run.sources), outputPath };
}
