import { createMailbox } from '../../core/archive/mailboxes/create-mailbox';
import { updateMailbox } from '../../core/archive/mailboxes/edit-mailbox';
import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { useToast } from '../../ui/toast';
import { ExportSheet } from '../export/export-sheet';
import { useArchive } from '../session/archive-context';
import { DeleteMailboxSheet } from './delete-mailbox-sheet';
import { MailboxMenuSheet, type MailboxActionName } from './mailbox-menu-sheet';
import { MailboxNameSheet } from './mailbox-name-sheet';
import { MoveMailboxSheet } from './move-mailbox-sheet';

export interface MailboxSheetRequest {
  name: MailboxActionName | 'menu';
  /** For `create` it is the parent, where null is the top level. */
  mailbox: MailboxNode | null;
}

interface MailboxSheetsProps {
  /** Null while every sheet is closed. */
  request: MailboxSheetRequest | null;
  onChange: (request: MailboxSheetRequest | null) => void;
}

export function MailboxSheets({ request, onChange }: MailboxSheetsProps) {
  const archive = useArchive();
  const showToast = useToast();
  const mailbox = request?.mailbox ?? null;
  const getMailbox = (name: MailboxSheetRequest['name']) =>
    request?.name === name ? mailbox : null;
  const exportedMailbox = getMailbox('export');
  const closeSheet = () => onChange(null);

  return (
    <>
      <MailboxMenuSheet
        mailbox={getMailbox('menu')}
        onSelect={(name) => onChange({ name, mailbox })}
        onClose={closeSheet}
      />
      <MailboxNameSheet
        isOpen={request?.name === 'create'}
        title="New mailbox"
        explanation={mailbox && `Inside ${mailbox.pathNames.join(' / ')}`}
        confirmLabel="Create"
        onSave={async (name) => {
          await createMailbox(archive, { parentId: mailbox?.id ?? null, name });
          showToast(`Created “${name}”`);
          closeSheet();
        }}
        onClose={closeSheet}
      />
      <MailboxNameSheet
        isOpen={request?.name === 'rename'}
        title="Rename mailbox"
        explanation="Only its name in your archive changes."
        initialName={mailbox?.name}
        confirmLabel="Save"
        onSave={async (name) => {
          if (mailbox !== null) await updateMailbox(archive, mailbox.id, { name });
          closeSheet();
        }}
        onClose={closeSheet}
      />
      <MoveMailboxSheet mailbox={getMailbox('move')} onClose={closeSheet} />
      <ExportSheet
        scope={exportedMailbox && { type: 'mailbox', mailboxId: exportedMailbox.id }}
        onClose={closeSheet}
      />
      <DeleteMailboxSheet mailbox={getMailbox('delete')} onClose={closeSheet} />
    </>
  );
}
