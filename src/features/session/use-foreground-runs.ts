import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/services';
import { useActiveRunId, useArchive } from './archive-context';

/** Keeps the screen awake during a run, and ends the run before the system suspends the app. */
export function useForegroundRuns(): void {
  const { device } = useServices();
  const { runs } = useArchive();
  const isRunActive = useActiveRunId() !== null;

  useEffect(() => {
    if (!isRunActive) {
      return;
    }
    device.setKeepAwake(true);
    // On iOS, `inactive` only means that an overlay such as Control Center is showing.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        runs.cancelActiveRun('backgrounded');
      }
    });
    return () => {
      subscription.remove();
      device.setKeepAwake(false);
    };
  }, [device, runs, isRunActive]);
}
