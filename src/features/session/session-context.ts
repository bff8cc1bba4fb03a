import { createContext, useContext, useSyncExternalStore } from 'react';

import type { LockPreferences } from '../../core/vault/lock-preferences';
import type { Session } from '../../core/vault/session';

export type ConversionKind = 'encrypt' | 'decrypt';

/** Converting and erasing close the archive and unmount the caller. The provider shows the outcome. */
interface SessionContextValue {
  session: Session;
  /** Rejects only for a refusal that left the archive open, such as a wrong password. */
  convertArchive: (kind: ConversionKind, password: string) => Promise<void>;
  /** Skips the outcome of a conversion that was one step of a longer task. */
  dismissConversion: () => void;
  eraseArchive: () => void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (value === null) {
    throw new Error('useSession requires a SessionProvider');
  }
  return value;
}

export function useLockPreferences(): LockPreferences {
  const { session } = useSession();
  return useSyncExternalStore(session.subscribe, session.getPreferences);
}

/** Returns 0 while password attempts are allowed. */
export function useLockoutSeconds(): number {
  const { lockout } = useSession().session;
  return useSyncExternalStore(lockout.subscribe, lockout.getRemainingSeconds);
}
