import { useState } from 'react';

import { Button, ButtonRow } from '../../ui/button';
import { BottomSheet, type BottomSheetProps } from '../../ui/sheet/bottom-sheet';
import { TextField } from '../../ui/text-field';
import { RefusalBanner } from './refusal-banner';
import { usePasswordAttempt } from './use-password-attempt';

interface PasswordSheetProps extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'icon' | 'tone' | 'title' | 'explanation'
> {
  confirmLabel: string;
  /** The sheet closes when this resolves. */
  onConfirm: (password: string) => Promise<void>;
}

/** Asks for the current password before a change to the archive's protection. */
export function PasswordSheet({ confirmLabel, onConfirm, onClose, ...sheet }: PasswordSheetProps) {
  const [password, setPassword] = useState('');
  const { mutation, isLockedOut, fieldProps } = usePasswordAttempt(onConfirm);
  const isSubmittable = password !== '' && !isLockedOut;

  function submitPassword() {
    if (isSubmittable && !mutation.isPending) mutation.mutate(password, { onSuccess: onClose });
  }

  function changePassword(text: string) {
    setPassword(text);
    if (mutation.isError) mutation.reset();
  }

  return (
    <BottomSheet
      {...sheet}
      onClose={() => !mutation.isPending && onClose()}
      onClosed={() => {
        setPassword('');
        mutation.reset();
      }}
      footer={
        <ButtonRow>
          <Button
            label="Cancel"
            variant="neutral"
            isDisabled={mutation.isPending}
            onPress={onClose}
          />
          <Button
            label={confirmLabel}
            isDisabled={!isSubmittable}
            isBusy={mutation.isPending}
            onPress={submitPassword}
          />
        </ButtonRow>
      }
    >
      <TextField
        {...fieldProps}
        label="Password"
        value={password}
        returnKeyType="done"
        onChangeText={changePassword}
        onSubmitEditing={submitPassword}
      />
      <RefusalBanner error={mutation.error} />
    </BottomSheet>
  );
}
