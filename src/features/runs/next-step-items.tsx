import { router, type Href } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { sumCounts, type Run } from '../../core/archive/runs/run';
import type { Account } from '../../core/storage/accounts';
import { formatBytes, formatPlural } from '../../ui/format';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { isUsageHigh } from '../../ui/progress-bar';
import { createGroupItems, createItem, type ListItem } from '../../ui/screen/item-list';
import { SectionHeader } from '../../ui/section';
import { getCredentialFixLabel } from '../accounts/account-errors';
import type { RunDetails } from './queries';

interface NextStep {
  icon: IconComponent;
  title: string;
  subtitle: string;
  href: Href;
}

const ENCRYPT_STEP: NextStep = {
  icon: Lock,
  title: 'Encrypt archive',
  subtitle: 'On this phone, it has no password yet',
  href: '/encrypt',
};

function listQuotaSteps({ id, label, quotaUsedBytes, quotaLimitBytes }: Account): NextStep[] {
  if (quotaUsedBytes === null || quotaLimitBytes === null) return [];
  if (!isUsageHigh(quotaUsedBytes, quotaLimitBytes)) return [];
  const limit = formatBytes(quotaLimitBytes);
  const subtitle =
    quotaUsedBytes > quotaLimitBytes
      ? `${label} is still over its limit of ${limit}`
      : `${label} still uses ${formatBytes(quotaUsedBytes)} of ${limit}`;
  const href = `/account/${id}/free-up-space` as const;
  return [{ icon: Server, title: 'Free up space', subtitle, href }];
}

function listCredentialSteps(account: Account): NextStep[] {
  const title = getCredentialFixLabel(account, account.lastErrorCode);
  if (title === null) return [];
  return [{ icon: KeyRound, title, subtitle: account.username, href: `/account/${account.id}` }];
}

function listBackupSteps(run: Run, unprotectedCount: number): NextStep[] {
  if (sumCounts(run.sources).removedCount === 0 || unprotectedCount === 0) return [];
  const subtitle = `${formatPlural(unprotectedCount, 'message')} may now exist only here`;
  return [{ icon: ShieldAlert, title: 'Back up', subtitle, href: '/backup' }];
}

function listNextSteps(run: Run, { accounts, isEncrypted }: RunDetails): NextStep[] {
  if (run.state !== 'completed' && run.state !== 'limitReached') return [];
  if (run.kind === 'sync') {
    const accountIds = new Set(run.sources.map(({ accountId }) => accountId));
    return accounts.filter(({ id }) => accountIds.has(id)).flatMap(listQuotaSteps);
  }
  if (run.kind === 'backupRestore') {
    return [...accounts.flatMap(listCredentialSteps), ...(isEncrypted ? [] : [ENCRYPT_STEP])];
  }
  return [];
}

/** The steps follow the current state, not the run's, so each disappears once it is done. */
export function createNextStepItems(run: Run, details: RunDetails): ListItem[] {
  const steps = [...listBackupSteps(run, details.unprotectedCount), ...listNextSteps(run, details)];
  if (steps.length === 0) return [];
  return [
    createItem('next-header', <SectionHeader title="What’s next" />),
    ...createGroupItems('next', steps, ({ href, ...row }) => (
      <ListRow {...row} hasChevron onPress={() => router.push(href)} />
    )),
  ];
}
