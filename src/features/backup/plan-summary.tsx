import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MailPlus from 'lucide-react-native/icons/mail-plus';

import type { BackupRestorePlan } from '../../core/archive/backup/plan-backup-restore';
import { Banner } from '../../ui/banner';
import { formatCount, formatPlural } from '../../ui/format';
import { formatDate, formatTime } from '../../ui/format-date';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useArchive } from '../session/archive-context';

interface PlanSummaryProps {
  plan: BackupRestorePlan;
  hasPassword: boolean;
}

export function PlanSummary({ plan, hasPassword }: PlanSummaryProps) {
  const { settings, files } = useArchive();
  const { messageLimit } = settings;
  const { manifest, newCount, duplicateCount, damagedCount, overLimitCount } = plan;
  const { createdAt, mailboxes, accounts } = manifest;
  const passwordNote = accounts.length > 0 ? 'A restored account asks for its password. ' : '';
  return (
    <>
      <Banner
        isAnnounced
        tone="accent"
        title="The backup passed its check"
        explanation={`Made ${formatDate(createdAt)} at ${formatTime(createdAt)}.`}
      />
      {hasPassword && !files.isEncrypted && (
        <Banner
          tone="warning"
          icon={LockOpen}
          title="Not encrypted on this phone"
          explanation="The backup’s password protects only the file. To protect the mail here too, encrypt and then restore."
          action={{ label: 'Encrypt first', onPress: () => router.push('/encrypt') }}
        />
      )}
      {overLimitCount > 0 && (
        <Banner
          isAnnounced
          tone="warning"
          title={`${formatPlural(overLimitCount, 'message')} won’t fit`}
          explanation={`Your archive holds up to ${formatCount(messageLimit)}, so the backup’s newest mail will be left out. Keep the file: you can make room and restore it again.`}
        />
      )}
      {damagedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatPlural(damagedCount, 'message')} can’t be restored`}
          explanation={`${damagedCount === 1 ? 'It was' : 'They were'} already damaged when the backup was made.`}
        />
      )}
      <Section
        title="In this backup"
        footnote={`${passwordNote}Restoring turns off “Delete from server after archiving” for every account.`}
      >
        <Group>
          <ListRow icon={MailPlus} title="New messages" value={formatCount(newCount)} />
          {duplicateCount > 0 && (
            <ListRow
              icon={CopyCheck}
              title="Already in your archive"
              value={formatCount(duplicateCount)}
            />
          )}
          <ListRow icon={FolderTree} title="Mailboxes" value={formatCount(mailboxes.length)} />
          <ListRow icon={AtSign} title="Accounts" value={formatCount(accounts.length)} />
        </Group>
      </Section>
    </>
  );
}
