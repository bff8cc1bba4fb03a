import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Banner } from '../../ui/banner';
import { formatPlural } from '../../ui/format';
import { useActiveRunId } from '../session/archive-context';
import { useBackupStatus } from './queries';

/** Shows while mail exists only on this phone. Hidden during a run, when no backup can start. */
export function BackupReminder() {
  const count = useBackupStatus().data?.unprotectedCount ?? 0;
  const isRunActive = useActiveRunId() !== null;
  if (count === 0 || isRunActive) return null;
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title={`${formatPlural(count, 'message has', 'messages have')} no backup`}
      explanation={`${count === 1 ? 'It' : 'They'} may exist only here.`}
      action={{ label: 'Back up', onPress: () => router.push('/backup') }}
    />
  );
}
