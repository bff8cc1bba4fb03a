import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { SearchRequest } from '../../core/search/search-messages';
import { useAndroidBack } from '../../ui/navigation';
import { QueryView } from '../../ui/query-view';
import type { HeaderAction } from '../../ui/screen/header-button';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { openMessage } from '../viewer/navigation';
import { FilterBar, type FilterControls, type FilterSheetName } from './filter-bar';
import {
  MessageActionBar,
  MessageActionSheets,
  type MessageActionRequest,
} from './message-actions';
import { MessageList } from './message-list';
import type { Listing, useListing } from './queries';
import { SelectionHeader } from './selection-header';
import { useSelection } from './use-selection';

interface MessageBrowserProps {
  request: SearchRequest;
  listingQuery: ReturnType<typeof useListing>;
  /** Null hides the chips. */
  filterControls: FilterControls | null;
  /** Names this screen on the viewer's back button. */
  name: string;
  showsMailboxPath: boolean;
  /** Not called while selecting. */
  renderHeader: (actions: HeaderAction[], isScrolled: boolean) => ReactNode;
  aboveChips?: ReactNode;
  belowChips?: ReactNode;
  /** Draws the content when the listing is null or has no message. */
  renderEmpty: (listing: Listing | null) => ReactNode;
  onOpenMessage?: () => void;
}

/** The screen that Message List and Search share: chips, rows, selection and actions. */
export function MessageBrowser(props: MessageBrowserProps) {
  const { request, listingQuery, filterControls, name, onOpenMessage } = props;
  const listing = listingQuery.isError ? undefined : listingQuery.data;
  const listedIds = listing?.messageIds;
  const selection = useSelection(listedIds);
  const { selectMessages } = selection;
  const selectedIds = useMemo(
    () => selection.selectedIds && [...selection.selectedIds],
    [selection.selectedIds],
  );
  const [filterSheet, setFilterSheet] = useState<FilterSheetName | null>(null);
  const [actionRequest, setActionRequest] = useState<MessageActionRequest | null>(null);

  const stopSelecting = useCallback(() => selectMessages(null), [selectMessages]);
  useAndroidBack(selectedIds && stopSelecting);

  const listedRequest = listing?.request;
  const openListedMessage = useCallback(
    (messageId: number) => {
      Keyboard.dismiss();
      onOpenMessage?.();
      openMessage(messageId, { backLabel: name, list: listedRequest });
    },
    [name, listedRequest, onOpenMessage],
  );

  const selectAction: HeaderAction = {
    label: 'Select',
    androidIcon: ListChecks,
    onPress: () => selectMessages([]),
  };
  const renderHeader = (isScrolled: boolean) => (
    <>
      {selectedIds ? (
        <SelectionHeader
          selectedIds={selectedIds}
          listedIds={listedIds ?? []}
          onChange={selectMessages}
        />
      ) : (
        props.renderHeader(listedIds?.length ? [selectAction] : [], isScrolled)
      )}
      {props.aboveChips}
      {filterControls && (
        <FilterBar
          {...filterControls}
          request={request}
          openSheet={filterSheet}
          onOpenSheet={setFilterSheet}
        />
      )}
      {props.belowChips}
    </>
  );
  // Until the new listing arrives, the selection may hold messages that it will hide.
  const actionBar = selectedIds && (
    <MessageActionBar
      messageIds={listingQuery.isPlaceholderData ? [] : selectedIds}
      onRequest={setActionRequest}
    />
  );

  return (
    <ScreenFrame background="surface" renderHeader={renderHeader} actionBar={actionBar}>
      <QueryView query={listingQuery} skeleton="message">
        {(loadedListing) =>
          loadedListing?.messageIds.length ? (
            <MessageList
              listing={loadedListing}
              selection={selection}
              showsMailboxPath={props.showsMailboxPath}
              onOpen={openListedMessage}
              onRequest={setActionRequest}
              onMonthPress={() => setFilterSheet('dateRange')}
            />
          ) : (
            props.renderEmpty(loadedListing)
          )
        }
      </QueryView>
      <MessageActionSheets
        request={actionRequest}
        onClose={() => setActionRequest(null)}
        onCompleted={stopSelecting}
      />
    </ScreenFrame>
  );
}
