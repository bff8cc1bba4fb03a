import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { StyleSheet, View } from 'react-native';

import type { SenderTotals } from '../../core/archive/insights/message-statistics';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatBytes, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { Figure } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { StackScreen } from '../../ui/screen/screen';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/tokens';
import { useStorageInsights } from './queries';
import { SenderRow } from './sender-row';
import { StorageBar } from './storage-bar';
import { YearChart } from './year-chart';

export function StorageScreen() {
  const query = useStorageInsights();
  return (
    <StackScreen title="Storage" backLabel="Settings">
      <QueryView query={query}>
        {({ usage, yearCounts, senders }) =>
          yearCounts.length === 0 ? (
            <EmptyStorage />
          ) : (
            <ScreenScroll>
              <View style={styles.summary}>
                <Figure
                  value={formatBytes(usage.totalBytes)}
                  caption={`in ${formatPlural(usage.messageCount, 'message')}`}
                />
                <StorageBar usage={usage} hasSizesInLegend />
              </View>
              <Section title="Messages per year">
                <Group>
                  <YearChart yearCounts={yearCounts} onSelect={(year) => openMessages({ year })} />
                </Group>
              </Section>
              <SenderSection senders={senders} />
            </ScreenScroll>
          )
        }
      </QueryView>
    </StackScreen>
  );
}

function openMessages(params: { year: number } | { fromAddress: string }): void {
  router.push({ pathname: '/messages', params });
}

function SenderSection({ senders }: { senders: SenderTotals[] }) {
  const [largestSender] = senders;
  if (largestSender === undefined) return null;
  return (
    <Section title="Top senders by size">
      <Group>
        <View style={styles.senders}>
          {senders.map((sender) => (
            <SenderRow
              key={sender.address}
              sender={sender}
              maxSizeBytes={largestSender.sizeBytes}
              onPress={() => openMessages({ fromAddress: sender.address })}
            />
          ))}
        </View>
      </Group>
    </Section>
  );
}

function EmptyStorage() {
  return (
    <EmptyState
      icon={ChartColumn}
      title="Nothing to measure yet"
      explanation="Once you archive mail, you’ll see which years and senders take up the most room."
    >
      <Button label="Go to Archive" variant="tonal" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  senders: { paddingVertical: SPACING.xs },
});
