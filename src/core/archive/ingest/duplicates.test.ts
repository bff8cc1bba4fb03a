import { buildMessage } from '../../../../test/build-message';
import { toBytes } from '../../../../test/byte-text';
import { addMessages, listMessages, openTestArchive } from '../../../../test/test-archive';
import { MAX_MIME_PART_COUNT } from '../../limits';
import { createDamagedUpdate } from '../../storage/messages';

const HEADERS = 'From: a@example.com\nDate: Mon, 2 Jan 2023 10:00:00 +0000\nSubject: Lease\n';
const WITHOUT_ID = `${HEADERS}\nFirst line\nSecond line\n`;
const WITH_ID = `Message-ID: <1@example.com>\n${WITHOUT_ID}`;

function createAttachmentMessage(content) {
  return `Message-ID: <1@example.com>\n${HEADERS}Content-Type: application/octet-stream
Content-Transfer-Encoding: base64\n\n${btoa(content)}\n`;
}

describe.each([
  ['in one run', (archive, texts) => addMessages(archive, texts.map(toBytes))],
  [
    'in separate runs',
    async (archive, [first, second]) => {
      await addMessages(archive, [toBytes(first)]);
      return addMessages(archive, [toBytes(second)]);
    },
  ],
])('two messages %s', (_name, addPair) => {
  it.each([
    ['equal bytes', WITH_ID, WITH_ID],
    ['LF and CRLF line endings', WITH_ID, WITH_ID.replaceAll('\n', '\r\n')],
    ['no Message-ID, and LF and CRLF', WITHOUT_ID, WITHOUT_ID.replaceAll('\n', '\r\n')],
    ['no Message-ID, and a trailing blank line', WITHOUT_ID, `${WITHOUT_ID}\n`],
    ['different trace headers', WITH_ID, `Received: by mx.example.com\n${WITH_ID}`],
    [
      'different transfer encodings',
      WITH_ID,
      `Message-ID: <1@example.com>\n${HEADERS}Content-Transfer-Encoding: base64\n\n${btoa('First line\r\nSecond line')}`,
    ],
  ])('are one with %s', async (_difference, first, second) => {
    const archive = await openTestArchive();

    const run = await addPair(archive, [first, second]);

    expect(run.duplicateCount).toBe(1);
    expect(await listMessages(archive)).toHaveLength(1);
  });

  const unparsedMessage = `Message-ID: <1@example.com>\nContent-Type: multipart/mixed; boundary=b\n
${'--b\n\ntext\n'.repeat(MAX_MIME_PART_COUNT + 1)}`;

  it.each([
    ['different bodies', WITH_ID, WITH_ID.replace('First', 'Other')],
    ['no Message-ID and bodies of equal size', WITHOUT_ID, WITHOUT_ID.replace('First', 'Other')],
    ['different senders', WITH_ID, WITH_ID.replace('From: a', 'From: b')],
    ['different dates', WITH_ID, WITH_ID.replace('10:00', '11:00')],
    ['different subjects', WITH_ID, WITH_ID.replace('Lease', 'Lunch')],
    ['different To headers', WITH_ID, `To: b@example.com\n${WITH_ID}`],
    ['different Cc headers', WITH_ID, `Cc: b@example.com\n${WITH_ID}`],
    ['different Bcc headers', WITH_ID, `Bcc: b@example.com\n${WITH_ID}`],
    ['no Message-ID and different sizes', WITHOUT_ID, `Received: by mx.example.com\n${WITHOUT_ID}`],
    ['different Message-IDs', WITH_ID, WITH_ID.replace('<1@', '<2@')],
    [
      'binary parts that differ by a CR',
      createAttachmentMessage('a\nb'),
      createAttachmentMessage('a\r\nb'),
    ],
    ['unparsed bodies', unparsedMessage, `${unparsedMessage}more text\n`],
  ])('are both stored with %s', async (_difference, first, second) => {
    const archive = await openTestArchive();

    await addPair(archive, [first, second]);

    expect(await listMessages(archive)).toHaveLength(2);
  });
});

it('reads each stored file at most once when many messages share a Message-ID', async () => {
  const archive = await openTestArchive();
  const readFile = jest.spyOn(archive.ports.fileSystem, 'readFile');
  const messages = Array.from({ length: 450 }, (_, index) => toBytes(`${WITH_ID}${index}`));

  const run = await addMessages(archive, messages);

  expect(run.addedCount).toBe(450);
  expect(readFile).toHaveBeenCalledTimes(1);
});

describe('a match with a damaged message', () => {
  async function createDamagedArchive(rawMessage) {
    const archive = await openTestArchive();
    await addMessages(archive, [rawMessage]);
    const [message] = await listMessages(archive);
    await archive.files.writeFile(message.fileId, toBytes('damaged'));
    await archive.database.executeBatch([createDamagedUpdate([message.id], true)]);
    return { archive, damagedFileId: message.fileId };
  }

  it('repairs its file', async () => {
    const rawMessage = buildMessage({});
    const { archive } = await createDamagedArchive(rawMessage);

    await addMessages(archive, [rawMessage]);

    const [message] = await listMessages(archive);
    expect(message.isDamaged).toBe(false);
    expect(await archive.files.readFile(message)).toEqual(rawMessage);
  });

  it('removes the replaced file', async () => {
    const rawMessage = buildMessage({});
    const { archive, damagedFileId } = await createDamagedArchive(rawMessage);

    await addMessages(archive, [rawMessage]);

    expect(await archive.files.listFileIds(damagedFileId.split('/')[0])).toEqual([]);
  });

  it('stores a copy with other bytes separately, because the content cannot be compared', async () => {
    const { archive } = await createDamagedArchive(toBytes(WITH_ID));

    const run = await addMessages(archive, [toBytes(WITH_ID.replaceAll('\n', '\r\n'))]);

    expect(run.addedCount).toBe(1);
  });
});
