import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { AUTO_LOCK_DELAYS_MINUTES } from '../../core/vault/lock-preferences';
import { ErrorBanner } from '../../ui/banner';
import { RadioRow } from '../../ui/choice-rows';
import { formatDuration } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { useLockPreferences, useSession } from '../session/session-context';

function describeDelay(delayMinutes: number): string {
  return delayMinutes === 0 ? 'Immediately' : `After ${formatDuration(delayMinutes * 60_000)}`;
}

export function AutoLockRow() {
  const { session } = useSession();
  const { autoLockDelayMinutes } = useLockPreferences();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, error } = useMutation({
    mutationFn: (delayMinutes: number) =>
      session.updatePreferences({ autoLockDelayMinutes: delayMinutes }),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <>
      <ListRow
        hasChevron
        icon={Timer}
        title="Auto-lock"
        value={describeDelay(autoLockDelayMinutes)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onClosed={reset}
        title="Auto-lock"
        explanation="When to lock the archive after you leave Email Archive."
      >
        <Group variant="plain" role="radiogroup" aria-label="Auto-lock delay">
          {AUTO_LOCK_DELAYS_MINUTES.map((delayMinutes) => (
            <RadioRow
              key={delayMinutes}
              title={describeDelay(delayMinutes)}
              isChecked={delayMinutes === autoLockDelayMinutes}
              onSelect={() => mutate(delayMinutes)}
            />
          ))}
        </Group>
        {error && <ErrorBanner error={error} />}
      </BottomSheet>
    </>
  );
}
