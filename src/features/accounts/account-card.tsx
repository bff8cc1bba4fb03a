import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccountOverview } from '../../core/archive/accounts/account-overview';
import { getErrorText } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';
import type { Action } from '../../ui/button';
import { capitalizeText, formatBytes, formatCount } from '../../ui/format';
import { formatRecentTime, formatShortDate } from '../../ui/format-date';
import { Group, Separator } from '../../ui/group';
import { Icon, type IconComponent } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Chevron } from '../../ui/list-row';
import { isUsageHigh, ProgressBar } from '../../ui/progress-bar';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, SPACING, type TextColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useArchive } from '../session/archive-context';
import { getCredentialFixLabel, getErrorTone } from './account-errors';
import { PROVIDER_ICONS } from './provider-icons';

const TEXT_INSET = 68;

export function AccountCard({
  account,
  onPress,
}: {
  account: AccountOverview;
  onPress: () => void;
}) {
  const { isLargeText } = useTheme();
  const inset = isLargeText ? SPACING.lg : TEXT_INSET;
  const { id, quotaUsedBytes, quotaLimitBytes, removableBytes } = account;
  const requiredAction = getRequiredAction(account);
  return (
    <Group>
      <Touchable feedback="fill" onPress={onPress} style={styles.summary}>
        {!isLargeText && <IconTile icon={PROVIDER_ICONS[account.provider]} />}
        <View style={styles.flexible}>
          <View style={styles.row}>
            <Text variant="headline" numberOfLines={2} style={styles.flexible}>
              {account.label}
            </Text>
            <Icon icon={Ellipsis} />
          </View>
          <Text variant="footnote" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {account.username}
          </Text>
          <RunStatus account={account} />
          {account.deleteAfterArchive && (
            <StatusLine icon={Trash} color="textSecondary">
              Deletes from server after archiving
            </StatusLine>
          )}
        </View>
      </Touchable>
      {requiredAction && (
        <>
          <Separator inset={inset} />
          <CardAction inset={inset} {...requiredAction} />
        </>
      )}
      {quotaUsedBytes !== null && quotaLimitBytes !== null && (
        <>
          <Separator inset={inset} />
          <View style={[styles.quota, { paddingLeft: inset }]}>
            <Quota usedBytes={quotaUsedBytes} limitBytes={quotaLimitBytes} />
          </View>
          <CardAction
            inset={inset}
            label={`Free up ${removableBytes > 0 ? formatBytes(removableBytes) : 'space'}`}
            onPress={() => router.push(`/account/${id}/free-up-space`)}
          />
        </>
      )}
    </Group>
  );
}

/** Returns what the user must do before the account can be archived, if anything. */
function getRequiredAction(account: AccountOverview): Action | null {
  const fixLabel = getCredentialFixLabel(account, account.lastErrorCode);
  if (fixLabel !== null) {
    return { label: fixLabel, onPress: () => router.push(`/account/${account.id}`) };
  }
  if (!account.hasSelection) {
    const onPress = () => router.push(`/account/${account.id}/mailboxes`);
    return { label: 'Choose mailboxes', onPress };
  }
  return null;
}

function RunStatus({ account }: { account: Account }) {
  const currentTime = useArchive().ports.clock.getTime();
  const { status, lastRunAt, lastErrorCode, lastAddedCount } = account;
  if (status === 'running') {
    return <StatusLine icon={RefreshCw}>Archiving…</StatusLine>;
  }
  if (lastErrorCode !== null) {
    const color = getErrorTone(lastErrorCode);
    return (
      <StatusLine icon={color === 'warning' ? TriangleAlert : CircleAlert} color={color}>
        <Text variant="footnote" weight="semibold" color={color}>
          {getErrorText(lastErrorCode).title}
        </Text>
        {lastRunAt !== null && ` · ${formatShortDate(lastRunAt, currentTime)}`}
      </StatusLine>
    );
  }
  if (lastRunAt === null) {
    return (
      <StatusLine icon={CircleDashed} color="textSecondary">
        Not archived yet
      </StatusLine>
    );
  }
  const time = capitalizeText(formatRecentTime(lastRunAt, currentTime));
  return status === 'ok' ? (
    <StatusLine icon={CircleCheck}>
      {time} · {lastAddedCount > 0 ? `${formatCount(lastAddedCount)} added` : 'Nothing new'}
    </StatusLine>
  ) : (
    <StatusLine icon={CircleStop} color="textSecondary">
      {time} · Didn’t finish
    </StatusLine>
  );
}

interface StatusLineProps extends PropsWithChildren {
  icon: IconComponent;
  color?: TextColorName;
}

function StatusLine({ icon, color, children }: StatusLineProps) {
  return (
    <View style={[styles.row, styles.status]}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="footnote" color="textSecondary" style={styles.flexible}>
        {children}
      </Text>
    </View>
  );
}

function Quota({ usedBytes, limitBytes }: { usedBytes: number; limitBytes: number }) {
  const isHigh = isUsageHigh(usedBytes, limitBytes);
  const warningTitle = usedBytes >= limitBytes ? 'Server full' : 'Server almost full';
  const usage = `${formatBytes(usedBytes)} of ${formatBytes(limitBytes)}`;
  return (
    <>
      <SplitRow>
        <Text variant="footnote" weight="semibold" color={isHigh ? 'warning' : 'textPrimary'}>
          {isHigh ? warningTitle : 'Server storage'}
        </Text>
        <Text variant="footnote" color="textSecondary" isTabular>
          {usage}
        </Text>
      </SplitRow>
      <ProgressBar
        label={`${usage} used on the server`}
        segments={[{ value: usedBytes, color: isHigh ? 'warningFill' : 'accent' }]}
        total={limitBytes}
      />
    </>
  );
}

function CardAction({ label, onPress, inset }: Action & { inset: number }) {
  return (
    <Touchable
      feedback="fill"
      onPress={() => onPress()}
      style={[styles.row, styles.action, { paddingLeft: inset }]}
    >
      <Text variant="subhead" weight="semibold" color="accent" style={styles.flexible}>
        {label}
      </Text>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: { marginTop: SPACING.sm },
  quota: { gap: SPACING.sm, paddingTop: SPACING.md, paddingRight: SPACING.lg },
  action: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
