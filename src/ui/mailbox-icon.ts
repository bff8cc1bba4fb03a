import Archive from 'lucide-react-native/icons/archive';
import FilePen from 'lucide-react-native/icons/file-pen';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Inbox from 'lucide-react-native/icons/inbox';
import Mails from 'lucide-react-native/icons/mails';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

import type { MailboxRole } from '../core/storage/mailboxes';
import type { IconComponent } from './icon';

const ROLE_ICONS: Record<MailboxRole, IconComponent> = {
  inbox: Inbox,
  flagged: Star,
  sent: Send,
  drafts: FilePen,
  archive: Archive,
  all: Mails,
  junk: OctagonAlert,
  trash: Trash,
};

export function getMailboxIcon(
  role: MailboxRole | null,
  hasVisibleChildren = false,
): IconComponent {
  if (role !== null) {
    return ROLE_ICONS[role];
  }
  return hasVisibleChildren ? FolderOpen : Folder;
}
