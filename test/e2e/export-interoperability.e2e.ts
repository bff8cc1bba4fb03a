import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { buildMessage } from '../build-message';
import { loadSpamAssassinMessages } from '../load-spam-assassin';
import { exportMessages, importFiles, SEPARATOR, writeImportFile } from '../mail-files';
import { addMessages, openTestArchive } from '../test-archive';

const PYTHON_COUNT_SCRIPT = 'import mailbox, sys; print(len(mailbox.mbox(sys.argv[1])))';

async function exportRealMail() {
  const archive = await openTestArchive();
  const { addedCount } = await addMessages(archive, [
    ...loadSpamAssassinMessages().map(({ rawMessage }) => rawMessage),
    buildMessage({ text: `From here\n>From there\n\n${SEPARATOR}Subject: Pasted\n` }),
  ]);
  const { outputPath } = await exportMessages(archive, { type: 'archive' });
  return { archive, addedCount, outputPath };
}

it("exports real mail that Python's mailbox module reads with the same count", async () => {
  const { addedCount, outputPath } = await exportRealMail();

  const output = execFileSync('python3', ['-c', PYTHON_COUNT_SCRIPT, outputPath]);

  expect(addedCount).toBeGreaterThan(6000);
  expect(Number(output)).toBe(addedCount);
});

it('imports its export of real mail as duplicates only', async () => {
  const { archive, addedCount, outputPath } = await exportRealMail();

  const run = await importFiles(archive, [writeImportFile('all.mbox', readFileSync(outputPath))]);

  expect(run).toMatchObject({ addedCount: 0, failedCount: 0, duplicateCount: addedCount });
});
