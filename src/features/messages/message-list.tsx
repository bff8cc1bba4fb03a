import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '../../ui/screen/screen-scroll';
import { useAccounts } from '../accounts/queries';
import { useMailboxesById } from '../mailboxes/queries';
import { createListItems, getItemKey, type MessageListItem } from './list-items';
import type { MessageActionRequest } from './message-actions';
import { MessageCell } from './message-cell';
import { MonthHeader } from './month-header';
import { PinnedMonthHeader, type PinnedMonthHeaderHandle } from './pinned-month-header';
import type { Listing } from './queries';
import type { RowContext } from './row-content';
import type { Selection } from './use-selection';

interface MessageListProps {
  listing: Listing;
  selection: Selection;
  showsMailboxPath: boolean;
  onOpen: (messageId: number) => void;
  onRequest: (request: MessageActionRequest) => void;
  onMonthPress: () => void;
}

export function MessageList(props: MessageListProps) {
  const { listing, selection, showsMailboxPath, onOpen, onRequest, onMonthPress } = props;
  const { selectedIds, toggleMessage } = selection;
  const items = useMemo(() => createListItems(listing), [listing]);
  const context = useRowContext(showsMailboxPath, listing.months.length > 0);

  const listRef = useRef<FlashListRef<MessageListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listing.request]);

  const pinnedHeaderRef = useRef<PinnedMonthHeaderHandle>(null);
  function updatePinnedHeader() {
    if (listRef.current) pinnedHeaderRef.current?.updatePosition(listRef.current);
  }

  const [swipedId, setSwipedId] = useState<number | null>(null);
  // A row that leaves the list is recycled closed, and must not return as the open one.
  if (swipedId !== null && !listing.messageIds.includes(swipedId)) {
    setSwipedId(null);
  }
  const changeSwipe = useCallback((messageId: number, isOpen: boolean) => {
    if (isOpen) {
      setSwipedId(messageId);
    } else {
      setSwipedId((openId) => (openId === messageId ? null : openId));
    }
  }, []);
  const requestAction = useCallback(
    (request: MessageActionRequest) => {
      setSwipedId(null);
      onRequest(request);
    },
    [onRequest],
  );

  function renderItem({ item, index }: ListRenderItemInfo<MessageListItem>) {
    if (item.type === 'month') {
      return <MonthHeader month={item.month} onPress={onMonthPress} />;
    }
    return (
      <MessageCell
        listing={listing}
        messageId={item.messageId}
        messageIndex={item.messageIndex}
        context={context}
        hasSeparator={items[index + 1]?.type === 'message'}
        isSelected={selectedIds?.has(item.messageId)}
        isSwipeOpen={selectedIds === null && item.messageId === swipedId}
        onOpen={onOpen}
        onToggle={toggleMessage}
        onRequest={requestAction}
        onSwipeChange={changeSwipe}
      />
    );
  }

  return (
    <View style={styles.clipped}>
      <ScreenList
        ref={listRef}
        isFullWidth
        testID="message-list"
        data={items}
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onScroll={() => {
          setSwipedId(null);
          updatePinnedHeader();
        }}
        onCommitLayoutEffect={updatePinnedHeader}
        keyboardDismissMode="on-drag"
      />
      <PinnedMonthHeader ref={pinnedHeaderRef} months={listing.months} onPress={onMonthPress} />
    </View>
  );
}

function useRowContext(showsMailboxPath: boolean, hasMonthHeaders: boolean): RowContext {
  const mailboxesById = useMailboxesById();
  const accounts = useAccounts().data;
  return useMemo(() => {
    const ownAddresses = (accounts ?? []).map(({ username }) => username.toLowerCase());
    return { mailboxesById, ownAddresses, showsMailboxPath, hasMonthHeaders };
  }, [mailboxesById, accounts, showsMailboxPath, hasMonthHeaders]);
}

const styles = StyleSheet.create({ clipped: { flex: 1, overflow: 'hidden' } });
