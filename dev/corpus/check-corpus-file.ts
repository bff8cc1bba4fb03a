import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { closeArchive, openArchive, type Archive } from '../../src/core/archive/archive';
import { startImport } from '../../src/core/archive/import/start-import';
import { sumCounts } from '../../src/core/archive/runs/run';
import { DEFAULT_SETTINGS } from '../../src/core/archive/settings';
import { OPEN_DATE_RANGE } from '../../src/core/date-range';
import { decodePartBytes } from '../../src/core/mime/decode-part';
import { parseMessage } from '../../src/core/mime/parse-message';
import { searchMessageIds } from '../../src/core/search/search-messages';
import { getMessages, listMessageIds, type Message } from '../../src/core/storage/messages';
import { createNodePorts } from '../node/node-ports';

/** An entry of expected.json. Only the fields that are present are checked. */
export interface Expectation {
  /** Before duplicate detection. Default: 1. */
  messageCount?: number;
  subject?: string;
  fromAddress?: string;
  date?: string;
  /** The message may have more. `sha256` is the digest of the decoded bytes. */
  attachments?: { filename: string; sha256?: string }[];
  searchTerms?: string[];
}

function compareValue(name: string, expected: unknown, actual: unknown): string[] {
  return expected === undefined || expected === actual
    ? []
    : [`${name}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`];
}

async function checkImport(archive: Archive, filePath: string, { messageCount = 1 }: Expectation) {
  const run = await startImport(archive, {
    files: [{ path: filePath, name: path.basename(filePath), sizeBytes: statSync(filePath).size }],
    target: { type: 'new', name: 'Corpus' },
    dateRange: OPEN_DATE_RANGE,
    groupByLabel: false,
    groupByFile: false,
    fetchExternal: false,
  }).completion;
  const { addedCount, duplicateCount, failedCount } = sumCounts(run.sources);
  return [
    ...compareValue('errorCode', null, run.errorCode),
    ...compareValue('messageCount', messageCount, addedCount + duplicateCount),
    ...compareValue('failedCount', 0, failedCount),
  ];
}

function checkHeader(message: Message, expected: Expectation): string[] {
  return [
    ...compareValue('subject', expected.subject, message.subject),
    ...compareValue('fromAddress', expected.fromAddress, message.fromAddress),
    ...compareValue('date', expected.date, new Date(message.date).toISOString()),
  ];
}

async function checkAttachments(
  { files, ports }: Archive,
  message: Message,
  expected: Expectation,
) {
  const parsed = parseMessage(await files.readFile(message), ports.encoding);
  const attachments = parsed.attachments.map((part) => ({
    filename: part.filename,
    sha256: ports.crypto.hashSha256(decodePartBytes(parsed, part, ports.encoding)),
  }));
  return (expected.attachments ?? [])
    .filter(
      ({ filename, sha256 }) =>
        !attachments.some(
          (actual) => actual.filename === filename && actual.sha256 === (sha256 ?? actual.sha256),
        ),
    )
    .map(
      (missing) => `attachment ${JSON.stringify(missing)} is not in ${JSON.stringify(attachments)}`,
    );
}

async function checkSearchTerms({ database }: Archive, { searchTerms = [] }: Expectation) {
  const mismatches: string[] = [];
  for (const query of searchTerms) {
    const matchIds = await searchMessageIds(database, { query, filter: {}, order: 'newest' });
    mismatches.push(...compareValue(`matchCount for "${query}"`, 1, matchIds.length));
  }
  return mismatches;
}

async function checkFile(archive: Archive, filePath: string, expected: Expectation) {
  const importMismatches = await checkImport(archive, filePath, expected);
  const messageIds = await listMessageIds(archive.database, {}, 'oldest');
  const [message] = await getMessages(archive.database, messageIds.slice(0, 1));
  if (!message) {
    return importMismatches;
  }
  return [
    ...importMismatches,
    ...checkHeader(message, expected),
    ...(await checkAttachments(archive, message, expected)),
    ...(await checkSearchTerms(archive, expected)),
  ];
}

/**
 * Imports the file into an empty archive, since corpus files share messages, and returns a line for
 * each value that differs from `expected`.
 */
export async function checkCorpusFile(filePath: string, expected: Expectation): Promise<string[]> {
  const directory = mkdtempSync(path.join(tmpdir(), 'email-archive-corpus-'));
  try {
    const ports = createNodePorts({
      dataDirectory: path.join(directory, 'data'),
      cacheDirectory: path.join(directory, 'cache'),
    });
    const archive = await openArchive(ports, DEFAULT_SETTINGS);
    return await checkFile(archive, filePath, expected).finally(() => closeArchive(archive));
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
