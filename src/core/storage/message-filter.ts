import { toTimeInterval, type DateRange } from '../date-range';
import type { SqlStatement, SqlValue } from '../ports/database';
import { JSON_LIST } from './sql';

/** A message matches if it meets every field that is present. `{}` is the whole archive. */
export interface MessageFilter {
  messageIds?: readonly number[];
  /** Exactly these mailboxes, without their descendants. */
  mailboxIds?: readonly string[];
  accountId?: string;
  /** The run that added the message. */
  runId?: string;
  /** Lower case. */
  fromAddress?: string;
  dateRange?: DateRange;
  hasAttachments?: boolean;
}

/** Returns a boolean SQL expression over the `messages` table. */
export function createFilterCondition(filter: MessageFilter): Required<SqlStatement> {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  function addCondition(sql: string, ...values: SqlValue[]): void {
    conditions.push(sql);
    parameters.push(...values);
  }

  const { messageIds, mailboxIds, accountId, runId, fromAddress, dateRange } = filter;
  if (messageIds) addCondition(`messages.id IN ${JSON_LIST}`, JSON.stringify(messageIds));
  if (mailboxIds) addCondition(`messages.mailbox_id IN ${JSON_LIST}`, JSON.stringify(mailboxIds));
  if (accountId !== undefined) addCondition('messages.account_id = ?', accountId);
  if (runId !== undefined) addCondition('messages.run_id = ?', runId);
  if (fromAddress !== undefined) addCondition('messages.from_address = ?', fromAddress);
  if (filter.hasAttachments) addCondition('messages.attachment_count > 0');
  if (dateRange) {
    const { startTime, endTime } = toTimeInterval(dateRange);
    addCondition('messages.date >= ? AND messages.date < ?', startTime, endTime);
  }
  return { sql: conditions.join(' AND '), parameters };
}
