import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { getPreset, PROVIDER_PRESETS } from '../../../core/archive/server/providers';
import { PROVIDERS } from '../../../core/storage/accounts';
import { OptionGrid, OptionTile } from '../../../ui/option-tile';
import { SegmentedControl } from '../../../ui/segmented-control';
import { FormField } from '../../../ui/text-field';
import { useTheme } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { PROVIDER_ICONS } from '../provider-icons';
import type { AccountFormValues } from './form-values';
import type { AccountForm, ServerChoice } from './use-server-choice';

const PORT_FIELD_WIDTH = 100;
const EXCHANGE_METHODS = [
  { value: 'oauth', label: 'Microsoft account' },
  { value: 'password', label: 'Company server' },
] as const;

interface AccountFieldsProps {
  form: AccountForm;
  values: AccountFormValues;
  serverChoice: ServerChoice;
  suggestedLabel: string;
  hasStoredPassword: boolean;
  /** The fields that the last test's error is about. */
  invalidFields: 'server' | 'password' | null;
  onSubmit: () => void;
}

export function AccountFields({
  form: { control, setFocus },
  values,
  serverChoice,
  suggestedLabel,
  hasStoredPassword,
  invalidFields,
  onSubmit,
}: AccountFieldsProps) {
  const { isLargeText } = useTheme();
  const usesPassword = values.authMethod === 'password';
  const getNextKeyProps = (nextName: keyof AccountFormValues) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }) as const;
  const submitKeyProps = { returnKeyType: 'go', onSubmitEditing: onSubmit } as const;
  const serverProps = { control, editable: usesPassword, isInvalid: invalidFields === 'server' };

  return (
    <>
      <OptionGrid label="Provider">
        {PROVIDERS.map((provider) => (
          <OptionTile
            key={provider}
            icon={PROVIDER_ICONS[provider]}
            label={PROVIDER_PRESETS[provider].name}
            isSelected={provider === values.provider}
            onPress={() => serverChoice.chooseProvider(provider)}
          />
        ))}
      </OptionGrid>
      <FormField
        control={control}
        name="label"
        label="Name"
        placeholder={suggestedLabel || 'Personal, Work…'}
        autoCapitalize="words"
        autoComplete="off"
        {...getNextKeyProps('username')}
      />
      <FormField
        control={control}
        name="username"
        label="Username"
        placeholder="you@example.com"
        hint={getPreset(values).usernameHint ?? undefined}
        keyboardType="email-address"
        autoComplete="username"
        onChangeText={serverChoice.deriveFromAddress}
        {...(usesPassword ? getNextKeyProps(values.host ? 'password' : 'host') : submitKeyProps)}
      />
      {values.provider === 'exchange' && (
        <SegmentedControl
          label="Sign-in method"
          options={EXCHANGE_METHODS}
          value={values.authMethod}
          onChange={serverChoice.chooseExchangeMethod}
        />
      )}
      <View style={isLargeText ? styles.stacked : styles.row}>
        <View style={!isLargeText && styles.host}>
          <FormField
            {...serverProps}
            name="host"
            label="Host"
            placeholder="imap.example.com"
            keyboardType="url"
            autoComplete="off"
            {...getNextKeyProps('password')}
          />
        </View>
        <View style={!isLargeText && styles.port}>
          <FormField
            {...serverProps}
            name="port"
            label="Port (TLS)"
            keyboardType="number-pad"
            autoComplete="off"
            trailingIcon={values.port.length <= 3 ? Lock : undefined}
            {...getNextKeyProps('password')}
          />
        </View>
      </View>
      {usesPassword && (
        <FormField
          control={control}
          name="password"
          label={values.provider === 'exchange' ? 'Password' : 'App-specific password'}
          placeholder={hasStoredPassword ? 'Saved on this phone' : undefined}
          isPassword
          isInvalid={invalidFields === 'password'}
          autoComplete="current-password"
          {...submitKeyProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stacked: { gap: SPACING.md },
  host: { flex: 1 },
  port: { width: PORT_FIELD_WIDTH },
});
