import Calendar from 'lucide-react-native/icons/calendar';

import type { DateRange } from '../../core/date-range';
import type { SearchRequest } from '../../core/search/search-messages';
import { formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { createYearRange } from '../messages/filters';
import { useMatchCount } from '../messages/queries';
import { findQueryYear } from './query-year';

interface YearSuggestionProps {
  request: SearchRequest;
  onSelect: (remainingQuery: string, dateRange: DateRange) => void;
}

/** "invoice 2014" matches the word 2014, but the user probably means mail dated in that year. */
export function YearSuggestion({ request, onSelect }: YearSuggestionProps) {
  const queryYear = request.filter.dateRange ? null : findQueryYear(request.query);
  const matchCount = useMatchCount(
    queryYear && {
      ...request,
      query: queryYear.remainingQuery,
      filter: { ...request.filter, dateRange: createYearRange(queryYear.year) },
    },
  ).data;
  if (queryYear === null || !matchCount) return null;

  const { year, remainingQuery } = queryYear;
  return (
    <Group>
      <ListRow
        icon={Calendar}
        color="accent"
        title={remainingQuery === '' ? `Mail from ${year}` : `“${remainingQuery}” from ${year}`}
        value={formatPlural(matchCount, 'message')}
        numberOfLines={1}
        onPress={() => onSelect(remainingQuery, createYearRange(year))}
      />
    </Group>
  );
}
