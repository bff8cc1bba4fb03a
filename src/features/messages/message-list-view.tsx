import { useState, type ReactNode } from 'react';

import type { SearchRequest } from '../../core/search/search-messages';
import type { MessageFilter } from '../../core/storage/message-filter';
import { formatPlural } from '../../ui/format';
import { StackHeader } from '../../ui/screen/stack-header';
import { useMailboxesById } from '../mailboxes/queries';
import type { FilterControls } from './filter-bar';
import { hasActiveFilter, toMessageFilter, type Filters } from './filters';
import { MessageBrowser } from './message-browser';
import { NoMatches } from './no-matches';
import { useListing } from './queries';

interface MessageListViewProps extends Pick<FilterControls, 'mailboxSwitch'> {
  title: string;
  /** Precedes the count in the subtitle. */
  location?: string;
  backLabel?: string;
  /** The messages that the chips narrow down. */
  scope: MessageFilter;
  initialFilters?: Filters;
  /** Shown if `scope` has no message. */
  emptyState: ReactNode;
}

export function MessageListView(props: MessageListViewProps) {
  const { title, location, backLabel, scope, initialFilters = {}, mailboxSwitch } = props;
  const [filters, setFilters] = useState(initialFilters);
  const mailboxesById = useMailboxesById();
  const filter = { ...scope, ...toMessageFilter(filters, mailboxesById) };
  const request: SearchRequest = { query: '', filter, order: 'newest' };
  const listingQuery = useListing(request);

  const messageCount = listingQuery.data?.messageIds.length;
  const countText = messageCount !== undefined && formatPlural(messageCount, 'message');
  const subtitle = [location, countText].filter(Boolean).join(' · ');
  const isFiltered = hasActiveFilter(filters);
  const isScopeEmpty = messageCount === 0 && !isFiltered && !listingQuery.isPlaceholderData;

  function renderEmpty() {
    if (!isFiltered) return isScopeEmpty && props.emptyState;
    const unfilteredRequest = { ...request, filter: scope };
    return (
      <NoMatches unfilteredRequest={unfilteredRequest} onClearFilters={() => setFilters({})} />
    );
  }

  return (
    <MessageBrowser
      name={title}
      request={request}
      listingQuery={listingQuery}
      filterControls={isScopeEmpty ? null : { filters, onChange: setFilters, mailboxSwitch }}
      showsMailboxPath={scope.mailboxIds === undefined}
      renderHeader={(actions) => (
        <StackHeader title={title} subtitle={subtitle} backLabel={backLabel} actions={actions} />
      )}
      renderEmpty={renderEmpty}
    />
  );
}
