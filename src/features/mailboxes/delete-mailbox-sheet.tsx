import { deleteMailbox } from '../../core/archive/mailboxes/edit-mailbox';
import { flattenMailboxTree, type MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { formatPlural } from '../../ui/format';
import { Strong } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { DeletionConfirmation } from '../messages/deletion-confirmation';
import { useArchive } from '../session/archive-context';

interface DeleteMailboxSheetProps {
  /** Null while the sheet is closed. */
  mailbox: MailboxNode | null;
  onClose: () => void;
}

export function DeleteMailboxSheet({ mailbox, onClose }: DeleteMailboxSheetProps) {
  const archive = useArchive();
  const showToast = useToast();
  const { id = '', name = '', children = [] } = mailbox ?? {};
  return (
    <DeletionConfirmation
      scope={mailbox && { type: 'mailbox', mailboxId: id }}
      title={`Delete “${name}”?`}
      describeDeletion={({ messageCount }) =>
        describeDeletion(messageCount, flattenMailboxTree(children).length)
      }
      confirmLabel="Delete mailbox"
      requiredText={name}
      onDelete={async () => {
        await deleteMailbox(archive, id);
        showToast(`Deleted “${name}”`);
        onClose();
      }}
      onClose={onClose}
    />
  );
}

function describeDeletion(messageCount: number, descendantCount: number) {
  const mailboxesText = formatPlural(descendantCount, 'mailbox', 'mailboxes');
  if (messageCount === 0) {
    return descendantCount === 0
      ? 'It holds no messages.'
      : `It holds no messages. The ${mailboxesText} inside it will be deleted too.`;
  }
  const messages = <Strong>{formatPlural(messageCount, 'message')}</Strong>;
  return descendantCount === 0 ? (
    <>Its {messages} will be gone for good.</>
  ) : (
    <>
      This mailbox, the {mailboxesText} inside it and their {messages} will be gone for good.
    </>
  );
}
