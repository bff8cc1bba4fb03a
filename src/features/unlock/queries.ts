import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/services';
import { WITHOUT_REFRESH } from '../session/query-refresh';

/** Returns a name such as "Face ID", or null while the phone has no usable method. */
export function useBiometricMethodName(): string | null {
  const { biometrics } = useServices().device;
  const query = useQuery({
    ...WITHOUT_REFRESH,
    queryKey: ['biometricMethod'],
    queryFn: () => biometrics.getMethodName(),
  });
  return query.data ?? null;
}
