import { router, useLocalSearchParams } from 'expo-router';
import FolderX from 'lucide-react-native/icons/folder-x';

import {
  countDescendantMessages,
  type MailboxNode,
} from '../../core/archive/mailboxes/mailbox-tree';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatPlural } from '../../ui/format';
import { getMailboxIcon } from '../../ui/mailbox-icon';
import { NotFoundState } from '../../ui/not-found-state';
import { QueryView } from '../../ui/query-view';
import { StackScreen } from '../../ui/screen/screen';
import { useMailboxesById, useMailboxTree } from '../mailboxes/queries';
import { MessageListView } from './message-list-view';

export function MailboxScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const treeQuery = useMailboxTree();
  const mailbox = useMailboxesById().get(id);

  if (mailbox === undefined) {
    // A cached tree can predate the mailbox.
    const query = { ...treeQuery, data: treeQuery.isFetching ? undefined : treeQuery.data };
    return (
      <StackScreen background="surface" backLabel="Archive">
        <QueryView query={query} skeleton="message">
          {() => (
            <NotFoundState
              icon={FolderX}
              title="Mailbox not found"
              explanation="It is no longer in your archive."
            />
          )}
        </QueryView>
      </StackScreen>
    );
  }
  return (
    <MessageListView
      title={mailbox.name}
      location={mailbox.pathNames.at(-2)}
      backLabel="Archive"
      scope={{ mailboxIds: [id] }}
      mailboxSwitch={{
        mailboxId: id,
        onSwitch: (mailboxId) => router.setParams({ id: mailboxId }),
      }}
      emptyState={<EmptyMailbox mailbox={mailbox} />}
    />
  );
}

function EmptyMailbox({ mailbox }: { mailbox: MailboxNode }) {
  const icon = getMailboxIcon(mailbox.role, true);
  const nestedCount = countDescendantMessages(mailbox);
  if (nestedCount === 0) {
    return (
      <EmptyState
        icon={icon}
        title="This mailbox is empty"
        explanation="Move messages here from another mailbox, or import an mbox file."
      >
        <Button label="Import mbox" variant="tonal" onPress={() => router.push('/import')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={icon}
      title="No messages at this level"
      explanation="Its mail is in the mailboxes inside it."
    >
      <Button
        label={`Show ${formatPlural(nestedCount, 'message')}`}
        variant="tonal"
        onPress={() => router.push({ pathname: '/messages', params: { mailboxId: mailbox.id } })}
      />
    </EmptyState>
  );
}
