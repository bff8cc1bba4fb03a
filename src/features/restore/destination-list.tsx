import { FlashList } from '@shopify/flash-list';

import { formatMailboxName } from '../../core/archive/server/server-mailbox';
import { RadioRow } from '../../ui/choice-rows';
import { GroupItem } from '../../ui/group';
import { QueryView } from '../../ui/query-view';
import type { Destination } from './destination';
import { useDestinations } from './queries';

interface DestinationListProps {
  accountId: string;
  selectedPath: string;
  onSelect: (destination: Destination) => void;
}

export function DestinationList({ accountId, selectedPath, onSelect }: DestinationListProps) {
  return (
    <QueryView query={useDestinations(accountId)}>
      {(mailboxes) => (
        <FlashList
          role="radiogroup"
          aria-label="Mailbox"
          data={mailboxes}
          keyExtractor={({ path }) => path}
          renderItem={({ item: mailbox, index }) => (
            <GroupItem isFirst={index === 0} isLast={false}>
              <RadioRow
                title={formatMailboxName(mailbox)}
                subtitle={mailbox.isShared ? 'Shared with other people' : undefined}
                numberOfLines={2}
                isChecked={mailbox.path === selectedPath}
                onSelect={() => onSelect(mailbox)}
              />
            </GroupItem>
          )}
        />
      )}
    </QueryView>
  );
}
