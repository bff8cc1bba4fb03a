import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { ErrorBanner } from '../banner';
import { Button, ButtonRow } from '../button';
import { Strong } from '../text';
import { TextField } from '../text-field';
import { BottomSheet, type BottomSheetProps } from './bottom-sheet';

interface ConfirmationSheetProps extends Omit<BottomSheetProps, 'footer' | 'header' | 'tone'> {
  confirmLabel: string;
  /** The caller closes the sheet when the action has succeeded. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The text that the user must type exactly before confirming. */
  requiredText?: string;
  /** Keeps the sheet open while the action runs. */
  isBusy?: boolean;
  /** The action's failure, or null. */
  error?: unknown;
}

export function ConfirmationSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  requiredText,
  isBusy = false,
  error = null,
  onClose,
  children,
  ...sheet
}: ConfirmationSheetProps) {
  const [typedText, setTypedText] = useState('');
  if (!sheet.isOpen && typedText !== '') {
    setTypedText('');
  }
  const isConfirmable =
    requiredText === undefined || toKeyboardText(typedText) === toKeyboardText(requiredText);

  return (
    <BottomSheet
      {...sheet}
      tone={isDestructive ? 'danger' : 'accent'}
      onClose={() => {
        if (!isBusy) {
          onClose();
        }
      }}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="neutral" isDisabled={isBusy} onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isDisabled={!isConfirmable}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      {children}
      {requiredText !== undefined && (
        <TextField
          label={`Type ${requiredText} to confirm`}
          labelContent={
            <>
              Type <Strong>{requiredText}</Strong> to confirm
            </>
          }
          value={typedText}
          onChangeText={setTypedText}
          returnKeyType="done"
          trailingIcon={isConfirmable ? Check : undefined}
        />
      )}
      {error !== null && <ErrorBanner error={error} />}
    </BottomSheet>
  );
}

/** A name can hold decomposed accents and typographic quotes, which a keyboard does not type. */
function toKeyboardText(text: string): string {
  return text.normalize('NFC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}
