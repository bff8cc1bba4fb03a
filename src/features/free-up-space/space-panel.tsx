import { StyleSheet, View } from 'react-native';

import type { RemovableMail } from '../../core/archive/server-deletion/list-removable-messages';
import type { Quota } from '../../core/imap/commands/quota';
import { formatBytes, formatPlural } from '../../ui/format';
import { Figure, Panel } from '../../ui/panel';
import { ProgressBar } from '../../ui/progress-bar';
import { SplitRow } from '../../ui/split-row';
import { Strong, Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { sumBytes } from './removable-messages';

const QUOTA_UNIT_BYTES = 1024;

export function SpacePanel({ messages, quota }: RemovableMail) {
  const removableBytes = sumBytes(messages);
  const verb = messages.length === 1 ? 'has' : 'have';
  return (
    <Panel>
      <Figure value={formatBytes(removableBytes)} caption="can be freed" />
      <Text variant="subhead">
        {`${formatPlural(messages.length, 'message')} on the server ${verb} a verified copy in your archive.`}
      </Text>
      {quota && <QuotaBar quota={quota} removableBytes={removableBytes} />}
    </Panel>
  );
}

/** For a server that has nothing left to remove. */
export function QuotaPanel({ quota }: { quota: Quota }) {
  const freeBytes = Math.max(0, quota.limitBytes - quota.usedBytes);
  return (
    <Panel>
      <Figure value={formatBytes(freeBytes)} caption="free on the server" />
      <QuotaBar quota={quota} removableBytes={0} />
    </Panel>
  );
}

function QuotaBar({ quota, removableBytes }: { quota: Quota; removableBytes: number }) {
  const { usedBytes, limitBytes } = quota;
  // Servers round the usage to kilobytes, and some count compressed sizes.
  const verifiedBytes = Math.min(removableBytes, usedBytes);
  const otherBytes = usedBytes - verifiedBytes;
  const hasOtherMail = otherBytes >= QUOTA_UNIT_BYTES;
  const segments =
    verifiedBytes === 0
      ? [{ value: usedBytes }]
      : [
          { value: verifiedBytes, legend: `Verified ${formatBytes(verifiedBytes)}` },
          {
            value: hasOtherMail ? otherBytes : 0,
            color: 'accentMuted' as const,
            legend: hasOtherMail ? `Everything else ${formatBytes(otherBytes)}` : undefined,
          },
        ];
  const limitText = `of ${formatBytes(limitBytes)} used`;
  return (
    <View style={styles.quota}>
      <SplitRow>
        <Text variant="footnote" color="textSecondary">
          Server storage
        </Text>
        <Text variant="footnote" color="textSecondary" isTabular>
          <Strong>{formatBytes(usedBytes)}</Strong> {limitText}
        </Text>
      </SplitRow>
      <ProgressBar
        size="quota"
        label={`${formatBytes(usedBytes)} ${limitText}`}
        segments={segments}
        total={limitBytes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quota: { gap: SPACING.sm, marginTop: SPACING.sm },
});
