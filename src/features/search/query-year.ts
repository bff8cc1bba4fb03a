const YEAR_PATTERN = /^(19|20)\d\d$/;

interface QueryYear {
  year: number;
  /** The query without the year. */
  remainingQuery: string;
}

/** Finds a word of `query` that could be a year. A query with a quoted phrase is left as typed. */
export function findQueryYear(query: string): QueryYear | null {
  if (/["“”]/.test(query)) return null;
  const words = query.split(/\s+/);
  const yearIndex = words.findIndex((word) => YEAR_PATTERN.test(word));
  if (yearIndex === -1) return null;
  const remainingQuery = words.filter((_word, index) => index !== yearIndex).join(' ');
  return { year: Number(words[yearIndex]), remainingQuery };
}
