import fs from 'node:fs';
import path from 'node:path';

import { createNodeTls } from '../../dev/node/tls';
import { buildMessage } from '../build-message';
import { startDovecot } from '../dovecot/dovecot-server';
import { loadSpamAssassinMessages } from '../load-spam-assassin';
import {
  failWrite,
  getRetentionReasons,
  interceptWrites,
  readSubjects,
  runRestore,
  runServerDeletion,
} from '../server-deletion';
import { addTestAccount, listSubjects, runSync } from '../test-account';
import {
  addMessages,
  createTemporaryDirectory,
  createTestPorts,
  openTestArchive,
} from '../test-archive';
import { buildCli, runCli } from './support/run-cli';

const DELETION = { deleteAfterArchive: true, deletionConfirmedPaths: ['INBOX'] };
const DATE = new Date(Date.UTC(2019, 2, 4, 5, 6, 7));
const QUOTA_BYTES = 100 * 1024;

const servers = {};
let userCount = 0;

beforeAll(async () => {
  servers.standard = await startDovecot();
  servers.withoutUidplus = await startDovecot({ capabilities: ['IMAP4rev1', 'LITERAL+'] });
  servers.limited = await startDovecot({
    quotaBytes: QUOTA_BYTES,
    extraConfiguration: 'plugin {\n  quota_max_mail_size = 80k\n}',
  });
});

afterAll(() => Promise.all(Object.values(servers).map((server) => server.stop())));

/** Dovecot executes a command that it does not advertise, so tests also read what was sent. */
function createRecordingTls(server, sentTexts) {
  const tls = createNodeTls([server.caCertificate]);
  return {
    async connect(address, listener) {
      const socket = await tls.connect(address, listener);
      function write(bytes) {
        sentTexts.push(Buffer.from(bytes).toString('latin1'));
        socket.write(bytes);
      }
      return { write, close: () => socket.close() };
    },
  };
}

async function openAccount(server, selection = {}) {
  const user = server.getUser(`user${++userCount}@example.com`);
  const sentTexts = [];
  const ports = createTestPorts({ tls: createRecordingTls(server, sentTexts) });
  const archive = await openTestArchive({ ports });
  const connection = { host: server.host, port: server.port, username: user.username };
  const account = await addTestAccount(archive, { connection, selection });
  return {
    user,
    archive,
    account,
    sync: () => runSync(archive, account),
    listInbox: async () => readSubjects(await user.readMessages('INBOX')),
    listRemovalCommands: () =>
      sentTexts.join('').match(/(?<=^A\d+ )(UID )?(EXPUNGE|CLOSE).*/gm) ?? [],
  };
}

const toMessages = (subjects) =>
  subjects.map((subject) => ({ rawMessage: buildMessage({ subject }) }));

describe.each(['standard', 'withoutUidplus'])('acceptance checks on the %s Dovecot', (name) => {
  it('7. Delete after archiving: the message whose write fails stays, the others go', async () => {
    const { user, archive, sync, listInbox } = await openAccount(servers[name], DELETION);
    await user.addMessages('INBOX', toMessages(['First', 'Unwritable', 'Third']));
    interceptWrites(archive.ports, 'Subject: Unwritable', failWrite);
    expect(await sync()).toMatchObject({ addedCount: 2, failedCount: 1, removedCount: 2 });
    expect(await listInbox()).toEqual(['Unwritable']);
    expect(await listSubjects(archive)).toEqual(['First', 'Third']);
  });

  it('10. Restore: the message is in the inbox with its original date', async () => {
    const { user, archive, account, sync } = await openAccount(servers[name], DELETION);
    const message = {
      rawMessage: buildMessage({ date: DATE }),
      internalDate: DATE,
      flags: ['\\Seen'],
    };
    await user.addMessages('INBOX', [message]);
    const [original] = await user.readMessages('INBOX');
    await sync();
    await runRestore(archive, account);
    expect(await user.readMessages('INBOX')).toEqual([{ ...original, uid: 2, internalDate: DATE }]);
  });
});

describe('mail that another client flagged', () => {
  async function syncBesideFlaggedMail(server) {
    const fixture = await openAccount(server, { ...DELETION, fromDay: '2023-01-01' });
    await fixture.user.addMessages('INBOX', [
      { rawMessage: buildMessage({ subject: 'Archived', date: new Date(2024, 0, 1) }) },
      { rawMessage: buildMessage({ subject: 'Flagged', date: DATE }), flags: ['\\Deleted'] },
    ]);
    return { ...fixture, run: await fixture.sync() };
  }

  it('survives UID EXPUNGE with UIDPLUS', async () => {
    const { listInbox, listRemovalCommands } = await syncBesideFlaggedMail(servers.standard);
    expect(listRemovalCommands()).toEqual(['UID EXPUNGE 1']);
    expect(await listInbox()).toEqual(['Flagged']);
  });

  it('prevents any EXPUNGE or CLOSE without UIDPLUS', async () => {
    const { run, listInbox, listRemovalCommands } = await syncBesideFlaggedMail(
      servers.withoutUidplus,
    );
    expect(listRemovalCommands()).toEqual([]);
    expect(getRetentionReasons(run)).toEqual({ Archived: 'otherMailFlagged' });
    expect(await listInbox()).toEqual(['Archived', 'Flagged']);
  });
});

describe('a restore that Dovecot refuses', () => {
  const buildLargeMessage = (kilobyteCount) =>
    buildMessage({ text: `${'x'.repeat(62)}\n`.repeat(16 * kilobyteCount) });

  it('reports a message above the size limit', async () => {
    const { archive, account } = await openAccount(servers.limited);
    await addMessages(archive, [buildLargeMessage(90)]);
    expect((await runRestore(archive, account)).issues).toMatchObject([
      { errorCode: 'uploadTooLarge' },
    ]);
  });

  it('reports a full account', async () => {
    const { archive, account } = await openAccount(servers.limited);
    await addMessages(archive, [buildLargeMessage(70), buildLargeMessage(70)]);
    const run = await runRestore(archive, account);
    expect(run).toMatchObject({ errorCode: 'serverFull', succeededCount: 1 });
  });
});

describe('real mail', () => {
  it('is restored once without UIDPLUS, however often the restore is repeated', async () => {
    const { archive, account, listInbox } = await openAccount(servers.withoutUidplus);
    const messages = (await loadSpamAssassinMessages()).filter(
      (_message, index) => index % 20 === 0,
    );
    const { addedCount } = await addMessages(archive, messages);
    expect(await runRestore(archive, account)).toMatchObject({ succeededCount: addedCount });
    expect(await runRestore(archive, account)).toMatchObject({ duplicateCount: addedCount });
    expect(await listInbox()).toHaveLength(addedCount);
  });

  it('is all removed by Free up space', async () => {
    const { user, archive, account, sync, listInbox } = await openAccount(servers.standard);
    const messages = await loadSpamAssassinMessages();
    await user.addMessages('INBOX', messages);
    await sync();
    const run = await runServerDeletion(archive, account);
    expect(run).toMatchObject({ removedCount: messages.length, retainedCount: 0 });
    expect(await listInbox()).toEqual([]);
  });
});

describe('the CLI', () => {
  beforeAll(buildCli);

  it('deletes with --delete-after-archive and puts the mail back with restore', async () => {
    const { host, port, caCertificate } = servers.standard;
    const user = servers.standard.getUser('cli');
    await user.addMessages('Work', toMessages(['First', 'Second']));
    const dataDirectory = createTemporaryDirectory();
    const environment = { NODE_EXTRA_CA_CERTS: path.join(dataDirectory, 'ca.pem') };
    fs.writeFileSync(environment.NODE_EXTRA_CA_CERTS, caCertificate);
    const url = `imaps://cli:${user.password}@${host}:${port}`;
    const runCommand = (...args) => runCli(dataDirectory, args, environment);

    expect(await runCommand('sync', url, '--delete-after-archive')).toMatchObject([
      { removedCount: 2 },
    ]);
    expect(await user.readMessages('Work')).toEqual([]);
    expect(await runCommand('restore', url)).toMatchObject([
      { state: 'completed', restoredCount: 2 },
    ]);
    expect(readSubjects(await user.readMessages('INBOX')).sort()).toEqual(['First', 'Second']);
  });
});
