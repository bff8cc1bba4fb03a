import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { ServicesContext, useServices } from '../../services/services';
import { SheetQueueProvider } from '../../ui/sheet/sheet-queue';
import { UnlockScreen } from '../unlock/unlock-screen';
import { ArchiveContext, useArchive } from './archive-context';
import { ConversionScreen } from './conversion-screen';
import { EraseFailureScreen, OpeningFailureScreen } from './failure-screens';
import { OpeningScreen } from './opening-screen';
import { useQueryRefresh } from './query-refresh';
import { QueryScope } from './query-scope';
import { SessionContext } from './session-context';
import { trackSystemDialogs } from './system-dialogs';
import { useAutoLock } from './use-auto-lock';
import { useConversion } from './use-conversion';
import { useErasure } from './use-erasure';
import { useForegroundRuns } from './use-foreground-runs';
import { useStartedSession } from './use-started-session';

/** Recovery after an interrupted run can take longer, and then the opening screen shows. */
const MAX_SPLASH_DURATION_MS = 1000;

void SplashScreen.preventAutoHideAsync();

/** Renders `children`, and so any route, only while the archive is open. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { session, state } = useStartedSession();
  const { conversion, convertArchive, dismissConversion } = useConversion(session);
  const { erasure, executeErasure, dismissErasure } = useErasure(session);
  const [{ device, isDialogOpen }] = useState(() => trackSystemDialogs(services.device));
  const trackedServices = useMemo(() => ({ ...services, device }), [services, device]);
  useAutoLock(session, isDialogOpen);

  const isOpening = state.status === 'opening';
  useEffect(() => {
    const timer = setTimeout(() => SplashScreen.hide(), isOpening ? MAX_SPLASH_DURATION_MS : 0);
    return () => clearTimeout(timer);
  }, [isOpening]);

  const archive = state.status === 'open' ? state.archive : null;
  const isSnapshotHidden = archive?.files.isEncrypted ?? true;
  useEffect(() => {
    if (!isOpening) device.setSnapshotHidden(isSnapshotHidden);
  }, [device, isOpening, isSnapshotHidden]);

  function returnToSettings() {
    dismissConversion();
    router.navigate('/settings');
  }

  function eraseArchive() {
    // The archive may have locked before a conversion's outcome was dismissed.
    dismissConversion();
    void executeErasure();
  }

  function renderContent() {
    if (erasure?.status === 'pending') return <OpeningScreen text="Erasing your archive…" />;
    if (erasure) return <EraseFailureScreen error={erasure.error} onDone={dismissErasure} />;
    if (state.status === 'failed') return <OpeningFailureScreen error={state.error} />;
    if (state.status === 'locked') {
      return (
        <QueryScope key="locked">
          <UnlockScreen lockReason={state.reason} />
        </QueryScope>
      );
    }
    if (conversion && conversion.sourceArchive !== archive) {
      return <ConversionScreen conversion={conversion} onDone={returnToSettings} />;
    }
    if (archive === null) return <OpeningScreen />;
    return (
      <QueryScope key={archive.directory}>
        <ArchiveContext value={archive}>
          <OpenSession>{children}</OpenSession>
        </ArchiveContext>
      </QueryScope>
    );
  }

  return (
    <ServicesContext value={trackedServices}>
      <SessionContext value={{ session, convertArchive, dismissConversion, eraseArchive }}>
        <SheetQueueProvider>{renderContent()}</SheetQueueProvider>
      </SessionContext>
    </ServicesContext>
  );
}

function OpenSession({ children }: PropsWithChildren) {
  const { device } = useServices();
  useQueryRefresh(useArchive());
  useForegroundRuns();
  // On iOS, unmounting a modal that presents another closes only the upper one, and the lower one
  // then covers the lock screen. A layout effect's cleanup runs before the native views are removed.
  useLayoutEffect(() => () => device.dismissModals(), [device]);
  return children;
}
