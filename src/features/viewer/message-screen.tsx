import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import type { MessageReference } from '../../core/archive/viewer/read-message';
import { getErrorCode } from '../../core/errors/archive-error';
import type { HeaderAction } from '../../ui/screen/header-button';
import { StackScreen } from '../../ui/screen/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { MessageActions } from './message-actions';
import { MessageView } from './message-view';
import { showMessage, useViewerRoute } from './navigation';
import { useAdjacentMessageIds, useMessageContent, useMessageStatus } from './queries';
import { UnreadableMessage } from './unreadable-message';
import { useCharsetChoice } from './use-charset-choice';

function createStepAction(
  action: Pick<HeaderAction, 'label' | 'icon'>,
  messageId?: number,
): HeaderAction {
  const onPress = () => {
    if (messageId !== undefined) showMessage(messageId);
  };
  return { ...action, onPress, isDisabled: messageId === undefined };
}

export function MessageScreen() {
  const { reference, backLabel, list } = useViewerRoute();
  const { previousId, nextId } = useAdjacentMessageIds(reference.messageId, list);
  const isMissing = getErrorCode(useMessageStatus(reference.messageId).error) === 'messageMissing';
  const isAttached = reference.partPath.length > 0;
  const stepActions = [
    createStepAction({ label: 'Previous message', icon: ChevronUp }, previousId),
    createStepAction({ label: 'Next message', icon: ChevronDown }, nextId),
  ];

  return (
    <StackScreen
      background="surface"
      title={isAttached ? 'Attached message' : undefined}
      backLabel={backLabel}
      actions={list === undefined ? [] : stepActions}
      actionBar={!isAttached && !isMissing && <MessageActions messageId={reference.messageId} />}
    >
      <MessageLoader key={reference.messageId} reference={reference} />
    </StackScreen>
  );
}

function MessageLoader({ reference }: { reference: MessageReference }) {
  const statusQuery = useMessageStatus(reference.messageId);
  const status = statusQuery.data;
  const charsetChoice = useCharsetChoice(reference, status);
  const contentQuery = useMessageContent(reference, status, charsetChoice.charset);

  const failedQuery = [statusQuery, contentQuery].find((query) => query.isError);
  if (failedQuery) {
    return (
      <UnreadableMessage
        error={failedQuery.error}
        status={reference.partPath.length === 0 ? status : undefined}
        onRetry={() => void failedQuery.refetch()}
      />
    );
  }
  if (!status || !contentQuery.data) return <SkeletonRows variant="message" />;
  return <MessageView {...{ reference, status, charsetChoice }} content={contentQuery.data} />;
}
