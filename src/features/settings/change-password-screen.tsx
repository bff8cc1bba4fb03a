import { joiResolver } from '@hookform/resolvers/joi';
import { Redirect } from 'expo-router';
import Joi from 'joi';
import { FormProvider, useForm } from 'react-hook-form';

import { newPasswordSchema, repeatedPasswordSchema } from '../../core/vault/password';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/navigation';
import { CANCEL_ACTION, FormScreen } from '../../ui/screen/screen';
import { FormField } from '../../ui/text-field';
import { useToast } from '../../ui/toast';
import { useArchive } from '../session/archive-context';
import { useSession } from '../session/session-context';
import { NewPasswordFields, type NewPasswordValues } from './new-password-fields';
import { RefusalBanner } from './refusal-banner';
import { usePasswordAttempt } from './use-password-attempt';

interface FormValues extends NewPasswordValues {
  currentPassword: string;
}

const formSchema = Joi.object<FormValues>({
  currentPassword: Joi.string().messages({ 'string.empty': 'Enter your current password.' }),
  newPassword: newPasswordSchema,
  repeatedPassword: repeatedPasswordSchema,
});

export function ChangePasswordScreen() {
  const { files } = useArchive();
  const { session } = useSession();
  const showToast = useToast();
  const form = useForm<FormValues>({
    resolver: joiResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const { mutation, isLockedOut, fieldProps } = usePasswordAttempt(async (values: FormValues) => {
    await session.changePassword(values.currentPassword, values.newPassword);
    showToast('Password changed');
  });

  function submitForm() {
    if (mutation.isPending || isLockedOut) return;
    void form.handleSubmit((values) => mutation.mutate(values, { onSuccess: goBack }))();
  }

  if (!files.isEncrypted) return <Redirect href="/settings" />;
  return (
    <FormScreen
      title="Change password"
      leadingAction={CANCEL_ACTION}
      footer={
        <>
          <RefusalBanner error={mutation.error} />
          <Button
            label="Save new password"
            isDisabled={isLockedOut}
            isBusy={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormField
        {...fieldProps}
        control={form.control}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={() => mutation.isError && mutation.reset()}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormProvider {...form}>
        <NewPasswordFields label="New password" onSubmit={submitForm} />
      </FormProvider>
      <Banner
        tone="warning"
        title="There is no recovery"
        explanation="A lost password means a lost archive. Backups that you already made keep their own password."
      />
    </FormScreen>
  );
}
