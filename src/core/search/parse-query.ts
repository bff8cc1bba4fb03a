import { foldCharacter } from './fold-character';
import { COMPARISON_OPERATORS, parseComparison, type Comparison } from './query-operators';
import type { SearchColumn } from './search-index';

/** Consecutive words to find. Punctuation in `text` only separates them. */
export interface Term {
  type: 'term';
  text: string;
  /** Null for every column. */
  column: SearchColumn | null;
  /** The last word may be the start of a longer one. */
  isPrefix: boolean;
}

export type QueryNode =
  | Term
  | Comparison
  | { type: 'not'; operand: QueryNode }
  | { type: 'and' | 'or'; operands: QueryNode[] };

/** These keep a query within SQLite's limits on expression depth. */
const MAX_QUERY_LENGTH = 1000;
const MAX_GROUP_DEPTH = 10;

const COLUMN_OPERATORS = new Map<string, SearchColumn>([
  ['from', 'sender'],
  ['to', 'recipients'],
  ['cc', 'cc'],
  ['bcc', 'bcc'],
  ['subject', 'subject'],
  ['filename', 'filenames'],
]);
const OPERATOR_NAMES = [...COLUMN_OPERATORS.keys(), ...COMPARISON_OPERATORS.keys()].join('|');

/** Phone keyboards type these in place of the ASCII quote, and a space after a colon. */
const TYPOGRAPHIC_QUOTES = /[“”„«»＂]/g;
const TOKEN = new RegExp(
  `(-)?(?:(${OPERATOR_NAMES}):\\s*)?(?:([(){}])|"([^"]*)("?)|([^\\s(){}"]*))`,
  'gi',
);

interface Token {
  isNegated: boolean;
  /** Lower case, or an empty string. */
  operatorName: string;
  bracket: string | null;
  text: string;
  quoting: 'none' | 'open' | 'closed';
}

interface Scope {
  column: SearchColumn | null;
  isNegated: boolean;
  depth: number;
}

function tokenizeQuery(query: string): Token[] {
  const text = query.slice(0, MAX_QUERY_LENGTH).replace(TYPOGRAPHIC_QUOTES, '"');
  return [...text.matchAll(TOKEN)]
    .map(([, minus, operatorName = '', bracket, phrase, closingQuote, word]): Token => {
      const phraseQuoting = closingQuote ? 'closed' : 'open';
      return {
        isNegated: minus !== undefined,
        operatorName: operatorName.toLowerCase(),
        bracket: bracket ?? null,
        text: phrase ?? word ?? '',
        quoting: phrase === undefined ? 'none' : phraseQuoting,
      };
    })
    .filter((token) => token.bracket !== null || token.text !== '');
}

function isKeyword(token: Token, keyword: string): boolean {
  const isPlainWord = token.quoting === 'none' && token.operatorName === '' && !token.isNegated;
  return isPlainWord && token.text === keyword;
}

function combineNodes(type: 'and' | 'or', operands: QueryNode[]): QueryNode | null {
  return operands.length > 1 ? { type, operands } : (operands[0] ?? null);
}

function parseValue({ operatorName, text, quoting }: Token, scope: Scope): QueryNode | null {
  const comparison = parseComparison(operatorName, text);
  if (comparison) {
    return comparison;
  }
  // As in Gmail, a comparison with an invalid value is ordinary text.
  const termText = COMPARISON_OPERATORS.has(operatorName) ? `${operatorName}:${text}` : text;
  if (!Array.from(termText).some((character) => foldCharacter(character))) {
    return null;
  }
  // "-art" must not hide mail that says "article".
  const isPrefix = quoting !== 'closed' && !scope.isNegated;
  return { type: 'term', text: termText, column: scope.column, isPrefix };
}

function parseOperand(token: Token, tokens: Token[], parentScope: Scope): QueryNode | null {
  const scope = {
    column: COLUMN_OPERATORS.get(token.operatorName) ?? parentScope.column,
    isNegated: parentScope.isNegated || token.isNegated,
    depth: parentScope.depth + 1,
  };
  const opensGroup =
    (token.bracket === '(' || token.bracket === '{') && scope.depth <= MAX_GROUP_DEPTH;
  const node = opensGroup
    ? combineNodes(token.bracket === '{' ? 'or' : 'and', parseGroup(tokens, scope))
    : parseValue(token, scope);
  return node && token.isNegated ? { type: 'not', operand: node } : node;
}

/** Consumes `tokens` up to the end of the group. As in Gmail, OR binds tighter than a space. */
function parseGroup(tokens: Token[], scope: Scope): QueryNode[] {
  const alternativeLists: QueryNode[][] = [];
  let followsOr = false;
  for (let token = tokens.shift(); token; token = tokens.shift()) {
    if (scope.depth > 0 && (token.bracket === ')' || token.bracket === '}')) {
      break;
    }
    const previousList = alternativeLists[alternativeLists.length - 1];
    if (previousList && (isKeyword(token, 'OR') || isKeyword(token, 'AND'))) {
      followsOr = isKeyword(token, 'OR');
      continue;
    }
    const node = parseOperand(token, tokens, scope);
    if (node && previousList && followsOr) {
      previousList.push(node);
    } else if (node) {
      alternativeLists.push([node]);
    }
    followsOr = false;
  }
  return alternativeLists.flatMap((alternatives) => combineNodes('or', alternatives) ?? []);
}

/**
 * Parses Gmail's search syntax. Every text is a valid query: an unfinished operator is ignored, and
 * an open quote or bracket ends with the text. Text with only symbols matches nothing.
 */
export function parseQuery(query: string): QueryNode {
  const tokens = tokenizeQuery(query);
  const hasText = tokens.some(({ text }) => text.trim() !== '');
  const operands = parseGroup(tokens, { column: null, isNegated: false, depth: 0 });
  return { type: operands.length === 0 && hasText ? 'or' : 'and', operands };
}

/** Returns the terms whose presence makes a message match, for ranking and highlighting. */
export function listPositiveTerms(node: QueryNode): Term[] {
  if (node.type === 'term') {
    return [node];
  }
  return 'operands' in node ? node.operands.flatMap(listPositiveTerms) : [];
}
