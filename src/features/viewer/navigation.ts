import { router, useLocalSearchParams } from 'expo-router';

import type { Attachment } from '../../core/archive/viewer/attachments';
import type { MessageReference } from '../../core/archive/viewer/read-message';
import type { SearchRequest } from '../../core/search/search-messages';

interface MessageOrigin {
  /** The name of the screen that opens the viewer. */
  backLabel?: string;
  /** The list that previous and next move through. A mailbox is a blank query with a filter. */
  list?: SearchRequest;
}

type RouteParameters = {
  id: string;
  /** A `partPath`, joined by commas. */
  part?: string;
  backLabel?: string;
  /** A `SearchRequest` as JSON. */
  list?: string;
  filename?: string;
  mimeType?: string;
};

export function openMessage(messageId: number, { backLabel, list }: MessageOrigin = {}): void {
  const params = { id: messageId, backLabel, list: list && JSON.stringify(list) };
  router.push({ pathname: '/message/[id]', params });
}

/** Replaces the displayed message, so that Back still returns to the list. */
export function showMessage(messageId: number): void {
  router.setParams({ id: messageId });
}

export function toAttachmentReference(
  { messageId, partPath }: MessageReference,
  { partIndex }: Attachment,
): MessageReference {
  return { messageId, partPath: [...partPath, partIndex] };
}

export function openAttachedMessage({ messageId, partPath }: MessageReference): void {
  const params = { id: messageId, part: partPath.join(), backLabel: 'Message' };
  router.push({ pathname: '/message/[id]', params });
}

export function openImage({ messageId, partPath }: MessageReference, image: Attachment): void {
  const { filename, mimeType } = image;
  const params = { id: messageId, part: partPath.join(), filename, mimeType };
  router.push({ pathname: '/message/[id]/image', params });
}

export function useViewerRoute() {
  const { id, part, ...parameters } = useLocalSearchParams<RouteParameters>();
  const reference: MessageReference = {
    messageId: Number(id),
    partPath: part ? part.split(',').map(Number) : [],
  };
  return { reference, ...parameters };
}
