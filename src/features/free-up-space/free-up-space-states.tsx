import Hourglass from 'lucide-react-native/icons/hourglass';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Quota } from '../../core/imap/commands/quota';
import type { Account } from '../../core/storage/accounts';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState, EmptyStateContent } from '../../ui/empty-state';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { SkeletonRows } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { showRun, useStartRun } from '../runs/start-run';
import { createSyncRequest } from '../runs/sync-request';
import { QuotaPanel } from './space-panel';

export function LoadingState() {
  return (
    <>
      <Text variant="subhead" color="textSecondary" align="center" style={styles.loadingText}>
        Checking what’s still on the server…
      </Text>
      <SkeletonRows />
    </>
  );
}

export function RunActiveState({ runId }: { runId: string }) {
  return (
    <EmptyState
      icon={Hourglass}
      title="A run is in progress"
      explanation="You can choose mail to remove as soon as it ends."
    >
      <Button label="Show progress" variant="tonal" onPress={() => showRun(runId)} />
    </EmptyState>
  );
}

interface NothingToRemoveStateProps {
  account: Account;
  quota: Quota | null;
  banner: ReactElement | null;
}

export function NothingToRemoveState({ account, quota, banner }: NothingToRemoveStateProps) {
  const start = useStartRun();
  return (
    <ScreenScroll isFilling>
      {banner}
      {quota && <QuotaPanel quota={quota} />}
      {start.error && <ErrorBanner error={start.error} />}
      <EmptyStateContent
        icon={Server}
        title="Nothing to remove"
        explanation="Only mail with a copy in your archive can be removed from the server. Mail that you restored stays there."
      >
        <Button
          label="Archive now"
          variant="tonal"
          isBusy={start.isPending}
          onPress={() => start.mutate(createSyncRequest([account]))}
        />
      </EmptyStateContent>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ loadingText: { padding: SPACING.lg } });
