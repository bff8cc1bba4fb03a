import type { Database } from '../../ports/database';
import { queryColumn, queryNumber } from '../../storage/sql';

export interface YearCount {
  year: number;
  messageCount: number;
}

export interface SenderTotals {
  address: string;
  /** From the sender's newest message that has a name. Empty if none has. */
  name: string;
  messageCount: number;
  sizeBytes: number;
}

async function findNextDate(database: Database, startTime: number): Promise<number | undefined> {
  const sql = 'SELECT date FROM messages WHERE date >= ? ORDER BY date LIMIT 1';
  const [date] = await queryColumn<number>(database, sql, [startTime]);
  return date;
}

/** Returns the years of the device's time zone that have messages, oldest first. */
export async function countMessagesByYear(database: Database): Promise<YearCount[]> {
  const yearCounts: YearCount[] = [];
  let date = await findNextDate(database, Number.MIN_SAFE_INTEGER);
  while (date !== undefined) {
    const year = new Date(date).getFullYear();
    // The Date constructor would read a year below 100 as 19xx.
    const endTime = new Date(2000, 0, 1).setFullYear(year + 1);
    const sql = 'SELECT count(*) FROM messages WHERE date >= ? AND date < ?';
    yearCounts.push({ year, messageCount: await queryNumber(database, sql, [date, endTime]) });
    date = await findNextDate(database, endTime);
  }
  return yearCounts;
}

/** Returns the senders whose messages take the most bytes, largest first. */
export function listLargestSenders(database: Database, limit: number): Promise<SenderTotals[]> {
  // SQLite takes a bare column from the row in which max() found its value.
  return database.query<SenderTotals>(
    `SELECT address, name, messageCount, sizeBytes FROM (
      SELECT from_address AS address, from_name AS name, count(*) AS messageCount,
        total(size_bytes) AS sizeBytes, max(iif(from_name = '', NULL, date))
      FROM messages WHERE from_address <> '' GROUP BY from_address
    ) ORDER BY sizeBytes DESC, address LIMIT ?`,
    [limit],
  );
}
