import { useState } from 'react';

import type { MessageStatus } from '../../core/archive/viewer/message-status';
import type { MessageReference } from '../../core/archive/viewer/read-message';
import { useCharsetUpdate } from './queries';

export interface CharsetChoice {
  /** Null if the message is decoded as it declares. */
  charset: string | null;
  selectCharset: (charset: string | null) => void;
  error: Error | null;
}

/** The choice for an attached message lasts while it is open, because it has no row of its own. */
export function useCharsetChoice(
  { messageId, partPath }: MessageReference,
  status: MessageStatus | undefined,
): CharsetChoice {
  const [attachedCharset, setAttachedCharset] = useState<string | null>(null);
  const update = useCharsetUpdate(messageId);
  if (partPath.length > 0) {
    return { charset: attachedCharset, selectCharset: setAttachedCharset, error: null };
  }
  const charset = status?.message.charsetOverride ?? null;
  return { charset, selectCharset: update.mutate, error: update.error };
}
