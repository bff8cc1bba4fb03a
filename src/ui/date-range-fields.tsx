import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '../core/date-range';
import { useServices } from '../services/services';
import { useAnnouncement } from './announce';
import { IconButton } from './button';
import { formatDay } from './format-date';
import { Icon } from './icon';
import { Text } from './text';
import { FIELD_HEIGHT, FieldError, FieldLabel } from './text-field';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

const NO_DAY_TEXT = 'Any date';
const TEXT_INSET = 14;

/** `fields` are outlined, for sheets and forms. A `card` suits a grouped screen. */
type Variant = 'fields' | 'card';

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  errorText?: string;
  variant?: Variant;
}

export function DateRangeFields({
  range,
  onChange,
  errorText,
  variant = 'fields',
}: DateRangeFieldsProps) {
  const { colors, isLargeText, isNarrow } = useTheme();
  const isStacked = isLargeText || isNarrow;
  useAnnouncement(errorText);
  const card = { backgroundColor: colors.surface, borderRadius: RADIUS.group };
  const shared = { variant, isStacked, isInvalid: errorText !== undefined };
  return (
    <View style={styles.labelled}>
      <View style={[!isStacked && styles.row, variant === 'card' ? card : styles.spaced]}>
        <DayField
          {...shared}
          label="From"
          day={range.fromDay}
          onChange={(fromDay) => onChange({ ...range, fromDay })}
        />
        {variant === 'card' && (
          <View
            style={[
              isStacked ? styles.horizontalDivider : styles.verticalDivider,
              { backgroundColor: colors.separator },
            ]}
          />
        )}
        <DayField
          {...shared}
          label="To"
          day={range.toDay}
          onChange={(toDay) => onChange({ ...range, toDay })}
        />
      </View>
      {errorText !== undefined && <FieldError text={errorText} />}
    </View>
  );
}

interface DayFieldProps {
  label: string;
  day: string | null;
  onChange: (day: string | null) => void;
  variant: Variant;
  isStacked: boolean;
  isInvalid: boolean;
}

function DayField({ label, day, onChange, variant, isStacked, isInvalid }: DayFieldProps) {
  const { colors } = useTheme();
  const { DatePicker } = useServices().device;
  const [isPicking, setIsPicking] = useState(false);
  const dayText = day === null ? NO_DAY_TEXT : formatDay(day);
  const outline = { borderWidth: 1, borderColor: colors[isInvalid ? 'danger' : 'outline'] };

  return (
    <View style={[styles.labelled, !isStacked && styles.flexible]}>
      {variant === 'fields' && <FieldLabel>{label}</FieldLabel>}
      <View style={[styles.box, variant === 'fields' && outline]}>
        <Touchable
          aria-label={`${label}, ${dayText}`}
          onPress={() => setIsPicking(true)}
          style={styles.button}
        >
          <View style={styles.flexible}>
            {variant === 'card' && <FieldLabel>{label}</FieldLabel>}
            <Text color={day === null ? 'textSecondary' : 'textPrimary'}>{dayText}</Text>
          </View>
          {day === null && (
            <View style={styles.calendarIcon}>
              <Icon icon={Calendar} size={20} />
            </View>
          )}
        </Touchable>
        {day !== null && (
          <IconButton
            label={`Clear ${label} date`}
            icon={X}
            size={18}
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPicking && (
        <DatePicker
          label={label}
          day={day}
          onSelect={(selectedDay) => {
            setIsPicking(false);
            onChange(selectedDay);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 6 },
  row: { flexDirection: 'row' },
  spaced: { gap: SPACING.sm },
  flexible: { flex: 1 },
  horizontalDivider: { height: StyleSheet.hairlineWidth, marginLeft: TEXT_INSET },
  verticalDivider: { width: StyleSheet.hairlineWidth, marginVertical: SPACING.md },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  button: {
    flex: 1,
    minHeight: FIELD_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: TEXT_INSET,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  calendarIcon: { paddingRight: SPACING.md },
});
