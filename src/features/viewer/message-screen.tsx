import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import type { MessageReference } from '../../core/archive/viewer/read-message';
import { getErrorCode } from '../../core/errors/archive-error';
import { goBack } from '../../ui/navigation';
import type { HeaderAction } from '../../ui/screen/header-button';
import { StackScreen } from '../../ui/screen/screen';
import { SkeletonMessage } from '../../ui/skeleton';
import { CONTENT_COLUMN } from '../../ui/tokens';
import {
  MessageActionBar,
  type MessageActionName,
  type MessageActionRequest,
  MessageActionSheets,
} from '../messages/message-actions';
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
  const [request, setRequest] = useState<MessageActionRequest | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const stepActions = [
    createStepAction({ label: 'Previous message', icon: ChevronUp }, previousId),
    createStepAction({ label: 'Next message', icon: ChevronDown }, nextId),
  ];

  function leaveIfDeleted(actionName: MessageActionName) {
    if (actionName !== 'delete') return;
    // Otherwise "Message not found" would show while the screen slides away.
    setIsDeleted(true);
    goBack();
  }

  return (
    <StackScreen
      background="surface"
      title={isAttached ? 'Attached message' : undefined}
      backLabel={backLabel}
      actions={list === undefined ? [] : stepActions}
      actionBar={
        !isAttached &&
        !isMissing && <MessageActionBar messageIds={[reference.messageId]} onRequest={setRequest} />
      }
    >
      <View style={[CONTENT_COLUMN, { flex: 1 }]}>
        {!isDeleted && <MessageLoader key={reference.messageId} reference={reference} />}
      </View>
      <MessageActionSheets
        request={request}
        onClose={() => setRequest(null)}
        onCompleted={leaveIfDeleted}
      />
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
  if (!status || !contentQuery.data) return <SkeletonMessage />;
  return (
    <MessageView
      reference={reference}
      status={status}
      charsetChoice={charsetChoice}
      content={contentQuery.data}
    />
  );
}
