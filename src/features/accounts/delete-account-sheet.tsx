import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';

import { deleteAccount } from '../../core/archive/accounts/edit-account';
import type { Account } from '../../core/storage/accounts';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { useToast } from '../../ui/toast';
import { useArchive } from '../session/archive-context';

interface DeleteAccountSheetProps {
  /** Null closes the sheet. */
  account: Account | null;
  onClose: () => void;
}

export function DeleteAccountSheet({ account, onClose }: DeleteAccountSheetProps) {
  const archive = useArchive();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: (accountId: string) => deleteAccount(archive, accountId),
    onSuccess() {
      onClose();
      showToast('Account deleted. Its archived mail is kept.');
    },
  });
  const secretName = account?.authMethod === 'oauth' ? 'sign-in' : 'password';
  return (
    <ConfirmationSheet
      isOpen={account !== null}
      isDestructive
      icon={Trash}
      title={`Delete the account “${account?.label ?? ''}”?`}
      explanation={`Its ${secretName} and settings are removed from this phone. The archived mail is kept, and nothing changes on the server.`}
      confirmLabel="Delete account"
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => account && deletion.mutate(account.id)}
      onClose={onClose}
      onClosed={deletion.reset}
    />
  );
}
