import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import Joi from 'joi';
import { useForm } from 'react-hook-form';

import { mailboxNameSchema } from '../../core/archive/mailboxes/mailbox-name';
import { getErrorCode, getErrorText } from '../../core/errors/archive-error';
import { ErrorBanner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { BottomSheet, type BottomSheetProps } from '../../ui/sheet/bottom-sheet';
import { FormField } from '../../ui/text-field';

const NAME_RESOLVER = joiResolver(Joi.object<{ name: string }>({ name: mailboxNameSchema }));

interface NameFormProps {
  initialName?: string;
  confirmLabel: string;
  /** The caller closes the sheet when it has saved. A rejection is shown in the sheet. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

type MailboxNameSheetProps = NameFormProps &
  Pick<BottomSheetProps, 'isOpen' | 'title' | 'explanation'>;

export function MailboxNameSheet({ isOpen, title, explanation, ...form }: MailboxNameSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} title={title} explanation={explanation} onClose={form.onClose}>
      <NameForm {...form} />
    </BottomSheet>
  );
}

function NameForm({ initialName = '', confirmLabel, onSave, onClose }: NameFormProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: NAME_RESOLVER,
  });
  const save = useMutation({ mutationFn: onSave });
  const isNameInUse = getErrorCode(save.error) === 'mailboxNameInUse';
  function submitForm() {
    if (!save.isPending) void handleSubmit(({ name }) => save.mutate(name))();
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        submitBehavior="submit"
        errorText={isNameInUse ? getErrorText('mailboxNameInUse').explanation : undefined}
        onChangeText={() => save.isError && save.reset()}
        onSubmitEditing={submitForm}
      />
      {save.isError && !isNameInUse && <ErrorBanner error={save.error} />}
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label={confirmLabel} isBusy={save.isPending} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}
