import type { Database } from '../ports/database';
import { JSON_LIST } from '../storage/sql';
import { TOKEN_SEPARATOR } from './index-text';
import { MAX_SNIPPET_SOURCE_LENGTH } from './search-index';
import type { TermMatcher } from './term-matcher';

/** Fills a snippet even if most of the text after the match is padding. */
const SUFFIX_LENGTH = 1_000;

interface SnippetSource {
  body: string;
  filenames: string;
}

/** Returns a string that is a match wherever it occurs. Other spellings can match too. */
function formatCertainMatch({ typedText, isPrefix }: TermMatcher): string {
  return isPrefix ? ` ${typedText}` : ` ${typedText} `;
}

/**
 * Returns the displayable text of each message, keyed by its id. A snippet shows the first match
 * of `firstMatcher` if there is one, so a body ends shortly after a match that SQLite can find.
 */
export async function getSnippetSources(
  database: Database,
  messageIds: readonly number[],
  firstMatcher: TermMatcher | undefined,
): Promise<Map<number, SnippetSource>> {
  const matchIndex = `nullif(instr(substr(body, 1, ${MAX_SNIPPET_SOURCE_LENGTH}), ?), 0)`;
  const bodyLength = `ifnull(${matchIndex} + ${SUFFIX_LENGTH}, ${MAX_SNIPPET_SOURCE_LENGTH})`;
  const rows = await database.query<SnippetSource & { id: number }>(
    `SELECT id, replace(substr(body, 1, ${bodyLength}), '${TOKEN_SEPARATOR}', '') AS body,
      replace(filenames, '${TOKEN_SEPARATOR}', '') AS filenames
    FROM (SELECT rowid AS id, ifnull(original_body, body) AS body,
        ifnull(original_filenames, filenames) AS filenames
      FROM message_search WHERE rowid IN ${JSON_LIST})`,
    [firstMatcher ? formatCertainMatch(firstMatcher) : null, JSON.stringify(messageIds)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
