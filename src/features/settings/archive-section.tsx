import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';

import { flattenMailboxTree } from '../../core/archive/mailboxes/mailbox-tree';
import { formatCount } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useMailboxTree } from '../import/queries';

const LINKS = [
  { icon: History, title: 'Run history', href: '/run-history' },
  { icon: BadgeCheck, title: 'Verify archive', href: '/settings/verify' },
  { icon: HardDriveDownload, title: 'Back up', href: '/backup' },
  { icon: ArchiveRestore, title: 'Restore a backup', href: '/restore-backup' },
];

export function ArchiveSection({ onExport }: { onExport: () => void }) {
  const mailboxTree = useMailboxTree().data;
  return (
    <Section title="Archive">
      <Group>
        <ListRow
          hasChevron
          icon={FolderTree}
          title="Manage mailboxes"
          value={mailboxTree && formatCount(flattenMailboxTree(mailboxTree).length)}
          onPress={() => router.push('/mailboxes')}
        />
        {LINKS.map(({ href, ...row }) => (
          <ListRow key={href} hasChevron {...row} onPress={() => router.push(href)} />
        ))}
        <ListRow icon={Share} title="Export all mail…" onPress={onExport} />
      </Group>
    </Section>
  );
}
