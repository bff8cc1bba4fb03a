import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import {
  saveMailboxSelection,
  type MailboxSelection,
} from '../../core/archive/accounts/edit-account';
import type { Account } from '../../core/storage/accounts';
import { useToast } from '../../ui/toast';
import { useStartRun } from '../runs/start-run';
import { createSyncRequest } from '../runs/sync-request';
import { useArchive } from '../session/archive-context';
import { isSameSelection, setPathsChecked } from './selection-rules';

export type SelectionDraft = ReturnType<typeof useSelectionDraft>;
export type SaveAction = 'saveOnly' | 'saveAndArchive';

/** Holds the unsaved selection. `onFinish` leaves the screen after "Save only". */
export function useSelectionDraft(
  account: Account,
  initialSelection: MailboxSelection,
  onFinish: () => void,
) {
  const archive = useArchive();
  const showToast = useToast();
  const start = useStartRun();
  const [selection, setSelection] = useState(initialSelection);
  const [savedSelection, setSavedSelection] = useState(initialSelection);

  const save = useMutation({
    mutationFn: (request: { selection: MailboxSelection; action: SaveAction }) =>
      saveMailboxSelection(archive, account.id, request.selection),
    onSuccess(_result, request) {
      setSavedSelection(request.selection);
      if (request.action === 'saveOnly') showToast('Mailboxes saved');
      else start.mutate({ ...createSyncRequest([account]), replacesScreen: true });
    },
  });

  // Leaving waits for a render in which DiscardSheet has no changes to guard.
  const isFinished = save.isSuccess && save.variables.action === 'saveOnly';
  useEffect(() => {
    if (isFinished) onFinish();
  }, [isFinished, onFinish]);

  // Keeps its identity, so that a checkbox re-renders only when its own state changes.
  const checkPaths = useCallback((paths: readonly string[], isChecked: boolean) => {
    setSelection((current) => ({ ...current, ...setPathsChecked(current, paths, isChecked) }));
  }, []);

  const isUneditedSinceSave = selection === save.variables?.selection;
  return {
    selection,
    hasChanges: !isFinished && !isSameSelection(selection, savedSelection),
    isBusy: save.isPending || start.isPending || start.isSuccess,
    saveError: isUneditedSinceSave ? save.error : null,
    startError: isUneditedSinceSave ? start.error : null,
    checkPaths,
    changeSelection: (changes: Partial<MailboxSelection>) =>
      setSelection((current) => ({ ...current, ...changes })),
    saveSelection: (finalSelection: MailboxSelection, action: SaveAction) => {
      start.reset();
      setSelection(finalSelection);
      save.mutate({ selection: finalSelection, action });
    },
  };
}
