import { useEffect, useState } from 'react';

import { closeArchive, openArchive, type Archive } from '../../core/archive/archive';
import { useServices } from '../../services/services';

type OpeningState =
  | { status: 'opening' }
  | { status: 'open'; archive: Archive }
  | { status: 'failed'; error: unknown };

// Two open instances would treat each other's run as interrupted, so opening waits for closing.
let lastClosing: Promise<unknown> = Promise.resolve();

/** Keeps the archive open while the calling component is mounted. */
export function useOpenedArchive(): { state: OpeningState; retryOpening: () => void } {
  const { ports, settings } = useServices();
  const [state, setState] = useState<OpeningState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = lastClosing.then(() => openArchive(ports, settings));
    opening.then(
      (archive) => setState({ status: 'open', archive }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      lastClosing = Promise.allSettled([opening.then(closeArchive)]);
    };
  }, [ports, settings, attemptCount]);

  function retryOpening() {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }
  return { state, retryOpening };
}
