import '../node/phone-restrictions';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkCorpusFile, type Expectation } from './check-corpus-file';

/** Each key names a subdirectory of the corpus, and maps its file names to their expectations. */
type CorpusExpectations = Partial<Record<'messages' | 'mbox', Record<string, Expectation>>>;

async function runCorpusCheck(directory: string | undefined): Promise<void> {
  if (directory === undefined) {
    throw new Error('Usage: npm run test:corpus -- DIRECTORY');
  }
  const expectedPath = path.resolve(directory, 'expected.json');
  const expectations = JSON.parse(readFileSync(expectedPath, 'utf8')) as CorpusExpectations;
  const entries = (['messages', 'mbox'] as const).flatMap((kind) =>
    Object.entries(expectations[kind] ?? {}).map(([name, expected]) => ({
      relativePath: path.join(kind, name),
      expected,
    })),
  );
  if (entries.length === 0) {
    throw new Error(`${expectedPath} has no entry under "messages" or "mbox"`);
  }

  let failedCount = 0;
  for (const { relativePath, expected } of entries) {
    const mismatches = await checkCorpusFile(path.resolve(directory, relativePath), expected).catch(
      (error: unknown) => [String(error)],
    );
    if (mismatches.length > 0) {
      failedCount++;
      console.log([`FAIL ${relativePath}`, ...mismatches].join('\n  '));
    }
  }
  console.log(`${entries.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

runCorpusCheck(process.argv[2]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
