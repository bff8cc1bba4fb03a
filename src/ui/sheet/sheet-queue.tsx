import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

const SheetQueueContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(
  null,
);

/** An iOS view controller presents one modal at a time, so sibling sheets are queued. */
export function SheetQueueProvider({ children }: PropsWithChildren) {
  return <SheetQueueContext value={useState<string[]>([])}>{children}</SheetQueueContext>;
}

/** Queues the calling component while it is mounted. Returns whether it is first in the queue. */
export function useIsFirstInQueue(): boolean {
  const queue = useContext(SheetQueueContext);
  if (queue === null) {
    throw new Error('A sheet requires a SheetQueueProvider');
  }
  const [sheetIds, setSheetIds] = queue;
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds[0] === sheetId;
}
