import { skipToken, useQuery } from '@tanstack/react-query';

import { type ExportScope, planExport } from '../../core/archive/export/export-plan';
import { useArchive } from '../session/archive-context';
import { WITHOUT_REFRESH } from '../session/query-refresh';

/** Read again each time that the sheet opens, and never while it exports. */
export function useExportPlan(scope: ExportScope | null) {
  const archive = useArchive();
  return useQuery({
    queryKey: ['exportPlan', scope],
    queryFn: scope === null ? skipToken : () => planExport(archive, scope),
    gcTime: 0,
    ...WITHOUT_REFRESH,
  });
}
