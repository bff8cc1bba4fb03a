import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import type { SearchOrder, SearchRequest } from '../../core/search/search-messages';
import { TabHeader } from '../../ui/screen/tab-header';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/tokens';
import { useMailboxesById, useMailboxTree } from '../mailboxes/queries';
import { hasActiveFilter, toMessageFilter, type Filters } from '../messages/filters';
import { MessageBrowser } from '../messages/message-browser';
import { NoMatches } from '../messages/no-matches';
import { useListing, type Listing } from '../messages/queries';
import { useRecentSearchAddition } from './queries';
import { ResultSummary } from './result-summary';
import { NothingToSearch, SearchSuggestions } from './search-suggestions';
import { YearSuggestion } from './year-suggestion';

export function SearchScreen() {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [order, setOrder] = useState<SearchOrder>('newest');
  const inputRef = useFocusRequest();
  const mailboxesById = useMailboxesById();
  const isArchiveEmpty =
    useMailboxTree().isSuccess &&
    [...mailboxesById.values()].every(({ messageCount }) => messageCount === 0);

  const query = text.trim();
  const isFiltered = hasActiveFilter(filters);
  const request: SearchRequest = { query, filter: toMessageFilter(filters, mailboxesById), order };
  const listingQuery = useListing(query !== '' || isFiltered ? request : null);
  const listing = listingQuery.data;

  const saveSearch = useSearchSaving(query);

  function renderEmpty(emptyListing: Listing | null) {
    if (emptyListing !== null) {
      return (
        <NoMatches
          unfilteredRequest={{ ...emptyListing.request, filter: {} }}
          onClearFilters={isFiltered ? () => setFilters({}) : undefined}
        />
      );
    }
    if (isArchiveEmpty) return <NothingToSearch />;
    return (
      <SearchSuggestions
        onSelectRecent={(recentQuery) => {
          Keyboard.dismiss();
          setText(recentQuery);
        }}
        onSelectOperator={(operatorText) => {
          setText(operatorText);
          inputRef.current?.focus();
        }}
      />
    );
  }

  return (
    <MessageBrowser
      name="Search"
      request={request}
      listingQuery={listingQuery}
      filterControls={isArchiveEmpty && !isFiltered ? null : { filters, onChange: setFilters }}
      showsMailboxPath
      renderHeader={(actions, isScrolled) => (
        <TabHeader title="Search" actions={actions} isScrolled={isScrolled} />
      )}
      aboveChips={
        <View style={styles.field}>
          <SearchField
            ref={inputRef}
            label="Search all mail"
            value={text}
            onChangeText={setText}
            onSubmitEditing={saveSearch}
          />
        </View>
      }
      belowChips={
        <>
          <YearSuggestion
            request={request}
            onSelect={(remainingQuery, dateRange) => {
              setText(remainingQuery);
              setFilters({ ...filters, dateRange });
            }}
          />
          {listing && listing.messageIds.length > 0 && (
            <ResultSummary
              matchCount={listing.messageIds.length}
              order={listing.request.query === '' ? null : order}
              onOrderChange={setOrder}
            />
          )}
        </>
      }
      renderEmpty={renderEmpty}
      onOpenMessage={saveSearch}
    />
  );
}

/** Returns a function that saves the latest `query`. It is stable, so a keystroke renders no row. */
function useSearchSaving(query: string): () => void {
  const { mutate: addSearch } = useRecentSearchAddition();
  const queryRef = useRef(query);
  useEffect(() => {
    queryRef.current = query;
  }, [query]);
  return useCallback(() => addSearch(queryRef.current), [addSearch]);
}

/** Returns the ref of a field that takes the focus whenever the `focus` parameter changes. */
function useFocusRequest() {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (focus !== undefined) inputRef.current?.focus();
  }, [focus]);
  return inputRef;
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
