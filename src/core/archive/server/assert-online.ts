import { ArchiveError } from '../../errors/archive-error';
import type { Network } from '../../ports/network';

export async function assertOnline(network: Network): Promise<void> {
  if (!(await network.isOnline())) throw new ArchiveError('offline', 'The device is offline');
}
