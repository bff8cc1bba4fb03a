import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import {
  searchAllUids,
  searchDeletedUids,
  searchExistingUids,
  searchUidsByHeader,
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

  it('sends a non-ASCII value as a UTF-8 literal', async () => {
    const { connection } = await openScriptedConnection(
      ['C: A1 UID SEARCH CHARSET UTF-8 HEADER "Subject" {2+}', 'C: \xc3\xa9', 'S: A1 OK'],
      { capabilities: 'LITERAL+' },
    );
    expect(await searchUidsByHeader(connection, 'Subject', 'é')).toEqual([]);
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
