import Joi from 'joi';
import { useState } from 'react';

import { DATE_RANGE_KEYS } from '../../core/archive/date-range-schema';
import {
  isInInterval,
  OPEN_DATE_RANGE,
  toTimeInterval,
  type DateRange,
} from '../../core/date-range';
import type { SearchRequest } from '../../core/search/search-messages';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DateRangeFields } from '../../ui/date-range-fields';
import { formatCount, formatPlural } from '../../ui/format';
import { OptionGrid, OptionTile } from '../../ui/option-tile';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { createYearRange, getRangeYear } from './filters';
import { groupDates } from './periods';
import { useMatchDates } from './queries';

const DATE_RANGE_SCHEMA = Joi.object<DateRange>(DATE_RANGE_KEYS);

interface DateFilterSheetProps {
  isOpen: boolean;
  /** The tiles count its matches, apart from its date range, which the sheet starts with. */
  request: SearchRequest;
  /** Undefined clears the filter. */
  onApply: (dateRange: DateRange | undefined) => void;
  onClose: () => void;
}

export function DateFilterSheet({ isOpen, request, onApply, onClose }: DateFilterSheetProps) {
  const { dateRange: appliedRange = OPEN_DATE_RANGE, ...filter } = request.filter;
  const datesQuery = useMatchDates(isOpen ? { ...request, filter } : null);
  const [draftRange, setDraftRange] = useState<DateRange | null>(null);
  if (!isOpen && draftRange !== null) {
    setDraftRange(null);
  }

  const range = draftRange ?? appliedRange;
  const errorText = DATE_RANGE_SCHEMA.validate(range).error?.message;
  const interval = toTimeInterval(range);
  const matchCount = datesQuery.data?.filter((time) => isInInterval(time, interval)).length;
  const years = groupDates(datesQuery.data ?? [], 'year');
  const isUnbounded = range.fromDay === null && range.toDay === null;
  const showsCount = matchCount !== undefined && errorText === undefined;

  return (
    <BottomSheet
      isOpen={isOpen && !datesQuery.isPending}
      onClose={onClose}
      title="Date"
      action={{ label: 'Clear', onPress: () => onApply(undefined) }}
      footer={
        <Button
          label={`Show ${showsCount ? formatPlural(matchCount, 'message') : 'messages'}`}
          isDisabled={errorText !== undefined}
          onPress={() => onApply(isUnbounded ? undefined : range)}
        />
      }
    >
      {datesQuery.isError && <ErrorBanner error={datesQuery.error} />}
      {years.length > 0 && (
        <OptionGrid label="Year">
          {years.map(({ startTime, messageCount }) => {
            const year = new Date(startTime).getFullYear();
            const isSelected = year === getRangeYear(range);
            return (
              <OptionTile
                key={year}
                label={String(year)}
                caption={formatCount(messageCount)}
                isSelected={isSelected}
                onPress={() => setDraftRange(isSelected ? OPEN_DATE_RANGE : createYearRange(year))}
              />
            );
          })}
        </OptionGrid>
      )}
      <DateRangeFields range={range} onChange={setDraftRange} errorText={errorText} />
    </BottomSheet>
  );
}
