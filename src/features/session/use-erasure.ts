import { useState } from 'react';

import { ArchiveError } from '../../core/errors/archive-error';
import type { Session } from '../../core/vault/session';
import { useServices } from '../../services/services';

type Erasure = { status: 'pending' } | { status: 'failed'; error: unknown };

/** Follows erasing the archive. `erasure` is null before it and after it has succeeded. */
export function useErasure(session: Session) {
  const { biometrics } = useServices().device;
  const [erasure, setErasure] = useState<Erasure | null>(null);

  async function executeErasure(): Promise<void> {
    setErasure({ status: 'pending' });
    try {
      await biometrics.deleteSecret().catch((cause: unknown) => {
        throw new ArchiveError('keychainUnavailable', 'Cannot delete the biometric secret', {
          cause,
        });
      });
      await session.erase();
      setErasure(null);
    } catch (error) {
      setErasure({ status: 'failed', error });
    }
  }

  return { erasure, executeErasure, dismissErasure: () => setErasure(null) };
}
