import type { Database } from '../ports/database';
import { createFilterCondition, type MessageFilter } from './message-filter';

/** Parallel arrays, newest first. */
interface MessageDates {
  messageIds: number[];
  dates: number[];
}

export async function listMessageDates(
  database: Database,
  filter: MessageFilter,
): Promise<MessageDates> {
  const { sql, parameters } = createFilterCondition(filter);
  // Two JSON arrays cross from SQLite to JavaScript much faster than a row object per message.
  const [row] = await database.query<{ idsJson: string; datesJson: string }>(
    `SELECT json_group_array(id) AS idsJson, json_group_array(date) AS datesJson
    FROM (SELECT id, date FROM messages WHERE ${sql} ORDER BY date DESC, id DESC)`,
    parameters,
  );
  return {
    messageIds: JSON.parse(row?.idsJson ?? '[]') as number[],
    dates: JSON.parse(row?.datesJson ?? '[]') as number[],
  };
}
