import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { ErrorScreen } from '../../ui/error-screen';
import { ArchiveContext, useArchive } from './archive-context';
import { OpeningScreen } from './opening-screen';
import { useQueryRefresh } from './query-refresh';
import { useForegroundRuns } from './use-foreground-runs';
import { useOpenedArchive } from './use-opened-archive';

/** Recovery after an interrupted run can take longer, and then the opening screen shows. */
const MAX_SPLASH_DURATION_MS = 1000;

void SplashScreen.preventAutoHideAsync();

/** Renders `children` only while the archive is open. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { state, retryOpening } = useOpenedArchive();

  const isOpening = state.status === 'opening';
  useEffect(() => {
    const timer = setTimeout(() => SplashScreen.hide(), isOpening ? MAX_SPLASH_DURATION_MS : 0);
    return () => clearTimeout(timer);
  }, [isOpening]);

  switch (state.status) {
    case 'opening':
      return <OpeningScreen />;
    case 'failed':
      return <ErrorScreen error={state.error} onRetry={retryOpening} />;
    case 'open':
      return (
        <ArchiveContext value={state.archive}>
          <OpenSession>{children}</OpenSession>
        </ArchiveContext>
      );
  }
}

function OpenSession({ children }: PropsWithChildren) {
  useQueryRefresh(useArchive());
  useForegroundRuns();
  return children;
}
