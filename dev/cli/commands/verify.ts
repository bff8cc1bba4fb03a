import { MESSAGES_SOURCE_NAME, startVerify } from '../../../src/core/archive/verify/start-verify';
import type { Command } from '../command';
import { summarizeRun } from '../run-summary';

export const verifyCommand: Command = {
  synopsis: '',
  operandCount: 'none',

  async *execute({ archive }) {
    const run = await startVerify(archive).completion;
    const source = run.sources.find(({ name }) => name === MESSAGES_SOURCE_NAME);
    const counts = {
      checkedCount: source?.completedAmount ?? 0,
      corruptCount: source?.counts.failedCount ?? 0,
    };
    const { state, statusMessage } = summarizeRun(run);
    yield state === 'completed' ? counts : { ...counts, state, statusMessage };
  },
};
