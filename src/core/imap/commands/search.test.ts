import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import {
  searchAllUids,
  searchDeletedUids,
  searchExistingUids,
  searchUidsByGmailMessageIds,
  searchUidsNearTimeRange,
} from './search';

describe('searching', () => {
  it('treats a missing SEARCH response as no match', async () => {
    const { connection } = await openScriptedConnection(['C: A1 UID SEARCH ALL', 'S: A1 OK']);
    expect(await searchAllUids(connection)).toEqual([]);
  });

  it('does not overlap two searches', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 UID SEARCH ALL',
      'S: * SEARCH 9 2',
      'S: A1 OK',
      'C: A2 UID SEARCH DELETED',
      'S: * SEARCH 9',
      'S: A2 OK',
    ]);
    const results = [searchAllUids(connection), searchDeletedUids(connection)];
    expect(await Promise.all(results)).toEqual([[2, 9], [9]]);
  });

  it('ignores a UID outside the requested set', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 UID SEARCH UID 51:52',
      'S: * SEARCH 50 52',
      'S: A1 OK',
    ]);
    expect(await searchExistingUids(connection, [51, 52])).toEqual([52]);
  });

  it('joins X-GM-MSGID keys with OR', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 UID SEARCH OR X-GM-MSGID 11 OR X-GM-MSGID 12 X-GM-MSGID 13',
      'S: * SEARCH 7',
      'S: A1 OK',
    ]);
    expect(await searchUidsByGmailMessageIds(connection, ['11', '12', '13'])).toEqual([7]);
  });

  it('searches both kinds of date with a margin of one day', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 UID SEARCH OR (SINCE 31-Dec-2022 BEFORE 02-Jan-2024)' +
        ' (SENTSINCE 31-Dec-2022 SENTBEFORE 02-Jan-2024)',
      'S: * SEARCH 4',
      'S: A1 OK',
    ]);
    const uids = await searchUidsNearTimeRange(connection, Date.UTC(2023, 0), Date.UTC(2024, 0));
    expect(uids).toEqual([4]);
  });
});
