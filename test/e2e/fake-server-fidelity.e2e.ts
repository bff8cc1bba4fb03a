import { createNodeTls } from '../../dev/node/tls';
import { buildMessage } from '../build-message';
import { startDovecot } from '../dovecot/dovecot-server';
import { FakeImapServer } from '../imap-server/fake-imap-server';
import { createInProcessTls } from '../imap-server/in-process-tls';
import { RawImapClient } from '../imap-server/raw-imap-client';

const MESSAGES = [
  ['Sun, 31 Dec 2023 20:00:00 -0800', '2024-01-01T04:00Z', []],
  ['Sat, 1 Jun 2019 10:00:00 +0000', '2023-12-31T10:00Z', ['\\Deleted']],
  ['not a date', '2023-06-01T10:00Z', ['\\Flagged']],
].map(([date, internalDate, flags], index) => ({
  rawMessage: buildMessage({ date, subject: `Subject ${index + 1}` }),
  internalDate: new Date(internalDate),
  flags,
}));

const formatAppend = (content, options = '') =>
  `APPEND INBOX ${options}{${content.length}+}\r\n${content}`;

const DIALOGUES = {
  'fetch side effects': ['UID FETCH 1 BODY.PEEK[]', 'UID SEARCH SEEN', 'UID FETCH 1 RFC822'],
  'fetch after EXAMINE': ['EXAMINE INBOX', 'UID FETCH 1 BODY[]', 'UID SEARCH SEEN'],
  'fetch items': [
    'FETCH 1:* (UID FLAGS INTERNALDATE RFC822.SIZE)',
    'UID FETCH 2 BODY.PEEK[HEADER]',
    'UID FETCH 2 BODY.PEEK[HEADER.FIELDS (SUBJECT DATE)]',
    'UID FETCH 2 BODY.PEEK[]<5.10>',
  ],
  'ranges above the last UID': ['UID FETCH 51:* UID', 'UID SEARCH UID 51:*', 'UID FETCH 9 UID'],
  'date searches': [
    'UID SEARCH BEFORE 31-Dec-2023',
    'UID SEARCH SINCE 1-Jan-2024',
    'UID SEARCH SENTSINCE 1-Jan-2019',
    'UID SEARCH SENTBEFORE 1-Jan-2024',
    'UID SEARCH SINCE 2023-01-01',
  ],
  'compound searches': [
    'UID SEARCH OR (DELETED UNSEEN) NOT UNFLAGGED',
    'UID SEARCH CHARSET UTF-8 HEADER subject "ECT 2"',
    'UID SEARCH LARGER 10 SMALLER 20',
  ],
  EXPUNGE: ['UID STORE 1 +FLAGS (\\Deleted)', 'EXPUNGE', 'UID SEARCH ALL'],
  'UID EXPUNGE': ['UID STORE 1 +FLAGS.SILENT (\\Deleted)', 'UID EXPUNGE 1,3', 'UID SEARCH ALL'],
  CLOSE: ['CLOSE', 'STATUS INBOX (MESSAGES UIDNEXT)'],
  'changes to a missing UID': ['UID STORE 9 +FLAGS (\\Deleted)', 'UID EXPUNGE 9'],
  'changes after EXAMINE': [
    'EXAMINE INBOX',
    'UID STORE 1 +FLAGS (\\Deleted)',
    'UID EXPUNGE 2',
    'UID SEARCH DELETED',
  ],
  'MOVE and COPY': [
    'UID COPY 1 Trash',
    'UID MOVE 3 Trash',
    'UID MOVE 1 Missing',
    'STATUS Trash (MESSAGES)',
  ],
  APPEND: [
    // Dovecot caches the dates of new messages only after a client has fetched one.
    'UID FETCH 1 INTERNALDATE',
    formatAppend('A: b\n\nc\0\n', '(\\Seen) "01-Jan-1960 10:00:00 -0800" '),
    'UID FETCH 4 (FLAGS INTERNALDATE BODY.PEEK[])',
    formatAppend(''),
  ],
};

/** Removes free text, and the responses that depend on \Recent or on optional extensions. */
function normalizeResponse(response) {
  return response
    .replace(/^\* (OK|FLAGS|\d+ RECENT).*\r\n/gm, '')
    .replace(/ ?\\Recent/g, '')
    .replace(/^(A \w+) .*/m, '$1');
}

async function runDialogue(tls, address, username, commands) {
  const client = new RawImapClient();
  await client.connect(tls, address);
  await client.sendCommand(`LOGIN ${username} test-password`);
  await client.sendCommand('SELECT INBOX');
  const responses = [];
  for (const command of commands) responses.push(await client.sendCommand(command));
  client.close();
  return responses.map(normalizeResponse);
}

let dovecot;

beforeAll(async () => {
  dovecot = await startDovecot();
});
afterAll(() => dovecot?.stop());

it.each(Object.entries(DIALOGUES))('FakeImapServer matches Dovecot: %s', async (name, commands) => {
  const username = name.replace(/ /g, '-');
  const server = new FakeImapServer();
  const user = server.addUser(username, 'test-password');
  user.addMailbox('Trash');
  for (const message of MESSAGES) user.addMessage('INBOX', message.rawMessage, message);
  await dovecot.getUser(username).addMessages('INBOX', MESSAGES);

  const tls = createNodeTls([dovecot.caCertificate]);
  const expected = await runDialogue(tls, dovecot, username, commands);
  const actual = await runDialogue(createInProcessTls(server), undefined, username, commands);

  expect(actual).toEqual(expected);
});
