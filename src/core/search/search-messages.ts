import type { Database, SqlStatement } from '../ports/database';
import { createFilterCondition, type MessageFilter } from '../storage/message-filter';
import { getMessages, type Message } from '../storage/messages';
import { queryColumn } from '../storage/sql';
import { truncateText } from '../truncate-text';
import { createSnippet, highlightText, type TextSegment } from './highlight';
import { listPositiveTerms, parseQuery, type QueryNode } from './parse-query';
import { createMatchExpression, createQueryCondition } from './query-sql';
import { RELEVANCE_RANK, type SearchColumn } from './search-index';
import { getSnippetSources } from './snippet-sources';
import { createTermMatcher, type TermMatcher } from './term-matcher';

/** More than a row can show of a subject or a name. */
const MAX_LINE_LENGTH = 300;

export type SearchOrder = 'newest' | 'bestMatch';

export interface SearchRequest {
  /** The text as typed. A blank query matches every message that `filter` does. */
  query: string;
  filter: MessageFilter;
  order: SearchOrder;
}

export interface SearchResult {
  message: Message;
  /** The sender's name, or the address if there is no name. */
  sender: TextSegment[];
  subject: TextSegment[];
  /** A match in the body, else in the attachment names, else the preview. */
  snippet: TextSegment[];
}

function createIdQuery(root: QueryNode, { filter, order }: SearchRequest): Required<SqlStatement> {
  const conditions = [createQueryCondition(root), createFilterCondition(filter)];
  const where = conditions.map(({ sql }) => sql).join(' AND ');
  const parameters = conditions.flatMap((condition) => condition.parameters);
  const terms = listPositiveTerms(root);
  if (order === 'newest' || terms.length === 0) {
    return {
      sql: `SELECT id FROM messages WHERE ${where} ORDER BY date DESC, id DESC`,
      parameters,
    };
  }
  return {
    sql: `WITH ranks AS MATERIALIZED (
        SELECT rowid AS message_id, ${RELEVANCE_RANK} AS relevance_rank
        FROM message_search WHERE message_search MATCH ?)
      SELECT id FROM messages LEFT JOIN ranks ON message_id = id WHERE ${where}
      ORDER BY ifnull(relevance_rank, 0), date DESC, id DESC`,
    parameters: [createMatchExpression(terms, 'OR'), ...parameters],
  };
}

/** Returns the id of every match, in the requested order. */
export async function searchMessageIds(
  database: Database,
  request: SearchRequest,
): Promise<number[]> {
  const { sql, parameters } = createIdQuery(parseQuery(request.query), request);
  // One JSON array crosses from SQLite to JavaScript much faster than a row object per match.
  const [idsJson = '[]'] = await queryColumn<string>(
    database,
    `SELECT json_group_array(id) FROM (${sql})`,
    parameters,
  );
  return JSON.parse(idsJson) as number[];
}

function highlightLine(text: string, matchers: readonly TermMatcher[]): TextSegment[] {
  return highlightText(truncateText(text, MAX_LINE_LENGTH), matchers);
}

/** Returns the rows of `pageIds` with the terms of `query` highlighted, omitting deleted messages. */
export async function getSearchResults(
  database: Database,
  query: string,
  pageIds: readonly number[],
): Promise<SearchResult[]> {
  const terms = listPositiveTerms(parseQuery(query));
  const createMatchers = (column: SearchColumn): TermMatcher[] =>
    terms.filter((term) => (term.column ?? column) === column).map(createTermMatcher);
  const senderMatchers = createMatchers('sender');
  const subjectMatchers = createMatchers('subject');
  const bodyMatchers = createMatchers('body');
  const filenameMatchers = createMatchers('filenames');

  const needsSources = bodyMatchers.length > 0 || filenameMatchers.length > 0;
  const [messages, sources] = await Promise.all([
    getMessages(database, pageIds),
    getSnippetSources(database, needsSources ? pageIds : [], bodyMatchers[0]),
  ]);

  return messages.map((message) => {
    const { body = '', filenames = '' } = sources.get(message.id) ?? {};
    return {
      message,
      sender: highlightLine(message.fromName || message.fromAddress, senderMatchers),
      subject: highlightLine(message.subject, subjectMatchers),
      snippet:
        createSnippet(body, bodyMatchers) ??
        createSnippet(filenames, filenameMatchers) ??
        highlightText(message.preview, []),
    };
  });
}
