import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { useServices } from '../../services/services';
import { ErrorBanner } from '../../ui/banner';
import { QueryView } from '../../ui/query-view';
import type { HeaderAction } from '../../ui/screen/header-button';
import { ItemList } from '../../ui/screen/item-list';
import { TabScreen } from '../../ui/screen/screen';
import { SearchButton } from '../../ui/search-field';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { BackupReminder } from '../backup/backup-reminder';
import { MailboxSheets, type MailboxSheetRequest } from '../mailboxes/mailbox-sheets';
import { showRun } from '../runs/start-run';
import { useActiveRunId } from '../session/archive-context';
import { ArchivePanel } from './archive-panel';
import { EmptyHome } from './empty-home';
import { useMailboxItems } from './mailbox-items';
import { useOverview, type Overview } from './queries';
import { useMainAction } from './use-main-action';

const HEADER_ACTIONS: HeaderAction[] = [
  { label: 'New mailbox', icon: FolderPlus, onPress: () => router.push('/mailboxes?create=1') },
  { label: 'Edit', onPress: () => router.push('/mailboxes') },
];

export function HomeScreen() {
  const query = useOverview();
  const { device } = useServices();
  const [sheetRequest, setSheetRequest] = useState<MailboxSheetRequest | null>(null);

  function openMenu(mailbox: MailboxNode): void {
    device.playHaptic('selection');
    setSheetRequest({ name: 'menu', mailbox });
  }

  const hasMailboxes = query.data !== undefined && query.data.mailboxTree.length > 0;
  return (
    <TabScreen title="Archive" actions={hasMailboxes ? HEADER_ACTIONS : []}>
      <QueryView query={query}>
        {(overview) => <HomeContent overview={overview} onOpenMenu={openMenu} />}
      </QueryView>
      <MailboxSheets request={sheetRequest} onChange={setSheetRequest} />
    </TabScreen>
  );
}

interface HomeContentProps {
  overview: Overview;
  onOpenMenu: (mailbox: MailboxNode) => void;
}

function HomeContent({ overview, onOpenMenu }: HomeContentProps) {
  const { colors } = useTheme();
  const activeRunId = useActiveRunId();
  const { mainAction, error } = useMainAction(overview.accounts);
  const mailboxItems = useMailboxItems(overview, onOpenMenu);

  const banner = error !== null && (
    <ErrorBanner error={error} action={{ label: 'Retry', onPress: mainAction.onPress }} />
  );
  if (overview.messageCount === 0) {
    return <EmptyHome mainAction={mainAction} banner={banner} />;
  }

  const refreshControl = (
    <RefreshControl
      refreshing={false}
      onRefresh={activeRunId === null ? mainAction.onPress : () => showRun(activeRunId)}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
  return (
    <ItemList
      items={mailboxItems}
      refreshControl={overview.accounts.length > 0 ? refreshControl : undefined}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchButton label="Search all mail" onPress={openSearch} />
          {banner}
          <ArchivePanel overview={overview} mainAction={mainAction} />
          <BackupReminder />
        </View>
      }
    />
  );
}

/** Search focuses its field whenever the `focus` parameter changes. */
function openSearch(): void {
  router.navigate(`/search?focus=${Date.now()}`);
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
