import { StyleSheet, View } from 'react-native';

import { formatMailboxName, type ServerMailbox } from '../../../core/archive/server/server-mailbox';
import { Banner } from '../../../ui/banner';
import { formatCount, formatPlural } from '../../../ui/format';
import { InlineIcon } from '../../../ui/icon';
import { getMailboxIcon } from '../../../ui/mailbox-icon';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';

const MAX_LINE_COUNT = 6;

export function ConnectedBanner({ mailboxes }: { mailboxes: ServerMailbox[] }) {
  const { isLargeText } = useTheme();
  const maxListedCount = MAX_LINE_COUNT * (isLargeText ? 1 : 2);
  const unlistedCount = mailboxes.length - maxListedCount;
  return (
    <Banner
      isAnnounced
      tone="accent"
      title={`Connected. ${formatPlural(mailboxes.length, 'mailbox', 'mailboxes')} found.`}
    >
      <View style={styles.grid}>
        {mailboxes.slice(0, maxListedCount).map((mailbox) => (
          <View key={mailbox.path} style={[styles.cell, { width: isLargeText ? '100%' : '50%' }]}>
            <InlineIcon icon={getMailboxIcon(mailbox.role)} size={15} />
            <Text variant="footnote" numberOfLines={1} style={styles.name}>
              {formatMailboxName(mailbox)}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && <Text variant="footnote">and {formatCount(unlistedCount)} more</Text>}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginTop: SPACING.xs },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: SPACING.xs },
  name: { flex: 1 },
});
