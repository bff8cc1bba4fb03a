import { getErrorCode } from '../../errors/archive-error';
import { collectRemoteImageUrls } from '../../html/collect-remote-images';
import { decodePartText } from '../../mime/decode-part';
import { parseMessage } from '../../mime/parse-message';
import { executeSteps } from '../../steps';
import { iterateMessages, type Message } from '../../storage/messages';
import {
  createImageDeletion,
  createImageLink,
  findImageHashes,
  listMessageImages,
  listPendingMessageIds,
} from '../../storage/remote-images';
import { createUpdateStatement } from '../../storage/sql';
import { createTimeSlicer } from '../../time-slicer';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { assertOnline } from '../server/assert-online';
import { ImageDownloader } from './image-downloader';
import { storeImages } from './store-images';

const CONCURRENT_DOWNLOAD_COUNT = 4;
/** Bounds the time and storage that one message can take in one run or retry. */
const MAX_DOWNLOAD_COUNT_PER_MESSAGE = 200;

interface FetchSession {
  downloader: ImageDownloader;
  /** Executes `task` while nothing else can delete messages or files. */
  executeWrite: (task: () => Promise<void>) => Promise<void>;
}

async function readImageUrls({ files, ports }: Archive, message: Message): Promise<string[]> {
  const rawMessage = await files.readFile(message);
  const parsed = parseMessage(rawMessage, ports.encoding, message.charsetOverride);
  const yieldIfDue = createTimeSlicer(ports.clock);
  const urlsByPart: string[][] = [];
  for (const part of parsed.bodyParts.filter(({ mimeType }) => mimeType === 'text/html')) {
    const html = await executeSteps(decodePartText(parsed, part, ports.encoding), yieldIfDue);
    urlsByPart.push(await executeSteps(collectRemoteImageUrls(html), yieldIfDue));
  }
  return [...new Set(urlsByPart.flat())];
}

/** Links the images that other messages already have. Returns the remaining URLs. */
async function linkStoredImages(
  { database }: Archive,
  messageId: number,
  urls: string[],
): Promise<string[]> {
  const hashesByUrl = await findImageHashes(database, urls);
  const links = [...hashesByUrl].map(([url, rawHash]) => createImageLink(messageId, url, rawHash));
  if (links.length > 0) await database.executeBatch(links);
  return urls.filter((url) => !hashesByUrl.has(url));
}

async function fetchMessageImages(
  archive: Archive,
  message: Message,
  { downloader, executeWrite }: FetchSession,
): Promise<void> {
  const allUrls = await readImageUrls(archive, message);
  const missingUrls = await linkStoredImages(archive, message.id, allUrls);
  const urls = missingUrls.slice(0, MAX_DOWNLOAD_COUNT_PER_MESSAGE);
  let isComplete = urls.length === missingUrls.length;

  for (let index = 0; index < urls.length; index += CONCURRENT_DOWNLOAD_COUNT) {
    const results = await Promise.all(
      urls
        .slice(index, index + CONCURRENT_DOWNLOAD_COUNT)
        .map(async (url) => ({ url, bytes: await downloader.downloadImage(url) })),
    );
    const images = results.flatMap(({ url, bytes }) => (bytes ? [{ url, bytes }] : []));
    await executeWrite(() => storeImages(archive, message.id, images));
    if (images.length < results.length) {
      isComplete = false;
      await assertOnline(archive.ports.network);
    }
  }

  const values = { external_content: isComplete ? 'complete' : 'incomplete' };
  await executeWrite(() =>
    archive.database.executeBatch([createUpdateStatement('messages', message.id, values)]),
  );
}

/**
 * Fetches the images of every pending message, after the run has stored its messages. A message
 * stays pending for the next run if this one is cancelled or the phone is offline.
 */
export async function fetchExternalContent(archive: Archive, run: ActiveRun): Promise<void> {
  const messageIds = await listPendingMessageIds(archive.database);
  if (messageIds.length === 0 || !(await archive.ports.network.isOnline())) return;

  run.phase = 'fetchingExternalContent';
  const session: FetchSession = {
    downloader: new ImageDownloader(archive.ports, run.signal),
    executeWrite: (task) => run.checkpoint().then(task),
  };
  for await (const message of iterateMessages(archive.database, messageIds)) {
    await run.checkpoint();
    try {
      await fetchMessageImages(archive, message, session);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'offline') return;
      if (errorCode !== 'messageDamaged') throw error;
    }
  }
}

async function deleteDamagedImages({ database, files }: Archive, messageId: number): Promise<void> {
  for (const image of await listMessageImages(database, messageId)) {
    if (!(await files.isIntact(image))) {
      await database.executeBatch([createImageDeletion(image.rawHash)]);
    }
  }
}

/** Fetches the missing and damaged images of one message. Throws `offline` or `archiveBusy`. */
export async function retryExternalContent(archive: Archive, message: Message): Promise<void> {
  // Only the writes are exclusive, so that a slow server cannot delay locking the archive.
  const executeWrite: FetchSession['executeWrite'] = (task) =>
    archive.runs.executeExclusively(task);
  await assertOnline(archive.ports.network);
  await executeWrite(() => deleteDamagedImages(archive, message.id));
  const downloader = new ImageDownloader(archive.ports);
  await fetchMessageImages(archive, message, { downloader, executeWrite });
}
