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
import { formatBackupStatus } from '../backup/backup-text';
import { useBackupStatus } from '../backup/queries';
import { useMailboxTree } from '../mailboxes/queries';

export function ArchiveSection({ onExport }: { onExport: () => void }) {
  const mailboxTree = useMailboxTree().data;
  const backupStatus = useBackupStatus().data;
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
        <ListRow
          hasChevron
          icon={History}
          title="Run history"
          onPress={() => router.push('/run-history')}
        />
        <ListRow
          hasChevron
          icon={BadgeCheck}
          title="Verify archive"
          onPress={() => router.push('/settings/verify')}
        />
        <ListRow
          hasChevron
          icon={HardDriveDownload}
          title="Back up"
          subtitle={backupStatus && formatBackupStatus(backupStatus)}
          onPress={() => router.push('/backup')}
        />
        <ListRow
          hasChevron
          icon={ArchiveRestore}
          title="Restore a backup"
          onPress={() => router.push('/restore-backup')}
        />
        <ListRow icon={Share} title="Export all mail…" onPress={onExport} />
      </Group>
    </Section>
  );
}
