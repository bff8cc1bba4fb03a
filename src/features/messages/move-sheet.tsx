import { useMutation } from '@tanstack/react-query';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';

import { createMailbox } from '../../core/archive/mailboxes/create-mailbox';
import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { moveMessages } from '../../core/archive/messages/edit-messages';
import { formatPlural } from '../../ui/format';
import { useToast } from '../../ui/toast';
import { MailboxNameSheet } from '../mailboxes/mailbox-name-sheet';
import { MailboxPickerSheet } from '../mailboxes/mailbox-picker-sheet';
import { useArchive } from '../session/archive-context';
import { useCommonMailboxId } from './queries';

interface MoveSheetProps {
  /** Null while the sheet is closed. */
  messageIds: number[] | null;
  onClose: () => void;
  onMoved: () => void;
}

export function MoveSheet({ messageIds, onClose, onMoved }: MoveSheetProps) {
  const archive = useArchive();
  const showToast = useToast();
  const [isNaming, setIsNaming] = useState(false);
  const currentId = useCommonMailboxId(messageIds).data ?? undefined;
  const countText = formatPlural(messageIds?.length ?? 0, 'message');

  async function moveToMailbox({ id, name }: { id: string; name: string }) {
    await moveMessages(archive, messageIds ?? [], id);
    showToast(`Moved ${countText} to ${name}`);
    setIsNaming(false);
    onClose();
    onMoved();
  }
  const move = useMutation({ mutationFn: moveToMailbox });

  function closePicker() {
    move.reset();
    onClose();
  }

  function selectMailbox(mailbox: MailboxNode) {
    if (mailbox.id === currentId) {
      closePicker();
    } else if (!move.isPending) {
      move.mutate(mailbox);
    }
  }

  return (
    <>
      <MailboxPickerSheet
        isOpen={messageIds !== null && !isNaming}
        title={`Move ${countText}`}
        currentId={currentId}
        firstRow={{ title: 'New mailbox…', icon: FolderPlus, onPress: () => setIsNaming(true) }}
        error={move.error}
        onSelect={selectMailbox}
        onClose={closePicker}
      />
      <MailboxNameSheet
        isOpen={isNaming}
        title="New mailbox"
        explanation={`${countText} will be moved into it.`}
        confirmLabel="Create and move"
        onSave={async (name) => {
          move.reset();
          await moveToMailbox({ id: await createMailbox(archive, { parentId: null, name }), name });
        }}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
