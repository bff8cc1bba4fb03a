import { useState } from 'react';

import type { Session } from '../../core/vault/session';
import { useServices } from '../../services/services';

type Erasure = { status: 'pending' } | { status: 'failed'; error: unknown };

/** Follows erasing the archive. `erasure` is null before it and after it has succeeded. */
export function useErasure(session: Session) {
  const { biometrics } = useServices().device;
  const [erasure, setErasure] = useState<Erasure | null>(null);

  function eraseArchive(): void {
    setErasure({ status: 'pending' });
    biometrics
      .deleteSecret()
      .then(() => session.erase())
      .then(
        () => setErasure(null),
        (error: unknown) => setErasure({ status: 'failed', error }),
      );
  }

  return { erasure, eraseArchive, dismissErasure: () => setErasure(null) };
}
