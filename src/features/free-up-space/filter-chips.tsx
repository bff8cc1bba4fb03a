import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RadioRow } from '../../ui/choice-rows';
import { ChipRow, FilterChip } from '../../ui/filter-chip';
import { Group } from '../../ui/group';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { SPACING } from '../../ui/tokens';
import { AGE_OPTIONS, SIZE_OPTIONS, type FilterOption, type Filters } from './filters';

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  return (
    <View style={styles.row}>
      <ChipRow>
        <OptionChip
          name="Age"
          options={AGE_OPTIONS}
          selectedOption={filters.age}
          onChange={(age) => onChange({ ...filters, age })}
        />
        <OptionChip
          name="Size"
          options={SIZE_OPTIONS}
          selectedOption={filters.size}
          onChange={(size) => onChange({ ...filters, size })}
        />
      </ChipRow>
    </View>
  );
}

interface OptionChipProps {
  name: string;
  options: FilterOption[];
  selectedOption: FilterOption | null;
  onChange: (option: FilterOption | null) => void;
}

function OptionChip({ name, options, selectedOption, onChange }: OptionChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasMenu
        label={selectedOption?.label ?? name}
        isActive={selectedOption !== null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={name}>
        <Group variant="plain" role="radiogroup" aria-label={name}>
          {[null, ...options].map((option) => (
            <RadioRow
              key={option?.value ?? 'any'}
              title={option?.label ?? `Any ${name.toLowerCase()}`}
              isChecked={option === selectedOption}
              onSelect={() => {
                onChange(option);
                setIsOpen(false);
              }}
            />
          ))}
        </Group>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and the section header below brings its own gap.
  row: { marginHorizontal: -SPACING.lg, marginTop: SPACING.sm, marginBottom: -SPACING.md },
});
