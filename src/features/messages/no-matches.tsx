import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { SearchRequest } from '../../core/search/search-messages';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatPlural } from '../../ui/format';
import { useMatchCount } from './queries';

const TITLE = 'No matching messages';

interface NoMatchesProps {
  /** The request without the chips' filters. */
  unfilteredRequest: SearchRequest;
  /** Undefined if no chip is active. */
  onClearFilters: (() => void) | undefined;
}

export function NoMatches({ unfilteredRequest, onClearFilters }: NoMatchesProps) {
  const unfilteredCount = useMatchCount(onClearFilters ? unfilteredRequest : null).data;
  useAnnouncement(TITLE);
  const explanation = describeNoMatches(
    unfilteredRequest.query,
    onClearFilters !== undefined,
    unfilteredCount,
  );
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.frame}>
      <EmptyState icon={SearchX} title={TITLE} explanation={explanation}>
        {onClearFilters && (
          <Button label="Clear filters" variant="tonal" onPress={onClearFilters} />
        )}
      </EmptyState>
    </KeyboardAvoidingView>
  );
}

function describeNoMatches(query: string, isFiltered: boolean, unfilteredCount?: number): string {
  if (!isFiltered || (query !== '' && unfilteredCount === 0)) {
    return `Nothing in your archive matches “${query}”. Check the spelling or try fewer words.`;
  }
  const statement = `Nothing matches ${query === '' ? '' : `“${query}” with `}these filters.`;
  if (!unfilteredCount) return statement;
  const countText =
    query === ''
      ? formatPlural(unfilteredCount, 'message')
      : formatPlural(unfilteredCount, 'match', 'matches');
  return `${statement} There ${unfilteredCount === 1 ? 'is' : 'are'} ${countText} without them.`;
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
