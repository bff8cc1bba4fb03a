import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { getErrorCode, getErrorText } from '../../core/errors/archive-error';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-screen';
import { StackScreen } from '../../ui/screen/screen';
import { EraseSheet } from './erase-sheet';
import { useSession } from './session-context';

export function OpeningFailureScreen({ error }: { error: unknown }) {
  const { session } = useSession();
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  // Any other failure may pass with a retry or an update, so it must not invite erasing.
  const isPermanent = ['vaultDamaged', 'databaseMissing'].includes(getErrorCode(error));
  return (
    <StackScreen
      leadingAction={null}
      footer={
        isPermanent && (
          <Button
            label="Erase and start over…"
            variant="text"
            onPress={() => setIsEraseOpen(true)}
          />
        )
      }
    >
      <ErrorState error={error} onRetry={() => void session.start()} />
      <EraseSheet
        isOpen={isEraseOpen}
        onClose={() => setIsEraseOpen(false)}
        title="Erase and start over?"
        explanation="The messages that are still on this phone will be erased for good. Afterwards you can restore a backup or archive your accounts again."
      />
    </StackScreen>
  );
}

export function EraseFailureScreen({ error, onDone }: { error: unknown; onDone: () => void }) {
  const { eraseArchive } = useSession();
  return (
    <StackScreen leadingAction={null}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="The archive wasn’t erased"
        explanation={getErrorText(getErrorCode(error)).explanation}
      >
        <Button label="Try again" variant="tonal" onPress={eraseArchive} />
        <Button label="Keep the archive" variant="text" onPress={onDone} />
      </EmptyState>
    </StackScreen>
  );
}
