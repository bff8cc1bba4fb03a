import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmationSheet } from './confirmation-sheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

const FORM_TEXT = {
  title: 'Discard your changes?',
  explanation: 'What you entered here hasn’t been saved.',
  cancelLabel: 'Keep editing',
};

interface DiscardSheetProps {
  hasChanges: boolean;
  text?: typeof FORM_TEXT;
}

/** Asks before Cancel, a swipe or Android's back drops a form's input. Saving may navigate on. */
export function DiscardSheet({ hasChanges, text = FORM_TEXT }: DiscardSheetProps) {
  // A screen's own dispatch adds itself as the source, which a parent stack cannot resolve.
  const navigation = useNavigationContainerRef();
  const [request, setRequest] = useState<{
    action: NavigationAction;
    answer: 'discard' | 'keep' | null;
  } | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setRequest({ action, answer: null });
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmationSheet
      isOpen={request?.answer === null}
      isDestructive
      {...text}
      confirmLabel="Discard"
      onClose={() => setRequest(request && { ...request, answer: 'keep' })}
      onConfirm={() => setRequest(request && { ...request, answer: 'discard' })}
      onClosed={() => {
        if (request?.answer === 'discard') {
          navigation.dispatch(request.action);
        }
      }}
    />
  );
}
