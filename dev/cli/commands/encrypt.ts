import { ArchiveError, getErrorText } from '../../../src/core/errors/archive-error';
import { UsageError, type Command } from '../command';
import { EMPTY_SUMMARY } from '../run-summary';

export const encryptCommand: Command = {
  synopsis: '',
  operandCount: 'none',
  options: { password: { type: 'string' } },

  async *execute({ session, archive, options: { password } }) {
    if (typeof password !== 'string') throw new UsageError('encrypt requires --password');
    if (archive.files.isEncrypted) {
      yield { ...EMPTY_SUMMARY, statusMessage: 'The archive is already encrypted' };
      return;
    }
    try {
      const { messageCount, damagedCount } = await session.enableEncryption(password);
      yield { ...EMPTY_SUMMARY, fetchedCount: messageCount, failedCount: damagedCount };
    } catch (error) {
      if (!(error instanceof ArchiveError)) throw error;
      yield { ...EMPTY_SUMMARY, state: 'failed', statusMessage: getErrorText(error.code).title };
    }
  },
};
