import {
  getSearchResults,
  searchMessageIds,
  type SearchRequest,
} from '../src/core/search/search-messages';
import { buildMessage, type MessageOptions } from './build-message';
import { addMessages, openTestArchive } from './test-archive';

/** Opens an archive that holds `messages`, with functions that search it. */
export async function openSearchArchive(messages: MessageOptions[]) {
  const archive = await openTestArchive();
  await addMessages(archive, messages.map(buildMessage));

  async function search(query: string, options: Partial<SearchRequest> = {}) {
    const request: SearchRequest = { query, filter: {}, order: 'newest', ...options };
    const messageIds = await searchMessageIds(archive.database, request);
    const results = await getSearchResults(archive.database, query, messageIds);
    return { matchCount: messageIds.length, results };
  }

  async function findSubjects(query: string, options?: Partial<SearchRequest>) {
    const { results } = await search(query, options);
    return results.map(({ message }) => message.subject);
  }

  return { archive, search, findSubjects };
}

/** Shows each matching segment in square brackets. */
export function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}
