import { searchMessageIds } from '../../../src/core/search/search-messages';
import { iterateMessages } from '../../../src/core/storage/messages';
import type { Command } from '../command';

export const searchCommand: Command = {
  synopsis: 'QUERY...',
  operandCount: 'oneOrMore',

  async *execute({ archive: { database }, operands }) {
    for (const query of operands) {
      const messageIds = await searchMessageIds(database, { query, filter: {}, order: 'newest' });
      const subjects: string[] = [];
      for await (const { subject } of iterateMessages(database, messageIds)) subjects.push(subject);
      yield { query, subjects };
    }
  },
};
