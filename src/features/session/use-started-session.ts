import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Ports } from '../../core/ports/ports';
import { Session } from '../../core/vault/session';
import { useServices, type Services } from '../../services/services';

// Android can remount the app in a running process. Two sessions would then treat each other's
// run as interrupted, so a remount reuses the session.
const sessions = new WeakMap<Ports, Session>();

function findOrCreateSession({ ports, settings }: Services): Session {
  const session = sessions.get(ports) ?? new Session(ports, settings);
  sessions.set(ports, session);
  return session;
}

/** Keeps the session started while the calling component is mounted. */
export function useStartedSession() {
  const services = useServices();
  const [session] = useState(() => findOrCreateSession(services));
  useEffect(() => {
    void session.start();
    return () => void session.close();
  }, [session]);
  return { session, state: useSyncExternalStore(session.subscribe, session.getState) };
}
