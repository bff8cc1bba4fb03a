import { memo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Separator } from '../../ui/group';
import { SkeletonRow } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useArchive } from '../session/archive-context';
import { MESSAGE_ACTIONS, type MessageActionRequest } from './message-actions';
import { MessageRow, ROW_TEXT_INSET } from './message-row';
import { useMessageRow, type Listing } from './queries';
import { createRowContent, describeRow, type RowContext } from './row-content';
import { SwipeableRow } from './swipeable-row';

const ROW_HEIGHT = 84;
const MAILBOX_PATH_HEIGHT = 21;
const ACCESSIBILITY_ACTIONS = [{ name: 'select', label: 'Select' }, ...MESSAGE_ACTIONS].map(
  ({ name, label }) => ({ name, label }),
);

interface CellHandlers {
  onOpen: (messageId: number) => void;
  onToggle: (messageId: number) => void;
  onRequest: (request: MessageActionRequest) => void;
  onSwipeChange: (messageId: number, isOpen: boolean) => void;
}

interface MessageCellProps extends CellHandlers {
  listing: Listing;
  messageId: number;
  /** The index in `listing.messageIds`. */
  messageIndex: number;
  context: RowContext;
  hasSeparator: boolean;
  /** Defined only while the list is selecting. */
  isSelected: boolean | undefined;
  isSwipeOpen: boolean;
}

/** Loads one message of a listing, and gives its row the gestures and accessibility actions. */
export const MessageCell = memo(function MessageCell(props: MessageCellProps) {
  const { listing, messageId, messageIndex, context, hasSeparator, isSelected } = props;
  const { onOpen, onToggle, onRequest, onSwipeChange } = props;
  const { colors, isLargeText, textScale } = useTheme();
  const { clock } = useArchive().ports;
  const { result, isError, refetch } = useMessageRow(listing, messageIndex);
  const content = result && createRowContent(result, context, clock.getTime());
  const isSelecting = isSelected !== undefined;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = MESSAGE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      onRequest({ name: action.name, messageIds: [messageId] });
    } else if (nativeEvent.actionName === 'select') {
      onToggle(messageId);
    }
  }

  const minHeight = (ROW_HEIGHT + (context.showsMailboxPath ? MAILBOX_PATH_HEIGHT : 0)) * textScale;
  return (
    <SwipeableRow
      isEnabled={!isSelecting}
      isOpen={props.isSwipeOpen}
      onOpenChange={(isOpen) => onSwipeChange(messageId, isOpen)}
      onAction={(name) => onRequest({ name, messageIds: [messageId] })}
    >
      <View style={{ backgroundColor: colors[isSelected ? 'accentContainer' : 'surface'] }}>
        {content ? (
          <Touchable
            feedback="fill"
            testID="message-row"
            disabled={props.isSwipeOpen}
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            aria-label={describeRow(content)}
            accessibilityActions={isSelecting ? [] : ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={() => (isSelecting ? onToggle(messageId) : onOpen(messageId))}
            onLongPress={() => onToggle(messageId)}
          >
            <MessageRow content={content} isSelected={isSelected} />
          </Touchable>
        ) : (
          <View style={[styles.placeholder, { minHeight }]}>
            {isError ? (
              <RetryRow onPress={() => void refetch()} />
            ) : (
              <SkeletonRow variant="message" />
            )}
          </View>
        )}
        {hasSeparator && (
          <View style={styles.separator}>
            <Separator inset={isLargeText ? SPACING.lg : ROW_TEXT_INSET} />
          </View>
        )}
      </View>
    </SwipeableRow>
  );
});

function RetryRow({ onPress }: { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.retry}>
      <Text variant="subhead" color="textSecondary" align="center">
        This message couldn’t be loaded. Tap to try again.
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center' },
  retry: { padding: SPACING.lg },
  separator: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
