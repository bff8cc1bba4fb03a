import fs from 'node:fs';
import path from 'node:path';

import { planExport } from '../../../src/core/archive/export/export-plan';
import { startExport } from '../../../src/core/archive/export/start-export';
import { sumCounts } from '../../../src/core/archive/runs/run';
import type { Command } from '../command';
import { summarizeRun } from '../run-summary';

/** A failed export removes its output path, which must never be a directory or a protected file. */
function assertReplaceable(outputPath: string): void {
  const stats = fs.lstatSync(outputPath, { throwIfNoEntry: false });
  if (stats === undefined) return;
  if (!stats.isFile()) throw new Error(`FILE ${outputPath} exists and is not a regular file`);
  fs.accessSync(outputPath, fs.constants.W_OK);
}

export const exportCommand: Command = {
  synopsis: 'FILE',
  operandCount: 'one',

  async *execute({ archive, operands }) {
    const outputPath = path.resolve(...operands);
    assertReplaceable(outputPath);
    const plan = await planExport(archive, { type: 'archive' });
    const run = await startExport(archive, { plan, format: 'mbox', outputPath }).completion;
    yield { ...summarizeRun(run), exportedCount: sumCounts(run.sources).succeededCount };
  },
};
