import AtSign from 'lucide-react-native/icons/at-sign';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import MailPlus from 'lucide-react-native/icons/mail-plus';

import type { BackupRestorePlan } from '../../core/archive/backup/plan-backup-restore';
import { requiresEncryption } from '../../core/archive/backup/start-backup-restore';
import { Banner } from '../../ui/banner';
import { formatCount, formatPlural } from '../../ui/format';
import { formatDate, formatTime } from '../../ui/format-date';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useArchive } from '../session/archive-context';

export function PlanSummary({ plan }: { plan: BackupRestorePlan }) {
  const archive = useArchive();
  const { messageLimit } = archive.settings;
  const { manifest, newCount, duplicateCount, damagedCount } = plan;
  const overLimitCount = plan.overLimitIds.size;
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
      {requiresEncryption(archive, plan) && (
        <Banner
          isAnnounced
          tone="warning"
          icon={Lock}
          title="This password will lock your archive"
          explanation="Your mail stays encrypted on this phone, so you’ll enter the backup’s password to open Email Archive. A lost password can’t be recovered. You can change it in Settings."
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
