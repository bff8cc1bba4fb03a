import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { AccountOverview } from '../../core/archive/accounts/account-overview';
import type { Action } from '../../ui/button';
import { formatBytes } from '../../ui/format';
import { Group, Separator } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Chevron } from '../../ui/list-row';
import { MENU_ICON } from '../../ui/platform-icons';
import { isUsageHigh, ProgressBar } from '../../ui/progress-bar';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getCredentialFixLabel } from './account-errors';
import { AccountStatus } from './account-status';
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
            <Icon icon={MENU_ICON} />
          </View>
          <Text variant="footnote" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {account.username}
          </Text>
          <AccountStatus account={account} />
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
  quota: { gap: SPACING.sm, paddingTop: SPACING.md, paddingRight: SPACING.lg },
  action: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
