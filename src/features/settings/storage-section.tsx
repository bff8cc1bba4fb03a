import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';

import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { useAccounts } from '../accounts/queries';
import { StorageUsedCard } from '../storage/storage-used-card';

export function StorageSection() {
  return (
    <Section title="Storage">
      <Group>
        <StorageUsedCard />
        <ListRow
          hasChevron
          icon={ChartColumn}
          title="Storage insights"
          onPress={() => router.push('/settings/storage')}
        />
        <FreeUpSpaceRow />
      </Group>
    </Section>
  );
}

function openFreeUpSpace(accountId: string): void {
  router.push(`/account/${accountId}/free-up-space`);
}

function FreeUpSpaceRow() {
  const accounts = useAccounts().data;
  const [isChoiceOpen, setIsChoiceOpen] = useState(false);

  function chooseAccount() {
    const [firstAccount, secondAccount] = accounts ?? [];
    if (secondAccount) {
      setIsChoiceOpen(true);
    } else if (firstAccount) {
      openFreeUpSpace(firstAccount.id);
    } else {
      router.push('/account/new');
    }
  }

  return (
    <>
      <ListRow
        hasChevron
        icon={Server}
        title="Free up space on a server"
        subtitle={accounts?.length === 0 ? 'Add an account first' : undefined}
        isDisabled={accounts === undefined}
        onPress={chooseAccount}
      />
      <BottomSheet
        isOpen={isChoiceOpen}
        onClose={() => setIsChoiceOpen(false)}
        title="Which account?"
      >
        <Group variant="plain">
          {accounts?.map(({ id, label, username }) => (
            <ListRow
              key={id}
              hasChevron
              icon={AtSign}
              title={label}
              subtitle={username}
              numberOfLines={1}
              onPress={() => {
                setIsChoiceOpen(false);
                openFreeUpSpace(id);
              }}
            />
          ))}
        </Group>
      </BottomSheet>
    </>
  );
}
