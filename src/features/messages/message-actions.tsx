import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { ActionBar } from '../../ui/action-bar';
import { ExportSheet } from '../export/export-sheet';
import { RestoreSheet } from '../restore/restore-sheet';
import { DeleteSheet } from './delete-sheet';
import { MoveSheet } from './move-sheet';

export const MESSAGE_ACTIONS = [
  { name: 'restore', label: 'Restore', icon: ArchiveRestore },
  { name: 'export', label: 'Export', icon: Share },
  { name: 'move', label: 'Move', icon: FolderInput },
  { name: 'delete', label: 'Delete', icon: Trash },
] as const;

export type MessageActionName = (typeof MESSAGE_ACTIONS)[number]['name'];

export interface MessageActionRequest {
  name: MessageActionName;
  messageIds: number[];
}

interface MessageActionBarProps {
  messageIds: number[];
  onRequest: (request: MessageActionRequest) => void;
}

export function MessageActionBar({ messageIds, onRequest }: MessageActionBarProps) {
  const actions = MESSAGE_ACTIONS.map(({ name, label, icon }) => ({
    label,
    icon,
    isDestructive: name === 'delete',
    isDisabled: messageIds.length === 0,
    onPress: () => onRequest({ name, messageIds }),
  }));
  return <ActionBar actions={actions} />;
}

interface MessageActionSheetsProps {
  /** Null while every sheet is closed. */
  request: MessageActionRequest | null;
  onClose: () => void;
  /** Called after a restore, a move or a deletion has succeeded. */
  onCompleted: (name: MessageActionName) => void;
}

/** Must stay mounted when the messages leave the screen, which is before their action ends. */
export function MessageActionSheets({ request, onClose, onCompleted }: MessageActionSheetsProps) {
  const getMessageIds = (name: MessageActionName) =>
    request?.name === name ? request.messageIds : null;
  const exportedIds = getMessageIds('export');
  return (
    <>
      <RestoreSheet
        messageIds={getMessageIds('restore')}
        onClose={onClose}
        onRestored={() => onCompleted('restore')}
      />
      <ExportSheet
        scope={exportedIds && { type: 'messages', messageIds: exportedIds }}
        onClose={onClose}
      />
      <MoveSheet
        messageIds={getMessageIds('move')}
        onClose={onClose}
        onMoved={() => onCompleted('move')}
      />
      <DeleteSheet
        messageIds={getMessageIds('delete')}
        onClose={onClose}
        onDeleted={() => onCompleted('delete')}
      />
    </>
  );
}
