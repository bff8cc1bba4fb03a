import { Buffer } from 'node:buffer';

import { buildSampleMessage, type Draft, type SampleMessage } from './sample-message';

type Content = Omit<Draft, 'mailboxName' | 'date'>;

const MAILBOX_COUNT = 300;
const LEVEL_NAMES = ['Projects', 'Région', 'Client', 'Year & quarter', '資料', 'Final versions'];
const LONG_MAILBOX_NAME =
  'Correspondence with the residents’ association about the proposed changes to the car park';
const NEWEST_DATE_MS = Date.UTC(2026, 11, 20, 12);
const HOUR_MS = 3_600_000;

const createList = <Item>(length: number, createItem: (number: number) => Item) =>
  Array.from({ length }, (_, index) => createItem(index + 1));

const EDGE_CASE_CONTENTS: Content[] = [
  {
    from: 'Dr. Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh, Deputy Chair of the Standing Committee on Footpaths <maximiliana.wolfeschlegelsteinhausen@standing-committee.footpaths.example.org>',
    subject: `${'Re: Fwd: '.repeat(5)}Minutes of the extraordinary general meeting about the minutes of the previous extraordinary general meeting, with amendments, corrections to the amendments and a revised seating plan`,
    text: 'Please read before Thursday.',
  },
  { subject: null, text: 'This message has no subject.' },
  { subject: 'No sender and no body', from: null, text: '' },
  { subject: 'No recipient', to: null, from: 'x@example.com', text: 'Sent as a blind copy.' },
  {
    from: '🎂 Party Planners 🎈 <party@example.com>',
    subject: '🎉🎉 You’re invited! 👨‍👩‍👧‍👦🏳️‍🌈🇸🇪',
    text: '🥳 Saturday 🕖 at ours 🏡',
  },
  {
    subject: 'To all 200 members',
    to: createList(200, (number) => `Member ${number} <member${number}@example.org>`),
    text: 'Please do not reply to all.',
  },
  { subject: 'W'.repeat(300), text: `https://example.com/${'unbroken'.repeat(200)}` },
  {
    subject: '<b>Markup</b> & "quotes" stay text; 100% _literal_',
    from: '<i>Not italic</i> <markup@example.com>',
    text: '<h1>This is plain text</h1>\nFrom here on, a line starts like an mbox separator.',
  },
  {
    subject: 'Forty attachments',
    text: 'One file for each plot.',
    attachments: createList(40, (number) => ({
      filename: `Plot ${number} – measurements and planting notes, revised (final) (2).txt`,
      contentType: 'text/plain',
      content: number === 1 ? '' : `Plot ${number}`,
    })),
  },
  {
    subject: 'A table wider than any phone',
    html: `<table border="1"><tr>\n${createList(30, (number) => `<td nowrap>Column ${number}</td>`).join('\n')}</tr></table>`,
  },
  {
    subject: 'Two thousand lines',
    text: createList(2000, (number) => `Line ${number} of the log.`).join('\n'),
  },
];

/** Windows-1251 bytes that declare no charset, and so are invalid as UTF-8. */
function createUndecodableMessage(): SampleMessage {
  const text = '\xcf\xf0\xe8\xe2\xe5\xf2, \xcd\xee\xf0\xe0!';
  const lines = [
    'From: Oleg <oleg@example.org>',
    'To: nora@example.com',
    `Subject: ${text}`,
    'Date: Sat, 19 Dec 2026 09:00:00 +0000',
    'Message-ID: <undecodable@example.org>',
    '',
    `${text}\r\n`,
  ];
  return {
    mailboxName: 'INBOX',
    rawMessage: new Uint8Array(Buffer.from(lines.join('\r\n'), 'latin1')),
    flags: [],
    internalDate: new Date(Date.UTC(2026, 11, 19, 9)),
  };
}

function getNestedMailboxName(index: number): string {
  const branchNumber = Math.floor(index / LEVEL_NAMES.length) + 1;
  const levels = LEVEL_NAMES.slice(0, (index % LEVEL_NAMES.length) + 1);
  return levels.map((name) => `${name} ${branchNumber}`).join('/');
}

/** Yields mail that strains layouts, and one message in each of 300 mailboxes nested six deep. */
export function* generateEdgeCaseMail(): Iterable<SampleMessage> {
  const mailboxNames = [
    LONG_MAILBOX_NAME,
    ...Array.from({ length: MAILBOX_COUNT }, (_, index) => getNestedMailboxName(index)),
  ];
  const drafts = [
    ...EDGE_CASE_CONTENTS.map((content) => ({ ...content, mailboxName: 'INBOX' })),
    ...mailboxNames.map((mailboxName, index) => ({
      mailboxName,
      subject: `Filed note ${index + 1}`,
      text: `This note belongs in ${mailboxName}.`,
    })),
  ];
  yield createUndecodableMessage();
  for (const [index, draft] of drafts.entries()) {
    const date = new Date(NEWEST_DATE_MS - index * HOUR_MS);
    yield buildSampleMessage({ ...draft, date }, `edge-case.${index}@mail.example.com`);
  }
}
