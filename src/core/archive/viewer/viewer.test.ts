import { buildMessage } from '../../../../test/build-message';
import { createFakeHttp } from '../../../../test/html/fake-http';
import { buildPng, PNG_BYTES, PNG_DATA_URI } from '../../../../test/html/images';
import {
  addMessages,
  createTestPorts,
  listMessages,
  openTestArchive,
} from '../../../../test/test-archive';
import { MAX_EMBEDDED_IMAGE_BYTES } from '../../html/render-body';
import { searchMessageIds } from '../../search/search-messages';
import { retryExternalContent } from '../external-content/fetch-external-content';
import { deleteMessages } from '../messages/edit-messages';
import { writeAttachmentFile } from './attachment-file';
import { loadMessageContent } from './message-content';
import { getMessageStatus } from './message-status';
import { setMessageCharset } from './set-charset';

const IMAGE_URL = 'https://cdn.example.com/a.png';

async function archiveMessage(rawMessage) {
  const http = createFakeHttp({ [IMAGE_URL]: PNG_BYTES });
  const archive = await openTestArchive({ ports: createTestPorts({ http }) });
  await addMessages(archive, [rawMessage]);
  const [message] = await listMessages(archive);
  const loadContent = (partPath = []) =>
    loadMessageContent(archive, { messageId: message.id, partPath }, null);
  return { archive, http, message, loadContent };
}

describe('loadMessageContent', () => {
  it('shows an inline image and does not list it', async () => {
    const inlineImages = [{ contentId: 'logo', content: PNG_BYTES }];
    const { loadContent } = await archiveMessage(
      buildMessage({ html: '<img src="cid:logo">', inlineImages }),
    );

    const content = await loadContent();

    expect(content.body.html).toContain(PNG_DATA_URI);
    expect(content.attachments).toEqual([]);
  });

  it('lists an inline image that is too large to show', async () => {
    const inlineImages = [{ contentId: 'scan', content: buildPng(MAX_EMBEDDED_IMAGE_BYTES + 1) }];
    const { loadContent } = await archiveMessage(
      buildMessage({ html: '<img src="cid:scan">', inlineImages }),
    );

    expect((await loadContent()).attachments).toMatchObject([
      { filename: 'Attachment.png', kind: 'image' },
    ]);
  });

  it('never requests a remote image', async () => {
    const { http, loadContent } = await archiveMessage(
      buildMessage({ html: `<img src="${IMAGE_URL}">` }),
    );

    expect([...(await loadContent()).body.missingUrls]).toEqual([IMAGE_URL]);
    expect(http.requests).toEqual([]);
  });

  it('shows an archived remote image', async () => {
    const html = `<img src="${IMAGE_URL}">`;
    const { archive, message, loadContent } = await archiveMessage(buildMessage({ html }));
    await retryExternalContent(archive, message);

    expect((await loadContent()).body.html).toContain(PNG_DATA_URI);
  });

  it('decodes no attachment', async () => {
    const attachments = [{ filename: 'video.mp4', content: new Uint8Array(100_000) }];
    const { archive, loadContent } = await archiveMessage(buildMessage({ attachments }));
    const decodeBase64 = jest.spyOn(archive.ports.encoding, 'decodeBase64');

    await loadContent();

    expect(decodeBase64).not.toHaveBeenCalled();
  });

  it('truncates very long text and lists the whole part', async () => {
    const { loadContent } = await archiveMessage(
      buildMessage({ text: 'A line of text\n'.repeat(40_000) }),
    );

    expect(await loadContent()).toMatchObject({
      isTruncated: true,
      attachments: [{ filename: 'Attachment.txt' }],
    });
  });

  it('opens an attached message', async () => {
    const content = buildMessage({ subject: 'Original' });
    const attachments = [{ filename: 'Fwd', contentType: 'message/rfc822', content }];
    const { loadContent } = await archiveMessage(buildMessage({ attachments }));
    const [attachment] = (await loadContent()).attachments;

    expect(attachment).toMatchObject({ kind: 'message', filename: 'Fwd.eml' });
    expect((await loadContent([attachment.partIndex])).subject).toBe('Original');
  });

  it('reports a changed file as messageDamaged', async () => {
    const { archive, message, loadContent } = await archiveMessage(buildMessage());
    await archive.files.writeFile(message.fileId, buildMessage());

    await expect(loadContent()).rejects.toMatchObject({ code: 'messageDamaged' });
  });

  it('reports a deleted message as messageMissing', async () => {
    const { archive, message, loadContent } = await archiveMessage(buildMessage());
    await deleteMessages(archive, [message.id]);

    await expect(loadContent()).rejects.toMatchObject({ code: 'messageMissing' });
  });
});

describe('getMessageStatus', () => {
  it('claims nothing about the server for imported mail', async () => {
    const { archive, message } = await archiveMessage(buildMessage());

    expect(await getMessageStatus(archive, message.id)).toMatchObject({
      mailboxPathNames: ['Inbox'],
      serverState: 'unknown',
    });
  });
});

describe('writeAttachmentFile', () => {
  it('writes the decoded bytes to the cache directory under a safe name', async () => {
    const attachments = [{ filename: '../../store/a.png', content: PNG_BYTES }];
    const { archive, message, loadContent } = await archiveMessage(buildMessage({ attachments }));
    const [{ partIndex, filename }] = (await loadContent()).attachments;
    const { fileSystem } = archive.ports;

    const reference = { messageId: message.id, partPath: [partIndex] };
    const path = await writeAttachmentFile(archive, reference, filename);

    expect(path.replace(fileSystem.cacheDirectory, '')).toMatch(/^\/outgoing\/\w+\/[^/]+\.png$/);
    expect(await fileSystem.readFile(path)).toEqual(PNG_BYTES);
  });
});

describe('a message whose charset is undeclared', () => {
  const rawMessage = new Uint8Array(
    Buffer.from(
      'From: a@example.com\nSubject: \xd1\xf7\xb8\xf2\n\n\xcf\xf0\xe8\xe2\xe5\xf2\n',
      'latin1',
    ),
  );

  it('has decoding errors', async () => {
    expect((await (await archiveMessage(rawMessage)).loadContent()).hasDecodingErrors).toBe(true);
  });

  it('gets a new subject and preview from the chosen charset', async () => {
    const { archive, message } = await archiveMessage(rawMessage);

    await setMessageCharset(archive, message.id, 'windows-1251');

    expect(await listMessages(archive)).toMatchObject([
      { subject: 'Счёт', preview: 'Привет', charsetOverride: 'windows-1251' },
    ]);
  });

  it('is found by its text in the chosen charset', async () => {
    const { archive, message } = await archiveMessage(rawMessage);

    await setMessageCharset(archive, message.id, 'windows-1251');

    const request = { query: 'привет', filter: {}, order: 'newest' };
    expect(await searchMessageIds(archive.database, request)).toEqual([message.id]);
  });
});
