import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import AtSign from 'lucide-react-native/icons/at-sign';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { BackupRestorePlan } from '../../core/archive/backup/plan-backup-restore';
import { Banner } from '../../ui/banner';
import { ScreenHeading } from '../../ui/empty-state';
import { formatCount, formatPercent, formatPlural } from '../../ui/format';
import { formatDate, formatTime } from '../../ui/format-date';
import { Group, GroupContent } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useArchive } from '../session/archive-context';

const STEPS = [
  {
    icon: ShieldCheck,
    title: 'The file is checked first',
    subtitle: 'Nothing changes until all of it has passed.',
  },
  {
    icon: CopyCheck,
    title: 'Mail on this phone is kept',
    subtitle: 'The backup is added to it, without duplicates.',
  },
  {
    icon: KeyRound,
    title: 'You sign in again',
    subtitle: 'A backup never holds account passwords.',
  },
];

export function RestoreIntroduction() {
  return (
    <>
      <ScreenHeading
        icon={ArchiveRestore}
        title="Bring your archive back"
        explanation="Choose the .emailarchive file that you saved with Back up, on this phone or another."
      />
      <Section title="What happens">
        <Group>
          {STEPS.map((step) => (
            <ListRow key={step.title} {...step} />
          ))}
        </Group>
      </Section>
    </>
  );
}

export function CheckProgress({ percentage }: { percentage: number }) {
  const label = 'Checking the backup…';
  return (
    <Group>
      <GroupContent>
        <SplitRow>
          <Text variant="subhead">{label}</Text>
          <Text variant="subhead" color="textSecondary" isTabular>
            {formatPercent(percentage / 100)}
          </Text>
        </SplitRow>
        <ProgressBar label={label} segments={[{ value: percentage }]} total={100} />
      </GroupContent>
    </Group>
  );
}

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
