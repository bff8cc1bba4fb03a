import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  saveMailboxSelection,
  type MailboxSelection,
} from '../../core/archive/accounts/edit-account';
import type { Account } from '../../core/storage/accounts';
import { useToast } from '../../ui/toast';
import { useStartRun } from '../runs/start-run';
import { createSyncRequest } from '../runs/sync-request';
import { useArchive } from '../session/archive-context';
import { isSameSelection } from './selection-rules';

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
      setSelection(request.selection);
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

  function clearErrors(): void {
    if (save.isError) save.reset();
    if (start.isError) start.reset();
  }

  return {
    selection,
    hasChanges: !isFinished && !isSameSelection(selection, savedSelection),
    isBusy: save.isPending || start.isPending || start.isSuccess,
    saveError: save.error,
    startError: start.error,
    changeSelection: (changes: Partial<MailboxSelection>) => {
      clearErrors();
      setSelection((current) => ({ ...current, ...changes }));
    },
    saveSelection: (finalSelection: MailboxSelection, action: SaveAction) => {
      clearErrors();
      save.mutate({ selection: finalSelection, action });
    },
  };
}
