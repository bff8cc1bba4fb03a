import { nodeDatabaseDriver } from '../../../dev/node/database';
import { buildMessage } from '../../../test/build-message';
import { formatSegments, openSearchArchive } from '../../../test/search-archive';
import { completeSteps } from '../steps';
import { SEARCH_SCHEMA } from '../storage/schema/search';
import { foldCharacter } from './fold-character';
import { convertBodyToIndexText, convertToIndexText } from './index-text';

async function findSnippet(query, messageOptions) {
  const { search } = await openSearchArchive([messageOptions]);
  const { results } = await search(query);
  return results.length === 0 ? null : formatSegments(results[0].snippet);
}

describe('convertBodyToIndexText', () => {
  const LONG_TEXT = `${'plain words '.repeat(3000)}Søren re\u0301sume\u0301 ${'会議 '.repeat(9000)}`;

  it('converts a long text as convertToIndexText does', () => {
    expect(completeSteps(convertBodyToIndexText(LONG_TEXT))).toEqual(convertToIndexText(LONG_TEXT));
  });

  it('pauses within a long text', () => {
    expect([...convertBodyToIndexText(LONG_TEXT)].length).toBeGreaterThan(1);
  });
});

describe('word matching', () => {
  it('composes accents throughout a long text', () => {
    expect(convertToIndexText('re\u0301sume\u0301 '.repeat(5000)).indexText).toBe(
      'résumé '.repeat(5000),
    );
  });

  it.each([
    ['invoice', 'Two INVOICES due', 'Two [INVOICES] due'],
    ['cafe', 'Au Café', 'Au [Café]'],
    ['café', 'The cafe', 'The [cafe]'],
    ['cafe\u0301', 'Au Café', 'Au [Café]'],
    ['resume', 'Re\u0301sume\u0301 sent', '[Résumé] sent'],
    ['αθηνα', 'Στην Αθήνα', 'Στην [Αθήνα]'],
    ['ΟΔΟΣ', 'η οδός', 'η [οδός]'],
    ['елка', 'Наша Ёлка', 'Наша [Ёлка]'],
    ['soren', 'Hej Søren', 'Hej [Søren]'],
    ['lodz', 'W Łódź', 'W [Łódź]'],
    ['strasse', 'Große Straße 5', 'Große [Straße] 5'],
    ['straße', 'Die STRASSE', 'Die [STRASSE]'],
    ['isik', 'İyi Işık', 'İyi [Işık]'],
    ['viet', 'Tiếng Việt', 'Tiếng [Việt]'],
    ['שלום', 'שָׁלוֹם', '[שָׁלוֹם]'],
    ['مرحبا', 'مَرْحَبًا', '[مَرْحَبًا]'],
    ['किताब', 'मेरी किताबें', 'मेरी [किताबें]'],
    ['office', 'The oﬃce', 'The [oﬃce]'],
    ['abc123', '番号ＡＢＣ１２３です', '番号[ＡＢＣ１２３]です'],
    ['发票', '请查收发票谢谢', '请查收[发票]谢谢'],
    ['請求書', '先月の請求書を送ります', '先月の[請求書]を送ります'],
    ['ガス', 'ｶﾞｽ料金', '[ガス]料金'],
    ['ใบเสร็จ', 'ส่งใบเสร็จแล้ว', 'ส่ง[ใบเสร็จ]แล้ว'],
    ['계산서', '세금계산서를 보냅니다', '세금[계산서]를 보냅니다'],
    ['계산서'.normalize('NFD'), '세금계산서', '세금[계산서]'],
    ['𠮷', 'A𠮷B', 'A[𠮷]B'],
    ['sale', '🥳Sale🥳', '🥳[Sale]🥳'],
    ['discount', 'dis\u00adco\u200bunt', '[discount]'],
    ['INV-2014-0042', 'See INV-2014-0042.', 'See [INV-2014-0042].'],
    ["don't", 'I don’t know', 'I [don’t] know'],
    ['after', 'before\0after', 'before [after]'],
  ])('finds %j in %j', async (query, text, expectedSnippet) => {
    expect(await findSnippet(query, { text })).toBe(expectedSnippet);
  });

  it.each([
    ['voice', 'invoice'],
    ['发票', '票发'],
    ['かす', 'がす'],
    ['"invoice"', 'invoices'],
  ])('does not find %j in %j', async (query, text) => {
    expect(await findSnippet(query, { text })).toBeNull();
  });

  it('indexes every Latin, Greek and Cyrillic letter as its folded form', async () => {
    const letters = Array.from({ length: 0x1f80 }, (_, index) => String.fromCharCode(index + 0x80))
      .filter((letter) => /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}]/u.test(letter))
      .filter((letter) => /^\p{L}+$/u.test(foldCharacter(letter) ?? ''));
    const toWord = (letter) => convertToIndexText(`x${letter}x`).indexText;
    const database = await nodeDatabaseDriver.open(':memory:', null);
    await database.executeBatch([
      { sql: SEARCH_SCHEMA[0] },
      ...letters.map((letter) => ({
        sql: 'INSERT INTO message_search (rowid, body) VALUES (?, ?)',
        parameters: [letter.charCodeAt(0), toWord(letter)],
      })),
    ]);

    const unmatchedLetters = [];
    for (const letter of letters) {
      const rows = await database.query(
        'SELECT 1 FROM message_search(?) WHERE rowid = CAST(? AS INTEGER)',
        [`"${toWord(foldCharacter(letter))}"`, letter.charCodeAt(0)],
      );
      if (rows.length === 0) unmatchedLetters.push(letter);
    }
    await database.close();

    expect(unmatchedLetters).toEqual([]);
  });
});

describe('indexed content', () => {
  it('finds HTML text where the plain part is a stub', async () => {
    const message = { text: 'View in a browser', html: '<p>Your re<b>ceipt</b> &amp; more</p>' };

    expect(await findSnippet('receipt', message)).toBe('Your [receipt] & more');
  });

  it('finds the text of an attached message', async () => {
    const content = buildMessage({ subject: 'Lease', text: 'Keys under the mat' });
    const attachments = [{ filename: 'old.eml', contentType: 'message/rfc822', content }];

    expect(await findSnippet('keys', { text: '', attachments })).toContain('[Keys] under the mat');
  });

  it('shows the attachment name that matches', async () => {
    const attachments = [{ filename: 'Maße_2014.pdf', content: 'x' }];

    expect(await findSnippet('masse', { attachments })).toBe('[Maße]_2014.pdf');
  });

  it.each(['billing', 'joinery', 'billing@joinery.example.com', '@joinery.example'])(
    'finds an address by %j',
    async (query) => {
      expect(await findSnippet(query, { from: 'billing@joinery.example.com' })).not.toBeNull();
    },
  );

  it('finds a word beyond the part that snippets come from', async () => {
    const text = `${'Große Worte. '.repeat(5000)}needle`;

    expect(await findSnippet('needle', { text })).toMatch(/^Große Worte/);
  });
});
