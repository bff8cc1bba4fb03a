import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import type { AccountOverview } from '../../core/archive/accounts/account-overview';
import { allowDeletedMessages } from '../../core/archive/sync/deleted-messages';
import { ErrorBanner } from '../../ui/banner';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { useStartRun } from '../runs/start-run';
import { createSyncRequest } from '../runs/sync-request';
import { useArchive } from '../session/archive-context';
import { AccountActionsSheet, type AccountAction } from './account-actions-sheet';
import { AccountCard } from './account-card';

interface AccountItemProps {
  account: AccountOverview;
  onDelete: () => void;
}

/** An account's card with the actions that it opens. */
export function AccountItem({ account, onDelete }: AccountItemProps) {
  const archive = useArchive();
  const start = useStartRun();
  const [openSheet, setOpenSheet] = useState<'actions' | 'archiveDeleted' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const startSync = () => start.mutate(createSyncRequest([account]));
  const allowDeleted = useMutation({
    mutationFn: () => allowDeletedMessages(archive, account.id),
    onSuccess: closeSheet,
  });

  const handlers: Record<AccountAction, () => void> = {
    archive: startSync,
    chooseMailboxes: () => router.push(`/account/${account.id}/mailboxes`),
    edit: () => router.push(`/account/${account.id}`),
    freeUpSpace: () => router.push(`/account/${account.id}/free-up-space`),
    archiveDeleted: () => setOpenSheet('archiveDeleted'),
    delete: onDelete,
  };
  const deletionNote = account.deleteAfterArchive
    ? ' This account then deletes them from the server.'
    : '';

  return (
    <>
      <AccountCard
        account={account}
        onPress={() => {
          start.reset();
          setOpenSheet('actions');
        }}
      />
      {start.isError && <ErrorBanner error={start.error} />}
      <AccountActionsSheet
        account={account}
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        onAction={(action) => handlers[action]()}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'archiveDeleted'}
        icon={RotateCcw}
        title="Archive deleted messages again?"
        explanation={`Messages that you delete from the archive are skipped from then on. This brings back those that ${account.label} still has.${deletionNote}`}
        confirmLabel="Archive again"
        isBusy={allowDeleted.isPending}
        error={allowDeleted.error}
        onConfirm={() => allowDeleted.mutate()}
        onClose={closeSheet}
        onClosed={() => {
          if (allowDeleted.isSuccess) startSync();
          allowDeleted.reset();
        }}
      />
    </>
  );
}
