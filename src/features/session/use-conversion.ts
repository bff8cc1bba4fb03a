import { useState } from 'react';

import type { Archive } from '../../core/archive/archive';
import type { ConversionProgress, ConversionResult } from '../../core/vault/convert-store';
import type { Session } from '../../core/vault/session';
import { useServices } from '../../services/services';
import type { ConversionKind } from './session-context';

const PROGRESS_INTERVAL_MS = 250;

export interface Conversion {
  kind: ConversionKind;
  /** It stays open until the password and the free space have been checked. */
  sourceArchive: Archive;
  progress: ConversionProgress;
  cancel: () => void;
  outcome: { result: ConversionResult } | { error: unknown } | null;
}

/** Follows turning encryption on or off, from the request until its outcome is dismissed. */
export function useConversion(session: Session) {
  const { ports, device } = useServices();
  const [conversion, setConversion] = useState<Conversion | null>(null);
  const updateConversion = (changes: Partial<Conversion>) =>
    setConversion((current) => current && { ...current, ...changes });

  async function executeConversion(kind: ConversionKind, password: string, signal: AbortSignal) {
    let lastUpdateTime = 0;
    function onProgress(progress: ConversionProgress) {
      if (Math.abs(ports.clock.getTime() - lastUpdateTime) < PROGRESS_INTERVAL_MS) return;
      lastUpdateTime = ports.clock.getTime();
      updateConversion({ progress });
    }
    if (kind === 'encrypt') return session.enableEncryption(password, { onProgress, signal });

    const result = await session.disableEncryption(password, { onProgress, signal });
    // The secret is the key of the removed store, so failing to delete it exposes nothing.
    await Promise.allSettled([
      device.biometrics.deleteSecret(),
      session.updatePreferences({ isBiometricUnlockEnabled: false }),
    ]);
    return result;
  }

  async function convertArchive(kind: ConversionKind, password: string): Promise<void> {
    const sourceArchive = session.getArchive();
    const controller = new AbortController();
    const progress = { step: 'copyingFiles', fraction: 0 } as const;
    setConversion({
      kind,
      sourceArchive,
      progress,
      cancel: () => controller.abort(),
      outcome: null,
    });
    try {
      const result = await executeConversion(kind, password, controller.signal);
      device.playHaptic('success');
      updateConversion({ outcome: { result } });
    } catch (error) {
      const state = session.getState();
      if (state.status === 'open' && state.archive === sourceArchive) {
        setConversion(null);
        throw error;
      }
      updateConversion({ outcome: { error } });
    }
  }

  return { conversion, convertArchive, dismissConversion: () => setConversion(null) };
}
