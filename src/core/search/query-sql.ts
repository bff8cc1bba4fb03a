import type { SqlStatement } from '../ports/database';
import { convertToIndexText } from './index-text';
import type { QueryNode, Term } from './parse-query';

type Condition = Required<SqlStatement>;

/** As in Gmail, `to:` also matches Cc and Bcc. */
function formatColumnFilter(column: Term['column']): string {
  if (column === null) {
    return '';
  }
  return column === 'recipients' ? '{recipients cc bcc}:' : `${column}:`;
}

/** Inside an FTS5 string, only the double quote has a meaning. */
function formatTerm({ text, column, isPrefix }: Term): string {
  const phrase = `"${convertToIndexText(text).indexText.replaceAll('"', '""')}"`;
  return `${formatColumnFilter(column)}${phrase}${isPrefix ? '*' : ''}`;
}

export function createMatchExpression(terms: readonly Term[], operator: 'AND' | 'OR'): string {
  return terms.map(formatTerm).join(` ${operator} `);
}

function createMatchCondition(terms: readonly Term[], operator: 'AND' | 'OR'): Condition {
  // The unary plus makes SQLite walk the date index, instead of reading and sorting every match.
  return {
    sql: '+messages.id IN (SELECT rowid FROM message_search WHERE message_search MATCH ?)',
    parameters: [createMatchExpression(terms, operator)],
  };
}

/** The terms among `operands` share one full-text lookup. */
function combineOperands(operands: readonly QueryNode[], operator: 'AND' | 'OR'): Condition {
  const terms = operands.filter((operand) => operand.type === 'term');
  const conditions = [
    ...(terms.length > 0 ? [createMatchCondition(terms, operator)] : []),
    ...operands.filter((operand) => operand.type !== 'term').map(createQueryCondition),
  ];
  const identity = operator === 'AND' ? 'TRUE' : 'FALSE';
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || identity})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Returns a boolean SQL expression over the `messages` table. Typed text is only in parameters. */
export function createQueryCondition(node: QueryNode): Condition {
  switch (node.type) {
    case 'term':
      return createMatchCondition([node], 'AND');
    case 'comparison':
      return { sql: `messages.${node.column} ${node.operator} ?`, parameters: [node.value] };
    case 'not': {
      const { sql, parameters } = createQueryCondition(node.operand);
      return { sql: `NOT (${sql})`, parameters };
    }
    case 'and':
      return combineOperands(node.operands, 'AND');
    case 'or':
      return combineOperands(node.operands, 'OR');
  }
}
