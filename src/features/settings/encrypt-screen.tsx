import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import Joi from 'joi';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import { FormProvider, useForm } from 'react-hook-form';

import { newPasswordSchema, repeatedPasswordSchema } from '../../core/vault/password';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { StatusHeading } from '../../ui/empty-state';
import { formatPlural } from '../../ui/format';
import { CANCEL_ACTION, FormScreen } from '../../ui/screen/screen';
import { useArchive } from '../session/archive-context';
import { useSession } from '../session/session-context';
import { NewPasswordFields, type NewPasswordValues } from './new-password-fields';
import { useArchiveTotals } from './queries';
import { RefusalBanner } from './refusal-banner';

const formSchema = Joi.object<NewPasswordValues>({
  newPassword: newPasswordSchema,
  repeatedPassword: repeatedPasswordSchema,
});

export function EncryptScreen() {
  const { files } = useArchive();
  const { convertArchive } = useSession();
  const messageCount = useArchiveTotals().data?.messageCount ?? 0;
  const form = useForm<NewPasswordValues>({
    resolver: joiResolver(formSchema),
    defaultValues: { newPassword: '', repeatedPassword: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ newPassword }: NewPasswordValues) => convertArchive('encrypt', newPassword),
  });

  function submitForm() {
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  }

  if (files.isEncrypted) return <Redirect href="/settings" />;
  return (
    <FormScreen
      leadingAction={CANCEL_ACTION}
      footer={
        <>
          <RefusalBanner error={error} />
          <Button
            label={`Encrypt ${messageCount > 0 ? formatPlural(messageCount, 'message') : 'archive'}`}
            isBusy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <StatusHeading
        icon={Lock}
        title="Encrypt your archive"
        explanation="You’ll enter this password each time you open Email Archive."
      />
      <FormProvider {...form}>
        <NewPasswordFields label="Password" onSubmit={submitForm} />
      </FormProvider>
      <Banner
        tone="warning"
        title="There is no recovery"
        explanation="A lost password means a lost archive. Keep your password somewhere safe."
      />
    </FormScreen>
  );
}
