import { deleteMessages } from '../../core/archive/messages/edit-messages';
import { formatBytes, formatPlural } from '../../ui/format';
import { useToast } from '../../ui/toast';
import { useArchive } from '../session/archive-context';
import { DeletionConfirmation } from './deletion-confirmation';

interface DeleteSheetProps {
  /** Null while the sheet is closed. */
  messageIds: number[] | null;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteSheet({ messageIds, onClose, onDeleted }: DeleteSheetProps) {
  const archive = useArchive();
  const showToast = useToast();
  const isSingle = messageIds?.length === 1;
  const countText = formatPlural(messageIds?.length ?? 0, 'message');
  return (
    <DeletionConfirmation
      scope={messageIds && { type: 'messages', messageIds }}
      title={isSingle ? 'Delete this message?' : `Delete ${countText}?`}
      describeDeletion={({ sizeBytes }) =>
        `${isSingle ? 'It' : 'They'} will be gone from your archive for good, which frees ${formatBytes(sizeBytes)}.`
      }
      confirmLabel={isSingle ? 'Delete message' : 'Delete messages'}
      onDelete={async () => {
        await deleteMessages(archive, messageIds ?? []);
        showToast(`Deleted ${countText}`);
        onClose();
        onDeleted();
      }}
      onClose={onClose}
    />
  );
}
