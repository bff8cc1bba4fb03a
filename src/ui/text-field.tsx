import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from './announce';
import { IconButton } from './button';
import { InlineIcon, type IconComponent } from './icon';
import { Footnote } from './section';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING, TYPOGRAPHY } from './tokens';

export const FIELD_HEIGHT = 50;

export type InputProps = Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

/** The themed, borderless input inside TextField and SearchField. */
export function Input(props: InputProps) {
  const { colors, isDark, textScale } = useTheme();
  return (
    <TextInput
      allowFontScaling={false}
      autoCapitalize="none"
      autoCorrect={false}
      // Otherwise iOS turns quotation marks and "--" into typographic ones, also in a shown password.
      spellCheck={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentMuted}
      style={[
        styles.input,
        { color: colors.textPrimary, fontSize: TYPOGRAPHY.body.fontSize * textScale },
      ]}
      {...props}
    />
  );
}

interface TextFieldProps extends InputProps {
  /** Names the field for screen readers, and is drawn above it unless `labelContent` is set. */
  label: string;
  /** Drawn in place of `label`. Null draws nothing. */
  labelContent?: ReactNode;
  errorText?: string;
  /** Marks the field when a Banner beside it holds the error's text. */
  isInvalid?: boolean;
  hint?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  leadingIcon?: IconComponent;
  trailingIcon?: IconComponent;
}

export function TextField({
  label,
  labelContent = label,
  errorText,
  isInvalid = false,
  hint,
  isPassword = false,
  leadingIcon,
  trailingIcon,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(errorText);

  const hasError = isInvalid || errorText !== undefined;
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderWidth = hasError || isFocused ? 2 : 1;
  return (
    <View style={styles.field}>
      {labelContent !== null && <FieldLabel>{labelContent}</FieldLabel>}
      <View
        style={[
          styles.box,
          {
            borderWidth,
            borderColor: hasError ? colors.danger : validBorderColor,
            backgroundColor: colors[inputProps.editable === false ? 'fill' : 'surface'],
            // The text stays still when the border thickens.
            paddingHorizontal: SPACING.lg - 1 - borderWidth,
          },
        ]}
      >
        {leadingIcon && <InlineIcon icon={leadingIcon} size={18} color="textSecondary" />}
        <Input
          aria-label={label}
          aria-invalid={hasError}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailingIcon && <InlineIcon icon={trailingIcon} size={18} color="textSecondary" />}
        {isPassword && (
          <View style={styles.revealButton}>
            <IconButton
              label={isRevealed ? 'Hide password' : 'Show password'}
              icon={isRevealed ? EyeOff : Eye}
              size={20}
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {errorText !== undefined && <FieldError text={errorText} />}
      {errorText === undefined && hint !== undefined && <Footnote>{hint}</Footnote>}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string field of react-hook-form. `setFocus(name)` focuses it. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  onBlur,
  errorText,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange: changeValue, onBlur: markTouched } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      errorText={fieldState.error?.message ?? errorText}
      onChangeText={(text) => {
        changeValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}

/** Hidden from screen readers, because the control below it has the same label. */
export function FieldLabel({ children }: { children: ReactNode }) {
  return (
    <Text aria-hidden variant="footnote" weight="medium" color="textSecondary">
      {children}
    </Text>
  );
}

export function FieldError({ text }: { text: string }) {
  return (
    <View role="alert">
      <Footnote icon={CircleAlert} color="danger">
        {text}
      </Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  revealButton: { marginRight: -SPACING.md, marginVertical: -2 },
});
