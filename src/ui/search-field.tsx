import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { IconButton, type Action } from './button';
import { InlineIcon } from './icon';
import { Text } from './text';
import { Input, type InputProps } from './text-field';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface SearchFieldProps extends InputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <InlineIcon icon={Search} size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            label="Clear search"
            icon={CircleX}
            size={18}
            color="textSecondary"
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

/** Looks like a SearchField and leads to one. */
export function SearchButton({ label, onPress }: Action) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={[styles.field, { backgroundColor: colors.fill }]}>
      <InlineIcon icon={Search} size={18} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} style={styles.placeholder}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  clearButton: { marginRight: -SPACING.md },
  placeholder: { flex: 1, paddingVertical: SPACING.xs },
});
