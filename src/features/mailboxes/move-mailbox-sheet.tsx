import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';

import { updateMailbox } from '../../core/archive/mailboxes/edit-mailbox';
import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { useToast } from '../../ui/toast';
import { useArchive } from '../session/archive-context';
import { MailboxPickerSheet } from './mailbox-picker-sheet';

interface MoveMailboxSheetProps {
  /** Null while the sheet is closed. */
  mailbox: MailboxNode | null;
  onClose: () => void;
}

export function MoveMailboxSheet({ mailbox, onClose }: MoveMailboxSheetProps) {
  const archive = useArchive();
  const showToast = useToast();
  const move = useMutation({
    async mutationFn(parent: MailboxNode | null) {
      const parentId = parent?.id ?? null;
      if (mailbox !== null && parentId !== mailbox.parentId) {
        await updateMailbox(archive, mailbox.id, { parentId });
        showToast(`Moved “${mailbox.name}” to ${parent?.name ?? 'the top level'}`);
      }
      onClose();
    },
  });
  return (
    <MailboxPickerSheet
      isOpen={mailbox !== null}
      title="Move mailbox to"
      currentId={mailbox?.parentId}
      excluded={mailbox ?? undefined}
      firstRow={{ title: 'Top level', icon: Archive, onPress: () => move.mutate(null) }}
      error={move.error}
      onSelect={(parent) => move.mutate(parent)}
      onClose={() => {
        move.reset();
        onClose();
      }}
    />
  );
}
