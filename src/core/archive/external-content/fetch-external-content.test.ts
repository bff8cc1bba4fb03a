import { buildMessage } from '../../../../test/build-message';
import { createFakeHttp } from '../../../../test/html/fake-http';
import { buildPng, PNG_BYTES } from '../../../../test/html/images';
import { openSyncFixture } from '../../../../test/test-account';
import {
  addMessages,
  createTestPorts,
  listMessages,
  openTestArchive,
  reopenTestArchive,
} from '../../../../test/test-archive';
import { listMessageImages } from '../../storage/remote-images';
import { createAccount, deleteAccount } from '../accounts/edit-account';
import { deleteMessages } from '../messages/edit-messages';
import { fetchExternalContent, retryExternalContent } from './fetch-external-content';

const URL_A = 'https://cdn.example.com/a.png';
const URL_B = 'https://cdn.example.com/b.png';

/** Archives one message per list of image URLs, without fetching. */
async function createArchive(urlLists, responses, options = {}) {
  const http = createFakeHttp(responses);
  const archive = await openTestArchive({ ports: createTestPorts({ http }) });
  const rawMessages = urlLists.map((urls) =>
    buildMessage({ html: urls.map((url) => `<img src="${url}">`).join('') }),
  );
  await addMessages(archive, rawMessages, { fetchExternal: true, ...options });
  return { archive, http, messages: await listMessages(archive) };
}

const runFetch = (archive) =>
  archive.runs.startRun({ kind: 'import', title: 'Test' }, (run) =>
    fetchExternalContent(archive, run),
  ).completion;
const listStates = async (archive) =>
  (await listMessages(archive)).map((message) => message.externalContent);
const listImageFiles = (archive) => archive.files.listFileIds('images');

describe('fetchExternalContent', () => {
  it('stores the images of a pending message', async () => {
    const { archive, messages } = await createArchive([[URL_A]], { [URL_A]: PNG_BYTES });

    await runFetch(archive);

    const [image] = await listMessageImages(archive.database, messages[0].id);
    expect(await archive.files.readFile(image)).toEqual(PNG_BYTES);
    expect(await listStates(archive)).toEqual(['complete']);
  });

  it('requests nothing for mail that was archived without the option', async () => {
    const { archive, http } = await createArchive([[URL_A]], {}, { fetchExternal: false });

    await runFetch(archive);

    expect(http.requests).toEqual([]);
  });

  describe('with pending mail of an account whose option is now off', () => {
    async function createArchiveWithAccount() {
      const { archive, http } = await createArchive([], {});
      const connection = { label: 'Work', provider: 'imap', authMethod: 'password', port: 993 };
      const login = { host: 'imap.example.com', username: 'ada' };
      const accountId = await createAccount(archive, { ...connection, ...login }, 'secret');
      const rawMessage = buildMessage({ html: `<img src="${URL_A}">` });
      await addMessages(archive, [rawMessage], { accountId, fetchExternal: true });
      return { archive, http, accountId };
    }

    it('requests nothing', async () => {
      const { archive, http } = await createArchiveWithAccount();

      await runFetch(archive);

      expect(http.requests).toEqual([]);
    });

    it('requests nothing after the account is deleted', async () => {
      const { archive, http, accountId } = await createArchiveWithAccount();
      await deleteAccount(archive, accountId);

      await runFetch(archive);

      expect(http.requests).toEqual([]);
    });
  });

  it.each([
    [true, [URL_A]],
    [false, []],
  ])('after a sync with fetchExternal %s has requested %j', async (fetchExternal, expectedUrls) => {
    const http = createFakeHttp({ [URL_A]: PNG_BYTES });
    const { user, sync } = await openSyncFixture({ ports: { http }, selection: { fetchExternal } });
    user.addMessage('INBOX', buildMessage({ html: `<img src="${URL_A}">` }));

    await sync();

    expect(http.getRequestedUrls()).toEqual(expectedUrls);
  });

  it('stores no image when device storage is low', async () => {
    const { archive } = await createArchive([[URL_A]], { [URL_A]: PNG_BYTES });
    jest.spyOn(archive.ports.fileSystem, 'getFreeBytes').mockResolvedValue(0);

    expect(await runFetch(archive)).toMatchObject({ errorCode: 'storageLow' });
    expect(await listImageFiles(archive)).toEqual([]);
  });

  it('requests each URL once, whether it succeeds or fails', async () => {
    const urls = [URL_A, URL_B, URL_A];
    const { archive, http } = await createArchive([urls, urls], { [URL_A]: PNG_BYTES });

    await runFetch(archive);

    expect(http.getRequestedUrls()).toEqual([URL_A, URL_B]);
  });

  it('stores one file for two URLs with the same content', async () => {
    const responses = { [URL_A]: PNG_BYTES, [URL_B]: PNG_BYTES };
    const { archive } = await createArchive([[URL_A, URL_B]], responses);

    await runFetch(archive);

    expect(await listImageFiles(archive)).toHaveLength(1);
  });

  it('downloads at most four images at a time', async () => {
    let activeCount = 0;
    let maxActiveCount = 0;
    const sendResponse = async () => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      await Promise.resolve();
      activeCount -= 1;
      return { body: PNG_BYTES };
    };
    const urls = Array.from({ length: 10 }, (_, index) => `${URL_A}?${index}`);
    const responses = Object.fromEntries(urls.map((url) => [url, sendResponse]));

    await runFetch((await createArchive([urls], responses)).archive);

    expect(maxActiveCount).toBe(4);
  });

  it('marks a message incomplete and completes the run when an image fails', async () => {
    const { archive } = await createArchive([[URL_A], [URL_B]], { [URL_A]: PNG_BYTES });

    const run = await runFetch(archive);

    expect(run.state).toBe('completed');
    expect(await listStates(archive)).toEqual(['complete', 'incomplete']);
  });

  it('leaves a message pending when the connection is lost', async () => {
    const { archive } = await createArchive([[URL_A]], {});
    jest
      .spyOn(archive.ports.network, 'isOnline')
      .mockResolvedValueOnce(true)
      .mockResolvedValue(false);

    const run = await runFetch(archive);

    expect(run.state).toBe('completed');
    expect(await listStates(archive)).toEqual(['pending']);
  });

  it('leaves a message pending when the run is cancelled', async () => {
    const { archive, http } = await createArchive([[URL_A]], {});
    http.responses[URL_A] = async () => {
      archive.runs.cancelActiveRun();
      throw new Error('Aborted');
    };

    await runFetch(archive);

    expect(await listStates(archive)).toEqual(['pending']);
  });

  it('continues past a damaged message', async () => {
    const { archive, messages } = await createArchive([[URL_A], [URL_B]], { [URL_A]: PNG_BYTES });
    await archive.files.removeFile(messages[1].fileId);

    await runFetch(archive);

    expect(await listStates(archive)).toEqual(['complete', 'pending']);
  });
});

describe('deleting a message', () => {
  it('removes the images that no other message uses', async () => {
    const responses = { [URL_A]: buildPng(100, 1), [URL_B]: buildPng(100, 2) };
    const { archive, messages } = await createArchive([[URL_A, URL_B], [URL_B]], responses);
    await runFetch(archive);

    await deleteMessages(archive, [messages[0].id]);

    const [sharedImage] = await listMessageImages(archive.database, messages[1].id);
    expect(await listImageFiles(archive)).toEqual([sharedImage.fileId]);
  });
});

describe('retryExternalContent', () => {
  it('requests only the missing image', async () => {
    const { archive, http, messages } = await createArchive([[URL_A, URL_B]], {
      [URL_A]: PNG_BYTES,
    });
    await runFetch(archive);
    http.responses[URL_B] = PNG_BYTES;

    await retryExternalContent(archive, messages[0]);

    expect(http.getRequestedUrls()).toEqual([URL_A, URL_B, URL_B]);
    expect(await listStates(archive)).toEqual(['complete']);
  });

  it('replaces a damaged image', async () => {
    const { archive, messages } = await createArchive([[URL_A]], { [URL_A]: PNG_BYTES });
    await runFetch(archive);
    await archive.files.removeFile((await listImageFiles(archive))[0]);

    await retryExternalContent(archive, messages[0]);

    const [image] = await listMessageImages(archive.database, messages[0].id);
    expect(await archive.files.isIntact(image)).toBe(true);
  });

  it('leaves no file after a write that did not commit', async () => {
    const { archive, messages } = await createArchive([[URL_A]], { [URL_A]: PNG_BYTES });
    jest.spyOn(archive.files, 'fsyncFiles').mockRejectedValue(new Error('EIO'));
    await expect(retryExternalContent(archive, messages[0])).rejects.toThrow('EIO');

    expect(await listImageFiles(await reopenTestArchive(archive))).toEqual([]);
  });

  it('reports that the phone is offline', async () => {
    const { archive, messages } = await createArchive([[URL_A]], {});
    jest.spyOn(archive.ports.network, 'isOnline').mockResolvedValue(false);

    await expect(retryExternalContent(archive, messages[0])).rejects.toMatchObject({
      code: 'offline',
    });
  });
});
