import type { StorageUsage } from '../../core/archive/insights/storage-usage';
import { formatBytes } from '../../ui/format';
import { ProgressBar } from '../../ui/progress-bar';

const CATEGORIES = [
  { name: 'Attachments', field: 'attachmentBytes', color: 'accent' },
  { name: 'Text', field: 'textBytes', color: 'accentMuted' },
  { name: 'Search', field: 'searchBytes', color: 'outline' },
] as const;

interface StorageBarProps {
  /** Undefined while loading, which draws an empty bar. */
  usage: StorageUsage | undefined;
  hasSizesInLegend?: boolean;
}

export function StorageBar({ usage, hasSizesInLegend = false }: StorageBarProps) {
  const segments = CATEGORIES.map(({ name, field, color }) => {
    const value = usage?.[field] ?? 0;
    const description = `${name} ${formatBytes(value)}`;
    return { value, color, description, legend: hasSizesInLegend ? description : name };
  });
  return (
    <ProgressBar
      label={segments.map(({ description }) => description).join(', ')}
      // An empty database has a size too, and would fill the bar.
      segments={usage?.messageCount === 0 ? [] : segments}
      total={usage?.totalBytes ?? 0}
    />
  );
}
