import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { ListRow, type RowContentProps } from './list-row';
import { useTheme } from './theme';
import { IS_ANDROID, LIGHT_COLORS, RADIUS, SPACING } from './tokens';

interface ToggleRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  isChecked,
  onChange,
  ...row
}: ToggleRowProps & { isEmphasized?: boolean }) {
  const markStyle = useMarkStyle(isChecked, row.isDisabled);
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={
        <View style={[markStyle, { borderRadius: RADIUS.checkbox }]}>
          {isChecked && <Icon icon={Check} size={15} color="onAccent" strokeWidth={3} />}
        </View>
      }
    />
  );
}

interface RadioRowProps extends RowContentProps {
  isChecked: boolean;
  onSelect: () => void;
}

/** Belongs in a `<Group role="radiogroup">`. */
export function RadioRow({ isChecked, onSelect, ...row }: RadioRowProps) {
  const { colors } = useTheme();
  const markStyle = useMarkStyle(isChecked, row.isDisabled);
  return (
    <ListRow
      {...row}
      role="radio"
      aria-checked={isChecked}
      onPress={onSelect}
      leading={
        <View style={[markStyle, { borderRadius: RADIUS.round }]}>
          {isChecked && <View style={[styles.dot, { backgroundColor: colors.onAccent }]} />}
        </View>
      }
    />
  );
}

export function SwitchRow({
  isChecked,
  onChange,
  ...row
}: ToggleRowProps & { icon?: IconComponent }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      accessory={
        <View style={styles.switch}>
          <Switch
            aria-label={row.title}
            value={isChecked}
            onValueChange={onChange}
            disabled={row.isDisabled}
            trackColor={{
              false: colors[IS_ANDROID ? 'outline' : 'separator'],
              true: colors[IS_ANDROID ? 'accentMuted' : 'accent'],
            }}
            thumbColor={LIGHT_COLORS.surface}
          />
        </View>
      }
    />
  );
}

function useMarkStyle(isChecked: boolean, isDisabled = false) {
  const { colors } = useTheme();
  return [
    styles.mark,
    isChecked
      ? { backgroundColor: colors[isDisabled ? 'outline' : 'accent'] }
      : { borderWidth: 1.5, borderColor: colors[isDisabled ? 'separator' : 'outline'] },
  ];
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  switch: { paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
});
