import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../../core/vault/password';
import { Footnote } from '../../ui/section';
import { FormField } from '../../ui/text-field';

export interface NewPasswordValues {
  newPassword: string;
  repeatedPassword: string;
}

interface NewPasswordFieldsProps {
  label: string;
  onSubmit: () => void;
}

/** A new password and its confirmation. Belongs in a FormProvider with `NewPasswordValues`. */
export function NewPasswordFields({ label, onSubmit }: NewPasswordFieldsProps) {
  const { control, setFocus } = useFormContext<NewPasswordValues>();
  const { errors } = useFormState({ control });
  const isLongEnough = !newPasswordSchema.validate(useWatch({ control, name: 'newPassword' }))
    .error;
  return (
    <>
      <View style={styles.field}>
        <FormField
          isPassword
          control={control}
          name="newPassword"
          label={label}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('repeatedPassword')}
        />
        {errors.newPassword === undefined && (
          <Footnote icon={isLongEnough ? Check : Minus} color={isLongEnough ? 'accent' : undefined}>
            At least {MIN_PASSWORD_LENGTH} characters
          </Footnote>
        )}
      </View>
      <FormField
        isPassword
        control={control}
        name="repeatedPassword"
        label={`Confirm ${label.toLowerCase()}`}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
