import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Session } from '../../core/vault/session';
import { useServices } from '../../services/services';

/** Locking would discard the picked file, or remove the file that is being saved or shared. */
const MIN_DELAY_IN_DIALOG_MINUTES = 5;

/** Locks an encrypted archive once the app has been in the background for the chosen delay. */
export function useAutoLock(session: Session, isDialogOpen: () => boolean): void {
  const { clock } = useServices().ports;

  useEffect(() => {
    let backgroundPeriod: { startTime: number; delayMs: number; cancelTimer: () => void } | null =
      null;
    const lockSession = () => void session.lock('timeout');

    function handleBackground() {
      const minDelayMinutes = isDialogOpen() ? MIN_DELAY_IN_DIALOG_MINUTES : 0;
      const delayMs =
        Math.max(session.getPreferences().autoLockDelayMinutes, minDelayMinutes) * 60_000;
      const cancelTimer = clock.startTimer(delayMs, lockSession);
      backgroundPeriod = { startTime: clock.getTime(), delayMs, cancelTimer };
      if (delayMs === 0) lockSession();
    }

    // A suspended app fires no timer, so the time decides too. A clock that was set back locks.
    function handleForeground() {
      if (backgroundPeriod === null) return;
      const elapsedMs = clock.getTime() - backgroundPeriod.startTime;
      if (elapsedMs < 0 || elapsedMs >= backgroundPeriod.delayMs) lockSession();
      backgroundPeriod.cancelTimer();
      backgroundPeriod = null;
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && backgroundPeriod === null) handleBackground();
      if (appState === 'active') handleForeground();
    });
    return () => {
      subscription.remove();
      backgroundPeriod?.cancelTimer();
    };
  }, [clock, session, isDialogOpen]);
}
