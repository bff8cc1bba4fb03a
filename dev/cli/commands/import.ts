import path from 'node:path';

import type { Archive } from '../../../src/core/archive/archive';
import { suggestImportName, type ImportFile } from '../../../src/core/archive/import/import-file';
import { startImport } from '../../../src/core/archive/import/start-import';
import { OPEN_DATE_RANGE } from '../../../src/core/date-range';
import type { Command } from '../command';
import { summarizeRun } from '../run-summary';

async function findFile({ ports }: Archive, operand: string): Promise<ImportFile> {
  const filePath = path.resolve(operand);
  const sizeBytes = await ports.fileSystem.getFileSize(filePath);
  if (sizeBytes === null) throw new Error(`FILE ${filePath} does not exist or is not a file`);
  // The name keeps its directories, because Apple Mail exports "Receipts.mbox/mbox".
  return { path: filePath, name: filePath, sizeBytes };
}

export const importCommand: Command = {
  synopsis: 'FILE...',
  operandCount: 'oneOrMore',

  async *execute({ archive, operands }) {
    const files = await Promise.all(operands.map((operand) => findFile(archive, operand)));
    for (const file of files) {
      const run = startImport(archive, {
        files: [file],
        target: { type: 'new', name: suggestImportName([file]) },
        dateRange: OPEN_DATE_RANGE,
        groupByLabel: true,
        groupByFile: false,
        fetchExternal: false,
      });
      const summary = summarizeRun(await run.completion);
      if (summary.state === 'limitReached') {
        summary.statusMessage = `${String(summary.statusMessage)}. The rest of the file was not imported.`;
      }
      yield summary;
    }
  },
};
