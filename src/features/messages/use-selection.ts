import { useCallback, useMemo, useState } from 'react';

import { useServices } from '../../services/services';

export interface Selection {
  /** Null while the list is not selecting. */
  selectedIds: ReadonlySet<number> | null;
  /** Starts selecting if necessary. */
  toggleMessage: (messageId: number) => void;
  /** Null stops selecting. */
  selectMessages: (messageIds: readonly number[] | null) => void;
}

/** A message that leaves `listedIds` leaves the selection, so no action reaches hidden mail. */
export function useSelection(listedIds: readonly number[] | undefined): Selection {
  const { device } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number> | null>(null);
  const [previousListedIds, setPreviousListedIds] = useState(listedIds);
  if (listedIds !== previousListedIds) {
    setPreviousListedIds(listedIds);
    setSelectedIds(selectedIds && new Set(listedIds?.filter((id) => selectedIds.has(id))));
  }

  const toggleMessage = useCallback(
    (messageId: number) => {
      device.playHaptic('selection');
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(messageId)) nextIds.add(messageId);
        return nextIds;
      });
    },
    [device],
  );
  const selectMessages = useCallback(
    (messageIds: readonly number[] | null) => {
      if (messageIds?.length) device.playHaptic('selection');
      setSelectedIds(messageIds && new Set(messageIds));
    },
    [device],
  );
  return useMemo(
    () => ({ selectedIds, toggleMessage, selectMessages }),
    [selectedIds, toggleMessage, selectMessages],
  );
}
