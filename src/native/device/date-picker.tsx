import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { getDayStartTime, toDay } from '../../core/date-range';
import type { DatePickerProps } from '../../services/device';
import { Button, ButtonRow } from '../../ui/button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

/** The inline calendar is at least 320 points wide, which is a whole small phone. */
const DIALOG_MAX_WIDTH = 360;

function toInitialDate(day: string | null): Date {
  return day === null ? new Date() : new Date(getDayStartTime(day));
}

// The library's component resets its open dialog whenever a callback prop changes identity.
function AndroidDatePicker({ day, onSelect, onDismiss }: DatePickerProps) {
  const [initialDate] = useState(() => toInitialDate(day));
  const selectDate = useEffectEvent((date: Date) => onSelect(toDay(date.getTime())));
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, date) => selectDate(date),
      // Closing the dialog on unmount reports a dismissal too.
      onDismiss: () => {
        if (isMounted) dismissDialog();
      },
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate]);

  return null;
}

// The calendar reports a change for each month or year that it scrolls to, so Done confirms.
function IosDatePicker({ label, day, onSelect, onDismiss }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => toInitialDate(day));

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={styles.backdrop}
        alwaysBounceVertical={false}
      >
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          onAccessibilityEscape={onDismiss}
        >
          <Text variant="headline" role="heading" align="center">
            {label}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            onValueChange={(_event, newDate) => setDate(newDate)}
            accentColor={colors.accent}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.calendar}
          />
          <ButtonRow>
            <Button label="Cancel" variant="neutral" onPress={onDismiss} />
            <Button label="Done" onPress={() => onSelect(toDay(date.getTime()))} />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  calendar: { alignSelf: 'center' },
});
