import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { retryExternalContent } from '../../core/archive/external-content/fetch-external-content';
import { writeAttachmentFile } from '../../core/archive/viewer/attachment-file';
import { loadMessageContent } from '../../core/archive/viewer/message-content';
import { getMessageStatus, type MessageStatus } from '../../core/archive/viewer/message-status';
import { type MessageReference, readReferencedBytes } from '../../core/archive/viewer/read-message';
import { setMessageCharset } from '../../core/archive/viewer/set-charset';
import { toImageDataUri } from '../../core/html/image-type';
import { searchMessageIds, type SearchRequest } from '../../core/search/search-messages';
import type { Message } from '../../core/storage/messages';
import { useServices } from '../../services/services';
import { useArchive } from '../session/archive-context';
import { WITHOUT_REFRESH } from '../session/query-refresh';

/** For a result that is large or slow to read: it is loaded once and freed with its screen. */
const WHILE_MOUNTED = { ...WITHOUT_REFRESH, staleTime: Infinity, gcTime: 0 };

export function useMessageStatus(messageId: number) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['messageStatus', messageId],
    queryFn: () => getMessageStatus(archive, messageId),
    gcTime: 0,
  });
}

/** Reads the file again only when `status` shows that it, or one of its images, has changed. */
export function useMessageContent(
  reference: MessageReference,
  status: MessageStatus | undefined,
  charset: string | null,
) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['messageContent', reference, charset, status?.message.fileId, status?.imageFileIds],
    queryFn: status ? () => loadMessageContent(archive, reference, charset) : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    ...WHILE_MOUNTED,
  });
}

/** The list is read once, so that a message keeps its neighbours after it is moved out of it. */
export function useAdjacentMessageIds(messageId: number, listJson: string | undefined) {
  const { database } = useArchive();
  const { data: messageIds = [] } = useQuery({
    queryKey: ['viewerList', listJson],
    queryFn: listJson
      ? () => searchMessageIds(database, JSON.parse(listJson) as SearchRequest)
      : skipToken,
    ...WHILE_MOUNTED,
  });
  const index = messageIds.indexOf(messageId);
  return index === -1 ? {} : { previousId: messageIds[index - 1], nextId: messageIds[index + 1] };
}

/** Resolves to null if the attachment is not an image after all. */
export function useImageDataUri(attachment: MessageReference) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['attachedImage', attachment],
    queryFn: async () =>
      toImageDataUri(await readReferencedBytes(archive, attachment), archive.ports.encoding),
    ...WHILE_MOUNTED,
  });
}

export function useImageRetry(message: Message) {
  const archive = useArchive();
  return useMutation({ mutationFn: () => retryExternalContent(archive, message) });
}

export function useCharsetUpdate(messageId: number) {
  const archive = useArchive();
  return useMutation({
    mutationFn: (charset: string | null) => setMessageCharset(archive, messageId, charset),
  });
}

interface AttachmentTransfer {
  method: 'openFile' | 'shareFile' | 'saveFile';
  reference: MessageReference;
  filename: string;
  mimeType: string;
}

/** Hands an attachment to another app, the share sheet or the save dialog. */
export function useAttachmentTransfer() {
  const archive = useArchive();
  const { sharing } = useServices().device;
  return useMutation({
    async mutationFn({ method, reference, filename, mimeType }: AttachmentTransfer) {
      const path = await writeAttachmentFile(archive, reference, filename);
      await sharing[method]({ path, mimeType });
    },
  });
}
