import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileLock from 'lucide-react-native/icons/file-lock';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';

import { getBackupTitle } from '../../core/archive/backup/backup-file';
import type { PreparedBackup } from '../../core/archive/backup/start-backup';
import { sumCounts } from '../../core/archive/runs/run';
import { getErrorText } from '../../core/errors/archive-error';
import { useAnnouncement } from '../../ui/announce';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ScreenHeading } from '../../ui/empty-state';
import { formatPlural } from '../../ui/format';
import { goBack } from '../../ui/navigation';
import { StackScreen } from '../../ui/screen/screen';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Footnote } from '../../ui/section';
import { FileCard } from '../file-picker/file-card';
import { useRunSnapshot } from '../runs/queries';
import { showRun } from '../runs/start-run';
import { describeBackupFile } from './backup-text';

interface BackupResultProps {
  backup: PreparedBackup;
  runId: string;
  hasPassword: boolean;
  isSaved: boolean;
  isSaving: boolean;
  saveError: unknown;
  onSave: () => void;
}

export function BackupResult(props: BackupResultProps) {
  const { backup, runId, hasPassword, isSaved, isSaving, saveError, onSave } = props;
  const messages = formatPlural(backup.messageIds.length, 'message');
  const heading = isSaved
    ? {
        icon: Check,
        title: 'Backup saved',
        explanation: `It holds ${messages}. On a new phone, choose Restore a backup.`,
      }
    : {
        icon: HardDriveDownload,
        title: 'Now save your backup',
        explanation: `The file holds ${messages} and passed its check. It protects them only once you save it.`,
      };
  useAnnouncement(`${heading.title}. ${heading.explanation}`);

  const footer = isSaved ? (
    <Button label="Done" onPress={goBack} />
  ) : (
    <>
      {saveError !== null && <ErrorBanner error={saveError} />}
      <Button label="Save backup…" isBusy={isSaving} onPress={onSave} />
    </>
  );
  return (
    <StackScreen title="Back up" footer={footer}>
      <ScreenScroll>
        <ScreenHeading {...heading} />
        <FileCard
          icon={hasPassword ? FileLock : FileArchive}
          title={getBackupTitle(backup)}
          subtitle={describeBackupFile(backup.sizeBytes, hasPassword)}
        />
        <Footnote>Keep it off this phone: in cloud storage, on a computer or on a drive.</Footnote>
        <DamageBanners runId={runId} />
      </ScreenScroll>
    </StackScreen>
  );
}

function DamageBanners({ runId }: { runId: string }) {
  const sources = useRunSnapshot(runId).data?.run.sources ?? [];
  const { failedCount } = sumCounts(sources);
  const noticeCode = sources.find(({ errorCode }) => errorCode !== null)?.errorCode;
  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatPlural(failedCount, 'damaged message')} couldn’t be backed up`}
          explanation="Verify archive can try to repair damaged mail. Keep any older backup."
          action={{ label: 'See which', onPress: () => showRun(runId) }}
        />
      )}
      {noticeCode && <Banner tone="warning" {...getErrorText(noticeCode)} />}
    </>
  );
}
