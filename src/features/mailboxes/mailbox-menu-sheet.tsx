import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { formatBytes, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { getMailboxIcon } from '../../ui/mailbox-icon';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useScopeTotals } from '../messages/queries';

const MAILBOX_ACTIONS = [
  { name: 'rename', title: 'Rename', icon: Pencil },
  { name: 'create', title: 'New mailbox inside', icon: FolderPlus },
  { name: 'move', title: 'Move to…', icon: FolderInput },
  { name: 'export', title: 'Export mbox', icon: Share },
  { name: 'delete', title: 'Delete…', icon: Trash },
] as const;

export type MailboxActionName = (typeof MAILBOX_ACTIONS)[number]['name'];

interface MailboxMenuSheetProps {
  /** Null while the sheet is closed. */
  mailbox: MailboxNode | null;
  onSelect: (name: MailboxActionName) => void;
  onClose: () => void;
}

export function MailboxMenuSheet({ mailbox, onSelect, onClose }: MailboxMenuSheetProps) {
  return (
    <BottomSheet
      isOpen={mailbox !== null}
      onClose={onClose}
      title={mailbox?.name ?? ''}
      header={mailbox && <MailboxHeading mailbox={mailbox} />}
    >
      <Group variant="plain">
        {MAILBOX_ACTIONS.map(({ name, title, icon }) => (
          <ListRow
            key={name}
            title={title}
            icon={icon}
            color={name === 'delete' ? 'danger' : undefined}
            onPress={() => onSelect(name)}
          />
        ))}
      </Group>
    </BottomSheet>
  );
}

function MailboxHeading({ mailbox }: { mailbox: MailboxNode }) {
  const totals = useScopeTotals({ type: 'mailbox', mailboxId: mailbox.id }).data;
  const hasChildren = mailbox.children.length > 0;
  const countText = formatPlural(totals?.messageCount ?? mailbox.messageCount, 'message');
  const includesNested = totals !== undefined && totals.messageCount > mailbox.messageCount;
  const details = [
    includesNested ? `${countText} with those inside` : countText,
    totals?.sizeBytes && formatBytes(totals.sizeBytes),
  ];
  return (
    <View style={styles.heading}>
      <IconTile icon={getMailboxIcon(mailbox.role, hasChildren)} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" numberOfLines={3}>
          {mailbox.name}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
