import fc from 'fast-check';

import { buildMessage } from '../../../test/build-message';
import { formatSegments, openSearchArchive } from '../../../test/search-archive';
import { parseMessage } from '../mime/parse-message';
import { convertToIndexText } from './index-text';
import { createReindexStatements, createErasingDeletion } from './search-index';
import { getSearchResults, searchMessageIds } from './search-messages';

const MESSAGES = [
  {
    subject: 'Invoice',
    from: 'Tomás Ferreira <tomas@joinery.example.com>',
    date: new Date(2014, 2, 10, 0, 0),
    text: 'The oak shelves are ready.',
    attachments: [{ filename: 'shelves.pdf', content: 'x'.repeat(20_000) }],
  },
  {
    subject: 'Cabin',
    cc: 'Tomás Ferreira <tomas@joinery.example.com>',
    date: new Date(2014, 2, 9, 23, 59),
    text: 'Shelves of oak, and an article on art.',
  },
  {
    subject: 'Lunch',
    date: new Date(2020, 5, 1),
    text: 'Bring the invoice and that long article about the history of lunch.',
  },
];

describe('query syntax', () => {
  it.each([
    ['', ['Lunch', 'Invoice', 'Cabin']],
    ['oak shelves', ['Invoice', 'Cabin']],
    ['ferreira', ['Invoice', 'Cabin']],
    ['"oak shelves"', ['Invoice']],
    ['“oak shelves”', ['Invoice']],
    ['"oak shel', ['Invoice']],
    ['oak -ready', ['Cabin']],
    ['-oak', ['Lunch']],
    ['-art', ['Lunch', 'Invoice']],
    ['-"oak shelves"', ['Lunch', 'Cabin']],
    ['from:tomas', ['Invoice']],
    ['From: tomas', ['Invoice']],
    ['from:"Tomás Ferreira"', ['Invoice']],
    ['-from:tomas', ['Lunch', 'Cabin']],
    ['to:tomas@joinery.example.com', ['Cabin']],
    ['cc:tomas', ['Cabin']],
    ['bcc:tomas', []],
    ['subject:invoice', ['Invoice']],
    ['subject:(cabin OR invoice)', ['Invoice', 'Cabin']],
    ['filename:pdf', ['Invoice']],
    ['has:attachment', ['Invoice']],
    ['-has:attachment', ['Lunch', 'Cabin']],
    ['before:2014/03/10', ['Cabin']],
    ['after:2014-3-10', ['Lunch', 'Invoice']],
    ['after:03/10/2014', ['Lunch', 'Invoice']],
    ['after:2014 before:2015', ['Invoice', 'Cabin']],
    ['after:2014/02/31', []],
    ['larger:10k', ['Invoice']],
    ['larger:1M', []],
    ['smaller:10000', ['Lunch', 'Cabin']],
    ['article ready OR lunch', ['Lunch']],
    ['{ready lunch}', ['Lunch', 'Invoice']],
    ['(oak art) OR has:attachment', ['Invoice', 'Cabin']],
    ['-(oak ready)', ['Lunch', 'Cabin']],
    ['oak AND ready', ['Invoice']],
    ['oak from:', ['Invoice', 'Cabin']],
    ['oak & ready', ['Invoice']],
    ['body:oak', []],
    ['???', []],
  ])('evaluates %j', async (query, expectedSubjects) => {
    const { findSubjects } = await openSearchArchive(MESSAGES);

    expect(await findSubjects(query)).toEqual(expectedSubjects);
  });

  it('executes any typed text', async () => {
    const { search } = await openSearchArchive(MESSAGES);
    const fragment = fc.oneof(
      fc.constantFrom(...'"()*^:-+{}\\\'%, \0\ud800\u0301\u200b', 'OR ', 'NOT ', 'NEAR(', 'oak'),
      fc.constantFrom('from:', 'before:', 'larger:', 'has:', '9', '発', '🥳', 'ß'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const query = fc.array(fragment, { maxLength: 20 }).map((fragments) => fragments.join(''));

    await fc.assert(
      fc.asyncProperty(query, fc.constantFrom('newest', 'bestMatch'), async (text, order) => {
        const { matchCount, results } = await search(text, { order });
        expect(results).toHaveLength(matchCount);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each(['(', '-(a ', 'a ', '-a ', 'a OR ', '{a (b ', '発', 'a.'])(
    'executes %j repeated 5,000 times',
    async (fragment) => {
      const { search } = await openSearchArchive(MESSAGES);

      await expect(search(fragment.repeat(5000), { order: 'bestMatch' })).resolves.toBeDefined();
    },
  );
});

describe('results', () => {
  it('combines the query with the filter', async () => {
    const { findSubjects } = await openSearchArchive(MESSAGES);

    expect(await findSubjects('invoice', { filter: { hasAttachments: true } })).toEqual([
      'Invoice',
    ]);
  });

  it('ranks a match in the subject above a newer match in the body', async () => {
    const { findSubjects } = await openSearchArchive(MESSAGES);

    expect(await findSubjects('invoice', { order: 'bestMatch' })).toEqual(['Invoice', 'Lunch']);
  });

  it('keeps a match without a rank in best-match order', async () => {
    const { findSubjects } = await openSearchArchive(MESSAGES);

    const subjects = await findSubjects('lunch OR has:attachment', { order: 'bestMatch' });

    expect(subjects).toEqual(['Lunch', 'Invoice']);
  });

  it('returns the results of the given ids only', async () => {
    const { archive } = await openSearchArchive(MESSAGES);

    const results = await getSearchResults(archive.database, 'the', [1]);

    expect(results).toMatchObject([{ message: { subject: 'Invoice' } }]);
  });

  it('lists the id of every match in order', async () => {
    const { archive } = await openSearchArchive(MESSAGES);
    const request = { query: '', filter: {}, order: 'newest' };

    expect(await searchMessageIds(archive.database, request)).toEqual([3, 1, 2]);
  });

  it('highlights a term only in the field that its operator names', async () => {
    const { search } = await openSearchArchive([
      { from: 'Oak Shop <shop@example.com>', subject: 'Oak table', text: 'Oak table' },
    ]);

    const [{ sender, subject, snippet }] = (await search('from:oak table')).results;

    expect([sender, subject, snippet].map(formatSegments)).toEqual([
      '[Oak] Shop',
      'Oak [table]',
      'Oak [table]',
    ]);
  });

  it('shows the preview when the body has no match', async () => {
    const { search } = await openSearchArchive(MESSAGES);

    const [{ snippet }] = (await search('from:tomas')).results;

    expect(snippet).toEqual([{ text: 'The oak shelves are ready.', isMatch: false }]);
  });
});

describe('index maintenance', () => {
  it('replaces the text of a re-indexed message', async () => {
    const { archive, findSubjects } = await openSearchArchive([{ subject: 'A', text: 'garbled' }]);
    const message = parseMessage(buildMessage(), archive.ports.encoding);

    await archive.database.executeBatch(
      createReindexStatements(1, message, convertToIndexText('readable')),
    );

    expect([await findSubjects('garbled'), await findSubjects('readable')]).toEqual([[], ['A']]);
  });

  it.each([1, null])('erases the words of a deleted message (count %j)', async (messageCount) => {
    const { archive } = await openSearchArchive([{ text: 'zyzzyva' }, { text: 'other' }]);

    const deletion = { sql: 'DELETE FROM messages WHERE id = 1' };
    await archive.database.executeBatch(createErasingDeletion(deletion, messageCount));

    const rows = await archive.database.query(
      "SELECT id FROM message_search_data WHERE instr(block, CAST('yzzyva' AS BLOB))",
    );
    expect(rows).toEqual([]);
  });
});
