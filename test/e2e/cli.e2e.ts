import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { buildMessage } from '../build-message';
import { toBytes } from '../byte-text';
import { FakeImapServer } from '../imap-server/fake-imap-server';
import { buildMbox } from '../mail-files';
import { createTemporaryDirectory } from '../test-archive';
import { buildCli, runCli } from './support/run-cli';

const USERNAME = 'nora@example.com';
const PASSWORD = 'p@ss:w/rd%1';
const ATTACHMENT = new Uint8Array([0, 1, 2, 255]);
const INVOICE = buildMessage({
  subject: 'Invoice 42',
  from: 'Mara <mara@example.com>',
  date: new Date('2023-06-15T12:00:00Z'),
  attachments: [{ filename: 'a.pdf', contentType: 'application/pdf', content: ATTACHMENT }],
});
const GREETING = buildMessage({ subject: 'Hello', date: new Date('2021-06-15T12:00:00Z') });

let dataDirectory;

beforeAll(buildCli);
beforeEach(() => {
  dataDirectory = createTemporaryDirectory();
});

function writeTemporaryFile(name, content) {
  const filePath = path.join(createTemporaryDirectory(), name);
  fs.writeFileSync(filePath, toBytes(content));
  return filePath;
}

const runCommand = (...args) => runCli(dataDirectory, args);
const writeMbox = (name, rawMessages) => writeTemporaryFile(name, buildMbox(rawMessages));
const listSubjects = async () => (await runCommand('list')).map(({ subject }) => subject);

describe('sync', () => {
  const server = new FakeImapServer();
  let address;

  beforeAll(async () => {
    const user = server.addUser(USERNAME, PASSWORD);
    user.addMessage('INBOX', INVOICE);
    user.addMessage('Grüße', GREETING);
    address = await server.listen();
  });
  afterAll(() => server.close());

  async function runSync(options = [], password = PASSWORD) {
    const credentials = [USERNAME, password].map(encodeURIComponent).join(':');
    const url = `imaps://${credentials}@${address.host}:${address.port}`;
    const NODE_EXTRA_CA_CERTS = writeTemporaryFile('ca.pem', address.caCertificate);
    const [summary] = await runCli(dataDirectory, ['sync', url, ...options], {
      NODE_EXTRA_CA_CERTS,
    });
    return summary;
  }

  it('prints a summary of the run', async () => {
    expect(await runSync()).toEqual({
      state: 'completed',
      fetchedCount: 2,
      addedCount: 2,
      duplicateCount: 0,
      failedCount: 0,
      statusMessage: null,
    });
  });

  it('fetches nothing in a second run', async () => {
    await runSync();

    expect(await runSync()).toMatchObject({ state: 'completed', fetchedCount: 0 });
  });

  it('skips an excluded mailbox', async () => {
    await runSync(['--exclude', 'Grüße']);

    expect(await listSubjects()).toEqual(['Invoice 42']);
  });

  it('skips messages outside the date range', async () => {
    await runSync(['--from-date', '2021-01-01', '--to-date', '2021-12-31']);

    expect(await listSubjects()).toEqual(['Hello']);
  });

  it('rejects a date range that ends before it starts', async () => {
    await expect(runSync(['--from-date', '2022-01-01', '--to-date', '2021-01-01'])).rejects.toThrow(
      'must not be later',
    );
  });

  it('prints a failed run as a result', async () => {
    expect(await runSync([], 'wrong')).toMatchObject({
      state: 'failed',
      statusMessage: 'Authentication failed',
    });
  });

  it('writes the password to no file', async () => {
    await runSync();

    const contents = fs
      .readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => fs.readFileSync(path.join(entry.parentPath, entry.name), 'latin1'))
      .join('');
    expect(contents).toContain(USERNAME);
    expect(contents).not.toContain(PASSWORD);
    expect(contents).not.toContain(encodeURIComponent(PASSWORD));
  });
});

it('prints an import summary for each file', async () => {
  const summaries = await runCommand(
    'import',
    writeMbox('a.mbox', [INVOICE]),
    writeMbox('b.mbox', []),
  );

  expect(summaries).toMatchObject([
    { state: 'completed', addedCount: 1 },
    { state: 'failed', statusMessage: 'No messages found' },
  ]);
});

it('lists a message with the hash of its decoded attachment', async () => {
  await runCommand('import', writeMbox('Receipts.mbox', [INVOICE]));

  expect(await runCommand('list')).toEqual([
    {
      subject: 'Invoice 42',
      fromAddress: 'mara@example.com',
      date: '2023-06-15T12:00:00.000Z',
      mailbox: 'Receipts',
      attachments: [
        { filename: 'a.pdf', sha256: createHash('sha256').update(ATTACHMENT).digest('hex') },
      ],
    },
  ]);
});

it('prints the matching subjects of each query', async () => {
  await runCommand('import', writeMbox('a.mbox', [INVOICE, GREETING]));

  expect(await runCommand('search', 'invoice', '-invoice')).toEqual([
    { query: 'invoice', subjects: ['Invoice 42'] },
    { query: '-invoice', subjects: ['Hello'] },
  ]);
});

it('exports a file that imports as duplicates', async () => {
  const outputPath = path.join(createTemporaryDirectory(), 'all.mbox');
  await runCommand('import', writeMbox('a.mbox', [INVOICE, GREETING]));

  await runCommand('export', outputPath);

  expect(await runCommand('import', outputPath)).toMatchObject([
    { addedCount: 0, duplicateCount: 2 },
  ]);
});

it('refuses to export over a directory', async () => {
  await expect(runCommand('export', createTemporaryDirectory())).rejects.toThrow(
    'not a regular file',
  );
});

it('restores an empty archive without connecting', async () => {
  expect(await runCommand('restore', 'imaps://nora:secret@localhost')).toMatchObject([
    { state: 'completed', restoredCount: 0 },
  ]);
});

it('counts the checked and the corrupt messages', async () => {
  await runCommand('import', writeMbox('a.mbox', [INVOICE, GREETING]));
  const relativePaths = fs.readdirSync(dataDirectory, { recursive: true });
  const messagePath = relativePaths.find((relativePath) =>
    /files\/\w+\/[\w-]+$/.test(relativePath),
  );
  fs.truncateSync(path.join(dataDirectory, messagePath), 10);

  expect(await runCommand('verify')).toEqual([{ checkedCount: 2, corruptCount: 1 }]);
});
